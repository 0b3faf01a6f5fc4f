import { CODE_LENGTH, CODE_MINUTES, emailSchema } from '@brolga/core/auth/schemas';
import { COOLING_OFF_HOURS, emailChangeApproval } from '@brolga/core/auth/security';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useMe } from '../../hooks';
import { Banner, Screen, showToast, Stat, Text } from '../../shared';
import { useApproval } from '../approval';
import { CodeEntry } from './CodeEntry';
import { Resend } from './CodeStep';
import { EmailField, Submit } from './fields';
import { changeEmail, requestEmailCode } from './queries';
import { useRequestForm } from './useRequestForm';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const approve = useApproval();
  const isOffline = useIsOffline();
  const current = useMe().data?.email;
  const [sentTo, setSentTo] = useState(null);

  const request = email =>
    approve({
      subject: emailChangeApproval(email),
      title: t('changeEmail.title'),
      message: t('changeEmail.approve', { email }),
      send: approval => requestEmailCode({ email, approval }),
    });
  const form = useRequestForm({
    initialValues: { email: '' },
    rules: { email: emailSchema.refine(email => email !== current, t('changeEmail.same')) },
    send: async ({ email }) => (await request(email)) && setSentTo(email),
  });

  async function confirm(code) {
    await changeEmail({ email: sentTo, code });
    showToast(t('changeEmail.changed'));
    navigation.goBack();
  }

  if (sentTo) {
    return (
      <Screen title={t('code.title')} width="narrow" onBack={() => setSentTo(null)}>
        <Text tone="muted">{t('code.lead', { email: sentTo, length: CODE_LENGTH, minutes: CODE_MINUTES })}</Text>
        <CodeEntry confirm={confirm} />
        <Resend request={() => request(sentTo)} />
      </Screen>
    );
  }
  return (
    <Screen title={t('changeEmail.title')} width="narrow">
      <Stat label={t('changeEmail.current')} value={current} />
      <EmailField form={form} label={t('changeEmail.new')} hint={t('changeEmail.hint')} autoComplete="email" />
      <Banner
        tone="neutral"
        icon="shield-lock-outline"
        message={t('changeEmail.consequences', { hours: COOLING_OFF_HOURS })}
      />
      {isOffline && !form.status && (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('app:failures.offline')} />
      )}
      <Submit form={form} title={t('sendCode')} disabled={isOffline} />
    </Screen>
  );
}
