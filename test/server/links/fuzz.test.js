import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultOf, tidyQuote } from '#core/market/quotes';
import { createInstrumentLists } from '../../../server/src/platform/links/feed/instrumentLists.js';
import { createSubscriptions } from '../../../server/src/platform/links/feed/subscriptions.js';
import { createParser, MAX_MESSAGE_BYTES } from '../../../server/src/platform/fix/parser.js';
import { TAGS } from '../../../server/src/platform/fix/tags.js';
import { createSymbology } from '../../../server/src/platform/links/symbology.js';
import { FUZZ_TEST, fuzzOptions } from '../../support/fuzz.js';
import { hasPublicData } from '../../support/publicData.js';
import { validatorOf } from './dictionaries.js';
import { useLinks } from './linkHarness.js';
import { bytesOf } from './peer.js';
import { configOf } from './sampleInstructions.js';

const links = useLinks();

// prettier-ignore
const values = fc.oneof(
  fc.constantFrom(
    '', ' ', '0', '-1', '.', '-.5', '1e400', 'NaN', '9'.repeat(19), '9'.repeat(400), `0.${'1'.repeat(40)}`, '0.000000001', '\0', '\xff\xfe',
    'constructor', '__proto__', '00000000-00:00:00', '00000101-00:00:00', '99991231-23:59:60', '20270230', '25:61:00', "'$1\\", '{number}',
  ),
  fc.constantFrom(...'0123456789ABCDEFGHIYN'),
  fc.string().map(text => text.replaceAll('|', '')),
);
// Those that frame a message or give a field's length would only make it garbled, which the damage tests cover.
const NOT_IN_BODY = [8, 9, 10, 34, 35, 43, 49, 52, 56, 95, 122];
const tags = fc.constantFrom(...Object.values(TAGS).filter(tag => !NOT_IN_BODY.includes(tag)));

/** `[type, body]`: one of `samples`, with some of its fields changed, dropped, repeated or added. */
const mutationsOf = samples =>
  fc
    .tuple(
      fc.constantFrom(...samples),
      fc.array(fc.tuple(fc.nat(30), fc.nat(5), tags, values), { minLength: 1, maxLength: 4 }),
    )
    .map(([[type, body], changes]) => {
      const fields = body.split('|');
      for (const [at, kind, tag, value] of changes) {
        const field = fields[at % fields.length] ?? '58=';
        const choices = [[], [field, field], [`${tag}=${value}`, field]];
        fields.splice(at % fields.length, 1, ...(choices[kind] ?? [`${parseInt(field, 10)}=${value}`]));
      }
      return [type, fields.join('|')];
    });

const OPTION = '55=AAPL|167=OPT|200=202703|205=19|201=1|202=200';
const reports = mutationsOf([
  ['8', '1=A|37=1|11=ORDER|17=E|150=F|39=1|55=AAPL|54=1|32=1|31=199.5|14=1|60=20270302-15:00:00'],
  ['8', `37=1|11=ORDER|17=E|19=D|20=2|150=2|39=2|${OPTION}|32=1|31=2|14=1`],
  ['8', '37=NONE|11=ORDER|41=ORDER|150=8|39=8|103=5|58=No'],
  ['8', '11=ORDER|150=3|39=3'],
  ['9', '11=ORDER|41=ORDER|102=0'],
  ['3', '45=3|372=D|58=Bad'],
  ['j', '45=0|372=D|379=ORDER|380=0'],
  ['AM', '721=R|709=1|710=ORDER|722=3|704=2|55=AAPL|541=20270319|201=0|202=5'],
]);
const prices = mutationsOf([
  [
    'W',
    '262=1|55=AAPL|387=9|268=4|269=0|270=199|272=20270302|273=15:00:00|269=1|270=201|269=2|270=200|271=5|277=R|269=C|271=4',
  ],
  ['X', `262=1|268=3|279=1|269=1|55=AAPL|270=202|273=23:59:59|279=2|269=0|270=199|279=0|269=2|${OPTION}|270=2|271=1`],
  ['y', `320=list-1|393=2|893=Y|146=2|${OPTION}|231=100|55=AAPL|541=20270319|201=0|202=5.5`],
]);

function parse([type, body]) {
  const messages = [];
  const text = `8=FIX.4.4|35=${type}|34=2|49=V|56=B|52=20270302-15:00:00|${body}${body && '|'}`;
  createParser({ onMessage: message => messages.push(message) }).push(bytesOf(text));
  expect(messages).toHaveLength(1);
  return messages[0];
}

test('no bytes make the parser throw, hoard memory or miss the messages that follow', FUZZ_TEST, () => {
  const good = bytesOf('8=FIX.4.4|35=0|34=7|');
  const pieces = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom(
      '8=FIX.4.4\x01',
      '8=FIXT.1.1\x01',
      '9=',
      '9=0\x01',
      '35=8\x01',
      '95=-1\x0196=',
      '95=99\x0196=',
      '10=000\x01',
      '\x01',
    ),
    fc.nat(999).map(length => `8=FIX.4.2\x019=${length}\x01`),
    fc
      .array(fc.tuple(fc.constantFrom(10, 35, 95, 96, 354, 355, -1), values))
      .map(fields => bytesOf(`8=FIX.4.4|35=8|${fields.map(field => `${field.join('=')}|`).join('')}`)),
  );
  const property = fc.property(fc.array(pieces), chunks => {
    let last;
    const parser = createParser({ onMessage: message => (last = message) });
    for (const chunk of [...chunks, ' '.repeat(1100), good]) parser.push(Buffer.from(chunk));
    expect(parser.heldBytes()).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
    expect(last?.seq).toBe(7);
  });
  fc.assert(property, fuzzOptions(1000));
});

test.skipIf(!hasPublicData)('a dictionary passes any message or names its problem', FUZZ_TEST, () => {
  const validate = validatorOf(configOf(''));
  const property = fc.property(fc.oneof(reports, prices), message => {
    expect(validate(parse(message))?.text ?? 'valid').toMatch(/\w/);
  });
  fc.assert(property, fuzzOptions(500));
});

test('whatever a feed sends gives sound quotes and contracts, or ones that are dropped', FUZZ_TEST, async () => {
  const config = configOf('');
  const symbology = createSymbology(config);
  const property = fc.asyncProperty(fc.array(prices, { maxLength: 4 }), async messages => {
    const subscriptions = createSubscriptions(config, symbology);
    const lists = createInstrumentLists({ symbology, send: () => true });
    const chain = lists.options('AAPL');
    subscriptions.add({ symbol: 'AAPL', class: 'share' });
    for (const message of messages.map(parse)) {
      const quotes = message.type === 'y' ? (lists.receive(message) ?? []) : subscriptions.quotesFrom(message);
      for (const quote of quotes.filter(each => !faultOf(each))) {
        const { bid, ask, last, volume } = tidyQuote(quote, new Date());
        expect(bid > 0 && Number(bid) <= Number(ask) && last > 0).toBe(true);
        for (const count of [volume, quote.open_interest ?? 0])
          expect(Number.isSafeInteger(count) && count >= 0).toBe(true);
      }
    }
    lists.abandon();
    for (const contract of (await chain) ?? []) expect(contract.symbol).toMatch(/^AAPL\d{6}[CP](?!0{8})\d{8}$/);
  });
  await fc.assert(property, fuzzOptions(1000));
});

test('no report breaks an order link, and a fill always has an id and plain numbers', FUZZ_TEST, async () => {
  const { venue, link } = await links.connected({ options: '&order_ids=rising&venue_ids=yes' });
  await link.send();
  const { 11: id } = await venue.next();
  let heard;
  link.host.onReports = (read, alongside) => {
    heard.push(...read);
    return links.ctx.db.transaction(alongside);
  };
  const property = fc.asyncProperty(fc.array(reports, { maxLength: 20, size: 'max' }), async messages => {
    heard = [];
    for (const [type, body] of messages) venue.send(type, body.replaceAll('ORDER', id));
    await venue.sync();
    for (const { kind, exec_id, qty, price, at } of heard) {
      expect(at.getTime()).not.toBeNaN();
      if (kind === 'fill' || kind === 'correction')
        expect(`${Boolean(exec_id)} ${qty} ${price}`).toMatch(/^true( -?\d+(\.\d+)?){2}$/);
    }
  });
  await fc.assert(property, { ...fuzzOptions(60), endOnFailure: true });
});
