import { compactList } from '@/shared/compactList';
import type {
  BreakdownLine,
  CalculationSnapshot,
  LabelledText,
} from '@/shared/snapshot/calculationSnapshot';
import { CALCULATORS, ESTIMATE_NOTICE } from '@/shared/snapshot/calculators';
import { formatLineAmount, formatQuantity, groupLinesBySection } from '@/shared/snapshot/lines';

/** Builds the plain text that Share and Copy hand to other apps. */
export function buildShareText({
  type,
  summary,
  conditions,
  lines,
  rateYear,
}: CalculationSnapshot): string {
  const paragraphs = [
    compactList([
      `[또박급여] ${CALCULATORS[type].label} (${summary.basis})`,
      `${summary.title}: ${formatQuantity(summary)}`,
      summary.caption,
      ...summary.metrics.map(formatLabelledText),
      summary.warning,
    ]),
    ['■ 입력한 조건', ...conditions.map(formatLabelledText)],
    ...groupLinesBySection(lines).map((section) => [
      `■ ${section.title}`,
      ...section.lines.map(formatLine),
    ]),
    [
      '계산식의 끝자리는 항목마다 정해진 대로 버리거나 올렸어요.',
      `${rateYear}년 요율로 계산했어요. ${ESTIMATE_NOTICE}`,
    ],
  ];
  return paragraphs.map((paragraph) => paragraph.join('\n')).join('\n\n');
}

function formatLabelledText({ label, text }: LabelledText): string {
  return `${label}: ${text}`;
}

function formatLine(line: BreakdownLine): string {
  const label = line.badge ? `${line.label} (${line.badge.label})` : line.label;
  return `${compactList([label, formatLineAmount(line)]).join(': ')}\n  └ ${line.formula}`;
}
