import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { CURRENCIES, dec } from '#core/money';
import { callBack } from '../outside/cardScheme.js';

/** Asks as a customer who loses replies does: sometimes twice at once, and sometimes again with another amount. */
export async function ask({ api, random }, path, terms) {
  const body = { id: randomUUID(), ...terms };
  const replies = await Promise.all(Array.from({ length: random.pick([1, 1, 2]) }, () => api.post(path, body)));
  const made = replies.find(reply => reply.status < 300);
  if (made && random.chance(0.2)) {
    const changed = await api.post(path, { ...body, amount: dec(body.amount).plus(1).toFixed() });
    assert.equal(changed.body.code, 'id_in_use');
  }
  return made ?? replies[0];
}

async function convert(world, investor) {
  const { random, api, path } = investor;
  const currency = random.pick(CURRENCIES);
  const terms = { currency, amount: investor.someAmount(1).toFixed(), rate_token: investor.heldRate };
  if (random.chance(0.1)) {
    const { available } = (await api.get(`${path}/cash`)).body.items.find(cash => cash.currency === currency);
    Object.assign(terms, { everything: true, amount: available });
  }
  return ask(investor, `${path}/conversions`, terms);
}

/** The rate is used in the very next round, by when the market has moved. */
async function holdRate(world, investor) {
  const { rate_token: token } = (await investor.api.get(`${investor.path}/conversion-rate`)).body;
  investor.nextStep = ['convert at a held rate', () => convert(world, { ...investor, heldRate: token })];
}

export async function withdraw(world, investor) {
  const { random, bankAccounts, approval } = investor;
  const terms = { bank_account_id: random.pick(bankAccounts).id, amount: investor.someAmount().toFixed(), approval };
  const reply = await ask(investor, `${investor.path}/withdrawals`, terms);
  if (reply.status < 300) investor.withdrawals.push(reply.body);
  return reply;
}

async function cancelWithdrawal(world, { api, withdrawals }) {
  if (withdrawals.length === 0) return undefined;
  const reply = await api.post(`/transfers/${withdrawals.at(-1).id}/cancel`);
  if (reply.status < 300) withdrawals.pop();
  return reply;
}

async function payByCard(world, investor) {
  const { random, card } = investor;
  const terms = { currency: random.pick(CURRENCIES), amount: random.pick(['50', '2000', '30000']) };
  const reply = await ask(investor, `${investor.path}/card-deposits`, terms);
  if (reply.status >= 300) return reply;
  card.charge(reply.body, random.chance(0.9));
  return random.chance(0.6) ? callBack(investor, card.charges.at(-1)) : reply;
}

async function chargeBack(world, investor) {
  const charge = investor.card.charges.find(each => each.stands);
  if (!charge) return undefined;
  charge.stands = false;
  investor.mayOwe = true;
  await world.operate('reverse-deposit', { id: charge.id });
  return callBack(investor, charge);
}

function repeatCallback(world, investor) {
  const charge = investor.random.pick(investor.card.charges);
  return charge && callBack(investor, charge);
}

const bankOf = (world, { random }) => world.banks[random.pick(CURRENCIES)];

export const CASH_STEPS = {
  convert: [4, convert],
  'hold a rate': [1, holdRate],
  deposit: [4, (world, investor) => bankOf(world, investor).receive(investor, investor.random.pick([500, 500, 3000]))],
  'recall a deposit': [0.3, (world, investor) => bankOf(world, investor).recall(investor)],
  withdraw: [2.5, withdraw],
  'cancel a withdrawal': [0.7, cancelWithdrawal],
  'pay by card': [2.5, payByCard],
  'repeat a callback': [1.5, repeatCallback],
  'charge back': [1, chargeBack],
  unrestrict: [
    2,
    (world, { account }) =>
      world.ctx().books.run({ account, decide: book => void book.update('accounts', account, { state: 'active' }) }),
  ],
};
