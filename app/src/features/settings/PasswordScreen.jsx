import { newPasswordSchema, passwordSchema } from '@brolga/core/auth/schemas';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Banner, fieldProps, PasswordField, Screen, showToast, Text } from '../../shared';
import { NewPasswordField, Submit, useRequestForm } from '../auth';
import { changePassword, refreshSecurity } from './queries';

export function PasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();
  const form = useRequestForm({
    initialValues: { current_password: '', password: '' },
    rules: { current_password: passwordSchema, password: newPasswordSchema },
    async send(passwords) {
      await changePassword(passwords);
      refreshSecurity();
      showToast(t('password.changed'));
      navigation.goBack();
    },
  });
  return (
    <Screen title={t('password.title')} width="narrow">
      <Text tone="muted">{t('password.hint')}</Text>
      <PasswordField label={t('password.current')} autoFocus {...fieldProps(form, 'current_password')} />
      <NewPasswordField form={form} label={t('auth:newPassword')} />
      {isOffline && !form.status && (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('app:failures.offline')} />
      )}
      <Submit form={form} title={t('password.title')} disabled={isOffline} />
    </Screen>
  );
}
