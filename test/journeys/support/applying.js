import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { specimen } from '../../../dev/onboarding/applicant.js';
import { accountForm } from '../../../dev/onboarding/forms.js';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const textbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const next = page => button(page, 'Continue').click();

async function choose(page, label, option) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

/** `file` is a specimen's name, or what Playwright's `setFiles` takes. */
export async function attach(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(typeof file === 'string' ? fileURLToPath(specimen(file)) : file);
}

async function fillNameAndBirth(page, { legal_name: name, dob }) {
  await textbox(page, 'Full legal name').fill(name);
  await textbox(page, 'Date of birth').fill(dob.split('-').reverse().join(''));
}

async function fillAddress(page, { street, suburb, state, postcode }) {
  await textbox(page, 'Street address').fill(street);
  await textbox(page, 'Suburb').fill(suburb);
  await textbox(page, 'Postcode').fill(postcode);
  await choose(page, 'State', state);
}

async function quoteTfn(page) {
  await page.getByRole('radio', { name: 'Quote a TFN' }).click();
  await page.getByRole('textbox', { name: 'tax file number' }).fill('123 456 782');
  await next(page);
}

export async function fillIdentity(page, person) {
  await button(page, 'Get started').click();
  await fillNameAndBirth(page, person);
  await next(page);
  await fillAddress(page, person.address);
  await next(page);
  await quoteTfn(page);
  await choose(page, 'Kind of ID', 'Photo card');
  await attach(page, person.document);
  await expect(page.getByText(person.document)).toBeVisible();
  await next(page);
  await page.getByRole('document', { name: 'How Brolga works' }).press('End');
  await button(page, 'I have read and accept').click();
  await button(page, 'Submit for review').click();
}

async function fillTrustee(page, form) {
  await page.getByRole('radio', { name: `${form.trustee_kind} trustee` }).click();
  if (form.trustee_kind === 'corporate') {
    await textbox(page, 'Trustee company name').fill(form.trustee_name);
    await textbox(page, 'Trustee company ACN').fill(form.trustee_acn);
  }
  await next(page);
}

async function fillEntity(page, kind, form) {
  await page.getByRole('textbox', { name: /^(Fund|Trust|Company) name$/ }).fill(form.entity_name);
  await page.getByRole('textbox', { name: /^A[BC]N$/ }).fill(form.entity_reg_no);
  await next(page);
  if (kind === 'trust') {
    await textbox(page, 'Settlor').fill(form.settlor);
    await textbox(page, 'Appointor').fill(form.appointor);
    await textbox(page, 'Beneficiaries or their classes').fill(form.beneficiaries);
    await choose(page, 'Kind of trust', 'Family or discretionary');
    await next(page);
  }
  if (kind === 'company') await textbox(page, 'Share of the company owned').fill(form.applicant.owned_pct);
  else await fillTrustee(page, form);

  const [officer] = form.people;
  await page.getByRole('button', { name: /^Add a (trustee|director)/ }).click();
  await fillNameAndBirth(page, officer);
  await textbox(page, 'E-mail').fill(officer.email);
  await fillAddress(page, officer.address);
  await attach(page, officer.document);
  await expect(page.getByText(officer.document)).toBeVisible();
  await next(page);
  await quoteTfn(page);
  await attach(page, form.document);
  await expect(page.getByText(form.document)).toBeVisible();
  await next(page);
}

/** From Account Type to a submitted application. */
export async function applyForAccount(page, kind, holder, changes) {
  await page.getByRole('radio', { name: new RegExp(`^${kind}`, 'i') }).click();
  await next(page);
  if (kind !== 'individual') await fillEntity(page, kind, { ...accountForm(kind, holder), ...changes });
  await expect(page.getByText(kind === 'individual' ? '(W-8BEN)' : '(W-8BEN-E)')).toBeVisible();
  for (const declaration of await page.getByRole('checkbox').all()) await declaration.click();
  await textbox(page, 'Signature').fill(holder.legal_name);
  if (kind !== 'individual') await next(page);
  await button(page, 'Submit for review').click();
  await expect(page.getByRole('heading', { name: 'We are reviewing your application' })).toBeVisible();
}

/** In the console: finds a customer's case in a queue, and opens it. */
export async function openCase(desk, queue, email) {
  await desk.getByRole('tab', { name: queue, exact: true }).click();
  await desk.getByRole('searchbox').fill(email);
  await desk.getByRole('button', { name: email }).click();
  await expect(desk.getByRole('heading', { name: 'Checklist' })).toBeVisible();
}

export async function approveCase(desk) {
  await expect(button(desk, 'Approve')).toBeDisabled();
  for (const item of await desk.getByRole('checkbox').all()) await item.click();
  await button(desk, 'Approve').click();
  await expect(desk.getByRole('searchbox')).toBeVisible();
}
