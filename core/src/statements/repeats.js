import { DAY_MS, isWeekend } from '../calendar/dates.js';
import { dec } from '../money.js';

// A line is `{ key, date, amount, balance, stamp, statement }`. Its `key` stands for its signed amount and its words.
// The last three tell it from others like it, and each may be null: the running balance, the bank's own id or time
// of day, and a digest of the statement that it came in. A known line that a reviewer found to be a copy `isCopy`.

/** How far a bank may move a line's date. */
export const REDATING_DAYS = 10;
const WEEKEND_POSTING_DAYS = 3;

const isSameNumber = (a, b) => a !== null && b !== null && dec(a).eq(b);
const share = (field, a, b) => a[field] !== null && a[field] === b[field];
const haveSameMark = (a, b) => isSameNumber(a.balance, b.balance) || share('stamp', a, b);
const follows = (line, known) =>
  line.balance !== null && isSameNumber(dec(line.balance).minus(line.amount), known.balance);
const daysApart = (a, b) => Math.abs(Date.parse(a.date) - Date.parse(b.date)) / DAY_MS;

function outline(statement) {
  const dates = statement.map(line => line.date).sort();
  const balances = new Set(statement.filter(line => line.balance !== null).map(line => dec(line.balance).toFixed()));
  return { first: dates[0], last: dates.at(-1), hasBalance: balance => balances.has(dec(balance).toFixed()) };
}

function mayBeRedated(line, known, { first, last, hasBalance }) {
  if (line.date === known.date || daysApart(line, known) > REDATING_DAYS) return false;
  if (haveSameMark(line, known)) return true;
  if (follows(line, known) && !hasBalance(known.balance)) return false;
  const hasLeftItsDay = first <= known.date && known.date <= last;
  const isPostedAfterWeekend =
    isWeekend([line.date, known.date].sort()[0]) && daysApart(line, known) <= WEEKEND_POSTING_DAYS;
  return hasLeftItsDay || (isPostedAfterWeekend && !(line.stamp && known.stamp));
}

/**
 * Sorts `lines`, some of those in `statement`, against the `known` lines of earlier statements around its dates.
 * Gives those that are `fresh`, and those that are `doubtful`: a person must say whether they are new. The rest
 * are certainly repeats.
 */
export function sortRepeats(lines, known, statement) {
  const span = outline(statement);
  const unclaimed = new Map(known.map(each => [each.key, []]));
  for (const each of known) unclaimed.get(each.key).push(each);
  let fresh = lines;

  /** Pairs lines off with known ones, each at most once, and gives the lines that found one. */
  function claim(isPair) {
    const paired = new Set();
    for (const line of fresh) {
      const alike = unclaimed.get(line.key) ?? [];
      const index = alike.findIndex(each => isPair(line, each));
      if (index < 0) continue;
      alike.splice(index, 1);
      paired.add(line);
    }
    fresh = fresh.filter(line => !paired.has(line));
    return [...paired];
  }
  const claimOnItsDay = isPair => claim((line, each) => line.date === each.date && isPair(line, each));

  const same = claimOnItsDay((line, each) => haveSameMark(line, each) || share('statement', line, each));
  const unmarked = claimOnItsDay((line, each) => !each.isCopy && (line.balance === null || each.balance === null));

  // With no balance to go by, a line is a repeat only if the statement shows that it goes over old ground.
  const repeatedKinds = new Set([...same, ...unmarked].map(line => `${line.date} ${line.key}`)).size;
  const daysWithMore = new Set([...unclaimed.values()].flat().flatMap(each => (each.isCopy ? [] : each.date)));
  const isOldGround = ({ date }) =>
    daysWithMore.has(date) ? span.first < date && date < span.last : span.first < date || repeatedKinds > 1;

  // A statement that begins exactly where an earlier one stopped repeats none of its lines.
  const isCarriedOn = each => !span.hasBalance(each.balance) && statement.some(line => follows(line, each));
  const isDayCarriedOn = ({ key, date }) =>
    unclaimed.get(key).some(each => each.date === date && each.balance !== null && isCarriedOn(each));
  const reordered = claimOnItsDay((line, each) => !each.isCopy && !isDayCarriedOn(each));
  const redated = claim((line, each) => !each.isCopy && mayBeRedated(line, each, span));

  return { fresh, doubtful: [...unmarked.filter(line => !isOldGround(line)), ...reordered, ...redated] };
}
