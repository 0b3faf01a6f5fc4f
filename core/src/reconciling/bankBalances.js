import { dec, sumOf } from '../money.js';

/** Banks list lines oldest or newest first. Within one day only the running balance tells which. */
function oldestFirst(lines) {
  const reversed = [...lines].reverse();
  const followsOn = (line, at, all) =>
    line.balance !== null &&
    all[at - 1]?.balance &&
    dec(all[at - 1].balance)
      .plus(line.amount)
      .eq(line.balance);
  const order =
    lines.filter(followsOn).length - reversed.filter(followsOn).length || reversed[0].date.localeCompare(lines[0].date);
  return [...(order < 0 ? reversed : lines)].sort((a, b) => a.date.localeCompare(b.date));
}

/**
 * A statement's first day, its `opening` balance, and its `balance` at the end of `date`, unless one is `given`.
 * Gives null where neither the statement nor the caller names a balance.
 */
export function balancesOf(statement, date, given) {
  const lines = oldestFirst(statement);
  const count = lines.filter(line => line.date <= date).length;
  const movedBy = end => sumOf(lines.slice(0, end), 'amount');
  const openingFrom = at => dec(lines[at].balance).minus(movedBy(at + 1));
  const first = lines.findIndex(line => line.balance !== null);
  if (first < 0 && given === undefined) return null;

  const last = lines.findLastIndex((line, at) => line.balance !== null && (at < count || at === first));
  const balance = given === undefined ? openingFrom(last).plus(movedBy(count)) : dec(given);
  const opening = first < 0 ? balance.minus(movedBy(count)) : openingFrom(first);
  return { since: lines[0].date, opening: opening.toFixed(2), balance: balance.toFixed(2) };
}
