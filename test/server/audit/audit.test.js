import { afterAll, beforeAll, expect, it } from 'vitest';
import { audit, auditChecks } from '../../../server/src/office/system/audit.js';
import { importStatements, payWithdrawals } from '../../simulation/backOffice.js';
import { createWorld } from '../../simulation/world.js';
import { accepted } from '../../support/sandbox.js';

const copyOf = (table, changes, where) =>
  `INSERT INTO ${table} SELECT (jsonb_populate_record(${table}, jsonb_build_object(${changes}))).* FROM ${table} WHERE ${where} LIMIT 1`;
const newEntry = (where, changes = "'description', 'Copy'") =>
  copyOf('ledger_entries', `'id', 9999, ${changes}`, where);
const NEW_ID = "'id', gen_random_uuid()";

const DAMAGE = [
  ['balances follow from the ledger', 'UPDATE cash_balances SET available = available + 0.01'],
  ['each entry carries on the running balance', newEntry("kind = 'trade'")],
  ['every entry has a record behind it', newEntry("kind = 'deposit'", "'ref_id', null")],
  ['every entry has a record behind it', "DELETE FROM transfers WHERE kind = 'fx'"],
  ['every entry has a record behind it', 'DELETE FROM income'],
  ['everything held is held for something', 'UPDATE cash_balances SET available = available - 1, held = held + 1'],
  ['positions are their parcels', 'UPDATE parcels SET qty = qty + 1'],
  ['positions follow from their movements', "UPDATE movements SET qty = qty + 1 WHERE kind = 'acquire'"],
  ['every dollar of cost is in a parcel or a gain', 'UPDATE parcels SET cost_aud = cost_aud + 0.01'],
  ['a balance below zero is a recorded debt', 'UPDATE cash_balances SET available = -1'],
  ['paper and real money stay apart', "UPDATE accounts SET type = 'paper'"],

  ['an order holds what it still needs', 'UPDATE orders SET held = 1'],
  ["an order's units are its fills'", 'UPDATE fills SET qty = qty + 1'],
  ["an order's total is its fills'", 'UPDATE fills SET pay_total = pay_total + 0.01'],
  ['the ledger took what each order was charged', newEntry("kind = 'brokerage'")],
  ["an order's parts add up", 'UPDATE orders SET brokerage = 0'],

  ['the ledger moved what each transfer says', "UPDATE transfers SET status = 'failed' WHERE kind = 'deposit'"],
  ['the ledger moved what each transfer says', "UPDATE transfers SET amount = amount + 0.01 WHERE kind = 'withdraw'"],
  ['the ledger moved what each transfer says', "UPDATE transfers SET fee = 0 WHERE kind = 'fx'"],
  ['a conversion gives what its rate does', "UPDATE transfers SET fx_rate = 0.64 WHERE kind = 'fx'"],
  ['each bank deposit is a line of a statement', "UPDATE bank_credits SET status = 'dismissed'"],
  ['a deposit is credited only once', newEntry("kind = 'deposit'")],
  ['yield paid is in the ledger', newEntry("kind = 'deposit'", "'kind', 'yield', 'contra', 'yield', 'ref_id', null")],

  ['each network fee was disposed of once', "UPDATE movements SET cause = 'network_fee' WHERE kind = 'acquire'"],
  ['the ledger paid each item of income', newEntry("kind = 'dividend'")],
  ['the ledger paid each item of income', 'UPDATE income SET withheld = 0'],
  ['income follows from its action', `UPDATE corporate_actions SET terms = terms || '{"amount": "22.5"}'`],
  ['income follows from its action', "UPDATE corporate_actions SET reversal_reason = 'Wrong', reversed_at = now()"],
  ['every unit held was paid for once', 'DELETE FROM income'],
  ['every unit held was paid for once', copyOf('income', NEW_ID, 'true')],
  ['every holding was split once', "DELETE FROM movements WHERE kind = 'split'"],
  ['every holding was split once', copyOf('movements', NEW_ID, "kind = 'split'")],
  ['a split rescales by its ratio', "UPDATE movements SET qty = qty * 2 WHERE kind = 'split'"],
  ['units that were paid out got their price', `UPDATE corporate_actions SET terms = terms || '{"price": "9"}'`],
  ['every holding got what its capital action gives', "DELETE FROM movements WHERE cause = 'demerger'"],
  ['a reversed action has left nothing behind', 'UPDATE corporate_actions SET reversed_at = now()'],

  ['a stop holds what it may still sell', 'UPDATE stops SET qty = qty + 1'],
  [
    'a stop fires once, and has one sale open at most',
    "UPDATE orders SET side = 'sell', source_id = (SELECT id FROM stops)",
  ],
  ['a trail keeps its high', 'DELETE FROM trail_highs'],
  ['each holding transfer moved its units once', 'UPDATE holding_transfers SET qty = qty + 1'],
  ['arriving units cost what their holder said', "UPDATE movements SET amount_aud = 1 WHERE kind = 'transfer_in'"],
  ['paid direct debits are in the ledger', "UPDATE direct_debits SET status = 'paid'"],
  ['each direct debit was allowed by its request', 'UPDATE direct_debits SET amount = amount + 1, sent_at = now()'],
  [
    'approved goodwill credits are in the ledger',
    `INSERT INTO goodwill_credits (id, account_id, currency, amount, status, proposed_by, proposed_at, decided_by)
     SELECT gen_random_uuid(), id, 'AUD', 5, 'paid', 'rita', now(), 'sam' FROM accounts`,
  ],
];

let world;
let investor;

beforeAll(async () => {
  world = await createWorld(1, 1);
  [investor] = world.investors;
  const { api, path, approval, bankAccounts, venue } = investor;
  const skipTo = instant => world.clock.advance(Date.parse(instant) - world.clock.now());

  skipTo('2027-03-03T11:00+11:00');
  world.publishPrices();
  world.banks.AUD.receive(investor, 1000);
  await importStatements(world);
  accepted(await api.post(`${path}/conversions`, { currency: 'AUD', amount: '100' }));
  const withdrawal = { bank_account_id: bankAccounts[0].id, amount: '50', approval };
  investor.withdrawals.push(accepted(await api.post(`${path}/withdrawals`, withdrawal)));
  await payWithdrawals(world);

  const draft = accepted(
    await api.post(`${path}/orders`, { symbol: 'BHP.AX', side: 'buy', type: 'market', qty: '101' }),
  );
  accepted(await api.post(`/orders/${draft.id}/submit`, { approval }));
  await world.runJobs();
  const [order] = venue.openOrders();
  while (!order.ending) venue.trade(order, world.quotes.get('BHP.AX'));
  await world.hearAll([investor]);

  skipTo('2027-03-04T11:00+11:00');
  await world.operate('split', { symbol: 'BHP.AX', to: 3, from: 2 });
  skipTo('2027-03-05T11:00+11:00');
  await world.operate('dividend', { symbol: 'BHP.AX', amount: '0.1', ex_date: '2027-03-05' });
  await world.operate('demerge', { symbol: 'BHP.AX', new_symbol: 'KID.AX', to: 1, from: 4, cost_pct: '10' });

  const make = async (things, body) => accepted(await api.post(`${path}/${things}`, { ...body, approval }));
  await world.publishPrices();
  const parcels = [{ acquired_on: '2020-01-02', qty: '2', cost_aud: '900' }];
  const counterparty = { name: 'Other Broker', reference: '12345678' };
  const arrival = await make('holding-transfers', { direction: 'in', symbol: 'VOO', qty: '2', counterparty, parcels });
  await world.operate('complete-holding-transfer', { id: arrival.id });
  await make('stops', { symbol: 'VOO', qty: '1', trail_pct: '5' });
  const terms = { amount: '100', frequency: 'weekly' };
  const legs = [{ symbol: 'BHP.AX', pct: '100' }];
  const plan = await make('plans', { ...terms, legs, currency: 'AUD', start_date: '2027-03-08' });
  accepted(await api.put(`/plans/${plan.id}/debit`, { ...terms, bank_account_id: bankAccounts[0].id, approval }));
  await world.ctx().jobs.step('review_debits');
});
afterAll(() => world.close());

/** Gives what `look` finds after the damage, which is then undone. */
function afterDamage(sql, look) {
  const { db } = world.ctx();
  const damageAndLook = async () => {
    await db.query(sql);
    throw Object.assign(new Error('Roll back'), { found: await look() });
  };
  return db.transaction(damageAndLook).catch(error => error.found ?? Promise.reject(error));
}

it('passes sound books', async () => {
  expect(await world.operate('audit')).toMatchObject({
    ok: true,
    message: expect.stringContaining('The books balance'),
  });
});

it.each(DAMAGE)('checks that %s (%#)', async (check, sql) => {
  const { problems } = await afterDamage(sql, () => audit(world.ctx()));
  expect(problems).toContainEqual({ check, account_id: investor.account.id, problem: expect.any(String) });
});

it('has no check that no damage sets off', () => {
  expect(new Set(DAMAGE.map(([check]) => check))).toEqual(new Set(Object.keys(auditChecks(world.ctx()))));
});

it('fails as a command, naming the account', async () => {
  expect(await afterDamage(DAMAGE[0][1], () => world.operate('audit'))).toMatchObject({
    ok: false,
    message: expect.stringContaining(`Account ${investor.account.id}: AUD: the balance is`),
  });
});
