import { MIN_PASSWORD_LENGTH } from '@brolga/core/auth/schemas';
import { useTranslation } from 'react-i18next';
import { openPath } from '../../navigation';
import { Banner, Button, fieldProps, PasswordField, Row, Text, TextField, TextLink } from '../../shared';

export function EmailField({ form, ...rest }) {
  const { t } = useTranslation('auth');
  const { onBlur, ...field } = fieldProps(form, 'email');
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      onSubmit={form.submitForm}
      // It starts with the focus, and an error on leaving it empty would move the link that is being pressed.
      onBlur={field.value ? onBlur : undefined}
      {...field}
      {...rest}
    />
  );
}

export function NewPasswordField({ form, label }) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      label={label}
      hint={t('passwordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      onSubmit={form.submitForm}
      {...fieldProps(form, 'password')}
    />
  );
}

/** The button of a form from useRequestForm, under the server's refusal if there is one. */
export function Submit({ form, title, disabled }) {
  return (
    <>
      {Boolean(form.status) && <Banner tone="error" message={form.status} />}
      <Button title={title} loading={form.isSubmitting} disabled={disabled} onPress={form.submitForm} />
    </>
  );
}

export function OtherWay({ question, title, path }) {
  return (
    <Row justify="center" gap={6} wrap>
      <Text variant="label" tone="muted">
        {question}
      </Text>
      <TextLink title={title} onPress={() => openPath(path, { replace: true })} />
    </Row>
  );
}
