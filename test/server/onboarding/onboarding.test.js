import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ENTITY_KINDS, MAX_DOCUMENT_BYTES } from '#core/onboarding/kinds';
import { CHECKLISTS } from '#core/onboarding/review';
import { createApplicant, specimen } from '../../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
let reviewer;
beforeAll(async () => {
  brolga = await startTestSandbox();
  reviewer = await signedInReviewer(brolga);
});
afterAll(() => brolga.close());

const newApplicant = changes => createApplicant(brolga, { ...PEOPLE.mai, ...changes });
const decide = ({ id, kind, revision }, outcome, fields, by = reviewer) =>
  by.post(`/console/cases/${id}/decision`, { outcome, revision, checked: CHECKLISTS[kind], ...fields });
const read = async (client, path) => accepted(await client.get(path));
const stateOf = async (applicant, { account_id: id }) => (await read(applicant, `/accounts/${id}`)).state;
const logOf = async applicant => (await read(reviewer, `/console/log?q=${applicant.user_id}`)).items;

async function verifiedApplicant(changes) {
  const applicant = await newApplicant(changes);
  accepted(await decide(await applicant.apply('identity'), 'approved'));
  return applicant;
}

describe('applying', () => {
  test('an unfinished form is kept as typed, and submitting it names what is missing', async () => {
    const mai = await newApplicant();
    const { id } = accepted(await mai.post('/applications', { kind: 'identity' }));
    const details = { legal_name: 'Mai', dob: '02/11/19', tfn: '123 4' };
    accepted(await mai.put(`/applications/${id}`, { details }));

    expect(accepted(await mai.post('/applications', { kind: 'identity' }))).toMatchObject({ id, details });
    expect((await mai.post(`/applications/${id}/submit`)).body).toMatchObject({
      code: 'invalid_request',
      problems: { dob: 'Enter the date of birth as DD/MM/YYYY', document: 'Add a photo of your ID' },
    });
    expect((await mai.post('/applications', { kind: 'smsf' })).body.code).toBe('identity_required');
    expect((await reviewer.get(`/console/cases/${id}`)).status).toBe(404);
  });

  test('an older copy can neither save nor submit, even in a race', async () => {
    const mai = await verifiedApplicant();
    const path = `/applications/${await mai.fill('smsf')}`;
    const { details, version } = await read(mai, path);
    const signAs = signature => mai.put(path, { version, details: { ...details, signature } });
    const replies = await Promise.all(['Tran Thi Mai', 'TRAN THI MAI'].map(signAs));
    expect(replies.map(({ body }) => body.code ?? body.version).sort()).toEqual([version + 1, 'application_changed']);

    const submit = async seen => (await mai.post(`${path}/submit?version=${seen}`)).body;
    expect((await submit(version)).code).toBe('application_changed');
    expect([await submit(version + 1), await submit(version + 1)]).toMatchObject([{ revision: 1 }, { revision: 1 }]);
    expect((await submit(version)).code).toBe('application_changed');
  });

  test.each([{ legal_name: 'Trần Thị Mai Anh' }, { address: { ...PEOPLE.mai.address, country: 'NZ' } }])(
    'an identity corrected to %j has its accounts signed for again',
    async correction => {
      const mai = await newApplicant();
      const identity = await mai.apply('identity');
      const accounts = [await mai.apply('individual'), await mai.apply('trust')];
      accepted(await decide(identity, 'more_needed', { note: 'Your ID says otherwise.' }));
      accepted(await decide(await mai.apply('identity', correction), 'approved'));
      for (const { id } of accounts) {
        expect(await read(mai, `/applications/${id}`)).toMatchObject({
          status: 'more_needed',
          details: { signature: '' },
        });
      }
      const signature = correction.legal_name ?? PEOPLE.mai.legal_name;
      expect((await mai.apply('individual', { signature })).status).toBe('approved');
    },
  );

  test('a stored declaration in an earlier name opens no account', async () => {
    const mai = await newApplicant();
    const identity = await mai.apply('identity');
    const individual = await brolga.ctx.db.models.Application.findByPk((await mai.apply('individual')).id);
    await individual.update({ details: { ...individual.details, signature: 'Mai Tran' } });
    accepted(await decide(identity, 'approved'));
    expect((await individual.reload()).status).toBe('more_needed');
  });

  test('the general disclosure comes before submitting', async () => {
    const mai = await newApplicant();
    await brolga.ctx.disclosures.eraseUser(mai.user);
    await expect(mai.apply('identity')).rejects.toMatchObject({ code: 'disclosure_required' });
  });

  test('an individual account waits for its holder, and opens when they are verified', async () => {
    const mai = await newApplicant({ dob: '2/11/1971' });
    const identity = await mai.apply('identity');
    const individual = await mai.apply('individual');
    expect((await read(mai, '/me')).status).toBe('kyc_pending');
    expect(await stateOf(mai, individual)).toBe('pending_review');
    expect((await mai.put(`/applications/${identity.id}`, { details: {} })).body.code).toBe('not_editable');

    accepted(await decide(identity, 'approved'));
    expect(await read(mai, '/me')).toMatchObject({ status: 'verified', legal_name: 'Trần Thị Mai' });
    expect(await read(mai, '/me/identity')).toMatchObject({ dob: '1971-11-02', country: 'AU', review_note: null });
    expect(await stateOf(mai, individual)).toBe('active');
    expect((await mai.delete(`/applications/${individual.id}`)).status).toBe(409);
    expect(await stateOf(mai, individual)).toBe('active');
  });

  test.each(ENTITY_KINDS)('a %s cannot trade until it and its holder are approved', async kind => {
    const mai = await newApplicant();
    const identity = await mai.apply('identity');
    const entity = await mai.apply(kind);
    const order = { symbol: 'VOO', side: 'buy', type: 'market', qty: '1' };
    const draft = async () => (await mai.post(`/accounts/${entity.account_id}/orders`, order)).body;
    expect(await draft()).toMatchObject({ code: 'pending_review', message: 'Pending review' });
    expect((await decide(entity, 'approved')).body.code).toBe('holder_unverified');

    accepted(await decide(identity, 'approved'));
    expect((await decide(entity, 'approved', { checked: ['screening'] })).body.code).toBe('checklist_incomplete');
    expect(await stateOf(mai, entity)).toBe('pending_review');
    expect(await brolga.mail(`officer.${mai.email}`)).toEqual([]);

    accepted(await decide(entity, 'approved'));
    expect((await draft()).code).toBe('insufficient_cash');
    await brolga.settle();
    const [mail] = await brolga.mail(`officer.${mai.email}`);
    expect(mail.subject).toBe(`A Brolga account has been opened for ${entity.name}`);
    expect(mail.text).toContain(`Trần Thị Mai named you as a ${kind === 'smsf' ? 'trustee' : 'director'}`);
  });

  test('submitting many times at once opens one account, and its number cannot open another', async () => {
    const mai = await verifiedApplicant();
    const id = await mai.fill('smsf');
    const replies = await Promise.all(Array.from({ length: 8 }, () => mai.post(`/applications/${id}/submit`)));
    expect(replies.map(reply => reply.body.revision)).toEqual(Array(8).fill(1));
    await expect(mai.apply('smsf')).rejects.toMatchObject({ code: 'account_exists' });
    await mai.apply('trust');
    expect((await read(mai, '/accounts')).items.map(account => account.type)).toEqual(['smsf', 'trust']);
  });

  test('a verified holder can move house and withdraw or quote a TFN, but change nothing else', async () => {
    const ann = await brolga.investor();
    const identity = (await read(ann, '/applications')).items.find(({ kind }) => kind === 'identity');
    const update = (step, details, approval = ann.approval) =>
      ann.patch(`/applications/${identity.id}`, { step, details, approval });
    const storedTfn = async () => (await reviewer.get(`/console/cases/${identity.id}/tfn`)).body.tfn;
    const hasTaxNumber = () => brolga.ctx.onboarding.hasTaxNumber({ user_id: ann.user_id, type: 'individual' });

    expect((await update('home', PEOPLE.priya, { ...ann.approval, password: 'wrong' })).status).toBe(403);
    accepted(await update('home', PEOPLE.priya));
    expect(await read(ann, '/me/identity')).toMatchObject({ legal_name: 'Sam Sample', address: PEOPLE.priya.address });
    expect(await storedTfn()).toBe('123456782');

    const abroad = { address: { ...PEOPLE.priya.address, country: 'NZ' } };
    expect((await update('home', abroad)).body.field).toBe('declares_us_tax');
    accepted(await update('home', { ...abroad, declares_us_tax: true, signature: 'Sam Sample' }));

    accepted(await update('tax', { tax_status: 'tfn' }));
    expect(await storedTfn()).toBe('123456782');
    accepted(await update('tax', { tax_status: 'not_provided' }));
    expect((await update('tax', { tax_status: 'tfn' })).body.field).toBe('tfn');
    expect([await storedTfn(), await hasTaxNumber()]).toEqual([undefined, false]);
    expect((await update('tax', { tax_status: 'tfn', tfn: '123456789' })).body.field).toBe('tfn');
    accepted(await update('tax', { tax_status: 'tfn', tfn: '12 345 677' }));
    expect([await storedTfn(), await hasTaxNumber()]).toEqual(['12345677', true]);
  });

  test('a withdrawn application leaves the queue and takes its documents with it', async () => {
    const mai = await verifiedApplicant();
    const company = await mai.apply('company');
    const { details } = await read(mai, `/applications/${company.id}`);
    expect((await mai.delete(`/applications/${company.id}`)).status).toBe(204);
    expect(await stateOf(mai, company)).toBe('closed');
    expect((await decide(company, 'approved')).status).toBe(404);
    expect((await mai.get(`/documents/${details.document}`)).status).toBe(404);
  });
});

describe('reviewing', () => {
  test.each([
    ['more_needed', 'pending_review'],
    ['rejected', 'closed'],
  ])('after %s the user is told why, and resubmits the same application', async (outcome, state) => {
    const mai = await verifiedApplicant();
    const fund = await mai.apply('smsf');
    const note = 'The deed names the fund differently.';
    expect((await decide(fund, outcome, { note: ' ' })).status).toBe(400);
    accepted(await decide(fund, outcome, { note }));
    await brolga.settle();
    expect(await stateOf(mai, fund)).toBe(state);
    expect((await brolga.mail(mai.email))[0].text).toContain(note);
    expect((await read(mai, '/notifications')).items[0].body).toContain(note);

    const { details, review_note: shown } = await read(mai, `/applications/${fund.id}`);
    expect(shown).toBe(note);
    const corrected = { details: { ...details, entity_name: 'Banksia Retirement Fund' } };
    accepted(await mai.put(`/applications/${fund.id}`, corrected));
    expect((await mai.post(`/applications/${fund.id}/submit`)).body.field).toBe('declares_authority');
    accepted(await mai.put(`/applications/${fund.id}`, corrected));
    const again = accepted(await mai.post(`/applications/${fund.id}/submit`));
    expect((await decide(fund, 'approved')).body.code).toBe('case_changed');
    accepted(await decide(again, 'approved'));
    expect((await read(mai, '/accounts')).items).toMatchObject([
      { id: fund.account_id, entity_name: 'Banksia Retirement Fund', state: 'active' },
    ]);
    expect(JSON.stringify(await logOf(mai))).not.toContain('deed names');
  });

  test.each(['identity', 'trust'])('of two reviewers deciding one %s at once, one is refused', async kind => {
    const mai = await (kind === 'identity' ? newApplicant() : verifiedApplicant());
    const application = await mai.apply(kind);
    const colleague = await signedInReviewer(brolga);
    const replies = await Promise.all([
      decide(application, 'approved'),
      decide(application, 'rejected', { note: 'No' }, colleague),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    expect((await logOf(mai)).filter(entry => entry.detail.case_id === application.id)).toHaveLength(1);
    if (kind === 'trust') expect(await stateOf(mai, application)).toBe(replies[0].status === 200 ? 'active' : 'closed');
  });

  test('a reviewer cannot decide their own application', async () => {
    const self = await createApplicant(brolga, PEOPLE.priya, reviewer.email);
    expect((await decide(await self.apply('identity'), 'approved')).body.code).toBe('own_case');
  });

  test('the queue pages oldest first, and finds names however they are typed', async () => {
    const names = ["Zoë D'Arcy-Quoll", '王秀英 Quoll', 'محمد Quoll', '<b>Quoll</b> & "Co" \\ 100%'];
    for (const name of names) await (await newApplicant({ legal_name: name })).apply('identity');
    const search = (q, more = '') =>
      read(reviewer, `/console/cases?queue=identities&q=${encodeURIComponent(q)}${more}`);
    const namesIn = page => page.items.map(item => item.name);

    const first = await search('quoll', '&limit=3');
    expect([...namesIn(first), ...namesIn(await search('quoll', `&cursor=${first.next_cursor}`))]).toEqual(names);
    for (const q of ['zoe', 'D’Arcy', 'darcy qu', 'arcy']) expect(namesIn(await search(q))).toEqual([names[0]]);
    expect(namesIn(await search('秀英'))).toEqual([names[1]]);
    for (const name of names) expect(namesIn(await search(name))).toEqual([name]);
    expect(namesIn(await search("' & !:*"))).toEqual([]);
  });

  test('a customer is found by name, entity, ACN, e-mail or account', async () => {
    const kim = await verifiedApplicant({ legal_name: 'Kim Numbat' });
    const company = await kim.apply('company', { entity_name: 'Bilby Pty Ltd', entity_reg_no: '004 085 616' });
    for (const q of ['numbat', 'bilby', '004 085 616', kim.email.toUpperCase(), company.account_id]) {
      const { items } = await read(reviewer, `/console/customers?q=${encodeURIComponent(q)}`);
      expect(items).toMatchObject([{ id: kim.user_id, legal_name: 'Kim Numbat' }]);
    }
  });

  test("the customer view has an investor's cash, holdings, orders and restriction", async () => {
    await brolga.pin('VOO', '500');
    const ann = await brolga.investor({ cash: { USD: '1200' } });
    await ann.order({ symbol: 'VOO', qty: '2' });
    accepted(await reviewer.run('restrict', { account_id: ann.account_id, reason: 'Court order' }));
    expect((await read(reviewer, `/console/customers/${ann.account_id}`)).accounts).toMatchObject([
      { state_reason: 'Court order', positions: [{ symbol: 'VOO', qty: '2' }], orders: [{ status: 'filled' }] },
    ]);
    expect((await read(reviewer, '/console/restrictions')).items).toMatchObject([
      { id: ann.account_id, holder: 'Sam Sample' },
    ]);
    await reviewer.post(`/console/customers/${ann.user_id}/sign-out`);
    expect((await ann.get('/me')).status).toBe(401);
  });
});

describe('documents and tax file numbers', () => {
  const png = fs.readFileSync(specimen('siobhan-id.png'));
  const pdf = fs.readFileSync(specimen('deed.pdf'));
  const padded = size => Buffer.concat([png, randomBytes(size - png.length)]);

  test('files are recognised by content, and a refusal says what is wrong', async () => {
    const mai = await newApplicant();
    const id = await mai.fill('identity');
    const answer = async (name, content) => (await mai.upload(id, name, content)).body;
    const heic = Buffer.from('00000018667479706865696300000000686569636d696631', 'hex');

    expect((await answer('scan.txt', png)).content_type).toBe('image/png');
    expect((await answer('deed', Buffer.concat([Buffer.from('\r\n'), pdf]))).content_type).toBe('application/pdf');
    expect((await answer('id.png', '<html>%PDF-1.4 %%EOF')).message).toBe('That file is not a JPEG, PNG or PDF.');
    expect((await answer('id.jpg', heic)).message).toMatch(/HEIC\. Save it as a JPEG/);
    expect((await answer('id.jpg', '')).message).toBe('That file is empty.');
    expect((await answer('deed.pdf', pdf.subarray(0, 5000))).message).toMatch(/incomplete/);
    for (const excess of [1, 1024 ** 2]) {
      expect(await answer('id.png', padded(MAX_DOCUMENT_BYTES + excess))).toEqual({
        code: 'too_large',
        message: 'That is too large. The limit is 20 MB.',
      });
    }

    accepted(await mai.post(`/applications/${id}/submit`));
    expect((await read(mai, `/applications/${id}`)).documents).toMatchObject([{ name: 'mai-id.jpg' }]);
  });

  test('a file of exactly 20 MB comes back byte for byte', async () => {
    const mai = await newApplicant();
    const content = padded(MAX_DOCUMENT_BYTES);
    const { id } = accepted(await mai.upload(await mai.fill('identity'), 'large.png', content));
    expect(content.equals(await read(mai, `/documents/${id}`))).toBe(true);
  });

  test('they are stored encrypted, and only their owner and a logged reviewer read them', async () => {
    const siobhan = await createApplicant(brolga, PEOPLE.siobhan);
    const { id } = await siobhan.apply('identity');
    const { details } = await read(siobhan, `/applications/${id}`);
    const tfn = '123456782';
    expect(details.tfn).toBe('');
    const { db } = brolga.ctx;
    const stored = await db.one('SELECT applications::text AS row, sealed_tfn FROM applications WHERE id = $1', [id]);
    expect(`${stored.row} ${stored.sealed_tfn}`).not.toContain(tfn);
    const { sealed } = await db.one('SELECT sealed FROM document_parts WHERE document_id = $1', [details.document]);
    expect(sealed.includes('IHDR')).toBe(false);

    const stranger = await newApplicant();
    expect((await stranger.get(`/documents/${details.document}`)).status).toBe(404);
    expect((await stranger.get(`/applications/${id}`)).status).toBe(404);
    const borrowed = await stranger.fill('identity');
    accepted(await stranger.put(`/applications/${borrowed}`, { details: { ...details, tfn } }));
    expect((await stranger.post(`/applications/${borrowed}/submit`)).body.code).toBe('document_missing');

    expect(JSON.stringify(await read(reviewer, `/console/cases/${id}`))).not.toContain(tfn);
    expect(await read(reviewer, `/console/cases/${id}/tfn`)).toEqual({ tfn });
    expect(png.equals(await read(reviewer, `/console/documents/${details.document}`))).toBe(true);
    expect(await logOf(siobhan)).toMatchObject([
      { actor: reviewer.email, action: 'view-document', detail: { document_id: details.document } },
      { actor: reviewer.email, action: 'view-tfn' },
    ]);
    await expect(db.query('DELETE FROM operations_log')).rejects.toThrow(/append-only/);
  });
});
