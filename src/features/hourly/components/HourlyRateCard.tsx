import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { RateSet } from '@/domain/rates/rateSet';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { LargeAmountField } from '@/shared/components/fields/LargeAmountField';
import { toAmountText } from '@/shared/form/amountText';
import type { TextFieldBinding } from '@/shared/form/bindForm';
import { formatKoreanWon } from '@/shared/format/numberFormat';
import { describeMinimumWageShortfall } from '../hourlyLabels';

/** A focused rate under this is still being typed. */
const MIN_COMPLETE_RATE = 5_000;

type Props = TextFieldBinding &
  Readonly<{ rate: number | undefined; rateSet: RateSet; isFocused: boolean }>;

export const HourlyRateCard = memo(function HourlyRateCard({
  rate,
  rateSet,
  isFocused,
  ...binding
}: Props): ReactElement {
  const fillMinimumWage = useLatestCallback(() =>
    binding.onChange(toAmountText(rateSet.minWageHourly)),
  );
  const isComplete = rate !== undefined && (!isFocused || rate >= MIN_COMPLETE_RATE);
  return (
    <Card>
      <LargeAmountField
        label="시급"
        readback={
          rate === undefined ? '한 시간에 받는 돈 (세전)' : `한 시간에 ${formatKoreanWon(rate)}`
        }
        warning={isComplete ? describeMinimumWageShortfall(rate, rateSet) : undefined}
        trailing={<Chip label="최저시급 넣기" onPress={fillMinimumWage} />}
        {...binding}
      />
    </Card>
  );
});
