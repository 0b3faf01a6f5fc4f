import { createNavigationContainerRef, findFocusedRoute, StackActions } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { createSignal } from '../services/signal';
import { store } from '../store';
import { selectIsSignedIn } from '../store/session';
import { dockingScreen, routeFor } from './routes';
import { TABS_ROUTE, tabScreens } from './tabs';

export const navigationRef = createNavigationContainerRef();

/** The navigators' state, for the parts of the frame that lie outside them. */
export const rootState = createSignal(null);

export const useIsInFront = screenName =>
  useSyncExternalStore(
    rootState.subscribe,
    () => Boolean(rootState.get()) && findFocusedRoute(rootState.get()).name === screenName,
  );

/** The workspace's column, while the workspace is in front. */
export const dockInFront = createSignal(null);

let waitingPath = null;

/** Keeps a link that came before sign-in, or before the screens were ready, for `openWaitingPath`. */
export function openLater(path) {
  waitingPath = path;
}

export function openWaitingPath() {
  const path = waitingPath;
  waitingPath = null;
  if (path) openPath(path);
}

const isTab = name => tabScreens().some(tab => tab.name === name);

/** Without parameters, the tab shows what it last showed. */
export const openTab = (screen, params) =>
  navigationRef.navigate(TABS_ROUTE, { screen, params, merge: !params }, { pop: true });

/** Opens a screen by its path, from `pathTo` or a link. Path and query values arrive as `route.params`. */
export function openPath(path, { replace = false } = {}) {
  const route = navigationRef.isReady() && routeFor(path, selectIsSignedIn(store.getState()));
  if (!route) return openLater(path);

  const { name, params } = route;
  if (isTab(name)) return openTab(name, params);
  if (dockInFront.get() && dockingScreen(name)) return dockInFront.get().open(path, params);
  const shown = navigationRef.getCurrentRoute();
  if (shown.name === name && shallowEqual(shown.params, params)) return;
  // A docked screen is not on the stack, so replacing it would take the workspace away.
  const isReplacing = replace && !dockInFront.get()?.isOpen;
  navigationRef.dispatch(isReplacing ? StackActions.replace(name, params) : StackActions.push(name, params));
}

/** Opens a section of its own, leaving nothing of the last one piled up beneath it. */
export function openFromRail(path) {
  const { name, params } = routeFor(path, true);
  if (isTab(name)) return openTab(name, params);
  const state = navigationRef.getRootState();
  navigationRef.reset({ ...state, index: 1, routes: [state.routes[0], { key: `${name}-section`, name, params }] });
}

export function goBack() {
  if (dockInFront.get()?.isOpen) return dockInFront.get().close();
  if (navigationRef.canGoBack()) navigationRef.goBack();
}
