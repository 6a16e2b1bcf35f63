import { memo, type ReactElement } from 'react';
import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import { RateBasisChip } from '@/features/rates/RateBasisChip';
import { getDefaultPayMonth } from '@/features/rates/rateSelection';
import { RateYearControl } from '@/features/rates/RateYearControl';
import { Chip } from '@/shared/components/Chip';
import { Columns } from '@/shared/components/Columns';
import { getToday } from '@/shared/state/useToday';
import type { NetPayFormValues } from '../netPayForm';

const MONTHS = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => index + 1);

type Props = Readonly<{
  year: number;
  month: number;
  onChange: (payYearMonth: NetPayFormValues['payYearMonth']) => void;
}>;

export const PayMonthChip = memo(function PayMonthChip({
  year,
  month,
  onChange,
}: Props): ReactElement {
  return (
    <RateBasisChip
      label={`${year}년 ${month}월 기준`}
      sheetTitle="몇 월 급여인가요?"
      description="요율은 한 해 중에도 바뀌어요."
      renderOptions={(closeSheet) => (
        <>
          <RateYearControl
            value={year}
            onChange={(selectedYear) =>
              onChange({ year: selectedYear, month: getDefaultPayMonth(selectedYear, getToday()) })
            }
          />
          <Columns minColumnWidth={72}>
            {MONTHS.map((option) => (
              <Chip
                key={option}
                label={`${option}월`}
                variant="onCard"
                isSelected={option === month}
                onPress={() => {
                  onChange({ year, month: option });
                  closeSheet();
                }}
              />
            ))}
          </Columns>
        </>
      )}
    />
  );
});
