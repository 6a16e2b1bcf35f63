import { z } from 'zod';
import { parseRateSet } from '@/domain/rates/parseRateSet';
import type { RateSet } from '@/domain/rates/rateSet';
import { compactList } from '@/shared/compactList';
import {
  listStorageKeys,
  readStoredValue,
  writeStoredValue,
  type StoredValue,
} from '@/shared/storage/storedValues';
import { isOlderRateSet } from './rateSelection';

const SETTINGS_KEY = 'settings';
const RATE_SET_KEY_PREFIX = 'rates/';
const SCHEMA_VERSION = 1;

const settingsSchema = z.object({
  /** Null selects the newest rate year that has begun. */
  activeRateYear: z.number().int().nullable(),
  lastRateCheck: z.string().datetime().nullable(),
  lastRateEtag: z.string().nullable(),
  /** The year of the cached set that `lastRateEtag` identifies. */
  lastRateEtagYear: z.number().int().nullable(),
});
const versionSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });
const storedSettingsSchema = versionSchema.extend({ settings: settingsSchema });
const storedRateSetSchema = versionSchema.extend({ rateSet: z.unknown() });

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
  activeRateYear: null,
  lastRateCheck: null,
  lastRateEtag: null,
  lastRateEtagYear: null,
};

export function readSettings(): Promise<StoredValue<Settings>> {
  return readStoredValue(SETTINGS_KEY, (json) => storedSettingsSchema.parse(json).settings);
}

export function writeSettings(settings: Settings): Promise<void> {
  return writeStoredValue(SETTINGS_KEY, { schemaVersion: SCHEMA_VERSION, settings });
}

/** Returns every readable cached set. It never throws, since the bundled set is the fallback. */
export async function readCachedRateSets(): Promise<RateSet[]> {
  const keys = await listStorageKeys(RATE_SET_KEY_PREFIX).catch(() => []);
  const storedSets = await Promise.all(keys.map(readCachedRateSet));
  return compactList(storedSets.map(({ value }) => value));
}

/** Keeps a newer stored set, which the caller lacks if reading it failed at launch. */
export async function writeCachedRateSet(rateSet: RateSet): Promise<void> {
  const key = `${RATE_SET_KEY_PREFIX}${rateSet.year}`;
  const { value: storedSet } = await readCachedRateSet(key);
  if (storedSet && isOlderRateSet(rateSet, storedSet)) return;
  await writeStoredValue(key, { schemaVersion: SCHEMA_VERSION, rateSet });
}

function readCachedRateSet(key: string): Promise<StoredValue<RateSet>> {
  return readStoredValue(key, (json) => parseRateSet(storedRateSetSchema.parse(json).rateSet));
}
