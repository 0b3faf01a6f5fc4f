import { addDays, sydneyDate } from '#core/calendar/dates';
import { accepted } from './sandbox.js';

const BANK = { currency: 'AUD', holder_name: 'Zoë O’Neil', bank_code: '062-692', number: '04321432' };

/**
 * An investor with a verified bank account and a weekly plan of AUD 100. Unless `terms` say otherwise, it first runs on
 * the next business day, so that its debit is due as soon as it is approved.
 */
export async function payer(brolga, terms, request) {
  const investor = await brolga.investor({ cash: {}, ...request });
  const { ctx } = brolga;
  const { approval } = investor;
  const make = async (things, body) =>
    accepted(await investor.post(`/accounts/${investor.account_id}/${things}`, { ...body, approval }));
  const bank = await make('bank-accounts', BANK);
  await ctx.operations.run('verify-bank-account', { id: bank.id }, { actor: 'test' });
  const plan = await make('plans', {
    legs: [{ symbol: 'VAS.AX', pct: '100' }],
    amount: '100',
    currency: 'AUD',
    frequency: 'weekly',
    start_date: ctx.controls.calendar().tradingDayFrom(['ASX'], addDays(sydneyDate(ctx.clock.now()), 1)),
    ...terms,
  });
  const path = `/plans/${plan.id}/debit`;
  const body = { bank_account_id: bank.id, amount: plan.amount, frequency: plan.frequency, approval };
  return { ...investor, bank, plan, path, body, approve: changes => investor.put(path, { ...body, ...changes }) };
}
