import { describe, expect, test } from 'vitest';
import { createApplicant } from '../../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, openBackOffice, reviewer } from '../bank/backOffice.js';
import { decide, logOf, newApplicant, read, stateOf, verifiedApplicant } from './reviewDesk.js';

openBackOffice();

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
