import Big, { type BigSource } from "big.js";

/** Rounds half-up to 2 decimals, as the server does. */
export function roundMoney(value: BigSource): string {
  return new Big(value).toFixed(2, Big.roundHalfUp);
}

export function multiplyMoney(amount: BigSource, factor: BigSource): string {
  return roundMoney(new Big(amount).times(factor));
}

export function sumMoney(amounts: BigSource[]): string {
  return roundMoney(amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0)));
}

/** Returns `part / total` for drawing a bar or a percentage, or 0 when `total` is 0. */
export function getFraction(part: BigSource, total: BigSource): number {
  return new Big(total).eq(0) ? 0 : new Big(part).div(total).toNumber();
}
