import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_HOURLY_VALUES, HourlyFormContext } from '@/features/hourly/hourlyForm';
import { DEFAULT_NET_PAY_VALUES, NetPayFormContext } from '@/features/netPay/netPayForm';
import { EMPTY_PAYSLIP_VALUES, PayslipFormContext } from '@/features/payslip/payslipForm';
import { bundledRateSet } from '@/features/rates/bundledRateSet';
import type { RatesSource } from '@/features/rates/ratesSource';
import { createRatesStore, RatesStoreContext } from '@/features/rates/ratesStore';
import { createSavedListStore, SavedListContext } from '@/features/saved/savedListStore';
import type { SavedStore } from '@/features/saved/savedStore';
import {
  createDefaultSeveranceValues,
  SeveranceFormContext,
  syncEndDateWithToday,
} from '@/features/severance/severanceForm';
import { createFormStore } from '@/shared/form/createFormStore';

export type StoreDependencies = Readonly<{ ratesSource: RatesSource; savedStore: SavedStore }>;

/** Creates every store on mount. `children` waits for the cached rates, so no figure changes after it shows. */
export function StoreProviders({
  ratesSource,
  savedStore,
  children,
}: StoreDependencies & Readonly<{ children: ReactNode }>): ReactElement {
  const [stores] = useState(() => ({
    rates: createRatesStore(ratesSource, bundledRateSet),
    savedList: createSavedListStore(savedStore),
    netPayForm: createFormStore(DEFAULT_NET_PAY_VALUES),
    hourlyForm: createFormStore(DEFAULT_HOURLY_VALUES),
    severanceForm: createFormStore(createDefaultSeveranceValues()),
    payslipForm: createFormStore(EMPTY_PAYSLIP_VALUES),
  }));
  const hasLoadedRates = useStore(stores.rates, (state) => state.isLoaded);

  useEffect(() => {
    void stores.rates.getState().loadRates();
    void stores.savedList.getState().loadRecords();
    return syncEndDateWithToday(stores.severanceForm);
  }, [stores]);

  return (
    <RatesStoreContext value={stores.rates}>
      <SavedListContext value={stores.savedList}>
        <NetPayFormContext value={stores.netPayForm}>
          <HourlyFormContext value={stores.hourlyForm}>
            <SeveranceFormContext value={stores.severanceForm}>
              <PayslipFormContext value={stores.payslipForm}>
                {hasLoadedRates && children}
              </PayslipFormContext>
            </SeveranceFormContext>
          </HourlyFormContext>
        </NetPayFormContext>
      </SavedListContext>
    </RatesStoreContext>
  );
}
