import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = data => createHash('sha256').update(data).digest();
const encoded = bytes => Buffer.from(bytes).toString('base64url');

/** A phone's key, as react-native-biometrics makes and uses it. */
export function createPhone(modulusLength = 2048) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength });
  return {
    public_key: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    approve: challenge => ({
      method: 'device_key',
      challenge,
      signature: sign('sha256', Buffer.from(challenge), privateKey).toString('base64'),
    }),
  };
}

const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** A browser at `origin` with one ES256 passkey, laid out as WebAuthn Level 2 describes. */
export function createAuthenticator(origin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const credential = response => ({ id: encoded(rawId), rawId: encoded(rawId), type: 'public-key', response });
  const header = flags => Buffer.concat([sha256(new URL(origin).hostname), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    enrol(challenge) {
      const [x, y] = ['x', 'y'].map(name => Buffer.from(publicKey.export({ format: 'jwk' })[name], 'base64url'));
      const key = isoCBOR.encode(new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, x).set(-3, y));
      const authData = Buffer.concat([
        header(PRESENT | VERIFIED | HAS_KEY),
        Buffer.alloc(16),
        Buffer.from([0, 16]),
        rawId,
        key,
      ]);
      const attestation = new Map().set('fmt', 'none').set('attStmt', new Map()).set('authData', authData);
      const clientDataJSON = encoded(JSON.stringify({ type: 'webauthn.create', challenge, origin }));
      return {
        challenge,
        credential: credential({ clientDataJSON, attestationObject: encoded(isoCBOR.encode(attestation)) }),
      };
    },

    approve(challenge, { isVerified = true, ...page } = {}) {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin, ...page });
      const authData = header(PRESENT | (isVerified && VERIFIED));
      const signature = encoded(sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey));
      const response = { clientDataJSON: encoded(clientData), authenticatorData: encoded(authData), signature };
      return { method: 'passkey', challenge, credential: credential(response) };
    },
  };
}
