import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { makeStyles, space } from '../../theme';

/** react-native-modal listens for a phone's Back button, which is an error in a browser. Escape closes this one. */
export function Backdrop({ label, onClose, onPress, children }) {
  const styles = useStyles();

  // The modal itself notes where focus was too late, once a field with autoFocus has taken it.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => void setTimeout(() => document.activeElement === document.body && opener.focus()), [opener]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={styles.centre}>
        <View onClick={onPress} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centre: { flex: 1, justifyContent: 'center', padding: space.gutter, backgroundColor: colors.scrim },
}));
