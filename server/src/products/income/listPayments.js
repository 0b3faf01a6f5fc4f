import { sydneyDate } from '#core/calendar/dates';
import { incomeFrom } from '#core/dividends';
import { domicileOf } from '#core/instruments/domicile';
import { dec } from '#core/money';
import { taxTreatmentOf } from '#core/tax/income';
import { comingPayments, paidIncome } from './sql.js';

/** Payments that are still to be made, as the income rows that they would become at the live exchange rate. */
async function comingIncome(ctx, account) {
  const actions = await comingPayments(ctx.db, account.id);
  if (actions.length === 0) return [];
  const holder = { ...(await ctx.onboarding.taxStatusOf(account)), fxRate: ctx.prices.fxRate() };
  return actions.map(({ id, kind, symbol, date, due_at, is_special, terms, qty }) => ({
    ...incomeFrom(terms, ctx.instruments.get(symbol), { ...holder, qty, paidOn: sydneyDate(due_at) }),
    ...{ action_id: id, kind, symbol_now: symbol, is_special, ex_date: date, paid_at: due_at, label: terms.label },
    state: ctx.clock.now() < new Date(terms.entitled_before) ? 'announced' : 'entitled',
  }));
}

function present({ instruments }, { symbol_now: symbol, state = 'paid', label = null, ...income }, credits) {
  const { credit, denied } = credits.get(income.action_id) ?? { credit: income.franking_credit_aud, denied: '0' };
  const instrument = instruments.get(symbol);
  const pay_date = sydneyDate(income.paid_at);
  return {
    ...income,
    ...{ id: income.action_id, symbol, name: instrument.name, state, label, pay_date },
    ...taxTreatmentOf({ ...income, pay_date }, domicileOf(instrument)),
    franking_credit: dec(credit).minus(denied),
    denied_credit: denied,
    tax_withheld_aud: income.withheld_aud,
    net_aud: income.gross_aud && dec(income.gross_aud).minus(income.withheld_aud),
  };
}

/** What became of each payment that was to be invested, by its id. */
async function usesOf({ db }, account) {
  const include = { association: 'run', attributes: ['legs'] };
  const uses = await db.models.IncomeUse.findAll({ where: { account_id: account.id }, include, raw: true, nest: true });
  const isCarried = ({ mode, run }) => mode === 'reinvest' && Boolean(run.legs?.every(leg => !leg.order_id));
  return new Map(uses.map(use => [use.income_id, { ...use, due_at: use.check_at, is_carried: isCarried(use) }]));
}

/** An account's announced, entitled and paid dividends and distributions, latest first. A paper account earns none. */
export async function listPayments(ctx, account) {
  if (account.type === 'paper') return [];
  // Read in this order, a payment that is being made is found twice rather than missed, and its paid row stands.
  const rows = [...(await comingIncome(ctx, account)), ...(await paidIncome(ctx.db, account.id))];
  if (rows.length === 0) return [];
  const [credits, useOf] = await Promise.all([ctx.reports.frankingCredits(account), usesOf(ctx, account)]);
  return [...new Map(rows.map(row => [row.action_id, row])).values()]
    .filter(row => dec(row.gross).gt(0))
    .map(row => ({ ...present(ctx, row, credits), use: useOf.get(row.id) ?? null }))
    .sort((a, b) => b.paid_at - a.paid_at || a.symbol.localeCompare(b.symbol) || a.is_special - b.is_special);
}
