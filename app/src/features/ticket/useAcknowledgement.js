import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../shared';

/** Gives a function that has the user read `warnings`, then calls `submit(codes)`. It gives null if they go back. */
export function useAcknowledgement(cancelTitle) {
  const { t } = useTranslation('ticket');
  const confirm = useConfirm();

  return async function acknowledge(warnings, submit, alreadyRead = []) {
    const unread = warnings.filter(({ code }) => !alreadyRead.includes(code));
    const question = {
      title: t('warnings.title'),
      message: unread.map(warning => warning.message).join('\n\n'),
      confirmTitle: t('warnings.accept'),
      cancelTitle,
    };
    if (unread.length > 0 && !(await confirm(question))) return null;

    const acknowledged = [...alreadyRead, ...unread.map(warning => warning.code)];
    try {
      return await submit(acknowledged);
    } catch (error) {
      // The market can bring up a new warning between the preview and the approval.
      if (error.code !== 'warning_unacknowledged') throw error;
      return acknowledge(error.details.warnings, submit, acknowledged);
    }
  };
}
