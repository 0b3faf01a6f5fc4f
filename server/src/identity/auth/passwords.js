import { hash, verify } from '@node-rs/argon2';

// Keyboards compose accents differently, and the same password must work on each.
const normalised = password => password.normalize('NFKC');

export const hashPassword = password => hash(normalised(password));

/** Takes as long without a stored hash as with one, so that timing does not show who has an account. */
export async function isPassword(storedHash, password) {
  if (storedHash) return verify(storedHash, normalised(password));
  await hashPassword(password);
  return false;
}
