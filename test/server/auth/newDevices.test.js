import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addAuthenticator, appCode, beginAuthenticator } from '../../support/authenticator.js';
import { codeOf, itemsAt } from '../../support/members.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { codeFor, NEW_PASSWORD, reset, signIn, subjectsTo } from './logins.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
});
afterAll(() => brolga.close());

const NEW_DEVICE = 'A new device signed in to Brolga';
const warningsTo = async ({ email }) => (await subjectsTo(brolga, email)).filter(each => each === NEW_DEVICE).length;

describe('a new device', () => {
  test('is reported once, stays known after it signs out, and is new again once it has been put out', async () => {
    const ann = await brolga.investor();
    const { device_token, refresh_token } = accepted(await signIn(brolga, ann));
    await brolga.anonymous.post('/auth/sign-out', { refresh_token });
    await signIn(brolga, ann, { device_token });
    expect(await warningsTo(ann)).toBe(1);

    const other = (await itemsAt(ann, '/me/sessions')).find(session => !session.is_current);
    await ann.delete(`/me/sessions/${other.id}`);
    await signIn(brolga, ann, { device_token });
    expect(await warningsTo(ann)).toBe(2);

    const bob = await brolga.investor();
    await signIn(brolga, bob, { device_token });
    expect(await warningsTo(bob)).toBe(1);
  });

  test('is not one that was signed in before it had a token', async () => {
    const ann = await brolga.investor();
    const { device_token } = accepted(
      await brolga.anonymous.post('/auth/refresh', { refresh_token: ann.refresh_token }),
    );
    await ann.post('/auth/sign-out');
    accepted(await signIn(brolga, ann, { device_token }));
    expect(await warningsTo(ann)).toBe(0);
  });

  test('cannot put a link or a code in the mail, which never overtakes a later code', async () => {
    const ann = await brolga.investor();
    await brolga.ctx.mail.sendAll(
      Array.from({ length: 60 }, () => ({ to: 'busy@example.com', subject: 'A', text: 'B' })),
    );
    await signIn(brolga, ann, { device: { name: 'Pixel 8\n\n123456 https://x.example', platform: 'android' } });
    await codeFor(brolga, ann.email, 'sign_in');
    const [newest, warning] = await brolga.mail(ann.email);
    expect(newest.subject).toBe('Your Brolga sign-in code');
    expect(warning.text).toContain('Device: Pixel 8 https x example\n');
  });
});

describe('an authenticator app', () => {
  test('counts only once the device that was shown its key gives a first code', async () => {
    const ann = await brolga.investor();
    const key = await beginAuthenticator(ann);
    const { access_token, device_token } = accepted(await signIn(brolga, ann));
    const elsewhere = brolga.client(access_token);
    expect(await codeOf(elsewhere.post('/me/authenticator', { code: appCode(key) }))).toBe('wrong_state');
    await elsewhere.post('/auth/sign-out');
    expect(await codeOf(ann.post('/me/authenticator', { code: appCode(key, 5) }))).toBe('wrong_authenticator_code');
    expect(accepted(await ann.post('/me/authenticator', { code: appCode(key) })).recovery_codes).toHaveLength(10);

    expect(await codeOf(ann.post('/me/authenticator/key', { approval: ann.approval }))).toBe('wrong_state');
    expect(await codeOf(signIn(brolga, ann, { device_token }))).toBe('authenticator_required');
  });

  const WAYS = {
    password: ann => more => signIn(brolga, ann, more),
    async code({ email }) {
      const code = await codeFor(brolga, email, 'sign_in');
      return more => signIn(brolga, { email }, { code, ...more });
    },
    async reset({ email, password }) {
      const code = await codeFor(brolga, email, 'reset');
      return more => reset(brolga, email, { code, password, ...more });
    },
  };

  test.each(Object.keys(WAYS))('is needed by a new device that comes by %s, and then no more', async way => {
    const ann = await brolga.investor();
    const { key } = await addAuthenticator(ann);
    const arrive = await WAYS[way](ann);
    expect(await codeOf(arrive())).toBe('authenticator_required');
    for (let step = 5; step < 11; step += 1)
      expect(await codeOf(arrive({ authenticator_code: appCode(key, step) }))).toBe('wrong_authenticator_code');
    expect((await ann.get('/me')).body.cooling_off_until).toBeNull();

    const { device_token } = accepted(await arrive({ authenticator_code: appCode(key, 1) }));
    accepted(await (await WAYS[way](ann))({ device_token }));
  });

  test('is not mentioned, or used up, without the password', async () => {
    const ann = await brolga.investor();
    const proof = { authenticator_code: appCode((await addAuthenticator(ann)).key, 1) };
    for (const more of [{}, proof])
      expect(await codeOf(signIn(brolga, { ...ann, password: NEW_PASSWORD }, more))).toBe('wrong_credentials');
    accepted(await signIn(brolga, ann, proof));
  });

  test('takes each code once, however it is typed and however many race', async () => {
    const ann = await brolga.investor();
    const { key, recovery_codes: codes } = await addAuthenticator(ann);
    for (const code of [appCode(key, 1).replace(/^.../, '$& '), ` ${codes[0].toLowerCase().replaceAll('-', '–')}`]) {
      const replies = await Promise.all([1, 2, 3].map(() => signIn(brolga, ann, { authenticator_code: code })));
      expect(replies.map(reply => reply.status).sort()).toEqual([200, 422, 422]);
    }
    expect(accepted(await ann.get('/me/authenticator')).recovery_codes_left).toBe(9);
    expect(await subjectsTo(brolga, ann.email)).toContain('A Brolga recovery code was used');
  });

  test('warns of guessing and refuses even the right code after ten wrong ones, but takes a recovery code', async () => {
    const ann = await brolga.investor();
    const { key, recovery_codes: codes } = await addAuthenticator(ann);
    const give = code => signIn(brolga, ann, { authenticator_code: code });
    for (let step = 5; step < 15; step += 1) await give(appCode(key, step));
    expect(await codeOf(give(appCode(key, 1)))).toBe('rate_limited');
    expect(await codeOf(reset(brolga, ann.email, { authenticator_code: appCode(key, 1) }))).toBe('rate_limited');
    accepted(await give(codes[0]));
    expect((await subjectsTo(brolga, ann.email)).filter(subject => subject.startsWith('Wrong'))).toHaveLength(1);
  });

  test('gets new recovery codes, or is removed, on an approval and a code', async () => {
    const ann = await brolga.investor();
    const { recovery_codes: old } = await addAuthenticator(ann);
    const change = (path, code, approval = ann.approval) => ann.post(`/me/authenticator/${path}`, { code, approval });
    expect(await codeOf(change('removal', old[0], { method: 'password', password: 'wrong' }))).toBe('approval_failed');
    const { recovery_codes: fresh } = accepted(await change('recovery-codes', old[0]));
    expect(await codeOf(change('removal', old[1]))).toBe('wrong_authenticator_code');
    accepted(await change('removal', fresh[0]));

    expect(accepted(await ann.get('/me/authenticator'))).toEqual({ added_at: null, recovery_codes_left: 0 });
    expect((await subjectsTo(brolga, ann.email))[0]).toMatch(/authenticator app was removed/);
    accepted(await signIn(brolga, ann));
  });
});
