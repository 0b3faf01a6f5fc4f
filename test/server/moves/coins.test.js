import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS, sydneyDate } from '#core/calendar/dates';
import { holdingsStatement } from '../../../dev/statements/write.js';
import { WALLET } from '../../support/belongings.js';
import { join, otherOfficer } from '../../support/members.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, customer, openBackOffice, reviewer, wait } from '../bank/backOffice.js';

openBackOffice();
const pinPrices = async () => {
  await brolga.pin('AUDUSD', '0.5');
  await brolga.pin('BTC-USD', '2500');
};
beforeAll(pinPrices);

const DEPOSIT_ADDRESS = '1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa';
const PARCELS = [{ acquired_on: '2020-03-02', qty: '1', cost_aud: '2000' }];

const run = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const complete = ({ id }, reported) => run('complete-holding-transfer', { id, tx: randomUUID(), ...reported });
const positionOf = async owner => (await owner.read('/positions')).items[0];
const moveOf = async (owner, { id }) => accepted(await owner.get(`/moves/${id}`));

async function fund(request) {
  const owner = await customer(undefined, { account_type: 'smsf', crypto: true, ...request });
  const wallet = await owner.send('/wallets', WALLET);
  const ask = (direction, more) =>
    owner.send('/holding-transfers', { direction, wallet_id: wallet.id, symbol: 'BTC-USD', qty: '1', ...more });
  return { ...owner, wallet, ask };
}

describe('coins coming in', () => {
  it('come only from a declared wallet of the same account, over a network that carries them', async () => {
    const [ann, off] = [await fund(), await fund({ crypto: false })];
    expect(ann.wallet.declaration).toContain("the fund's own");
    expect((await ann.send('/wallets', { ...WALLET, is_own: false })).code).toBe('invalid_request');
    expect((await ann.send('/wallets', { ...WALLET, network: 'ethereum' })).code).toBe('invalid_address');
    expect((await off.ask('in')).code).toBe('disclosure_required');
    expect((await ann.ask('in', { wallet_id: off.wallet.id })).code).toBe('not_found');
    expect((await ann.ask('in', { symbol: 'ETH-USD' })).message).toBe('ETH does not move over Bitcoin');
    expect((await ann.ask('in', { symbol: 'AAPL' })).message).toContain('is of one coin');
    expect((await ann.ask('in', { wallet_id: undefined })).message).toContain('wallet_id');
  });

  it('go to an address that operations give, and are booked once, in the quantity that arrived', async () => {
    const ann = await fund();
    const [short, over] = [await ann.ask('in', { parcels: PARCELS }), await ann.ask('in', { parcels: PARCELS })];
    const lodge = address => run('lodge-move', { id: short.id, address });
    await expect(lodge()).rejects.toThrow('deposit address');
    await expect(lodge(`${DEPOSIT_ADDRESS}b`)).rejects.toThrow('not an address on Bitcoin');
    await expect(lodge(WALLET.address)).rejects.toThrow("customer's own");
    await lodge(DEPOSIT_ADDRESS);
    expect((await moveOf(ann, short)).send_to).toEqual({ address: DEPOSIT_ADDRESS, memo: null });
    expect((await reviewer.get(`/console/moves/${short.id}/form`)).body.subarray(0, 4).toString()).toBe('%PDF');

    await expect(complete(short)).rejects.toThrow('quantity that arrived');
    await complete(short, { qty: '0.9', tx: 'ab'.repeat(32) });
    await expect(complete(over, { qty: '0.9', tx: 'AB'.repeat(32) })).rejects.toThrow('already been credited');
    await complete(over, { qty: '1.25' });
    expect((await ann.read('/holding-transfers')).items).toMatchObject([
      { requested_qty: '1', lacks_costs: true, parcels: [{ cost_aud: '2000.00' }, { qty: '0.25', cost_aud: null }] },
      { requested_qty: '1', lacks_costs: false, parcels: [{ qty: '0.9', cost_aud: '1800.00' }] },
    ]);
    expect((await positionOf(ann)).qty).toBe('2.15');
    expect((await ann.read('/crypto')).cost_aud).toBeNull();
  });

  it('get their costs back when a mistyped quantity is undone', async () => {
    const ann = await fund();
    const [transfer, tx] = [await ann.ask('in', { parcels: PARCELS }), randomUUID()];
    await complete(transfer, { qty: '0.1', tx });
    await run('reopen-holding-transfer', { id: transfer.id, reason: 'We mistyped the quantity.' });
    await complete(transfer, { qty: '1', tx });
    expect((await moveOf(ann, transfer)).holdings).toMatchObject([{ qty: '1', parcels: [{ cost_aud: '2000.00' }] }]);
    expect((await positionOf(ann)).qty).toBe('1');
  });
});

describe('coins going out', () => {
  let ann, bob, trustee;
  beforeAll(async () => {
    [ann, bob] = [await fund(), await fund()];
    trustee = await join(bob, await otherOfficer(brolga), 'admin');
    for (const owner of [ann, bob]) await complete(await owner.ask('in', { parcels: PARCELS }), { qty: '1' });
  });

  it('wait 24 hours for a new address, of which every trustee is told', async () => {
    await brolga.settle();
    for (const email of [ann.email, `officer.${ann.email}`])
      expect((await brolga.mail(email)).map(mail => mail.text).join()).toContain(WALLET.address);
    await wait(DAY_MS - 600_000);
    expect((await ann.ask('out')).code).toBe('new_address');
    expect(await ann.send('/wallets', WALLET)).toEqual(ann.wallet);
    await wait(600_000);
    await pinPrices();
    expect((await ann.read('/wallets')).items).toMatchObject([{ is_waiting: false }]);
  });

  it('dispose of the network fee, which is a cost in returns and is explained everywhere', async () => {
    const transfer = await ann.ask('out');
    await expect(complete(transfer, { fee: '1' })).rejects.toThrow('less than 1');
    await complete(transfer, { fee: '0.1' });
    await run('reopen-holding-transfer', { id: transfer.id, reason: 'We mistyped the fee.' });
    expect(await positionOf(ann)).toMatchObject({ qty: '1', held_qty: '1' });
    await complete(transfer, { fee: '0.01' });
    expect((await moveOf(ann, transfer)).holdings).toMatchObject([
      { qty: '0.99', network_fee: '0.01', parcels: [{ acquired_on: '2020-03-02', cost_aud: '1980.00' }] },
    ]);
    expect((await ann.read('/reports/capital-gains?year=2027')).disposals).toMatchObject([
      { qty: '0.01', proceeds_aud: '50.00', gain_aud: '30.00' },
    ]);
    const today = sydneyDate(brolga.ctx.clock.now());
    expect(await ann.read(`/performance?from=2027-03-01&to=${today}`)).toMatchObject({
      net_deposits: '50.00',
      gain: '-50.00',
      parts: { price: '0.00', currency: '0.00', fees: '-50.00' },
    });
    expect(await ann.read('/reports/year-end?year=2027')).toMatchObject({
      is_reconciled: true,
      units: [{ moved_in: '1', moved_out: '-0.99', other: '-0.01', closing: '0' }],
    });
    expect(JSON.stringify(await ann.read('/activity'))).toMatch(/Network fee of 0.01 BTC.*Transferred out 0.99 BTC/);
    const statement = await holdingsStatement(brolga.sandbox, { venue: 'crypto_provider' });
    expect(statement).toContain(`${bob.account_id},BTC,1`);
    expect(statement).not.toContain(`${ann.account_id},BTC,0.01`);
  });

  it('need a second admin, and stop when their address is removed', async () => {
    const [approved, stopped] = [await bob.ask('out', { qty: '0.25' }), await bob.ask('out', { qty: '0.5' })];
    await expect(complete(approved, { fee: '0' })).rejects.toThrow('second admin');
    accepted(await trustee.post(`/second-approvals/${approved.id}/approve`, { approval: trustee.approval }));
    await run('lodge-move', { id: approved.id });

    accepted(await trustee.delete(`/wallets/${bob.wallet.id}`));
    expect((await moveOf(bob, stopped)).holdings[0].failure_reason).toBe('Its address was removed.');
    expect((await bob.ask('out', { qty: '0.1' })).message).toContain('has been removed');
    await complete(approved, { fee: '0' });
    expect(await positionOf(bob)).toMatchObject({ qty: '0.75', held_qty: '0' });
  });

  it('cannot go to an address that a removed admin declared', async () => {
    const path = `/accounts/${bob.account_id}`;
    accepted(await trustee.post(`${path}/wallets`, { ...WALLET, approval: trustee.approval }));
    accepted(await trustee.delete(`${path}/members/${trustee.user_id}`));
    const [removal] = (await bob.read('/second-approvals')).items;
    accepted(await bob.post(`/second-approvals/${removal.id}/approve`, { approval: bob.approval }));
    expect((await bob.read('/wallets')).items).toEqual([]);
  });

  it('cannot go to an address from before a restore, which may have been removed since', async () => {
    await complete(await ann.ask('in'), { qty: '1' });
    const { id } = await ann.ask('out');
    const { message } = await run('hold-after-restore', {});
    expect(message).toContain(`${id}  Transfer out of 1 BTC, not booked`);
    await run('release-hold', { confirm: true });
    expect((await ann.read('/wallets')).items).toEqual([]);
    await expect(run('lodge-move', { id })).rejects.toThrow('removed its address');
  });
});
