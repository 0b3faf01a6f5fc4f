import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { approvalSubject } from '#core/approvalSubject';
import { mailedCode } from '../../support/mailedCode.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { createAuthenticator, createPhone } from './signers.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await brolga.pin('VOO', '500');
});
afterEach(() => vi.useRealTimers());
afterAll(() => brolga.close());

const WITHDRAWAL = approvalSubject('withdraw', { amount: '100' });
const phone = createPhone();
const challengeFor = async (client, subject = WITHDRAWAL) =>
  accepted(await client.post('/approvals/challenges', { subject })).challenge;

async function verdict({ access_token: token }, approval, subject = WITHDRAWAL) {
  const caller = await brolga.ctx.auth.identify(token);
  return brolga.ctx.approvals.verify({ ...caller, approval, subject }).then(
    () => 'approved',
    error => error.code,
  );
}

const ENROL = {
  async device_key(investor, password = investor.password) {
    accepted(await investor.post('/me/device-keys', { password, public_key: phone.public_key }));
    return phone;
  },
  async passkey(investor, password = investor.password) {
    const authenticator = createAuthenticator(brolga.url);
    const { options } = accepted(await investor.post('/me/passkeys/options', { password }));
    accepted(await investor.post('/me/passkeys', authenticator.enrol(options.challenge)));
    return authenticator;
  },
};

describe.each(Object.entries(ENROL))('a %s', (method, enrol) => {
  test('is added only with the password, is announced by mail, and stops working once removed', async () => {
    const ann = await brolga.investor();
    await expect(enrol(ann, 'not the password')).rejects.toMatchObject({ code: 'approval_failed' });
    const signer = await enrol(ann);
    await brolga.settle();
    expect((await brolga.mail(ann.email))[0].subject).toMatch(/was added to your Brolga login/);
    expect(await verdict(ann, signer.approve(await challengeFor(ann)))).toBe('approved');

    const { items } = accepted(await ann.get('/me/keys'));
    expect(items).toMatchObject([{ method }]);
    await ann.delete(`/me/keys/${items[0].id}`);
    expect(await verdict(ann, signer.approve(await challengeFor(ann)))).toBe('approval_failed');
  });

  test('approves its own draft, however often it is sent, and no other', async () => {
    const ann = await brolga.investor({ cash: { USD: '5000' } });
    const signer = await enrol(ann);
    const [own, other] = [
      await ann.draft({ symbol: 'VOO', qty: '1' }),
      await ann.draft({ symbol: 'VOO', qty: '2' }),
    ].map(accepted);
    const approval = signer.approve(await challengeFor(ann, approvalSubject('order', { id: own.id })));
    const submit = async ({ id }) => (await ann.post(`/orders/${id}/submit`, { approval })).body;

    expect([await submit(own), await submit(own), await submit(other)]).toMatchObject([
      { id: own.id },
      { id: own.id },
      { code: 'approval_failed' },
    ]);
  });

  test('approves any other action once, for that amount, from that user, for five minutes', async () => {
    const [ann, bob] = [await brolga.investor(), await brolga.investor()];
    const signer = await enrol(ann);
    const approval = signer.approve(await challengeFor(ann));
    expect(await verdict(ann, approval, approvalSubject('withdraw', { amount: '1000' }))).toBe('approval_failed');
    expect(await verdict(bob, signer.approve(await challengeFor(bob)))).toBe('approval_failed');
    expect((await Promise.all([verdict(ann, approval), verdict(ann, approval)])).sort()).toEqual([
      'approval_failed',
      'approved',
    ]);

    const late = signer.approve(await challengeFor(ann));
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 301_000 });
    expect(await verdict(ann, late)).toBe('approval_failed');
  });

  test('is revoked by a password reset', async () => {
    const ann = await brolga.investor();
    const signer = await enrol(ann);
    await brolga.anonymous.post('/auth/codes', { email: ann.email, purpose: 'reset' });
    const reset = { email: ann.email, code: await mailedCode(brolga, ann.email), password: 'a new password' };
    const tokens = accepted(await brolga.anonymous.post('/auth/reset', reset));
    const client = brolga.client(tokens.access_token);
    expect(accepted(await client.get('/me/keys')).items).toEqual([]);
    expect(await verdict(tokens, signer.approve(await challengeFor(client)))).toBe('approval_failed');
  });
});

describe('approvals', () => {
  test("a weak device key is refused, and so is another phone's signature", async () => {
    const ann = await brolga.investor();
    const weak = createPhone(1024);
    for (const key of [weak.public_key, 'not a key']) {
      expect((await ann.post('/me/device-keys', { password: ann.password, public_key: key })).status).toBe(400);
    }
    await ENROL.device_key(ann);
    expect(await verdict(ann, weak.approve(await challengeFor(ann)))).toBe('approval_failed');
  });

  test("a passkey must verify its user on Brolga's own site, and an approval's challenge cannot enrol one", async () => {
    const ann = await brolga.investor();
    const withoutPassword = createAuthenticator(brolga.url).enrol(await challengeFor(ann, 'enrolment'));
    expect((await ann.post('/me/passkeys', withoutPassword)).body.code).toBe('approval_failed');
    const passkey = await ENROL.passkey(ann);
    for (const fault of [{ isVerified: false }, { origin: 'https://brolga.example' }]) {
      expect(await verdict(ann, passkey.approve(await challengeFor(ann), fault))).toBe('approval_failed');
    }
  });

  test('a device is shown the passkeys that it must not double, and two enrolments begun together add one', async () => {
    const ann = await brolga.investor();
    const begin = async () => accepted(await ann.post('/me/passkeys/options', { password: ann.password })).options;
    const finish = ({ challenge }) => ann.post('/me/passkeys', createAuthenticator(brolga.url).enrol(challenge));
    await Promise.all([await begin(), await begin()].map(finish));
    expect(accepted(await ann.get('/me/keys')).items).toHaveLength(1);

    const onAnotherDevice = await begin();
    expect(onAnotherDevice.excludeCredentials).toHaveLength(1);
    accepted(await finish(onAnotherDevice));
  });

  test('50 right passwords at once all pass after nine wrong ones, and a tenth wrong one locks them', async () => {
    const ann = await brolga.investor();
    const atOnce = (count, password) =>
      Promise.all(Array.from({ length: count }, () => verdict(ann, { method: 'password', password })));
    expect(await atOnce(9, 'wrong')).toEqual(Array(9).fill('approval_failed'));
    expect(await atOnce(50, ann.password)).toEqual(Array(50).fill('approved'));
    expect(await atOnce(2, 'wrong')).toEqual(['approval_failed', 'rate_limited']);
    expect(await atOnce(1, ann.password)).toEqual(['rate_limited']);
  });
});

describe('reviewers', () => {
  const command = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });

  test('a reviewer needs both their password and a mailed code, and loses the console when removed', async () => {
    const email = 'rita@example.com';
    const { password } = await command('add-reviewer', { email: 'Rita@example.com' });
    await expect(command('add-reviewer', { email })).rejects.toMatchObject({ code: 'already_registered' });
    const post = (path, body) => brolga.anonymous.post(`/console/auth/${path}`, { email, password, ...body });
    expect((await post('codes', { password: 'wrong' })).status).toBe(401);
    expect((await post('sign-in', { code: '000000' })).status).toBe(401);

    await post('codes');
    const code = await mailedCode(brolga, email);
    expect((await post('sign-in', { code, password: 'wrong' })).status).toBe(401);
    const rita = brolga.client(accepted(await post('sign-in', { code })).access_token);
    expect(JSON.stringify(accepted(await rita.get('/console/log?q=add-reviewer')))).not.toContain(password);
    accepted(await rita.post('/console/me/password', { current_password: password, password: 'a new password' }));
    expect((await post('codes')).status).toBe(401);

    await command('remove-reviewer', { email });
    expect((await rita.get('/console/me')).status).toBe(401);
  });

  test("an investor's token opens nothing in the console, and a reviewer's cannot trade", async () => {
    const outsiders = { reviewer: await brolga.investor(), investor: await signedInReviewer(brolga) };
    const opened = [];
    for (const [path, methods] of Object.entries(brolga.ctx.http.document().paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        const [access] = Object.keys(security[0] ?? {});
        const status = access && (await outsiders[access][method](path.replace(/\{\w+\}/g, 'x'))).status;
        const isOpen = path.startsWith('/v1/console')
          ? access !== 'reviewer' || status !== 401
          : access && status !== 401;
        if (isOpen) opened.push(path);
      }
    }
    expect(opened).toEqual(['/v1/console/auth/codes', '/v1/console/auth/sign-in']);
  });

  test("the console runs and logs operations, except those that manage reviewers or touch the server's files", async () => {
    const reviewer = await signedInReviewer(brolga);
    accepted(await reviewer.run('halt', { symbol: 'MSFT' }));
    expect(accepted(await reviewer.get('/console/log?limit=1')).items).toMatchObject([
      { actor: reviewer.email, action: 'halt', subject: 'MSFT' },
    ]);
    for (const name of ['add-reviewer', 'remove-reviewer', 'import', 'backup', 'restore']) {
      expect((await reviewer.run(name)).body.message, name).toBe('Operation not found');
    }
  });
});
