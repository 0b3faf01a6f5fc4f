import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DockContext, useConfirm } from '../shared';

function useAskToDiscard(wording) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () => confirm({ ...t(wording, { returnObjects: true }), destructive: true }),
    [confirm, t, wording],
  );
}

/** Gives a sheet's `onClose`, which first asks about unsaved changes. */
export function useGuardedClose(isDirty, onClose) {
  const ask = useAskToDiscard('discard');
  return async () => (!isDirty || (await ask())) && onClose();
}

/** Asks before a screen with unsaved changes is closed. Call the function that it gives before leaving after a save. */
export function useLeaveGuard(isDirty, wording = 'discard') {
  const navigation = useNavigation();
  const ask = useAskToDiscard(wording);
  const dock = useContext(DockContext);
  const isSaved = useRef(false);

  useEffect(() => {
    if (!isDirty) return;
    if (dock) {
      dock.setGuard({ mayLeave: async () => isSaved.current || ask() });
      return () => dock.setGuard(null);
    }
    return navigation.addListener('beforeRemove', async event => {
      if (isSaved.current) return;
      event.preventDefault();
      if (await ask()) navigation.dispatch(event.data.action);
    });
  }, [isDirty, dock, navigation, ask]);

  return useCallback(() => void (isSaved.current = true), []);
}
