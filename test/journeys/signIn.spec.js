import { randomUUID } from 'node:crypto';
import { appCode } from '../support/authenticator.js';
import { DESKTOP, expect, test } from './support/fixtures.js';

const NEW_PASSWORD = 'wetland sunrise dance';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const welcome = page => button(page, 'Create an account');

async function mailedCode(brolga, email) {
  const latest = async () => (await brolga.mail(email))[0]?.text.match(/code is (\d{6})/)?.[1];
  await expect.poll(latest).toBeTruthy();
  return latest();
}

test('a newcomer signs up with a mailed code and is taken to onboarding', async ({ page, brolga }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await welcome(page).click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('short');
  await button(page, 'Continue').click();
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();

  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Continue').click();
  const code = await mailedCode(brolga, email);
  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await page.keyboard.type(code);
  await expect(page).toHaveURL(/\/onboarding/);
});

test('a forgotten password is reset, which signs out other devices', async ({ page, brolga }) => {
  const investor = await brolga.investor({});
  await page.goto('/settings/security');
  await button(page, 'Sign in').click();
  await button(page, 'Forgot password?').click();
  await field(page, 'New password').fill(NEW_PASSWORD);
  await field(page, 'E-mail').fill(investor.email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await mailedCode(brolga, investor.email));

  await expect(page.getByText('nothing can leave your accounts')).toBeVisible();
  expect((await investor.get('/me')).status).toBe(401);
});

test('a device that is signed out from elsewhere returns to Welcome at once', async ({ page, signIn }) => {
  const investor = await signIn('/settings/security');
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  await investor.delete('/me/sessions');
  await expect(page.getByText('You have been signed out')).toBeVisible();
});

test('a browser that adds an authenticator and changes its e-mail stays known, until its cookies go', async ({
  page,
  brolga,
  signIn,
}) => {
  const { password } = await signIn('/settings/authenticator');
  const email = `${randomUUID()}@example.com`;
  async function approve() {
    await field(page, 'Password').fill(password);
    await button(page, 'Approve').click();
  }
  async function signInAgain() {
    await page.goto('/');
    await button(page, 'Sign in').click();
    await field(page, 'E-mail').fill(email);
    await field(page, 'Password').fill(password);
    await page.keyboard.press('Enter');
  }

  await button(page, 'Add authenticator app').click();
  await approve();
  const key = await page.getByText(/^([A-Z2-7]{4} ){7}/).innerText();
  await field(page, 'Code').fill(appCode(key.replaceAll(' ', '')));
  const recoveryCode = await page
    .getByText(/^(\w{4}-){3}/)
    .first()
    .innerText();
  await button(page, 'I have saved them').click();

  await page.goto('/settings/email');
  await field(page, 'New e-mail').fill(email);
  await button(page, 'Send code').click();
  await approve();
  await field(page, 'Code').fill(await mailedCode(brolga, email));
  await expect(page.getByText('E-mail changed', { exact: true })).toBeVisible();

  await page.context().clearCookies({ name: 'brolga_refresh' });
  await signInAgain();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.context().clearCookies();
  await signInAgain();
  await button(page, 'Use a recovery code').click();
  await field(page, 'Recovery code').fill(recoveryCode);
  await button(page, 'Confirm').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

const readableByScripts = page =>
  page
    .context()
    .storageState({ indexedDB: true })
    .then(({ cookies, origins }) => JSON.stringify([cookies.filter(({ httpOnly }) => !httpOnly), origins]));

test.describe('on desktop', () => {
  test.use({ viewport: DESKTOP });

  test('tabs share a sign-in that scripts cannot read, and signing out clears them all', async ({
    page,
    context,
    brolga,
  }) => {
    const investor = await brolga.investor({ cash: { AUD: '1234' } });
    await page.goto('/sign-in');
    await expect(field(page, 'E-mail')).toBeFocused();
    await page.keyboard.type(investor.email);
    await page.keyboard.press('Tab');
    await page.keyboard.insertText(investor.password);
    const answer = page.waitForResponse('**/auth/sign-in');
    await page.keyboard.press('Enter');
    const { access_token, refresh_token } = await (await answer).json();
    await expect(page.getByText('1,234.00').first()).toBeVisible();

    const other = await context.newPage();
    await Promise.all([other.goto('/settings/profile'), page.reload()]);
    await expect(other.getByText(investor.email)).toBeVisible();
    await expect.poll(() => readableByScripts(page)).toContain(investor.account_id);
    const cookie = (await context.cookies()).find(({ name }) => name === 'brolga_refresh');
    expect(refresh_token).toBeNull();
    for (const token of [cookie.value, access_token]) expect(await readableByScripts(page)).not.toContain(token);

    await page.bringToFront();
    await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(welcome(page)).toBeVisible();
    await expect(welcome(other)).toBeVisible();
    await expect.poll(() => context.cookies()).toMatchObject([{ name: 'brolga_device', httpOnly: true }]);
    expect(await readableByScripts(page)).not.toContain(investor.account_id);
  });
});
