import AsyncStorage from '@react-native-async-storage/async-storage';
import { compactList } from '@/shared/compactList';
import {
  listStorageKeys,
  readStoredValue,
  removeStorageKeys,
  writeStoredValue,
} from '@/shared/storage/storedValues';
import { parseSavedCalc } from './savedCalc';
import type { SavedStore } from './savedStore';

const KEY_PREFIX = 'saved/';

/** Keeps each record under its own key, because Android cannot read a value over about 2 MB. */
export const asyncStorageSavedStore: SavedStore = {
  async listRecords() {
    const keys = await listStorageKeys(KEY_PREFIX);
    // Separate reads, since one failing key would reject a whole multiGet.
    const storedRecords = await Promise.all(
      keys.map((key) => readStoredValue(key, parseSavedCalc)),
    );
    const records = compactList(storedRecords.map(({ value }) => value));
    if (records.length === 0 && storedRecords.some(({ status }) => status === 'failed')) {
      throw new Error(`AsyncStorage.getItem returned none of ${keys.length} saved records`);
    }
    return { records, unreadableCount: keys.length - records.length };
  },
  countRecords: async () => (await listStorageKeys(KEY_PREFIX)).length,
  putRecord: (record) => writeStoredValue(KEY_PREFIX + record.id, record),
  deleteRecord: (id) => AsyncStorage.removeItem(KEY_PREFIX + id),
  deleteAllRecords: () => removeStorageKeys(KEY_PREFIX),
};
