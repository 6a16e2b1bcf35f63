import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import { formatWon } from '@/shared/format/numberFormat';
import type { BreakdownLine } from '@/shared/snapshot/calculationSnapshot';

/** Converts a monthly line to a year's. The monthly formula becomes its first explanation. */
export function annualizeLine(line: BreakdownLine): BreakdownLine {
  if (!line.amount) return line;
  const amount = line.amount * MONTHS_PER_YEAR;
  return {
    ...line,
    label: line.id === 'monthlyGross' ? '1년 세전 금액' : line.label,
    amount,
    formula: `${formatWon(line.amount)} × ${MONTHS_PER_YEAR}개월 = ${formatWon(amount)}`,
    explanations: [`한 달: ${line.formula}`, ...line.explanations],
  };
}
