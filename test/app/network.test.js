import {
  backend,
  button,
  happen,
  launch,
  launchSignedIn,
  open,
  pass,
  press,
  quit,
  screen,
  setAirplaneMode,
  setAppState,
  type,
} from './support/app';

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
  expect(shows('Delayed')).toBe(true);

  Object.assign(backend.stream, { isStalled: false, silentMarkets: ['ASX'] });
  await pass(3000);
  expect(shows('Delayed')).toBe(false);
  backend.stream.silentMarkets = ['US'];
  await pass(3000);
  expect(shows('Delayed')).toBe(true);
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
