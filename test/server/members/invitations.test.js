import { afterAll, beforeAll, expect, it } from 'vitest';
import { mailedCode } from '../../support/mailedCode.js';
import { codeOf, invite, itemsAt, join, otherOfficer, sharedFund } from '../../support/members.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
beforeAll(async () => void (brolga = await startTestSandbox()));
afterAll(() => brolga.close());

async function signUp(email) {
  accepted(await brolga.anonymous.post('/auth/codes', { email, purpose: 'sign_up' }));
  const login = { email, password: 'seven brolgas dance at dawn', code: await mailedCode(brolga, email) };
  return { email, ...brolga.client(accepted(await brolga.anonymous.post('/auth/sign-up', login)).access_token) };
}
const accept = (person, { id }) => person.post(`/invitations/${id}/accept`);

it('lets an accountant with no login or identity check view, and never trade', async () => {
  const ann = await brolga.investor({ cash: { AUD: '700' } });
  const invitation = accepted(await invite(ann, { email: ' Books@Example.com' }, 'view'));
  expect((await brolga.mail('books@example.com'))[0].text).toMatch(/Sam Sample invited you to view.*\/invitations/s);

  const accountant = await signUp('books@example.com');
  expect(await itemsAt(accountant, '/me/invitations')).toMatchObject([{ id: invitation.id, obstacle: null }]);
  expect((await accountant.get(`/accounts/${ann.account_id}`)).status).toBe(404);
  expect((await accept(await brolga.investor(), invitation)).status).toBe(404);
  const replies = await Promise.all([accept(accountant, invitation), accept(accountant, invitation)]);
  expect(replies.map(reply => reply.body.role)).toEqual(['view', 'view']);
  expect(accepted(await accountant.get('/accounts'))).toMatchObject({
    items: [{ id: ann.account_id, role: 'view', name: 'Sam Sample', total_value: '700.00' }],
    real_total: '0.00',
  });
  expect((await itemsAt(ann, '/notifications')).map(({ kind }) => kind)).toEqual(['member_joined']);

  expect(await codeOf(invite(ann, accountant, 'trade'))).toBe('not_permitted');
  const fund = await brolga.investor({ account_type: 'smsf' });
  expect(await codeOf(accept(accountant, accepted(await invite(fund, accountant, 'trade'))))).toBe('identity_required');
});

it('counts an account in the total of those who trade it, and lets a role be raised', async () => {
  const fund = await brolga.investor({ account_type: 'trust', cash: { AUD: '700' } });
  const bob = await join(fund, await brolga.investor({ cash: { AUD: '20' } }), 'view');
  const total = async () => accepted(await bob.get('/accounts')).real_total;
  expect(await total()).toBe('20.00');
  await join(fund, bob, 'trade');
  expect(await total()).toBe('720.00');
  expect(await codeOf(invite(fund, bob, 'view'))).toBe('already_member');
  expect(await codeOf(invite(fund, fund, 'view'))).toBe('already_member');
});

it('makes admins only of officers on record, each once', async () => {
  const fund = await brolga.investor({ account_type: 'smsf' });
  expect(await codeOf(invite(fund, await brolga.investor(), 'admin'))).toBe('not_permitted');
  const impostor = await brolga.sandbox.investor({ email: `officer.${fund.email}` });
  expect(await codeOf(accept(impostor, accepted(await invite(fund, impostor, 'admin'))))).toBe('not_permitted');

  const logins = [await otherOfficer(brolga), await otherOfficer(brolga)];
  const invitations = await Promise.all(logins.map(async login => accepted(await invite(fund, login, 'admin'))));
  const replies = await Promise.all(logins.map((login, index) => accept(login, invitations[index])));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

it('ends an invitation that is withdrawn, declined, replaced, or made by an admin who has gone', async () => {
  const { owner, trustee, id, path } = await sharedFund(brolga);
  const bob = await brolga.investor();
  const endings = [
    invitation => owner.delete(`/invitations/${invitation.id}`),
    invitation => bob.post(`/invitations/${invitation.id}/decline`),
    () => invite(trustee, bob, 'view', id),
    async () =>
      brolga.ctx.members.remove(await brolga.ctx.db.models.Account.findByPk(id, { raw: true }), trustee.user_id),
  ];
  for (const end of endings) {
    const invitation = accepted(await invite(trustee, bob, 'trade', id));
    await end(invitation);
    expect((await accept(bob, invitation)).status).toBe(404);
  }
  expect(accepted(await owner.get(`${path}/members`))).toMatchObject({ items: [{ role: 'admin' }], invitations: [] });
});

it('needs an approval, and lapses after 14 days', async () => {
  const [ann, bob] = [await brolga.investor(), await brolga.investor()];
  const guesser = { ...ann, approval: { method: 'password', password: 'not her password' } };
  expect(await codeOf(invite(guesser, bob, 'view'))).toBe('approval_failed');
  const invitation = accepted(await invite(ann, bob, 'view'));
  await brolga.setClock('2027-03-16T16:00:00Z');
  expect(await itemsAt(bob, '/me/invitations')).toEqual([]);
  expect(await codeOf(accept(bob, invitation))).toBe('invitation_expired');
});
