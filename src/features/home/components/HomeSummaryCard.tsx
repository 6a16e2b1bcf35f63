import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { calculateContractMonth } from '@/domain/hourly/calculateHourlyPay';
import type { RateSet } from '@/domain/rates/rateSet';
import { FULL_TIME_DAILY_HOURS } from '@/domain/workingHours';
import { getLineAmount, getTotalDeduction } from '@/features/netPay/netPaySnapshot';
import { isSavedNetPay } from '@/features/saved/savedCalc';
import { useSavedList } from '@/features/saved/savedListStore';
import { useOpenTab } from '@/navigation/useOpenTab';
import { HeroCard } from '@/shared/components/HeroCard';
import { formatHours, formatNumber, formatWon } from '@/shared/format/numberFormat';

/** Shows the latest saved net pay, or the minimum wage until there is one. */
export function HomeSummaryCard({ rateSet }: Readonly<{ rateSet: RateSet }>): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const record = useSavedList(({ records }) => records.find(isSavedNetPay));

  if (record) {
    return (
      <HeroCard
        title={`${record.name} · ${record.summary.title}`}
        amountText={formatNumber(record.summary.amount)}
        unit="원"
        caption={record.summary.basis}
        metrics={[
          { label: '세전 금액', text: formatWon(getLineAmount(record, 'monthlyGross')) },
          { label: '공제 합계', text: formatWon(getTotalDeduction(record)) },
        ]}
        onPress={() => navigation.navigate('Breakdown', { snapshot: record, savedId: record.id })}
      />
    );
  }

  const contractMonth = calculateContractMonth(rateSet.minWageHourly);
  return (
    <HeroCard
      title={`${rateSet.year}년 최저시급`}
      amountText={formatNumber(rateSet.minWageHourly)}
      unit="원"
      metrics={[
        {
          label: `하루 ${formatHours(FULL_TIME_DAILY_HOURS)}`,
          text: formatWon(rateSet.minWageHourly * FULL_TIME_DAILY_HOURS),
        },
        { label: `월 ${formatHours(contractMonth.hours)}`, text: formatWon(contractMonth.pay) },
      ]}
      onPress={() => openTab('Hourly')}
    />
  );
}
