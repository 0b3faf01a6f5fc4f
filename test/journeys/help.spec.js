import { openConsole } from '../support/reviewer.js';
import { button } from './support/applying.js';
import { expect, PHONE, test } from './support/fixtures.js';

test.use({ viewport: PHONE });

test('someone who cannot sign in finds how to get in touch, and the guides', async ({ page, context }) => {
  await page.goto('/sign-in');
  await button(page, 'Help and complaints').last().click();
  await expect(page.getByText('hello@brolga.example')).toBeVisible();
  const opening = context.waitForEvent('page');
  await page.getByRole('button', { name: /^Guides/ }).click();
  await expect((await opening).getByRole('link', { name: 'Brolga guides' })).toBeVisible();
});

test("the guides follow the browser's text size", async ({ page }) => {
  await page.goto('/help');
  await page.evaluate(() => (document.documentElement.style.fontSize = '24px'));
  await expect(page.getByRole('paragraph').first()).toHaveCSS('font-size', '24px');
});

test('a customer queries an order, and a reviewer answers from a phone', async ({ page, context, brolga, signIn }) => {
  const ann = await brolga.investor({ cash: { USD: '5000' } });
  const order = await ann.order({ symbol: 'VOO', qty: '1' });
  await signIn(`/orders/${order.id}`, ann);
  await button(page, 'Query this order').click();
  await page.getByLabel('What would you like us to look into?').fill('Why this price?');
  await button(page, 'Send query').click();
  await expect(page.getByText('We have your message')).toBeVisible();

  const desk = await context.newPage();
  const reviewer = await openConsole(desk, brolga);
  await button(desk, 'Sections').click();
  await desk
    .getByRole('dialog')
    .getByRole('button', { name: /^Support/ })
    .click();
  await desk.getByRole('button', { name: ann.email }).click();
  await desk.getByLabel('Your answer').fill('It was the ask at the time.');
  await expect(button(desk, 'Send answer')).toBeInViewport({ ratio: 1 });
  await button(desk, 'Send answer').click();
  await expect(page.getByText('It was the ask at the time.')).toBeVisible();
  await button(desk, 'Open the order').click();
  await expect(desk.getByRole('group', { name: 'Approved by' })).toContainText(ann.email);

  await reviewer.run('restrict', { account_id: ann.account_id, reason: 'Court order' });
  await page.goto('/cash/withdraw');
  await button(page, 'Help and complaints').last().click();
  await expect(page.getByRole('button', { name: /Buy 1 VOO.*Answered/ })).toBeVisible();
});
