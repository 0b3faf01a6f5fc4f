import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../theme';

/** Dims the screen and centres a dialog on it, clear of the keyboard. */
export function Backdrop({ label, onClose, onPress, children }) {
  const { colors } = useTheme();
  const viewport = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceWidth={viewport.width}
      deviceHeight={viewport.height}
      statusBarTranslucent
      onBackdropPress={onPress}
      onBackButtonPress={onClose}
      style={styles.screen}
    >
      {/* The library's own avoidKeyboard does nothing on Android, whose edge-to-edge window does not shrink. */}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.screen}>
        <View pointerEvents="box-none" style={[styles.centre, { marginTop: insets.top }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, margin: 0 },
  centre: { flex: 1, justifyContent: 'center', padding: space.gutter },
});
