import { randomUUID } from 'node:crypto';
import { ratesAt } from '#core/fees/rates';
import { formatMoney } from '#core/format';
import { dec, max, toCents } from '#core/money';
import { Refusal } from '#core/refusal';
import { otherCurrency } from '#core/transfers/cash';
import { priceConversion, standsAt, sweepsDust } from '#core/transfers/conversion';
import { checkCanDeposit, checkCanTransfer } from '#core/transfers/requests';
import { isSigned, sign } from '#platform/runtime';
import { yieldRows } from '#money/yields';
import { addTransfer, newTransferCommand, settlementIn, unsettledRows } from './bookedTransfer.js';

const RATE_HELD_SECONDS = 60;
const PURPOSE = 'conversion rate';

function currentRate({ prices }) {
  const rate = prices.fxRate();
  if (!rate || prices.isFeedSilent('FX')) {
    throw new Refusal('quote_stale', 'The exchange rate is delayed, so conversions are paused. Try again shortly.');
  }
  return rate;
}

/** The mid rate and the fee, with a token that holds them for this account for a minute. */
export function offerRate(ctx, account) {
  const rate = currentRate(ctx);
  const { fx_pct: feePct } = ratesAt(ctx.controls.fees(), ctx.clock.now());
  const offer = `${rate}:${Date.now() + RATE_HELD_SECONDS * 1000}`;
  return {
    rate,
    fx_pct: feePct,
    rate_token: `${offer}:${sign(ctx.settings, PURPOSE, `${account.id}:${offer}:${feePct}`)}`,
    expires_in: RATE_HELD_SECONDS,
  };
}

function agreedPrice(ctx, book, wanted, token) {
  const [liveRate, rates] = [currentRate(ctx), ratesAt(ctx.controls.fees(), book.now)];
  if (!token) return priceConversion(wanted, liveRate, rates);

  const [rate, expiresAt, signature] = token.split(':');
  const terms = `${book.accountId}:${rate}:${expiresAt}:${rates.fx_pct}`;
  if (!isSigned(ctx.settings, PURPOSE, terms, signature) || Date.now() > expiresAt) {
    throw new Refusal('rate_expired', 'That rate has expired. Check the new one and try again.');
  }
  const price = priceConversion(wanted, rate, rates);
  if (!standsAt(liveRate, { ...wanted, ...price })) {
    throw new Refusal('rate_expired', 'The rate has moved. Check the new one and try again.');
  }
  return price;
}

/** Sale proceeds that have not settled stay unsettled in the other currency, or converting would be a way round the wait. */
function postConversion(book, transfer, { settled, settles_at: settlesAt }) {
  const { id, amount, fee, currency, to_amount: received, to_currency: to, fx_rate: rate } = transfer;
  const unsettledPart = max(amount.minus(settled), 0).div(amount);
  function post(entry) {
    const later = toCents(entry.amount.times(unsettledPart));
    book.post({ ...entry, refId: id, amount: entry.amount.minus(later) });
    book.post({ ...entry, refId: id, amount: later, settlesAt, description: `${entry.description} (sale proceeds)` });
  }
  const exchange = { contra: 'fx_desk', kind: 'fx', description: `Converted ${currency} to ${to} at ${dec(rate)}` };
  post({ ...exchange, currency, amount: fee.minus(amount) });
  post({ contra: 'fx_fees', kind: 'fx_fee', description: 'FX fee on conversion', currency, amount: fee.neg() });
  post({ ...exchange, currency: to, amount: received });
}

function bookConversion(ctx, book, terms) {
  const transfer = addTransfer(ctx, book, { ...terms, kind: 'fx', status: 'done' });
  postConversion(book, transfer, settlementIn(ctx, book, terms.currency));
  ctx.hooks.onCashArrived(book);
  return transfer;
}

/** For a command of another area, which loads `unsettledRows`: the price now, or a refusal, and `make` to convert at it. */
export function offerConversion(ctx, book, wanted) {
  const price = agreedPrice(ctx, book, wanted);
  return { ...price, make: () => bookConversion(ctx, book, { ...wanted, ...price }) };
}

export function convertCash(
  ctx,
  account,
  { id = randomUUID(), currency, everything, rate_token: token, ...request },
  { user } = {},
) {
  const decide = book => {
    const repaysDebt = dec(book.cash(otherCurrency(currency)).available).lt(0);
    (repaysDebt ? checkCanDeposit : checkCanTransfer)(book.account);
    const withheld = everything ? ctx.yields.payOut(book, currency) : 0;
    const available = max(book.cash(currency).available, 0);
    const amount = request.amount ? max(dec(request.amount).minus(withheld), 0) : available;
    if (amount.gt(available) || amount.eq(0)) {
      throw new Refusal('insufficient_cash', `Not enough cash: ${formatMoney(available, currency)} is available`);
    }
    const isSweep = sweepsDust({ everything, amount }, book.cash(currency));
    if (isSweep && amount.lt(available)) {
      throw new Refusal('changed', 'More cash has arrived, so this is no longer free. Check it and try again.');
    }
    const price = agreedPrice(ctx, book, { amount, currency, isSweep }, token);
    return bookConversion(ctx, book, { ...price, id, amount, currency, approved_by: user?.id ?? null });
  };
  const load = [...unsettledRows(account.id, ctx.clock.now()), ...yieldRows(account)];
  return ctx.books.run(
    newTransferCommand(account, { id, kind: 'fx', currency, amount: request.amount }, { load, decide }),
  );
}
