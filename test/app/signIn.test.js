import {
  backend,
  happen,
  launch,
  launchSignedIn,
  open,
  pass,
  phone,
  press,
  screen,
  setAppState,
  type,
} from './support/app';
import { userStorage } from '../../app/src/services/device/storage';
import { signOut } from '../../app/src/services/session';
import { PASSWORD, USER } from '../backend/fixtures';

const homeTab = () => screen.queryByRole('tab', { name: 'Home' });
const welcome = () => screen.queryByRole('button', { name: 'Create an account' });

test('a password signs in, after a refusal is shown, and both tokens go to the keychain', async () => {
  await launch();
  await press('Sign in');
  await type('E-mail', ' Mia@Example.com ');
  await type('Password', 'not the password');
  await press('Sign in');
  expect(screen.getByText('That e-mail and password do not match')).toBeVisible();

  await type('Password', PASSWORD);
  await press('Sign in');
  expect(homeTab()).toBeVisible();
  expect(JSON.parse(phone.keychain.password)).toMatchObject(backend.state.sessions[0]);
});

test('a one-time code signs in, and the link that opened the app is then followed', async () => {
  await launch('/settings/profile');
  await press('Sign in');
  await press('One-time code', 'tab');
  await type('E-mail', USER.email);
  await press('Send code');
  await type('Code', '000000');
  expect(screen.getByText('That code is wrong or has expired')).toBeVisible();

  await type('Code', backend.state.codes[USER.email]);
  expect(await screen.findByText('Customer since')).toBeOnTheScreen();
});

test("a new phone is asked for the authenticator's code after the mailed one, and is known after signing out", async () => {
  backend.state.authenticatorCode = '246810';
  await launch();
  await press('Sign in');
  await press('One-time code', 'tab');
  await type('E-mail', USER.email);
  await press('Send code');
  await type('Code', backend.state.codes[USER.email]);
  await type('Code', '000000');
  expect(screen.getByText('That code is wrong or has been used')).toBeVisible();
  await type('Code', '246810');

  await happen(signOut);
  await press('Sign in');
  await type('E-mail', USER.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  expect(homeTab()).toBeVisible();
});

test('calls that all get a 401 share one refresh', async () => {
  await launchSignedIn();
  const before = backend.callsTo('GET /accounts').length;
  backend.delay('POST /auth/refresh', 200);
  await setAppState('background');
  await pass(20_000);
  backend.expireAccessTokens();
  await setAppState('active');

  const { access_token } = backend.state.sessions[0];
  expect(backend.callsTo('POST /auth/refresh')).toHaveLength(1);
  expect(backend.callsTo('GET /accounts').length).toBeGreaterThanOrEqual(before + 2);
  for (const route of ['GET /accounts', 'GET /notifications'])
    expect(backend.callsTo(route).at(-1).token).toBe(access_token);
});

test('a refresh that cannot get through keeps the sign-in, and one that is refused leads to Welcome', async () => {
  await launchSignedIn();
  backend.state.sessions = [];
  backend.fail('POST /auth/refresh');
  await happen(() => backend.stream.drop('io server disconnect'));
  expect(homeTab()).toBeVisible();

  backend.mend('POST /auth/refresh');
  await pass(4000);
  expect(await screen.findByText('You have been signed out. Please sign in again.')).toBeVisible();
  expect(phone.keychain).toBeNull();
});

test('a returning user sees nothing until they unlock, and again after two minutes away', async () => {
  Object.assign(phone, { hasBiometrics: true, face: 'fails' });
  await launchSignedIn();
  expect(screen.getByText('Brolga is locked')).toBeVisible();
  expect(homeTab()).toBeNull();

  phone.face = 'matches';
  await press('Unlock');
  expect(homeTab()).toBeVisible();

  phone.face = 'cancels';
  for (const [awayMs, isOpen] of [
    [30_000, true],
    [120_000, false],
  ]) {
    await setAppState('background');
    jest.setSystemTime(Date.now() + awayMs);
    await setAppState('active');
    expect(Boolean(homeTab())).toBe(isOpen);
  }
});

test('signing out ends the sign-in on the server and leaves nothing on the phone', async () => {
  await launchSignedIn();
  await pass(3000);
  const stored = () => Promise.all(['offlineCopy', 'quotes'].map(userStorage.read));
  expect(await stored()).not.toContain(null);
  await happen(() => backend.notify({ kind: 'order_filled', title: 'Filled', body: 'Bought 1 VOO.' }));

  await open('/settings');
  await press('Sign out');
  await press('Sign out');
  await pass(3000);

  expect(welcome()).toBeVisible();
  expect(backend.state.sessions).toEqual([]);
  expect(backend.stream.connections()).toBe(0);
  expect(phone).toMatchObject({ keychain: null, notifications: [] });
  expect(await stored()).toEqual([null, null]);
});

test('a new install does not inherit the sign-in that iOS left in the keychain', async () => {
  phone.keychain = { password: JSON.stringify(backend.startSession()) };
  await launch();
  expect(welcome()).toBeVisible();
});
