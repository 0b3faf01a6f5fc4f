import {
  backend,
  button,
  happen,
  launch,
  launchSignedIn,
  open,
  pass,
  phone,
  press,
  quit,
  screen,
  setAirplaneMode,
  setAppState,
  type,
} from './support/app';
import { signOut } from '../../app/src/services/session';

const shows = text => screen.queryAllByText(text).length > 0;

test('a call that takes ten seconds ends in a retry state', async () => {
  backend.delay('GET /instruments/{symbol}', 60_000);
  await launchSignedIn('/instruments/BTC-USD');
  await pass(8000);
  expect(shows(/taking too long/)).toBe(false);
  await pass(3000);
  expect(shows(/taking too long/)).toBe(true);

  backend.mend('GET /instruments/{symbol}');
  await press('Try again');
  expect(shows('Bitcoin')).toBe(true);
});

test('started offline, the app shows the stored quote with its time and takes no order until it is back', async () => {
  await launchSignedIn('/instruments/VOO');
  await happen(() => backend.pushQuote('VOO', '512.34'));
  await pass(3000);
  quit();
  await setAirplaneMode(true);
  await launch('/instruments/VOO');
  expect(shows(/512\.34/)).toBe(true);
  expect(shows(/Price as of/)).toBe(true);
  expect(button('Buy')).toBeDisabled();

  await open('/trade/VOO');
  await type('Quantity (units)', '1');
  expect(button('Confirm buy')).toBeDisabled();
  await setAirplaneMode(false);
  expect(button('Confirm buy')).toBeEnabled();
});

test('Delayed shows after ten silent seconds, and while the server has lost that market', async () => {
  await launchSignedIn('/instruments/VOO');
  backend.stream.isStalled = true;
  await pass(8000);
  expect(shows('Live')).toBe(true);
  await pass(2000);
  expect(screen.getAllByText('Delayed')).toHaveLength(1);

  Object.assign(backend.stream, { isStalled: false, silentMarkets: ['ASX'] });
  await pass(3000);
  expect(shows('Delayed')).toBe(false);
  backend.stream.silentMarkets = ['US'];
  await pass(3000);
  expect(shows('Delayed')).toBe(true);
});

test('Home says Delayed only while a price that it shows has stopped', async () => {
  await launchSignedIn();
  backend.stream.silentMarkets = ['CRYPTO'];
  await pass(3000);
  expect(shows('Delayed')).toBe(false);
  backend.stream.silentMarkets = ['ASX'];
  await pass(3000);
  expect(shows('Delayed')).toBe(true);
  await open('/settings');
  expect(shows('Delayed')).toBe(false);
});

test('a split rescales the price that is shown, even while its feed is silent', async () => {
  await launchSignedIn('/instruments/VOO');
  backend.state.quotes.VOO = { ...backend.state.quotes.VOO, bid: '123.4', ask: '123.5', last: '123.45' };
  await happen(() => backend.stream.emit('split', { symbol: 'VOO', at: new Date().toISOString() }));
  await pass(200);
  expect(shows(/123\.45/)).toBe(true);
});

test('Portfolio says Delayed when the stream stops', async () => {
  await launchSignedIn('/portfolio');
  backend.stream.isStalled = true;
  await pass(11_000);
  expect(shows('Delayed')).toBe(true);
});

test('a network that swallows traffic is Offline until something gets through', async () => {
  await launchSignedIn('/instruments/VOO');
  backend.stream.isStalled = true;
  const answer = jest.spyOn(backend, 'answer').mockReturnValue(new Promise(() => {}));
  backend.state.isReachable = false;
  await pass(15_000);
  expect(shows('Offline')).toBe(true);
  expect(button('Buy')).toBeDisabled();

  answer.mockRestore();
  backend.stream.isStalled = false;
  backend.setReachable(true);
  await pass(10_000);
  expect(button('Buy')).toBeEnabled();
});

test('a failed refresh is tried again unasked, less and less often', async () => {
  await launchSignedIn('/portfolio');
  const readsSoFar = backend.callsTo('GET /accounts').length;
  backend.refuse('GET /accounts', 'rate_limited', 'Too many requests');
  await happen(() => backend.emit('account_update', { account_id: backend.state.account.id }));
  await pass(20_000);
  expect(shows(/Couldn’t refresh/)).toBe(true);
  expect(backend.callsTo('GET /accounts').length - readsSoFar).toBeLessThan(8);

  backend.mend('GET /accounts');
  await pass(15_000);
  expect(shows(/Couldn’t refresh/)).toBe(false);
});

test('a change whose refresh was lost shows within seconds', async () => {
  await launchSignedIn('/portfolio');
  backend.state.account.state = 'restricted';
  backend.fail('GET /accounts');
  await happen(() => backend.emit('account_update', { account_id: backend.state.account.id }));
  backend.mend('GET /accounts');
  expect(shows('Restricted')).toBe(false);
  await pass(2000);
  expect(shows('Restricted')).toBe(true);
});

test('holdings are valued again once a split has reached prices', async () => {
  await launchSignedIn('/portfolio');
  const readsSoFar = backend.callsTo('GET /accounts').length;
  await happen(() => backend.emit('split', { symbol: 'VOO', at: new Date().toISOString() }));
  expect(backend.callsTo('GET /accounts')).toHaveLength(readsSoFar + 1);
});

test('an option chain that the feed could not list loads by itself once it can', async () => {
  const CHAIN = 'GET /options/{underlying}/chain';
  backend.refuse(CHAIN, 'quote_stale', 'The feed is not answering');
  await launchSignedIn('/options/AAPL');
  expect(shows('The feed is not answering')).toBe(true);
  backend.mend(CHAIN);
  await pass(11_000);
  expect(shows('The feed is not answering')).toBe(false);
});

test('what changes unannounced is read again, but not in the background, and what is announced is left alone', async () => {
  backend.notify({ kind: 'order_filled', title: 'Filled', body: 'Bought 1 VOO.' });
  await launchSignedIn();
  expect(button('Notifications, 1 unread')).toBeVisible();
  const accountReads = backend.callsTo('GET /accounts').length;
  backend.state.notifications[0].read_at = new Date().toISOString();
  await pass(15_000);
  expect(screen.queryByRole('button', { name: /unread/ })).toBeNull();
  expect(backend.callsTo('GET /accounts')).toHaveLength(accountReads);

  await setAppState('background');
  const listReads = backend.callsTo('GET /watchlist').length;
  await pass(30_000);
  expect(backend.callsTo('GET /watchlist')).toHaveLength(listReads);
});

test('a screen behind another is not polled, and catches up when it returns', async () => {
  const reads = () => ['GET /watchlist', 'GET /notifications'].map(route => backend.callsTo(route).length);
  await launchSignedIn();
  await open('/settings');
  const before = reads();
  await pass(45_000);
  expect(reads()).toEqual(before);
  await press('Back');
  expect(reads()).toEqual(before.map(count => count + 1));
});

test.each([
  ['stays open', () => {}],
  ['is closed meanwhile', () => (quit(), launch())],
])('a sign-out made offline reaches the server when the network returns, if the app %s', async (_, meanwhile) => {
  await launchSignedIn();
  await setAirplaneMode(true);
  await happen(signOut);
  await meanwhile();
  expect(button('Sign in')).toBeVisible();
  expect(backend.state.sessions).toHaveLength(1);

  await setAirplaneMode(false);
  expect(backend.state.sessions).toEqual([]);
  expect(phone.keychain).toBeNull();
});

test('on return from the background a dead socket is replaced, and what was missed is fetched', async () => {
  await launchSignedIn();
  await setAppState('background');
  backend.stream.isStalled = true;
  backend.pushQuote('VOO', '507.07');
  backend.notify({ kind: 'order_filled', title: 'Filled', body: 'Bought 1 VOO.' });
  backend.stream.isStalled = false;
  jest.setSystemTime(Date.now() + 6000);
  await setAppState('active');

  expect(shows('507.07')).toBe(true);
  expect(button('Notifications, 1 unread')).toBeVisible();
  expect(backend.stream.connections()).toBe(1);
});

test('only the symbols on the screen in front are streamed', async () => {
  const streamed = () =>
    backend.stream
      .subscriptions()
      .filter(symbol => symbol !== 'AUDUSD')
      .sort();
  await launchSignedIn();
  expect(streamed()).toEqual(['AAPL', 'BHP.AX', 'VOO']);
  await open('/instruments/AAPL');
  expect(streamed()).toEqual(['AAPL']);
  await press('Back');
  expect(streamed()).toEqual(['AAPL', 'BHP.AX', 'VOO']);
});
