import { createHash, createHmac } from 'node:crypto';
import { encodeFields } from './encode.js';
import { withFields } from './fieldLists.js';
import { Type } from './tags.js';
import { readTime } from './values.js';

const COINBASE_ACCESS_KEY = 9407;
const KRAKEN_NONCE = 5025;
// Hiding a value such as the Y of 8013=Y would only garble the venue's words.
const SHORTEST_SECRET_FIELD = 4;

const asRawData = text => ({ RawDataLength: text?.length, RawData: text });

/** The ways in which venues have a logon signed: the settings that each `needs`, and the fields that carry it. */
export const SIGNATURES = {
  coinbase_prime: {
    needs: ['username', 'password', 'secret'],
    sign: ({ username, password, secret, target }, { seq, sentAt }) =>
      createHmac('sha256', secret)
        .update([sentAt, Type.Logon, seq, username, target, password].join(''))
        .digest('base64'),
    fields: (signature, { username, password }) => ({
      ...asRawData(signature),
      Password: password,
      [COINBASE_ACCESS_KEY]: username,
    }),
  },
  kraken: {
    needs: ['username', 'secret'],
    sign({ username, secret, sender, target }, { seq, nonce }) {
      const signed = { MsgType: Type.Logon, MsgSeqNum: seq, SenderCompID: sender, TargetCompID: target };
      const digest = createHash('sha256')
        .update(encodeFields({ ...signed, Username: username }) + nonce)
        .digest();
      return createHmac('sha512', Buffer.from(secret, 'base64')).update(digest).digest('base64');
    },
    fields: (signature, { username }, { nonce }) => ({
      Username: username,
      Password: signature,
      [KRAKEN_NONCE]: nonce,
    }),
  },
};

/**
 * One connection's credentials. `completeLogon(body, { seq, sentAt })` adds them to a logon, and `secrets()` lists
 * what must be taken out of anything that the venue says.
 */
export function createCredentials(options) {
  const { version, username, password, secret, logon_fields: configured } = options;
  const scheme = SIGNATURES[options.signature];
  const fieldValues = configured.map(([, value]) => value).filter(value => value.length >= SHORTEST_SECRET_FIELD);
  let signature;

  function credentialsFor({ seq, sentAt }) {
    if (!scheme) return version === '4.2' ? asRawData(password) : { Username: username, Password: password };
    const moment = { seq, sentAt, nonce: readTime(sentAt).getTime() };
    signature = scheme.sign(options, moment);
    return scheme.fields(signature, options, moment);
  }

  return {
    completeLogon: (body, header) => withFields(body + encodeFields(credentialsFor(header)), configured),
    // Longest first, since one may contain another.
    secrets: () =>
      [password, secret, signature, scheme && username, ...fieldValues]
        .filter(Boolean)
        .sort((a, b) => b.length - a.length),
  };
}
