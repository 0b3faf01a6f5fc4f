import { useIsOnScreen } from './useIsOnScreen';

/** A query's `meta`, for an answer that can change unannounced. It is read again once this old, while it is on screen. */
export const usePolling = (maxAgeMs = 10_000) => (useIsOnScreen() ? { maxAgeMs } : {});
