import { emailSchema, newPasswordSchema } from '@brolga/core/auth/schemas';
import { useCodeStep } from './CodeStep';
import { useRequestForm } from './useRequestForm';

/** Signing up and resetting are one flow: an address and a new password, confirmed by a code. */
export function useNewPassword(purpose, finish) {
  const { sendCode, codeStep } = useCodeStep(purpose, finish);
  const form = useRequestForm({
    initialValues: { email: '', password: '' },
    rules: { email: emailSchema, password: newPasswordSchema },
    send: sendCode,
  });
  return { form, codeStep };
}
