import Big, { type BigSource } from 'big.js';

export function truncateToWon(amount: BigSource): number {
  return Big(amount).round(0, Big.roundDown).toNumber();
}

export function truncateToTenWon(amount: BigSource): number {
  return Big(amount).round(-1, Big.roundDown).toNumber();
}

export function truncateToThousandWon(amount: BigSource): number {
  return Big(amount).round(-3, Big.roundDown).toNumber();
}

export function roundHalfUpToWon(amount: BigSource): number {
  return Big(amount).round(0, Big.roundHalfUp).toNumber();
}

export function roundUpToHundredth(value: BigSource): number {
  return Big(value).round(2, Big.roundUp).toNumber();
}

export function roundUpToMultiple(value: BigSource, multiple: number): number {
  return Big(value).div(multiple).round(0, Big.roundUp).times(multiple).toNumber();
}

/** A figure before and after rounding, so that a formula can show both. */
export type RoundedAmount = Readonly<{ unrounded: number; amount: number }>;

export function applyRounding(value: Big, round: (value: Big) => number): RoundedAmount {
  return { unrounded: value.toNumber(), amount: round(value) };
}
