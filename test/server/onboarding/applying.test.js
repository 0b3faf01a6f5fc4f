import { describe, expect, test } from 'vitest';
import { ENTITY_KINDS } from '#core/onboarding/kinds';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, openBackOffice, reviewer } from '../bank/backOffice.js';
import { decide, newApplicant, read, stateOf, verifiedApplicant } from './reviewDesk.js';

openBackOffice();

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
    await brolga.ctx.db.models.Disclosure.destroy({ where: { user_id: mai.user.id } });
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
    const hasTaxNumber = async () =>
      (await brolga.ctx.onboarding.taxStatusOf({ id: ann.account_id, user_id: ann.user_id, type: 'individual' }))
        .hasTaxNumber;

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
