import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ME_QUERY } from '../../hooks/useMe';
import { queryClient } from '../../services/cache/queryClient';
import { deviceStorage, userStorage } from '../../services/device/storage';
import { createSignal } from '../../services/signal';

const IN_FLIGHT = 'orderInFlight';
const idsKey = () => `inFlight ${queryClient.getQueryData(ME_QUERY.queryKey)?.id}`;

/**
 * The request that has left this device, kept until its outcome is known. Its ids, which tell nothing of its terms,
 * outlast a sign-out.
 */
export const inFlight = {
  async read() {
    await queryClient.ensureQueryData(ME_QUERY);
    return (await userStorage.read(IN_FLIGHT)) ?? deviceStorage.read(idsKey());
  },
  write(request) {
    const { kind, id, accountId, planId, stopId } = request;
    return Promise.all([
      userStorage.write(IN_FLIGHT, request),
      deviceStorage.write(idsKey(), { kind, id, accountId, planId, stopId }),
    ]);
  },
  forget: () => Promise.all([userStorage.remove(IN_FLIGHT), deviceStorage.remove(idsKey())]),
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
