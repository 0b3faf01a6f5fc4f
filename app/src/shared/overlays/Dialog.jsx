import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

const TALL = 680;

export const Dialog = props => <Overlay Frame={DialogFrame} {...props} />;

function DialogFrame({ title, width = 440, tall, closesOnBackdrop, onClose, children }) {
  const styles = useStyles();
  const viewport = useWindowDimensions();
  return (
    <Backdrop label={title} onClose={onClose} onPress={() => closesOnBackdrop && onClose()}>
      <View style={[styles.card, { maxWidth: width, maxHeight: viewport.height * 0.88 }, tall && { height: TALL }]}>
        {children}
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
