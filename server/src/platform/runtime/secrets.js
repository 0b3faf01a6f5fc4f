import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;
const derived = new WeakMap();

/** A 256-bit key that serves one purpose only. */
export function deriveKey(settings, purpose) {
  if (!derived.has(settings)) derived.set(settings, {});
  return (derived.get(settings)[purpose] ??= Buffer.from(
    hkdfSync('sha256', settings.BROLGA_SECRET, 'brolga', purpose, 32),
  ));
}

export const sign = (settings, purpose, text) =>
  createHmac('sha256', deriveKey(settings, purpose)).update(text).digest('base64url');

export function isSigned(settings, purpose, text, signature = '') {
  const [expected, given] = [sign(settings, purpose, text), signature].map(part => Buffer.from(part));
  return expected.length === given.length && timingSafeEqual(expected, given);
}

/** Encrypts for storage. `place` names the row, so that sealed bytes copied to another row do not open. */
export function seal(settings, place, content) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(settings, 'storage'), iv).setAAD(Buffer.from(place));
  return Buffer.concat([iv, cipher.update(content), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(settings, place, sealed) {
  const decipher = createDecipheriv('aes-256-gcm', deriveKey(settings, 'storage'), sealed.subarray(0, IV_BYTES))
    .setAAD(Buffer.from(place))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
}
