import { toHourlyFormValues, useHourlyForm } from '@/features/hourly/hourlyForm';
import { toNetPayFormValues, useNetPayForm } from '@/features/netPay/netPayForm';
import { toSeveranceFormValues, useSeveranceForm } from '@/features/severance/severanceForm';
import { useOpenTab } from '@/navigation/useOpenTab';
import type { CalculationSnapshot } from '@/shared/snapshot/calculationSnapshot';
import { CALCULATORS } from '@/shared/snapshot/calculators';

/** Returns a function that fills a snapshot's calculator with its input and opens it. */
export function useEditInCalculator(): (snapshot: CalculationSnapshot) => void {
  const setNetPayValues = useNetPayForm((state) => state.replaceValues);
  const setHourlyValues = useHourlyForm((state) => state.replaceValues);
  const setSeveranceValues = useSeveranceForm((state) => state.replaceValues);
  const openTab = useOpenTab();

  return ({ type, input, rateYear }) => {
    if (type === 'net') setNetPayValues(toNetPayFormValues(input, rateYear));
    if (type === 'hourly') setHourlyValues(toHourlyFormValues(input, rateYear));
    if (type === 'severance') setSeveranceValues(toSeveranceFormValues(input));
    openTab(CALCULATORS[type].route);
  };
}
