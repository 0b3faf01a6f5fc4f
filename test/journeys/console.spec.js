import fs from 'node:fs';
import { createApplicant } from '../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../dev/onboarding/forms.js';
import { acquireBelongings } from '../support/belongings.js';
import { payer } from '../support/debits.js';
import { mailedCode } from '../support/mailedCode.js';
import { openConsole, signedInReviewer } from '../support/reviewer.js';
import { accepted } from '../support/sandbox.js';
import { button, next, textbox } from './support/applying.js';
import { DESKTOP, expect, PHONE, test } from './support/fixtures.js';
import { faultsOn } from './support/pageFaults.js';

test.use({ viewport: DESKTOP });

/** Opens an action's dialog from `opener`, fills it in and confirms it. */
async function act(page, opener, confirm, fields = {}) {
  await opener.click();
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await dialog.getByLabel(label, { exact: true }).fill(value);
  await button(dialog, confirm).click();
}

test('a reviewer signs in with a password and a mailed code, restricts an account, finds that in the log and signs out', async ({
  page,
  brolga,
}) => {
  const { email, password } = await signedInReviewer(brolga);
  const ann = await brolga.investor();
  await page.goto('/console/customers');
  await textbox(page, 'Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await next(page);
  await expect(page.getByText('We sent a six-digit code')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(await mailedCode(brolga, email));

  await page.getByRole('button', { name: ann.email }).click();
  await act(page, button(page, 'Restrict'), 'Restrict', { Reason: 'Court order' });
  await expect(button(page, 'Lift restriction')).toBeVisible();
  expect((await ann.draft({ symbol: 'VOO', qty: '1' })).body.code).toBe('account_restricted');

  await button(page, 'Account log').click();
  await expect(page.getByRole('main')).toContainText(`${email}restrict${ann.account_id}`);
  await button(page, 'You').click();
  await button(page, 'Sign out').click();
  await expect(textbox(page, 'Work e-mail')).toBeVisible();
  expect((await page.request.get('/v1/console/me')).status()).toBe(401);
});

test('the Tab key goes on from the page that a section opened, not from the rail', async ({ page, brolga }) => {
  await openConsole(page, brolga, '/customers');
  await page.getByRole('navigation').getByRole('button', { name: 'Reconcile' }).press('Enter');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Upload statement')).toBeFocused();
});

test('a case that is withdrawn while open loses its buttons', async ({ page, brolga }) => {
  const applicant = await createApplicant(brolga, Object.values(PEOPLE)[1]);
  await applicant.apply('identity');
  const { id } = await applicant.apply('trust');
  await page.clock.install();
  await openConsole(page, brolga, `/cases/${id}`);
  await expect(button(page, 'Approve')).toBeVisible();

  accepted(await applicant.delete(`/applications/${id}`));
  await page.clock.fastForward(15_000);
  await expect(page.getByText('This case is no longer here')).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();
});

test('a reviewer halts and resumes an instrument, records and withdraws a split, and resolves an exception', async ({
  page,
  brolga,
}) => {
  const ann = await brolga.investor();
  const refusal = async () => (await ann.draft({ symbol: 'BHP', qty: '1' })).body.code;
  await openConsole(page, brolga, '/halts');
  await act(page, button(page, 'Halt trading'), 'Halt trading', { Symbol: 'bhp', Reason: 'News pending' });
  await expect.poll(refusal).toBe('halted');
  await act(page, button(page, 'Resume'), 'Resume');
  await expect.poll(refusal).toBe('insufficient_cash');

  await page.getByRole('tab', { name: 'Corporate actions' }).click();
  await act(page, button(page, 'Split'), 'Record', { Symbol: 'BHP', 'Units after': '4', Date: '2040-03-01' });
  await expect(page.getByText('BHP · 4 for 1 · Applies on 1 Mar 2040')).toBeVisible();
  await button(page, 'Confirm').click();
  await act(page, button(page, 'Withdraw'), 'Withdraw');
  await expect(page.getByText('4 for 1')).toBeHidden();

  await brolga.ctx.exceptions.raise({ kind: 'stray_report', message: 'A report fits no order' });
  await page.getByRole('tab', { name: 'Exceptions' }).click();
  await act(page, button(page, 'Resolve').last(), 'Resolve', { 'What was done': 'The broker withdrew it' });
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(page.getByRole('main')).toContainText('The broker withdrew it');
});

test('a reviewer is stopped at a dividend in cents, sees whom it pays, and reverses it', async ({ page, brolga }) => {
  await brolga.pin('MSFT', '10');
  const ann = await brolga.investor({ cash: { USD: '2000' } });
  await ann.order({ symbol: 'MSFT', qty: '100' });
  const bought = { at: '2027-02-01T15:00:00Z' };
  await brolga.ctx.db.models.Movement.update(bought, { where: { account_id: ann.account_id } });

  await openConsole(page, brolga, '/corporate-actions');
  await act(page, button(page, 'Dividend'), 'Record', {
    Symbol: 'MSFT',
    'Cash per unit': '22.5',
    'Ex-date': '2027-03-01',
  });
  await expect(page.getByText('USD 22.50 a unit is over 20% of the price')).toBeInViewport();
  await page.getByRole('checkbox', { name: /^Pay it even if/ }).click();
  await button(page, 'Record').click();
  await expect(page.getByText('Pays USD 2,250.00, before tax, to 1 holder of 100 units.')).toBeVisible();
  await button(page, 'Confirm').click();

  await act(page, button(page, 'Reverse'), 'Reverse', { Reason: 'Entered in cents' });
  await expect(page.getByText('Takes back USD 2,250.00, before tax, from 1 holder.')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByText(/^Reversed /)).toBeVisible();
  await expect(button(page, 'Reverse')).toBeHidden();
});

/** Read from the features' manifests, so that a new page is scanned without being listed here. */
function consolePaths(ids) {
  const features = new URL('../../console/src/features/', import.meta.url);
  return fs
    .readdirSync(features, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .flatMap(({ name }) => [
      ...fs.readFileSync(new URL(`${name}/index.js`, features), 'utf8').matchAll(/path: '(.+?)'/g),
    ])
    .map(([, path]) => `/console${path.replace(/([\w-]+)\/:id/, (_, thing) => `${thing}/${ids[thing]}`)}`);
}

test('every console page is accessible, fits the window and has all its words, in both themes', async ({
  page,
  brolga,
}) => {
  test.slow();
  await page.goto('/console/');
  expect(await faultsOn(page, ['/console/'])).toEqual([]);

  const applicant = await createApplicant(brolga, Object.values(PEOPLE)[0]);
  await applicant.apply('identity');
  const application = await applicant.apply('smsf');
  const ann = await brolga.investor({ cash: { AUD: '5000', USD: '5000' } });
  const ids = await acquireBelongings(brolga, ann);
  const bankAccount = ids['bank-accounts'];
  const reviewer = await openConsole(page, brolga);
  accepted(await reviewer.run('verify-bank-account', { id: bankAccount }));
  const withdrawal = { bank_account_id: bankAccount, amount: '100', approval: ann.approval };
  accepted(await ann.post(`/accounts/${ann.account_id}/withdrawals`, withdrawal));
  const batch = accepted(await reviewer.run('batch-payments', { currency: 'AUD' }));
  accepted(await (await payer(brolga)).approve());
  await brolga.settle();
  const debits = accepted(await reviewer.run('batch-debits', {}));
  const statement = new FormData();
  statement.set('venue', 'us_broker');
  statement.set('file', new Blob(['symbol,quantity\nMSFT,3']), 'holdings.csv');
  const reconciliation = accepted(await reviewer.post('/console/reconciliations/holdings', statement));

  const paths = consolePaths({
    ...ids,
    queries: ids['support-cases'],
    cases: application.id,
    customers: ann.user_id,
    batches: batch.subject,
    'debit-batches': debits.subject,
    reconciliations: reconciliation.id,
  });
  expect(paths).toContain(`/console/cases/${application.id}`);
  expect(paths.join()).not.toContain('undefined');
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    expect(await faultsOn(page, paths), colorScheme).toEqual([]);
  }
  await page.setViewportSize(PHONE);
  expect(await faultsOn(page, paths), 'on a phone').toEqual([]);
});
