import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRatePeriod } from '@/features/rates/useRateSet';
import type { SavedCalc } from '@/features/saved/savedCalc';
import { useSavedList } from '@/features/saved/savedListStore';
import { AppText } from '@/shared/components/AppText';
import { Card, InsetPanel } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { useShowToast } from '@/shared/components/Toast';
import { ValueRow } from '@/shared/components/ValueRow';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatTimestampDate } from '@/shared/format/dateFormat';
import { formatSignedNumber } from '@/shared/format/numberFormat';
import { playSuccessHaptic } from '@/shared/platform/haptics';
import type { CalculationSnapshot, Summary } from '@/shared/snapshot/calculationSnapshot';
import { formatQuantity, UNIT_LABELS } from '@/shared/snapshot/lines';
import { spacing } from '@/shared/theme/tokens';
import { recalculateSnapshot } from '../recalculateSnapshot';
import { useEditInCalculator } from '../useEditInCalculator';

type Props = Readonly<{
  record: SavedCalc;
  /** The record at current rates, while the screen previews it. */
  recalculated: CalculationSnapshot | null;
  onRecalculatedChange: (snapshot: CalculationSnapshot | null) => void;
}>;

export function SavedRecordCard({
  record,
  recalculated,
  onRecalculatedChange,
}: Props): ReactElement {
  const ratePeriod = useRatePeriod();
  const overwriteRecord = useSavedList((state) => state.overwriteRecord);
  const editInCalculator = useEditInCalculator();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function overwriteSavedRecord(snapshot: CalculationSnapshot): Promise<void> {
    await overwriteRecord(record.id, snapshot);
    onRecalculatedChange(null);
    playSuccessHaptic();
    showToast('저장했어요');
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="heading">
          {record.name}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${formatTimestampDate(record.createdAt)} 저장 · ${record.rateYear}년 요율`}</AppText>
      </View>
      {recalculated ? (
        <>
          <DifferencePanel saved={record.summary} current={recalculated.summary} />
          <WrappingRow>
            <Chip label="이 결과로 덮어쓰기" onPress={() => setIsConfirming(true)} />
            <Chip
              label="저장한 결과 보기"
              variant="onCard"
              onPress={() => onRecalculatedChange(null)}
            />
          </WrappingRow>
        </>
      ) : (
        <WrappingRow>
          <Chip
            label="현재 요율로 다시 계산"
            leadingIcon="refresh"
            onPress={() => onRecalculatedChange(recalculateSnapshot(record, ratePeriod))}
          />
          <Chip
            label="조건 수정"
            leadingIcon="create-outline"
            variant="onCard"
            onPress={() => editInCalculator(record)}
          />
        </WrappingRow>
      )}
      {isConfirming && recalculated && (
        <ConfirmSheet
          title="저장한 결과를 덮어쓸까요?"
          message={`${record.summary.basis} 결과가 ${recalculated.summary.basis} 결과로 바뀌어요. 둘 다 남기려면 새로 저장을 눌러 주세요.`}
          confirmLabel="덮어쓰기"
          failureMessage="덮어쓰지 못했어요. 저장한 결과는 그대로 있어요"
          onConfirm={() => overwriteSavedRecord(recalculated)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function DifferencePanel({
  saved,
  current,
}: Readonly<{ saved: Summary; current: Summary }>): ReactElement {
  const difference = current.amount - saved.amount;
  return (
    <InsetPanel>
      <ValueRow label="저장" caption={saved.basis} value={formatQuantity(saved)} />
      <ValueRow label="현재" caption={current.basis} value={formatQuantity(current)} />
      <ValueRow
        label="차이"
        isResult
        value={
          difference === 0
            ? '없어요'
            : `${formatSignedNumber(difference)}${UNIT_LABELS[current.unit]}`
        }
      />
    </InsetPanel>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingBottom: spacing.md } });
