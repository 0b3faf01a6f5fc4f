import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '../../shared';
import { PasswordDialog } from './PasswordDialog';
import { openQuestion } from './questions';

function FailureDialog({ method, enrolTitle, resolve }) {
  const { t } = useTranslation('approval');
  return (
    <Dialog
      width={400}
      title={t('failed.title')}
      onClose={() => resolve(null)}
      footer={
        <>
          <Button title={t('failed.retry')} onPress={() => resolve('retry')} />
          <Button title={enrolTitle} variant="secondary" onPress={() => resolve('enrol')} />
          <Button title={t('kit:cancel')} variant="plain" onPress={() => resolve(null)} />
        </>
      }
    >
      <Text tone="muted">{t(`failed.${method}`)}</Text>
    </Dialog>
  );
}

const DIALOGS = { password: PasswordDialog, failure: FailureDialog };

export function ApprovalDialogs() {
  const question = useSyncExternalStore(openQuestion.subscribe, openQuestion.get);
  // A question left open at sign-out must not greet the next user.
  useEffect(() => () => openQuestion.get()?.resolve(null), []);
  if (!question) return null;

  const { id, dialog, props, resolve, reject } = question;
  const Asked = DIALOGS[dialog];
  return <Asked key={id} {...props} resolve={resolve} reject={reject} />;
}
