import type { ReactElement } from 'react';
import { calculateAnnualLeave } from '@/domain/leave/calculateAnnualLeave';
import { calculateSeverance } from '@/domain/severance/calculateSeverance';
import { useRateSet } from '@/features/rates/useRateSet';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { DateField } from '@/shared/components/fields/DateField';
import { SegmentedControl } from '@/shared/components/fields/SegmentedControl';
import { CalculatorScreen } from '@/shared/components/screens/CalculatorScreen';
import { ResultFooter } from '@/shared/components/screens/ResultFooter';
import { bindForm } from '@/shared/form/bindForm';
import { formatQuantity } from '@/shared/snapshot/lines';
import { buildSeveranceSnapshot } from './buildSeveranceSnapshot';
import { LeaveSection } from './components/LeaveSection';
import { SeveranceOptionsCard } from './components/SeveranceOptionsCard';
import { SeveranceSection } from './components/SeveranceSection';
import { getLeaveHeadline, getSeveranceHeadline, HEADLINE_TITLES } from './headlines';
import { parseSeveranceForm } from './parseSeveranceForm';
import { useSeveranceForm } from './severanceForm';

const SECTION_OPTIONS = [
  { value: 'severance', label: '퇴직금' },
  { value: 'leave', label: '연차' },
] as const;

export function SeveranceScreen(): ReactElement {
  const formState = useSeveranceForm((state) => state);
  const rateSet = useRateSet();
  const { section } = formState.values;
  const parsedForm = parseSeveranceForm(formState.values);
  const { input, employment, eligibility } = parsedForm;
  const form = bindForm(formState, parsedForm.errors);

  const isLeave = section === 'leave';
  const leave =
    isLeave && input ? calculateAnnualLeave({ ...input.employment, ...input.leaveOptions }) : null;
  const severance =
    !isLeave && input?.wages
      ? calculateSeverance({ ...input.employment, ...input.wages }, rateSet)
      : null;
  const eligibleSeverance = severance?.isEligible ? severance : null;
  const headline =
    input &&
    eligibility &&
    (leave ? getLeaveHeadline(leave) : getSeveranceHeadline(eligibility, eligibleSeverance));

  return (
    <CalculatorScreen
      key={formState.replacementCount}
      title="퇴직금·연차"
      footer={
        <ResultFooter
          label={headline?.title ?? HEADLINE_TITLES[section]}
          hint={form.errorHint ?? (employment ? '3개월 임금을 넣어 주세요' : '날짜를 넣어 주세요')}
          result={
            headline && {
              text: formatQuantity(headline),
              buildSnapshot: () => buildSeveranceSnapshot(input, rateSet),
            }
          }
        />
      }
    >
      <Card>
        <Columns minColumnWidth={140}>
          <DateField label="입사일" {...form.bindText('start')} />
          <DateField label="마지막 근무일" {...form.bindText('end')} />
        </Columns>
      </Card>
      <SegmentedControl
        label="계산할 항목"
        options={SECTION_OPTIONS}
        {...form.bindChoice('section')}
      />
      {isLeave ? (
        <LeaveSection form={form} employment={employment} result={leave} />
      ) : (
        <SeveranceSection form={form} parsedForm={parsedForm} result={eligibleSeverance} />
      )}
      <SeveranceOptionsCard
        form={form}
        showsWageOptions={!isLeave && eligibility?.isEligible !== false}
      />
    </CalculatorScreen>
  );
}
