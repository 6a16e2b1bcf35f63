import type { ReactElement } from 'react';
import { SegmentedControl } from '@/shared/components/fields/SegmentedControl';
import type { ChoiceBinding } from '@/shared/form/bindForm';
import { useRatesStore } from './ratesStore';

/** Picks among the rate years on the device. It renders nothing while there is only one. */
export function RateYearControl(binding: ChoiceBinding<number>): ReactElement | null {
  const rateSets = useRatesStore((state) => state.rateSets);
  if (rateSets.length < 2) return null;
  const options = rateSets.map(({ year }) => ({ value: year, label: `${year}년` }));
  return <SegmentedControl label="요율 연도" options={options} {...binding} />;
}
