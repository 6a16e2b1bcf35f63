import { useEffect, useRef } from 'react';
import { useShowToast } from '@/shared/components/Toast';
import { subscribeToForeground } from '@/shared/state/useToday';
import { hasSameRates } from './rateSelection';
import { useRatesStore } from './ratesStore';
import { useRateSet } from './useRateSet';

/** Checks for rates at launch and on each return to the foreground, and announces applied ones. */
export function RateUpdater(): null {
  const checkRatesIfDue = useRatesStore((state) => state.checkRatesIfDue);
  const showToast = useShowToast();
  const activeSet = useRateSet();
  const announcedSetRef = useRef(activeSet);

  useEffect(() => {
    void checkRatesIfDue();
    return subscribeToForeground(checkRatesIfDue);
  }, [checkRatesIfDue]);

  useEffect(() => {
    if (hasSameRates(activeSet, announcedSetRef.current)) return;
    announcedSetRef.current = activeSet;
    showToast(`${activeSet.year}년 요율을 적용했어요`);
  }, [activeSet, showToast]);

  return null;
}
