import AsyncStorage from '@react-native-async-storage/async-storage';

/** `invalid` is a corrupt value or one from a later release, and `failed` a storage error. */
export type StoredValue<Value> =
  | Readonly<{ status: 'valid'; value: Value }>
  | Readonly<{ status: 'absent' | 'invalid' | 'failed'; value?: undefined }>;

/** Reads and validates one JSON value. It never throws, and never changes what is stored. */
export async function readStoredValue<Value>(
  key: string,
  parseValue: (json: unknown) => Value,
): Promise<StoredValue<Value>> {
  let text: string | null;
  try {
    text = await AsyncStorage.getItem(key);
  } catch {
    return { status: 'failed' };
  }
  if (text === null) return { status: 'absent' };
  try {
    return { status: 'valid', value: parseValue(JSON.parse(text)) };
  } catch {
    return { status: 'invalid' };
  }
}

export async function writeStoredValue(key: string, value: object): Promise<void> {
  await AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Removes every key that starts with `prefix`, or every key of the app without one. */
export async function removeStorageKeys(prefix = ''): Promise<void> {
  const keys = await listStorageKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
