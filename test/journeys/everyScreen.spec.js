import { acquireBelongings } from '../support/belongings.js';
import { DESKTOP, expect, test } from './support/fixtures.js';
import { faultsOn } from './support/pageFaults.js';
import { GUEST_SCREENS, screensOf } from './support/screens.js';

const DEVICES = {
  'a 360 px phone in light': { viewport: { width: 360, height: 740 }, colorScheme: 'light' },
  'a desktop in dark': { viewport: DESKTOP, colorScheme: 'dark' },
};

test.describe.configure({ mode: 'parallel' });

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(`On ${device}`, () => {
    test.use(options);

    test('every screen is accessible, fits the window and has all its words', async ({ page, brolga, signIn }) => {
      test.slow();
      await page.goto('/');
      expect.soft(await faultsOn(page, GUEST_SCREENS)).toEqual([]);

      const investor = await brolga.investor({ cash: { AUD: '50000', USD: '50000' }, crypto: true, options: true });
      const paths = screensOf(await acquireBelongings(brolga, investor)).map(screen => screen.path);
      await investor.order({ symbol: 'BTC-USD', notional: '500' });
      await brolga.pin('AAPL', '200');
      const open = await investor.order({ symbol: 'AAPL', qty: '4', type: 'limit', limit_price: '195' });
      await signIn('/', investor);
      expect(await faultsOn(page, [`/orders/${open.id}/change`, ...paths])).toEqual([]);
    });
  });
}
