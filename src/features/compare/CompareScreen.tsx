import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSavedNetPay, type SavedNetPay } from '@/features/saved/savedCalc';
import { useSavedList } from '@/features/saved/savedListStore';
import { SavedLoadGuard } from '@/features/saved/SavedLoadGuard';
import { useOpenTab } from '@/navigation/useOpenTab';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { PageScrollView } from '@/shared/components/screens/PageScrollView';
import { Comparison } from './components/Comparison';
import { RecordPicker } from './components/RecordPicker';

type Selection = Readonly<{ firstId?: string; secondId?: string }>;

export function CompareScreen(): ReactElement {
  const records = useSavedList((state) => state.records).filter(isSavedNetPay);
  const [{ firstId, secondId }, setSelection] = useState<Selection>({});

  // A side with no selection, or whose record was deleted, takes the newest unselected record.
  const findRecord = (
    id: string | undefined,
    otherId: string | undefined,
  ): SavedNetPay | undefined =>
    records.find((record) => record.id === id) ?? records.find((record) => record.id !== otherId);
  const second = findRecord(secondId, firstId);
  const first = findRecord(firstId, second?.id);

  if (!first || !second) return <TooFewRecordsState recordCount={records.length} />;

  const swapSides = (): void => setSelection({ firstId: second.id, secondId: first.id });
  const selectPair = (selection: Selection): void =>
    selection.firstId === selection.secondId ? swapSides() : setSelection(selection);
  return (
    <PageScrollView hasBottomInset>
      <View style={styles.pickers}>
        <RecordPicker
          label="첫 번째 계산"
          records={records}
          selected={first}
          onSelect={(id) => selectPair({ firstId: id, secondId: second.id })}
        />
        <IconButton
          icon="swap-horizontal"
          size={20}
          color="textSecondary"
          label="순서 바꾸기"
          onPress={swapSides}
        />
        <RecordPicker
          label="두 번째 계산"
          records={records}
          selected={second}
          onSelect={(id) => selectPair({ firstId: first.id, secondId: id })}
        />
      </View>
      <Comparison first={first} second={second} />
    </PageScrollView>
  );
}

function TooFewRecordsState({ recordCount }: Readonly<{ recordCount: number }>): ReactElement {
  const openTab = useOpenTab();
  return (
    <SavedLoadGuard>
      <PageScrollView hasBottomInset>
        <EmptyState
          icon="swap-horizontal"
          title="비교하려면 2개가 필요해요"
          message={`실수령액 계산을 ${2 - recordCount}개 더 저장하면\n나란히 비교할 수 있어요.`}
        />
        <Button label="실수령액 계산하기" onPress={() => openTab('NetPay')} />
      </PageScrollView>
    </SavedLoadGuard>
  );
}

const styles = StyleSheet.create({ pickers: { flexDirection: 'row' } });
