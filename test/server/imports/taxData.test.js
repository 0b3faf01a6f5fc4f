import fs from 'node:fs';
import { expect, it } from 'vitest';
import { COMPONENTS } from '#core/tax/components';
import { readReferenceFile } from '../../../server/src/office/imports/readReferenceFile.js';
import { hasPublicData, publicData } from '../../support/publicData.js';

async function read(content, name = 'file.csv') {
  const [part] = await readReferenceFile({ name, bytes: Buffer.from(content), saved_at: 1 }, {});
  const facts = part.entries.flatMap(entry => Object.entries(entry.facts));
  return { ...part, byDate: Object.fromEntries(facts.map(([date, { value }]) => [date, value])) };
}

it('reads tax components, and names the rows that it cannot use', async () => {
  const { entries, byDate, skipped, notes } = await read(`symbol,ex_date,${COMPONENTS}
ABC,2027-04-01,0.10,0.50,0.15,,,0.12,0.02,(0.12)
ABC.AX,2027-04-01,1,0,0,0,0,0,0,0
ABC.AX,2027-07-01,-1,0,0,0,0,0,0,0
ABC.AX,2027-10-01,,,,,,,,
ABC.AX,2028-01-04,NaN,1,0,0,0,0,0,0`);
  expect(entries).toMatchObject([{ symbol: 'ABC.AX' }]);
  expect(byDate['2027-04-01']).toMatchObject({ franked_income: '0.5', foreign_tax: '0', cost_base_change: '-0.12' });
  expect(skipped.map(({ line }) => line)).toEqual([3, 4, 5, 6]);
  expect(notes).toEqual(['Empty cells were read as zero in foreign_income, foreign_tax.']);
});

it.each([
  ['symbol,ex_date,australian_income\nABC.AX,2027-04-01,1', /also need these columns: franked_income/],
  ['quarter_end,cpi\n2027-09-30,106\n2027-10-31,106.2', /not the monthly/],
  ['{"data":{"items":[{"exDiv', /cut off/],
])('refuses %j', (content, message) => expect(read(content)).rejects.toThrow(message));

it("takes Vanguard's attributed amounts, and neither estimates nor amounts that do not add up", async () => {
  const item = (exDividendDate, amounts, distributionLevelCode = 'ACTL') => ({
    exDividendDate,
    taxDetails: Object.entries(amounts).map(([distCode, distributionAmount]) => ({
      distributionAmount,
      distributionLevelCode,
      distributionType: { distCode },
    })),
  });
  const amounts = { CASH: 1, AIDF: 1, ZIDF: 0.7, ZCAI: 0.3, ZIIN: 0.1, ZGDN: 0.2, ZGCN: 0.2, ZRSS: 1.5 };
  const items = [
    item('2027-07-01', amounts, 'ESTM'),
    item('2027-04-01', amounts),
    item('2027-01-04', { ...amounts, ZRSS: 2 }),
  ];
  const { subject, byDate, skipped } = await read(JSON.stringify({ data: { items } }), 'ABC-components.json');
  expect([subject, skipped.map(({ line }) => line)]).toEqual(['ABC.AX', [1, 3]]);
  expect(byDate['2027-04-01']).toMatchObject({ franked_income: '1', discounted_gain: '0.2', cost_base_change: '0.2' });
});

it.skipIf(!hasPublicData)("reads Vanguard's and the Reserve Bank's own files", async () => {
  const name = 'VAS.AX-vanguard-tax-components.json';
  const fund = await read(fs.readFileSync(publicData('australia', 'distributions', name)), name);
  expect([fund.subject, fund.skipped, fund.entries.length]).toEqual(['VAS.AX', [], 70]);
  expect(fund.byDate['2026-10-01']).toMatchObject({ franked_income: '1.53060123', cost_base_change: '0' });

  const cpi = await read(fs.readFileSync(publicData('australia', 'g1-data.csv')));
  expect(cpi).toMatchObject({ kind: 'CPI', skipped: [] });
  expect(['2026-03-31', '2026-06-30'].map(quarter => Number(cpi.byDate[quarter]))).toEqual([101.7, 102.31]);
});
