import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DockContext, useConfirm } from '../shared';

/** Asks before a screen with unsaved changes is closed. Call the function that it gives before leaving after a save. */
export function useLeaveGuard(isDirty, wording = 'discard') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dock = useContext(DockContext);
  const isSaved = useRef(false);

  useEffect(() => {
    if (!isDirty) return;
    const ask = () => confirm({ ...t(wording, { returnObjects: true }), destructive: true });
    if (dock) {
      dock.setGuard({ mayLeave: async () => isSaved.current || ask() });
      return () => dock.setGuard(null);
    }
    return navigation.addListener('beforeRemove', async event => {
      if (isSaved.current) return;
      event.preventDefault();
      if (await ask()) navigation.dispatch(event.data.action);
    });
  }, [isDirty, wording, dock, navigation, confirm, t]);

  return useCallback(() => void (isSaved.current = true), []);
}
