import { sydneyDate } from '#core/calendar/dates';
import { symbolBefore } from '#core/instruments/renames';
import { currencyOfMarket, FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { CURRENCIES, dec, sum, toCents, ZERO } from '#core/money';
import { inAud } from '#core/valuation';
import { balancePages, symbolChangesSince } from '../sql.js';
import { readEvidence, readPrices } from './evidence.js';
import { cutOff } from './period.js';

async function addUp(pages, asset, amount) {
  const totals = new Map();
  for await (const rows of pages) {
    for (const row of rows) totals.set(row[asset], dec(row[amount]).plus(totals.get(row[asset]) ?? ZERO));
  }
  return totals;
}

async function readHeld(job, until, pages) {
  const units = await addUp(pages, 'symbol', 'qty');
  if (units.size === 0) return [];
  const changes = (await symbolChangesSince(job, until)).reverse();
  return [...units]
    .filter(([, qty]) => !qty.eq(0))
    .map(([current, qty]) => ({ symbol: symbolBefore(changes, current), current_symbol: current, qty }))
    .sort((a, b) => (a.symbol < b.symbol ? -1 : 1));
}

/** What the account held at the end of a Sydney day. Today's is provisional, at the latest prices. */
export async function readValuation(job, date, pages = balancePages(job, cutOff(job, date))) {
  const until = cutOff(job, date);
  const isFinal = date < sydneyDate(job.now);
  const held = await readHeld(job, until, pages.units);
  const wanted = [{ symbol: FX_SYMBOL, current_symbol: FX_SYMBOL }, ...held];
  const read = job.detail === 'totals' ? readPrices : readEvidence;
  const evidence = await read(job, wanted, { date, until, isFinal });
  const rate = evidence.get(FX_SYMBOL);

  const holdings = held.map(holding => {
    const { name, multiplier, ...priced } = evidence.get(holding.symbol);
    const currency = currencyOfMarket(marketOf(holding.symbol));
    const value = priced.price === null ? null : toCents(holding.qty.times(multiplier ?? 1).times(priced.price));
    return Object.assign(priced, holding, {
      name: name ?? holding.symbol,
      currency,
      value,
      value_aud: inAud(value, currency, rate.price),
    });
  });
  const totals = await addUp(pages.cash, 'currency', 'amount');
  const balances = CURRENCIES.map(currency => ({ currency, balance: totals.get(currency) ?? ZERO }));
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
