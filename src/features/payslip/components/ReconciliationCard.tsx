import type { ReactElement } from 'react';
import type { Reconciliation } from '@/domain/payslip/reconcilePayslip';
import { AppText } from '@/shared/components/AppText';
import { Card, InsetPanel } from '@/shared/components/Card';
import { InlineAmountField } from '@/shared/components/fields/AmountField';
import type { BoundForm } from '@/shared/form/bindForm';
import { formatWon } from '@/shared/format/numberFormat';
import type { PayslipFormValues } from '../payslipForm';

type Props = Readonly<{
  form: BoundForm<PayslipFormValues>;
  monthlyGross: number;
  reconciliation: Reconciliation | null;
}>;

export function ReconciliationCard({ form, monthlyGross, reconciliation }: Props): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        받은 돈도 맞춰 보기
      </AppText>
      <InlineAmountField
        label="기타 공제"
        caption="숙식비 등"
        hasReadback={false}
        {...form.bindText('otherDeductions')}
      />
      <InlineAmountField
        label="실지급액"
        caption="실제로 받은 돈"
        placeholder="명세서 금액"
        hasReadback={false}
        {...form.bindText('paidAmount')}
      />
      {reconciliation && (
        <InsetPanel>
          <AppText
            variant="detailStrong"
            color={reconciliation.unexplainedAmount === 0 ? 'primary' : 'warning'}
          >
            {describeUnexplainedAmount(reconciliation)}
          </AppText>
          <AppText variant="detail">{`${formatWon(monthlyGross)} − 공제 ${formatWon(reconciliation.totalDeduction)} = ${formatWon(reconciliation.expectedPaidAmount)}`}</AppText>
          <AppText variant="detail" color="textSecondary">
            비워 둔 칸에는 계산한 금액을 썼어요.
            {reconciliation.unexplainedAmount !== 0 &&
              ' 다른 공제나 수당이 있는지 급여 담당자에게 물어보세요.'}
          </AppText>
        </InsetPanel>
      )}
    </Card>
  );
}

function describeUnexplainedAmount({ unexplainedAmount }: Reconciliation): string {
  if (unexplainedAmount === 0) return '실지급액이 공제 내역과 맞아요.';
  return `실지급액이 계산보다 ${formatWon(Math.abs(unexplainedAmount))} ${unexplainedAmount > 0 ? '적어요' : '많아요'}.`;
}
