import { CODE_LENGTH, CODE_MINUTES } from '@brolga/core/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, showToast, Stack, Text, TextLink } from '../../shared';
import { AuthPage } from './AuthPage';
import { CodeEntry } from './CodeEntry';
import { requestCode } from './queries';

const RESEND_AFTER_SECONDS = 30;

/** `request` gives null if the user backs out. */
export function Resend({ request }) {
  const { t } = useTranslation('auth');
  const [seconds, setSeconds] = useState(RESEND_AFTER_SECONDS);
  const resend = useMutation({
    mutationFn: request,
    onSuccess(answer) {
      if (answer === null) return;
      setSeconds(RESEND_AFTER_SECONDS);
      showToast(t('code.resent'));
    },
  });

  useEffect(() => {
    const timer = seconds > 0 && setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  return (
    <>
      {resend.isError && <Banner tone="error" message={resend.error.message} />}
      <Stack gap={0} align="center">
        <Text variant="label" tone="muted" align="center">
          {t('code.missing')}
        </Text>
        {seconds > 0 ? (
          <Text variant="label" tone="muted" numeric>
            {t('code.resendIn', { seconds })}
          </Text>
        ) : (
          <TextLink title={t('code.resend')} disabled={resend.isPending} onPress={resend.mutate} />
        )}
      </Stack>
    </>
  );
}

function CodeStep({ email, request, confirm, onBack }) {
  const { t } = useTranslation('auth');
  return (
    <AuthPage
      title={t('code.title')}
      lead={t('code.lead', { email, length: CODE_LENGTH, minutes: CODE_MINUTES })}
      onBack={onBack}
    >
      <CodeEntry confirm={confirm} />
      <Resend request={request} />
    </AuthPage>
  );
}

/**
 * The second half of signing in by code, signing up and resetting. `sendCode(fields)` mails a code, after which
 * `codeStep` is the page to show. The fields wait in memory, so that no password ever reaches a URL.
 */
export function useCodeStep(purpose, confirm) {
  const [fields, setFields] = useState(null);
  const request = ({ email }) => requestCode(email, purpose);
  return {
    sendCode: entered => request(entered).then(() => setFields(entered)),
    codeStep: fields && (
      <CodeStep
        email={fields.email}
        request={() => request(fields)}
        confirm={code => confirm({ ...fields, code })}
        onBack={() => setFields(null)}
      />
    ),
  };
}
