import { sydneyDate } from '#core/calendar/dates';
import { currencyOfMarket, FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { CURRENCIES, dec, sum, toCents, ZERO } from '#core/money';
import { inAud } from '#core/valuation';
import { readEvidence } from './evidence.js';
import { cashPages, pagesByTime } from './pages.js';
import { cutOff } from './period.js';

async function addUp(pages) {
  const totals = new Map();
  for await (const rows of pages) {
    for (const { asset, amount } of rows) totals.set(asset, dec(amount).plus(totals.get(asset) ?? 0));
  }
  return totals;
}

/** History is kept under today's symbols, but a price was stored under the symbol of its day. */
async function namerAt(job, until) {
  const changes = await job.query(
    `SELECT symbol, terms ->> 'new_symbol' AS became FROM corporate_actions
     WHERE kind = 'symbol_change' AND applied_at >= $1 ORDER BY applied_at DESC, seq DESC`,
    [until],
  );
  return current => changes.reduce((symbol, change) => (change.became === symbol ? change.symbol : symbol), current);
}

async function readHeld(job, until) {
  const select =
    'SELECT symbol AS asset, sum(qty) AS amount, max(at) AS reached FROM page GROUP BY symbol ORDER BY reached';
  const units = await addUp(pagesByTime(job, { table: 'movements', time: 'at', until, select, isSummed: true }));
  const symbolThen = await namerAt(job, until);
  return [...units]
    .filter(([, qty]) => !qty.eq(0))
    .map(([current, qty]) => ({ symbol: symbolThen(current), current_symbol: current, qty }))
    .sort((a, b) => (a.symbol < b.symbol ? -1 : 1));
}

async function readCashAt(job, until) {
  const select = 'SELECT asset, sum(amount) AS amount, max(id) AS reached FROM page GROUP BY asset ORDER BY reached';
  const balances = await addUp(cashPages(job, { until, select, isSummed: true }));
  return CURRENCIES.map(currency => ({ currency, balance: balances.get(currency) ?? ZERO }));
}

/** What the account held at the end of a Sydney day. Today's is provisional, at the latest prices. */
export async function readValuation(job, date) {
  const until = cutOff(job, date);
  const isFinal = date < sydneyDate(job.now);
  const held = await readHeld(job, until);
  const evidence = await readEvidence(job, [{ symbol: FX_SYMBOL, current_symbol: FX_SYMBOL }, ...held], {
    date,
    until,
    isFinal,
  });
  const rate = evidence.get(FX_SYMBOL);

  const holdings = held.map(holding => {
    const { name, multiplier, ...priced } = evidence.get(holding.symbol);
    const currency = currencyOfMarket(marketOf(holding.symbol));
    const value = priced.price === null ? null : toCents(holding.qty.times(multiplier ?? 1).times(priced.price));
    return {
      ...priced,
      ...holding,
      name: name ?? holding.symbol,
      currency,
      value,
      value_aud: inAud(value, currency, rate.price),
    };
  });
  const balances = await readCashAt(job, until);
  const cash = balances
    .filter(row => job.scope !== 'crypto' && !row.balance.eq(0))
    .map(row => ({ ...row, value_aud: inAud(row.balance, row.currency, rate.price) }));
  const parts = [...holdings, ...cash];
  const missing = parts.filter(part => part.value_aud === null).map(part => part.symbol ?? `${part.currency} cash`);

  return {
    date,
    is_final: isFinal,
    holdings,
    cash,
    balances,
    fx_rate: rate,
    missing,
    total_aud: missing.length > 0 ? null : sum(parts.map(part => part.value_aud)),
  };
}
