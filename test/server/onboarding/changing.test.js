import { expect, test } from 'vitest';
import { DAY_MS, sydneyDate } from '#core/calendar/dates';
import { differencesOf } from '#core/onboarding/changes';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { documentForm } from '../../support/belongings.js';
import { canReadPdf, openPack, pdfText } from '../../support/documents.js';
import { codeOf, itemsAt, join, sharedFund } from '../../support/members.js';
import { accepted } from '../../support/sandbox.js';
import { AUD_BANK, brolga, customer, openBackOffice, reviewer, wait } from '../bank/backOffice.js';
import { decide, read } from './reviewDesk.js';

openBackOffice();

/** Submits a change of the approved application of a `kind`. `alter(details, upload)` gives the new answers. */
async function askToChange(person, kind, alter) {
  const record = (await itemsAt(person, '/applications')).find(each => each.kind === kind && !each.amends_id);
  const { id, details, holder } = accepted(await person.post(`/applications/${record.id}/changes`));
  const upload = async () => accepted(await person.post(`/applications/${id}/documents`, documentForm())).id;
  const form = { ...details, evidence: await upload(), ...(await alter(details, upload)) };
  const signed = { declares_authority: true, declares_us_tax: true, signature: form.legal_name || holder.legal_name };
  for (const saved of [form, { ...form, ...signed }])
    accepted(await person.put(`/applications/${id}`, { details: saved }));
  return person.post(`/applications/${id}/submit`);
}

async function rename(person, name) {
  const alter = async (_, upload) => ({ legal_name: name, id_type: 'passport', document: await upload() });
  accepted(await decide(accepted(await askToChange(person, 'identity', alter)), 'approved'));
}

const withPriyaInstead = async (_, upload) => ({
  entity_name: 'Wattle Super Fund',
  people: [{ ...PEOPLE.priya, email: 'priya@example.com', document: await upload() }],
});
const namesIn = async (person, path) => (await read(person, `${path}/details`)).people.map(({ name }) => name);

test('a new legal name is on new documents only, and bank accounts are checked against it', async () => {
  const sam = await customer({ AUD: '100', USD: '5000' });
  const withdraw = await sam.verifiedBank(AUD_BANK);
  const earlier = await sam.order({ symbol: 'VOO', qty: '1' });
  const date = sydneyDate(brolga.ctx.clock.now());
  await wait(DAY_MS);
  await rename(sam, 'Sam After');
  const later = await sam.order({ symbol: 'VOO', qty: '1' });

  const confirmationOf = async ({ id }) => JSON.stringify(await read(sam, `/orders/${id}/confirmations`));
  const valuationOn = async day => pdfText(await sam.read(`/reports/valuation.pdf?date=${day}`));
  expect(await confirmationOf(earlier)).toContain('Sam Sample');
  expect(await confirmationOf(later)).toContain('Sam After');
  if (canReadPdf) {
    expect(await valuationOn(date)).toContain('Sam Sample');
    expect(await valuationOn(sydneyDate(brolga.ctx.clock.now()))).toContain('Sam After');
  }
  expect(await read(sam, '/me/identity')).toMatchObject({ legal_name: 'Sam After', tax_status: 'tfn' });
  expect((await withdraw({ amount: '10' })).code).toBe('bank_account_unverified');
});

test('a change that drops the trustee who opened the fund removes them, but only once it is approved', async () => {
  const { owner, trustee, path } = await sharedFund(brolga);
  const accountant = await join(owner, await brolga.investor(), 'view');
  const change = accepted(await askToChange(trustee, 'smsf', withPriyaInstead));
  expect((await itemsAt(owner, '/notifications'))[0].body).toContain('trustees: Daniel Okafor, Priya Raman.');

  const shown = await read(reviewer, `/console/cases/${change.id}`);
  expect(shown.dropped_admins).toEqual(['Sam Sample']);
  expect(differencesOf({ ...shown, holder: shown.holder.details }, key => key)).toMatchObject([
    { key: 'entity_name', after: 'Wattle Super Fund' },
    { label: 'Sam Sample', after: undefined },
    { label: 'Priya Raman', before: undefined },
  ]);
  expect(await codeOf(decide(change, 'approved', { checked: [] }))).toBe('checklist_incomplete');
  expect((await owner.order({ symbol: 'VOO', qty: '1' })).status).toBe('filled');

  accepted(await decide(change, 'approved'));
  expect(await codeOf(decide(change, 'approved'))).toBe('already_decided');
  expect((await owner.get(path)).status).toBe(404);
  expect(await read(trustee, path)).toMatchObject({ name: 'Wattle Super Fund', state: 'active' });
  expect(await namesIn(accountant, path)).toEqual(['Daniel Okafor', 'Priya Raman']);

  const { documents } = await read(trustee, `${path}/details`);
  expect(documents.map(({ purpose }) => purpose)).toEqual(['change', 'identity']);
  expect(await read(accountant, `${path}/details`)).toMatchObject({
    documents: [],
    application_id: null,
    has_tax_number: true,
  });
  for (const { id } of documents) {
    expect((await trustee.get(`/documents/${id}`)).status).toBe(200);
    expect(await codeOf(accountant.get(`/documents/${id}`))).toBe('not_permitted');
  }
});

test('an admin who is renamed while a change waits stays an admin, and past trades keep their old name', async () => {
  const { owner, trustee, path } = await sharedFund(brolga);
  await trustee.order({ account_id: owner.account_id, symbol: 'VOO', qty: '1' });
  await wait(1000);
  const change = accepted(await askToChange(owner, 'smsf', () => ({ address: PEOPLE.priya.address })));
  expect(await codeOf(askToChange(trustee, 'smsf', withPriyaInstead))).toBe('change_pending');
  await rename(trustee, 'Daniel Adeyemi');
  accepted(await decide(change, 'approved'));

  expect((await read(trustee, path)).role).toBe('admin');
  expect(await namesIn(trustee, path)).toEqual(['Sam Sample', 'Daniel Adeyemi']);
  expect((await itemsAt(owner, `${path}/activity`))[0].approved_by_name).toBe('Daniel Okafor');
  const pack = openPack(await read(owner, `${path}/reports/year-end.zip?year=2027`));
  for (const name of ['transactions.csv', 'cash-statement.csv', 'confirmations.csv'])
    expect(pack[name].at(-1)['Approved by']).toBe('Daniel Okafor');
  expect((await itemsAt(trustee, '/applications')).filter(each => each.amends_id)).toEqual([]);
});

test("a change keeps to an application's rules, and its rejection leaves the account as it was", async () => {
  const owner = await customer({}, { account_type: 'smsf' });
  const refusalOf = async changes => (await askToChange(owner, 'smsf', () => changes)).body;
  const before = await owner.read('');
  expect((await refusalOf({})).code).toBe('nothing_changed');
  expect((await refusalOf({ entity_reg_no: '40999000222', people: [] })).problems).toEqual({
    entity_reg_no: expect.stringContaining('another entity'),
    group: expect.stringContaining('at least two'),
  });

  const alter = async (...given) => ({ ...(await withPriyaInstead(...given)), entity_reg_no: before.entity_reg_no });
  accepted(await decide(accepted(await askToChange(owner, 'smsf', alter)), 'rejected', { note: 'It is unsigned.' }));
  expect(await owner.read('')).toMatchObject({ state: 'active', name: before.name });
});
