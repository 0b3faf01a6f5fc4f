import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga, rita, sam;
beforeAll(async () => {
  brolga = await startTestSandbox();
  [rita, sam] = [await signedInReviewer(brolga), await signedInReviewer(brolga)];
  await brolga.pin('VOO', { bid: '499.9', ask: '500.1', last: '500' });
});
afterAll(() => brolga.close());

const read = async (client, path) => accepted(await client.get(path));
const investor = () => brolga.investor({ cash: { AUD: '5000', USD: '5000' } });
const kindsTold = async client => (await read(client, '/notifications')).items.map(({ kind }) => kind);
const audit = () => brolga.ctx.operations.run('audit', {}, { actor: 'test' });
const propose = (customer, terms) =>
  rita.post(`/console/accounts/${customer.account_id}/goodwill-credits`, {
    currency: 'AUD',
    amount: '25',
    reason: 'Slow fill',
    ...terms,
  });

describe('help before signing in', () => {
  const page = path => fetch(brolga.url + path);

  it("falls back to the mail's sender", async () => {
    expect(await read(brolga.anonymous, '/contacts')).toMatchObject({
      email: 'hello@brolga.example',
      phone: '1300 975 707',
    });
  });

  it('serves every page of the manual, and all that they link to, in the chosen theme', async () => {
    const paths = new Set(['/help?theme=dark']);
    for (const path of paths) {
      const reply = await page(path);
      expect(reply.status, path).toBe(200);
      if (path.includes('/pictures/')) continue;
      const html = await reply.text();
      expect(html, path).toContain('class="dark"');
      if (path.includes('#')) expect(html, path).toContain(`id="${path.split('#')[1]}"`);
      for (const [, link] of html.matchAll(/(?:href|src)="(?!https:|\/settings\/help)(.+?)"/g)) {
        expect(link, path).toMatch(/^(\/help|#)/);
        paths.add(link.startsWith('#') ? path.split('#')[0] + link : link);
      }
    }
    const pages = fs
      .readdirSync(new URL('../../../docs/investors', import.meta.url))
      .filter(name => /(?<!README)\.md$/.test(name));
    expect(pages.filter(name => !paths.has(`/help/${name.slice(0, -3)}?theme=dark`))).toEqual([]);
  });

  it.each(['/help/nothing', '/help/..%2Foperators%2Fconsole', '/help/pictures/..%2F..%2Foperators/console.md'])(
    'has nothing at %s',
    async path => {
      expect((await page(path)).status).toBe(404);
    },
  );

  it('is linked from a mail that says to contact us', async () => {
    await brolga.ctx.mail.send({ to: 'ann@example.com', subject: 'A change', text: 'If not, contact us at once.' });
    await brolga.settle();
    expect((await brolga.mail('ann@example.com'))[0].text).toMatch(/Help and complaints: http\S+\/settings\/help/);
  });
});

describe('a query', () => {
  it('is answered, followed up and closed, and a repeated message is kept once', async () => {
    const ann = await investor();
    const order = await ann.order({ symbol: 'VOO', qty: '1' });
    const first = { id: randomUUID(), message: 'Why this price?' };
    const [opened, repeat] = await Promise.all(
      [1, 2].map(() => ann.post(`/orders/${order.id}/support-cases`, first).then(accepted)),
    );
    expect(opened).toMatchObject({
      id: repeat.id,
      title: 'Buy 1 VOO',
      status: 'waiting',
      messages: [{ from: 'customer' }],
    });
    expect(repeat.messages).toHaveLength(1);
    expect((await read(rita, '/console/support-cases')).items).toMatchObject([{ id: opened.id, email: ann.email }]);

    const path = `/support-cases/${opened.id}`;
    expect((await rita.post(`/console${path}/close`, {})).body.code).toBe('wrong_state');
    accepted(await rita.post(`/console${path}/messages`, { message: 'It was the ask.', seen: 1 }));
    expect((await sam.post(`/console${path}/messages`, { message: 'Me too', seen: 1 })).body.code).toBe('case_changed');
    const answered = await read(ann, path);
    expect(answered).toMatchObject({
      status: 'answered',
      messages: [{}, { from: 'staff', message: 'It was the ask.' }],
    });
    expect(JSON.stringify(answered)).not.toContain(rita.email);
    expect((await read(ann, '/notifications')).items[0]).toMatchObject({ kind: 'support_answered', link: path });

    accepted(await rita.post(`/console${path}/close`, { seen: 2 }));
    expect(accepted(await ann.post(`${path}/messages`, { message: 'And the fee?' })).status).toBe('waiting');
  });

  it('shows staff the transfer that it is about', async () => {
    const ann = await investor();
    const { id } = accepted(
      await ann.post(`/accounts/${ann.account_id}/conversions`, { currency: 'AUD', amount: '100' }),
    );
    expect((await ann.post(`/transfers/${id}/support-cases`, { message: ' ' })).body.code).toBe('invalid_request');
    const opened = accepted(await ann.post(`/transfers/${id}/support-cases`, { message: 'Which rate?' }));
    expect(await read(rita, `/console/support-cases/${opened.id}`)).toMatchObject({
      title: 'Conversion of AUD 100.00',
      transfer: { status: 'done' },
    });
  });
});

describe('staff', () => {
  it('find an order by its id or confirmation, and see its evidence and the ledger', async () => {
    const ann = await investor();
    const { id } = await ann.order({ symbol: 'VOO', qty: '2' });
    const evidence = await read(rita, `/console/orders/${id}`);
    expect(evidence).toMatchObject({
      approval: { email: ann.email, method: 'password' },
      at_approval: { quote: { bid: '499.9', ask: '500.1' }, qty: '2', price: '500.1' },
      fills: [{ qty: '2', price: '500.1', is_busted: false }],
    });
    expect(evidence.messages[0]).toMatchObject({
      direction: 'sent',
      kind: 'NewOrderSingle',
      fields: { OrderQty: '2' },
    });
    expect(evidence.messages[0].fields).not.toHaveProperty('Account');
    expect(evidence.messages.at(-1)).toMatchObject({ direction: 'received', kind: 'fill', fields: { qty: '2' } });

    const { number } = evidence.confirmations[0];
    for (const q of [id, number, number.toLowerCase().split('-')[0]])
      expect((await read(rita, `/console/customers?q=${q}`)).items, q).toMatchObject([
        { id: ann.user_id, order: { id } },
      ]);
    const ledger = `/console/accounts/${ann.account_id}/ledger`;
    expect((await read(rita, ledger)).items[0]).toMatchObject({ asset: 'USD', amount: '-1000.2', order_id: id });
    expect((await read(rita, `${ledger}?of=units`)).items).toMatchObject([{ asset: 'VOO', balance: '2' }]);
  });

  it('find a new sign-up by part of their e-mail', async () => {
    const user = { email: 'zoe_quokka@example.com', status: 'new', created_at: new Date() };
    await brolga.ctx.db.models.User.create(user);
    expect((await read(rita, '/console/customers?q=E_QUOK')).items).toMatchObject([{ email: user.email }]);
    expect((await read(rita, '/console/customers?q=z%25quokka')).items).toEqual([]);
  });

  it('cancel an open order, and the customer is told', async () => {
    const ann = await investor();
    const { id } = await ann.order({ symbol: 'VOO', qty: '1', limit_price: '490' });
    const cancel = () => rita.run('cancel-order', { order_id: id, reason: 'Asked by phone' });
    accepted(await cancel());
    await brolga.settle();
    const order = await read(ann, `/orders/${id}`);
    expect(order).toMatchObject({ status: 'cancelled', cash: { held: '0.00' } });
    expect(order.status_note).toContain('Our staff cancelled it');
    expect(await kindsTold(ann)).toContain('order_cancelled');
    expect((await cancel()).body.code).toBe('order_not_open');
  });
});

describe('a goodwill credit', () => {
  const audOf = async ann =>
    (await read(ann, `/accounts/${ann.account_id}`)).cash.find(({ currency }) => currency === 'AUD').available;

  it('is paid once, only by a second reviewer, and is no investment gain', async () => {
    const ann = await brolga.investor({ cash: { AUD: '100' } });
    const { id } = accepted(await propose(ann));
    expect(accepted(await propose(ann, { id })).id).toBe(id);
    expect((await propose(ann, { id, amount: '26' })).body.code).toBe('id_in_use');
    const approve = reviewer => reviewer.post(`/console/goodwill-credits/${id}/approve`);
    expect((await approve(rita)).status).toBe(403);
    expect(await audOf(ann)).toBe('100.00');

    const replies = await Promise.all([approve(sam), approve(sam)]);
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual(['paid', 'wrong_state']);
    expect(await audOf(ann)).toBe('125.00');
    expect(await kindsTold(ann)).toContain('goodwill_credited');
    expect(await read(ann, `/accounts/${ann.account_id}/performance`)).toMatchObject({ gain: '0.00' });
    expect((await audit()).ok).toBe(true);
  });

  it('cannot be paid once declined, nor exceed its limit', async () => {
    const ann = await brolga.investor({ cash: { AUD: '100' } });
    expect((await propose(ann, { amount: '10000.01' })).body.code).toBe('invalid_request');
    const { id } = accepted(await propose(ann));
    accepted(await rita.post(`/console/goodwill-credits/${id}/decline`));
    expect((await sam.post(`/console/goodwill-credits/${id}/approve`)).body.code).toBe('wrong_state');
    expect(await audOf(ann)).toBe('100.00');
  });
});

describe('what was typed about a customer', () => {
  async function writtenAbout(reason) {
    const customer = await brolga.investor();
    const { account_id } = customer;
    accepted(await rita.run('restrict', { account_id: account_id.toUpperCase(), reason }));
    accepted(await rita.run('unrestrict', { account_id, reason }));
    accepted(await propose(customer, { reason }));
    const id = randomUUID();
    await brolga.ctx.exceptions.raise({ id, key: id, kind: 'debt', message: 'A debt', account_id });
    accepted(await rita.run('resolve-exception', { id, note: reason }));
    return customer;
  }
  const mentionsOf = async words =>
    (
      await brolga.ctx.db.query(
        ['operations_log', 'exceptions', 'goodwill_credits']
          .map(table => `SELECT 1 FROM ${table} kept WHERE strpos(kept::text, $1) > 0`)
          .join(' UNION ALL '),
        [words],
      )
    ).length;

  it('is erased by the upgrade, for a customer whom 1.0.0 had deleted', async () => {
    const { db } = brolga.ctx;
    const { user_id: id } = await writtenAbout('Her aunt rang');
    await writtenAbout('His uncle rang');
    await db.models.User.update({ email: null }, { where: { id } });
    const file = new URL('../../../server/src/platform/db/migrations/512-erasable-reasons.sql', import.meta.url);
    await db.query(fs.readFileSync(file, 'utf8').match(/^WITH .*/ms)[0]);
    // The goodwill credit's own row is left, since 1.0.0 had none.
    expect([await mentionsOf('Her aunt rang'), await mentionsOf('His uncle rang')]).toEqual([1, 6]);
  });

  it('is erased with them, and nothing else leaves the log', async () => {
    const leaver = await writtenAbout('Her brother rang');
    await writtenAbout('His sister rang');
    expect(await mentionsOf('Her brother rang')).toBe(6);
    accepted(await leaver.post('/me/deletion-request', { approval: leaver.approval }));
    accepted(await rita.run('complete-deletion', { user_id: leaver.user_id }));
    expect([await mentionsOf('Her brother rang'), await mentionsOf('His sister rang')]).toEqual([0, 6]);
    expect((await read(rita, `/console/log?q=${leaver.account_id}`)).items).toMatchObject([
      { action: 'propose-goodwill', detail: { amount: 'AUD 25.00' } },
      { action: 'unrestrict' },
    ]);
    await expect(brolga.ctx.db.query(`UPDATE operations_log SET detail = '{"reason": "Other"}'`)).rejects.toThrow(
      'append-only',
    );
  });
});
