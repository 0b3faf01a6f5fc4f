import { authenticatorApproval } from '@brolga/core/auth/security';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useLeaveGuard } from '../../../hooks';
import { Banner, Button, formatDay, QueryView, Screen, showToast, Text } from '../../../shared';
import { useApproval } from '../../approval';
import { changeAuthenticator, useAuthenticator } from '../queries';
import { AuthenticatorCode } from './AuthenticatorCode';
import { SaveCodes, ScanKey } from './steps';

const FEW_CODES = 3;

function Offer({ begin }) {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator' });
  const beginning = useMutation({ mutationFn: begin });
  return (
    <>
      <Text>{t('about')}</Text>
      <Text tone="muted">{t('apps')}</Text>
      {beginning.isError && <Banner tone="error" message={beginning.error.message} />}
      <Button title={t('add')} loading={beginning.isPending} disabled={useIsOffline()} onPress={beginning.mutate} />
    </>
  );
}

function Overview({ authenticator: { added_at: addedAt, recovery_codes_left: count }, onChange }) {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator' });
  const isOffline = useIsOffline();
  return (
    <>
      <Banner tone="success" title={t('since', { date: formatDay(addedAt) })} message={t('effect')} />
      <Banner tone={count > FEW_CODES ? 'neutral' : 'warning'} icon="key-outline" message={t('codesLeft', { count })} />
      <Button
        title={t('recovery_codes')}
        variant="secondary"
        disabled={isOffline}
        onPress={() => onChange('recovery_codes')}
      />
      <Button title={t('remove')} variant="danger" disabled={isOffline} onPress={() => onChange('remove')} />
    </>
  );
}

export function AuthenticatorScreen() {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator' });
  const approve = useApproval();
  const query = useAuthenticator();
  const [{ issued, codes, wanted }, setStep] = useState({});
  const showOverview = () => setStep({});
  useLeaveGuard(Boolean(codes), 'auth:authenticator.save.leave');

  const approveChange = (change, fields) =>
    approve({
      subject: authenticatorApproval(change),
      title: t(change),
      send: approval => changeAuthenticator(change, { ...fields, approval }),
    });
  const begin = async () => setStep({ issued: await approveChange('add') });
  const finish = async code => setStep({ codes: (await changeAuthenticator('finish', { code })).recovery_codes });

  async function prove(code) {
    const answer = await approveChange(wanted, { code });
    if (!answer) return;
    setStep({ codes: answer.recovery_codes });
    if (wanted === 'remove') showToast(t('removed'));
  }

  function content() {
    if (codes) return <SaveCodes codes={codes} onDone={showOverview} />;
    if (issued) return <ScanKey issued={issued} confirm={finish} />;
    if (wanted) {
      return (
        <>
          <Text tone="muted">{t(`prove.${wanted}`)}</Text>
          <AuthenticatorCode confirm={prove} />
        </>
      );
    }
    return (
      <QueryView query={query}>
        {authenticator =>
          authenticator.added_at ? (
            <Overview authenticator={authenticator} onChange={change => setStep({ wanted: change })} />
          ) : (
            <Offer begin={begin} />
          )
        }
      </QueryView>
    );
  }

  return (
    <Screen title={t('title')} width="narrow" onBack={issued || wanted ? showOverview : undefined}>
      {content()}
    </Screen>
  );
}
