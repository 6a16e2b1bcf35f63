import Big from 'big.js';
import { MONTHS_PER_YEAR } from '../calendarDate';
import { applyRounding, roundUpToHundredth, type RoundedAmount } from '../rounding';
import { getWageWindow, WINDOW_MONTHS, type WageWindow } from './getWageWindow';
import type { SeveranceInput } from './severanceInput';

export type AverageDailyWage = RoundedAmount &
  Readonly<{
    window: WageWindow;
    /** The window's days less `excludedDays`. */
    countedDays: number;
    bonusShare: number;
    leavePayShare: number;
    wageTotal: number;
  }>;

export function calculateAverageWage(input: SeveranceInput): AverageDailyWage {
  const window = getWageWindow(input.end);
  const countedDays = window.dayCount - (input.excludedDays ?? 0);
  const bonusShare = getWindowShare(input.annualBonus);
  const leavePayShare = getWindowShare(input.leavePay);
  const annualShares = bonusShare.plus(leavePayShare);
  // wages ÷ countedDays + annualShares ÷ window.dayCount, over one denominator.
  const dailyWage = Big(input.last3MonthsWages)
    .times(window.dayCount)
    .plus(annualShares.times(countedDays))
    .div(countedDays * window.dayCount);

  return {
    window,
    countedDays,
    bonusShare: bonusShare.toNumber(),
    leavePayShare: leavePayShare.toNumber(),
    wageTotal: annualShares.plus(input.last3MonthsWages).toNumber(),
    ...applyRounding(dailyWage, roundUpToHundredth),
  };
}

function getWindowShare(annualAmount: number): Big {
  return Big(annualAmount).times(WINDOW_MONTHS).div(MONTHS_PER_YEAR);
}
