import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { LINK_SETTINGS } from '../../../server/src/platform/links/index.js';
import { cancelIdOf, clientIdOf } from '../../../server/src/platform/links/venue/orderIds.js';
import { createInstructionWriter } from '../../../server/src/platform/links/venue/writeInstruction.js';

export const ID = '0b9f6c1e-3a57-4d0c-9a31-5f2e8c7d6b4a';
export const NOW = new Date('2027-03-02T15:00:00Z');
const us = (symbol, kind) => ({ symbol, market: 'US', class: kind, currency: 'USD' });
const COIN = { symbol: 'SHIB-USD', market: 'CRYPTO', class: 'crypto', currency: 'USD' };
const BHP = { symbol: 'BHP.AX', market: 'ASX', class: 'share', currency: 'AUD' };
const PUT = parseOptionSymbol('AAPL270319P00202500');
const ORDER = {
  kind: 'new',
  order_id: ID,
  instrument: us('AAPL', 'share'),
  side: 'buy',
  qty: '5',
  limit_price: '200',
  tif: 'day',
  expires_at: NOW,
};
const SETTINGS = { US: 'BROLGA_US_BROKER_URL', ASX: 'BROLGA_ASX_BROKER_URL', CRYPTO: 'BROLGA_CRYPTO_PROVIDER_URL' };
export const configOf = (options, market = 'US') =>
  LINK_SETTINGS[SETTINGS[market]].parse(`fix://localhost:1?sender=B&target=V&${options}`);

const IN_BOTH = [
  ['a share', '', {}, '35=D|1=A1|55=AAPL|54=1|38=5|40=2|44=200|59=0|15=USD|'],
  ['an ASX sale', '', { instrument: BHP, side: 'sell', tif: 'gtc' }, '55=BHP|54=2|59=1|15=AUD|'],
  [
    'a coin by amount',
    '',
    { instrument: COIN, qty: null, amount: '20', limit_price: '0.00000001' },
    '55=SHIB/USD|152=20|44=0.00000001|',
  ],
  [
    "a coin's 24 hours",
    'expire_time=yes&symbol={ticker}-USD',
    { instrument: COIN },
    '55=SHIB-USD|59=6|126=20270302-15:00:00.000|',
  ],
  ['a fund, around the clock', 'extended_session=8', { instrument: us('VOO', 'etf') }, '386=1|336=8|'],
  ['an option sale', '', { instrument: PUT, side: 'sell' }, '55=AAPL|167=OPT|201=0|202=202.5|77=C|'],
  [
    'a purchase in fewer digits',
    'price_digits=7&amount_places=2',
    { qty: null, amount: '99.7008973', limit_price: '85356.129' },
    '44=85356.12|152=99.7|',
  ],
  [
    'a sale in fewer digits',
    'price_digits=4',
    { instrument: COIN, side: 'sell', limit_price: '0.0000123411' },
    '44=0.00001235|',
  ],
  ['a share class in its own field', 'share_class=suffix', { instrument: us('BRK.B', 'share') }, '55=BRK|65=B|'],
  ['a share class with a slash', 'share_class=/', { instrument: us('BRK.B', 'share') }, '55=BRK/B|'],
  [
    'an alias, an omnibus account and a route',
    'aliases=AAPL:APC&account=HOUSE&order_fields=100=XNAS',
    {},
    '55=APC|1=HOUSE|100=XNAS|',
  ],
  ['a cancel', '', { kind: 'cancel' }, `35=F|41=${ID}|55=AAPL|54=1|38=5|`],
  ['a status request', '', { kind: 'status', instrument: PUT }, `35=H|11=${ID}|167=OPT|`],
];

const BY_VERSION = {
  4.2: [['an option', '', { instrument: PUT }, '200=202703|205=19|77=O|']],
  4.4: [
    ['an option', '', { instrument: PUT }, '541=20270319|77=O|'],
    ['a lapse', 'exercises=yes', { kind: 'lapse', instrument: PUT }, `35=AL|710=${ID}|709=2|715=20270319|704=5|`],
  ],
};

/** One of each kind: its name, the venue's options, how it differs from a plain order, and fields that it must have. */
export const sampleInstructions = version =>
  [...IN_BOTH, ...BY_VERSION[version]].map(([name, options, ...rest]) => [
    name,
    `version=${version}&${options}`,
    ...rest,
  ]);

export function writeSample(options, changes) {
  const instruction = { ...ORDER, ...changes };
  const config = configOf(options, instruction.instrument.market);
  const id = clientIdOf(ID, config);
  const names = { id, cancelId: cancelIdOf(id), account: config.accountPattern.replace('{account}', 'A1') };
  return { config, ...createInstructionWriter(config)(instruction, names, NOW) };
}
