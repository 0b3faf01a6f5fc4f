import { afterAll, beforeAll, expect, it } from 'vitest';
import { BANK_ACCOUNT } from '../../support/belongings.js';
import { codeOf, itemsAt, sharedFund } from '../../support/members.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
beforeAll(async () => void (brolga = await startTestSandbox()));
afterAll(() => brolga.close());

const operate = (name, input = {}) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const approve = (admin, { id }) => admin.post(`/second-approvals/${id}/approve`, { approval: admin.approval });
const decline = (admin, { id }) => admin.post(`/second-approvals/${id}/decline`);

async function fundWithBank() {
  const fund = await sharedFund(brolga);
  const { owner, trustee, path } = fund;
  const bank = accepted(await owner.post(`${path}/bank-accounts`, { ...BANK_ACCOUNT, approval: owner.approval }));
  await expect(operate('verify-bank-account', { id: bank.id })).rejects.toMatchObject({ code: 'awaits_approval' });
  accepted(await approve(trustee, bank));
  await operate('verify-bank-account', { id: bank.id });
  return {
    ...fund,
    withdraw: async ({ post, approval } = owner) =>
      accepted(await post(`${path}/withdrawals`, { bank_account_id: bank.id, amount: '100', approval })),
    cash: async () => (await itemsAt(owner, `${path}/cash`))[0],
    read: async ({ id }) => accepted(await owner.get(`/transfers/${id}`)),
  };
}
const UNTOUCHED = { available: '5000.00', held: '0.00' };

it('holds a withdrawal, and pays it only once the other admin has approved', async () => {
  const { owner, trustee, path, withdraw, cash } = await fundWithBank();
  const transfer = await withdraw();
  expect(transfer).toMatchObject({ status: 'pending', awaits_approval: true, approved_by: owner.user_id });
  expect(await cash()).toMatchObject({ available: '4900.00', held: '100.00' });
  expect((await itemsAt(trustee, '/notifications'))[0]).toMatchObject({ kind: 'approval_needed' });
  await expect(operate('batch-payments', { currency: 'AUD' })).rejects.toMatchObject({ code: 'nothing_waiting' });

  expect(await codeOf(approve(owner, transfer))).toBe('not_permitted');
  expect(await codeOf(approve({ ...trustee, approval: owner.approval }, transfer))).toBe('approval_failed');
  for (const reply of await Promise.all([approve(trustee, transfer), approve(trustee, transfer)]))
    expect(reply.body).toMatchObject({ status: 'approved', decided_by_name: 'Daniel Okafor' });
  expect(await codeOf(decline(trustee, transfer))).toBe('already_decided');

  await operate('complete-batch', { id: (await operate('batch-payments', { currency: 'AUD' })).subject });
  expect(await cash()).toMatchObject({ available: '4900.00', held: '0.00' });
  expect(await itemsAt(owner, `${path}/second-approvals?status=pending`)).toEqual([]);
});

it('gives the cash back once, however a waiting withdrawal ends', async () => {
  const { owner, trustee, id, withdraw, cash, read } = await fundWithBank();
  const cancel = transfer => owner.post(`/transfers/${transfer.id}/cancel`);
  const endings = [
    transfer => decline(owner, transfer),
    transfer => decline(trustee, transfer),
    cancel,
    transfer => Promise.all([decline(owner, transfer), cancel(transfer), decline(trustee, transfer)]),
    async () =>
      brolga.ctx.members.remove(await brolga.ctx.db.models.Account.findByPk(id, { raw: true }), trustee.user_id),
  ];
  for (const end of endings) {
    const transfer = await withdraw(trustee);
    await end(transfer);
    expect(await codeOf(approve(owner, transfer))).toBe('already_decided');
    expect(await read(transfer)).toMatchObject({ status: 'failed', awaits_approval: false });
    expect(await cash()).toMatchObject(UNTOUCHED);
  }
  expect(await withdraw()).toMatchObject({ awaits_approval: false });
});

it('lets one answer count when an approval races a cancellation', async () => {
  const { owner, trustee, withdraw, cash, read } = await fundWithBank();
  const transfer = await withdraw();
  const [approval, cancellation] = await Promise.all([approve(trustee, transfer), decline(owner, transfer)]);
  expect([approval.status, cancellation.status].sort()).toEqual([200, 422]);
  const expected = approval.status === 200 ? ['pending', '100.00'] : ['failed', '0.00'];
  expect([(await read(transfer)).status, (await cash()).held]).toEqual(expected);
});

it('never lets a request through because its approver has gone', async () => {
  const { owner, trustee, path, withdraw, cash, read } = await fundWithBank();
  const transfer = await withdraw();
  const other = { ...BANK_ACCOUNT, number: '87654321', approval: owner.approval };
  expect(accepted(await owner.post(`${path}/bank-accounts`, other)).awaits_approval).toBe(true);
  expect(accepted(await trustee.delete(`${path}/membership`)).awaits_approval).toBe(true);
  accepted(await approve(owner, (await itemsAt(owner, `${path}/second-approvals`))[0]));

  expect((await read(transfer)).failure_reason).toContain('admins changed');
  expect(await cash()).toMatchObject(UNTOUCHED);
  expect(await itemsAt(owner, `${path}/bank-accounts`)).toMatchObject([{ status: 'verified' }]);
});

it('lets a request lapse after seven days, and leaves the books whole', async () => {
  const { trustee, withdraw, cash, read } = await fundWithBank();
  const transfer = await withdraw();
  await brolga.setClock('2027-03-09T16:00:00Z');
  expect((await read(transfer)).failure_reason).toContain('within 7 days');
  expect(await codeOf(approve(trustee, transfer))).toBe('already_decided');
  expect(await cash()).toMatchObject(UNTOUCHED);
  expect(await operate('audit')).toMatchObject({ ok: true });
});

it('surrenders a holding only once the other admin has approved', async () => {
  const { owner, trustee, path } = await sharedFund(brolga);
  const holding = { symbol: 'QQQ', qty: '1' };
  await owner.order(holding);
  await operate('delist', { symbol: holding.symbol });
  for (const admin of [owner, trustee])
    accepted(await admin.post(`${path}/surrenders`, { ...holding, approval: admin.approval }));
  expect(await itemsAt(owner, `${path}/positions`)).toHaveLength(1);
  expect(accepted(await owner.get('/me/deletion-request')).unsellable[0].reason).toContain('second admin');

  const [request, ...others] = await itemsAt(trustee, `${path}/second-approvals`);
  expect([others, await codeOf(approve(owner, request))]).toEqual([[], 'not_permitted']);
  accepted(await approve(trustee, request));
  expect(await itemsAt(owner, `${path}/positions`)).toEqual([]);
});
