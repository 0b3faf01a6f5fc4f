import { approvalSubject } from '../approvalSubject.js';
import { formatMoney, formatQty } from '../format.js';
import { dec, ZERO } from '../money.js';
import { contractsCovered, exerciseTerms, intrinsicValue } from './contracts.js';

const worthOf = ({ contract, price }) => (price ? intrinsicValue(contract, price).times(contract.multiplier) : ZERO);

/**
 * Shares an account's `cash`, and its `shares` by underlying, among `wants` of `{ contract, qty, price }`, starting with
 * the contract that is worth most at its underlying's `price`. Gives them in that order, each with the number `covered`.
 */
export function shareOutCover(wants, means) {
  let cash = dec(means.cash);
  const shares = { ...means.shares };
  return [...wants]
    .sort((a, b) => worthOf(b).cmp(worthOf(a)))
    .map(want => {
      const { right, underlying } = want.contract;
      const covered = contractsCovered(want.contract, want.qty, { cash, shares: shares[underlying] });
      const taken = exerciseTerms(want.contract, covered);
      if (right === 'call') cash = cash.minus(taken.cash);
      else shares[underlying] = dec(shares[underlying]).minus(taken.shares);
      return { ...want, covered };
    });
}

/** What exercising takes, as in "USD 20,000.00" or "100 AAPL shares". */
export function describeNeed(contract, qty) {
  const { cash, shares } = exerciseTerms(contract, qty);
  return contract.right === 'call'
    ? formatMoney(cash, contract.currency)
    : `${formatQty(shares)} ${contract.underlying} shares`;
}

export const exerciseChoiceSubject = ({ account_id, symbol, exercise }) =>
  approvalSubject('exercise_choice', { account_id, symbol, exercise });
