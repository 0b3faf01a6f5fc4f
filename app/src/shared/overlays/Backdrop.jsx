import { useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { space, useTheme } from '../../theme';

/** Dims the screen and centres a dialog on it, clear of the keyboard. */
export function Backdrop({ label, onClose, children }) {
  const { colors } = useTheme();
  const viewport = useWindowDimensions();
  return (
    <Modal
      isVisible
      aria-label={label}
      avoidKeyboard
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceWidth={viewport.width}
      deviceHeight={viewport.height}
      statusBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={{ margin: space.gutter }}
    >
      {children}
    </Modal>
  );
}
