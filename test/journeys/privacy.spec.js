import { openConsole } from '../support/reviewer.js';
import { approveWithPassword, DESKTOP, expect, test } from './support/fixtures.js';
import { shownText } from './support/ticket.js';

const requestButton = page => page.getByRole('button', { name: 'Request data deletion' });

test('Acceptance check 11: deletion is refused while a position is held', async ({ page, brolga, signIn }) => {
  await brolga.pin('VOO', '500');
  const investor = await brolga.investor({ cash: { USD: '500' } });
  await investor.order({ symbol: 'VOO', qty: '1' });
  await signIn('/settings', investor);
  await requestButton(page).click();
  await expect(shownText(page, 'holds VOO')).toBeVisible();
  await requestButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Close positions and withdraw cash first');
  expect((await investor.get('/me')).body.status).toBe('verified');
});

test('a reviewer completes a deletion, which signs its user out', async ({ page, context, brolga, signIn }) => {
  const investor = await signIn('/settings/deletion', {});
  await requestButton(page).click();
  await approveWithPassword(page, investor);
  await expect(page.getByRole('button', { name: 'Withdraw the request' })).toBeVisible();

  const desk = await context.newPage();
  await desk.setViewportSize(DESKTOP);
  await openConsole(desk, brolga, '/deletions');
  await desk.getByRole('button', { name: 'Complete', exact: true }).last().click();
  await expect(desk.getByRole('dialog')).toContainText(investor.email);
  await desk.getByRole('button', { name: 'Delete data' }).click();
  await expect(shownText(desk, 'The data has been deleted')).toBeVisible();

  await page.bringToFront();
  await expect(shownText(page, 'Sign in').first()).toBeVisible();
});
