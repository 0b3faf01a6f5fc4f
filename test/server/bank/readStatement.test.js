import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Refusal } from '#core/refusal';
import { readStatement } from '../../../server/src/money/transfers/statements/readStatement.js';
import { FUZZ_TEST, fuzzOptions } from '../../support/fuzz.js';

const read = (rows, currency = 'AUD') => readStatement(Buffer.from(rows.join('\r\n')), { currency });
const amountsOf = async (...file) =>
  (await read(...file)).lines.map(line => `${Number(line.amount)}${line.isUnclear ? '?' : ''}`).join(' ');

const PLAIN = 'Date,Description,Amount,Balance';
const UP =
  'Time,BSB / Account Number,Transaction Type,Payee,Description,Subtotal (AUD),Currency,Subtotal (Transaction Currency),Total (AUD),Settled Date';
const ofx = (currency, ...transactions) => [
  'OFXHEADER:100',
  '',
  `<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>${currency}<BANKTRANLIST>`,
  ...transactions.map(fields => `<STMTTRN>${fields}</STMTTRN>`),
  '</BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>',
];
const OFX_CREDIT =
  '<TRNTYPE>CREDIT<DTPOSTED>20270301093000[+11:AEDT]<TRNAMT>70.00<FITID>A1<NAME>Lee &amp; Co<MEMO>Savings';

describe('the direction of a line', () => {
  it.each([
    ['a flag', ['Date,Description,Amount,Dr/Cr', '1/3/27,a,70,CR', '2/3/27,b,70,dr'], '70 -70'],
    ['a flag under any heading', ['Date,Description,Amount,Ind', '1/3/27,a,70,D', '2/3/27,b,5,C'], '-70 5'],
    ['a column of signs', ['Date,Description,Sign,Amount', '1/3/27,a,-,70', '2/3/27,b,+,5'], '-70 5'],
    ['a type', ['Date,Type,Description,Amount', '1/3/27,Withdrawal,a,70', '2/3/27,Direct Debit,b,5'], '-70 5?'],
    ["not a payer's own word", ['Date,Description,Reference,Amount', '1/3/27,DR,Debit,70'], '70'],
    ['a suffix', [PLAIN, '1/3/27,a,70.00 DR,', '2/3/27,b,(5.00),', '2/3/27,c,9 CR,'], '-70 -5 9'],
    ['a plus', [PLAIN, '1/3/27,Reversal,+70,'], '70'],
    [
      "not an exponent's plus",
      ['Date,Description,Amount,Dr/Cr', '1/3/27,a,7.00E+01,DR', '1/3/27,Reversal,5E+0,'],
      '-70 5?',
    ],
    ['two columns', ['Date,Description,Credit,Debit', '1/3/27,a,,70', '1/3/27,b,0.00,-5', '2/3/27,c,9,'], '-70 -5 9'],
    ['the balance, oldest first', [PLAIN, '1/3/27,a,70,170', '2/3/27,b,70,100', '2/3/27,c,5,105'], '70? -70 5'],
    ['the balance, newest first', [PLAIN, '2/3/27,c,5,105', '2/3/27,b,70,100', '1/3/27,a,70,170'], '5 -70 70?'],
    ['equal deposits of one day, newest first', [PLAIN, '1/3/27,a,70,240', '1/3/27,a,70,170'], '70 70'],
    ['its words, where the balance fits either way', [PLAIN, '1/3/27,a,70,170', '1/3/27,Reversal,70,100'], '70 70?'],
    ['not a balance that fits only against the dates', [PLAIN, '1/3/27,a,70,170', '2/3/27,b,5,240'], '70 5'],
    ["OFX's type", ofx('AUD', OFX_CREDIT, '<TRNTYPE>DEBIT<DTPOSTED>20270302<TRNAMT>5,50<FITID><MEMO>b'), '70 -5.5'],
  ])('follows %s', async (name, rows, expected) => expect(await amountsOf(rows)).toBe(expected));

  it.each([
    [
      ['Date,Description,Amount,Dr/Cr', '1/3/27,a,-70,CR'],
      'Line 2: the Amount column says money out, but "CR" says money in',
    ],
    [
      [PLAIN, '1/3/27,a,-5,170', '2/3/27,b,70,100'],
      'Line 3: the Amount column says money in, but the balance says money out',
    ],
    [
      [PLAIN, '2/3/27,b,70,100', '1/3/27,a,-5,170'],
      'Line 2: the Amount column says money in, but the balance says money out',
    ],
    [['Date,Description,Credit,Debit', '1/3/27,a,70,70'], 'but the Debit column says money out'],
    [['Date,Description,Amount,Dr/Cr', '1/3/27,a,70,X'], 'Dr/Cr "X" is neither debit nor credit'],
  ])('refuses the file where signs disagree: %#', (rows, message) => expect(read(rows)).rejects.toThrow(message));
});

it.each([
  ['a column', ['Date,Description,Currency,Amount', '1/3/27,a,usd,70']],
  ['a heading', ['Date,Description,Amount (USD)', '1/3/27,a,70']],
  ['an amount', [PLAIN, '1/3/27,a,US$70.00,']],
  ['a title', ['Currency: USD', PLAIN, '1/3/27,a,70,']],
  ['OFX', ofx('USD', OFX_CREDIT)],
])('takes a statement only in the currency named by %s', async (name, rows) => {
  await expect(read(rows)).rejects.toThrow('it is in USD, but this was imported as a statement in AUD');
  expect(await amountsOf(rows, 'USD')).toBe('70');
});

it("reads Bendigo's, Up's and OFX layouts", async () => {
  const bendigo = [
    '"633-000 100200300","02/03/2027","JDR10","-5.00","DIRECT DEBIT","POWER CO",""',
    '"633-000 100200300","01/03/2027","DEP52","70.00","Osko Payment Received","Savings","LEE"',
  ];
  expect((await read(bendigo)).lines).toMatchObject([
    { amount: '-5.00' },
    { date: '2027-03-01', amount: '70.00', narrative: 'Savings LEE' },
  ]);
  const up = [
    UP,
    '2027-02-28 23:30:05 +01:00,633-123 / 1,Payment Received,Lee,Savings,70.00,USD,45.00,70.00,2027-03-01',
  ];
  expect((await read(up)).lines).toMatchObject([
    { date: '2027-03-01', amount: '70.00', narrative: 'Lee Savings', stamp: '2027-02-28T22:30:05.000Z' },
  ]);
  const sgml = ofx('AUD', OFX_CREDIT);
  const xml = [
    '<?xml version="1.0"?>',
    '<?OFX OFXHEADER="200"?>',
    sgml
      .slice(2)
      .join('')
      .replace(/<(\w+)>([^<]+)/g, '$&</$1>'),
  ];
  for (const rows of [sgml, xml]) {
    expect((await read(rows)).lines).toMatchObject([
      { date: '2027-03-01', amount: '70.00', narrative: 'Lee & Co Savings', stamp: 'A1' },
    ]);
  }
  await expect(read(sgml.slice(0, -1))).rejects.toThrow('cut short');
});

it('names all that it leaves out', async () => {
  const { lines, notes } = await read([
    `${PLAIN},Status`,
    '1/3/27,a,70,170,Posted',
    '1/3/27,b,9,,Pending',
    '2/3/27,Fee waived,0.00,170,Posted',
    '2/3/27,c,5,900,Posted',
    'Total,,84,,',
  ]);
  expect(lines).toHaveLength(2);
  expect(notes).toEqual([
    'Left out as not a transaction: line 6.',
    'Left out as not settled: line 3.',
    'Left out for having no amount: line 4.',
    'The running balance does not follow on in one place, so lines may be missing.',
  ]);
});

it('reads or refuses a damaged statement, and never fails otherwise', FUZZ_TEST, () => {
  const samples = [[`${PLAIN},Dr/Cr`, '1/3/27,a,70,170,CR', '2/3/27,b,70,100,DR'], ofx('AUD', OFX_CREDIT, OFX_CREDIT)];
  const damage = [fc.constantFrom(...samples.map(rows => rows.join('\n'))), fc.nat(400), fc.nat(30), fc.string()];
  const property = fc.asyncProperty(...damage, async (text, place, length, junk) => {
    const at = place % text.length;
    await read([text.slice(0, at) + junk + text.slice(at + length)]).catch(error =>
      expect(error).toBeInstanceOf(Refusal),
    );
  });
  return fc.assert(property, fuzzOptions(300));
});
