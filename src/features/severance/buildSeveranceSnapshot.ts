import { getWeeklyHours } from '@/domain/employment';
import { calculateAnnualLeave } from '@/domain/leave/calculateAnnualLeave';
import { DEFAULT_LEAVE_BASIS } from '@/domain/leave/leaveInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { assessEligibility } from '@/domain/severance/assessEligibility';
import { calculateSeverance } from '@/domain/severance/calculateSeverance';
import { compactList } from '@/shared/compactList';
import { formatDate, formatDateRange } from '@/shared/format/dateFormat';
import { formatDays, formatHours, formatWon } from '@/shared/format/numberFormat';
import type {
  LabelledText,
  SeveranceLeaveInput,
  SnapshotOfType,
  Summary,
} from '@/shared/snapshot/calculationSnapshot';
import { assembleLines, NOTES_SECTION_TITLE, type LineDraft } from '@/shared/snapshot/lines';
import { getLeaveHeadline, getSeveranceHeadline } from './headlines';
import { describeNearIncrease, describeOveruse, LEAVE_BASIS_LABELS } from './leaveLabels';
import { buildLeaveLines } from './lines/buildLeaveLines';
import {
  buildIneligibleLines,
  buildSeveranceLines,
  describeIneligibility,
  MISSING_ORDINARY_WAGE,
} from './lines/buildSeveranceLines';
import { buildSeveranceNotes, buildSmallWorkplaceNote, LEAVE_NOTES } from './lines/notes';

type SectionResult = Readonly<{
  title: string;
  summary: Omit<Summary, 'basis' | 'caption'>;
  lines: readonly LineDraft[];
  notes: readonly LineDraft[];
}>;

/** Builds one Breakdown of whichever of severance and leave can be calculated, `primarySection` first. */
export function buildSeveranceSnapshot(
  input: SeveranceLeaveInput,
  rateSet: RateSet,
): SnapshotOfType<'severance'> {
  const severance = buildSeveranceSection(input, rateSet);
  const leave = buildLeaveSection(input);
  const sections = compactList(
    input.primarySection === 'severance' ? [severance, leave] : [leave, severance],
  );
  const [primary] = sections;
  if (!primary) throw new Error('input.wages and input.leaveOptions are both null');

  const { start, end } = input.employment;
  return {
    type: 'severance',
    input,
    rateYear: rateSet.year,
    description: `${formatDate(end)} ${primary.title}`,
    conditions: describeConditions(input),
    summary: {
      ...primary.summary,
      basis: `${rateSet.year}년 기준`,
      caption: formatDateRange(start, end),
    },
    lines: assembleLines([
      ...sections,
      { title: NOTES_SECTION_TITLE, lines: sections.flatMap(({ notes }) => notes) },
    ]),
  };
}

function buildSeveranceSection(
  { employment, wages }: SeveranceLeaveInput,
  rateSet: RateSet,
): SectionResult | null {
  const title = '퇴직금';
  const eligibility = assessEligibility(employment);
  if (!eligibility.isEligible) {
    const summary = {
      ...getSeveranceHeadline(eligibility, null),
      warning: describeIneligibility(eligibility),
      metrics: [],
    };
    return { title, summary, lines: buildIneligibleLines(employment, eligibility), notes: [] };
  }

  const input = wages && { ...employment, ...wages };
  const result = input && calculateSeverance(input, rateSet);
  if (!input || !result?.isEligible) return null;
  const { tax, ordinaryWage } = result.details;
  return {
    title,
    summary: {
      ...getSeveranceHeadline(eligibility, result),
      warning: ordinaryWage ? undefined : MISSING_ORDINARY_WAGE,
      metrics: compactList([
        tax && { label: '세금을 빼면', text: formatWon(tax.afterTaxPay) },
        { label: '지급 기한', text: `${formatDate(result.paymentDeadline)} 무렵` },
      ]),
    },
    lines: buildSeveranceLines(input, result, rateSet),
    notes: compactList([
      ...buildSeveranceNotes(result, rateSet),
      buildSmallWorkplaceNote(employment),
    ]),
  };
}

function buildLeaveSection({
  employment,
  leaveOptions,
}: SeveranceLeaveInput): SectionResult | null {
  if (!leaveOptions) return null;
  const input = { ...employment, ...leaveOptions };
  const result = calculateAnnualLeave(input);
  const metrics = result.nextGrant
    ? [
        {
          label: '사용한 연차',
          text: `${formatDays(result.availableDays)} 중 ${formatDays(result.usedDays)}`,
        },
        { label: '다음 연차', text: formatDate(result.nextGrant.date) },
      ]
    : [];
  return {
    title: '연차',
    summary: {
      ...getLeaveHeadline(result),
      warning: describeOveruse(result) ?? describeNearIncrease(result),
      metrics,
    },
    lines: buildLeaveLines(input, result),
    notes: result.isEligible ? LEAVE_NOTES : [],
  };
}

function describeConditions({
  employment,
  wages,
  leaveOptions,
}: SeveranceLeaveInput): LabelledText[] {
  const describeNonZero = (
    label: string,
    value: number | undefined,
    formatValue = formatWon,
  ): LabelledText | null => (value ? { label, text: formatValue(value) } : null);

  return compactList([
    { label: '입사일', text: formatDate(employment.start) },
    { label: '마지막 근무일', text: formatDate(employment.end) },
    { label: '주 근무시간', text: formatHours(getWeeklyHours(employment)) },
    describeNonZero('최근 3개월 임금', wages?.last3MonthsWages),
    describeNonZero('연간 상여금', wages?.annualBonus),
    describeNonZero('지난 1년 연차수당', wages?.leavePay),
    describeNonZero('월 통상임금', employment.monthlyOrdinaryWage),
    describeNonZero('제외 기간', wages?.excludedDays, formatDays),
    describeNonZero('출국만기보험금', wages?.departureInsurancePayout),
    leaveOptions && {
      label: '연차 기준',
      text: LEAVE_BASIS_LABELS[leaveOptions.leaveBasis ?? DEFAULT_LEAVE_BASIS],
    },
  ]);
}
