import { createStore, type StoreApi } from 'zustand';
import type { RateSet } from '@/domain/rates/rateSet';
import { createStoreContext } from '@/shared/state/createStoreContext';
import { createTaskQueue } from '@/shared/state/createTaskQueue';
import { getToday } from '@/shared/state/useToday';
import {
  classifyRatesResponse,
  isSuccessfulOutcome,
  type CheckOutcome,
} from './classifyRatesResponse';
import { findRateSet, getDefaultRateSet, isOlderRateSet, upsertRateSet } from './rateSelection';
import type { RatesResponse, RatesSource } from './ratesSource';
import {
  DEFAULT_SETTINGS,
  readCachedRateSets,
  readSettings,
  writeCachedRateSet,
  writeSettings,
  type Settings,
} from './ratesStorage';

const RETRY_INTERVAL_MS = 60 * 60 * 1_000;
const CHECK_INTERVAL_MS = 24 * RETRY_INTERVAL_MS;

export type RatesState = Readonly<{
  isLoaded: boolean;
  /** One set per year, sorted by year, and never empty. */
  rateSets: readonly RateSet[];
  settings: Settings;
  isChecking: boolean;
  lastOutcome: CheckOutcome | null;
  /** The downloaded or cached rates are older than the bundled ones, and are ignored. */
  hasOutdatedSet: boolean;
  loadRates: () => Promise<void>;
  /** Joins the request in flight, if any. It never rejects, and gives null after `stopChecks`. */
  checkRates: () => Promise<CheckOutcome | null>;
  checkRatesIfDue: () => Promise<void>;
  selectRateYear: (year: number) => Promise<void>;
  /** Discards every later response and awaits pending writes, so that none follows a reset. */
  stopChecks: () => Promise<void>;
  resumeChecks: () => void;
}>;

export const [RatesStoreContext, useRatesStore] =
  createStoreContext<RatesState>('RatesStoreContext');

export function createRatesStore(
  ratesSource: RatesSource,
  bundledRateSet: RateSet,
): StoreApi<RatesState> {
  const enqueueWrite = createTaskQueue();
  let pendingCheck: Promise<CheckOutcome | null> | null = null;
  let isStopped = false;
  let lastFailureTimestamp: string | null = null;
  let hasUnreadableSettings = false;

  return createStore<RatesState>((set, get) => {
    async function storeResponse(response: RatesResponse): Promise<CheckOutcome> {
      const { outcome, accepted } = classifyRatesResponse(response, get().rateSets, bundledRateSet);
      if (outcome === 'outdated') set({ hasOutdatedSet: true });
      if (!isSuccessfulOutcome(outcome)) return outcome;

      let settings: Settings = { ...get().settings, lastRateCheck: new Date().toISOString() };
      if (accepted) {
        await writeCachedRateSet(accepted.rateSet);
        set({ rateSets: upsertRateSet(get().rateSets, accepted.rateSet) });
        settings = {
          ...settings,
          lastRateEtag: accepted.etag,
          lastRateEtagYear: accepted.rateSet.year,
        };
      }
      set({ settings, hasOutdatedSet: false });
      // Writing here would replace an unreadable value with defaults that the user never chose.
      if (!hasUnreadableSettings) await writeSettings(settings);
      return outcome;
    }

    async function requestRates(): Promise<CheckOutcome | null> {
      const { rateSets, settings } = get();
      const hasCachedSet = findRateSet(rateSets, settings.lastRateEtagYear)?.source === 'remote';
      const response = await ratesSource
        .fetchRates(hasCachedSet ? settings.lastRateEtag : null)
        .catch(() => null);
      if (isStopped) return null;
      if (!response) return 'offline';
      return enqueueWrite(() => storeResponse(response)).catch((): CheckOutcome => 'storageError');
    }

    async function runCheck(): Promise<CheckOutcome | null> {
      set({ isChecking: true });
      const outcome = await requestRates();
      lastFailureTimestamp =
        outcome && isSuccessfulOutcome(outcome) ? null : new Date().toISOString();
      pendingCheck = null;
      set({ isChecking: false, lastOutcome: outcome });
      return outcome;
    }

    return {
      isLoaded: false,
      rateSets: [bundledRateSet],
      settings: DEFAULT_SETTINGS,
      isChecking: false,
      lastOutcome: null,
      hasOutdatedSet: false,

      async loadRates() {
        const [storedSettings, cachedSets] = await Promise.all([
          readSettings(),
          readCachedRateSets(),
        ]);
        const usableSets = cachedSets.filter((rateSet) => !isOlderRateSet(rateSet, bundledRateSet));
        hasUnreadableSettings =
          storedSettings.status === 'invalid' || storedSettings.status === 'failed';
        set({
          isLoaded: true,
          settings: storedSettings.value ?? DEFAULT_SETTINGS,
          rateSets: usableSets.reduce(upsertRateSet, [bundledRateSet]),
          hasOutdatedSet: cachedSets.length > 0 && usableSets.length === 0,
        });
      },

      checkRates: () => (pendingCheck ??= runCheck()),

      async checkRatesIfDue() {
        if (isRecent(get().settings.lastRateCheck, CHECK_INTERVAL_MS)) return;
        if (isRecent(lastFailureTimestamp, RETRY_INTERVAL_MS)) return;
        await get().checkRates();
      },

      selectRateYear: (year) =>
        enqueueWrite(async () => {
          const isDefaultYear = year === getDefaultRateSet(get().rateSets, getToday()).year;
          const settings = { ...get().settings, activeRateYear: isDefaultYear ? null : year };
          await writeSettings(settings);
          hasUnreadableSettings = false;
          set({ settings });
        }),

      resumeChecks() {
        isStopped = false;
      },

      stopChecks() {
        isStopped = true;
        return enqueueWrite(() => Promise.resolve());
      },
    };
  });
}

/** A future `timestamp` means that the clock was changed, and does not count as recent. */
function isRecent(timestamp: string | null, intervalMs: number): boolean {
  if (timestamp === null) return false;
  const elapsedMs = Date.now() - Date.parse(timestamp);
  return elapsedMs >= 0 && elapsedMs <= intervalMs;
}
