import type { ReactElement } from 'react';
import type { EligibleSeverance } from '@/domain/severance/calculateSeverance';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { ValueRow } from '@/shared/components/ValueRow';
import type { BoundForm } from '@/shared/form/bindForm';
import { formatDays, formatWon } from '@/shared/format/numberFormat';
import { APPLIED_BADGE, describeIneligibility } from '../lines/buildSeveranceLines';
import type { ParsedSeveranceForm } from '../parseSeveranceForm';
import type { SeveranceFormValues } from '../severanceForm';
import { QualifyingProgress } from './QualifyingProgress';
import { StatusCard } from './StatusCard';
import { WagesCard } from './WagesCard';

/** On a flat salary, the ordinary daily wage is under 1.2 times the average one. */
const MAX_PLAUSIBLE_WAGE_RATIO = 2;

type Props = Readonly<{
  form: BoundForm<SeveranceFormValues>;
  parsedForm: ParsedSeveranceForm;
  result: EligibleSeverance | null;
}>;

export function SeveranceSection({
  form,
  parsedForm: { eligibility, wageWindow },
  result,
}: Props): ReactElement {
  if (eligibility && !eligibility.hasQualifyingHours) {
    return (
      <StatusCard
        icon="time"
        title={describeIneligibility(eligibility)}
        message="4주를 평균해 주 15시간 이상 일한 기간이 1년은 되어야 해요. 근무시간은 상세 조건에서 바꿔요."
      />
    );
  }
  if (eligibility && !eligibility.isEligible) {
    return (
      <StatusCard
        icon="hourglass"
        title={describeIneligibility(eligibility)}
        message="1년 이상 일하면 받을 수 있어요."
      >
        <QualifyingProgress eligibility={eligibility} />
      </StatusCard>
    );
  }
  return (
    <>
      <WagesCard form={form} wageWindow={wageWindow} />
      {result && result.appliedDailyWage > result.averageDailyWage * MAX_PLAUSIBLE_WAGE_RATIO && (
        <Notice
          tone="warning"
          message="통상임금이 평균임금보다 훨씬 많아요. 임금은 3개월 합계를, 통상임금은 한 달 금액을 넣었는지 확인해 주세요."
        />
      )}
      {eligibility && (
        <Card>
          <ValueRow label="재직일수" value={formatDays(eligibility.serviceDays)} />
          {result && <ValueRow label="1일 평균임금" value={formatWon(result.averageDailyWage)} />}
          {result?.isOrdinaryWageApplied && (
            <ValueRow
              label="1일 통상임금"
              badge={APPLIED_BADGE}
              value={formatWon(result.appliedDailyWage)}
            />
          )}
        </Card>
      )}
    </>
  );
}
