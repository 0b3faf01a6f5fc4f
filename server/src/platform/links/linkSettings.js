import { z } from 'zod';
import { createCredentials, overlay, readResetSchedule, withFields } from '#platform/fix';
import { isLoopback } from '#platform/runtime';
import { conflictAmong, LINK_OPTIONS } from './linkOptions.js';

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

export const ORDER_LINKS = LINKS.filter(link => link.kind === 'orders');

export const settingOf = ({ name }) => `BROLGA_${name.toUpperCase()}_URL`;

const EXAMPLE = 'fixs://user:password@host:port?sender=OUR_ID&target=THEIR_ID';
const FIX_50_SP2 = '9';

function configOf(link, url, options) {
  const is42 = options.version === '4.2';
  const reset = options.reset ?? (link.kind === 'feed' ? 'logon' : 'never');
  return {
    ...link,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port),
    tls: url.protocol === 'fixs:' && { ca: options.ca_file, cert: options.cert_file, key: options.key_file },
    ...(options.version === '5.0SP2'
      ? { beginString: 'FIXT.1.1', applicationVersion: FIX_50_SP2 }
      : { beginString: `FIX.${options.version}` }),
    is42,
    sender: options.sender,
    target: options.target,
    heartbeatSeconds: options.heartbeat ?? 30,
    takeoverHeartbeatSeconds: options.heartbeat ?? 5,
    messagesPerSecond: options.rate,
    resetsOnLogon: reset === 'logon',
    resetSchedule: readResetSchedule(reset),
    validate: options.dictionary_file,
    ...createCredentials(options),
    headerFields: withFields('', options.header_fields),
    orderFields: options.order_fields,
    cancelFields: overlay(options.order_fields, options.cancel_fields),
    statusFields: options.status_fields,
    symbolPattern: options.symbol ?? (link.market === 'CRYPTO' ? '{ticker}/USD' : '{ticker}'),
    shareClass: options.share_class,
    aliases: [...(options.aliases ?? '').matchAll(/([^:,]+):([^,]+)/g)].map(([, ours, theirs]) => [ours, theirs]),
    optionExpiry: options.option_expiry ?? (is42 ? 'month_day' : 'date'),
    accountPattern: options.account,
    hasAccountNumbers: options.account.includes('{number}'),
    accountTag: options.account_tag,
    hasShortIds: options.order_ids === 'short',
    hasRisingIds: options.order_ids === 'rising',
    needsVenueIds: options.venue_ids,
    takesAmounts: options.amounts,
    amountPlaces: options.amount_places,
    priceDigits: options.price_digits,
    takesStatusRequests: options.status_requests,
    takesExercises: options.exercises,
    expireTime: options.expire_time,
    extendedSession: options.extended_session,
    source: options.source ?? options.target,
    reportsHalts: options.halts,
    hasLists: options.lists ?? !is42,
    regularTrades: options.regular_trades.split(','),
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
  const { data: options, error } = LINK_OPTIONS.safeParse(Object.fromEntries([...url.searchParams, ...credentials]));
  if (error) return { problem: [...error.issues[0].path, error.issues[0].message].join(' ') };
  const problem = conflictAmong(options, link);
  return problem ? { problem } : configOf(link, url, options);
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

/**
 * The connections that are set. On PostgreSQL, a short heartbeat has the venue free a hung process's session for the
 * next. The embedded database has no next process, and its long queries keep heartbeats from leaving.
 */
export const linkConfigsIn = settings =>
  LINKS.flatMap(link => settings[settingOf(link)] ?? []).map(config =>
    settings.DATABASE_URL ? { ...config, heartbeatSeconds: config.takeoverHeartbeatSeconds } : config,
  );
