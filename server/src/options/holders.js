import { addDays, dateIn, NEW_YORK } from '#core/calendar/dates';

/** Positions in contracts that expire within `days` or have expired, each with its `account` and `contract`. */
export async function expiringHoldings({ db, instruments }, now, days) {
  const rows = await db.query(
    `SELECT account_id, user_id, type, entity_name, symbol, qty, held_qty
     FROM positions JOIN instruments USING (symbol) JOIN accounts ON accounts.id = account_id
     WHERE qty > 0 AND expiry <= $1 ORDER BY expiry, symbol`,
    [addDays(dateIn(now, NEW_YORK), days)],
  );
  return rows.map(({ account_id: id, user_id, type, entity_name, symbol, ...position }) => ({
    ...position,
    account: { id, user_id, type, entity_name },
    contract: instruments.get(symbol),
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
