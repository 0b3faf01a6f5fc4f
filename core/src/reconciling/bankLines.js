import { addDays } from '../calendar/dates.js';
import { debitReferenceIn } from '../debits/narratives.js';
import { HOUSE_ACCOUNTS } from '../houseAccounts.js';
import { dec } from '../money.js';

/** What a bank line can be filed under when it is no deposit or payment batch. */
export const LINE_PURPOSES = {
  house: "The house's own money",
  ...Object.fromEntries(
    Object.entries(HOUSE_ACCOUNTS)
      .filter(([, { atBank }]) => !['lines', 'house'].includes(atBank))
      .map(([name, { label }]) => [name, label]),
  ),
};

/** A narrative without its dates and numbers, so that a line which recurs reads the same. */
const wordingOf = narrative => (narrative.toUpperCase().match(/\b[A-Z]+\b/g) ?? []).join(' ');

/** The purpose that a reference such as BROLGA HOUSE names. Only a reviewer accepts a settlement that differs. */
const purposeNamedIn = narrative =>
  Object.keys(LINE_PURPOSES)
    .filter(name => HOUSE_ACCOUNTS[name]?.atBank !== 'settlement')
    .find(name => new RegExp(`\\bBROLGA ${name.replaceAll('_', '[ _]')}\\b`, 'i').test(narrative)) ??
  (debitReferenceIn(narrative) && 'debit');

/** Gives the purpose of a line by its words alone: that of a `known` line which `is_usual`, or else the one it names. */
export function usualPurposes(known) {
  const kindOf = line => `${dec(line.amount).gt(0)} ${wordingOf(line.narrative ?? '')}`;
  const usual = new Map(known.filter(line => line.is_usual).map(line => [kindOf(line), line.purpose]));
  return line => line.narrative && (usual.get(kindOf(line)) ?? purposeNamedIn(line.narrative));
}

/** Hands each of a statement's lines, `{ date, amount, reference }`, to at most one claimant. */
export function createLinePool(lines) {
  const free = new Set(lines);
  const alike = new Map();
  const keyOf = (amount, reference) => `${dec(amount).toFixed(2)} ${reference}`;
  const keysOf = ({ amount, reference }) => [keyOf(amount), keyOf(amount, reference ?? null)];
  for (const line of lines) for (const key of keysOf(line)) alike.set(key, (alike.get(key) ?? new Set()).add(line));

  function give(line, claimant) {
    free.delete(line);
    for (const key of keysOf(line)) alike.get(key).delete(line);
    claimant.lines.push(line);
    return true;
  }

  return {
    free: () => [...free],
    give,
    /** Takes a line of `amount` from `before` to `after` days around the claimant's date. A null `reference` means none. */
    take(claimant, amount, { before = 0, after, reference } = {}) {
      const from = addDays(claimant.date, -before);
      const to = after === undefined ? null : addDays(claimant.date, after);
      for (const line of alike.get(keyOf(amount, reference)) ?? []) {
        if (line.date >= from && !(to && line.date > to)) return give(line, claimant);
      }
      return false;
    },
  };
}
