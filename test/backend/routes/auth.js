import { randomInt, randomUUID, verify } from 'node:crypto';
import { Refusal } from '@brolga/core/refusal';
import { listOf, NOW, PASSWORD, USER } from '../fixtures.js';

function check(isTrue, code, message, status) {
  if (!isTrue) throw new Refusal(code, message, { status });
}

const checkPassword = password => check(password === PASSWORD, 'approval_failed', 'That password is wrong');

function renew(session, deviceToken = randomUUID()) {
  const pair = { access_token: randomUUID(), refresh_token: randomUUID() };
  Object.assign(session, pair);
  return { ...pair, device_token: deviceToken, expires_in: 600, user: USER };
}

export function startSession(state, deviceToken) {
  const session = {};
  state.sessions.push(session);
  return renew(session, deviceToken);
}

export function sessionWith(state, field, token) {
  const session = state.sessions.find(held => held[field] === token);
  check(session, 'unauthorized', 'Please sign in again');
  return session;
}

export function checkApproval(state, session, { method, password, challenge, signature }, subject) {
  if (method === 'password') return checkPassword(password);
  const key = { key: Buffer.from(session.public_key, 'base64'), format: 'der', type: 'spki' };
  const isSigned = verify('sha256', Buffer.from(challenge), key, Buffer.from(signature, 'base64'));
  check(isSigned && state.challenges[challenge] === subject, 'approval_failed', 'We could not verify that approval');
}

/** A test gives the user an authenticator by setting `state.authenticatorCode`. */
function arrive(state, { device_token: deviceToken, authenticator_code: code }) {
  if (state.authenticatorCode && !deviceToken) {
    check(code, 'authenticator_required', 'Enter the code from your authenticator app', 401);
    check(code === state.authenticatorCode, 'wrong_authenticator_code', 'That code is wrong or has been used');
  }
  return startSession(state, deviceToken);
}

function enterWithCode(state, { email, code, ...device }) {
  check(code === state.codes[email], 'wrong_code', 'That code is wrong or has expired', 401);
  return arrive(state, device);
}

export const signInRoutes = ({ state }) => ({
  'POST /auth/codes'({ body }) {
    state.codes[body.email] = String(randomInt(100_000, 1_000_000));
    return { expires_in: 600 };
  },
  'POST /auth/sign-up': ({ body }) => enterWithCode(state, body),
  'POST /auth/reset': ({ body }) => enterWithCode(state, body),
  'POST /auth/sign-in'({ body }) {
    if (body.code) return enterWithCode(state, body);
    const isKnown = body.email === USER.email && body.password === PASSWORD;
    check(isKnown, 'wrong_credentials', 'That e-mail and password do not match', 401);
    return arrive(state, body);
  },
  'POST /auth/refresh': ({ body }) => renew(sessionWith(state, 'refresh_token', body.refresh_token), body.device_token),
  'POST /auth/sign-out'({ body }) {
    state.sessions = state.sessions.filter(session => session.refresh_token !== body.refresh_token);
  },
});

export const userRoutes = ({ state }) => ({
  'GET /me': () => USER,
  'GET /me/keys': ({ session }) => listOf(session.key ? [session.key] : []),
  'POST /me/device-keys'({ session, body }) {
    checkPassword(body.password);
    const key = { id: randomUUID(), method: 'device_key', name: 'Phone', created_at: NOW, is_current: true };
    return Object.assign(session, { key, public_key: body.public_key }).key;
  },
  'POST /approvals/challenges'({ session, body }) {
    const challenge = randomUUID();
    state.challenges[challenge] = body.subject;
    return { challenge, has_device_key: Boolean(session.key), passkey_options: null };
  },
});
