import { useCallback, useRef } from 'react';
import { approve } from './approve';

/** Gives `approve` (see approve.js). A second call while one is under way, as from a double tap, resolves to null. */
export function useApproval() {
  const isUnderWay = useRef(false);
  return useCallback(async request => {
    if (isUnderWay.current) return null;
    isUnderWay.current = true;
    return approve(request).finally(() => (isUnderWay.current = false));
  }, []);
}
