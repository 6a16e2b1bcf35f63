import type { ReactElement } from 'react';
import { hasQualifyingHours, type Employment } from '@/domain/employment';
import type { LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { StepperField } from '@/shared/components/fields/StepperField';
import { Notice } from '@/shared/components/Notice';
import { ValueRow } from '@/shared/components/ValueRow';
import type { BoundForm } from '@/shared/form/bindForm';
import { formatMonthDay } from '@/shared/format/dateFormat';
import { formatDays, formatWon } from '@/shared/format/numberFormat';
import {
  describeNearIncrease,
  describeOveruse,
  formatLeaveHours,
  SHORT_HOURS_LEAVE_TITLE,
} from '../leaveLabels';
import { USED_LEAVE_RANGE } from '../parseSeveranceForm';
import type { SeveranceFormValues } from '../severanceForm';
import { LeaveBasisCard } from './LeaveBasisCard';
import { LeaveTable } from './LeaveTable';
import { OrdinaryWageField } from './OrdinaryWageField';
import { StatusCard } from './StatusCard';

type Props = Readonly<{
  form: BoundForm<SeveranceFormValues>;
  employment: Employment | null;
  result: LeaveResult | null;
}>;

export function LeaveSection({ form, employment, result }: Props): ReactElement {
  if (!employment) {
    return (
      <StatusCard
        icon="calendar"
        tone="primary"
        title="내 연차는 며칠일까요?"
        message="입사일만 넣으면 해마다 생긴 연차를 보여 드려요. 아직 다니고 있다면 마지막 근무일은 오늘로 두세요."
      />
    );
  }
  if (!hasQualifyingHours(employment)) {
    return (
      <StatusCard
        icon="time"
        title={SHORT_HOURS_LEAVE_TITLE}
        message="법정 연차는 4주를 평균해 주 15시간 이상 일할 때 생겨요. 근무시간은 상세 조건에서 바꿔요."
      />
    );
  }

  const overuse = result && describeOveruse(result);
  const nearIncrease = result && describeNearIncrease(result);
  return (
    <>
      <Card>
        <StepperField
          label="사용한 연차"
          caption={describeUsableDays(result)}
          range={USED_LEAVE_RANGE}
          {...form.bindText('usedLeaveDays')}
        />
      </Card>
      {overuse && <Notice tone="warning" message={overuse} />}
      {nearIncrease && <Notice message={nearIncrease} />}
      <LeaveTable
        start={employment.start}
        end={employment.end}
        weeklyHours={employment.weeklyHours}
        leaveBasis={form.values.leaveBasis}
      />
      <LeaveBasisCard result={result} {...form.bindChoice('leaveBasis')} />
      <Card>
        <OrdinaryWageField {...form.bindText('monthlyOrdinaryWage')} />
        {result && (
          <>
            <Divider />
            <ValueRow
              label="남은 연차"
              caption={formatLeaveHours(result.remainingDays, result)}
              value={formatDays(result.remainingDays)}
            />
            {result.unusedLeavePay === null ? (
              <AppText variant="caption" color="textSecondary">
                월 통상임금을 넣으면 연차수당도 계산해요.
              </AppText>
            ) : (
              <ValueRow
                label="연차수당"
                caption="세전"
                value={formatWon(result.unusedLeavePay)}
                isResult
              />
            )}
            {result.unexpiredDays < result.totalGrantedDays && (
              <AppText variant="caption" color="textSecondary">
                기한이 지난 연차는 넣지 않았어요. 못 쓴 날이 있다면 수당을 따로 받을 수 있어요.
              </AppText>
            )}
          </>
        )}
      </Card>
    </>
  );
}

function describeUsableDays(result: LeaveResult | null): string {
  const firstGrant = result?.unexpiredGrants[0];
  if (!firstGrant) return '반차는 0.5일';
  return `${formatMonthDay(firstGrant.date)}부터 생긴 ${formatDays(result.unexpiredDays)} 중`;
}
