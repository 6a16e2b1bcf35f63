import { memo, type ReactElement } from 'react';
import type { RateSet } from '@/domain/rates/rateSet';
import { RateBasisChip } from '@/features/rates/RateBasisChip';
import { RateYearControl } from '@/features/rates/RateYearControl';
import { Button } from '@/shared/components/Button';
import { InsetPanel } from '@/shared/components/Card';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatWon } from '@/shared/format/numberFormat';

type Props = Readonly<{ rateSet: RateSet; onChange: (year: number) => void }>;

export const RateYearChip = memo(function RateYearChip({ rateSet, onChange }: Props): ReactElement {
  return (
    <RateBasisChip
      label={`${rateSet.year}년 기준`}
      sheetTitle="최저임금 기준 연도"
      description="새해 요율을 받으면 연도를 고를 수 있어요."
      renderOptions={(closeSheet) => (
        <>
          <RateYearControl value={rateSet.year} onChange={onChange} />
          <InsetPanel>
            <ValueRow
              label={`${rateSet.year}년 최저시급`}
              value={formatWon(rateSet.minWageHourly)}
              isResult
            />
          </InsetPanel>
          <Button label="확인" onPress={closeSheet} />
        </>
      )}
    />
  );
});
