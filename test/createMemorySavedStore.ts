import type { SavedCalc } from '@/features/saved/savedCalc';
import type { SavedStore } from '@/features/saved/savedStore';

export function createMemorySavedStore(initialRecords: readonly SavedCalc[] = []): SavedStore {
  const records = new Map(initialRecords.map((record) => [record.id, record]));
  return {
    listRecords: async () => ({ records: [...records.values()], unreadableCount: 0 }),
    countRecords: async () => records.size,
    putRecord: async (record) => void records.set(record.id, record),
    deleteRecord: async (id) => void records.delete(id),
    deleteAllRecords: async () => records.clear(),
  };
}
