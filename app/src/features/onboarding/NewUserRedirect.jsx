import { useEffect, useRef } from 'react';
import { useMe } from '../../hooks';
import { openPath } from '../../navigation';
import { navigationRef } from '../../navigation/navigate';
import { routeFor } from '../../navigation/paths';

/** Takes someone who has not yet told us who they are to Onboarding as they arrive, unless a link led elsewhere. */
export function NewUserRedirect() {
  const { data: user, isFetchedAfterMount, isStale } = useMe();
  const hasArrived = useRef(false);
  const status = (isFetchedAfterMount || !isStale) && user?.status;

  useEffect(() => {
    if (!status || hasArrived.current) return undefined;
    function arrive() {
      hasArrived.current = true;
      if (status === 'new' && navigationRef.getCurrentRoute().name === routeFor('/', true).name)
        openPath('/onboarding');
    }
    return navigationRef.isReady() ? arrive() : navigationRef.addListener('ready', arrive);
  }, [status]);
  return null;
}
