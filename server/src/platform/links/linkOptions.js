import fs from 'node:fs';
import { z } from 'zod';
import { loadDictionary, pairsOf, readResetSchedule, SIGNATURES, TAGS } from '#platform/fix';

// prettier-ignore
const HEADER = ['BeginString', 'BodyLength', 'MsgType', 'MsgSeqNum', 'SenderCompID', 'TargetCompID', 'SendingTime', 'PossDupFlag', 'CheckSum'];
// What the customer approved, and the ids by which reports find it.
const TERMS = ['ClOrdID', 'OrigClOrdID', 'Symbol', 'Side', 'Price'];

const text = z.string({ error: 'is needed' }).regex(/^[ -~]+$/, 'must be plain ASCII text');
const yesOrNo = z.stringbool({ error: 'must be yes or no' });

/** A list may not touch the `reserved` fields, and may give those in `fixed` only the value that they have there. */
const fieldList = (reserved = [], fixed = {}) =>
  z
    .string()
    .regex(/^([1-9]\d{0,8}=[ -{}~]*(\||$))+$/, 'must read like 8013=N|9001=Y')
    .transform((list, check) => {
      const fields = pairsOf(list, '|');
      const isChanged = name => fields.some(([tag, value]) => tag === TAGS[name] && value !== fixed[name]);
      const name = [...HEADER, ...reserved, ...Object.keys(fixed)].find(isChanged);
      return name ? check.addIssue(`cannot change field ${TAGS[name]} (${name})`) : fields;
    })
    .default([]);
const followUpFields = fieldList(TERMS, { OrdType: '2', OrderQty: '', CashOrderQty: '' });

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

/** What a connection's address may say after its host and port. */
export const LINK_OPTIONS = z.strictObject({
  sender: text,
  target: text,
  username: text.optional(),
  password: text.optional(),
  signature: z.enum(Object.keys(SIGNATURES), { error: `must be ${Object.keys(SIGNATURES).join(' or ')}` }).optional(),
  // A key is base64, and an address reads the + of one that was pasted as it is as a space.
  secret: text.transform(key => key.replaceAll(' ', '+')).optional(),
  version: z.enum(['4.2', '4.4', '5.0SP2'], { error: 'must be 4.2 or 4.4, or 5.0SP2 for FIXT.1.1' }).default('4.4'),
  heartbeat: z.coerce.number().int().min(1).max(300).optional(),
  rate: z.coerce.number().int().min(2).max(100_000).optional(),
  reset: z
    .string()
    .refine(
      value => ['never', 'logon'].includes(value) || readResetSchedule(value),
      'must be never, logon, or a time such as 17:00@America/New_York or Mon,16:00-16:30@America/New_York',
    )
    .optional(),
  ca_file: fileReadBy(fs.readFileSync),
  cert_file: fileReadBy(fs.readFileSync),
  key_file: fileReadBy(fs.readFileSync),
  dictionary_file: fileReadBy(files => loadDictionary(...files.split('|'))),
  logon_fields: fieldList(['HeartBtInt'], { ResetSeqNumFlag: 'N' }),
  header_fields: fieldList(),
  order_fields: fieldList([...TERMS, 'OrderQty', 'CashOrderQty'], { OrdType: '2' }),
  cancel_fields: followUpFields,
  status_fields: followUpFields,

  symbol: text.includes('{ticker}', 'must contain {ticker}').optional(),
  share_class: text.default('.'),
  aliases: text.regex(/^([^:,]+:[^,]+(,|$))+$/, 'must read like BTC-USD:XBT/USD,AUDUSD:AUD=').optional(),
  option_expiry: z.enum(['date', 'month_day']).optional(),

  account: text
    .regex(/^[^{}]*(\{(account|number)\}[^{}]*)?$/, 'may contain one of {account} and {number}')
    .default('{account}'),
  account_tag: z.coerce.number().int().positive().default(1),
  order_ids: z.enum(['uuid', 'short', 'rising']).default('uuid'),
  venue_ids: yesOrNo.default(false),
  amounts: yesOrNo.default(false),
  amount_places: z.coerce.number().int().min(0).max(10).default(10),
  price_digits: z.coerce.number().int().min(4).max(30).default(30),
  status_requests: yesOrNo.default(true),
  exercises: yesOrNo.default(false),
  expire_time: z.union([z.literal('day'), yesOrNo], { error: 'must be yes, no or day' }).default(false),
  extended_session: text.optional(),

  source: text.optional(),
  halts: yesOrNo.default(true),
  lists: yesOrNo.optional(),
  // The standard's opening, intraday, opening price, official close and automatic execution.
  regular_trades: text.default('E,F,R,AJ,AQ'),
});

/** Why options that are each valid cannot be used together on this link, if they cannot. */
export function conflictAmong(options, link) {
  const { signature, secret, version, reset } = options;
  if (link.kind === 'feed' && (reset ?? 'logon') !== 'logon')
    return "a feed's sequence numbers start again at each logon, so leave out reset";
  if (secret && !signature) return 'secret is used only with signature';
  const needs = SIGNATURES[signature]?.needs ?? [];
  if (!needs.every(name => options[name])) return `signature=${signature} needs a ${needs.join(', a ')}`;
  const tooNew = ['username', 'exercises', 'lists'].find(name => options[name] && !needs.includes(name));
  return version === '4.2' && tooNew ? `${tooNew} needs version 4.4` : undefined;
}
