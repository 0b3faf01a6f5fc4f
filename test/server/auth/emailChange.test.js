import { afterAll, beforeAll, expect, test } from 'vitest';
import { approvalSubject } from '#core/approvalSubject';
import { BANK_ACCOUNT, MOVE_IN } from '../../support/belongings.js';
import { codeOf, invite, itemsAt, join, otherOfficer, sharedFund } from '../../support/members.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { askToMove, changeEmail, codeFor, NEW_PASSWORD, newAddress, reset, signIn, subjectsTo } from './logins.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
});
afterAll(() => brolga.close());

test('a login moves on an approval and the code from its new address, and the old one is told', async () => {
  const ann = await brolga.investor();
  const approval = { method: 'password', password: 'not the password' };
  expect(await codeOf(ann.post('/me/email/codes', { email: newAddress(), approval }))).toBe('approval_failed');

  const { code } = await askToMove(brolga, ann, 'Wetlander@Example.com');
  const email = 'wetlander@example.com';
  expect(await ann.post('/me/email', { email: newAddress(), code })).toMatchObject({
    status: 422,
    body: { code: 'wrong_code' },
  });
  for (let sent = 0; sent < 2; sent += 1)
    expect(accepted(await ann.post('/me/email', { email, code })).email).toBe(email);

  expect(await brolga.mail(ann.email)).toMatchObject([{ text: expect.stringContaining('moved to w***@example.com') }]);
  expect([(await signIn(brolga, ann)).status, (await signIn(brolga, { ...ann, email })).status]).toEqual([401, 200]);
  const reviewer = await signedInReviewer(brolga);
  expect(await itemsAt(reviewer, '/console/customers?q=wetland')).toMatchObject([{ email }]);
});

test('an address that has a login answers like any other, and gets no code', async () => {
  const [ann, bob] = [await brolga.investor(), await brolga.investor()];
  const answersFor = async email => [
    (await ann.post('/me/email/codes', { email, approval: ann.approval })).body,
    (await ann.post('/me/email', { email, code: '000000' })).body,
  ];
  expect(await answersFor(bob.email)).toEqual(await answersFor(newAddress()));
  expect(await subjectsTo(brolga, bob.email)).toEqual(['This address already has a Brolga login']);

  const change = await askToMove(brolga, ann);
  await brolga.sandbox.investor({ email: change.email });
  expect(await codeOf(ann.post('/me/email', change))).toBe('wrong_code');
});

test('only the sign-in that approved a change can finish it', async () => {
  const ann = await brolga.investor();
  const change = await askToMove(brolga, ann);
  const elsewhere = brolga.client(accepted(await signIn(brolga, ann)).access_token);
  for (const other of [elsewhere, await brolga.investor()])
    expect(await codeOf(other.post('/me/email', change))).toBe('wrong_code');
});

test('the codes and invitations in the old mailbox stop working', async () => {
  const [ann, admin] = [await brolga.investor(), await brolga.investor()];
  const { email } = ann;
  const invitation = accepted(await invite(admin, ann, 'view'));
  const [code, resetCode] = [await codeFor(brolga, email, 'sign_in'), await codeFor(brolga, email, 'reset')];
  await changeEmail(brolga, ann);

  expect(await codeOf(signIn(brolga, { email }, { code }))).toBe('wrong_code');
  expect(await codeOf(reset(brolga, email, { code: resetCode }))).toBe('wrong_code');
  const signUp = { email, password: NEW_PASSWORD, code: await codeFor(brolga, email, 'sign_up') };
  const successor = brolga.client(accepted(await brolga.anonymous.post('/auth/sign-up', signUp)).access_token);
  expect((await successor.post(`/invitations/${invitation.id}/accept`)).status).toBe(404);
});

test("a trustee's notices follow them to the new address", async () => {
  const owner = await brolga.investor({ account_type: 'smsf' });
  const [{ email: onRecord }] = await brolga.ctx.onboarding.otherOfficers({ id: owner.account_id });
  const email = await changeEmail(brolga, await join(owner, await otherOfficer(brolga, { email: onRecord }), 'admin'));
  const count = async () => [(await brolga.mail(onRecord)).length, (await brolga.mail(email)).length];
  const [old, fresh] = await count();
  accepted(
    await owner.post(`/accounts/${owner.account_id}/bank-accounts`, { ...BANK_ACCOUNT, approval: owner.approval }),
  );
  expect(await count()).toEqual([old, fresh + 1]);
});

const CHANGES = {
  'a change of e-mail': async investor => (await changeEmail(brolga, investor)) && investor,
  'a password reset': async ({ email, password }) =>
    brolga.client(accepted(await reset(brolga, email, { password })).access_token),
};

test.each(Object.keys(CHANGES))('for 24 hours after %s nothing leaves, and the rest carries on', async name => {
  const { owner, trustee, path } = await sharedFund(brolga);
  const { id } = accepted(await trustee.post(`${path}/bank-accounts`, { ...BANK_ACCOUNT, approval: trustee.approval }));
  const client = await CHANGES[name](owner);
  const send = (to, body) => client.post(to, { ...body, approval: owner.approval });
  const waysOut = [
    [`${path}/withdrawals`, { bank_account_id: id, amount: '10' }],
    [`${path}/bank-accounts`, { ...BANK_ACCOUNT, number: '87654321' }],
    [`${path}/holding-transfers`, { direction: 'out', symbol: 'MSFT', qty: '1', counterparty: MOVE_IN.counterparty }],
    [`${path}/surrenders`, { symbol: 'MSFT', qty: '1' }],
    [`${path}/members`, { email: newAddress(), role: 'view' }],
    [`/second-approvals/${id}/approve`],
    ['/me/email/codes', { email: newAddress() }],
    ['/me/authenticator/key'],
  ];
  async function heldAfter(hours) {
    await brolga.setClock(brolga.ctx.clock.now().getTime() + hours * 3600_000);
    const codes = await Promise.all(waysOut.map(request => codeOf(send(...request))));
    return codes.map(code => code === 'recent_password_reset');
  }

  accepted(await send(`${path}/holding-transfers`, MOVE_IN));
  const draft = accepted(await client.post(`${path}/orders`, { symbol: 'VOO', side: 'buy', type: 'market', qty: '1' }));
  accepted(await send(`/orders/${draft.id}/submit`, { acknowledged: draft.warnings.map(warning => warning.code) }));
  const unheardOf = {
    user: { id: owner.user_id },
    session: {},
    approval: owner.approval,
    subject: approvalSubject('new_way_out'),
  };
  await expect(brolga.ctx.approvals.verify(unheardOf)).rejects.toMatchObject({ code: 'recent_password_reset' });
  expect(await heldAfter(23.9)).toEqual(waysOut.map(() => true));
  expect(await heldAfter(0.2)).toEqual(waysOut.map(() => false));
});
