import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '#core/calendar/dates';
import { canReadPdf, pdfText } from '../../support/documents.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await brolga.pin('AAPL', '200');
  await brolga.pin('AUDUSD', '0.65');
});
afterAll(() => brolga.close());

const funded = request => brolga.investor({ cash: { USD: '5000', AUD: '5000' }, ...request });
const wait = minutes => brolga.setClock(brolga.ctx.clock.now().getTime() + minutes * MINUTE_MS);
const confirmationsOf = async (investor, order) =>
  accepted(await investor.get(`/orders/${order.id}/confirmations`)).items;
const figuresOf = ({ sections }) =>
  Object.fromEntries(sections.flatMap(({ rows }) => rows.map(row => [row.label, row.value])));
const subjectsFor = async investor => (await brolga.mail(investor.email)).map(mail => mail.subject);

describe('confirmations', () => {
  it('itemises a filled order, in the app and in one e-mail', async () => {
    await brolga.pin('VOO', '500');
    const investor = await funded();
    const order = await investor.order({ symbol: 'VOO', qty: '2', pay_currency: 'AUD' });
    await wait(2);
    expect((await confirmationsOf(investor, order)).map(figuresOf)).toMatchObject([
      {
        Cost: 'USD 1,000.00',
        Brokerage: 'USD 0.00',
        'FX fee': 'USD 5.00',
        'Total paid': 'AUD 1,546.15',
        'Settlement date': '3 Mar 2027',
      },
    ]);
    expect(await brolga.mail(investor.email)).toMatchObject([
      { subject: 'Trade confirmation: Bought 2 VOO', text: expect.stringContaining('Total paid: AUD 1,546.15') },
    ]);
    expect((await (await funded()).get(`/orders/${order.id}/confirmations/1/pdf`)).status).toBe(404);
  });

  it('words a dozen that fall due together, each for its own order', async () => {
    await brolga.pin('MSFT', '100');
    const investor = await funded({ cash: { USD: '10000' } });
    const sizes = Array.from({ length: 12 }, (_, place) => String(place + 1));
    const orders = [];
    for (const qty of sizes) orders.push(await investor.order({ symbol: 'MSFT', qty, limit_price: '99' }));
    await brolga.pin('MSFT', '99');
    const mails = await brolga.mail(investor.email);
    expect(orders.map(({ id }) => mails.filter(mail => mail.text.includes(id)).map(mail => mail.subject))).toEqual(
      sizes.map(qty => [`Trade confirmation: Bought ${qty} MSFT`]),
    );
  });

  it('is reissued after a correction and after a bust, and keeps what it replaced', async () => {
    const investor = await funded();
    const order = await investor.order({ symbol: 'AAPL', qty: '10' });
    accepted(await brolga.anonymous.post(`/sandbox/exchange/orders/${order.id}/correct`, { price: '199' }));
    accepted(await brolga.anonymous.post(`/sandbox/exchange/orders/${order.id}/bust`));

    const issued = await confirmationsOf(investor, order);
    expect(issued.map(each => figuresOf(each)['Total paid'])).toEqual(['USD 0.00', 'USD 1,991.00', 'USD 2,001.00']);
    expect(issued[0].notices[0]).toContain(issued[1].number);
    expect(await subjectsFor(investor)).toContain('Revised trade confirmation: Your trade in AAPL was reversed');
  });

  it('confirms the traded part of an order that stays open, and nothing that never traded', async () => {
    await brolga.pin('MSFT', { last: '100', size: '3' });
    const investor = await funded();
    const part = await investor.order({ symbol: 'MSFT', qty: '10', limit_price: '100', tif: 'gtc' });
    const none = await investor.order({ symbol: 'MSFT', qty: '1', limit_price: '97' });
    await wait(16);
    expect(await confirmationsOf(investor, part)).toMatchObject([
      { summary: 'Bought 3 MSFT', notices: [expect.stringContaining('still open')] },
    ]);

    for (const order of [part, none]) await investor.post(`/orders/${order.id}/cancel`);
    await brolga.settle();
    expect([(await confirmationsOf(investor, part)).length, (await confirmationsOf(investor, none)).length]).toEqual([
      2, 0,
    ]);
  });

  it.skipIf(!canReadPdf)(
    'gives a PDF that shows a name in any script, and names the crypto provider',
    async () => {
      const words = ['Nguyễn', 'Aṉangu', 'Παππάς', '陈伟', '陳', 'さくら', '김민준', 'สมชาย', 'Հակոբյան'];
      const investor = await funded({ account_type: 'trust', entity_name: words.join(' '), crypto: true });
      const order = await investor.order({ symbol: 'BTC-USD', notional: '100' });
      const text = pdfText(accepted(await investor.get(`/orders/${order.id}/confirmations/1/pdf`)));
      const expected = [
        ...words,
        `Confirmed by ${brolga.ctx.settings.BROLGA_CRYPTO_PROVIDER_NAME}`,
        'Spread, included in the price USD 0.30',
      ];
      expect(expected.filter(each => !text.includes(each))).toEqual([]);
    },
    30_000,
  );
});

describe('notifications', () => {
  const notify = (investor, title, key) =>
    brolga.ctx.notifications.send({ user_id: investor.user_id, kind: 'test', title, body: 'Body', key });

  it('are listed newest first, once for each key, and counted until read', async () => {
    const [investor, stranger] = [await funded(), await funded()];
    for (const [title, key] of [['First', 'a'], ['Repeat', 'a'], ['Second']]) await notify(investor, title, key);
    const list = accepted(await investor.get('/notifications'));
    expect(list).toMatchObject({ unread_count: 2, items: [{ title: 'Second' }, { title: 'First' }] });

    await stranger.post('/notifications/read', { ids: [list.items[1].id] });
    expect(accepted(await investor.post('/notifications/read', { ids: [list.items[0].id] })).unread_count).toBe(1);
    expect(accepted(await investor.post('/notifications/read')).unread_count).toBe(0);
  });

  it('are e-mailed once if no device has shown them within a minute', async () => {
    const investor = await funded();
    await notify(investor, 'Missed');
    await notify(investor, 'Seen');
    const [seen] = accepted(await investor.get('/notifications?unshown=true')).items;
    await investor.post('/notifications/shown', { ids: [seen.id] });
    expect(await subjectsFor(investor)).toEqual([]);
    await wait(1);
    await wait(1);
    expect(await subjectsFor(investor)).toEqual(['Missed']);
  });
});
