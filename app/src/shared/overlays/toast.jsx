import { useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import Toast from 'react-native-simple-toast';
import { useKit } from '../kitContext';

const show = message => Toast.show(message, Toast.LONG);
let deliver = show;

export const showToast = message => deliver(message);

// Android would draw a toast over other apps, and on iOS the library finds no active scene to draw it in.
const isAway = () => ['background', 'inactive'].includes(AppState.currentState);

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A phone draws its own toasts, above the lock too, so they wait until the app is in front and unlocked. */
export function ToastHost() {
  const { isLocked } = useKit();
  const mustWait = useSyncExternalStore(watchAppState, isAway) || isLocked;
  const [waiting] = useState([]);

  useLayoutEffect(() => {
    if (!mustWait) return waiting.splice(0).forEach(show);
    deliver = message => void waiting.push(message);
    return () => void (deliver = show);
  }, [mustWait, waiting]);

  return null;
}
