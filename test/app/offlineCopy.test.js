import { backend, button, happen, launch, launchSignedIn, pass, quit, setAirplaneMode } from './support/app';
import { CACHE_MS, queryClient } from '../../app/src/services/cache/queryClient';
import { appVersion } from '../../app/src/services/device/build';
import { userStorage } from '../../app/src/services/device/storage';
import { signOut } from '../../app/src/services/session';

const readCopy = () => userStorage.read('offlineCopy');
const answer = (name, data, meta) => queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });

async function storedStates() {
  await pass(3000);
  const { queries } = (await readCopy()).clientState;
  return Object.fromEntries(queries.map(({ queryHash, state }) => [queryHash, state]));
}

async function restartOffline(meanwhile) {
  await pass(3000);
  quit();
  await meanwhile();
  await setAirplaneMode(true);
  await launch();
}

test('the copy holds first pages and last answers, but no failure and nothing that asks not to be kept', async () => {
  await launchSignedIn();
  await answer('private', 'a tax file number', { persist: false });
  await answer('list', { pages: ['first', 'second'], pageParams: [null, 'next'] });
  backend.refuse('GET /accounts', 'rate_limited', 'Too many requests');
  await happen(() => backend.emit('account_update', { account_id: backend.state.account.id }));
  await answer('later', 1);

  const states = await storedStates();
  expect(queryClient.getQueryState(['accounts']).status).toBe('error');
  expect(states['["accounts"]']).toMatchObject({ status: 'success', error: null, data: expect.anything() });
  expect(states['["list"]'].data).toEqual({ pages: ['first'], pageParams: [null] });
  expect(states['["private"]']).toBeUndefined();
});

test('the copy holds a hundred answers, those on show first', async () => {
  await launchSignedIn();
  await pass(1000);
  for (let count = 0; count < 120; count++) await answer(`extra ${count}`, count);
  const hashes = Object.keys(await storedStates());
  expect(hashes).toHaveLength(100);
  expect(hashes).toContain('["accounts"]');
});

test('a save that is still waiting at sign-out is dropped', async () => {
  await launchSignedIn();
  await happen(() => answer('first', 1));
  await happen(() => answer('second', 2));
  await happen(signOut);
  await pass(5000);
  expect(await readCopy()).toBeNull();
});

test('a start without a network uses the copy', async () => {
  await launchSignedIn();
  const accounts = queryClient.getQueryData(['accounts']);
  await restartOffline(() => expect(queryClient.getQueryData(['accounts'])).toBeUndefined());
  expect(queryClient.getQueryData(['accounts'])).toEqual(accounts);
});

test.each([
  ['is too old', copy => ({ ...copy, timestamp: Date.now() - CACHE_MS - 1 })],
  ['another version made', copy => ({ ...copy, buster: '0.9.0' })],
  [
    '1.0.0 made',
    () => ({ version: appVersion(), savedAt: Date.now(), answers: [{ queryKey: ['old'], data: 'outdated' }] }),
  ],
])('a copy that %s is deleted unread', async (_, change) => {
  await launchSignedIn();
  await answer('old', 'outdated');
  await restartOffline(async () => userStorage.write('offlineCopy', change(await readCopy())));
  expect(queryClient.getQueryData(['old'])).toBeUndefined();
  expect(JSON.stringify(await readCopy())).not.toContain('outdated');

  await setAirplaneMode(false);
  expect(button(/^Notifications/)).toBeVisible();
});
