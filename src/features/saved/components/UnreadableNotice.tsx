import type { ReactElement } from 'react';
import { Notice } from '@/shared/components/Notice';
import { useSavedList } from '../savedListStore';

export function UnreadableNotice(): ReactElement | null {
  const unreadableCount = useSavedList((state) => state.unreadableCount);
  const loadRecords = useSavedList((state) => state.loadRecords);
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`계산 ${unreadableCount}개를 열 수 없어요. 기록은 그대로 있어요. 앱을 업데이트해 보세요.`}
      action={{ label: '다시 시도', onPress: loadRecords }}
    />
  );
}
