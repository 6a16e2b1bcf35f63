import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { DeductionId } from '@/domain/netPay/deductions';
import type { PayslipCause, Scenario } from '@/domain/payslip/payslip';
import { DEDUCTION_LABELS } from '@/features/netPay/netPayLabels';
import { AppText } from '@/shared/components/AppText';
import type { BadgeProps } from '@/shared/components/Badge';
import { InsetPanel } from '@/shared/components/Card';
import { InlineAmountField } from '@/shared/components/fields/AmountField';
import { TextButton } from '@/shared/components/TextButton';
import type { TextFieldBinding } from '@/shared/form/bindForm';
import { formatSignedWon, formatWon } from '@/shared/format/numberFormat';
import { describeCause } from '../describeCause';

const MATCH_BADGE: BadgeProps = { label: '같아요', tone: 'primary' };

type CauseProps = Readonly<{
  id: DeductionId;
  cause: PayslipCause | undefined;
  onApply: (scenario: Scenario) => void;
}>;
type Props = TextFieldBinding &
  CauseProps &
  Readonly<{ calculatedAmount: number; typedAmount: number | undefined; isCauseStale: boolean }>;

export const DeductionRow = memo(function DeductionRow({
  id,
  calculatedAmount,
  typedAmount,
  cause,
  isCauseStale,
  onApply,
  ...binding
}: Props): ReactElement {
  const difference = (typedAmount ?? calculatedAmount) - calculatedAmount;
  const badge: BadgeProps =
    difference === 0 ? MATCH_BADGE : { label: formatSignedWon(difference), tone: 'warning' };
  return (
    <>
      <InlineAmountField
        label={DEDUCTION_LABELS[id]}
        caption={`계산 ${formatWon(calculatedAmount)}`}
        badge={typedAmount === undefined ? undefined : badge}
        placeholder="명세서 금액"
        hasReadback={false}
        {...binding}
      />
      {difference !== 0 && isCauseStale && (
        <TextButton label="왜 다른지 보기" onPress={Keyboard.dismiss} />
      )}
      {difference !== 0 && !isCauseStale && <CausePanel id={id} cause={cause} onApply={onApply} />}
    </>
  );
});

function CausePanel({ id, cause, onApply }: CauseProps): ReactElement {
  const { title, advice } = describeCause(id, cause);
  const scenario = cause?.scenario;
  return (
    <InsetPanel style={[styles.panel, scenario && styles.panelWithAction]}>
      <AppText variant="detailStrong">{title}</AppText>
      <AppText variant="detail" color="textSecondary">
        {advice}
      </AppText>
      {scenario && <TextButton label="이 조건으로 다시 계산" onPress={() => onApply(scenario)} />}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0 }, panelWithAction: { paddingBottom: 0 } });
