import { describe, expect, it } from 'vitest';
import { dec, sumOf } from '#core/money';
import { canReadPdf, csvRows, openPack, pdfText } from '../../support/documents.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, fund, FUND_NAME, openHistory, person, report } from './history.js';
import { seedTrades } from './seedTrades.js';

openHistory();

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

  it("puts a sale after midnight on 30 June in the next year, where an individual's gain until then is deferred", async () => {
    expect(await report(person, 'capital-gains?year=2028')).toMatchObject({
      disposals: [
        { disposed_on: '2027-07-01', qty: '60', deferred_aud: '4500.00', later_aud: '-0.52', discountable: true },
      ],
      ...{
        is_provisional: false,
        net_gain: '2249.74',
        notes: expect.arrayContaining([expect.stringContaining('explanatory memorandum')]),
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

  it('gives each USD movement in AUD at its own rate, and says that currency gains are left out', async () => {
    const pack = openPack(await report(person, 'year-end.zip?year=2027'));
    const lineOf = start => pack['cash-statement.csv'].find(row => row.Description.startsWith(start));
    expect(['Sold 100 VOO', 'Sold 40 VOO', 'VOO distribution'].map(lineOf)).toMatchObject([
      { Amount: '20000.00', 'USD per AUD': '0.6', 'Amount (AUD)': '33333.33' },
      { Amount: '6000.00', 'USD per AUD': '0.4', 'Amount (AUD)': '15000.00' },
      { Amount: '200.00', 'USD per AUD': '0.5', 'Amount (AUD)': '400.00' },
    ]);
    expect(pack['summary.csv'].map(row => row.Item).join()).toContain('on cash are not worked out');
  });

  it("values a trade's cash at the rate of its fill, though the rate moved later that day", async () => {
    const buyer = await brolga.investor({ crypto: true, cash: { AUD: '1000' } });
    await brolga.pin('AUDUSD', '0.5');
    await buyer.order({ symbol: 'BTC-USD', notional: '100', pay_currency: 'AUD' });
    await brolga.pin('AUDUSD', '0.4');
    const rows = openPack(await report(buyer, 'year-end.zip?year=2028'))['cash-statement.csv'];
    const rates = rows.filter(row => row.Currency === 'USD').map(row => row['USD per AUD']);
    expect(new Set(rates)).toEqual(new Set(['0.5']));
    const conversion = rows.filter(row => row.Description.startsWith('Converted'));
    expect([conversion.length, sumOf(conversion, 'Amount (AUD)').toFixed(2)]).toEqual([2, '0.00']);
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
