// First, so that axios has its adapter before the app makes its client.
import { network } from './network';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';
import { App } from '../../../app/src/App';
import { openPath } from '../../../app/src/navigation';
import { queryClient } from '../../../app/src/services/cache/queryClient';
import { deviceStorage } from '../../../app/src/services/device/storage';
import { tokenVault } from '../../../app/src/services/device/tokenVault';
import { signOut } from '../../../app/src/services/session';
import { quoteBoard } from '../../../app/src/services/socket/quoteBoard';
import { createBackend } from '../../backend/backend';
import { NOW } from '../../backend/fixtures';
import { listen, phone, resetPhone } from './phone';
import { resetFiles } from './phoneFiles';

export { phone, screen };

/** This test's in-memory backend. */
export let backend;

/** Lets time pass for the app. */
export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something outside the app, then lets the app catch up. Each round lets another layer of screens load. */
export async function happen(event) {
  await act(async () => event());
  for (let round = 0; round < 6; round++) await pass(100);
}

export async function launch(path = '/') {
  phone.launchLink = `brolga:/${path}`;
  render(<App />);
  await happen(() => {});
  await happen(() => {});
}

export async function launchSignedIn(path) {
  await tokenVault.open(backend.startSession());
  await launch(path);
}

/** Closes the app, which loses all the data that it had not stored. */
export function quit() {
  screen.unmount();
  queryClient.clear();
  quoteBoard.clear();
}

export const open = path => happen(() => openPath(path));
export const button = name => screen.getByRole('button', { name });
export const press = (name, role = 'button') =>
  happen(() => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
export const type = (label, text) => happen(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const setAirplaneMode = isOn =>
  happen(() => {
    phone.isConnected = !isOn;
    backend.setReachable(!isOn);
    phone.events.emit('network');
  });

export const setAppState = state =>
  happen(() => {
    AppState.currentState = state;
    phone.events.emit('change', state);
  });

/** Leaves the app for long enough that it locks, and comes back without unlocking it. */
export async function lock() {
  phone.face = 'cancels';
  await setAppState('background');
  jest.setSystemTime(Date.now() + 120_000);
  await setAppState('active');
}

export function unlock() {
  phone.face = 'matches';
  return press('Unlock');
}

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  backend = network.backend = createBackend();
  resetPhone();
  resetFiles();
  Linking.getInitialURL.mockImplementation(async () => (Platform.OS === 'android' ? phone.launchLink : null));
  AccessibilityInfo.announceForAccessibilityWithOptions.mockImplementation(words => phone.spoken.push(words));
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => ({ remove: listen(event, listener) }));
});

const consoleErrors = jest.spyOn(console, 'error');

afterEach(async () => {
  await act(signOut);
  await deviceStorage.clear();

  // An error boundary would otherwise hide a part that crashes only on a phone.
  const crashes = consoleErrors.mock.calls.flat().filter(logged => logged instanceof Error);
  consoleErrors.mockClear();
  expect(crashes).toEqual([]);
});
