import { backend, expectLoaded, screen, show } from './support';
import { Platform } from 'react-native';
import { replies } from '../backend/routes/recorded';
import { GUEST_SCREENS } from '../journeys/support/screens';
import { GUEST_CONTENT, MEMBER_CONTENT, MEMBER_SCREENS } from './screens';

test("React Native's own files are those of this platform", () => {
  expect(require.resolve('react-native/Libraries/Utilities/BackHandler')).toContain(`BackHandler.${Platform.OS}.js`);
});

test('every screen has its content named', () => {
  expect(Object.keys(GUEST_CONTENT)).toEqual(GUEST_SCREENS);
  expect(Object.keys(MEMBER_CONTENT).sort()).toEqual(MEMBER_SCREENS.map(({ name }) => name).sort());
});

test.each(GUEST_SCREENS)('%s loads for a guest', async path => {
  await show(path, { asGuest: true });
  expectLoaded(screen, GUEST_CONTENT[path]);
});

test.each(MEMBER_SCREENS)('$name loads', async ({ name, path }) => {
  await show(path);
  expectLoaded(screen, MEMBER_CONTENT[name]);
});

test('the withdrawal form loads once a bank account is verified', async () => {
  const route = 'GET /accounts/{id}/bank-accounts';
  backend.amend(route, { items: replies[route].items.map(bankAccount => ({ ...bankAccount, status: 'verified' })) });
  await show('/cash/withdraw');
  expectLoaded(screen, '062-000');
});

test('a disclosure loads for acceptance', async () => {
  const items = replies['GET /disclosures'].items.map(each => ({ ...each, accepted: each.kind === 'general' }));
  backend.amend('GET /disclosures', { items });
  await show('/disclosures/options/accept');
  expectLoaded(screen, items.find(({ kind }) => kind === 'options').title);
});
