import { acquireBelongings } from '../support/belongings.js';
import { DESKTOP, expect, test } from './support/fixtures.js';
import { enlargeText } from './support/largeText.js';
import { faultsOn } from './support/pageFaults.js';
import { GUEST_SCREENS, screensOf } from './support/screens.js';

const SMALL_PHONE = { width: 360, height: 740 };
const DEVICES = {
  'a 360 px phone in light': { viewport: SMALL_PHONE, colorScheme: 'light' },
  'a desktop in dark': { viewport: DESKTOP, colorScheme: 'dark' },
};

test.describe.configure({ mode: 'parallel' });

async function expectNoFaults({ page, brolga, signIn }, options) {
  test.slow();
  await page.goto('/');
  expect.soft(await faultsOn(page, GUEST_SCREENS, options)).toEqual([]);

  const investor = await brolga.investor({ cash: { AUD: '50000', USD: '50000' }, crypto: true, options: true });
  const paths = screensOf(await acquireBelongings(brolga, investor)).map(screen => screen.path);
  await investor.order({ symbol: 'BTC-USD', notional: '500' });
  await brolga.pin('AAPL', '200');
  const open = await investor.order({ symbol: 'AAPL', qty: '4', type: 'limit', limit_price: '195' });
  await signIn('/', investor);
  expect(await faultsOn(page, [`/orders/${open.id}/change`, ...paths], options)).toEqual([]);
}

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(`On ${device}`, () => {
    test.use(options);

    test('every screen is accessible, fits the window and has all its words', ({ page, brolga, signIn }) =>
      expectNoFaults({ page, brolga, signIn }));
  });
}

test.describe('On a 360 px phone with large text', () => {
  test.use({ viewport: SMALL_PHONE });

  test('every screen fits the window, and breaks no word or figure', async ({ page, brolga, signIn }) => {
    const unusedRewrites = await enlargeText(page);
    await expectNoFaults({ page, brolga, signIn }, { onlyText: true });
    expect([...unusedRewrites]).toEqual([]);
    await page.goto('/settings');
    await expect(page.getByRole('button', { name: 'Sign out' }).getByText('Sign out')).toHaveCSS('font-size', '24px');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
});
