import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Backdrop } from './Backdrop';
import { OverlayBody } from './OverlayBody';

const TALL = 680;

export function Dialog({ visible, ...rest }) {
  return visible ? <OpenDialog {...rest} /> : null;
}

function OpenDialog({ width = 440, ...body }) {
  const styles = useStyles();
  const viewport = useWindowDimensions();
  return (
    <Backdrop label={body.title} onClose={body.onClose}>
      <View
        style={[styles.card, { maxWidth: width, maxHeight: viewport.height * 0.88 }, body.tall && { height: TALL }]}
      >
        <OverlayBody {...body} />
      </View>
    </Backdrop>
  );
}

const useStyles = makeStyles(({ colors }) => ({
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
