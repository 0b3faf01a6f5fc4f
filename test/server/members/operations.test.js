import { expect, it } from 'vitest';
import { DECLARATIONS } from '#core/crypto/declarations';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { join, otherOfficer, sharedFund } from '../../support/members.js';
import { accepted } from '../../support/sandbox.js';
import { AUD_BANK, brolga, customer, openBackOffice, operate, reviewer } from '../bank/backOffice.js';

openBackOffice();

const command = (name, input = {}) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const refusalOf = (...request) => command(...request).catch(error => error.code);

it("shows a reviewer an account's members, and each account that a customer is a member of", async () => {
  const { owner, trustee, id } = await sharedFund(brolga);
  const viewer = await join(owner, await brolga.investor(), 'view');
  const { accounts } = accepted(await reviewer.get(`/console/customers/${viewer.user_id}`));
  const fund = accounts.find(account => account.id === id);
  expect(fund.role).toBe('view');
  expect(Object.fromEntries(fund.members.map(({ email, role }) => [email, role]))).toEqual({
    [owner.email]: 'admin',
    [trustee.email]: 'admin',
    [viewer.email]: 'view',
  });
});

it('names the admin who made a declaration, even once they have gone', async () => {
  const owner = await brolga.investor({ account_type: 'smsf' });
  const trustee = await join(owner, await otherOfficer(brolga, { crypto: true }), 'admin');
  const declared = Object.keys(DECLARATIONS.smsf);
  accepted(await trustee.post(`/accounts/${owner.account_id}/crypto/enable`, { declared }));
  const { declarations } = await brolga.ctx.crypto.permissionsOf(owner.account_id);
  expect(declarations).toMatchObject([{ declarant: PEOPLE.daniel.legal_name }]);

  accepted(await trustee.put(`/accounts/${owner.account_id}/held-elsewhere`, { coins: [], other_assets_aud: '100' }));
  accepted(await trustee.post('/me/deletion-request', { approval: trustee.approval }));
  await command('complete-deletion', { user_id: trustee.user_id });
  const kept = await brolga.ctx.db.models.HeldElsewhere.findAll({ raw: true });
  expect(kept).toMatchObject([{ declarant: PEOPLE.daniel.legal_name }]);
});

it('pays nothing to a bank account that is being checked again, and gives the cash back if it fails', async () => {
  const sam = await customer({ AUD: '100' });
  const withdraw = await sam.verifiedBank(AUD_BANK);
  const [{ id }] = (await sam.read('/bank-accounts')).items;
  const recheck = () => brolga.ctx.hooks.onHolderChanged({ id: sam.account_id, user_id: sam.user_id });
  const makeBatch = () => command('batch-payments', { currency: 'AUD' });
  const download = ({ subject }) => reviewer.get(`/console/payment-batches/${subject}/file`);

  await withdraw({ amount: '10' });
  await recheck();
  await expect(makeBatch()).rejects.toMatchObject({ code: 'nothing_waiting' });
  expect(accepted(await reviewer.get('/console/withdrawals')).items).toMatchObject([{ is_bank_unverified: true }]);
  await operate('verify-bank-account', { id });
  const batch = await makeBatch();

  await recheck();
  expect((await download(batch)).status).toBeGreaterThanOrEqual(400);
  await operate('reject-bank-account', { id, reason: 'other_name' });
  expect(await sam.balance('AUD')).toMatchObject({ available: '100.00', held: '0.00' });
});

it('repeats a removal, a change of address and a closure, only after a restore and only by command', async () => {
  const { owner, trustee, id, path } = await sharedFund(brolga, { cash: {} });
  const repeats = {
    'remove-member': { account_id: id, email: owner.email },
    'close-account': { account_id: id },
    'move-login': { email: owner.email, new_email: 'moved@example.com' },
  };
  for (const request of Object.entries(repeats)) expect(await refusalOf(...request)).toBe('not_on_hold');
  const funded = await customer({ AUD: '1' });
  const { message } = await command('hold-after-restore');
  expect(await refusalOf('close-account', { account_id: funded.account_id })).toBe('holdings_remain');
  expect(await refusalOf('move-login', { email: owner.email, new_email: funded.email })).toBe('already_registered');

  for (const [name, input] of Object.entries(repeats)) {
    expect(message).toContain(name);
    expect((await reviewer.run(name, input)).status).toBe(404);
    await command(name, input);
  }
  expect(accepted(await trustee.get(path))).toMatchObject({
    user_id: trustee.user_id,
    is_shared: false,
    state: 'closed',
  });
  expect((await owner.get('/me')).status).toBe(401);
  expect((await brolga.ctx.auth.findUser('moved@example.com')).id).toBe(owner.user_id);
});
