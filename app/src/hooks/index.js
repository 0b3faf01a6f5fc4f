export { useFeedStatus, useIsDelayed, useIsOffline } from './useConnection';
export { useIsOnScreen } from './useIsOnScreen';
export { useLeaveGuard } from './useLeaveGuard';
export { useMe } from './useMe';
export { usePagedQuery } from './usePagedQuery';
export { usePreference } from './usePreference';
export { useQuote, useQuotes } from './useQuote';
export { useServerInfo } from './useServerInfo';
export { useSocketEvent } from './useSocketEvent';
