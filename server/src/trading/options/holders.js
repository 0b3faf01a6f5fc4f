import { addDays, dateIn, NEW_YORK } from '#core/calendar/dates';

export const NOTICE_DAYS = 7;

const EXPIRING = `
  SELECT accounts.id, accounts.user_id, type, entity_name, symbol, qty, declined_at
  FROM positions JOIN instruments USING (symbol) LEFT JOIN option_expiries USING (account_id, symbol)
  JOIN accounts ON accounts.id = account_id
  WHERE qty > 0 AND expiry <= $1 AND ($2::uuid IS NULL OR account_id = $2) ORDER BY expiry, symbol`;

/** Everyone's, or one account's, positions in contracts that expire within a week or have expired. */
export async function expiringHoldings({ db, instruments }, now, accountId = null) {
  const rows = await db.query(EXPIRING, [addDays(dateIn(now, NEW_YORK), NOTICE_DAYS), accountId]);
  return rows.map(({ symbol, qty, declined_at: declinedAt, ...account }) => ({
    account,
    contract: instruments.get(symbol),
    qty,
    isDeclined: Boolean(declinedAt),
  }));
}

/** A notification about a contract, marked where it is only on paper. */
export const noticeOf = (account, contract, { kind, headline, body }) => ({
  kind,
  title: `${account.type === 'paper' ? 'PAPER: ' : ''}${headline}: ${contract.name}`,
  body,
  link: `/portfolio?tab=positions&account=${account.id}`,
});

export const countContracts = qty => (Number(qty) === 1 ? '1 contract' : `${Number(qty)} contracts`);
