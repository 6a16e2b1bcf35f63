import type { ReactElement } from 'react';
import { FULL_TIME_WEEKLY_HOURS } from '@/domain/workingHours';
import { compactList } from '@/shared/compactList';
import { AppText } from '@/shared/components/AppText';
import { AdvancedOptionsCard } from '@/shared/components/fields/AdvancedOptionsCard';
import { AmountField } from '@/shared/components/fields/AmountField';
import { StepperField } from '@/shared/components/fields/StepperField';
import { describeAmountText } from '@/shared/form/amountText';
import type { BoundForm } from '@/shared/form/bindForm';
import { WEEKLY_HOURS_RANGE } from '@/shared/form/fieldSchemas';
import { parseQuantityText } from '@/shared/form/quantityText';
import { formatDays, formatHours } from '@/shared/format/numberFormat';
import { EXCLUDED_DAYS_RANGE } from '../parseSeveranceForm';
import type { SeveranceFormValues } from '../severanceForm';

type Props = Readonly<{ form: BoundForm<SeveranceFormValues>; showsWageOptions: boolean }>;

export function SeveranceOptionsCard({ form, showsWageOptions }: Props): ReactElement {
  const weeklyHours = parseQuantityText(form.values.weeklyHours) ?? FULL_TIME_WEEKLY_HOURS;
  const excludedDays = parseQuantityText(form.values.excludedDays) ?? 0;
  const payoutText = form.values.departureInsurancePayout;
  return (
    <AdvancedOptionsCard
      defaultCaption={showsWageOptions ? '주 근무시간 · 휴직 기간 · 출국만기보험' : '주 근무시간'}
      changedOptions={compactList([
        weeklyHours !== FULL_TIME_WEEKLY_HOURS && `주 ${formatHours(weeklyHours)}`,
        showsWageOptions && excludedDays > 0 && `제외 기간 ${formatDays(excludedDays)}`,
        showsWageOptions && describeAmountText('출국만기보험', payoutText),
      ])}
      hasError={form.hasVisibleError('weeklyHours', 'excludedDays', 'departureInsurancePayout')}
    >
      <StepperField
        label="주 근무시간"
        caption="계약서에 정한 시간"
        range={WEEKLY_HOURS_RANGE}
        {...form.bindText('weeklyHours')}
      />
      {showsWageOptions && (
        <>
          <StepperField
            label="제외 기간"
            caption="마지막 3개월 중"
            range={EXCLUDED_DAYS_RANGE}
            {...form.bindText('excludedDays')}
          />
          <AppText variant="caption" color="textSecondary">
            육아휴직, 출산휴가, 산재, 승인받은 휴직, 회사 휴업으로 쉰 날을 넣어요.
          </AppText>
          <AmountField
            label="출국만기보험금 (선택)"
            caption="E-9, H-2 비자라면 넣어 보세요. 회사가 더 줄 금액을 계산해요."
            {...form.bindText('departureInsurancePayout')}
          />
        </>
      )}
    </AdvancedOptionsCard>
  );
}
