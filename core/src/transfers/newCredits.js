import { dec } from '../money.js';

const isSame = (a, b) => a !== null && b !== null && dec(a).eq(b);

/**
 * Sorts a statement's `credits` that share one day, amount and reference, given the like ones `known` from earlier
 * statements. Each has the `balance` after it, or null. Gives those that are `fresh`, and those that are `doubtful`:
 * no more numerous than the known ones, yet at other balances, so either new or reordered by the bank.
 * `hasBalance` says whether any line of this statement ends on a balance.
 */
export function newCredits(credits, known, hasBalance) {
  const unclaimed = [...known];
  const claim = matches => {
    const index = unclaimed.findIndex(matches);
    return index >= 0 && unclaimed.splice(index, 1);
  };
  const unseen = credits
    .filter(credit => !claim(line => isSame(line.balance, credit.balance)))
    .filter(credit => !claim(line => line.balance === null || credit.balance === null));

  // A statement that begins exactly where an earlier one stopped repeats none of its lines.
  const stopsBefore = line => credit => isSame(dec(credit.balance).minus(credit.amount), line.balance);
  const followsOn = unclaimed.some(line => unseen.some(stopsBefore(line)) && !hasBalance(line.balance));
  const doubts = followsOn ? 0 : unclaimed.length;
  return { fresh: unseen.slice(doubts), doubtful: unseen.slice(0, doubts) };
}
