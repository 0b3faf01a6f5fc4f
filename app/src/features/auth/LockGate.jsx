import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { appLock } from '../../services/device/appLock';
import { watchForeground } from '../../services/device/foreground';
import { locked } from '../../store/session';
import { UnlockScreen } from './UnlockScreen';

// Long enough to copy a deposit reference into a bank's app.
const LOCK_AFTER_MS = 2 * 60_000;

/** Hides the app until its owner unlocks it. The screens stay mounted, so nothing that was typed is lost. */
export function LockGate({ children }) {
  const dispatch = useDispatch();
  const isLocked = useSelector(state => state.session.isLocked);

  useEffect(() => {
    // Found out on leaving, so that no balance shows while the answer is awaited.
    let canLock = false;
    return watchForeground({
      onLeave: async () => (canLock = await appLock.isAvailable()),
      // A clock that was turned back must not keep the app open.
      onReturn: awayMs => canLock && (awayMs >= LOCK_AFTER_MS || awayMs < 0) && dispatch(locked()),
    });
  }, [dispatch]);

  return (
    <>
      <View style={isLocked ? styles.hidden : styles.shown}>{children}</View>
      {isLocked && <UnlockScreen />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
