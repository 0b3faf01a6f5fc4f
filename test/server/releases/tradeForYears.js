// It uses only what release 1.0.0 offers over HTTP, so every release can play it.
import { generateKeyPairSync } from 'node:crypto';
import { accepted } from '../../../dev/apiClient.js';
import { signedInReviewer } from '../../support/reviewer.js';

export const FIRST_DAY = '2023-03-07T01:00:00Z';
export const OPTION = 'MSFT270618C00400000';
const FIRST_PRICES = { AUDUSD: '0.75', 'VGS.AX': '100', VOO: '500', MSFT: '400' };

export function statementForm(lines) {
  const form = new FormData();
  form.set('file', new File([lines.join('\r\n')], 'statement.csv'));
  form.set('currency', 'AUD');
  return form;
}

async function openCounter(brolga) {
  const investor = await brolga.investor({ cash: { AUD: '60000', USD: '30000' }, crypto: true, options: true });
  const reviewer = await signedInReviewer(brolga);
  const account = `/accounts/${investor.account_id}`;
  return {
    brolga,
    investor,
    reviewer,
    account,
    operate: async (name, input) => accepted(await reviewer.run(name, input)),
    make: async (things, body) =>
      accepted(await investor.post(`${account}/${things}`, { ...body, approval: investor.approval })).id,
    async trade(side, qty, symbol, price) {
      await brolga.pin(symbol, price);
      const { status } = await investor.order({ side, qty, symbol });
      if (status !== 'filled') throw new Error(`The order to ${side} ${qty} ${symbol} is ${status}`);
    },
  };
}

async function gatherParcels({ brolga, investor, account, trade, operate }) {
  for (const pin of Object.entries(FIRST_PRICES)) await brolga.pin(...pin);
  await trade('buy', '100', 'VAS.AX', '80');
  await brolga.setClock('2023-03-07T15:00:00Z');
  await trade('buy', '10', 'AAPL', '149.90');

  await brolga.setClock('2024-03-05T01:00:00Z');
  await brolga.pin('AUDUSD', '0.65');
  await trade('buy', '50', 'VAS.AX', '90');
  await trade('buy', '20', 'CBA.AX', '100');
  await trade('buy', '0.1', 'BTC-USD', '50000');
  await operate('split', { symbol: 'AAPL', to: '4', from: '1' });
  await brolga.pin('AAPL', '50');

  await brolga.setClock('2025-03-04T01:00:00Z');
  await trade('sell', '0.05', 'BTC-USD', '40000');
  const dates = { ex_date: '2025-03-05', pay_date: '2025-03-28' };
  await operate('dividend', { symbol: 'CBA.AX', amount: '2.10', franked_pct: '100', ...dates });
  await operate('dividend', { symbol: 'AAPL', amount: '0.25', ...dates });

  await brolga.setClock('2026-03-03T01:00:00Z');
  await trade('sell', '30', 'VAS.AX', '95');
  await brolga.setClock('2026-12-01T01:00:00Z');
  await trade('buy', '40', 'VAS.AX', '105');
  accepted(await investor.patch(account, { yield_enabled: true }));
}

/** One has run twice and is due in Sydney's morning, one is due in half an hour, and one is paused. */
async function startPlans({ brolga, investor, make }) {
  const plan = (symbol, currency, start_date) =>
    make('plans', { legs: [{ symbol, pct: '100' }], amount: '250', currency, frequency: 'weekly', start_date });
  const plans = {
    asx: await plan('VGS.AX', 'AUD', '2027-02-17'),
    us: await plan('VOO', 'USD', '2027-03-02'),
    paused: await plan('VGS.AX', 'AUD', '2027-02-18'),
  };
  accepted(await investor.patch(`/plans/${plans.paused}`, { state: 'paused' }));
  for (const day of ['2027-02-17', '2027-02-24']) await brolga.setClock(`${day}T01:00:00Z`);
  return plans;
}

async function beginTransfers({ investor, reviewer, account, make, operate }) {
  const details = { currency: 'AUD', holder_name: 'Sam Sample', bank_code: '062-000', number: '12345678' };
  const bank = await make('bank-accounts', details);
  await operate('verify-bank-account', { id: bank });
  const batched = await make('withdrawals', { bank_account_id: bank, amount: '700' });
  const { subject: batch } = await operate('batch-payments', { currency: 'AUD' });
  accepted(await reviewer.get(`/console/payment-batches/${batch}/file`));

  const { reference } = accepted(await investor.get(`${account}/funding`));
  const statement = [`02/03/2027,+1000.00,Transfer ${reference},+1000.00`, '02/03/2027,+55.00,For Sam,+1055.00'];
  accepted(await reviewer.post('/console/bank-statements', statementForm(statement)));
  return {
    bank,
    batch,
    batched,
    statement,
    waiting: await make('withdrawals', { bank_account_id: bank, amount: '300' }),
    card: await make('card-deposits', { currency: 'AUD', amount: '250' }),
  };
}

async function leaveOrdersOpen({ brolga, investor }) {
  const place = async fields => (await investor.order(fields)).id;
  const orders = {
    partFilled: await place({ symbol: 'MSFT', qty: '5', limit_price: '390', tif: 'gtc' }),
    resting: await place({ symbol: 'AAPL', side: 'sell', qty: '8', limit_price: '52', tif: 'gtc' }),
    coin: await place({ symbol: 'BTC-USD', qty: '0.01', limit_price: '39000', tif: 'gtc' }),
    queued: await place({ symbol: 'CBA.AX', qty: '5' }),
  };
  await brolga.pin('MSFT', { last: '390', size: '2' });
  return orders;
}

/** It is another investor's, since it fills as soon as the next release starts. */
async function leaveOrderUnsent({ brolga }) {
  const { email, password, order } = await brolga.investor({ cash: { USD: '2000' } });
  await brolga.setFaults({ broker: 'down' });
  return { email, password, id: (await order({ symbol: 'VOO', qty: '2' })).id };
}

async function enrolPhone({ brolga, investor: { email, password } }) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const session = accepted(await brolga.anonymous.post('/auth/sign-in', { email, password }));
  const public_key = publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
  accepted(await brolga.client(session.access_token).post('/me/device-keys', { password, public_key }));
  return { refreshToken: session.refresh_token, key: privateKey.export({ format: 'jwk' }) };
}

/** Four years of one investor's trades in a sandbox that starts on `FIRST_DAY`, broken off in the middle of everything. */
export async function tradeForYears(brolga) {
  const counter = await openCounter(brolga);
  const { investor, operate, trade } = counter;
  await gatherParcels(counter);
  const plans = await startPlans(counter);
  const dates = { ex_date: '2027-02-26', pay_date: '2027-03-04' };
  await operate('dividend', { symbol: 'CBA.AX', amount: '2.80', franked_pct: '100', ...dates });
  await operate('split', { symbol: 'MSFT', to: '2', from: '1', date: '2027-03-08' });

  await brolga.setClock('2027-03-02T15:00:00Z');
  await trade('buy', '1', OPTION, '12');
  const transfers = await beginTransfers(counter);
  const orders = await leaveOrdersOpen(counter);
  const unsent = await leaveOrderUnsent(counter);
  return { investor, plans, transfers, orders, unsent, phone: await enrolPhone(counter) };
}
