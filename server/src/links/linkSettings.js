import fs from 'node:fs';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { isLoopback } from '../runtime/loopback.js';
import { loadDictionary } from './fix/dictionary.js';
import { encodeFields } from './fix/encode.js';
import { SOH } from './fix/tags.js';

/** Every FIX connection. A feed that `fallsBackTo` another is optional. */
export const LINKS = [
  { name: 'us_broker', kind: 'orders', market: 'US', label: 'US broker' },
  { name: 'asx_broker', kind: 'orders', market: 'ASX', label: 'ASX broker' },
  { name: 'crypto_provider', kind: 'orders', market: 'CRYPTO', label: 'crypto provider' },
  { name: 'us_feed', kind: 'feed', market: 'US', label: 'US price feed' },
  { name: 'asx_feed', kind: 'feed', market: 'ASX', label: 'ASX price feed' },
  { name: 'crypto_feed', kind: 'feed', market: 'CRYPTO', label: 'crypto price feed' },
  { name: 'options_feed', kind: 'feed', market: 'US', label: 'options price feed', fallsBackTo: 'us_feed' },
  { name: 'fx_feed', kind: 'feed', market: 'US', label: 'exchange rate feed', fallsBackTo: 'us_feed' },
];

export const settingOf = ({ name }) => `BROLGA_${name.toUpperCase()}_URL`;

const EXAMPLE = 'fixs://user:password@host:port?sender=OUR_ID&target=THEIR_ID';
const RESET_TIME = /^([01]\d|2[0-3]):([0-5]\d)@(.+)$/;

const text = z.string({ error: 'is needed' }).regex(/^[ -~]+$/, 'must be plain ASCII text');
const yesOrNo = z.stringbool({ error: 'must be yes or no' });
const fieldList = z
  .string()
  .regex(/^([1-9]\d*=[ -{}~]+(\||$))+$/, 'must read like 8013=N|9001=Y')
  .transform(list => list.split('|').filter(Boolean))
  .default([]);

const fileReadBy = read =>
  z
    .string()
    .transform((file, check) => {
      try {
        return read(file);
      } catch (error) {
        return check.addIssue(`could not be read: ${error.message.split('\n')[0]}`);
      }
    })
    .optional();

const OPTIONS = z.strictObject({
  sender: text,
  target: text,
  username: text.optional(),
  password: text.optional(),
  version: z.enum(['4.2', '4.4'], { error: 'must be 4.2 or 4.4' }).default('4.4'),
  heartbeat: z.coerce.number().int().min(1).max(300).default(30),
  reset: z
    .string()
    .refine(
      value => ['never', 'logon'].includes(value) || IANAZone.isValidZone(RESET_TIME.exec(value)?.[3]),
      'must be never, logon, or a time such as 17:00@America/New_York',
    )
    .optional(),
  ca_file: fileReadBy(fs.readFileSync),
  cert_file: fileReadBy(fs.readFileSync),
  key_file: fileReadBy(fs.readFileSync),
  dictionary_file: fileReadBy(loadDictionary),
  logon_fields: fieldList,
  header_fields: fieldList,
  order_fields: fieldList,

  symbol: text.includes('{ticker}', 'must contain {ticker}').optional(),
  share_class: text.default('.'),
  aliases: text.regex(/^([^:,]+:[^,]+(,|$))+$/, 'must read like BTC-USD:XBT/USD,AUDUSD:AUD=').optional(),
  option_expiry: z.enum(['date', 'month_day']).optional(),

  account: text.default('{account}'),
  account_tag: z.coerce.number().int().positive().default(1),
  order_ids: z.enum(['uuid', 'short']).default('uuid'),
  amounts: yesOrNo.default(false),
  amount_places: z.coerce.number().int().min(0).max(10).default(10),
  price_digits: z.coerce.number().int().min(4).max(30).default(30),
  status_requests: yesOrNo.default(true),
  exercises: yesOrNo.default(false),
  expire_time: yesOrNo.default(false),
  extended_session: text.optional(),

  source: text.optional(),
  halts: yesOrNo.default(true),
  lists: yesOrNo.optional(),
});

const asBody = fields => fields.map(field => field + SOH).join('');

function logonOf({ version, username, password, logon_fields }) {
  const credentials =
    version === '4.2'
      ? { RawDataLength: password?.length, RawData: password }
      : { Username: username, Password: password };
  const values = logon_fields.map(field => field.replace(/^\d+=/, ''));
  return {
    logonFields: encodeFields(credentials) + asBody(logon_fields),
    secrets: [password, ...values.filter(value => value.length > 3)].filter(Boolean),
  };
}

function configOf(link, url, options) {
  const is44 = options.version === '4.4';
  const reset = options.reset ?? (link.kind === 'feed' ? 'logon' : 'never');
  const [, hour, minute, zone] = RESET_TIME.exec(reset) ?? [];
  return {
    ...link,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port),
    tls: url.protocol === 'fixs:' && { ca: options.ca_file, cert: options.cert_file, key: options.key_file },
    beginString: `FIX.${options.version}`,
    is44,
    sender: options.sender,
    target: options.target,
    heartbeatSeconds: options.heartbeat,
    resetsOnLogon: reset === 'logon',
    resetTime: zone && { hour: Number(hour), minute: Number(minute), zone },
    validate: options.dictionary_file,
    ...logonOf(options),
    headerFields: asBody(options.header_fields),
    orderFields: asBody(options.order_fields),
    symbolPattern: options.symbol ?? (link.market === 'CRYPTO' ? '{ticker}/USD' : '{ticker}'),
    shareClass: options.share_class,
    aliases: [...(options.aliases ?? '').matchAll(/([^:,]+):([^,]+)/g)].map(([, ours, theirs]) => [ours, theirs]),
    optionExpiry: options.option_expiry ?? (is44 ? 'date' : 'month_day'),
    accountPattern: options.account,
    accountTag: options.account_tag,
    hasShortIds: options.order_ids === 'short',
    takesAmounts: options.amounts,
    amountPlaces: options.amount_places,
    priceDigits: options.price_digits,
    takesStatusRequests: options.status_requests,
    takesExercises: options.exercises,
    takesExpireTime: options.expire_time,
    extendedSession: options.extended_session,
    source: options.source ?? options.target,
    reportsHalts: options.halts,
    hasLists: options.lists ?? is44,
  };
}

/** A connection's configuration, or `{ problem }`. No problem quotes the address, which may hold a password. */
function readLinkUrl(link, address) {
  const url = URL.canParse(address) && new URL(address);
  if (
    !url ||
    !/^fixs?:$/.test(url.protocol) ||
    !url.port ||
    url.hash ||
    /%(?![0-7][\da-f])/i.test(url.username + url.password)
  ) {
    return { problem: `write it as ${EXAMPLE}, with any of # % / ? @ in the password percent-encoded` };
  }
  if (url.protocol === 'fix:' && !isLoopback(url.hostname)) {
    return { problem: 'a venue on another machine is reached only over TLS, so use fixs://' };
  }
  const credentials = ['username', 'password']
    .filter(part => url[part])
    .map(part => [part, decodeURIComponent(url[part])]);
  const { data: options, error } = OPTIONS.safeParse(Object.fromEntries([...url.searchParams, ...credentials]));
  if (error) return { problem: [...error.issues[0].path, error.issues[0].message].join(' ') };
  if (link.kind === 'feed' && (options.reset ?? 'logon') !== 'logon') {
    return { problem: "a feed's sequence numbers start again at each logon, so leave out reset" };
  }
  const needs44 = options.version === '4.2' && ['username', 'exercises', 'lists'].find(name => options[name]);
  return needs44 ? { problem: `${needs44} needs version 4.4` } : configOf(link, url, options);
}

function schemaOf(link) {
  const schema = z.string().transform((address, check) => {
    const config = readLinkUrl(link, address.trim());
    return config.problem ? check.addIssue(config.problem) : config;
  });
  return link.fallsBackTo
    ? schema.optional().describe(`The ${link.label}, if the US price feed does not carry it`)
    : schema.describe(`The ${link.label}, as ${EXAMPLE}`);
}

export const LINK_SETTINGS = Object.fromEntries(LINKS.map(link => [settingOf(link), schemaOf(link)]));
