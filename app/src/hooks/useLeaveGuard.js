import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../shared';

/** Asks before a screen with unsaved changes is closed. Call the function that it gives before leaving after a save. */
export function useLeaveGuard(isDirty, wording = 'discard') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  useEffect(() => {
    if (!isDirty) return;
    return navigation.addListener('beforeRemove', async event => {
      if (mayLeave.current) return;
      event.preventDefault();
      const question = { ...t(wording, { returnObjects: true }), destructive: true };
      if (await confirm(question)) navigation.dispatch(event.data.action);
    });
  }, [isDirty, wording, navigation, confirm, t]);

  return useCallback(() => void (mayLeave.current = true), []);
}
