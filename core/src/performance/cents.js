// Ten years of a large account are half a million holding-days, so tallies count whole cents, which add exactly.

export const centsOf = amount => (amount === null ? null : Math.round(Number(amount) * 100));

/** Whole cents, or hundredths of a percent, as a decimal string. */
export function writeCents(cents) {
  const digits = String(BigInt(Math.abs(cents))).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
