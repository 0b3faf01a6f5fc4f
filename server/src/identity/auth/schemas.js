import {
  authenticatorCodeSchema,
  codeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
} from '#core/auth/schemas';
import { id, timestamp, z } from '#platform/http';
import { CODE_MAILS } from './mails.js';

const platform = z.enum(['ios', 'android', 'web']);
const useCookie = z.boolean().default(false).describe('Keep the refresh and device tokens in HttpOnly cookies');

const deviceToken = z
  .string()
  .min(32)
  .max(200)
  .nullish()
  .describe("From this device's last reply, even if it has signed out since. Without it, the device is new.");

export const deviceName = z.string().trim().min(1).max(100);

const arrival = z.object({
  email: emailSchema,
  device: z.object({ name: deviceName, platform }).optional(),
  device_token: deviceToken,
  authenticator_code: authenticatorCodeSchema
    .optional()
    .describe("After `authenticator_required`, repeat the request with the app's code or a recovery code"),
  use_cookie: useCookie,
});

export const codeRequest = z.object({
  email: emailSchema,
  purpose: z.enum(Object.keys(CODE_MAILS)).default('sign_in'),
});

export const signInRequest = arrival
  .extend({ password: passwordSchema.optional(), code: codeSchema.optional() })
  .refine(({ password, code }) => Boolean(password) !== Boolean(code), 'Give either a password or a code');

export const newPasswordRequest = arrival.extend({ password: newPasswordSchema, code: codeSchema });

export const signOutRequest = z.object({ refresh_token: z.string().max(1000).nullish(), use_cookie: useCookie });

export const refreshRequest = signOutRequest.extend({
  device_token: deviceToken,
  retry_key: z.string().min(16).max(200).optional().describe('Lets this device repeat a refresh whose reply was lost'),
});

export const userSchema = z
  .object({
    id,
    email: z.string(),
    status: z.enum(['new', 'kyc_pending', 'verified', 'rejected', 'deletion_requested']),
    created_at: timestamp,
  })
  .openapi('User');

export const tokensSchema = z
  .object({
    access_token: z.string(),
    refresh_token: z.string().nullable(),
    device_token: z.string().nullable(),
    expires_in: z.int(),
    user: userSchema,
  })
  .openapi('Tokens');

export const sessionSchema = z
  .object({
    id,
    name: z.string(),
    platform: platform.nullable(),
    created_at: timestamp,
    last_seen_at: timestamp,
    is_current: z.boolean(),
  })
  .openapi('Session');
