import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { userStorage } from '../../services/device/storage';
import { createSignal } from '../../services/signal';

const IN_FLIGHT = 'orderInFlight';

/** The request that has left this device, kept until its outcome is known. */
export const inFlight = {
  read: () => userStorage.read(IN_FLIGHT),
  write: request => userStorage.write(IN_FLIGHT, request),
  forget: () => userStorage.remove(IN_FLIGHT),
};

/** The request whose answer never came, as `{ request, isHidden, tellSender }`. Its sender may no longer be waiting. */
export const doubt = createSignal(null);

export const useDoubt = () => useSyncExternalStore(doubt.subscribe, doubt.get);

/** Why no more money can be moved just now, if an earlier request is in doubt. */
export function useDoubtNotice() {
  const { t } = useTranslation('requests');
  const kind = useDoubt()?.request.kind;
  return kind && t('waiting', { kind: t(`kinds.${kind}`) });
}
