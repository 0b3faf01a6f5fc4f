import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addSampleFunds } from '../../../dev/starter/sampleFunds.js';
import { readReferenceFile } from '../../../server/src/office/imports/readReferenceFile.js';
import { hasPublicData, publicData } from '../../support/publicData.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { workbook } from '../../support/workbook.js';

describe.skipIf(!hasPublicData)('the public reference files', () => {
  let brolga;
  let get;
  beforeAll(async () => {
    brolga = await startTestSandbox({ env: { BROLGA_REFERENCE_DIR: publicData('reference') } });
    const ann = await brolga.investor();
    get = async route => accepted(await ann.get(route));
  }, 180_000);
  afterAll(() => brolga.close());

  const read = (file, bytes = fs.readFileSync(publicData(file))) =>
    readReferenceFile({ name: path.basename(file), bytes }, {});

  test('give at least 5,552 real funds', async () => {
    expect((await get('/etfs?limit=1')).total).toBeGreaterThanOrEqual(5552);
    expect((await get('/etfs?q=ivv&limit=2')).items).toMatchObject([{ symbol: 'IVV' }, { symbol: 'IVV.AX' }]);
    expect(await get('/instruments/NA')).toMatchObject({ class: 'share' });
    expect(await get('/etfs/1GOV.AX')).toMatchObject({ expense_ratio_pct: '0.22', holdings_count: null });
  });

  test('full holdings files give sectors, counts and exact overlaps', async () => {
    const vti = await get('/etfs/VTI');
    expect(vti.top_sectors).toHaveLength(11);
    expect(vti.sources).toMatchObject({ top_sectors: { as_of: '2025-09-30' }, top_holdings: { as_of: '2026-03-31' } });
    const { funds, overlaps } = await get('/etf-comparison?symbols=A200.AX,E200.AX');
    expect(funds.map(fund => fund.holdings_count)).toEqual([199, 93]);
    expect(overlaps).toMatchObject([{ overlap_pct: '79.05', is_partial: false, shared_count: 93 }]);
  });

  test('sample funds retire at the import that finds the catalogue full', async () => {
    await addSampleFunds(brolga.ctx, 2);
    const { reports } = await brolga.ctx.operations.run(
      'import',
      { paths: [publicData('reference/fx')] },
      { actor: 'test' },
    );
    await brolga.settle();
    expect(reports).toMatchObject([{ added: 0, changed: 0, unchanged: 841 }]);
    expect(brolga.ctx.instruments.get('ZZ0002').state).toBe('delisted');
  });

  test.each([
    ['BHP.AX', 4780],
    ['BTC-USD', 3735],
  ])('every day of %s reads', async (subject, days) => {
    expect(await read(`prices/${subject}.csv`)).toMatchObject([{ subject, entries: { length: days }, skipped: [] }]);
  });

  test.each(['holdings/VTI.csv', 'holdings/E200.AX.csv', 'funds/asx-research.csv', 'listings/ASXListedCompanies.csv'])(
    '%s reads the same from a workbook',
    async name => {
      const file = `reference/${name}`;
      const rows = parse(fs.readFileSync(publicData(file)), {
        bom: true,
        relax_column_count: true,
        record_delimiter: ['\r\n', '\n'],
      });
      expect(await read(file, workbook(rows))).toEqual(await read(file));
    },
  );

  test('with the Australian files, every ASX fund has what the ASX’s report gives', async () => {
    const report = 'australia/asx-investment-products-sep-2026.xlsx';
    const paths = [report, 'australia/funds', 'australia/holdings'].map(name => publicData(name));
    const { reports } = await brolga.ctx.operations.run('import', { paths }, { actor: 'test' });
    expect(reports.filter(({ error }) => error)).toEqual([]);

    const [, { entries }] = await read(report);
    const [later] = await read('australia/funds/asx-returns-2026-11.csv');
    expect(entries).toHaveLength(471);
    for (const { symbol, facts } of entries) {
      const { issuer, ...newest } = { ...facts, ...later.entries.find(entry => entry.symbol === symbol)?.facts };
      const figures = Object.entries(newest).map(([field, { value }]) => [field, value]);
      expect(await brolga.ctx.catalogue.get(symbol)).toMatchObject({
        ...Object.fromEntries(figures),
        ...(issuer && { issuer: expect.any(String) }),
      });
    }
    expect(await get('/etfs/VAS.AX')).toMatchObject({ franked_pct: '74.83', countries: [{ name: 'Australia' }] });
    expect(await get('/instruments/VTS.AX')).toMatchObject({ domicile: 'US' });
  });
});
