import { messageSchema } from '@brolga/core/supportMessage';
import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomId } from 'uuid';
import { useIsOffline, useLeaveGuard } from '../../hooks';
import { Banner, Button, fieldProps, TextField, validateWith } from '../../shared';

/** The same words keep the same id, so sending them again after a lost reply adds nothing. */
export function MessageForm({ label, action, send, onSent }) {
  const { t } = useTranslation('help');
  const isOffline = useIsOffline();
  const attempt = useRef(null);
  const form = useFormik({
    initialValues: { message: '' },
    validate: validateWith(messageSchema),
    async onSubmit({ message }, { setStatus, resetForm }) {
      if (attempt.current?.message !== message) attempt.current = { id: randomId(), message };
      setStatus(undefined);
      const supportCase = await send(attempt.current).catch(error => setStatus(error.message));
      if (!supportCase) return;
      attempt.current = null;
      resetForm();
      if (!onSent) return;
      allowLeaving();
      onSent(supportCase);
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  return (
    <>
      <TextField multiline label={label} hint={t('noSecrets')} {...fieldProps(form, 'message')} onBlur={undefined} />
      {Boolean(form.status) && <Banner tone="error" message={form.status} />}
      <Button title={action} loading={form.isSubmitting} disabled={isOffline} onPress={form.submitForm} />
    </>
  );
}
