import { useContext, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidths, makeStyles, space } from '../../theme';
import { DockContext } from '../kitContext';
import { DelayedNotice } from '../states/DelayedNotice';
import { FormScroller } from '../fields/FormScroller';
import { HoldNotice } from '../states/HoldNotice';
import { Toolbar } from './Toolbar';

const columnOf = width => ({ width: '100%', maxWidth: contentWidths[width], alignSelf: 'center' });

/** Props for pull to refresh. The spinner shows only for a refresh that the user asked for. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') return null;
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      Promise.resolve(refresh()).finally(() => setRefreshing(false));
    },
  };
}

/** A screen's scrolling part, for use alone under tabs that stay put. */
export function ScrollBody({
  width = 'full',
  padded = true,
  gap = space.lg,
  bottomInset = 0,
  onRefresh,
  children,
  ...rest
}) {
  const styles = useStyles();
  const pull = usePullToRefresh(onRefresh);
  return (
    <FormScroller
      // A keyboard can scroll only what it can focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      refreshControl={pull ? <RefreshControl {...pull} /> : undefined}
      style={styles.scroller}
      contentContainerStyle={[
        columnOf(width),
        padded && styles.padded,
        { flexGrow: 1, gap, paddingBottom: space.lg + bottomInset },
      ]}
      {...rest}
    >
      {children}
    </FormScroller>
  );
}

/** Gives the ref for a form's scroller. Each new `step` starts at its top, and so does the Tab key. */
function useStepStart(step) {
  const scroller = useRef(null);
  const shown = useRef(step);
  useEffect(() => {
    if (step === shown.current) return;
    shown.current = step;
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (Platform.OS === 'web') scroller.current?.focus({ preventScroll: true });
  }, [step]);
  return scroller;
}

/**
 * The frame of every screen: clear of the status bar, home bar and keyboard, and a readable width on desktop.
 * `inTab` says that the tab bar already covers the home bar. A body that is a list sets `scroll={false}`.
 */
export function Screen({ title, subtitle, actions, onBack, header, footer, inTab, scroll = true, children, ...body }) {
  const { width = 'regular', padded = scroll, gap = scroll ? space.lg : 0, step, subtitleLines, ...scrolling } = body;
  const scroller = useStepStart(step);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDocked = Boolean(useContext(DockContext));
  const column = columnOf(width);
  const bottomInset = inTab ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          {title !== undefined && (
            <Toolbar
              title={title}
              subtitle={subtitle}
              subtitleLines={subtitleLines}
              actions={actions}
              onBack={onBack}
            />
          )}
          {header}
          {!isDocked && <HoldNotice />}
          {!isDocked && <DelayedNotice />}
        </View>
        {scroll ? (
          <ScrollBody ref={scroller} width={width} padded={padded} gap={gap} bottomInset={bodyInset} {...scrolling}>
            {children}
          </ScrollBody>
        ) : (
          <View style={[styles.fill, column, padded && styles.padded, { gap, paddingBottom: bodyInset }]}>
            {children}
          </View>
        )}
        {Boolean(footer) && (
          <View style={styles.footerEdge}>
            <View style={[column, styles.footer, { paddingBottom: Math.max(bottomInset, space.md) }]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scroller: { flex: 1, outlineOffset: -2 },
  padded: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  footerEdge: { borderTopWidth: 1, borderColor: colors.divider },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
}));
