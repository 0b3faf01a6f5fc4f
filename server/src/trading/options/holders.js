import { addDays, dateIn, NEW_YORK } from '#core/calendar/dates';
import { pathTo } from '#core/paths';
import { expiringPositions } from './sql.js';

export const NOTICE_DAYS = 7;

/** Everyone's, or one account's, positions in contracts that expire within a week or have expired. */
export async function expiringHoldings({ db, instruments }, now, accountId) {
  const rows = await expiringPositions(db, addDays(dateIn(now, NEW_YORK), NOTICE_DAYS), accountId);
  return rows.map(({ symbol, qty, declined_at: declinedAt, ...account }) => ({
    account,
    contract: instruments.get(symbol),
    qty,
    isDeclined: Boolean(declinedAt),
  }));
}

export const noticeOf = (account, contract, { headline, ...notice }) => ({
  ...notice,
  account_id: account.id,
  title: `${headline}: ${contract.name}`,
  link: pathTo.portfolio({ tab: 'positions' }),
});

export const countContracts = qty => (Number(qty) === 1 ? '1 contract' : `${Number(qty)} contracts`);
