import type { ReactElement } from 'react';
import type { LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import type { LeaveBasis } from '@/domain/leave/leaveInput';
import { Card, InsetPanel } from '@/shared/components/Card';
import { StackedField } from '@/shared/components/fields/FieldLayouts';
import { SegmentedControl } from '@/shared/components/fields/SegmentedControl';
import { ValueRow } from '@/shared/components/ValueRow';
import type { ChoiceBinding } from '@/shared/form/bindForm';
import { formatDays } from '@/shared/format/numberFormat';
import { LEAVE_BASIS_LABELS } from '../leaveLabels';

const BASIS_OPTIONS = (['hireDate', 'fiscalYear'] as const).map((value) => ({
  value,
  label: LEAVE_BASIS_LABELS[value],
}));

type Props = ChoiceBinding<LeaveBasis> & Readonly<{ result: LeaveResult | null }>;

export function LeaveBasisCard({ result, value, onChange }: Props): ReactElement {
  return (
    <Card>
      <StackedField
        label="회사의 연차 기준"
        caption="매년 1월 1일에 연차를 받는다면 회계연도 기준이에요."
      >
        <SegmentedControl
          label="회사의 연차 기준"
          options={BASIS_OPTIONS}
          value={value}
          onChange={onChange}
        />
      </StackedField>
      {value === 'fiscalYear' && result && (
        <InsetPanel>
          <ValueRow label="회계연도 기준 합계" value={formatDays(result.totalGrantedDays)} />
          <ValueRow label="입사일 기준 합계" value={formatDays(result.hireDateTotalDays)} />
          <ValueRow
            label="퇴사할 때 더 받을 연차"
            value={formatDays(result.adjustmentDays)}
            isResult
          />
        </InsetPanel>
      )}
    </Card>
  );
}
