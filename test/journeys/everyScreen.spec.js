import axe from 'axe-core';
import { acquireBelongings } from '../support/belongings.js';
import { DESKTOP, expect, test } from './support/fixtures.js';
import { GUEST_SCREENS, openScreen, screensOf } from './support/screens.js';

const DEVICES = {
  'a 360 px phone in light': { viewport: { width: 360, height: 740 }, colorScheme: 'light' },
  'a desktop in dark': { viewport: DESKTOP, colorScheme: 'dark' },
};

async function accessibilityFaults() {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function textFaults() {
  // i18next shows a key that it lacks as "namespace:key", and leaves the braces around a value that it was not given.
  const unfinished = /\b[a-z]+:[a-zA-Z]|\{\{|\b(undefined|NaN)\b|\[object /;
  const scrollsSideways = element =>
    Boolean(element) && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  return [...document.querySelectorAll('#root *:not([inert] *)')].flatMap(element => {
    const ownText = [...element.childNodes].map(node => node.nodeValue).join('');
    const words = `${ownText} ${element.ariaLabel ?? ''} ${element.placeholder ?? ''}`.trim();
    if (!words) return [];
    const { left, right } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element)) return `off the edge: ${words}`;
    return unfinished.test(words) ? `unfinished text: ${words}` : [];
  });
}

async function faultsOn(page, paths) {
  await page.getByRole('button').first().waitFor();
  await page.evaluate(axe.source);
  const faults = [];
  for (const path of paths) {
    await openScreen(page, path);
    expect.soft(new URL(page.url()).pathname).toBe(path.split('?')[0]);
    const found = [...(await page.evaluate(accessibilityFaults)), ...(await page.evaluate(textFaults))];
    faults.push(...found.map(fault => `${path} ${fault}`));
  }
  return faults;
}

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
