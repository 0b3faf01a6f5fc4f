import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screens, slotEntries } from './registry';
import { TABS_ROUTE, tabScreens } from './tabs';

const pathsOf = list => Object.fromEntries(list.map(({ name, path }) => [name, path.replace(/^\//, '')]));

export const guestScreens = () => screens.filter(({ access }) => access === 'guest' || access === 'anyone');
export const stackScreens = () => screens.filter(({ access, tab }) => access !== 'guest' && !tab);

let configs;

/** React Navigation's table of paths, for someone signed in or not. */
export function pathConfig(isSignedIn) {
  configs ??= {
    guest: { initialRouteName: 'welcome', screens: pathsOf(guestScreens()) },
    member: {
      initialRouteName: TABS_ROUTE,
      screens: { [TABS_ROUTE]: { screens: pathsOf(tabScreens()) }, ...pathsOf(stackScreens()) },
    },
  };
  return isSignedIn ? configs.member : configs.guest;
}

/** Undefined for a path that names no screen, or that was mangled on its way, as by a broken escape or a repeated value. */
export function stateFor(path, isSignedIn) {
  try {
    const state = getStateFromPath(path, pathConfig(isSignedIn));
    const values = Object.values((state && findFocusedRoute(state).params) ?? {});
    return values.some(value => typeof value === 'object') ? undefined : state;
  } catch (error) {
    if (!(error instanceof URIError)) throw error;
  }
}

/** The screen and parameters that a path names, if any. */
export function routeFor(path, isSignedIn) {
  const state = stateFor(path, isSignedIn);
  return state && findFocusedRoute(state);
}

const screenNamed = screenName => screens.find(({ name }) => name === screenName);
const pathOf = screenName => screenNamed(screenName)?.path;

export const dockingScreen = screenName => (screenNamed(screenName)?.docks ? screenNamed(screenName) : undefined);

/** The item on the desktop's rail whose section a screen is in: Settings, for /settings/security or a `section` of 'settings'. */
export const railItemAbove = screenName =>
  [...slotEntries('rail.items'), ...slotEntries('rail.footer')].find(
    ({ key, path }) => key === screenNamed(screenName)?.section || `${pathOf(screenName)}/`.startsWith(`${path}/`),
  );

export const isOnRail = screenName =>
  Boolean(pathOf(screenName)) && railItemAbove(screenName)?.path === pathOf(screenName);
