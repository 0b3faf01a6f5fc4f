import { dec } from '../money.js';
import { overlapOf } from './overlap.js';
import { isHedged } from './trackedIndex.js';

const SAME_HOLDINGS_FROM_PCT = 95;
// Options change what a fund earns from the very same shares.
const USES_OPTIONS = /covered call|buy-?write|maximiser|premium|buffer|collar|option|high income|complex|managed risk/i;

const isPlain = fund => !fund.sample && !fund.leveraged && !USES_OPTIONS.test(`${fund.name} ${fund.benchmark}`);

/** Whether `other` costs less, and would give the same return before fees if it held the same things. */
export const couldReplace = (fund, other) =>
  fund.expense_ratio_pct !== null &&
  other.expense_ratio_pct !== null &&
  dec(other.expense_ratio_pct).lt(fund.expense_ratio_pct) &&
  isPlain(fund) &&
  isPlain(other) &&
  isHedged(fund) === isHedged(other) &&
  // A fund is hedged into its own market's currency.
  (!isHedged(fund) || fund.market === other.market);

/** The overlap of two funds' contents, if it is enough to call their holdings the same, or else null. */
export function sameHoldingsPct(a, b) {
  const { overlap_pct } = overlapOf(a, b);
  return overlap_pct?.gte(SAME_HOLDINGS_FROM_PCT) ? overlap_pct : null;
}
