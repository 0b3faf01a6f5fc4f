import { createPublicKey, verify } from 'node:crypto';
import { Refusal } from '#core/refusal';
import { saveKey } from './saveKey.js';

const parseKey = der => createPublicKey({ key: der, format: 'der', type: 'spki' });

function isStrongRsaKey(der) {
  try {
    const key = parseKey(der);
    return key.asymmetricKeyType === 'rsa' && key.asymmetricKeyDetails.modulusLength >= 2048;
  } catch {
    return false;
  }
}

/** A phone's biometric key: RSA PKCS#1 with SHA-256, as react-native-biometrics signs. Each sign-in has at most one. */
export function createDeviceKeys(ctx) {
  // Held by the guard's session object, which is dropped in every process when the user's keys change.
  const parsedKeys = new WeakMap();

  async function keyOf(session) {
    if (!parsedKeys.has(session)) {
      const row = await ctx.db.models.ApprovalKey.findOne({ where: { session_id: session.id }, raw: true });
      parsedKeys.set(session, row && parseKey(row.public_key));
    }
    return parsedKeys.get(session);
  }

  return {
    isEnrolled: async session => Boolean(await keyOf(session)),

    async enrol(caller, { password, public_key: encoded }) {
      const der = Buffer.from(encoded, 'base64');
      if (!isStrongRsaKey(der)) {
        throw new Refusal('invalid_request', 'public_key: must be an RSA key of 2,048 bits or more, as base64 SPKI');
      }
      await ctx.auth.confirmPassword(caller, password);
      const { id, name } = caller.session;
      return saveKey(ctx, caller, { method: 'device_key', name, public_key: der }, { session_id: id });
    },

    async hasSigned({ session }, { challenge, signature }) {
      const key = await keyOf(session);
      return Boolean(key) && verify('sha256', Buffer.from(challenge), key, Buffer.from(signature, 'base64'));
    },
  };
}
