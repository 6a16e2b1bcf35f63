import type { ReactElement } from 'react';
import { SegmentedControl } from '@/shared/components/fields/SegmentedControl';

const OPTIONS = [
  { value: false, label: '월' },
  { value: true, label: '연' },
];

type Props = Readonly<{ isAnnual: boolean; onChange: (isAnnual: boolean) => void }>;

/** Switches net pay figures between a month's and a year's. */
export function PeriodControl({ isAnnual, onChange }: Props): ReactElement {
  return (
    <SegmentedControl
      label="금액을 볼 기간"
      options={OPTIONS}
      isCompact
      value={isAnnual}
      onChange={onChange}
    />
  );
}
