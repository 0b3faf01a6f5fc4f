import { AppState } from 'react-native';

/** Calls `onLeave()` when the app goes to the background and `onReturn(awayMs)` when it comes back. */
export function watchForeground({ onLeave, onReturn }) {
  let leftAt = null;
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      leftAt = Date.now();
      onLeave?.();
    } else if (state === 'active' && leftAt !== null) {
      const awayMs = Date.now() - leftAt;
      leftAt = null;
      onReturn?.(awayMs);
    }
  });
  return () => subscription.remove();
}
