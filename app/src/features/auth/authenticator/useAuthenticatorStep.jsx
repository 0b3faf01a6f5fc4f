import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared';
import { AuthPage } from '../AuthPage';
import { AuthenticatorCode } from './AuthenticatorCode';

/** `arrive(fields)` calls `send`. If the server wants an authenticator's code too, `authenticatorStep` is the page to show. */
export function useAuthenticatorStep(send) {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator.step' });
  const [fields, setFields] = useState(null);
  return {
    arrive: entered =>
      send(entered).catch(error =>
        error.code === 'authenticator_required' ? setFields(entered) : Promise.reject(error),
      ),
    authenticatorStep: fields && (
      <AuthPage title={t('title')} lead={t('lead')} onBack={() => setFields(null)}>
        <AuthenticatorCode confirm={code => send({ ...fields, authenticator_code: code })} />
        <Banner tone="neutral" message={t('lost')} />
      </AuthPage>
    ),
  };
}
