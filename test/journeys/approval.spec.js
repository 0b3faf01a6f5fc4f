import { approveWithPassword, DESKTOP, expect, test } from './support/fixtures.js';
import { orderStatus } from './support/ticket.js';
import { addAuthenticator } from './support/passkey.js';

test.use({ viewport: DESKTOP });

test('a passkey is set up once, then approves orders, and a failed one sends nothing', async ({
  page,
  brolga,
  signIn,
}) => {
  await brolga.pin('VOO', '500');
  const setRecognised = await addAuthenticator(page);
  const methods = [];
  page.on(
    'request',
    request => request.url().endsWith('/submit') && methods.push(request.postDataJSON().approval.method),
  );

  async function confirmBuy(qty) {
    await page.getByRole('textbox', { name: 'Quantity (units)' }).fill(qty);
    await page.getByRole('button', { name: 'Confirm buy' }).click();
  }

  const investor = await signIn('/trade/VOO');
  await confirmBuy('1');
  await expect(page.getByRole('heading', { name: 'Set up a passkey' })).toBeVisible();
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await setRecognised(false);
  await confirmBuy('2');
  await expect(page.getByText('Nothing was sent.')).toBeVisible();
  expect(methods).toEqual(['passkey']);

  await setRecognised(true);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(orderStatus(page)).toBeVisible();
  expect(methods).toEqual(['passkey', 'passkey']);

  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Security' }).click();
  const setUp = page.getByRole('button', { name: 'Set up a passkey', includeHidden: true });
  await page.getByRole('button', { name: /^Remove / }).click();
  await expect(setUp).toHaveCount(0);
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect.poll(async () => (await investor.get('/me/keys')).body.items).toEqual([]);
  await expect(setUp).toBeVisible();
});
