import fs from 'node:fs';
import { expect, it } from 'vitest';
import { readReferenceFile } from '../../../server/src/office/imports/readReferenceFile.js';
import { hasPublicData, publicData } from '../../support/publicData.js';

async function read(content, name = 'dividends.csv') {
  const [part] = await readReferenceFile({ name, bytes: Buffer.from(content), saved_at: 1 }, {});
  const payments = part.entries.map(({ symbol, facts }) => ({ symbol, ...Object.values(facts)[0].value }));
  return { ...part, payments };
}

it('reads franking as a percentage or an amount, and an ASX ex-date from its record date', async () => {
  const { payments } = await read(`symbol,ex_date,record_date,pay_date,amount,franked_pct,franked_amount,franking_credit
ABC.AX,,2027-03-30,2027-04-20,1.50,40%,,
FUND.AX,2027-04-01,,2027-04-19,0.8,,0.6,0.3
XYZ,2027-04-01,,,$0.26,,,`);
  expect(payments).toMatchObject([
    { ex_date: '2027-03-25', amount: '1.5', franked_pct: '40', franking_credit: null },
    { franked_pct: '75', franking_credit: '0.3' },
    { pay_date: null, amount: '0.26', franked_pct: null },
  ]);
});

it("reads an issuer's own table in cents", async () => {
  const table =
    'Type,Ex-dividend date,Payment date,Cents per share\nFinal,18/08/2026,29/09/2026,260\nSpecial,18/08/2026,29/09/2026,50';
  expect((await read(table, 'ABC.AX.csv')).payments).toMatchObject([
    { symbol: 'ABC.AX', amount: '2.6', is_special: false },
    { amount: '0.5', is_special: true },
  ]);
});

it('skips the rows that could pay wrongly, and says why', async () => {
  const { skipped } = await read(`symbol,ex_date,pay_date,amount,currency,franked_pct
ABC.AX,2027-03-01,2027-03-20,1,AUD,
ABC.AX,2027-03-01,2027-03-20,2,AUD,
DEF.AX,2027-03-01,2027-02-20,1,AUD,
GHI.AX,2027-03-01,2027-03-20,1,USD,
JKL.AX,2027-03-01,2027-03-20,4%,,
MNO.AX,2027-03-01,2027-03-20,0,,
BHP,2027-03-01,2027-03-20,1,,100
XYZ,,2027-03-20,1,,`);
  const reasons = [
    'already on line 2',
    'before the ex-date',
    'not AUD',
    'percentage',
    'no amount',
    '.AX',
    'no ex-date',
  ];
  expect(skipped.map(({ reason }) => reason)).toEqual(reasons.map(reason => expect.stringContaining(reason)));
});

it.skipIf(!hasPublicData).each([
  ['funds.csv', 179],
  ['companies.csv', 22],
])('reads every row of the published %s', async (name, rows) => {
  const { payments } = await read(fs.readFileSync(publicData('australia', 'distributions', name)));
  expect(payments).toHaveLength(rows);
});
