import Big from 'big.js';
import { MONTHS_PER_YEAR } from '../calendarDate';
import { applyRounding, truncateToWon, type RoundedAmount } from '../rounding';
import type { NetPayInput } from './netPayInput';

type SalaryTerms = Pick<NetPayInput, 'mode' | 'includesSeverance'>;

export type MonthlyGross = RoundedAmount & Readonly<{ divisor: number }>;

/** An annual salary that includes severance holds one extra month's pay. */
export function getAnnualDivisor({ mode, includesSeverance }: SalaryTerms): number {
  return mode === 'employee' && includesSeverance ? MONTHS_PER_YEAR + 1 : MONTHS_PER_YEAR;
}

export function calculateMonthlyGross(
  input: SalaryTerms & Pick<NetPayInput, 'gross' | 'period'>,
): MonthlyGross {
  if (input.period === 'monthly')
    return { divisor: 1, unrounded: input.gross, amount: input.gross };
  const divisor = getAnnualDivisor(input);
  return { divisor, ...applyRounding(Big(input.gross).div(divisor), truncateToWon) };
}
