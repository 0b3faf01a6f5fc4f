import { DESKTOP, expect, test } from './support/fixtures.js';
import { confirmButton, orderStatus, sizeField } from './support/ticket.js';

test.use({ viewport: DESKTOP });

const MOST_TABS = 15;

async function tabTo(page, target) {
  for (let presses = 0; presses < MOST_TABS; presses += 1) {
    if (await target.evaluate(element => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('a whole trade by keyboard alone, with Escape closing each dialog', async ({ page, brolga, signIn }) => {
  await brolga.pin('VOO', '500');
  const investor = await signIn('/');
  const { keyboard } = page;
  const dialog = page.getByRole('dialog');

  await page.getByRole('banner').waitFor();
  await keyboard.press('/');
  await expect(dialog.getByRole('searchbox')).toBeFocused();
  await keyboard.type('voo');
  await keyboard.press('Enter');
  await expect(page).toHaveURL('/trade/VOO');

  await confirmButton(page).waitFor();
  await tabTo(page, page.getByRole('button', { name: 'Skip to the ticket' }));
  await keyboard.press('Enter');
  const orderType = page.getByRole('button', { name: 'Order type:' });
  await tabTo(page, orderType);
  await expect(orderType).not.toHaveCSS('outline-style', 'none');
  await keyboard.press('Enter');
  await expect(dialog).toContainText('Limit');
  await keyboard.press('Escape');
  await expect(orderType).toBeFocused();

  await tabTo(page, sizeField(page));
  await keyboard.type('2');
  await tabTo(page, confirmButton(page));
  await expect(confirmButton(page)).toHaveCSS('outline-offset', '2px');
  await keyboard.press('Enter');
  await expect(dialog).toContainText('Buy 2 VOO');
  await keyboard.press('Escape');
  await expect(confirmButton(page)).toBeFocused();

  await expect(confirmButton(page)).toBeEnabled();
  await keyboard.press('Enter');
  await expect(dialog.getByLabel('Password', { exact: true })).toBeFocused();
  await keyboard.type(investor.password);
  await keyboard.press('Enter');
  await expect(orderStatus(page)).toContainText('Filled');

  await tabTo(page, page.getByRole('button', { name: 'View portfolio' }));
  await keyboard.press('Enter');
  await expect(page).toHaveURL(/portfolio/);
});

test('Tab goes down a list in order after a search has recycled its rows', async ({ page, signIn }) => {
  await signIn('/markets?tab=etfs');
  const boxes = page.getByRole('checkbox');
  await boxes.nth(5).waitFor();
  const found = page.waitForResponse(/etfs\?.*q=vanguard/);
  await page.getByPlaceholder('Fund, issuer, index or holding').fill('vanguard');
  const symbols = (await (await found).json()).items.slice(0, 8).map(fund => fund.symbol);
  const boxOf = symbol => page.getByRole('checkbox', { name: `Compare ${symbol}`, exact: true });
  await expect(boxOf('QQQ')).toHaveCount(0);

  await boxOf(symbols[0]).focus();
  for (const symbol of symbols.slice(1)) {
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(boxOf(symbol)).toBeFocused();
  }
});
