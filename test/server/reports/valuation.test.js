import { describe, expect, it } from 'vitest';
import { csvRows } from '../../support/documents.js';
import { brolga, fund, openHistory, operate, pinAll, report } from './history.js';
import { seedTrades } from './seedTrades.js';

openHistory();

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
