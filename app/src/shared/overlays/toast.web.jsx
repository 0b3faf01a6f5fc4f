import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Text } from '../basics/Text';

const SHOWN_MS = 3500;
const hosts = new Set();

export const showToast = message => hosts.forEach(show => show({ message }));

export function ToastHost() {
  const styles = useStyles();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    hosts.add(setToast);
    return () => hosts.delete(setToast);
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // Dialogs are children of the body, and a toast must show above them.
  return createPortal(
    <View role="status" style={styles.host}>
      {toast && (
        <Text variant="label" weight="medium" tone="page" style={styles.toast}>
          {toast.message}
        </Text>
      )}
    </View>,
    document.body,
  );
}

const useStyles = makeStyles(({ colors }) => ({
  host: {
    position: 'fixed',
    left: space.gutter,
    right: space.gutter,
    bottom: 92,
    zIndex: 10000,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 440,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.series[0],
  },
}));
