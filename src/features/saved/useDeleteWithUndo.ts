import { useCallback } from 'react';
import { useShowToast } from '@/shared/components/Toast';
import type { SavedCalc } from './savedCalc';
import { useSavedList } from './savedListStore';

/** Returns a function that deletes a record and reports the outcome in a toast. It never rejects. */
export function useDeleteWithUndo(): (id: string) => Promise<void> {
  const deleteRecord = useSavedList((state) => state.deleteRecord);
  const restoreRecord = useSavedList((state) => state.restoreRecord);
  const showToast = useShowToast();

  return useCallback(
    async (id) => {
      function offerUndo(message: string, record: SavedCalc): void {
        showToast(message, {
          label: '되돌리기',
          onPress: () => restoreRecord(record).catch(() => offerUndo('되돌리지 못했어요', record)),
        });
      }

      try {
        offerUndo('삭제했어요', await deleteRecord(id));
      } catch {
        showToast('삭제하지 못했어요. 다시 해 주세요.');
      }
    },
    [deleteRecord, restoreRecord, showToast],
  );
}
