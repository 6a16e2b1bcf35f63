import { memo, type ReactElement } from 'react';
import type { NetPayInput } from '@/domain/netPay/netPayInput';
import { SegmentedControl } from '@/shared/components/fields/SegmentedControl';
import type { ChoiceBinding } from '@/shared/form/bindForm';
import { formatPercent } from '@/shared/format/numberFormat';

type Props = ChoiceBinding<NetPayInput['mode']> & Readonly<{ freelanceRate: number }>;

export const ModeControl = memo(function ModeControl({
  freelanceRate,
  ...binding
}: Props): ReactElement {
  return (
    <SegmentedControl
      label="일하는 형태"
      options={[
        { value: 'employee', label: '직장인' },
        { value: 'freelance', label: `알바·프리랜서 ${formatPercent(freelanceRate)}` },
      ]}
      {...binding}
    />
  );
});
