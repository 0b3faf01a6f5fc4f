import { MINUTE_MS } from '#core/calendar/dates';
import { dec, min, sumOf } from '#core/money';
import { describeNeed } from '#core/options/cover';
import { isOpen } from '#core/orders/states';
import { pathTo } from '#core/paths';
import { Refusal } from '#core/refusal';
import { expiryOf, noteExpiry } from './expiries.js';
import { countContracts, noticeOf } from './holders.js';

const FIRST_RETRY_MS = 30_000;
const RESTING_PATIENCE_MS = MINUTE_MS;

export const saleRows = (ctx, account, contracts) => [
  ...ctx.orders.rowsFor(
    account,
    contracts.map(contract => contract.symbol),
    'sell',
  ),
  ...contracts.map(({ symbol }) => ({ from: 'orders', by: { account_id: account.id, symbol, side: 'sell' } })),
];

/** Each try is an order in the holder's list, so tries grow further apart, and closer again as time runs out. */
const retryDelay = (tries, msLeft) => Math.max(Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), msLeft / 2), FIRST_RETRY_MS);

/** A holder who cancels the sale has chosen to keep the contracts, unless they go on to decline their exercise. */
const isKept = (sale, expiry) => sale.cancel_cause === 'user' && !(expiry.declined_at > sale.cancel_requested_at);

const wasTurnedDown = sale => !isOpen(sale) && sale.status !== 'filled' && !sale.cancel_cause;

function placeSale(ctx, book, { contract, qty, expiry }, market) {
  const { symbol } = contract;
  const why = expiry?.declined_at
    ? 'You chose not to exercise it.'
    : `Exercising ${countContracts(qty)} takes ${describeNeed(contract, qty)}, which the account does not have to spare.`;
  const request = { symbol, side: 'sell', type: 'market', qty, placed_by: `Placed for you before expiry. ${why}` };
  const { id } = ctx.orders.place(book, { ...request, is_expiry_sale: true }, market);
  noteExpiry(book, symbol, { sale_id: id, sale_tries: (expiry?.sale_tries ?? 0) + 1 });
  if (expiry?.sale_id) return;
  const body = `${why} Whatever has not sold by the close expires worthless.`;
  const notice = noticeOf(book.account, contract, { kind: 'option_offered', headline: 'Offered for sale', body });
  ctx.notifications.write(book, { ...notice, link: pathTo.order(id) });
}

/** An open sale makes way for another once the bid has fallen past its protection price, or there is more to offer. */
function tendOpenSale(ctx, book, sale, { unoffered, quote }) {
  if (sale.cancel_requested_at) return {};
  const isResting = book.now - sale.submitted_at >= RESTING_PATIENCE_MS;
  const hasGapped = isResting && Number(quote?.bid) > 0 && dec(quote.bid).lt(sale.protection_price);
  const hasActed = ctx.prices.isLive(sale.symbol) && (hasGapped || unoffered.gt(0));
  if (!hasActed) return { trouble: isResting && 'its sale has not filled' };
  ctx.orders.cancelIn(book, sale, 'option_expiry');
  return { hasActed };
}

/**
 * Keeps contracts that are in the money but `uncovered` on offer until the close. Says whether it `hasActed`, what
 * `trouble` stands between them and a sale, or that the holder has them on offer (`isOnOwnOffer`).
 */
export function offerForSale(ctx, book, { contract, uncovered, closesAt }, market) {
  const { symbol } = contract;
  if (contract.state !== 'active') return { trouble: 'it cannot be traded in Brolga' };
  // It may have been sold since the backup.
  if (ctx.restoreHold.isHeld()) return { trouble: 'orders are on hold' };
  const expiry = expiryOf(book, symbol);
  const sales = book.find('orders', { account_id: book.accountId, symbol, side: 'sell' });
  const sale = sales.find(({ id }) => id === expiry?.sale_id);
  if (sale && isKept(sale, expiry)) return {};

  const trouble = sale && wasTurnedDown(sale) && `its sale was turned down: ${sale.end_reason}`;
  const msLeft = closesAt - book.now;
  if (msLeft <= 0 && !sale) return { trouble: 'trading ended before Brolga could offer it for sale' };
  if (msLeft <= 0 || (trouble && book.now - sale.ended_at < retryDelay(expiry.sale_tries, msLeft))) return { trouble };

  const unoffered = min(uncovered.minus(sumOf(sales, 'held')), book.freeUnits(symbol));
  if (sale && isOpen(sale)) return tendOpenSale(ctx, book, sale, { unoffered, quote: market.quotes.get(symbol) });
  if (unoffered.lte(0)) return { isOnOwnOffer: true };
  try {
    placeSale(ctx, book, { contract, qty: unoffered.toFixed(), expiry }, market);
    return { hasActed: true, trouble };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { trouble: `its sale was refused: ${error.message}` };
  }
}
