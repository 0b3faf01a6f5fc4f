import { credentialsSchema } from '@brolga/core/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  CodeField,
  fieldProps,
  Logo,
  PasswordField,
  Row,
  Screen,
  showToast,
  space,
  Stack,
  Text,
  TextField,
  TextLink,
  validateWith,
} from '../kit';
import { api } from '../services/api';
import { setReviewer } from '../services/queries';

const requestCode = credentials => api.post('/console/auth/codes', credentials);

function PasswordStep({ onCodeSent }) {
  const { t } = useTranslation();
  const sending = useMutation({ mutationFn: requestCode, onSuccess: (_, credentials) => onCodeSent(credentials) });
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validate: validateWith(credentialsSchema),
    onSubmit: values => sending.mutate(values),
  });
  return (
    <>
      <Text tone="muted">{t('signIn.about')}</Text>
      <TextField
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="username"
        autoFocus
        {...fieldProps(form, 'email')}
      />
      <PasswordField label={t('signIn.password')} onSubmit={form.submitForm} {...fieldProps(form, 'password')} />
      {sending.isError && <Banner tone="error" message={sending.error.message} />}
      <Button title={t('signIn.next')} loading={sending.isPending} onPress={form.submitForm} />
    </>
  );
}

function CodeStep({ credentials, onBack }) {
  const { t } = useTranslation();
  const boxes = useRef(null);
  const signIn = useMutation({
    mutationFn: code => api.post('/console/auth/sign-in', { ...credentials, code, use_cookie: true }),
    onSuccess: ({ reviewer }) => setReviewer(reviewer),
    onError: () => boxes.current?.clear(),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(credentials),
    onSettled: (_, error) => showToast(error?.message ?? t('signIn.resent')),
  });
  return (
    <>
      <Text tone="muted">{t('signIn.codeSent', { email: credentials.email })}</Text>
      <CodeField ref={boxes} label={t('signIn.code')} error={signIn.error?.message} onFilled={signIn.mutate} />
      <Row gap={space.xl}>
        <TextLink title={t('signIn.resend')} disabled={resend.isPending} onPress={() => resend.mutate()} />
        <TextLink title={t('signIn.back')} onPress={onBack} />
      </Row>
    </>
  );
}

export function SignIn() {
  const { t } = useTranslation();
  const [credentials, setCredentials] = useState(null);
  return (
    <Screen width="narrow">
      <Stack role="main" gap={space.lg} style={{ paddingTop: 120 }}>
        <Logo size={26} />
        <Text variant="balance" heading={1}>
          {t('signIn.title')}
        </Text>
        {credentials ? (
          <CodeStep credentials={credentials} onBack={() => setCredentials(null)} />
        ) : (
          <PasswordStep onCodeSent={setCredentials} />
        )}
      </Stack>
    </Screen>
  );
}
