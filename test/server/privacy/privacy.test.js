import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CHECKLISTS } from '#core/onboarding/review';
import { createInvestorClient } from '../../../dev/apiClient.js';
import { createApplicant } from '../../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { decideCase } from '../../../server/src/money/onboarding/decideCase.js';
import { purgeRecords } from '../../../server/src/office/privacy/retainedRecords.js';
import { addAuthenticator } from '../../support/authenticator.js';
import { documentForm, WALLET } from '../../support/belongings.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
let reviewer;
beforeAll(async () => {
  brolga = await startTestSandbox();
  reviewer = await signedInReviewer(brolga);
  await brolga.pin('VOO', '500');
});
afterAll(() => brolga.close());

const request = investor => investor.post('/me/deletion-request', { approval: investor.approval });
const complete = ({ user_id }) => reviewer.run('complete-deletion', { user_id });
const operate = async (name, input) => accepted(await reviewer.run(name, input));

/** Every table in which any column, binary ones included, holds any of `words`. */
async function tablesHolding(words) {
  const { db } = brolga.ctx;
  const patterns = words.flatMap(word => [word, Buffer.from(word).toString('hex')]).map(word => `%${word}%`);
  const found = [];
  for (const { name } of await db.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  )) {
    if (await db.one(`SELECT 1 FROM "${name}" each_row WHERE each_row::text ILIKE ANY($1::text[])`, [patterns]))
      found.push(name);
  }
  return found;
}

// First in the file, while nobody else shares the sandbox's invented names.
describe('a customer who has used everything', () => {
  const EMAIL = 'quokka.tran@example.com';
  const BANK_NUMBER = '738291046';
  const DETAILS = [
    'quokka',
    PEOPLE.mai.legal_name,
    PEOPLE.mai.dob,
    'Paperbark',
    'Okafor',
    'Banksia',
    '91999000111',
    '123456782',
    'mai-id',
    BANK_NUMBER,
  ];
  let mai;

  async function join() {
    const applicant = await createApplicant(brolga.sandbox, PEOPLE.mai, EMAIL);
    for (const kind of ['identity', 'smsf']) {
      const decision = { outcome: 'approved', revision: 1, checked: CHECKLISTS[kind], actor: reviewer.email };
      await decideCase(brolga.ctx, await applicant.apply(kind), decision);
    }
    const [account] = accepted(await applicant.get('/accounts')).items;
    return createInvestorClient((path, init) => fetch(brolga.url + path, init), {
      ...applicant,
      account_id: account.id,
    });
  }

  beforeAll(async () => {
    mai = await join();
    const send = async (path, body) =>
      accepted(await mai.post(`/accounts/${mai.account_id}${path}`, { ...body, approval: mai.approval }));
    const { reference } = accepted(await mai.get(`/accounts/${mai.account_id}/funding`));
    accepted(
      await mai.post('/sandbox/bank/deposits', {
        reference: `Quokka Tran ${reference}`,
        amount: '1000',
        currency: 'USD',
      }),
    );
    accepted(
      await mai.post('/auth/sign-in', {
        email: EMAIL,
        password: mai.password,
        device: { name: "Quokka's phone", platform: 'ios' },
      }),
    );
    await mai.post('/auth/sign-in', { email: EMAIL, password: 'a wrong password' });
    accepted(await mai.post('/auth/codes', { email: EMAIL }));
    await addAuthenticator(mai);
    const recovery = { email: 'quokka.anew@example.com', method: 'in_person', note: 'Quokka brought her passport' };
    accepted(await reviewer.post(`/console/customers/${mai.user_id}/recoveries`, recovery));
    accepted(await mai.post('/paper'));
    accepted(await mai.put('/watchlist/AAPL'));
    accepted(await mai.put('/charts/AAPL', { indicators: [], drawings: [] }));
    accepted(await mai.post('/alerts', { symbol: 'VOO', direction: 'above', level: '900' }));
    accepted(await mai.post('/disclosures/crypto/accept', { version: '1.1' }));
    await send('/crypto/enable', { declared: ['deed', 'strategy', 'sole_purpose'], strategy_limit_pct: '10' });
    await send('/report-links', { label: "Quokka's accountant", days: 7 });
    await send('/baskets', { name: 'Quokka basket', legs: [{ symbol: 'VOO', weight: '100' }] });
    await send('/plans', {
      name: 'Quokka plan',
      legs: [{ symbol: 'VOO', pct: '100' }],
      amount: '50',
      currency: 'USD',
      frequency: 'monthly',
      start_date: '2027-04-07',
    });
    for (const side of ['buy', 'sell']) {
      await mai.order({ symbol: 'VOO', qty: '1', side });
      await brolga.settle();
    }
    await send('/wallets', { ...WALLET, label: "Quokka's wallet" });
    const elsewhere = `/accounts/${mai.account_id}/held-elsewhere`;
    const evidence = [accepted(await mai.post(`${elsewhere}/evidence`, documentForm())).id];
    accepted(await mai.put(elsewhere, { coins: [{ symbol: 'BTC-USD', qty: '1', place: "Quokka's safe" }], evidence }));
    const bank = await send('/bank-accounts', {
      currency: 'USD',
      holder_name: 'Banksia Super Fund',
      bank_code: 'CTBAAU2S',
      number: BANK_NUMBER,
    });
    await operate('verify-bank-account', { id: bank.id });
    await brolga.setClock('2027-03-05T15:00:00Z');
    await send('/withdrawals', { bank_account_id: bank.id, amount: '999.97' });
  });

  it('can export all of it, without any secret', async () => {
    const data = accepted(await mai.get('/me/export'));
    const text = JSON.stringify(data);
    const sections = [
      'applications',
      'accounts',
      'orders',
      'fills',
      'ledger_entries',
      'confirmations',
      'transfers',
      'plans',
      'baskets',
      'alerts',
      'notifications',
      'disclosures',
      'crypto_declarations',
      'report_links',
      'devices',
    ];
    expect(sections.filter(section => !(data[section]?.length > 0))).toEqual([]);
    expect([EMAIL, PEOPLE.mai.legal_name, BANK_NUMBER].filter(detail => !text.includes(detail))).toEqual([]);
    expect(text).not.toMatch(/argon2|digest|password_hash|retry_key/);
  });

  it('waits for the last withdrawal to be paid', async () => {
    expect((await request(mai)).body.code).toBe('holdings_remain');
    await operate('complete-batch', { id: (await operate('batch-payments', { currency: 'USD' })).subject });
    expect(accepted(await request(mai)).status).toBe('deletion_requested');
    expect(accepted(await reviewer.get('/console/deletion-requests')).items).toMatchObject([
      { email: EMAIL, name: PEOPLE.mai.legal_name, blockers: [] },
    ]);
  });

  it('is found nowhere in the database once deleted, and is told what is kept', async () => {
    expect(await tablesHolding(DETAILS)).toEqual(
      expect.arrayContaining(['users', 'applications', 'accounts', 'bank_accounts', 'plans', 'sessions']),
    );
    const replies = await Promise.all([complete(mai), complete(mai)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 404]);
    await brolga.settle();

    expect(await tablesHolding(DETAILS)).toEqual([]);
    const preferences = [
      'logins',
      'sessions',
      'documents',
      'watchlists',
      'chart_layouts',
      'alerts',
      'notifications',
      'report_links',
    ];
    expect((await tablesHolding([mai.user_id])).filter(table => preferences.includes(table))).toEqual([]);
    expect((await mai.get('/me')).status).toBe(401);
    expect((await brolga.mail(EMAIL))[0].text).toMatch(/seven years.*6 Mar 2034/s);
    expect(accepted(await reviewer.get('/console/deletion-requests?state=completed')).items).toMatchObject([
      { user_id: mai.user_id, email: null, name: null, purge_at: expect.stringMatching(/^2034-03-05/) },
    ]);
    expect((await operate('audit')).ok).toBe(true);
  });

  it('keeps a sealed record that only a logged command opens, until seven years have passed', async () => {
    const input = { email: EMAIL, reason: 'Notice 2027/14' };
    const open = () => brolga.ctx.operations.run('open-retained-record', input, { actor: 'compliance' });
    expect((await reviewer.run('open-retained-record', input)).status).toBe(404);

    const { message: record } = await open();
    expect([PEOPLE.mai.legal_name, 'Banksia', BANK_NUMBER].filter(detail => !record.includes(detail))).toEqual([]);
    expect(record).not.toContain('123456782');
    expect([await tablesHolding([input.reason]), await tablesHolding([EMAIL])]).toEqual([['operations_log'], []]);

    expect(await purgeRecords(brolga.ctx, new Date('2034-03-05T00:00:00Z'))).toBe(0);
    expect(await purgeRecords(brolga.ctx, new Date('2034-03-06T00:00:00Z'))).toBe(1);
    await expect(open()).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a deletion request', () => {
  it('is refused while positions, cash or open orders remain', async () => {
    const investor = await brolga.investor({ cash: { USD: '1000' } });
    await investor.order({ symbol: 'VOO', qty: '1' });
    await investor.order({ symbol: 'VOO', qty: '1', limit_price: '490' });
    expect((await request(investor)).body).toEqual({
      code: 'holdings_remain',
      message: expect.stringContaining('Close positions and withdraw cash first'),
      blockers: ['Individual account holds VOO; has 1 open order; has USD 500.00 in cash.'],
    });
    expect(accepted(await investor.get('/me')).status).toBe('verified');
  });

  it('waits for a dividend that was earned before the holding was sold', async () => {
    const investor = await brolga.investor({ cash: { USD: '500' } });
    await investor.order({ symbol: 'VOO', qty: '1' });
    await brolga.setClock('2027-03-09T15:00:00Z');
    await operate('dividend', { symbol: 'VOO', amount: '1', ex_date: '2027-03-09', pay_date: '2027-04-01' });
    await investor.order({ symbol: 'VOO', qty: '1', side: 'sell' });
    expect((await request(investor)).body.blockers[0]).toContain(
      'Individual account is still to be paid income from VOO;',
    );
  });

  it('ignores paper money, needs approval, and can be withdrawn', async () => {
    const investor = await brolga.investor();
    await investor.order({ symbol: 'VOO', qty: '1', account_id: accepted(await investor.post('/paper')).id });
    expect(
      (await request({ ...investor, approval: { method: 'password', password: 'a wrong password' } })).body.code,
    ).toBe('approval_failed');
    expect([await request(investor), await request(investor)].map(reply => reply.body.status)).toEqual(
      Array(2).fill('deletion_requested'),
    );
    expect(accepted(await investor.delete('/me/deletion-request')).status).toBe('verified');
    expect((await complete(investor)).status).toBe(404);
  });

  it('is completed for someone who never opened an account', async () => {
    const visitor = await createApplicant(brolga.sandbox, PEOPLE.priya);
    accepted(await request({ ...visitor, approval: { method: 'password', password: visitor.password } }));
    expect((await complete(visitor)).status).toBe(200);
  });

  it('is not completed, and changes nothing, if money has arrived since', async () => {
    const investor = await brolga.investor({ account_type: 'company' });
    accepted(await request(investor));
    await brolga.anonymous.post('/sandbox/bank/deposits', { account_id: investor.account_id, amount: '0.01' });
    expect((await complete(investor)).body.code).toBe('holdings_remain');
    expect(accepted(await investor.get('/accounts')).items).toMatchObject([
      { state: 'active', entity_name: expect.any(String) },
    ]);
  });

  it('can follow the surrender of a holding, but only of one that cannot be sold', async () => {
    await brolga.pin('QQQ', '400');
    const investor = await brolga.investor({ cash: { USD: '400' } });
    await investor.order({ symbol: 'QQQ', qty: '1' });
    const surrender = qty =>
      investor.post(`/accounts/${investor.account_id}/surrenders`, { symbol: 'QQQ', qty, approval: investor.approval });
    expect((await surrender('1')).body.code).toBe('not_surrenderable');

    await operate('delist', { symbol: 'QQQ' });
    await brolga.settle();
    expect((await surrender('0.5')).body.code).toBe('not_surrenderable');
    expect((await surrender('1')).status).toBe(204);
    const gains = accepted(await investor.get(`/accounts/${investor.account_id}/reports/capital-gains?year=2027`));
    expect(gains.disposals).toMatchObject([{ symbol: 'QQQ', proceeds_aud: '0.00' }]);
    expect((await request(investor)).status).toBe(200);
  });

  it('is left no fraction of an ASX unit by a late fill after a split', async () => {
    await brolga.setClock('2027-06-02T01:00:00Z');
    await brolga.pin('BHP.AX', '40');
    const investor = await brolga.investor({ cash: { AUD: '1000' } });
    const order = await investor.order({ symbol: 'BHP.AX', qty: '15', limit_price: '39', tif: 'gtc' });
    await brolga.setClock(brolga.ctx.clock.now().getTime() + 60_000);
    await operate('split', { symbol: 'BHP.AX', to: '1', from: '10' });
    await brolga.settle();
    const fill = { kind: 'fill', exec_id: 'LATE', qty: '15', price: '39', at: order.created_at };
    await operate('settle-order', { order_id: order.id, ...fill });
    const surrender = qty =>
      investor.post(`/accounts/${investor.account_id}/surrenders`, {
        symbol: 'BHP.AX',
        qty,
        approval: investor.approval,
      });
    expect((await surrender('1')).body.code).toBe('not_surrenderable');

    await investor.order({ symbol: 'BHP.AX', side: 'sell', qty: '1' });
    expect(accepted(await investor.get(`/accounts/${investor.account_id}/positions`)).items).toEqual([]);
  });
});
