import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import type { CalculationSnapshot } from '@/shared/snapshot/calculationSnapshot';
import { createStoreContext } from '@/shared/state/createStoreContext';
import { createTaskQueue } from '@/shared/state/createTaskQueue';
import { MAX_SAVED_RECORDS, SAVED_SCHEMA_VERSION, type SavedCalc } from './savedCalc';
import type { SavedListing, SavedStore } from './savedStore';

export class RecordLimitError extends Error {}

/** A change reaches `records` only after its write resolves, and rejects if the write does. */
export type SavedListState = SavedListing &
  Readonly<{
    status: 'loading' | 'loaded' | 'failed';
    loadRecords: () => Promise<void>;
    saveRecord: (name: string, snapshot: CalculationSnapshot) => Promise<void>;
    renameRecord: (id: string, name: string) => Promise<void>;
    overwriteRecord: (id: string, snapshot: CalculationSnapshot) => Promise<void>;
    /** Resolves to the deleted record, for `restoreRecord`. */
    deleteRecord: (id: string) => Promise<SavedCalc>;
    restoreRecord: (record: SavedCalc) => Promise<void>;
    deleteAllRecords: () => Promise<void>;
  }>;

export const [SavedListContext, useSavedList] =
  createStoreContext<SavedListState>('SavedListContext');

export function createSavedListStore(savedStore: SavedStore): StoreApi<SavedListState> {
  // One queue orders the load and every change, so none of them acts on a stale list.
  const enqueueTask = createTaskQueue();

  return createStore<SavedListState>((set, get) => {
    function getRecord(id: string): SavedCalc {
      const record = get().records.find((candidate) => candidate.id === id);
      if (!record) throw new Error(`No saved record has id ${id}`);
      return record;
    }

    function getOtherRecords(id: string): SavedCalc[] {
      return get().records.filter((record) => record.id !== id);
    }

    async function putRecord(record: SavedCalc): Promise<void> {
      await savedStore.putRecord(record);
      set({ records: sortNewestFirst([record, ...getOtherRecords(record.id)]) });
    }

    function updateRecord(
      id: string,
      changes: CalculationSnapshot | Pick<SavedCalc, 'name'>,
    ): Promise<void> {
      return enqueueTask(() =>
        putRecord({ ...getRecord(id), ...changes, id, updatedAt: new Date().toISOString() }),
      );
    }

    return {
      status: 'loading',
      records: [],
      unreadableCount: 0,

      loadRecords: () =>
        enqueueTask(async () => {
          set({ status: 'loading' });
          const { records, unreadableCount } = await savedStore.listRecords();
          set({ status: 'loaded', records: sortNewestFirst(records), unreadableCount });
        }).catch(() => set({ status: 'failed' })),

      saveRecord: (name, snapshot) =>
        enqueueTask(async () => {
          const recordCount = await savedStore.countRecords();
          if (recordCount >= MAX_SAVED_RECORDS) {
            throw new RecordLimitError(
              `recordCount ${recordCount} reaches the limit ${MAX_SAVED_RECORDS}`,
            );
          }
          const now = new Date().toISOString();
          await putRecord({
            ...snapshot,
            schemaVersion: SAVED_SCHEMA_VERSION,
            id: randomUUID(),
            name,
            createdAt: now,
            updatedAt: now,
          });
        }),

      renameRecord: (id, name) => updateRecord(id, { name }),
      overwriteRecord: updateRecord,

      deleteRecord: (id) =>
        enqueueTask(async () => {
          const record = getRecord(id);
          await savedStore.deleteRecord(id);
          set({ records: getOtherRecords(id) });
          return record;
        }),

      restoreRecord: (record) => enqueueTask(() => putRecord(record)),

      deleteAllRecords: () =>
        enqueueTask(async () => {
          await savedStore.deleteAllRecords();
          set({ records: [], unreadableCount: 0 });
        }),
    };
  });
}

function sortNewestFirst(records: readonly SavedCalc[]): SavedCalc[] {
  return [...records].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
