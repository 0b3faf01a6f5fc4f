import { randomUUID } from 'node:crypto';
import { mailedCode } from '../../support/mailedCode.js';
import { accepted } from '../../support/sandbox.js';

export const NEW_PASSWORD = 'seven brolgas dance at dawn';
export const newAddress = () => `${randomUUID()}@example.com`;

export const signIn = (brolga, { email, password }, more) =>
  brolga.anonymous.post('/auth/sign-in', { email, password, ...more });

export async function codeFor(brolga, email, purpose) {
  accepted(await brolga.anonymous.post('/auth/codes', { email, purpose }));
  return mailedCode(brolga, email);
}

export async function reset(brolga, email, more) {
  const code = more?.code ?? (await codeFor(brolga, email, 'reset'));
  return brolga.anonymous.post('/auth/reset', { email, code, password: NEW_PASSWORD, ...more });
}

/** Gives the body that finishes the change. */
export async function askToMove(brolga, { post, approval }, email = newAddress()) {
  accepted(await post('/me/email/codes', { email, approval }));
  return { email, code: await mailedCode(brolga, email) };
}

export const changeEmail = async (brolga, investor) =>
  accepted(await investor.post('/me/email', await askToMove(brolga, investor))).email;

export const subjectsTo = async (brolga, email) => (await brolga.mail(email)).map(mail => mail.subject);
