import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 10;
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const RECOVERY_CODE_LENGTH = 16;

const MAX_PASSWORD_LENGTH = 256;
const FIRST_GUESSES = /^(?:passw[o0]rd|qwerty(?:uiop)?|brolga|0?123456789)+[\d!]*$/i;

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .regex(z.regexes.email, 'Enter an e-mail address, such as name@example.com');

export const passwordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPasswordSchema = z
  .string('Choose a password')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)
  .refine(text => new Set(text).size > 3 && !FIRST_GUESSES.test(text), 'That password is too easy to guess');

export const codeSchema = z
  .string('Enter the code')
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code`);

/** What an authenticator app shows, or a recovery code. */
export const authenticatorCodeSchema = z
  .string('Enter the code')
  .overwrite(text => text.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
  .regex(
    new RegExp(`^(\\d{${CODE_LENGTH}}|[A-Z\\d]{${RECOVERY_CODE_LENGTH}})$`),
    `Enter the app's ${CODE_LENGTH} digits, or a recovery code of ${RECOVERY_CODE_LENGTH} characters`,
  );

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export const passwordChangeSchema = z.object({ current_password: passwordSchema, password: newPasswordSchema });
