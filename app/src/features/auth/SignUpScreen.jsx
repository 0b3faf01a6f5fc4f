import { useTranslation } from 'react-i18next';
import { pathTo } from '../../navigation';
import { AuthPage } from './AuthPage';
import { EmailField, NewPasswordField, OtherWay, Submit } from './fields';
import { signUp } from './queries';
import { useNewPassword } from './useNewPassword';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { form, codeStep } = useNewPassword('sign_up', signUp);
  if (codeStep) return codeStep;

  return (
    <AuthPage title={t('signUp.title')} lead={t('signUp.lead')}>
      <EmailField form={form} />
      <NewPasswordField form={form} label={t('password')} />
      <Submit form={form} title={t('signUp.submit')} />
      <OtherWay question={t('signUp.hasAccount')} title={t('signIn.title')} path={pathTo.signIn()} />
    </AuthPage>
  );
}
