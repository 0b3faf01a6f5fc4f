import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, PasswordField, Text, useKit } from '../../shared';

const CAN_RETYPE = ['approval_failed', 'rate_limited'];

/** Asks for the password and runs `submit` with it. A wrong one is shown here; any other failure is the caller's. */
export function PasswordDialog({ title, message, confirmTitle, submit, resolve, reject }) {
  const { t } = useTranslation('approval');
  const [password, setPassword] = useState('');
  const [error, setError] = useState();
  const [isSending, setIsSending] = useState(false);
  // Two presses in one frame both see the old state.
  const hasLeft = useRef(false);

  // Once the request has left, closing would report "nothing sent" about something that was.
  const close = () => !hasLeft.current && resolve(null);

  // The passcode opens the lock, and must not find a password already typed behind it.
  const { isLocked } = useKit();
  useEffect(() => {
    if (isLocked) close();
  });

  function send() {
    if (!password || hasLeft.current) return;
    hasLeft.current = true;
    setError(undefined);
    setIsSending(true);
    submit(password).then(resolve, failure => {
      if (!CAN_RETYPE.includes(failure.code)) return reject(failure);
      setError(failure.message);
      setIsSending(false);
      hasLeft.current = false;
    });
  }

  return (
    <Dialog
      width={400}
      title={title}
      onClose={close}
      footer={
        <>
          <Button title={confirmTitle ?? t('approve')} loading={isSending} disabled={!password} onPress={send} />
          <Button title={t('kit:cancel')} variant="secondary" disabled={isSending} onPress={close} />
        </>
      }
    >
      <Text tone="muted">{message ?? t('enterPassword')}</Text>
      <PasswordField
        autoFocus
        label={t('password')}
        value={password}
        error={error}
        onChange={setPassword}
        onSubmit={send}
      />
    </Dialog>
  );
}
