import { passwordChangeSchema } from '@brolga/core/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Banner, Button, fieldProps, PasswordField, Section, showToast, space, validateWith } from '../kit';
import { api, Page } from '../parts';
import { setReviewer, useReviewer } from '../services/queries';

export function ProfilePage() {
  const { t } = useTranslation();
  const { data: reviewer } = useReviewer();
  const signOut = useMutation({
    mutationFn: () => api.post('/console/auth/sign-out'),
    onSuccess: () => setReviewer(null),
    onError: error => showToast(error.message),
  });
  const change = useMutation({
    mutationFn: values => api.post('/console/me/password', values),
    onSuccess() {
      form.resetForm();
      showToast(t('profile.changed'));
    },
  });
  const form = useFormik({
    initialValues: { current_password: '', password: '' },
    validate: validateWith(passwordChangeSchema),
    onSubmit: values => change.mutate(values),
  });

  return (
    <Page
      title={t('profile.title')}
      subtitle={reviewer?.email}
      actions={
        <Button title={t('profile.signOut')} size="medium" variant="secondary" onPress={() => signOut.mutate()} />
      }
    >
      <Section title={t('profile.changePassword')} gap={space.lg} style={{ maxWidth: 400 }}>
        <PasswordField label={t('profile.current')} {...fieldProps(form, 'current_password')} />
        <PasswordField label={t('profile.next')} autoComplete="new-password" {...fieldProps(form, 'password')} />
        {change.isError && <Banner tone="error" message={change.error.message} />}
        <Button title={t('profile.changePassword')} loading={change.isPending} onPress={form.submitForm} />
      </Section>
    </Page>
  );
}
