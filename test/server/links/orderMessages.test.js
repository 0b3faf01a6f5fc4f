import { describe, expect, test } from 'vitest';
import { createEncoder } from '../../../server/src/platform/fix/encode.js';
import { createReportReader } from '../../../server/src/platform/links/venue/readReports.js';
import { hasPublicData } from '../../support/publicData.js';
import { messageOf, validatorOf } from './dictionaries.js';
import { bytesOf, fieldsOf } from './peer.js';
import { configOf, ID, NOW, sampleInstructions, writeSample } from './sampleInstructions.js';

function write(options, changes) {
  const { config, ...written } = writeSample(options, changes);
  return { config, message: messageOf(createEncoder(config)({ ...written, seq: 1 }, '20270302-15:00:00')) };
}

describe.each(['4.2', '4.4'])('instructions in FIX %s', version => {
  test.each(sampleInstructions(version))('%s', (_, options, changes, expected) => {
    expect(fieldsOf(`${write(options, changes).message}|`)).toMatchObject(fieldsOf(expected));
  });

  test.skipIf(!hasPublicData).each(sampleInstructions(version))(
    '%s is valid under the dictionary',
    (_, options, changes) => {
      const { config, message } = write(options, changes);
      expect(validatorOf(config)(message)).toBeUndefined();
    },
  );
});

test('configured fields replace, remove and copy those of an order and its cancel, and may repeat', () => {
  const options = 'order_fields=21=2|15=|48={55}|453=2|448=A|448=B|100=XNAS&cancel_fields=100=';
  const sent = kind =>
    String(write(options, { kind }).message)
      .match(/(?<=\|)(15|21|48|100|448|453)=[^|]*/g)
      .join(' ');
  expect(sent('new')).toBe('21=2 48=AAPL 453=2 448=A 448=B 100=XNAS');
  expect(sent('cancel')).toBe('21=2 48=AAPL 453=2 448=A 448=B');
});

describe('reports', () => {
  const read = (text, { options = '', sent } = {}) =>
    createReportReader(configOf(options), { originals: () => new Map([[ID, sent]]) }).read(
      messageOf(bytesOf(`8=FIX.4.4|${text}|52=20270302-15:00:00|`)),
    );
  const TRADE = `35=8|11=${ID}|17=E2|32=002.50|31=200.|14=2.5`;
  const NOTICE = `35=8|11=${ID}|17=E2|14=0`;

  test.each([
    ['an acknowledgement', `${NOTICE}|150=0|39=0`, [{ kind: 'accepted', order_id: ID, at: NOW }]],
    ['a 4.4 fill', `${TRADE}|150=F|39=1`, [{ kind: 'fill', exec_id: 'E2', qty: '2.5', price: '200', is_final: false }]],
    ['a 4.2 partial fill', `${TRADE}|20=0|150=1|39=1`, [{ kind: 'fill', is_final: false }]],
    ['a 4.2 last fill', `${TRADE}|20=0|150=2|39=2`, [{ kind: 'fill', is_final: true, cum_qty: '2.5' }]],
    ['a fill that also ends the order', `${TRADE}|150=F|39=4`, [{ kind: 'fill' }, { kind: 'cancelled' }]],
    ['a 4.4 bust', `${TRADE}|150=H|39=0|19=E1`, [{ kind: 'bust', ref_exec_id: 'E1' }]],
    ['a 4.2 bust', `${TRADE}|20=1|150=2|39=2|19=E1`, [{ kind: 'bust', ref_exec_id: 'E1' }]],
    ['a 4.4 correction', `${TRADE}|150=G|39=2|19=E1`, [{ kind: 'correction', price: '200' }]],
    ['a 4.2 correction', `${TRADE}|20=2|150=2|39=2|19=E1`, [{ kind: 'correction' }]],
    ['a 4.2 status, which is no new fill', `${TRADE}|20=3|150=2|39=2`, [{ kind: 'done', cum_qty: '2.5' }]],
    ['a 4.4 status', `${NOTICE}|150=I|39=1`, [{ kind: 'accepted' }]],
    ['the status of an unknown order', `${NOTICE}|150=I|39=8|103=5`, [{ kind: 'unknown_order' }]],
    [
      'a refused status request, which says nothing of the order',
      `${NOTICE}|150=I|39=8|37=NONE`,
      [{ kind: 'unknown_order' }],
    ],
    ['a pending cancel', `${NOTICE}|150=6|39=6`, []],
    ['a cancel', `35=8|11=${ID}.x1|41=${ID.toUpperCase()}|150=4|39=4`, [{ kind: 'cancelled', order_id: ID }]],
    ['an unasked cancel', `${NOTICE}|150=4|39=4|58=Purged`, [{ kind: 'cancelled', reason: 'Purged' }]],
    ['"done" for an order that has filled', `${NOTICE}|150=3|39=2`, [{ kind: 'done' }]],
    ['an expiry', `${NOTICE}|150=C|39=C`, [{ kind: 'cancelled', is_expiry: true }]],
    ['a rejection', `${NOTICE}|150=8|39=8|103=3|58=Too big`, [{ kind: 'rejected', reason: 'Too big' }]],
    ['the rejection of a second copy', `${NOTICE}|150=8|39=8|103=6`, []],
    ['a refused cancel', `35=9|11=${ID}.x1|41=${ID}|39=2|102=0`, [{ kind: 'cancel_refused', order_id: ID }]],
    ['a cancel refused by a rejection', `35=8|11=${ID}.x1|150=8|39=8`, [{ kind: 'cancel_refused', order_id: ID }]],
    ['an exercise', `35=AM|721=R|709=1|710=${ID}|722=3|704=2`, [{ kind: 'exercise', order_id: ID, qty: '2' }]],
    ['an exercise that is only accepted', `35=AM|709=1|710=${ID}|722=0`, []],
    ['a refused exercise', `35=AM|709=1|710=${ID}|722=2`, [{ kind: 'exercise_refused' }]],
    ['a restatement', `${NOTICE}|150=D|39=0`, [{ kind: 'unreadable' }]],
    ['a fill with an exponent', `${NOTICE}|150=F|39=2|32=1e-8|31=5`, [{ kind: 'unreadable' }]],
  ])('%s', async (_, text, expected) => expect(await read(text)).toMatchObject(expected));

  test.each([
    ['a share', '', '55=AAPL|54=1|1=A1', { symbol: 'AAPL', side: 'buy', account_id: 'a1' }],
    ['nothing', '', '55=[N/A]', { symbol: undefined, side: undefined, account_id: undefined }],
    ['a share class', 'share_class=suffix', '55=BRK|65=B|54=2', { symbol: 'BRK.B', side: 'sell' }],
    ['a contract', '', '55=AAPL|201=0|202=202.5|541=20270319', { symbol: 'AAPL270319P00202500' }],
    ['a contract by its OCC symbol', '', '55=AAPL  270319P00202500', { symbol: 'AAPL270319P00202500' }],
    ['a strike that no contract has', '', '55=AAPL|201=0|202=0.0001|541=20270319', { symbol: 'AAPL at 0.0001' }],
    ['half a contract', '', '55=AAPL|202=202.5', { symbol: 'AAPL at 202.5' }],
    ['what Brolga has no name for', 'symbol={ticker}.O', '55=AAPL.L|54=5', { symbol: 'AAPL.L', side: '5' }],
    ['a prefixed account', 'account=BR-{account}&account_tag=109', '1=X|109=BR-a1', { account_id: 'a1' }],
    ['the omnibus account', 'account=HOUSE', '1=HOUSE', { account_id: undefined }],
    ["another customer's number", 'account={number}', '1=N2', { account_id: 'N2' }],
    ["another firm's account", 'account=HOUSE', '1=OTHER', { account_id: 'OTHER' }],
  ])('a fill that names %s', async (_, options, named, expected) =>
    expect(await read(`${TRADE}|150=F|39=1|${named}`, { options })).toMatchObject([expected]),
  );

  test('a password that the venue quotes does not reach the order', async () => {
    const [{ reason }] = await read(`${NOTICE}|150=8|39=8|58=hunter2 has expired`, { options: 'password=hunter2' });
    expect(reason).toBe('*** has expired');
  });

  test('a quantity keeps every decimal that the venue gave', async () => {
    const qty = '0.123456789012';
    expect(await read(`35=8|17=E|150=F|32=${qty}|31=5|14=${qty}`)).toMatchObject([{ qty, cum_qty: qty }]);
  });

  test('"done for day" ends a day order and leaves a GTC order open', async () => {
    const kindFor = async tif => (await read(`${NOTICE}|150=3|39=3`, { sent: writeSample('', { tif }) }))[0].kind;
    expect([await kindFor('day'), await kindFor('gtc')]).toEqual(['cancelled', 'accepted']);
  });

  test('short ids fit in 32 characters and lead back to their order', async () => {
    const id = write('order_ids=short', { kind: 'cancel' }).message.get('ClOrdID');
    expect(id.length).toBeLessThanOrEqual(32);
    expect(await read(`35=8|11=${id}|150=4|39=4`, { options: 'order_ids=short' })).toMatchObject([{ order_id: ID }]);
  });
});
