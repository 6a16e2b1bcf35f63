import { useMemo, useState } from 'react';
import type { DeductionId } from '@/domain/netPay/deductions';
import { findPayslipCauses, type PayslipCauses } from '@/domain/payslip/findPayslipCauses';
import type { Scenario } from '@/domain/payslip/payslip';
import { useRatesStore } from '@/features/rates/ratesStore';
import { parsePayslipForm, usePayslipForm } from './payslipForm';

export type CauseSearch = Readonly<{
  causes: PayslipCauses;
  /** Tells whether a line has been edited since the search. */
  isStale: (id: DeductionId) => boolean;
}>;

/** Searches for causes when a field is left, since the search is too slow for every keystroke. */
export function usePayslipCauses({ input, rateSet }: Scenario): CauseSearch {
  const rateSets = useRatesStore((state) => state.rateSets);
  const { values, focusedField } = usePayslipForm((state) => state);
  const [committed, setCommitted] = useState({ values, focusedField });
  const hasUnfocusedEdit = focusedField === null && values !== committed.values;
  if (focusedField !== committed.focusedField || hasUnfocusedEdit)
    setCommitted({ values, focusedField });

  const causes = useMemo(
    () =>
      findPayslipCauses(
        parsePayslipForm(committed.values).deductions,
        { input, rateSet },
        rateSets,
      ),
    [committed.values, input, rateSet, rateSets],
  );
  return { causes, isStale: (id) => values[id] !== committed.values[id] };
}
