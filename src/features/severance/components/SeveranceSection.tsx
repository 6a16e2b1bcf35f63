import type { ReactElement } from 'react';
import type { EligibleSeverance } from '@/domain/severance/calculateSeverance';
import { Card } from '@/shared/components/Card';
import { ValueRow } from '@/shared/components/ValueRow';
import type { BoundForm } from '@/shared/form/bindForm';
import { formatDays, formatWon } from '@/shared/format/numberFormat';
import { APPLIED_BADGE, describeIneligibility } from '../lines/buildSeveranceLines';
import type { ParsedSeveranceForm } from '../parseSeveranceForm';
import type { SeveranceFormValues } from '../severanceForm';
import { QualifyingProgress } from './QualifyingProgress';
import { StatusCard } from './StatusCard';
import { WagesCard } from './WagesCard';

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
