import { authenticatorCodeSchema } from '@brolga/core/auth/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldProps, Row, TextField, TextLink } from '../../../shared';
import { CodeEntry } from '../CodeEntry';
import { Submit } from '../fields';
import { useRequestForm } from '../useRequestForm';

function RecoveryCodeEntry({ confirm }) {
  const { t } = useTranslation('auth');
  const form = useRequestForm({
    initialValues: { code: '' },
    rules: { code: authenticatorCodeSchema },
    send: ({ code }) => confirm(code),
  });
  // An error on leaving it empty would move the link that is being pressed.
  const { onBlur, ...field } = fieldProps(form, 'code');
  return (
    <>
      <TextField
        label={t('authenticator.recoveryCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmit={form.submitForm}
        {...field}
      />
      <Submit form={form} title={t('code.submit')} />
    </>
  );
}

/** Asks for the app's code, or for a recovery code in its place. */
export function AuthenticatorCode({ confirm }) {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator' });
  const [hasApp, setHasApp] = useState(true);
  const Entry = hasApp ? CodeEntry : RecoveryCodeEntry;
  return (
    <>
      <Entry confirm={confirm} />
      <Row justify="center">
        <TextLink title={t(hasApp ? 'useRecoveryCode' : 'useApp')} onPress={() => setHasApp(!hasApp)} />
      </Row>
    </>
  );
}
