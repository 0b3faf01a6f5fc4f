import { ACCOUNT_TYPE_NAMES } from '#core/accounts';
import { formatDate, formatSydneyTime, sydneyDate } from '#core/calendar/dates';
import { formatMoney, formatPrice, formatQty } from '#core/format';
import { dec } from '#core/money';
import { confirmationNumber } from '#core/orders/confirmationNumber';
import { entitiesStatement } from '#core/reports/entitiesStatement';
import { formatRegistration } from '#core/reports/registration';
import { gstIn } from '#core/tax/gst';

const MARKET_NAMES = { ASX: 'ASX', US: 'United States', CRYPTO: 'Crypto' };
const US_DATES = "The trade date is Sydney's, as in your tax reports. Settlement is counted from the US trading day.";

const listed = rows => rows.filter(Boolean).map(([label, value, strong = false]) => ({ label, value, strong }));
const listDates = dates => [...new Set(dates)].map(date => formatDate(date)).join(', ');

function amountRows(trade, covered) {
  const money = amount => formatMoney(amount, trade.currency);
  const isBuy = trade.side === 'buy';
  const isConverted = trade.pay_currency !== trade.currency;
  const paid = amount => formatMoney(amount, trade.pay_currency);
  return listed([
    [isBuy ? 'Cost' : 'Proceeds', money(trade.cost)],
    trade.market === 'CRYPTO' && ['Spread, included in the price', money(trade.spread)],
    ['Brokerage', money(trade.brokerage)],
    trade.market === 'ASX' && ['GST, included in brokerage', money(gstIn(trade.brokerage))],
    ['Regulatory fees', money(trade.fees)],
    ['FX fee', money(trade.fx_fee)],
    isConverted && [`Total in ${trade.currency}`, money(trade.total)],
    isConverted && covered.gt(0) && [`Total in ${trade.pay_currency}`, paid(covered.plus(trade.pay_total))],
    covered.gt(0) && ['Covered by us, to keep to your maximum', paid(covered.neg())],
    [isBuy ? 'Total paid' : 'Total received', paid(trade.pay_total), true],
  ]);
}

function fillRow(trade, fill) {
  const rate = trade.pay_currency === trade.currency ? '' : `, AUD 1 = USD ${formatPrice(fill.fx_rate)}`;
  const traded = `${formatQty(fill.qty)} at ${trade.currency} ${formatPrice(fill.price)}${rate}`;
  return [formatSydneyTime(fill.ts), fill.is_busted ? `Reversed: ${traded}` : traded];
}

/** A confirmation's wording, which the app, the e-mail and the PDF all show. */
export function describeConfirmation({ order_id, version, issued_at, trade, covered }, { account, holder }) {
  const number = confirmationNumber(trade.order_number, version);
  const hasTraded = dec(trade.qty).gt(0);
  const standing = trade.fills.filter(fill => !fill.is_busted);
  const traded = `${trade.side === 'buy' ? 'Bought' : 'Sold'} ${formatQty(trade.qty)} ${trade.label}`;
  return {
    number,
    version,
    issued_at,
    title: version > 1 ? 'Revised trade confirmation' : 'Trade confirmation',
    summary: hasTraded ? traded : `Your trade in ${trade.label} was reversed`,
    notices: [
      version > 1 &&
        `This replaces confirmation ${confirmationNumber(trade.order_number, version - 1)}, because the order has changed since.`,
      trade.is_open && 'The rest of this order is still open. A new confirmation follows when it ends.',
    ].filter(Boolean),
    sections: [
      {
        title: 'Trade',
        rows: listed([
          ['Investment', `${trade.name} (${trade.symbol})`],
          ['Market', MARKET_NAMES[trade.market]],
          [trade.multiplier > 1 ? `Contracts of ${trade.multiplier} shares` : 'Quantity', formatQty(trade.qty)],
          hasTraded && ['Average price', `${trade.currency} ${formatPrice(trade.avg_price)}`],
          hasTraded && ['Trade date', listDates(standing.map(fill => sydneyDate(fill.ts)))],
          hasTraded && trade.market === 'US' && trade.trade_dates && ['US trading day', listDates(trade.trade_dates)],
          hasTraded && ['Settlement date', listDates(standing.map(fill => fill.settles_on))],
        ]),
      },
      { title: 'Amounts', rows: amountRows(trade, dec(covered)) },
      { title: 'Fills', rows: listed(trade.fills.map(fill => fillRow(trade, fill))) },
      {
        title: 'Parties',
        rows: listed([
          ['Account holder', `${holder} (${ACCOUNT_TYPE_NAMES[account.type]})`],
          account.entity_reg_no && ['Registration', formatRegistration(account.entity_reg_no)],
          trade.approver && ['Approved by', trade.approver],
          ['Confirmed by', trade.market === 'CRYPTO' ? trade.provider : trade.broker],
          ['Confirmation number', number],
          ['Issued', formatSydneyTime(issued_at)],
          ['Order', order_id],
        ]),
      },
    ],
    notes: [
      entitiesStatement(trade),
      ...(trade.market === 'US' ? [US_DATES] : []),
      'This trade is subject to the rules of the market or provider on which it was made, and to the correction of errors. Please check it and tell us at once if anything is wrong. Keep it for your tax records.',
    ],
  };
}
