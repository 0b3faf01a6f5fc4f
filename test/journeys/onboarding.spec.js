import { randomUUID } from 'node:crypto';
import { createApplicant } from '../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../dev/onboarding/forms.js';
import { canReadPdf, pdfText } from '../support/documents.js';
import { mailedCode } from '../support/mailedCode.js';
import { openConsole } from '../support/reviewer.js';
import { accepted } from '../support/sandbox.js';
import {
  applyForAccount,
  approveCase,
  attach,
  button,
  fillIdentity,
  next,
  openCase,
  textbox,
} from './support/applying.js';
import { approveWithPassword, DESKTOP, expect, test } from './support/fixtures.js';

/** A reviewer's console, beside the customer's page. */
async function openDesk(page, brolga) {
  const desk = await page.context().newPage();
  await desk.setViewportSize(DESKTOP);
  await openConsole(desk, brolga, '/identities');
  return desk;
}

async function signUp(page, brolga) {
  const login = { email: `${randomUUID().slice(-12)}@example.com`, password: 'reeds at first light' };
  await page.goto('/');
  await button(page, 'Create an account').click();
  await textbox(page, 'E-mail').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await next(page);
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(await mailedCode(brolga, login.email));
  return login;
}

for (const [kind, name, entityName] of [
  ['individual', "Siobhán O'Connor"],
  ['smsf', 'Trần Thị Mai', '<b>Trần</b> & Okafor "Super" Fund'],
  ['trust', '王秀英', '王氏 Family Trust'],
  ['company', 'Ελένη Παππά', 'Çelik & Иванов Pty Ltd'],
]) {
  test(`${kind}: from sign-up through review to a first trade, with names as typed`, async ({ page, brolga }) => {
    const holder = { ...PEOPLE.siobhan, legal_name: name, ...(await signUp(page, brolga)) };
    await fillIdentity(page, holder);
    await applyForAccount(page, kind, holder, { entity_name: entityName });
    const card = page.getByRole('group', { name: entityName ?? 'Individual account', exact: true });
    await expect(card).toContainText('Pending review');

    const desk = await openDesk(page, brolga);
    for (const [queue, title] of [['Identities', name], ...(entityName ? [['Entities', entityName]] : [])]) {
      await openCase(desk, queue, holder.email);
      await expect(desk.getByRole('heading', { level: 1 })).toHaveText(title);
      await approveCase(desk);
    }
    await desk.close();
    await expect(card).toContainText('Open');
    await expect(page.getByRole('group', { name, exact: true })).toContainText(`${name}Your identityVerified`);

    const api = brolga.client(accepted(await brolga.anonymous.post('/auth/sign-in', holder)).access_token);
    const [account] = accepted(await api.get('/accounts')).items;
    await brolga.sandbox.deposit(account, { USD: '1000' });
    await brolga.pin('VOO', '500');
    await page.goto('/trade/VOO');
    await page.getByRole('textbox', { name: /^Quantity/ }).fill('1');
    await button(page, 'Confirm buy').click();
    await approveWithPassword(page, holder);
    await page.waitForURL('/orders/*');
    await brolga.settle();

    const orderPath = new URL(page.url()).pathname;
    expect(accepted(await api.get(orderPath))).toMatchObject({ account_id: account.id, status: 'filled' });
    const confirmation = accepted(await api.get(`${orderPath}/confirmations/1/pdf`));
    if (canReadPdf) expect(pdfText(confirmation)).toContain(entityName ?? name);
    const mail = (await brolga.mail(entityName ? `officer.${holder.email}` : holder.email)).find(({ subject }) =>
      /open/.test(subject),
    );
    expect(mail.text).toContain(name);
    expect(mail.subject).toContain(entityName ?? 'individual account');
  });
}

test('Acceptance check 8: a newly submitted SMSF cannot trade, and the ticket says "Pending review"', async ({
  page,
  signIn,
}) => {
  const { email } = await signIn('/onboarding');
  await button(page, 'Open another account').click();
  await applyForAccount(page, 'smsf', { legal_name: 'Sam Sample', email });

  await page.goto('/trade/VOO');
  await page.getByRole('button', { name: /Individual/ }).click();
  await page.getByRole('dialog').getByText('Banksia Super Fund').click();
  await page.getByRole('textbox', { name: /^Quantity/ }).fill('1');
  await expect(page.getByRole('status').filter({ hasText: 'Pending review' })).toBeVisible();
  await expect(button(page, 'Confirm buy')).toBeDisabled();
});

test('asked for more, a user fixes one thing: bad input is explained, and closing the app loses nothing', async ({
  page,
  brolga,
  signIn,
}) => {
  const mai = await createApplicant(brolga, PEOPLE.mai);
  await mai.apply('identity');
  await mai.apply('individual');
  await signIn('/onboarding', mai);
  const desk = await openDesk(page, brolga);
  await openCase(desk, 'Identities', mai.email);
  await expect(desk.getByRole('img', { name: 'Photo ID' })).toHaveJSProperty('naturalWidth', 760);
  await button(desk, 'Ask for more').click();
  await desk.getByRole('textbox').fill('The photo is blurred.');
  await button(desk.getByRole('dialog'), 'Ask for more').click();

  await expect(page.getByRole('group', { name: PEOPLE.mai.legal_name })).toContainText('The photo is blurred.');
  await desk.close();
  await button(page, 'Fix and resubmit').click();
  await button(page, 'Edit Tax details').click();
  await textbox(page, 'Tax file number').fill('123 456 789');
  await expect(page.getByRole('alert')).toHaveText(/not a valid TFN/);
  await textbox(page, 'Tax file number').fill('123456782');
  await next(page);

  await button(page, 'Edit Your photo ID').click();
  await button(page, 'Remove Photo ID').click();
  await attach(page, { name: 'id.png', mimeType: 'image/png', buffer: Buffer.from('Dear diary') });
  await expect(page.getByRole('alert')).toHaveText('That file is not a JPEG, PNG or PDF.');
  const saved = page.waitForResponse(
    reply => reply.request().method() === 'PUT' && Boolean(reply.request().postDataJSON().details.document),
  );
  await attach(page, 'priya-id.jpg');
  await saved;

  await page.reload();
  await expect(page.getByRole('group', { name: 'Date of birth' })).toContainText('2 Nov 1971');
  await expect(page.getByRole('group', { name: 'Photo ID' })).toContainText('priya-id.jpg');
  await button(page, 'Resubmit for review').click();
  await expect(page.getByText('We are reviewing your application').filter({ visible: true })).toBeVisible();
});

test('a verified investor updates their address, with an approval', async ({ page, signIn }) => {
  const investor = await signIn('/settings/profile');
  await button(page, 'Update your name, address or tax details').click();
  await button(page, 'Update address').click();
  await textbox(page, 'Street address').fill('3 Billabong Way');
  await button(page, 'Save').click();
  await approveWithPassword(page, investor);
  await expect(page.getByRole('heading', { name: 'Your details' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'Address' })).toContainText('3 Billabong Way, Northcote');
});
