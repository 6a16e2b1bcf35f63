import type { TableIncomeTax } from '@/domain/netPay/calculateIncomeTax';
import type { HighPayTax, TableCell } from '@/domain/netPay/calculateTableTax';
import type { NetPayInput } from '@/domain/netPay/netPayInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { compactList } from '@/shared/compactList';
import { formatExcess, formatMarginalFormula } from '@/shared/format/formulaFormat';
import { formatPercent, formatSignedWon, formatWon } from '@/shared/format/numberFormat';
import type { FormulaStep } from '@/shared/snapshot/calculationSnapshot';

/** Lists each step from annual pay to the monthly tax before the withholding percentage. */
export function buildTableTaxSteps(
  tax: TableIncomeTax,
  input: NetPayInput,
  rates: RateSet,
): FormulaStep[] {
  const { cell, highPayTax } = tax.tableTax;
  const isChildCreditCapped = tax.childCredit > tax.tableTax.amount;
  return compactList([
    ...buildTaxBaseSteps(cell, input.dependents, rates),
    ...buildMonthlyTaxSteps(cell, rates),
    highPayTax && buildHighPayStep(highPayTax, rates),
    input.children > 0 && {
      label: '자녀 세액공제',
      formula: `${formatChildCredit(input.children, rates)}${isChildCreditCapped ? ', 세금이 0원이 될 때까지만 빼요' : ''}`,
      result: formatWon(tax.taxAfterChildCredit - tax.tableTax.amount),
    },
  ]);
}

function formatChildCredit(childCount: number, rates: RateSet): string {
  const [oneChild, twoChildren, eachFurtherChild] = rates.childCredit;
  if (childCount === 1) return `자녀 1명 ${formatWon(oneChild)}`;
  const furtherCredit =
    childCount > 2 ? ` + ${formatWon(eachFurtherChild)} × ${childCount - 2}명` : '';
  return `자녀 2명 ${formatWon(twoChildren)}${furtherCredit}`;
}

function buildTaxBaseSteps(cell: TableCell, dependents: number, rates: RateSet): FormulaStep[] {
  const { band, assumedPension } = cell;
  const bandText =
    band.min === band.max
      ? '표의 마지막 금액'
      : `${formatWon(band.min)} 이상 ${formatWon(band.max)} 미만 구간의 가운데 값`;
  return [
    {
      label: '연간 급여',
      formula: `${formatWon(band.midpoint)} × 12개월 (${bandText})`,
      result: formatWon(cell.annualPay),
    },
    {
      label: '근로소득공제',
      formula: formatMarginalFormula(cell.earnedIncomeDeduction),
      result: formatWon(-cell.earnedIncomeDeduction.amount),
    },
    {
      label: '인적공제',
      formula: `${formatWon(rates.perDependentDeduction)} × ${dependents}명`,
      result: formatWon(-cell.dependentDeduction),
    },
    {
      label: '연금보험료 공제',
      formula: `${formatWon(assumedPension.amount)} × 12개월 (표가 정한 ${formatWon(assumedPension.base)} × ${formatPercent(assumedPension.rate)}, 10원 미만 버림)`,
      result: formatWon(-cell.pensionDeduction),
    },
    {
      label: '특별소득공제 등',
      formula: formatSpecialDeduction(cell),
      result: formatWon(-cell.specialDeduction.amount),
    },
    {
      label: '과세표준',
      formula: `${formatWon(cell.annualPay)} − 공제 ${formatWon(cell.totalDeduction)}${cell.taxBase === 0 ? ', 공제가 더 크면 0원' : ''}`,
      result: formatWon(cell.taxBase),
    },
  ];
}

function formatSpecialDeduction({ annualPay, specialDeduction }: TableCell): string {
  const { baseAmount, rate, reduction, addition } = specialDeduction;
  return compactList([
    `${formatWon(baseAmount)} + ${formatWon(annualPay)} × ${formatPercent(rate)}`,
    reduction &&
      `− ${formatExcess(annualPay, reduction.excess)} × ${formatPercent(reduction.rate)}`,
    addition && `+ ${formatExcess(annualPay, addition.excess)} × ${formatPercent(addition.rate)}`,
  ]).join(' ');
}

function buildMonthlyTaxSteps(
  { bracketTax, unlimitedTaxCredit, taxCredit, monthlyTax }: TableCell,
  rates: RateSet,
): FormulaStep[] {
  const creditLimit = unlimitedTaxCredit.amount > taxCredit ? `, 한도 ${formatWon(taxCredit)}` : '';
  const rounding = monthlyTax.isWaived
    ? `${formatWon(rates.minimumWithholding)} 미만은 0원`
    : '10원 미만 버림';
  return [
    {
      label: '산출세액',
      formula: formatMarginalFormula(bracketTax),
      result: formatWon(bracketTax.amount),
    },
    {
      label: '근로소득 세액공제',
      formula: `${formatMarginalFormula(unlimitedTaxCredit)}${creditLimit}`,
      result: formatWon(-taxCredit),
    },
    {
      label: '간이세액표의 월 세금',
      formula: `(${formatWon(bracketTax.amount)} − ${formatWon(taxCredit)}) ÷ 12개월, ${rounding}`,
      result: formatWon(monthlyTax.amount),
    },
  ];
}

function buildHighPayStep(
  { baseTax, lowerBound, excess, factor, rate, amount }: HighPayTax,
  rates: RateSet,
): FormulaStep {
  const factors = compactList([
    formatExcess(lowerBound + excess, excess),
    factor !== 1 && formatPercent(factor),
    formatPercent(rate),
  ]);
  return {
    label: `${formatWon(rates.withholdingTable.maxPay)} 초과분`,
    formula: `${formatWon(lowerBound)} 초과 구간의 기본 ${formatWon(baseTax)} + ${factors.join(' × ')}, 10원 미만 버림`,
    result: formatSignedWon(amount),
  };
}
