import { randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { Refusal } from '#core/refusal';
import { deriveKey, isSigned, sign } from '#platform/runtime';

const ACCESS_SECONDS = 15 * 60;

export const signedOut = () => new Refusal('unauthorized', 'Please sign in again');

export const bearerToken = c => c.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];

export async function issueTokens(settings, session) {
  const refreshClaim = `${session.id}.${session.serial}`;
  return {
    access_token: await new SignJWT({ sid: session.id, jti: randomUUID() })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(session.user_id)
      .setIssuedAt()
      .setExpirationTime(`${ACCESS_SECONDS}s`)
      .sign(deriveKey(settings, 'access tokens')),
    refresh_token: `${refreshClaim}.${sign(settings, 'refresh tokens', refreshClaim)}`,
    expires_in: ACCESS_SECONDS,
  };
}

export async function readAccessToken(settings, token) {
  const { payload } = await jwtVerify(token, deriveKey(settings, 'access tokens'), { algorithms: ['HS256'] }).catch(
    () => {
      throw signedOut();
    },
  );
  return { sessionId: payload.sid, expiresAt: new Date(payload.exp * 1000) };
}

/** Which of a session's refresh tokens this is, or undefined if Brolga never issued it. */
export function readRefreshToken(settings, token = '') {
  const [sessionId, serial, signature] = token.split('.');
  if (!isSigned(settings, 'refresh tokens', `${sessionId}.${serial}`, signature)) return undefined;
  return { sessionId, serial: Number(serial) };
}
