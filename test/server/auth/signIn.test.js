import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../../../server/src/createServer.js';
import { mailedCode } from '../../support/mailedCode.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
});
afterEach(() => vi.useRealTimers());
afterAll(() => brolga.close());

const PASSWORD = 'café by the lagoon';
const RETRY_KEY = 'kept-on-this-phone';
const auth = (path, body, headers) => brolga.anonymous.post(`/auth/${path}`, body, headers);
const isSignedIn = async ({ access_token: token }) => (await brolga.client(token).get('/me')).status === 200;
const statusesOf = async calls => (await Promise.all(calls)).map(reply => reply.status);
const times = (count, call) => Array.from({ length: count }, (_, index) => call(index));
const otherThan = code => (code === '000000' ? '000001' : '000000');
const minutesPass = minutes => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + minutes * 60_000 });

async function codeFor(email, purpose) {
  accepted(await auth('codes', { email, purpose }));
  return mailedCode(brolga, email.toLowerCase());
}

describe('signing up and in', () => {
  test('a login exists only once its e-mail is proven, and ignores letter case', async () => {
    const login = { email: "Jo.O'Neil@Example.com", password: PASSWORD };
    const code = await codeFor(login.email, 'sign_up');
    expect((await auth('sign-in', login)).status).toBe(401);
    expect((await auth('sign-up', { ...login, code: otherThan(code) })).body.code).toBe('wrong_code');
    expect((await auth('sign-up', { ...login, code, password: 'password123' })).body.message).toMatch(/too easy/);

    expect(accepted(await auth('sign-up', { ...login, code })).user).toMatchObject({
      email: "jo.o'neil@example.com",
      status: 'new',
    });
    const again = { email: ` ${login.email.toUpperCase()}`, password: PASSWORD.normalize('NFD') };
    expect(await isSignedIn(accepted(await auth('sign-in', again)))).toBe(true);
  });

  test('answers are the same with a login and without', async () => {
    const answersFor = async email => {
      const replies = [await auth('sign-in', { email, password: 'not the password' })];
      for (const path of ['sign-in', 'sign-up', 'reset']) {
        replies.push(await auth(path, { email, code: '000000', ...(path !== 'sign-in' && { password: PASSWORD }) }));
        replies.push(await auth('codes', { email, purpose: path.replace('-', '_') }));
      }
      return replies.map(({ status, body }) => ({ status, body }));
    };
    const { email } = await brolga.investor();
    expect(await answersFor('nobody@example.com')).toEqual(await answersFor(email));
    await brolga.settle();
    expect((await brolga.mail(email)).map(mail => mail.subject)).toContain('You already have a Brolga login');
    expect(await brolga.mail('nobody@example.com')).toMatchObject([{ subject: 'Confirm your e-mail for Brolga' }]);
  });

  test('a code works once, for its own purpose, for five tries and ten minutes', async () => {
    const { email } = await brolga.investor();
    let code = await codeFor(email);
    expect((await auth('reset', { email, code, password: PASSWORD })).status).toBe(401);
    expect((await statusesOf(times(3, () => auth('sign-in', { email, code })))).sort()).toEqual([200, 401, 401]);

    code = await codeFor(email);
    await Promise.all(times(5, () => auth('sign-in', { email, code: otherThan(code) })));
    expect((await auth('sign-in', { email, code })).body.code).toBe('wrong_code');

    code = await codeFor(email);
    minutesPass(11);
    expect((await auth('sign-in', { email, code })).body.code).toBe('wrong_code');
  });

  test('guesses made at once get ten answers, and lock neither other users nor the mailed code', async () => {
    const [ann, bob] = [await brolga.investor(), await brolga.investor()];
    const statuses = await statusesOf(
      times(40, index => auth('sign-in', { email: ann.email, password: `guess ${index}` })),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(30).fill(429)]);

    const locked = await auth('sign-in', { email: ann.email, password: ann.password });
    expect([locked.body.code, Number(locked.headers.get('Retry-After')) > 0]).toEqual(['rate_limited', true]);
    expect((await auth('sign-in', { email: ann.email, code: await codeFor(ann.email) })).status).toBe(200);
    expect(await statusesOf(times(12, () => auth('sign-in', { email: bob.email, password: bob.password })))).toEqual(
      Array(12).fill(200),
    );
  });

  test('a reset unlocks the password', async () => {
    const { email } = await brolga.investor();
    await Promise.all(times(10, () => auth('sign-in', { email, password: 'forgotten' })));
    accepted(await auth('reset', { email, code: await codeFor(email, 'reset'), password: PASSWORD }));
    expect((await auth('sign-in', { email, password: PASSWORD })).status).toBe(200);
  });

  test('one address cannot spread its guesses over many logins', async () => {
    const guess = (index, address = '192.0.2.7') =>
      brolga.ctx.auth.guess({ target: `login ${index}`, address }, async () => false);
    const outcomes = await Promise.allSettled(times(310, guess));
    expect(outcomes.filter(outcome => outcome.reason?.code === 'rate_limited')).toHaveLength(10);
    expect(await guess(0, '192.0.2.8')).toBe(false);
  });
});

describe('tokens', () => {
  const refresh = ({ refresh_token }, retry_key) => auth('refresh', { refresh_token, retry_key });

  test('an access token lasts 15 minutes, and an unused refresh token 30 days', async () => {
    const ann = await brolga.investor();
    expect(await isSignedIn(ann)).toBe(true);
    expect(await isSignedIn({ access_token: ann.refresh_token })).toBe(false);
    minutesPass(16);
    expect(await isSignedIn(ann)).toBe(false);
    const renewed = accepted(await refresh(ann));
    expect(await isSignedIn(renewed)).toBe(true);
    minutesPass(31 * 24 * 60);
    expect((await refresh(renewed)).status).toBe(401);
  });

  test('reusing a refresh token ends its sign-in, and a made-up one ends nothing', async () => {
    const ann = await brolga.investor();
    const second = accepted(await refresh(ann, RETRY_KEY));
    expect((await refresh({ refresh_token: `${ann.refresh_token}x` })).status).toBe(401);
    expect(await isSignedIn(second)).toBe(true);

    expect((await refresh(ann, 'some other device')).status).toBe(401);
    expect(await isSignedIn(second)).toBe(false);
    expect((await refresh(second, RETRY_KEY)).status).toBe(401);
  });

  test('a refresh whose reply was lost can be repeated, and the lost token then counts as stolen', async () => {
    const ann = await brolga.investor();
    const lost = accepted(await refresh(ann, RETRY_KEY));
    expect(accepted(await refresh(ann, RETRY_KEY)).refresh_token).toBe(lost.refresh_token);
    minutesPass(5);
    const received = accepted(await refresh(ann, RETRY_KEY));
    expect(await isSignedIn(received)).toBe(true);

    expect((await refresh(lost, RETRY_KEY)).status).toBe(401);
    expect(await isSignedIn(received)).toBe(false);
  });

  test("a browser's refresh token is only ever in a cookie that scripts and other sites cannot use", async () => {
    const { email, password } = await brolga.investor();
    const { body, headers } = await auth('sign-in', { email, password, use_cookie: true });
    expect(body.refresh_token).toBeNull();
    expect(headers.get('Set-Cookie')).toMatch(/Path=\/v1\/auth; HttpOnly; SameSite=Strict/);

    const withCookie = (path, more) =>
      auth(path, { use_cookie: true }, { Cookie: headers.get('Set-Cookie').split(';')[0], ...more });
    expect((await withCookie('refresh', { 'Sec-Fetch-Site': 'same-site' })).status).toBe(401);
    const tabs = await Promise.all(times(3, () => withCookie('refresh')));
    expect(tabs.map(tab => accepted(tab).refresh_token)).toEqual([null, null, null]);
    expect((await withCookie('sign-out')).headers.get('Set-Cookie')).toMatch(/Max-Age=0/);
    expect(await isSignedIn(tabs[0].body)).toBe(false);
  });
});

describe('devices and passwords', () => {
  async function onTwoDevices() {
    const ann = await brolga.investor();
    const device = { name: "Ann's iPhone", platform: 'ios' };
    const phone = accepted(await auth('sign-in', { email: ann.email, password: ann.password, device }));
    expect([await isSignedIn(ann), await isSignedIn(phone)]).toEqual([true, true]);
    return { ann, phone };
  }

  test('a device is signed out at once, and only by its own user', async () => {
    const { ann, phone } = await onTwoDevices();
    const { items } = accepted(await ann.get('/me/sessions'));
    expect(items).toMatchObject([{ name: "Ann's iPhone", is_current: false }, { is_current: true }]);
    expect((await (await brolga.investor()).delete(`/me/sessions/${items[0].id}`)).status).toBe(404);
    await ann.delete(`/me/sessions/${items[0].id}`);
    expect([await isSignedIn(ann), await isSignedIn(phone)]).toEqual([true, false]);
    await ann.post('/auth/sign-out');
    expect(await isSignedIn(ann)).toBe(false);
  });

  test('changing the password needs the old one, retires it and signs other devices out', async () => {
    const { ann, phone } = await onTwoDevices();
    const change = current => ann.post('/me/password', { current_password: current, password: PASSWORD });
    expect((await change('not the password')).status).toBe(403);
    expect((await change(ann.password)).status).toBe(204);
    expect((await change(ann.password)).status).toBe(403);
    expect([await isSignedIn(ann), await isSignedIn(phone)]).toEqual([true, false]);
    expect(await brolga.ctx.auth.coolingOffUntil(ann.user_id)).toBeNull();
  });

  test('a reset signs every device out, and cools off for 24 hours', async () => {
    const { ann, phone } = await onTwoDevices();
    const fresh = accepted(
      await auth('reset', { email: ann.email, code: await codeFor(ann.email, 'reset'), password: PASSWORD }),
    );
    expect([await isSignedIn(ann), await isSignedIn(phone), await isSignedIn(fresh)]).toEqual([false, false, true]);
    expect((await auth('sign-in', { email: ann.email, password: ann.password })).status).toBe(401);

    for (const [hours, isCoolingOff] of [
      [23.9, true],
      [0.2, false],
    ]) {
      await brolga.setClock(brolga.ctx.clock.now().getTime() + hours * 3600_000);
      expect(Boolean(await brolga.ctx.auth.coolingOffUntil(ann.user_id))).toBe(isCoolingOff);
    }
  });
});

test.runIf(process.env.BROLGA_TEST_POSTGRES_URL)('sign-outs and guessing limits hold in a second server', async () => {
  const { settings, clock } = brolga.ctx;
  const second = await createServer({ settings, clock });
  onTestFinished(second.close);
  const ann = await brolga.investor();
  const caller = await second.auth.identify(ann.access_token);

  const guesses = times(30, index => (index % 2 ? second : brolga.ctx).auth.confirmPassword(caller, `guess ${index}`));
  const answered = (await Promise.allSettled(guesses)).filter(({ reason }) => reason.code === 'approval_failed');
  expect(answered).toHaveLength(10);

  await ann.post('/auth/sign-out');
  await vi.waitFor(() => expect(second.auth.identify(ann.access_token)).rejects.toThrow('sign in again'), 5000);
});
