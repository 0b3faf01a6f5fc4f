import { accountName } from '#core/accounts';
import { MINUTE_MS } from '#core/calendar/dates';
import { ratesAt } from '#core/fees/rates';
import { membersWho, roleOf } from '#core/members';
import { dec, min } from '#core/money';
import { phaseOf } from '#core/orders/lifecycle';
import { reviewOrder } from '#core/orders/review';
import { isOpen } from '#core/orders/states';
import { found, Refusal } from '#core/refusal';
import { positionRows } from '#money/books';
import { applyTo, BookedOrder } from './bookedOrder.js';

const opposite = side => (side === 'buy' ? 'sell' : 'buy');

const VENUES = { US: 'us_broker', ASX: 'asx_broker', CRYPTO: 'crypto_provider' };

export const venueFor = (account, instrument) => (account.type === 'paper' ? 'paper' : VENUES[instrument.market]);

const fingerprintOf = ({ symbol, side, qty, notional }) =>
  `${side} ${notional ? `$${dec(notional)}` : dec(qty ?? 0)} ${symbol}`;

export const openOrderRows = ({ user_id }, symbol, side) => [
  { from: 'orders', by: { symbol, user_id, side }, where: 'ended_at IS NULL' },
];

/** Rows to load in order to place an order on one side of a symbol. */
export const placementRows = (account, { symbol, side }) => [
  ...openOrderRows(account, symbol, opposite(side)).map(selection => ({ acrossTraders: true, ...selection })),
  ...(side === 'sell' ? positionRows(account.id, symbol) : []),
];

/** The same for an order from the ticket, which may repeat or replace another. */
export const ticketRows = (account, request) => [
  ...placementRows(account, request),
  { from: 'orders', by: { account_id: account.id, fingerprint: fingerprintOf(request) }, latest: 'submitted_at' },
  ...(request.replaces_id ? [{ from: 'orders', by: { id: request.replaces_id, account_id: account.id } }] : []),
];

/**
 * The orders that a new one could meet at the venue, in every account that one of its account's traders can trade.
 * A deferred order has no price yet, and is checked when it gets one.
 */
export function ownLiveOrders(book, { symbol, side }) {
  if (book.account.type === 'paper') return [];
  const traders = membersWho(book.account, 'trade');
  return book.tradersAccounts.flatMap(account => {
    const isKnownToAll = traders.every(userId => roleOf(account, userId));
    return book
      .find('orders', {
        symbol,
        account_id: account.id,
        user_id: account.user_id,
        side: opposite(side),
        is_deferred: false,
      })
      .filter(order => isOpen(order) && order.venue !== 'paper')
      .map(order => ({ ...order, account_name: isKnownToAll ? accountName(account) : null }));
  });
}

function findOriginal(book, request) {
  if (!request.replaces_id) return undefined;
  const original = found(book.find('orders', { id: request.replaces_id, account_id: book.accountId })[0], 'Order');
  if (!['waiting', 'queued', 'sent', 'live'].includes(phaseOf(original)))
    throw new Refusal('order_not_open', 'That order has ended or is being cancelled, so it cannot be changed');
  if (original.awaits_original) throw new Refusal('order_not_open', 'Wait for the last change to this order to finish');
  const isSameKind = ['symbol', 'side', 'type', 'pay_currency'].every(field => original[field] === request[field]);
  if (original.type !== 'limit' || !isSameKind) {
    throw new Refusal('invalid_request', "Only a limit order's price, size and time in force can be changed");
  }
  return original;
}

/** For whoever later asks what was agreed to, since an order's size and prices can change as it is sent and filled. */
function termsToKeep({ qty, protection_price, estimate: { price, fx_rate, pay_total, max_total } }, quote) {
  const quoted = quote ? { bid: quote.bid, ask: quote.ask, last: quote.last, ts: quote.ts } : undefined;
  return { qty, protection_price, price, fx_rate, pay_total, max_total, quote: quoted };
}

/**
 * Runs every check against the books and gives the order's terms, or refuses. It changes nothing.
 * `approved` is the draft that is being submitted.
 */
export function reviewInBook(ctx, book, { budget, session, isUnattended, ...fields }, market, approved) {
  const { account, now } = book;
  const instrument = found(ctx.instruments.get(fields.symbol), fields.symbol);
  const request = { tif: 'day', source: 'manual', ...fields, pay_currency: fields.pay_currency ?? instrument.currency };
  const original = findOriginal(book, request);
  // What the original holds passes to its replacement.
  const freed = side => (original?.side === side ? original.held : 0);
  const available = dec(book.cash(request.pay_currency).available).plus(freed('buy'));
  const cash = budget ? min(available, budget) : available;
  const position = request.side === 'sell' ? book.position(request.symbol) : { qty: 0, held_qty: 0 };
  const fingerprint = request.source === 'manual' ? fingerprintOf(request) : null;
  const isRecent = order => now - order.submitted_at < MINUTE_MS;
  const createdAt = approved?.created_at ?? now;

  const { refusal, ...review } = reviewOrder(request, {
    account,
    instrument,
    now,
    approved,
    quote: market.quotes.get(request.symbol),
    fxRate: market.fxRate,
    isFeedSilent: !ctx.prices.isLive(request.symbol),
    rates: ratesAt(ctx.controls.fees(), createdAt),
    halt: ctx.controls.haltOf(instrument),
    session: session
      ? { ...session, isOpen: session.opensAt <= now }
      : ctx.controls.calendar().sessionFor(instrument, now),
    cash,
    position: { qty: position.qty, held_qty: dec(position.held_qty).minus(freed('sell')) },
    openOrders: ownLiveOrders(book, request),
    isRepeat:
      Boolean(fingerprint) &&
      !isUnattended &&
      !original &&
      book.find('orders', { account_id: account.id, fingerprint }).some(isRecent),
  });
  if (refusal) throw refusal;

  // A deferred order is sized again when its session opens, so it holds its whole budget until then.
  const isDeferred = Boolean(session) && session.opensAt > now;
  if (isDeferred && budget) review.estimate.max_total = cash;
  return {
    fingerprint,
    ...request,
    ...review,
    account_id: account.id,
    user_id: account.user_id,
    max_total: review.estimate.max_total,
    at_approval: termsToKeep(review, market.quotes.get(request.symbol)),
    venue: venueFor(account, instrument),
    is_deferred: isDeferred,
    original_filled_qty: original?.filled_qty,
    created_at: createdAt,
  };
}

/** Books reviewed terms as a submitted order, holds what it needs, and gives its row. */
export function placeReviewed(ctx, book, { warnings, original_filled_qty, ...terms }) {
  const original = terms.replaces_id && book.get('orders', { id: terms.replaces_id });
  const order = new BookedOrder(ctx, book, book.insert('orders', Object.assign(terms, { status: 'draft' })).id);
  order.apply('placed', { original, placedBy: terms.placed_by });
  if (original) applyTo(ctx, book, original.id, 'cancel_asked', { cause: 'replaced', replacementId: order.id });
  order.announce();
  return order.row;
}
