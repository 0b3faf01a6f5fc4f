import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { DockContext } from '../shared';
import { dockInFront } from './navigate';
import { dockingScreen, routeFor } from './routes';
import { FramedScreen } from './ScreenFrame';

/** A form with unsaved changes stays on show until its `mayLeave` agrees, however its panel was closed or replaced. */
function useGuardedPanel() {
  const navigation = useNavigation();
  const { panel, symbol } = useRoute().params ?? {};
  const [guard, setGuard] = useState(null);
  const [shown, setShown] = useState({ panel, symbol });
  const isLeaving = panel !== shown.panel;
  if (isLeaving ? !guard : symbol !== shown.symbol) setShown({ panel, symbol });
  useEffect(() => {
    if (isLeaving) guard?.mayLeave().then(yes => (yes ? setGuard(null) : navigation.setParams(shown)));
  }, [guard, isLeaving, navigation, shown]);
  return [shown.panel, setGuard];
}

/**
 * Makes this screen a dock: while it is in front, a screen whose manifest says `docks` opens inside it, as its `panel`
 * parameter. Gives that screen to show, or null.
 */
export function useDock() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [panel, setGuard] = useGuardedPanel();
  const dock = useMemo(
    () => ({
      open: (path, { symbol } = {}) => navigation.setParams({ panel: path, ...(symbol && { symbol }) }),
      close: () => navigation.setParams({ panel: undefined }),
      showSymbol: symbol => navigation.setParams({ symbol }),
      setGuard,
    }),
    [navigation, setGuard],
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
