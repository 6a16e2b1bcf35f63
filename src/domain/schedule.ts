import Big from 'big.js';

/** `upTo` is inclusive. It is null on the last step, which has no upper bound. */
export type ScheduleStep = Readonly<{ upTo: number | null }>;
type MarginalStep = ScheduleStep & Readonly<{ rate: number }>;

/** `amount` = `baseAmount` + `excess` × `rate`. */
export type MarginalAmount = Readonly<{
  baseAmount: number;
  lowerBound: number;
  excess: number;
  rate: number;
  amount: number;
}>;

/** Returns the step that contains `value`, and the previous step's `upTo` as `lowerBound`. */
export function findStep<Step extends ScheduleStep>(
  steps: readonly Step[],
  value: number,
  firstLowerBound = 0,
): Readonly<{ step: Step; lowerBound: number }> {
  let lowerBound = firstLowerBound;
  for (const step of steps) {
    if (step.upTo === null || value <= step.upTo) return { step, lowerBound };
    lowerBound = step.upTo;
  }
  throw new RangeError(`value ${value} exceeds the schedule's last upTo ${lowerBound}`);
}

/** Sums each step's rate over the part of `value` that lies in that step. */
export function applyMarginalRates(steps: readonly MarginalStep[], value: number): MarginalAmount {
  const { step, lowerBound } = findStep(steps, value);
  const baseAmount = steps.slice(0, steps.indexOf(step)).reduce((total, { upTo, rate }, index) => {
    const stepWidth = (upTo ?? 0) - (steps[index - 1]?.upTo ?? 0);
    return total.plus(Big(stepWidth).times(rate));
  }, Big(0));
  return addMarginalPart(baseAmount.toNumber(), lowerBound, step.rate, value);
}

export function applyTaxBrackets(
  brackets: readonly (MarginalStep & Readonly<{ baseTax: number }>)[],
  taxBase: number,
): MarginalAmount {
  const { step, lowerBound } = findStep(brackets, taxBase);
  return addMarginalPart(step.baseTax, lowerBound, step.rate, taxBase);
}

function addMarginalPart(
  baseAmount: number,
  lowerBound: number,
  rate: number,
  value: number,
): MarginalAmount {
  const excess = Big(value).minus(lowerBound);
  const amount = excess.times(rate).plus(baseAmount).toNumber();
  return { baseAmount, lowerBound, excess: excess.toNumber(), rate, amount };
}
