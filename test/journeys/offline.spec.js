import { expect, test, whenStored } from './support/fixtures.js';

test.use({ serviceWorkers: 'allow' });

test('Acceptance check 9: offline, Instrument Detail shows the cached quote with its time, and Buy is disabled', async ({
  page,
  context,
  brolga,
  signIn,
}) => {
  const price = text => page.getByText(text).filter({ visible: true }).first();
  const buy = page.getByRole('button', { name: 'Buy', exact: true });

  async function expectCachedQuote() {
    await expect(page.getByText(/Price as of .*\d\d:\d\d/)).toBeVisible();
    await expect(price('431.17')).toBeVisible();
    await expect(buy).toBeDisabled();
  }

  await brolga.pin('MSFT', '431.17');
  const investor = await brolga.investor({ cash: { USD: '5000' } });
  await investor.put('/watchlist/MSFT');
  await signIn('/', investor);
  await expect(price('431.17')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await page.getByRole('button', { name: /MSFT/ }).click();
  await expectCachedQuote();

  await test.step('also when the app is opened without a network', async () => {
    await whenStored(page, /queryKey\W+instruments\W+MSFT\W+queryHash.*431\.17/);
    await page.reload();
    await expectCachedQuote();
  });

  await brolga.pin('MSFT', '433.08');
  await context.setOffline(false);
  await expect(price('433.08')).toBeVisible();
  await expect(buy).toBeEnabled();
});

test('a sign-out made offline reaches the server when the network returns, also after a restart', async ({
  page,
  context,
  signIn,
}) => {
  const investor = await signIn('/settings');
  const browsers = async () => (await investor.get('/me/sessions')).body.items.filter(each => each.platform === 'web');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await context.setOffline(true);
  await page.locator('[aria-modal]').getByRole('button', { name: 'Sign out' }).click();
  await whenStored(page, 'SignOut');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await browsers()).toHaveLength(1);

  await context.setOffline(false);
  await expect.poll(browsers).toEqual([]);
  await expect.poll(() => context.cookies()).toMatchObject([{ name: 'brolga_device' }]);
});
