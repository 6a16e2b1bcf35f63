import useLatestCallback from 'use-latest-callback';
import type { HourlyResult } from '@/domain/hourly/calculateHourlyPay';
import { DEFAULT_NET_PAY_VALUES, NetPayFormContext } from '@/features/netPay/netPayForm';
import { useOpenTab } from '@/navigation/useOpenTab';
import { toAmountText } from '@/shared/form/amountText';
import { useRequiredContext } from '@/shared/state/useRequiredContext';

/** Returns a function that opens Net Pay on a monthly pay, keeping only that form's family counts. */
export function useSendToNetPay({ monthlyPay, isUnderInsuredHours }: HourlyResult): () => void {
  const netPayForm = useRequiredContext(NetPayFormContext);
  const openTab = useOpenTab();

  return useLatestCallback(() => {
    const { values, replaceValues } = netPayForm.getState();
    replaceValues({
      ...DEFAULT_NET_PAY_VALUES,
      dependents: values.dependents,
      children: values.children,
      gross: toAmountText(monthlyPay),
      exemptInsurances: isUnderInsuredHours ? ['pension', 'health'] : [],
      isShortHoursExemption: isUnderInsuredHours,
    });
    openTab('NetPay');
  });
}
