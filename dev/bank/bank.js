import { randomUUID } from 'node:crypto';
import { sydneyDate } from '#core/calendar/dates';
import { CURRENCIES, dec } from '#core/money';

/** The house's own money in each account, from which it converts currency for customers. */
const FLOAT = '5000000';

/** The bank that holds the client accounts, with its own record of each payment. */
export function openBank({ journal, clock }) {
  const lines = journal.table('bank');

  /** `amount` is below zero for a debit, and an `id` is posted once. */
  function post({ id = randomUUID(), date = sydneyDate(clock.now()), amount, ...line }) {
    if (!lines.get(id) && !dec(amount).eq(0)) lines.set(id, { ...line, id, date, amount: dec(amount).toFixed(2) });
    return lines.get(id);
  }

  const [{ date: openedOn }] = CURRENCIES.map(currency =>
    post({ id: `float ${currency}`, currency, amount: FLOAT, narrative: 'BROLGA HOUSE' }),
  );
  return { lines, post, openedOn };
}
