import { splitUnits } from '#core/corporateActions/outcomes';
import { formatMoney, formatQty } from '#core/format';
import { dec, toCents } from '#core/money';
import { pathTo } from '#core/paths';
import { inAud } from '#core/valuation';
import { dispose, heldBefore, historyRows, holdingRows, split } from '#money/books';
import { venueFor } from '#trading/orders';
import { cutOffOf, isDated } from './dates.js';
import { renameHolding, renameRows } from './renameHolding.js';
import { lastMovedAt, touchedAccounts } from './sql.js';
import { tellHolder } from './tellHolder.js';

function payOut(book, { instrument, action, fxRate, timing }, qty, entry) {
  if (!action.terms.price || qty.lte(0)) return '';
  const { symbol, currency } = instrument;
  const amount = toCents(qty.times(action.terms.price));
  dispose(book, {
    ...entry,
    ...timing,
    symbol,
    qty,
    amount,
    amountAud: inAud(amount, currency, fxRate),
    fxRate,
    cause: entry.kind,
  });
  book.post({ ...entry, currency, amount, effectiveAt: timing.at });
  return ` ${formatMoney(amount, currency)} was paid for ${formatQty(qty)} units.`;
}

/** Each changes one account's holding and gives what its owner is told, if anything. */
const CHANGES = {
  split(book, facts, entry) {
    const { action, instrument, timing } = facts;
    const { symbol, terms } = action;
    const qty = timing.at ? heldBefore(book, symbol, timing.at) : dec(book.position(symbol).qty);
    if (qty.eq(0)) return null;
    const title = `${symbol} split ${terms.ratio.to} for ${terms.ratio.from}`;
    split(book, { ...entry, ...timing, symbol, ratio: terms.ratio, description: title });
    const { fraction } = splitUnits(qty, terms.ratio, instrument);
    const description = `Cash for the fraction left when ${title}`;
    const paid = payOut(book, facts, fraction, { ...entry, kind: 'cash_in_lieu', description });
    const held = formatQty(book.position(symbol).qty);
    return { title, body: `You now hold ${held}. Your cost and purchase dates carry over.${paid}` };
  },

  symbol_change(book, { action: { symbol, terms } }, entry) {
    const title = `${symbol} is now ${terms.new_symbol}`;
    const isHeld = !dec(book.position(symbol).qty).eq(0);
    renameHolding(book, symbol, terms.new_symbol, { ...entry, kind: 'symbol_change', description: title });
    return isHeld && { title, body: 'Your holding, its cost and its purchase dates are unchanged.' };
  },

  delisting(book, facts, entry) {
    const { symbol } = facts.action;
    const title = `${symbol} was delisted`;
    const qty = dec(book.position(symbol).qty);
    const paid = payOut(book, facts, qty, { ...entry, kind: 'delisting', description: `Paid out when ${title}` });
    return !qty.eq(0) && { title, body: `It can no longer be traded.${paid}` };
  },
};

/** When a change is booked as having happened. Without `at` that is the moment of booking. */
async function timingOf(ctx, action) {
  if (!isDated(action) || action.kind === 'symbol_change') return {};
  if (action.kind === 'split') return { at: cutOffOf(ctx, action), isBackdated: true };
  // Units cannot be paid out before they were bought.
  return { at: new Date(Math.max(await lastMovedAt(ctx.db, action.symbol), action.due_at)) };
}

/** The books commands that apply a split, symbol change or delisting to everyone it touches. */
export async function holdingCommands(ctx, action, { repricedAt, last }) {
  const { kind, symbol, terms } = action;
  const isRename = kind === 'symbol_change';
  const timing = await timingOf(ctx, action);
  const fxRate = await ctx.prices.fxRateAt(timing.at ?? ctx.clock.now());
  const facts = { action, instrument: ctx.instruments.get(symbol), fxRate, timing };
  const accounts = await touchedAccounts(ctx.db, symbol, isRename, timing.isBackdated ? timing.at : 'infinity');

  function rowsOf(account) {
    if (isRename) return renameRows(account.id, symbol, terms.new_symbol);
    return (timing.isBackdated ? historyRows : holdingRows)(account.id, symbol);
  }

  return accounts.map(account => ({
    account,
    load: [...rowsOf(account), ...ctx.hooks.setAsideRows(account.id, symbol).flat()],
    mayOverdraw: true,
    decide(book) {
      const notice = CHANGES[kind](book, facts, { contra: venueFor(book.account, facts.instrument), refId: action.id });
      if (!notice) return;
      tellHolder(ctx, book, { kind, ...notice });
      if (kind === 'split')
        ctx.hooks.onHoldingSplit(book, symbol, { ratio: terms.ratio, cutOff: timing.at, repricedAt, last });
      if (isRename) ctx.hooks.onHoldingRenamed(book, symbol, terms.new_symbol);
      if (book.freeUnits(symbol).lt(0)) ctx.hooks.onUnitsShort(book, symbol, `The ${kind.replace('_', ' ')}`);
      if (timing.isBackdated && book.freeUnits(symbol).lt(0)) {
        ctx.accounts.recordDebt(book, {
          symbol,
          cause: 'a consolidation was entered late',
          explanation: `More ${symbol} was sold than its consolidation left.`,
          link: pathTo.portfolio({ tab: 'positions' }),
        });
      }
    },
  }));
}
