import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import type { NetPayResult } from '@/domain/netPay/calculateNetPay';
import type { NetPayInput } from '@/domain/netPay/netPayInput';
import { compactList } from '@/shared/compactList';
import { describeRounding } from '@/shared/format/formulaFormat';
import { formatWon } from '@/shared/format/numberFormat';
import { buildLocalIncomeTaxLine } from '@/shared/snapshot/buildLocalIncomeTaxLine';
import type { BreakdownLine } from '@/shared/snapshot/calculationSnapshot';
import {
  assembleLines,
  buildNoteLine,
  MAIN_SECTION_TITLE,
  NOTES_SECTION_TITLE,
  type LineDraft,
} from '@/shared/snapshot/lines';
import { FREELANCE_CAVEAT } from '../netPayLabels';
import { buildIncomeTaxLine } from './buildIncomeTaxLine';
import { buildPremiumLines } from './buildPremiumLines';

const FREELANCE_NOTE = buildNoteLine({
  id: 'freelanceNote',
  label: '보험료와 5월 세금 신고는 따로예요',
  formula: '보험료를 아직 빼지 않은 금액이에요',
  explanations: [FREELANCE_CAVEAT, '신고 결과에 따라 미리 뗀 세금을 돌려받거나 더 내요.'],
});

export function buildNetPayLines(input: NetPayInput, result: NetPayResult): BreakdownLine[] {
  const incomeTaxLine = buildIncomeTaxLine(input, result);
  return assembleLines([
    {
      title: MAIN_SECTION_TITLE,
      lines: [
        buildGrossLine(input, result),
        ...buildPremiumLines(input, result),
        incomeTaxLine,
        buildLocalIncomeTaxLine(result.details.localIncomeTax, incomeTaxLine.badge),
        buildResultLine(result),
      ],
    },
    { title: NOTES_SECTION_TITLE, lines: [input.mode === 'freelance' && FREELANCE_NOTE] },
  ]);
}

function buildGrossLine(
  input: NetPayInput,
  { monthlyGross, taxablePay, details: { gross } }: NetPayResult,
): LineDraft {
  const isAnnual = input.period === 'annual';
  const annualGross = monthlyGross * MONTHS_PER_YEAR;
  return {
    id: 'monthlyGross',
    kind: 'base',
    label: input.mode === 'employee' ? '세전 월급' : '세전 금액',
    amount: monthlyGross,
    formula: isAnnual
      ? `${formatWon(input.gross)} ÷ ${gross.divisor} = ${formatWon(gross.unrounded)}`
      : `입력한 금액 ${formatWon(input.gross)}`,
    explanations: [
      describeRounding(gross, 'truncateToWon'),
      gross.divisor > MONTHS_PER_YEAR && `퇴직금이 포함된 연봉이라 ${gross.divisor}으로 나눠요.`,
      isAnnual &&
        annualGross !== input.gross &&
        `1년 금액은 한 달의 12배인 ${formatWon(annualGross)}이라, 입력한 ${formatWon(input.gross)}과 달라요.`,
      taxablePay < monthlyGross
        ? `비과세 ${formatWon(input.nonTaxable)}을 빼면 ${formatWon(taxablePay)}이에요.`
        : '아무것도 떼기 전의 금액이에요.',
    ],
  };
}

function buildResultLine({
  monthlyGross,
  totalPremium,
  totalTax,
  netPay,
  details,
}: NetPayResult): LineDraft {
  const terms = compactList([
    formatWon(monthlyGross),
    details.premiums && `4대보험 ${formatWon(totalPremium)}`,
    `세금 ${formatWon(totalTax)}`,
  ]);
  return {
    id: 'netPay',
    kind: 'result',
    label: '실수령액',
    amount: netPay,
    formula: `${terms.join(' − ')} = ${formatWon(netPay)}`,
    explanations: [
      netPay < 0 ? '공제액이 월급보다 많아서 0원보다 적어요.' : '통장에 들어오는 금액이에요.',
    ],
  };
}
