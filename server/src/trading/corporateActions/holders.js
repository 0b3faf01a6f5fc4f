const HOLDERS = `
  SELECT accounts.*, held.qty
  FROM positions JOIN accounts ON accounts.id = account_id,
    LATERAL (SELECT sum(qty) AS qty FROM movements WHERE account_id = accounts.id AND symbol = $1 AND at < $2) held
  WHERE symbol = $1 AND type <> 'paper' AND held.qty > 0`;

/** The real accounts that held units at `instant`, each with its `qty`. */
export const holdersAt = (db, symbol, instant = 'infinity') => db.query(HOLDERS, [symbol, instant]);

export function tellHolder(ctx, book, notice) {
  ctx.notifications.write(book, { ...notice, link: '/portfolio' });
  ctx.accounts.announce(book);
}
