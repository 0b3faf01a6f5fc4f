import { createApplicant } from '../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../dev/onboarding/forms.js';
import { accepted } from '../support/sandbox.js';
import { button, next, textbox } from './support/applying.js';
import { approveWithPassword, expect, test } from './support/fixtures.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function beginFund(brolga) {
  const mai = await createApplicant(brolga, PEOPLE.mai);
  await mai.apply('identity');
  const path = `/applications/${accepted(await mai.post('/applications', { kind: 'smsf' })).id}`;
  return { mai, path, read: async () => accepted(await mai.get(path)) };
}

/** Has another device act just before this one's next write to `url` arrives. */
async function getInFirst(page, url, act) {
  let acting;
  await page.route(url, async route => {
    if (route.request().method() !== 'GET') await (acting ??= act());
    await route.continue();
  });
}

async function sign(page) {
  await expect(textbox(page, 'Signature')).toBeEmpty();
  for (const declaration of await page.getByRole('checkbox').all()) await declaration.click();
  await textbox(page, 'Signature').fill(PEOPLE.mai.legal_name);
  await next(page);
}

test('a form open on two devices loses nothing, and submits only what its review showed', async ({
  page,
  brolga,
  signIn,
}) => {
  const { mai, path, read } = await beginFund(brolga);
  await signIn(path, mai);
  await expect(heading(page, 'About the fund')).toBeVisible();
  await getInFirst(page, `**/v1${path}`, () => mai.fill('smsf'));

  await textbox(page, 'Fund name').fill('Wattle Super Fund');
  await expect(page.getByRole('radio', { name: 'From the other device' })).toContainText('Banksia Super Fund');
  await page.getByRole('radiogroup', { name: 'Name and ABN' }).getByRole('radio', { name: 'From this device' }).click();
  await button(page, 'Keep these answers').click();
  await textbox(page, 'ABN').fill('91999000111');
  for (const step of ['The trustee', 'Members and trustees', 'Tax details', 'The trust deed', 'Declarations']) {
    await next(page);
    await expect(heading(page, step)).toBeVisible();
  }
  await sign(page);
  const trustee = page.getByRole('group', { name: 'Daniel Okafor' });
  for (const detail of ['11 Feb 1969', '7 Paperbark Close', `officer.${mai.email}`, 'daniel-id.jpg']) {
    await expect(trustee).toContainText(detail);
  }
  await expect(page.getByText('deed.pdf')).toBeVisible();

  await expect.poll(async () => (await read()).details.signature).toBe(PEOPLE.mai.legal_name);
  const details = { ...(await read()).details, tax_status: 'exempt' };
  await getInFirst(page, /\/submit/, () => mai.put(path, { details }));
  await button(page, 'Submit for review').click();
  await expect(page.getByText('Updated from your other device')).toBeVisible();
  expect((await read()).status).toBe('draft');
  await sign(page);
  await expect(page.getByText('Exempt from quoting a TFN')).toBeVisible();

  await button(page, 'Edit About the fund').click();
  await textbox(page, 'Fund name').fill('Wattle Retirement Fund');
  await next(page);
  await expect(page.getByText('An answer has changed since you signed')).toBeVisible();
  await sign(page);
  await button(page, 'Submit for review').click();
  await expect(page).not.toHaveURL(/applications/);
  expect(await read()).toMatchObject({ status: 'pending', name: 'Wattle Retirement Fund' });
});

test("the browser's Back and Forward move between steps, and a field in error is brought into view", async ({
  page,
  brolga,
  signIn,
}) => {
  const { mai, path } = await beginFund(brolga);
  await signIn(path, mai);
  await textbox(page, 'Fund name').fill('Wattle Super Fund');
  await textbox(page, 'ABN').fill('91999000111');
  await next(page);
  await page.getByRole('radio', { name: 'Individual trustees' }).click();
  await page.goBack();
  await expect(textbox(page, 'Fund name')).toHaveValue('Wattle Super Fund');
  await page.goForward();
  await expect(page.getByRole('radio', { name: 'Individual trustees' })).toBeChecked();
  await next(page);

  await button(page, 'Add a trustee').click();
  for (let attempt = 1; attempt <= 2; attempt += 1) {
    await button(page, 'Add a trustee').scrollIntoViewIfNeeded();
    await expect(textbox(page, 'Full legal name')).not.toBeInViewport();
    await next(page);
    await expect(page.getByText('Enter their full legal name')).toBeInViewport();
  }

  await page.reload();
  await expect(heading(page, 'Members and trustees')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'The trustee')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'About the fund')).toBeVisible();
});

test('tax details can be saved without typing the TFN again', async ({ page, signIn }) => {
  const investor = await signIn('/onboarding');
  await button(page, 'Update tax details').click();
  await button(page, 'Save').click();
  await approveWithPassword(page, investor);
  await expect(page.getByText('Your details are updated')).toBeVisible();
});
