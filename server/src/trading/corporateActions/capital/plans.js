import { kindInWords } from '#core/corporateActions/outcomes';
import { marketOf } from '#core/instruments/symbols';
import { Refusal } from '#core/refusal';
import { cutOffOf } from '../dates.js';
import { invalid, planChange, planDividend } from '../planAction.js';
import { nameOf } from '../recordAction.js';
import { instrumentGiven, valueOfNewUnit } from './newUnits.js';

/** These happen once, so the same one on another date is a repeat. */
async function checkIsFirst({ db }, kind, symbol, into) {
  const earlier = await db.models.CorporateAction.findAll({ where: { kind, symbol, reversed_at: null }, raw: true });
  const same = earlier.find(action => action.terms.into === into);
  if (!same) return;
  const message = `${nameOf(same)} is already recorded, so nothing was changed. Its id is ${same.id}.`;
  throw new Refusal('already_recorded', message);
}

async function planGiving(ctx, kind, input, terms) {
  const { symbol, new_symbol: into, to, from, price } = input;
  if (kind !== 'airdrop') await checkIsFirst(ctx, kind, symbol, into);
  const action = planChange(ctx, kind, input, { into, ratio: { to, from }, price, ...terms });
  const given = instrumentGiven(ctx, action);
  if (into === symbol || marketOf(into) !== marketOf(symbol) || given.class === 'option')
    throw invalid(`The ${kindInWords(kind)} must give units of another instrument in the same market as ${symbol}`);
  if (given.state === 'delisted') throw invalid(`${into} is no longer listed`);
  await valueOfNewUnit(ctx, action);
  return action;
}

/** Coins go on trading, so what counts is what was held at an instant. */
function asSnapshot(ctx, { terms: { trades_from: isDated, ...terms }, ...action }) {
  const cutOff = isDated ? cutOffOf(ctx, action) : new Date(action.due_at.getTime() + 1);
  return { ...action, terms: { ...terms, entitled_before: cutOff } };
}

export const planCapitalReturn = async (ctx, input) => ({
  ...(await planDividend(ctx, input)),
  kind: 'capital_return',
});

export const planTakeover = (ctx, input) =>
  planGiving(ctx, 'takeover', input, { amount: input.cash, is_rollover: !input.no_rollover });

export const planDemerger = (ctx, input) => planGiving(ctx, 'demerger', input, { cost_pct: input.cost_pct });

export async function planWorthless(ctx, input) {
  // Another company may since have taken the symbol.
  if (ctx.instruments.get(input.symbol)?.state === 'delisted') await checkIsFirst(ctx, 'worthless', input.symbol);
  return planChange(ctx, 'worthless', input, {});
}

export const planChainSplit = async (ctx, input) =>
  asSnapshot(ctx, await planGiving(ctx, 'chain_split', input, { is_free: true, is_abandoned: input.abandoned }));

export async function planAirdrop(ctx, input) {
  if (input.initial && input.price) throw invalid('A first allocation costs nothing, so it takes no price');
  return asSnapshot(ctx, await planGiving(ctx, 'airdrop', input, { is_free: input.initial }));
}
