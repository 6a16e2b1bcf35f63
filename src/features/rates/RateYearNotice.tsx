import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { getYear } from '@/domain/calendarDate';
import { Notice } from '@/shared/components/Notice';
import { useShowToast } from '@/shared/components/Toast';
import { useToday } from '@/shared/state/useToday';
import { CHECK_OUTCOME_MESSAGES } from './checkOutcomeMessages';
import { getDefaultRateSet } from './rateSelection';
import { useRatesStore } from './ratesStore';
import { useRateSet } from './useRateSet';
import { useSelectRateYear } from './useSelectRateYear';

/** Shows while the active rate year is behind the calendar, and offers to check or to switch. */
export const RateYearNotice = memo(function RateYearNotice(): ReactElement | null {
  const today = useToday();
  const activeYear = useRateSet().year;
  const newestYear = useRatesStore(({ rateSets }) => getDefaultRateSet(rateSets, today).year);
  const isChecking = useRatesStore((state) => state.isChecking);
  const checkRates = useRatesStore((state) => state.checkRates);
  const selectRateYear = useSelectRateYear();
  const showToast = useShowToast();

  async function checkRatesAndShowToast(): Promise<void> {
    Keyboard.dismiss();
    const outcome = await checkRates();
    if (outcome && outcome !== 'updated') showToast(CHECK_OUTCOME_MESSAGES[outcome]);
  }

  if (activeYear >= getYear(today)) return null;
  if (newestYear > activeYear) {
    return (
      <Notice
        message={`${activeYear}년 요율을 쓰고 있어요`}
        action={{ label: `${newestYear}년으로 바꾸기`, onPress: () => selectRateYear(newestYear) }}
      />
    );
  }
  return (
    <Notice
      message={`${getYear(today)}년 요율을 아직 받지 못했어요`}
      action={{
        label: isChecking ? '확인 중…' : '지금 확인',
        isDisabled: isChecking,
        onPress: checkRatesAndShowToast,
      }}
    />
  );
});
