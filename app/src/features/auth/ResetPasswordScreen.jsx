import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared';
import { useAuthenticatorStep } from './authenticator/useAuthenticatorStep';
import { AuthPage } from './AuthPage';
import { EmailField, NewPasswordField, Submit } from './fields';
import { resetPassword } from './queries';
import { useNewPassword } from './useNewPassword';

export function ResetPasswordScreen() {
  const { t } = useTranslation('auth');
  const { arrive, authenticatorStep } = useAuthenticatorStep(resetPassword);
  const { form, codeStep } = useNewPassword('reset', arrive);
  if (authenticatorStep) return authenticatorStep;
  if (codeStep) return codeStep;

  return (
    <AuthPage title={t('reset.title')} lead={t('reset.lead')}>
      <EmailField form={form} />
      <NewPasswordField form={form} label={t('newPassword')} />
      <Banner tone="neutral" icon="shield-lock-outline" message={t('reset.consequences')} />
      <Submit form={form} title={t('sendCode')} />
    </AuthPage>
  );
}
