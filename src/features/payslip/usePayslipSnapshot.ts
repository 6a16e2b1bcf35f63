import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toNetPayFormValues, useNetPayForm } from '@/features/netPay/netPayForm';
import type { NetPaySnapshot } from '@/features/netPay/netPaySnapshot';
import type { RootStackParamList } from '@/navigation/routes';

/**
 * Holds the calculation that the payslip is compared with. Replacing it also updates an unsaved
 * Breakdown and the Net Pay form underneath.
 */
export function usePayslipSnapshot({
  snapshot: originalSnapshot,
  breakdownKey,
}: RootStackParamList['Payslip']): readonly [NetPaySnapshot, (snapshot: NetPaySnapshot) => void] {
  const navigation = useNavigation();
  const [snapshot, setSnapshot] = useState(originalSnapshot);
  const { values, setValues } = useNetPayForm((state) => state);
  const [originalValues] = useState(values);

  function replaceSnapshot(nextSnapshot: NetPaySnapshot): void {
    setSnapshot(nextSnapshot);
    if (breakdownKey === undefined) return;
    navigation.dispatch({
      ...CommonActions.setParams({ snapshot: nextSnapshot }),
      source: breakdownKey,
    });
    if (nextSnapshot === originalSnapshot) return setValues(originalValues);

    const { input, rateYear } = nextSnapshot;
    const nextValues = toNetPayFormValues(input, rateYear);
    // An unchanged month keeps following the active rates.
    const hasSameMonth =
      rateYear === originalSnapshot.rateYear && input.payMonth === originalSnapshot.input.payMonth;
    setValues(
      hasSameMonth ? { ...nextValues, payYearMonth: originalValues.payYearMonth } : nextValues,
    );
  }

  return [snapshot, replaceSnapshot];
}
