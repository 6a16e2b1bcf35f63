import { compactList, type OptionalItem } from '../compactList';
import { formatNumber, formatSignedNumber } from '../format/numberFormat';
import type { BreakdownLine, Unit } from './calculationSnapshot';

/** A line as a builder writes it: not yet numbered, and with conditional explanations. */
export type LineDraft = Omit<BreakdownLine, 'order' | 'sectionTitle' | 'explanations'> &
  Readonly<{ explanations: readonly OptionalItem<string>[] }>;

export type SectionDraft = Readonly<{ title: string; lines: readonly OptionalItem<LineDraft>[] }>;
export type LineSection = Readonly<{ title: string; lines: readonly BreakdownLine[] }>;

export const MAIN_SECTION_TITLE = '한 줄씩 보기';
export const NOTES_SECTION_TITLE = '알아 두세요';
export const ESTIMATE_BADGE = { label: '추정', tone: 'warning' } as const;
export const UNIT_LABELS: Readonly<Record<Unit, string>> = { won: '원', days: '일' };

export function assembleLines(sections: readonly SectionDraft[]): BreakdownLine[] {
  return sections
    .flatMap(({ title, lines }) =>
      compactList(lines).map((line) => ({ ...line, sectionTitle: title })),
    )
    .map((line, order) => ({ ...line, order, explanations: compactList(line.explanations) }));
}

export function groupLinesBySection(lines: readonly BreakdownLine[]): LineSection[] {
  const titles = [...new Set(lines.map(({ sectionTitle }) => sectionTitle))];
  return titles.map((title) => ({
    title,
    lines: lines.filter((line) => line.sectionTitle === title),
  }));
}

export function formatQuantity({ amount, unit }: Readonly<{ amount: number; unit: Unit }>): string {
  return `${formatNumber(amount)}${UNIT_LABELS[unit]}`;
}

/** Formats a line's amount with the sign of its kind. Returns undefined when it has no figure. */
export function formatLineAmount({
  amount,
  kind,
  unit = 'won',
}: BreakdownLine): string | undefined {
  if (amount === null) return undefined;
  if (kind === 'addition') return `${formatSignedNumber(amount)}${UNIT_LABELS[unit]}`;
  return formatQuantity({ amount: kind === 'deduction' ? -amount : amount, unit });
}

export function buildNoteLine(note: Omit<LineDraft, 'kind' | 'amount'>): LineDraft {
  return { ...note, kind: 'note', amount: null };
}
