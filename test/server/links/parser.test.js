import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEncoder, encodeFields } from '../../../server/src/platform/fix/encode.js';
import { createParser, MAX_MESSAGE_BYTES } from '../../../server/src/platform/fix/parser.js';
import { readDecimal, readTime } from '../../../server/src/platform/fix/values.js';
import { FUZZ_TEST, fuzzOptions } from '../../support/fuzz.js';
import { cutUp, cuts, damages } from './damage.js';
import { bytesOf } from './peer.js';

const report = seq =>
  `8=FIX.4.4|35=8|34=${seq}|49=V|56=B|52=20270302-15:00:00|11=order-${seq}|17=E${seq}|150=F|32=${seq}0|31=199.5|`;
const shown = bytes => bytes.toString('latin1').slice(0, -1).replaceAll('\x01', '|');

function parse(chunks) {
  const messages = [];
  const parser = createParser({ onMessage: message => messages.push(message) });
  for (const chunk of chunks) parser.push(chunk);
  return messages;
}

test('however the bytes are split, the same messages come out', FUZZ_TEST, () => {
  const sent = [1, 2, 3, 4].map(seq => bytesOf(report(seq)));
  fc.assert(
    fc.property(cuts, places => {
      expect(parse(cutUp(Buffer.concat(sent), places)).map(String)).toEqual(sent.map(shown));
    }),
    fuzzOptions(3000),
  );
  expect(parse([...Buffer.concat(sent)].map(byte => Buffer.of(byte)))).toHaveLength(4);
});

test('however they are damaged, only messages that were really sent come out, in order and once', FUZZ_TEST, () => {
  fc.assert(
    fc.property(fc.array(damages, { minLength: 1, maxLength: 6 }), cuts, (harms, places) => {
      const sent = harms.map((_, place) => bytesOf(report(place + 1)));
      const heard = parse(cutUp(Buffer.concat(sent.map((bytes, place) => harms[place](bytes))), places)).map(String);
      expect(heard).toEqual(sent.map(shown).filter(text => heard.includes(text)));
    }),
    fuzzOptions(3000),
  );
});

test.each([
  ['noise', 'no FIX here at all '],
  ['endless openings', '8=FIX.4.4\x019='],
  ['lengths past the limit', '8=FIX.4.4\x019=9999999999\x01'],
  ['lengths just inside the limit', `8=FIX.4.4\x019=${MAX_MESSAGE_BYTES - 100}\x01`],
])('a flood of %s is held in bounded memory, and good messages get through again', (_, pattern) => {
  let heard = 0;
  const parser = createParser({ onMessage: () => (heard += 1) });
  const good = Buffer.concat(Array(500).fill(bytesOf(report(1))));
  for (const chunk of [...Array(80).fill(Buffer.alloc(65_536, pattern)), ...Array(50).fill(good)]) {
    parser.push(chunk);
    expect(parser.heldBytes()).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
  }
  expect(heard).toBeGreaterThan(0);
});

test('a data field may hold separators and what looks like a trailer', () => {
  const [message] = parse([bytesOf('8=FIX.4.4|35=8|34=1|354=13|355=a|10=000|32=9|32=5|')]);
  expect(message.get('LastQty')).toBe('5');
});

test('what Brolga encodes is what an independent writer would send', () => {
  const encode = createEncoder({ beginString: 'FIX.4.2', sender: 'B', target: 'V' });
  const body = encodeFields({ MDReqID: 'a', Text: null, NoRelatedSym: [{ Symbol: 'X' }, { Symbol: 'Y' }] });
  expect(encode({ type: 'V', seq: 7, body }, '20270302-15:00:00.000')).toEqual(
    bytesOf('8=FIX.4.2|35=V|34=7|49=B|56=V|52=20270302-15:00:00.000|262=a|146=2|55=X|55=Y|'),
  );
});

test('a value cannot add a field of its own', () => {
  expect(() => encodeFields({ Symbol: 'AAPL\x0138=1000' })).toThrow('printable');
});

test('numbers and times read as venues write them', () => {
  expect(['002000.00', '.5', '5.', '0.00000001', '1e-8', '+1', '1,000', ''].map(text => readDecimal(text))).toEqual([
    ...['2000', '0.5', '5', '0.00000001'],
    ...Array(4).fill(undefined),
  ]);
  expect(readTime('20270302-15:00:00.123456789')).toEqual(new Date('2027-03-02T15:00:00.123Z'));
  expect(readTime('20271302-15:00:00')).toBeUndefined();
});
