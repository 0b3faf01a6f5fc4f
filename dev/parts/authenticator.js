import { TOTP } from 'otpauth';
import { z } from 'zod';

const key = z
  .string()
  .overwrite(text => text.replace(/\s/g, '').toUpperCase())
  .regex(/^[A-Z2-7]{16,128}$/, 'Enter the key that is shown under the QR code');

/** Plays the authenticator app on a customer's phone. */
export function setup({ control }) {
  control({ method: 'post', path: '/authenticator-codes', body: z.object({ key }), settles: false }, ({ body }) => ({
    code: new TOTP({ secret: body.key }).generate(),
  }));
}
