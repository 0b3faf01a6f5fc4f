import { emailSchema, passwordSchema } from '@brolga/core/auth/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Bleed, fieldProps, PasswordField, Row, Stack, Tabs, TextLink } from '../../shared';
import { useAuthenticatorStep } from './authenticator/useAuthenticatorStep';
import { AuthPage } from './AuthPage';
import { useCodeStep } from './CodeStep';
import { EmailField, OtherWay, Submit } from './fields';
import { signIn } from './queries';
import { useRequestForm } from './useRequestForm';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const [method, setMethod] = useState('byPassword');
  const byPassword = method === 'byPassword';
  const { arrive, authenticatorStep } = useAuthenticatorStep(signIn);
  const { sendCode, codeStep } = useCodeStep('sign_in', arrive);
  const form = useRequestForm({
    initialValues: { email: '', password: '' },
    rules: { email: emailSchema, ...(byPassword && { password: passwordSchema }) },
    send: byPassword ? arrive : sendCode,
  });
  if (authenticatorStep) return authenticatorStep;
  if (codeStep) return codeStep;

  function switchTo(chosen) {
    form.resetForm({ values: form.values });
    setMethod(chosen);
  }

  const methods = ['byPassword', 'byCode'].map(value => ({ value, label: t(`signIn.${value}`) }));
  return (
    <AuthPage title={t('signIn.title')}>
      <Bleed>
        <Tabs label={t('signIn.method')} options={methods} value={method} onChange={switchTo} />
      </Bleed>
      <EmailField form={form} hint={byPassword ? undefined : t('signIn.codeHint')} />
      {byPassword && (
        <Stack gap={0}>
          <PasswordField label={t('password')} onSubmit={form.submitForm} {...fieldProps(form, 'password')} />
          <Row justify="flex-end">
            <TextLink title={t('signIn.forgot')} onPress={() => openPath(pathTo.resetPassword())} />
          </Row>
        </Stack>
      )}
      <Submit form={form} title={t(byPassword ? 'signIn.title' : 'sendCode')} />
      <OtherWay question={t('signIn.isNew')} title={t('signUp.title')} path={pathTo.signUp()} />
    </AuthPage>
  );
}
