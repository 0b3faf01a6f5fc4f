import { parseSync } from 'ofx-js';
import { dec } from '#core/money';
import { dateReadings, unreadableFile } from '#platform/tables';
import { amountSigns, flagSigns } from './signs.js';

const HEADER_BYTES = 2048;
const AMOUNT = /^[-+]?(?:\d{1,20}(?:[.,]\d{0,20})?|[.,]\d{1,20})$/;
// Some banks leave a value out and keep its tag, which the parser would take for the start of a group.
const EMPTY_VALUE = /<(FITID|NAME|MEMO|CHECKNUM|REFNUM|BANKID|BRANCHID|TRNUID|BALAMT|DTASOF)>\s*(?=<(?!\/\1>))/g;

const listOf = value => [value ?? []].flat();
const textOf = value => (typeof value === 'string' ? value.trim() : '');

export const isOfx = bytes => /^\s*(?:OFXHEADER:|(?:<\?[^>]*>\s*)*<OFX>)/.test(bytes.toString('utf8', 0, HEADER_BYTES));

function parse(bytes) {
  try {
    return parseSync(bytes.toString().replace(EMPTY_VALUE, '')).OFX;
  } catch {
    throw unreadableFile('This OFX file is damaged or was cut short. Download the statement again.');
  }
}

function readTransaction({ transaction, currency }, index, isSigned) {
  const place = `Transaction ${index + 1}`;
  const field = name => textOf(transaction[name]);
  const date = dateReadings(field('DTPOSTED').match(/^\d{8}/)?.[0] ?? '')['day-first'];
  if (!date) throw unreadableFile(`${place}: DTPOSTED is not a date`);
  if (!AMOUNT.test(field('TRNAMT'))) throw unreadableFile(`${place}: TRNAMT is not a number`);
  if (field('CORRECTFITID')) throw unreadableFile(`${place}: it corrects an earlier one. Import this period as CSV.`);
  const amount = dec(field('TRNAMT').replace('+', '').replace(',', '.'));
  return {
    place,
    date,
    size: amount.abs(),
    signs: [...amountSigns(amount, field('TRNAMT'), 'TRNAMT', isSigned), ...flagSigns([field('TRNTYPE')])],
    narrative: ['NAME', 'MEMO', 'REFNUM'].map(field).filter(Boolean).join(' '),
    type: field('TRNTYPE'),
    balance: null,
    stamp: field('FITID') || null,
    // CURRENCY says that the amount is in another currency. ORIGCURRENCY says only that it was converted from one.
    currencies: [textOf(transaction.CURRENCY?.CURSYM) || currency].filter(Boolean).map(code => code.toUpperCase()),
  };
}

/** The entries of an OFX or QFX file, in SGML or XML. */
export function readOfx(bytes) {
  const listed = listOf(parse(bytes).BANKMSGSRSV1?.STMTTRNRS)
    .flatMap(response => listOf(response.STMTRS))
    .flatMap(({ CURDEF, BANKTRANLIST }) =>
      listOf(BANKTRANLIST?.STMTTRN).map(transaction => ({ transaction, currency: textOf(CURDEF) })),
    );
  const isSigned = listed.some(({ transaction }) => textOf(transaction.TRNAMT).startsWith('-'));
  return { entries: listed.map((each, index) => readTransaction(each, index, isSigned)) };
}
