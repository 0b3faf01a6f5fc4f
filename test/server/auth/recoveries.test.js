import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAuthenticator, appCode } from '../../support/authenticator.js';
import { codeOf, itemsAt } from '../../support/members.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { changeEmail, codeFor, NEW_PASSWORD, newAddress, reset, signIn, subjectsTo } from './logins.js';

let brolga, first, second;
beforeAll(async () => {
  brolga = await startTestSandbox();
  [first, second] = [await signedInReviewer(brolga), await signedInReviewer(brolga)];
});
afterAll(() => brolga.close());

const CHECK = { method: 'video_call', note: 'Licence and face match the case' };
const open = ({ user_id: id }, terms) => first.post(`/console/customers/${id}/recoveries`, { ...CHECK, ...terms });
const approve = ({ id }, reviewer = second) => reviewer.post(`/console/recoveries/${id}/approve`, CHECK);
const approved = async (...given) => accepted(await approve(accepted(await open(...given))));
const hoursPass = hours => brolga.setClock(brolga.ctx.clock.now().getTime() + hours * 3600_000);

async function getsCode(email) {
  const before = (await brolga.mail(email)).length;
  accepted(await brolga.anonymous.post('/auth/codes', { email, purpose: 'reset' }));
  return (await brolga.mail(email)).length > before;
}

test('a lost mailbox is replaced after two checks, a warning, three days and a code to the new one', async () => {
  const ann = await brolga.investor();
  const { email } = await approved(ann, { email: newAddress() });
  expect(await subjectsTo(brolga, ann.email)).toEqual(['Someone has asked to recover your Brolga login']);
  expect(await itemsAt(ann, '/notifications')).toMatchObject([{ kind: 'identity_recovery' }]);
  await hoursPass(71.9);
  expect(await getsCode(email)).toBe(false);
  await hoursPass(0.2);

  const recovered = brolga.client(accepted(await reset(brolga, email)).access_token);
  expect(accepted(await recovered.get('/me'))).toMatchObject({
    id: ann.user_id,
    email,
    cooling_off_until: expect.any(String),
  });
  expect([(await ann.get('/me')).status, (await signIn(brolga, ann)).status]).toEqual([401, 401]);
  expect(await itemsAt(first, `/console/log?q=${ann.user_id}`)).toMatchObject([
    { action: 'complete-recovery', actor: 'customer' },
    { action: 'approve-recovery', actor: second.email },
    { action: 'open-recovery', actor: first.email },
  ]);
});

test('one reviewer cannot give a login to anyone', async () => {
  const [ann, bob] = [await brolga.investor(), await brolga.investor()];
  for (const { email } of [first, second, bob]) expect(await codeOf(open(ann, { email }))).toBe('already_registered');
  const own = await brolga.sandbox.investor({ email: first.email });
  expect(await codeOf(open(own, { email: newAddress() }))).toBe('own_case');
  expect(await codeOf(open(ann, { removes_authenticator: true }))).toBe('nothing_to_recover');

  const recovery = accepted(await open(ann, { email: newAddress() }));
  expect(await codeOf(open(ann, { email: newAddress() }))).toBe('wrong_state');
  expect(await codeOf(approve(recovery, first))).toBe('not_permitted');
  await hoursPass(73);
  expect(await getsCode(recovery.email)).toBe(false);
});

test.each([
  ['its holder stops it', ann => ann.delete('/me/recoveries')],
  ['its holder changes address', ann => changeEmail(brolga, ann)],
  ['any reviewer stops it', (ann, { id }) => first.post(`/console/recoveries/${id}/cancel`, { reason: 'She rang' })],
  ['a week passes', () => hoursPass(7 * 24)],
])('a recovery ends when %s, even with its code in the mail', async (_, stop) => {
  const ann = await brolga.investor();
  const recovery = await approved(ann, { email: newAddress() });
  await hoursPass(73);
  const code = await codeFor(brolga, recovery.email, 'reset');
  await stop(ann, recovery);
  expect((await reset(brolga, recovery.email, { code })).status).toBe(401);
  expect(await itemsAt(ann, '/me/recoveries')).toEqual([]);
});

test('the authenticator is still needed, unless the recovery is of that', async () => {
  const [ann, bob] = [await brolga.investor(), await brolga.investor()];
  const [{ key }] = [await addAuthenticator(ann), await addAuthenticator(bob)];
  const { email } = await approved(ann, { email: newAddress() });
  await approved(bob, { removes_authenticator: true });
  expect(await codeOf(reset(brolga, bob.email))).toBe('authenticator_required');
  await hoursPass(73);

  expect(await codeOf(reset(brolga, email))).toBe('authenticator_required');
  accepted(await reset(brolga, email, { authenticator_code: appCode(key, 1) }));
  accepted(await reset(brolga, bob.email));
  accepted(await signIn(brolga, { ...bob, password: NEW_PASSWORD }));
});

test('whoever has taken a login over cannot stop its recovery', async () => {
  const thief = await brolga.investor();
  const { email } = await approved(thief, { email: newAddress(), is_taken_over: true });
  expect(await codeOf(thief.delete('/me/recoveries'))).toBe('not_permitted');
  await addAuthenticator(thief);
  await changeEmail(brolga, thief);
  await hoursPass(73);
  expect(accepted(await reset(brolga, email)).user).toMatchObject({ id: thief.user_id, email });
});
