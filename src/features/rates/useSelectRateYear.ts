import { useShowToast } from '@/shared/components/Toast';
import { useRatesStore } from './ratesStore';

/** Returns a function that changes the active rate year, and reports a failed write in a toast. */
export function useSelectRateYear(): (year: number) => void {
  const selectRateYear = useRatesStore((state) => state.selectRateYear);
  const showToast = useShowToast();
  return (year) => {
    selectRateYear(year).catch(() => showToast('요율 연도를 바꾸지 못했어요. 다시 해 주세요.'));
  };
}
