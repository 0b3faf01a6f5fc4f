import { randomBytes, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { sydneyDate } from '#core/calendar/dates';
import { hundredths } from '#core/hundredths';
import { CURRENCIES, dec } from '#core/money';
import { found } from '#core/refusal';
import { referenceOf } from '../../server/src/money/transfers/bankDeposits.js';
import { importStatement } from '../../server/src/money/transfers/statements/importStatement.js';
import { accepted } from '../apiClient.js';
import { addCardPage } from '../cards/cardPage.js';

const bankPayment = z.object({
  reference: z.string().max(200).optional(),
  account_id: z.guid().optional(),
  amount: hundredths('Enter an amount'),
  currency: z.enum(CURRENCIES).default('AUD'),
});

export const settings = ({ origin }) => ({
  BROLGA_BANK_ACCOUNT_NAME: 'Sandbox Client Money',
  BROLGA_BANK_BSB: '000-000',
  BROLGA_BANK_ACCOUNT_NUMBER: '10000001',
  BROLGA_BANK_ABBREVIATION: 'SBX',
  BROLGA_BANK_USER_ID: '000001',
  BROLGA_USD_BANK_SWIFT: 'SNDBAU20',
  BROLGA_USD_BANK_ACCOUNT_NUMBER: '10000002',
  BROLGA_CARD_PAGE_URL: `${origin}/sandbox/cards`,
  BROLGA_CARD_SECRET: randomBytes(32).toString('hex'),
});

/** Adds a payment to today's statement, and imports the whole of it as operations would. */
export async function payByBank({ ctx, bank }, { account_id: accountId, reference = '', amount, currency }) {
  if (accountId) found(await ctx.db.models.Account.findByPk(accountId), 'Account');
  const date = sydneyDate(ctx.clock.now());
  const earlier = await ctx.db.models.BankCredit.findAll({ where: { date, currency, is_debit: false }, raw: true });
  const narrative = `Direct credit ${accountId ? await referenceOf(ctx, accountId) : reference}`;
  const payment = { date, narrative, amount: dec(amount).toFixed(2), balance: null, stamp: randomUUID() };
  bank.post({ id: payment.stamp, currency, amount, narrative });
  return importStatement(ctx, currency, [...earlier.filter(line => line.narrative && line.stamp), payment]);
}

export function setup(sandbox) {
  addCardPage(sandbox);
  sandbox.control({ method: 'post', path: '/bank/deposits', body: bankPayment }, async ({ body }) => {
    const { credited } = await payByBank(sandbox, body);
    return { credited, message: credited ? 'Credited.' : 'Not credited: it waits in the console, under Cash.' };
  });
  sandbox.panels.push({
    title: 'Bank deposit',
    about:
      "Pays the operator's bank account. Copy the reference from Deposit in the app, or leave it out to see a deposit queue for a decision.",
    forms: [
      {
        method: 'POST',
        path: '/bank/deposits',
        submit: 'Send deposit',
        fields: [
          { name: 'reference', label: 'Reference', placeholder: 'BRG0000000000' },
          { name: 'amount', label: 'Amount', value: '1000' },
          { name: 'currency', label: 'Currency', options: CURRENCIES },
        ],
      },
    ],
  });
}

/** The main login earns yield, and has converted cash and withdrawn some to a verified bank account. */
export function story({ ctx, past }, { main }) {
  const post = async (path, body) =>
    accepted(await main.post(`/accounts/${main.account_id}${path}`, { ...body, approval: main.approval }));
  const operate = (name, input) => ctx.operations.run(name, input, { actor: 'sandbox' });

  async function moveCash() {
    await post('/conversions', { currency: 'AUD', amount: '2000' });
    const bank = await post('/bank-accounts', {
      currency: 'AUD',
      holder_name: main.name,
      bank_code: '000001',
      number: '20004821',
    });
    await operate('verify-bank-account', { id: bank.id });
    await post('/withdrawals', { bank_account_id: bank.id, amount: '750' });
    await operate('complete-batch', { id: (await operate('batch-payments', { currency: 'AUD' })).subject });
  }

  return [
    { at: past.session('US', 110), run: () => main.patch(`/accounts/${main.account_id}`, { yield_enabled: true }) },
    { at: past.session('ASX', 40), run: moveCash },
  ];
}
