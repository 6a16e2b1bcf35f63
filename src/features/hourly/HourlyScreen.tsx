import Big from 'big.js';
import type { ReactElement } from 'react';
import { calculateHourlyPay } from '@/domain/hourly/calculateHourlyPay';
import type { HourlyInput } from '@/domain/hourly/hourlyInput';
import { RateYearNotice } from '@/features/rates/RateYearNotice';
import { useRateSet } from '@/features/rates/useRateSet';
import { Card } from '@/shared/components/Card';
import { AdvancedOptionsCard } from '@/shared/components/fields/AdvancedOptionsCard';
import { StepperField } from '@/shared/components/fields/StepperField';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { CalculatorScreen } from '@/shared/components/screens/CalculatorScreen';
import { ResultFooter } from '@/shared/components/screens/ResultFooter';
import { bindForm } from '@/shared/form/bindForm';
import { WEEKLY_HOURS_RANGE } from '@/shared/form/fieldSchemas';
import { formatHours, formatPercent, formatWon } from '@/shared/format/numberFormat';
import { buildHourlySnapshot } from './buildHourlySnapshot';
import { HourlyRateCard } from './components/HourlyRateCard';
import { HourlyResultCard } from './components/HourlyResultCard';
import { RateYearChip } from './components/RateYearChip';
import { useHourlyForm } from './hourlyForm';
import { getMonthlyPayTitle } from './hourlyLabels';
import { NIGHT_HOURS_RANGE, parseHourlyForm, WORKDAYS_RANGE } from './parseHourlyForm';

export function HourlyScreen(): ReactElement {
  const formState = useHourlyForm((state) => state);
  const { values } = formState;
  const rateSet = useRateSet(values.rateYear);
  const { input, fields, errors } = parseHourlyForm(values);
  const form = bindForm(formState, errors);
  const result = input && calculateHourlyPay(input, rateSet);

  return (
    <CalculatorScreen
      key={formState.replacementCount}
      title="시급"
      headerAction={
        <RateYearChip rateSet={rateSet} onChange={form.bindChoice('rateYear').onChange} />
      }
      footer={
        <ResultFooter
          label={getMonthlyPayTitle(values.probation)}
          hint={form.errorHint ?? '시급을 넣어 주세요'}
          result={
            result && {
              text: formatWon(result.monthlyPay),
              buildSnapshot: () => buildHourlySnapshot(input, rateSet),
            }
          }
        />
      }
    >
      <RateYearNotice />
      <HourlyRateCard
        rate={fields.rate}
        rateSet={rateSet}
        isFocused={formState.focusedField === 'rate'}
        {...form.bindText('rate')}
      />
      <Card>
        <StepperField
          label="주 근무시간"
          caption="휴게시간 제외"
          range={WEEKLY_HOURS_RANGE}
          {...form.bindText('weeklyHours')}
        />
        <StepperField
          label="주 근무일"
          caption={describeDailyHours(fields)}
          range={WORKDAYS_RANGE}
          {...form.bindText('daysPerWeek')}
        />
        <SwitchField
          label="수습 기간"
          caption={`처음 3개월은 시급의 ${formatPercent(rateSet.probationFactor)}`}
          {...form.bindChoice('probation')}
        />
      </Card>
      {result && (
        <HourlyResultCard
          input={input}
          result={result}
          rateSet={rateSet}
          fiveOrMoreEmployeesBinding={form.bindChoice('hasFiveOrMoreEmployees')}
        />
      )}
      <AdvancedOptionsCard
        defaultCaption="야간 근무"
        changedOptions={fields.nightHours ? [`야간 ${formatHours(fields.nightHours)}`] : []}
        hasError={form.hasVisibleError('nightHours')}
      >
        <StepperField
          label="주 야간 근무"
          caption="밤 10시~아침 6시"
          range={NIGHT_HOURS_RANGE}
          {...form.bindText('nightHours')}
        />
      </AdvancedOptionsCard>
    </CalculatorScreen>
  );
}

function describeDailyHours({ weeklyHours, daysPerWeek }: Partial<HourlyInput>): string {
  if (weeklyHours === undefined || daysPerWeek === undefined) return '한 주에 일하는 날';
  const dailyHours = Big(weeklyHours).div(daysPerWeek);
  const roundedHours = dailyHours.round(2).toNumber();
  return `하루 ${dailyHours.eq(roundedHours) ? '' : '약 '}${formatHours(roundedHours)}`;
}
