import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';
import { Dialog } from './Dialog';

const ConfirmContext = createContext(null);

/** Gives `confirm({ title, message, confirmTitle, cancelTitle, destructive })`, which resolves to true or false. */
export const useConfirm = () => useContext(ConfirmContext);

/** For a step that cannot be undone. */
export function useConfirmDestructive() {
  const confirm = useConfirm();
  return (title, message, confirmTitle, cancelTitle) =>
    confirm({ title, message, confirmTitle, cancelTitle, destructive: true });
}

export function ConfirmProvider({ children }) {
  const { t } = useTranslation('kit');
  const [question, setQuestion] = useState(null);

  const confirm = useCallback(
    asked =>
      new Promise(resolve => {
        setQuestion(unanswered => {
          unanswered?.resolve(false);
          return { ...asked, resolve };
        });
      }),
    [],
  );

  function answer(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          width={400}
          title={question.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                title={question.confirmTitle ?? t('confirm')}
                variant={question.destructive ? 'sell' : 'primary'}
                onPress={() => answer(true)}
              />
              <Button title={question.cancelTitle ?? t('cancel')} variant="secondary" onPress={() => answer(false)} />
            </>
          }
        >
          <Text tone="muted">{question.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
