import { useEffect, useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space, useIsDesktop } from '../../theme';
import { animateTo } from '../motion';
import { Dialog } from './Dialog';
import { Overlay } from './Overlay';

/** Rises from the bottom of a phone, as high as its content or, if `tall`, as the screen. On desktop it is a dialog. */
export function Sheet(props) {
  return useIsDesktop() ? <Dialog {...props} /> : <Overlay Frame={SheetFrame} {...props} />;
}

function SheetFrame({ closesOnBackdrop, children, ...body }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tallest = useWindowDimensions().height - insets.top - space.xl;
  const sheet = useRef(null);
  const [maxHeight] = useState(() => new Animated.Value(0));

  // The library's drag handler keeps the props of its first render.
  const onClose = useRef(body.onClose);
  useEffect(() => {
    onClose.current = body.onClose;
  });

  // The library animates only to a fixed height, so the limit rises instead and the content sets the height.
  useEffect(() => {
    sheet.current.open();
    const rise = animateTo(maxHeight, tallest, { useNativeDriver: false });
    rise.start();
    return rise.stop;
  }, [maxHeight, tallest]);

  // The library has hidden itself by now, but whether the sheet closes is for its owner to say.
  function askToClose() {
    onClose.current();
    sheet.current?.open();
  }

  const size = { height: body.tall ? tallest : 'auto', maxHeight, paddingBottom: Math.max(insets.bottom, space.lg) };
  return (
    <BottomSheet
      ref={sheet}
      draggable
      closeOnPressBack
      closeOnPressMask={closesOnBackdrop}
      openDuration={0}
      closeDuration={0}
      onClose={askToClose}
      customModalProps={{ 'aria-label': body.title, statusBarTranslucent: true }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{ wrapper: styles.scrim, draggableIcon: styles.handle, container: { ...styles.sheet, ...size } }}
    >
      {children}
    </BottomSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  handle: { height: 4, marginBottom: space.xs, backgroundColor: colors.divider },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
}));
