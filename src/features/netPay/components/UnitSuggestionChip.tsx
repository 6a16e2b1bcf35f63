import type { ReactElement } from 'react';
import { Chip } from '@/shared/components/Chip';
import { formatKoreanWon, KOREAN_UNIT_VALUES } from '@/shared/format/numberFormat';

const MIN_PLAUSIBLE_PAY = 100_000;

/** Pay is spoken in units of 10,000 won, so a typed 300 probably means 3,000,000. */
export function isLikelyInTenThousands(amount: number): boolean {
  return amount < MIN_PLAUSIBLE_PAY;
}

type Props = Readonly<{ amount: number; onAccept: (suggestedAmount: number) => void }>;

export function UnitSuggestionChip({ amount, onAccept }: Props): ReactElement {
  const suggestedAmount = amount * KOREAN_UNIT_VALUES.만;
  return (
    <Chip
      label={`${formatKoreanWon(suggestedAmount)}인가요?`}
      trailingIcon="arrow-forward"
      onPress={() => onAccept(suggestedAmount)}
    />
  );
}
