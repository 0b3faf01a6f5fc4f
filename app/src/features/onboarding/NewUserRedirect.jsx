import { useEffect, useRef } from 'react';
import { useMe } from '../../hooks';
import { navigationRef, openPath, pathTo } from '../../navigation';

/** Takes someone who has not yet told us who they are to Onboarding as they arrive, unless a link led elsewhere. */
export function NewUserRedirect() {
  const { data: user, isFetchedAfterMount, isStale } = useMe();
  const hasArrived = useRef(false);
  const status = (isFetchedAfterMount || !isStale) && user?.status;

  useEffect(() => {
    if (!status || hasArrived.current) return undefined;
    function arrive() {
      hasArrived.current = true;
      if (status === 'new' && navigationRef.getCurrentRoute().name === 'home') openPath(pathTo.onboarding());
    }
    return navigationRef.isReady() ? arrive() : navigationRef.addListener('ready', arrive);
  }, [status]);
  return null;
}
