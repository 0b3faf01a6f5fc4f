import { useEffect, useRef } from 'react';
import { useMe } from '../../hooks';
import { navigationRef, openPath, pathTo } from '../../navigation';
import { useAccounts } from '../accounts';

/**
 * Takes someone who has not yet told us who they are to Onboarding as they arrive, unless a link led elsewhere or they
 * are here to view another's account.
 */
export function NewUserRedirect() {
  const { data: user, isFetchedAfterMount, isStale } = useMe();
  const hasArrived = useRef(false);
  const accounts = useAccounts();
  const isViewer = accounts.data?.items.some(({ role }) => role === 'view');
  const status = (isFetchedAfterMount || !isStale) && !accounts.isPending && user?.status;

  useEffect(() => {
    if (!status || hasArrived.current) return undefined;
    function arrive() {
      hasArrived.current = true;
      if (status === 'new' && !isViewer && navigationRef.getCurrentRoute().name === 'home')
        openPath(pathTo.onboarding());
    }
    return navigationRef.isReady() ? arrive() : navigationRef.addListener('ready', arrive);
  }, [status, isViewer]);
  return null;
}
