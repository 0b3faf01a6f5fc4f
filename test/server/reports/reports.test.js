import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dec, sumOf } from '#core/money';
import { canReadPdf, csvRows, openPack, pdfText } from '../../support/documents.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { seedTrades } from './seedTrades.js';

const FUND_NAME = '=Nguyễn 陈伟 <b>Super</b> Fund';
let brolga;
let fund;
let person;

const report = async (investor, path) =>
  accepted(await investor.get(`/accounts/${investor.account_id}/reports/${path}`));
const operate = async (name, input) => {
  await brolga.ctx.operations.run(name, input, { actor: 'test' });
  await brolga.settle();
};
const pinAll = async prices => {
  for (const [symbol, price] of Object.entries(prices)) await brolga.pin(symbol, price);
};

// The clock only goes forward, so one history serves every test.
beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2026-02-02T01:00:00Z' });
  fund = await brolga.investor({
    account_type: 'smsf',
    entity_name: FUND_NAME,
    crypto: true,
    cash: { AUD: '100000', USD: '100000' },
  });
  person = await brolga.investor({ crypto: true, cash: { USD: '100000' } });
  await pinAll({ AUDUSD: '0.5', 'BTC-USD': '10000', 'SHIB-USD': '0.0000084', VOO: '150', 'BHP.AX': '40' });
  await fund.order({ symbol: 'BTC-USD', qty: '3' });
  await fund.order({ symbol: 'SHIB-USD', qty: '1000000' });
  await fund.order({ symbol: 'BHP.AX', qty: '100' });
  await brolga.setClock('2026-02-02T06:00:00Z');
  await person.order({ symbol: 'VOO', qty: '200' });

  await brolga.setClock('2027-02-02T12:59:00Z');
  await operate('dividend', { symbol: 'BHP.AX', amount: '0.70', ex_date: '2027-02-01', franked_pct: '100' });
  await operate('dividend', { symbol: 'VOO', amount: '1', ex_date: '2027-02-01' });
  await pinAll({ AUDUSD: '0.6', 'BTC-USD': '18000', VOO: '200' });
  await fund.order({ symbol: 'BTC-USD', side: 'sell', qty: '1' });
  await person.order({ symbol: 'VOO', side: 'sell', qty: '100' });

  await brolga.setClock('2027-02-02T13:00:00Z');
  await fund.order({ symbol: 'BTC-USD', side: 'sell', qty: '1' });

  await brolga.setClock('2027-06-30T13:59:00Z');
  await pinAll({ AUDUSD: '0.4', VOO: '150' });
  await person.order({ symbol: 'VOO', side: 'sell', qty: '40' });
  await person.patch(`/accounts/${person.account_id}`, { yield_enabled: true });
  await brolga.setClock('2027-06-30T14:00:00Z');
  await person.order({ symbol: 'VOO', side: 'sell', qty: '60' });
  await brolga.setClock('2027-07-05T02:00:00Z');
}, 60_000);
afterAll(() => brolga.close());

describe('capital gains', () => {
  it("discounts a fund's sale from the Sydney day after the anniversary, by a third", async () => {
    const sale = { acquired_on: '2026-02-02', cost_aud: '20060.00', proceeds_aud: '29910.00', gain_aud: '9850.00' };
    expect(await report(fund, 'capital-gains?year=2027')).toMatchObject({
      disposals: [
        { ...sale, disposed_on: '2027-02-02', discountable: false },
        { ...sale, disposed_on: '2027-02-03', discountable: true },
      ],
      ...{ gains: '19700.00', losses: '0.00', discount: '3283.33', net_gain: '16416.67', loss_carried_forward: '0.00' },
    });
  });

  it('converts cost and proceeds each at its own rate, so the rate alone can make a gain', async () => {
    // The first is the tax office's example of 3,333, less USD 0.44 of regulatory fees. The second sells at its cost in USD.
    expect((await report(person, 'capital-gains?year=2027')).disposals).toMatchObject([
      { cost_aud: '30000.00', gain_aud: '3332.60' },
      { cost_aud: '12000.00', gain_aud: '2999.65', disposed_on: '2027-06-30' },
    ]);
  });

  it("puts a sale after midnight on 30 June in the next year, where an individual's has no net figure", async () => {
    expect(await report(person, 'capital-gains?year=2028')).toMatchObject({
      disposals: [{ disposed_on: '2027-07-01', qty: '60', discountable: false }],
      ...{
        discount: null,
        net_gain: null,
        loss_carried_forward: null,
        indexation_notice: expect.stringContaining('indexation'),
      },
    });
  });

  it("dates that sale's confirmation in the same year, beside the US trading day", async () => {
    const [sale] = accepted(await person.get(`/accounts/${person.account_id}/orders`)).items;
    const [{ sections }] = accepted(await person.get(`/orders/${sale.id}/confirmations`)).items;
    expect(Object.fromEntries(sections[0].rows.map(row => [row.label, row.value]))).toMatchObject({
      'Trade date': '1 Jul 2027',
      'US trading day': '30 Jun 2027',
    });
  });

  it('can leave out all but crypto', async () => {
    expect(await report(person, 'capital-gains?year=2027&scope=crypto')).toMatchObject({
      disposals: [],
      net_gain: '0.00',
    });
  });

  it('sets entered losses against undiscounted gains first, and carries the rest', async () => {
    const enter = amount => fund.put(`/accounts/${fund.account_id}/reports/earlier-losses`, { year: 2026, amount });
    await enter('10700');
    expect(await report(fund, 'capital-gains?year=2027')).toMatchObject({ discount: '3000.00', net_gain: '6000.00' });
    await enter('20000');
    expect(await report(fund, 'capital-gains?year=2028')).toMatchObject({ loss_carried_forward: '300.00' });
    expect((await enter('-5')).status).toBe(400);
    await enter('0');
  });

  it('gives a CSV with each disposal, then the totals, in which a name stays text', async () => {
    const rows = csvRows(await report(fund, 'capital-gains.csv?year=2027'));
    expect(rows[1]).toMatchObject({
      Symbol: 'BTC-USD',
      Sold: '2027-02-03',
      'Gain or loss (AUD)': '9850.00',
      Discountable: 'Yes',
    });
    const trailer = Object.fromEntries(rows.map(row => [row.Symbol, row.Quantity]));
    expect(trailer).toMatchObject({ 'Net capital gain (AUD)': '16416.67', 'Account holder': `'${FUND_NAME}` });
  });
});

describe('valuation', () => {
  it("uses that day's holdings, prices and rate, with their source and time", async () => {
    const valuation = await report(fund, 'valuation?date=2026-06-30&scope=crypto');
    const evidence = { price_source: expect.any(String), price_at: '2026-06-30T13:59:59.999Z' };
    expect(valuation).toMatchObject({
      holdings: [
        { symbol: 'BTC-USD', qty: '3', price: '10000', value_aud: '60000.00', ...evidence },
        { symbol: 'SHIB-USD', qty: '1000000', price: '0.0000084', value_aud: '16.80' },
      ],
      fx_rate: { price: '0.5', ...evidence },
      total_aud: '60016.80',
    });
  });

  it('reads the same after prices move and a symbol changes', async () => {
    const read = () =>
      Promise.all(['', '.pdf', '.csv'].map(format => report(fund, `valuation${format}?date=2027-06-30`)));
    const before = await read();
    await pinAll({ 'BTC-USD': '55555', AUDUSD: '0.7' });
    await operate('change-symbol', { symbol: 'BHP.AX', new_symbol: 'BHQ.AX' });
    expect((await report(fund, 'valuation?date=2027-07-05')).holdings).toMatchObject([
      { symbol: 'BHQ.AX' },
      { price: '55555' },
      {},
    ]);
    expect(await read()).toEqual(before);
  });

  it('shows an imported close and rate beside its own', async () => {
    await brolga.ctx.db.insertRows('daily_prices', [
      { symbol: 'BTC-USD', date: '2027-06-29', close: '18100', source: 'Yahoo Finance' },
      { symbol: 'AUDUSD', date: '2027-06-29', close: '0.6012', source: 'Reserve Bank of Australia' },
    ]);
    expect(await report(fund, 'valuation?date=2027-06-29&scope=crypto')).toMatchObject({
      holdings: [
        { price: '18000', published_price: '18100', published_source: 'Yahoo Finance' },
        { published_price: null },
      ],
      fx_rate: { price: '0.6', published_price: '0.6012' },
    });
  });

  it('flags a price that was never recorded, and gives no total', async () => {
    const investor = await brolga.investor({ crypto: true });
    await seedTrades(brolga.ctx, investor, { count: 1, year: 2025 });
    expect(await report(investor, 'valuation?date=2025-06-30&scope=crypto')).toMatchObject({
      holdings: [{ symbol: 'BTC-USD', price: null, value_aud: null }],
      missing: ['BTC-USD'],
      total_aud: null,
    });
    expect(csvRows(await report(investor, 'valuation.csv?date=2025-06-30'))[0]).toMatchObject({
      Price: 'Missing',
      'Value (AUD)': 'Missing',
    });
  });

  it.each([
    'valuation?date=2027-07-06',
    'valuation?date=2027-02-30',
    'year-end.zip?year=2029',
    'capital-gains?year=27',
  ])('refuses %s', async path => {
    await expect(report(fund, path)).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('the year-end pack', () => {
  it('explains every unit and cent from opening to closing', async () => {
    const pack = openPack(await report(fund, 'year-end.zip?year=2027'));
    expect(pack['transactions.csv']).toMatchObject([
      { Type: 'Sell', Quantity: '-1', Price: '17946', 'Fees and spread': '54.00', 'Total (AUD)': '29910.00' },
      {},
    ]);
    expect(pack['income.csv']).toMatchObject([
      { 'Gross (AUD)': '70.00', 'Franking credit (AUD)': '30.00', 'Tax withheld (AUD)': '0.00' },
    ]);
    expect(pack['reconciliation-units.csv'][1]).toMatchObject({
      Symbol: 'BTC-USD',
      Opening: '3',
      Sold: '-2',
      Closing: '1',
      Unexplained: '0',
    });
    expect(pack['reconciliation-cash.csv']).toMatchObject([
      { Currency: 'AUD', Opening: '95998.80', 'Income after tax': '70.00', Closing: '96068.80', Unexplained: '0.00' },
      {
        Currency: 'USD',
        Opening: '69901.57',
        'Sales less buys': '36000.00',
        'Fees and spread': '-108.00',
        Closing: '105793.57',
        Unexplained: '0.00',
      },
    ]);
    expect(pack['cash-statement.csv'].at(-1).Balance).toBe('105793.57');
    expect(await report(fund, 'year-end?year=2027')).toMatchObject({
      is_reconciled: true,
      transaction_count: 2,
      income: { franking_credits: '30.00' },
    });
  });

  it("words a coin's cash at the price that multiplies out, also where 1.0.0 booked it", async () => {
    const line = { Description: 'Sold 1 BTC-USD at 18,000.00, before spread', Amount: '18000.00' };
    const pack = openPack(await report(fund, 'year-end.zip?year=2027'));
    const sale = pack['cash-statement.csv'].find(row => row.Description.startsWith('Sold'));
    expect(sale).toMatchObject(line);

    const investor = await brolga.investor();
    await brolga.ctx.books.run({
      account: await brolga.ctx.db.models.Account.findByPk(investor.account_id, { raw: true }),
      decide: book =>
        book.post({
          ...{ currency: 'USD', amount: '18000', contra: 'crypto_provider', kind: 'trade', refId: sale.Reference },
          description: 'Sold 1 BTC-USD at 17,946.00, spread apart',
        }),
    });
    const activity = accepted(await investor.get(`/accounts/${investor.account_id}/activity.csv`));
    expect(csvRows(activity)).toMatchObject([line]);
    expect(openPack(await report(investor, 'year-end.zip?year=2028'))['cash-statement.csv']).toMatchObject([line]);
  });

  it('gives foreign income and yield in AUD, at the rate when each was paid', async () => {
    expect((await report(person, 'year-end?year=2027')).income).toMatchObject({
      foreign: '400.00',
      foreign_tax_withheld: '60.00',
    });
    const [paid] = openPack(await report(person, 'year-end.zip?year=2028'))['income.csv'];
    expect(paid).toMatchObject({
      Type: 'Yield on cash',
      Paid: '2027-07-01',
      'Gross (AUD)': dec(paid.Gross).div('0.4').toFixed(2),
    });
  });

  it('follows a bust, and still reconciles', async () => {
    const investor = await brolga.investor({ crypto: true, cash: { USD: '1000' } });
    await investor.order({ symbol: 'BTC-USD', notional: '100' });
    const sale = await investor.order({ symbol: 'BTC-USD', side: 'sell', notional: '50' });
    accepted(await brolga.anonymous.post(`/sandbox/exchange/orders/${sale.id}/bust`));
    expect(await report(investor, 'year-end?year=2028')).toMatchObject({
      is_reconciled: true,
      transaction_count: 1,
      gains: { disposal_count: 0 },
      cash: [{}, { closing: '900.00' }],
    });
  });

  it.skipIf(!canReadPdf)('names the owner as typed, the trustees, the declarations and both entities', async () => {
    const text = pdfText(openPack(await report(fund, 'year-end.zip?year=2027&scope=crypto'))['year-end-report.pdf']);
    const { BROLGA_BROKER_NAME: broker, BROLGA_CRYPTO_PROVIDER_NAME: provider } = brolga.ctx.settings;
    const expected = [
      FUND_NAME,
      'ABN 51 824 753 556',
      'Trustee Daniel Okafor',
      'solely to provide retirement benefits',
      '0.0000084',
      'AUD 16,416.67',
      broker,
      provider,
    ];
    expect(expected.filter(words => !text.includes(words))).toEqual([]);
    expect(text).not.toContain('BHP Group');
  });

  it('lists every line in its CSVs when there are too many for its PDF', async () => {
    const trader = await brolga.investor({ account_type: 'company', crypto: true });
    await seedTrades(brolga.ctx, trader, { count: 2600, year: 2027 });
    const pack = openPack(await report(trader, 'year-end.zip?year=2027'));
    const gains = await report(trader, 'capital-gains?year=2027');
    expect([pack['transactions.csv'].length, pack['cash-statement.csv'].length]).toEqual([2600, 5201]);
    expect(sumOf(pack['capital-gains.csv'], 'Proceeds (AUD)').toFixed(2)).toBe(gains.proceeds);
    expect(pack['reconciliation-units.csv'].filter(line => line.Unexplained !== '0')).toEqual([]);
    if (canReadPdf)
      expect(pdfText(pack['year-end-report.pdf'])).toMatch(/There are 5,201 lines.*Schedule B: Transactions/);
  }, 60_000);
});

describe("an accountant's link", () => {
  const linksOf = investor => `/accounts/${investor.account_id}/report-links`;
  async function share(investor, days = 30) {
    const link = accepted(
      await investor.post(linksOf(investor), { label: 'Kim <Tax>', days, approval: investor.approval }),
    );
    return {
      ...link,
      open: (path = '', headers = {}) => brolga.anonymous.get(new URL(link.url).pathname + path, undefined, headers),
    };
  }

  it("gives one account's reports to anyone who has it, and lists each use", async () => {
    const link = await share(fund);
    expect((await link.open()).body).toContain('&lt;b&gt;Super&lt;/b&gt; Fund');
    expect((await link.open('/valuation.csv?date=2026-06-30')).body).toBe(
      await report(fund, 'valuation.csv?date=2026-06-30'),
    );
    expect(accepted(await fund.get(`/report-links/${link.id}/uses`)).items.map(use => use.description)).toEqual([
      'Valuation at 30 Jun 2026 (CSV)',
      'Opened the page',
    ]);
    expect(accepted(await fund.get(linksOf(fund))).items).toEqual([
      { ...link, url: undefined, open: undefined, use_count: 2, last_used_at: expect.any(String) },
    ]);
    expect((await brolga.client(link.url.split('/').at(-1)).get('/accounts')).status).toBe(401);
  });

  it.each(['/valuation.pdf?date=', '/valuation.pdf?date=2099-01-01', '/year-end.zip?year=27', '/unknown.pdf', '/'])(
    'answers a browser with a page, and a program with JSON, when %s is refused',
    async path => {
      const link = await share(person);
      const [page, json] = [await link.open(path, { Accept: 'text/html' }), await link.open(path)];
      expect(page.body).toContain('<h1>These reports are not available</h1>');
      expect(json).toMatchObject({ status: page.status, body: { code: expect.any(String) } });
    },
  );

  it('needs approval, and belongs to its maker', async () => {
    const wrong = await person.post(linksOf(person), {
      label: 'Kim',
      days: 7,
      approval: { method: 'password', password: 'not the password' },
    });
    expect(wrong.body.code).toBe('approval_failed');
    const link = await share(person);
    expect([(await fund.delete(`/report-links/${link.id}`)).status, (await link.open()).status]).toEqual([404, 200]);
  });

  it('stops working when it is revoked, when it expires and when the password is reset', async () => {
    const investor = await brolga.investor();
    const links = [await share(investor), await share(investor, 1), await share(investor)];
    const statuses = async () => (await Promise.all(links.map(link => link.open()))).map(reply => reply.status);
    await investor.delete(`/report-links/${links[0].id}`);
    expect(await statuses()).toEqual([404, 200, 200]);
    await brolga.setClock('2027-07-06T03:00:00Z');
    expect(await statuses()).toEqual([404, 404, 200]);

    await brolga.anonymous.post('/auth/codes', { email: investor.email, purpose: 'reset' });
    const [code] = (await brolga.mail(investor.email))[0].text.match(/\b\d{6}\b/);
    accepted(
      await brolga.anonymous.post('/auth/reset', { email: investor.email, code, password: 'a wholly new password' }),
    );
    expect(await statuses()).toEqual([404, 404, 404]);
    expect((await links[2].open('', { Accept: 'text/html' })).body).toContain('expired or been revoked');
  });
});
