import { passwordSchema } from '#core/auth/schemas';
import { id, timestamp, z } from '#platform/http';
import { deviceName } from '#identity/auth';

const challenge = z.base64url().max(300);
const webAuthnOptions = z.looseObject({ challenge });
// @simplewebauthn/server checks the rest.
const credential = z.looseObject({ id: z.string().max(1400), response: z.looseObject({}) });

export const approvalSchema = z
  .discriminatedUnion('method', [
    z.object({ method: z.literal('password'), password: passwordSchema }),
    z.object({ method: z.literal('device_key'), challenge, signature: z.string().max(1000) }),
    z.object({ method: z.literal('passkey'), challenge, credential }),
  ])
  .openapi('Approval');

export const challengeRequest = z.object({ subject: z.string().min(1) });
export const challengeSchema = z.object({
  challenge,
  has_device_key: z.boolean(),
  passkey_options: webAuthnOptions.nullable(),
});

export const passwordProof = z.object({ password: passwordSchema });
export const deviceKeyRequest = passwordProof.extend({ public_key: z.string().max(2000) });
export const passkeyOptionsSchema = z.object({ options: webAuthnOptions });
export const passkeyRequest = z.object({ challenge, credential, name: deviceName.optional() });

export const keySchema = z
  .object({
    id,
    method: z.enum(['device_key', 'passkey']),
    name: z.string(),
    created_at: timestamp,
    is_current: z.boolean(),
  })
  .openapi('ApprovalKey');
