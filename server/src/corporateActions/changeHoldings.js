import { formatMoney, formatQty } from '#core/format';
import { dec, roundDown, toCents } from '#core/money';
import { qtyPlaces } from '#core/orders/prices';
import { inAud } from '#core/valuation';
import { dispose, holdingRows, rename, renameRows, split } from '../books/holdings.js';
import { venueFor } from '../orders/placeOrder.js';

function payOut(book, { instrument, action, fxRate }, qty, entry) {
  const { symbol, currency } = instrument;
  const amount = toCents(qty.times(action.terms.price));
  dispose(book, {
    ...entry,
    symbol,
    qty,
    amount,
    amountAud: inAud(amount, currency, fxRate),
    fxRate,
    cause: entry.kind,
  });
  book.post({ ...entry, currency, amount });
  return ` ${formatMoney(amount, currency)} was paid for ${formatQty(qty)} units.`;
}

/** Each changes one account's holding and gives what its owner is told. */
const CHANGES = {
  split(book, facts, entry) {
    const { symbol, terms } = facts.action;
    const title = `${symbol} split ${terms.ratio.to} for ${terms.ratio.from}`;
    split(book, { ...entry, symbol, ratio: terms.ratio, description: title });
    const { qty } = book.position(symbol);
    const tradable = roundDown(qty, qtyPlaces(facts.instrument));
    const fraction = dec(qty).minus(tradable);
    const paid = fraction.gt(0)
      ? payOut(book, facts, fraction, {
          ...entry,
          kind: 'cash_in_lieu',
          description: `Cash for the fraction left when ${title}`,
        })
      : '';
    return { title, body: `You now hold ${formatQty(tradable)}. Your cost and purchase dates carry over.${paid}` };
  },

  symbol_change(book, { action: { symbol, terms } }, entry) {
    const title = `${symbol} is now ${terms.new_symbol}`;
    rename(book, symbol, terms.new_symbol, { ...entry, kind: 'symbol_change', description: title });
    return { title, body: 'Your holding, its cost and its purchase dates are unchanged.' };
  },

  delisting(book, facts, entry) {
    const { symbol, terms } = facts.action;
    const title = `${symbol} was delisted`;
    const qty = dec(book.position(symbol).qty);
    const paid =
      terms.price && qty.gt(0)
        ? payOut(book, facts, qty, { ...entry, kind: 'delisting', description: `Paid out when ${title}` })
        : '';
    return { title, body: `It can no longer be traded.${paid}` };
  },
};

/** The books commands that apply a split, symbol change or delisting to everyone it touches. */
export async function holdingCommands(ctx, action) {
  const { kind, symbol, terms } = action;
  const isRename = kind === 'symbol_change';
  const facts = { action, instrument: ctx.instruments.get(symbol), fxRate: ctx.market.fxRate() };
  const accounts = await ctx.db.query(
    'SELECT accounts.id, user_id FROM positions JOIN accounts ON accounts.id = account_id WHERE symbol = $1 AND (qty <> 0 OR ($2 AND last_seq > 0))',
    [symbol, isRename],
  );

  return accounts.map(account => ({
    account,
    load: isRename ? renameRows(account.id, symbol, terms.new_symbol) : holdingRows(account.id, symbol),
    mayOverdraw: true,
    decide(book) {
      const isHeld = !dec(book.position(symbol).qty).eq(0);
      const notice = CHANGES[kind](book, facts, { contra: venueFor(book.account, facts.instrument), refId: action.id });
      if (isHeld) ctx.notifications.write(book, { kind, ...notice, link: '/portfolio' });
      ctx.accounts.announce(book);
    },
  }));
}
