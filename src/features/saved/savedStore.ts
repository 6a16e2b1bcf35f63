import type { SavedCalc } from './savedCalc';

export type SavedListing = Readonly<{ records: readonly SavedCalc[]; unreadableCount: number }>;

/** Persistence of saved records. Each method rejects when the storage fails. */
export type SavedStore = Readonly<{
  listRecords: () => Promise<SavedListing>;
  /** Counts unreadable records too. */
  countRecords: () => Promise<number>;
  /** Inserts `record`, or replaces the one with its id. */
  putRecord: (record: SavedCalc) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
  deleteAllRecords: () => Promise<void>;
}>;
