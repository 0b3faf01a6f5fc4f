import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useMemo } from 'react';
import { DockContext } from '../shared';
import { dockInFront } from './navigate';
import { dockingScreen, routeFor } from './routes';
import { FramedScreen } from './ScreenFrame';

/**
 * Makes this screen a dock: while it is in front, a screen whose manifest says `docks` opens inside it, as its `panel`
 * parameter. Gives that screen to show, or null.
 */
export function useDock() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { panel } = useRoute().params ?? {};
  const dock = useMemo(
    () => ({
      open: (path, { symbol } = {}) => navigation.setParams({ panel: path, ...(symbol && { symbol }) }),
      close: () => navigation.setParams({ panel: undefined }),
      showSymbol: symbol => navigation.setParams({ symbol }),
    }),
    [navigation],
  );
  useLayoutEffect(() => {
    if (!isFocused) return;
    dockInFront.set({ ...dock, isOpen: Boolean(panel) });
    return () => dockInFront.set(null);
  }, [dock, isFocused, panel]);

  const route = panel && routeFor(panel, true);
  const Docked = route && dockingScreen(route.name)?.component;
  if (!Docked) return null;
  return (
    <DockContext value={dock}>
      <FramedScreen key={panel} isShown={isFocused} onBack={dock.close}>
        <Docked route={route} />
      </FramedScreen>
    </DockContext>
  );
}

/** Whether this screen is in the workspace's narrow column. */
export const useIsDocked = () => Boolean(useContext(DockContext));

/** Turns the chart beside a docked screen to the instrument that it is about. */
export function useFollowSymbol(symbol) {
  const dock = useContext(DockContext);
  useEffect(() => {
    if (symbol) dock?.showSymbol(symbol);
  }, [dock, symbol]);
}
