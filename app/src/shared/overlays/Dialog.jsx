import { useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { OverlayBody } from './OverlayBody';

const TALL = 680;

export function Dialog({ visible, ...rest }) {
  return visible ? <OpenDialog {...rest} /> : null;
}

function OpenDialog({ width = 440, ...body }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const viewport = useWindowDimensions();
  return (
    <Modal
      isVisible
      aria-label={body.title}
      avoidKeyboard
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceWidth={viewport.width}
      deviceHeight={viewport.height}
      statusBarTranslucent
      onBackdropPress={body.onClose}
      onBackButtonPress={body.onClose}
      style={styles.centre}
    >
      <View
        style={[styles.card, { maxWidth: width, maxHeight: viewport.height * 0.88 }, body.tall && { height: TALL }]}
      >
        <OverlayBody {...body} />
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centre: { margin: space.gutter },
  card: {
    width: '100%',
    flexShrink: 1,
    alignSelf: 'center',
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderRadius: radius.large,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
}));
