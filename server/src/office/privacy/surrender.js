import { Op } from 'sequelize';
import { accountName, checkAccountActive } from '#core/accounts';
import { DAY_MS } from '#core/calendar/dates';
import { formatQty } from '#core/format';
import { roundDown, toCents } from '#core/money';
import { valueAt } from '#core/orders/charges';
import { missedMinimum } from '#core/orders/checks';
import { qtyPlaces } from '#core/orders/prices';
import { venueQty } from '#core/orders/sizes';
import { pathTo } from '#core/paths';
import { Refusal } from '#core/refusal';
import { dispose, holdingRows } from '#money/books';

const LONG_HALT_DAYS = 30;
const KIND = 'surrender';
const WAITING = { kind: KIND, status: 'pending' };

function whyUnsellable(ctx, { symbol, qty }, quote) {
  const instrument = ctx.instruments.get(symbol);
  const halt = ctx.controls.haltOf(instrument);
  if (instrument.state === 'delisted') return 'It is no longer listed.';
  if (halt?.scope === symbol && ctx.clock.now() - halt.at >= LONG_HALT_DAYS * DAY_MS) {
    return `It has been halted for more than ${LONG_HALT_DAYS} days.`;
  }
  const sellable = venueQty(instrument, roundDown(qty, qtyPlaces(instrument)));
  if (sellable.eq(0)) return 'It is less than the smallest quantity that can be sold.';
  if (!quote) return null;
  const value = valueAt(instrument, sellable, quote.bid);
  if (toCents(value).eq(0)) return 'It is worth less than a cent.';
  return missedMinimum(instrument, sellable, value) && 'It is under the smallest order that the crypto provider takes.';
}

/** The real holdings that cannot be sold in the accounts that a user is an admin of, each with the reason. */
export async function findUnsellable(ctx, user) {
  const ids = (await ctx.access.reachedBy(user.id)).filter(({ role }) => role === 'admin').map(({ id }) => id);
  const held = await ctx.db.models.Position.findAll({
    where: { qty: { [Op.gt]: 0 } },
    include: { association: 'account', where: { id: ids, type: { [Op.ne]: 'paper' } } },
    order: [['account', 'created_at'], 'symbol'],
    raw: true,
    nest: true,
  });
  const quotes = await ctx.prices.quotes(held.map(position => position.symbol));
  const asked = await ctx.db.models.SecondApproval.findAll({ where: { ...WAITING, account_id: ids }, raw: true });
  return held
    .map(position => ({
      ...position,
      account_name: accountName(position.account),
      reason: whyUnsellable(ctx, position, quotes.get(position.symbol)),
    }))
    .filter(position => position.reason)
    .map(position =>
      asked.some(({ account_id: id, terms }) => id === position.account_id && terms.symbol === position.symbol)
        ? { ...position, reason: `${position.reason} Its surrender waits for a second admin.` }
        : position,
    );
}

async function checkUnsellable(ctx, { symbol, qty }) {
  if (
    !ctx.instruments.get(symbol) ||
    !whyUnsellable(ctx, { symbol, qty }, (await ctx.prices.quotes([symbol])).get(symbol))
  )
    throw new Refusal('not_surrenderable', 'Only a holding that cannot be sold can be surrendered');
}

function checkWhole(book, { symbol, qty }) {
  checkAccountActive(book.account);
  if (!book.freeUnits(symbol).eq(qty) || !book.freeUnits(symbol).eq(book.position(symbol).qty))
    throw new Refusal('not_surrenderable', 'Surrender the whole holding, once no order for it is open');
}

function giveUp(ctx, book, { symbol, qty }) {
  checkWhole(book, { symbol, qty });
  const description = `Surrendered ${formatQty(qty)} ${symbol}`;
  dispose(book, { symbol, qty, cause: 'surrender', contra: 'write_offs', description });
  ctx.notifications.write(book, {
    kind: 'holding_surrendered',
    title: description,
    body: 'Your capital gains report shows it as a disposal with no proceeds.',
    link: pathTo.reports(),
  });
  ctx.accounts.announce(book);
}

export const registerSurrenders = ctx =>
  ctx.secondApprovals.register(KIND, {
    load: () => [],
    refuse() {},
    async prepareApproval({ account, terms }) {
      await checkUnsellable(ctx, terms);
      return { load: holdingRows(account.id, terms.symbol), approve: book => giveUp(ctx, book, terms) };
    },
  });

/** Gives up a whole holding for nothing, once any second admin agrees. `qty` is what the holder approved. */
export async function surrenderHolding(ctx, user, account, { symbol, qty }) {
  const terms = { symbol, qty };
  await checkUnsellable(ctx, terms);
  const waiting = { ...WAITING, account_id: account.id };
  await ctx.books.run({
    account,
    load: [
      ...holdingRows(account.id, symbol),
      { from: 'second_approvals', by: { account_id: account.id, status: 'pending' } },
    ],
    decide(book) {
      checkWhole(book, terms);
      const summary = `Surrender ${formatQty(qty)} ${symbol} for nothing`;
      const waits =
        book.find('second_approvals', waiting).some(request => request.terms.symbol === symbol) ||
        ctx.secondApprovals.ask(book, { kind: KIND, user, summary, terms });
      if (!waits) giveUp(ctx, book, terms);
    },
  });
}
