import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip } from '@/shared/components/Chip';
import { TabScreen } from '@/shared/components/screens/TabScreen';
import { SavedEmptyState } from './components/SavedEmptyState';
import { SavedList } from './components/SavedList';
import { useSavedList } from './savedListStore';
import { SavedLoadGuard } from './SavedLoadGuard';

export function SavedScreen(): ReactElement {
  const navigation = useNavigation();
  const hasRecords = useSavedList(({ records }) => records.length > 0);
  return (
    <TabScreen
      title="저장한 계산"
      headerAction={
        hasRecords && (
          <Chip
            label="비교하기"
            leadingIcon="swap-horizontal"
            onPress={() => navigation.navigate('Compare')}
          />
        )
      }
    >
      <SavedLoadGuard>{hasRecords ? <SavedList /> : <SavedEmptyState />}</SavedLoadGuard>
    </TabScreen>
  );
}
