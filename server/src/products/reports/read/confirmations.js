import { sydneyDate } from '#core/calendar/dates';
import { dec } from '#core/money';
import { confirmationNumber } from '#core/orders/confirmationNumber';
import { confirmationPages } from '../sql.js';
import { createListing } from '../write/listing.js';
import { CONFIRMATIONS } from '../write/tables.js';
import { readingAhead } from './readingAhead.js';

function present({ trade, version, is_replaced: isReplaced, order_id, issued_at }) {
  const last = trade.fills.findLast(fill => !fill.is_busted) ?? trade.fills.at(-1);
  const standing = dec(trade.qty).gt(0) ? 'Stands' : 'Reversed';
  return Object.assign(trade, {
    order_id,
    issued_at,
    number: confirmationNumber(trade.order_number, version),
    standing: isReplaced ? 'Replaced' : standing,
    side: trade.side === 'buy' ? 'Buy' : 'Sell',
    first_date: sydneyDate(new Date(trade.fills[0].ts)),
    date: sydneyDate(new Date(last.ts)),
    settles_on: last.settles_on,
    all_fees: dec(trade.brokerage).plus(trade.fees).plus(trade.fx_fee),
    confirmed_by: trade.market === 'CRYPTO' ? trade.provider : trade.broker,
  });
}

/** Every confirmation of an order that traded in the period, as it was issued. */
export async function readConfirmations(job, period) {
  const listing = createListing(CONFIRMATIONS, job);
  for await (const rows of readingAhead(confirmationPages(job, period)))
    listing.add(rows.filter(row => row.trade).map(present));
  return listing;
}
