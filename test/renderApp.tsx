import { render, screen } from '@testing-library/react-native';
import { App, type AppDependencies } from '@/App';
import type { RateSet } from '@/domain/rates/rateSet';
import { writeCachedRateSet } from '@/features/rates/ratesStorage';
import type { SavedCalc } from '@/features/saved/savedCalc';
import { nativeServices } from '@/shared/platform/nativeServices';
import { createFakeRatesSource, type FakeResponseName } from '../dev/fakeRatesSource';
import { flushUpdates } from './actions';
import { createMemorySavedStore } from './createMemorySavedStore';

type Options = Partial<AppDependencies> & {
  /** A local date and time. */
  now?: string;
  rateResponses?: FakeResponseName[];
  cachedRateSets?: RateSet[];
  records?: SavedCalc[];
};

/** Renders the whole app on a pinned clock, offline unless `rateResponses` says otherwise. */
export async function renderApp({
  now = '2027-01-09T09:41',
  rateResponses = ['offline'],
  cachedRateSets = [],
  records,
  ...overrides
}: Options = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  for (const rateSet of cachedRateSets) await writeCachedRateSet({ ...rateSet, source: 'remote' });
  const dependencies = {
    ...nativeServices,
    ratesSource: createFakeRatesSource(rateResponses),
    savedStore: createMemorySavedStore(records),
    ...overrides,
  };

  async function launchApp() {
    render(<App {...dependencies} />);
    await flushUpdates();
  }

  await launchApp();
  return {
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
}
