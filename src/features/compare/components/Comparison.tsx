import { useState, type ReactElement } from 'react';
import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import { FREELANCE_CAVEAT } from '@/features/netPay/netPayLabels';
import { getTotalDeduction, recalculateNetPaySnapshot } from '@/features/netPay/netPaySnapshot';
import { useRatePeriod } from '@/features/rates/useRateSet';
import { HeroCard } from '@/shared/components/HeroCard';
import { Notice } from '@/shared/components/Notice';
import { formatNumber, formatSignedNumber, formatSignedWon } from '@/shared/format/numberFormat';
import type { ComparedPair, NamedNetPay } from '../buildComparisonRows';
import { ComparisonTable } from './ComparisonTable';

export function Comparison({ first, second }: ComparedPair): ReactElement {
  const ratePeriod = useRatePeriod();
  const [usesCurrentRates, setUsesCurrentRates] = useState(false);
  const applyRates = (record: NamedNetPay): NamedNetPay =>
    usesCurrentRates
      ? { ...recalculateNetPaySnapshot(record, ratePeriod), name: record.name }
      : record;
  const pair = { first: applyRates(first), second: applyRates(second) };

  return (
    <>
      <ComparisonSummary {...pair} />
      {usesCurrentRates && (
        <Notice
          tone="primary"
          message="둘 다 현재 요율로 보고 있어요."
          action={{ label: '저장한 대로 보기', onPress: () => setUsesCurrentRates(false) }}
        />
      )}
      {!usesCurrentRates && first.rateYear !== second.rateYear && (
        <Notice
          tone="warning"
          message={`두 계산의 요율 연도가 달라요 (${first.rateYear}년, ${second.rateYear}년).`}
          action={{ label: '현재 요율로 보기', onPress: () => setUsesCurrentRates(true) }}
        />
      )}
      {first.input.mode !== second.input.mode && <Notice message={FREELANCE_CAVEAT} />}
      <ComparisonTable {...pair} />
    </>
  );
}

function ComparisonSummary({ first, second }: ComparedPair): ReactElement {
  const caption = [...new Set([first.summary.basis, second.summary.basis])].join(' · ');
  const [lower, higher] =
    first.summary.amount > second.summary.amount ? [second, first] : [first, second];
  const difference = higher.summary.amount - lower.summary.amount;
  if (difference === 0) {
    return (
      <HeroCard
        title="월 실수령액이 같아요"
        amountText={formatNumber(first.summary.amount)}
        unit="원"
        caption={caption}
      />
    );
  }
  return (
    <HeroCard
      title={`‘${higher.name}’의 월 실수령액이 더 많아요`}
      amountText={formatSignedNumber(difference)}
      unit="원"
      caption={caption}
      metrics={[
        { label: '1년이면', text: formatSignedWon(difference * MONTHS_PER_YEAR) },
        {
          label: '월 공제액 차이',
          text: formatSignedWon(getTotalDeduction(higher) - getTotalDeduction(lower)),
        },
      ]}
    />
  );
}
