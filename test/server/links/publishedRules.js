import { execFileSync } from 'node:child_process';
import { msOf } from './peer.js';

// What each venue's public FIX pages require of the messages that Brolga sends. docs/operators/venues.md names the
// pages, and what could not be read in them. Signatures are checked by openssl, which shares no code with Brolga's.

export const CREDENTIALS = { API_KEY: 'key-4f2a9c', PASSPHRASE: 'quiet-heron', API_SECRET: 'q+8/Zm9yIHRlc3RzIG9ubHk=' };

const openssl = (args, input) => execFileSync('openssl', ['dgst', '-binary', ...args], { input });
const hmac = (hash, key, input) =>
  openssl([`-${hash}`, '-mac', 'HMAC', '-macopt', `hexkey:${key.toString('hex')}`], input).toString('base64');

const ANY = /./;
const NUMBER = /^\d+(\.\d+)?$/;
const SIDE = /^[12]$/;
const TO_THE_MS = /^\d{8}-\d\d:\d\d:\d\d\.\d{3}$/;
const TO_THE_SECOND = /^\d{8}-\d\d:\d\d:\d\d$/;
const LIMIT_ORDER = { 38: NUMBER, 40: '2', 44: NUMBER, 54: SIDE };

const newId = longest => (id, _, venue) => id.length <= longest && !venue.heard.some(other => other[11] === id);
const lifetimeIn = codes => (code, message) => codes.includes(code) && (code === '6') === Boolean(message[126]);
const asOrdered = (...tags) =>
  Object.fromEntries(tags.map(tag => [tag, (value, message, venue) => venue.orderOf(message)?.[tag] === value]));
const risingId = (id, _, venue) =>
  /^[1-9]\d{0,17}$/.test(id) && venue.heard.every(other => BigInt(other[11] ?? 0) < BigInt(id));

export const PUBLISHED_RULES = {
  Alpaca: {
    begin: 'FIX.4.2',
    name: 'TARGET_ID',
    A: { needs: { 98: '0', 108: '30' }, allows: { 141: 'Y' } },
    D: {
      needs: { 1: 'ACC-1', 11: newId(48), 21: '1', ...LIMIT_ORDER, 55: ANY, 59: /^[012347]$/, 60: TO_THE_MS },
      allows: { 77: /^[OC]$/, 167: 'OPT', 200: /^\d{6}$/, 201: /^[01]$/, 202: NUMBER, 205: /^\d\d?$/, 336: '8' },
    },
    F: { needs: { ...asOrdered(1, 54, 55), 11: newId(48), 41: ANY, 60: TO_THE_MS } },
    inEveryReport: () => ({ 20: 0 }),
    partFilled: '1',
  },

  DriveWealth: {
    begin: 'FIX.4.2',
    name: 'TARGET_ID',
    freshMs: 60_000,
    A: { needs: { 98: '0', 108: NUMBER } },
    D: { needs: { 1: 'ACC-1', 11: newId(45), ...LIMIT_ORDER, 55: ANY, 60: TO_THE_MS }, allows: { 21: '2', 59: '0' } },
    F: { needs: { ...asOrdered(54, 55), 11: newId(45), 41: ANY, 60: TO_THE_MS }, allows: asOrdered(1, 37) },
    inEveryReport: () => ({ 20: 0 }),
    partFilled: '1',
  },

  'Coinbase Prime': {
    begin: 'FIX.4.2',
    name: 'COIN',
    freshMs: 5000,
    rate: 50,
    A: {
      needs: {
        96: (signature, { 34: seq, 52: time, 56: target, 554: passphrase, 9407: key }) =>
          signature ===
          hmac('sha256', Buffer.from(CREDENTIALS.API_SECRET), `${time}A${seq}${key}${target}${passphrase}`),
        554: CREDENTIALS.PASSPHRASE,
        9407: CREDENTIALS.API_KEY,
      },
      allows: { 1: 'PORTFOLIO_ID', 95: '44', 98: '0', 108: NUMBER, 9406: /^[YN]$/ },
    },
    D: {
      needs: {
        1: 'PORTFOLIO_ID',
        11: newId(Infinity),
        ...LIMIT_ORDER,
        55: 'BTC-USD',
        59: lifetimeIn('1346'),
        847: 'L',
      },
      allows: { 126: TO_THE_MS },
    },
    F: { needs: { ...asOrdered(1, 37, 38, 54, 55), 11: newId(Infinity), 41: ANY } },
    H: { needs: asOrdered(11, 37, 54, 55) },
    // As in its example of a cancelled order, which the standard would read as a bust.
    cancelled: { 20: 1, 32: '0.0' },
    partFilled: '1',
  },

  Kraken: {
    begin: 'FIX.4.4',
    name: 'KRAKEN-TRD',
    A: {
      needs: {
        98: '0',
        108: NUMBER,
        553: CREDENTIALS.API_KEY,
        554(signature, { 34: seq, 49: sender, 553: key, 5025: nonce }) {
          const input = `35=A|34=${seq}|49=${sender}|56=KRAKEN-TRD|553=${key}|${nonce}`.replaceAll('|', '\x01');
          return (
            signature === hmac('sha512', Buffer.from(CREDENTIALS.API_SECRET, 'base64'), openssl(['-sha256'], input))
          );
        },
        5025: nonce => Math.abs(nonce - Date.now()) <= 5000,
        // Optional, but without it every disconnection cancels every order.
        8674: '1',
      },
    },
    D: {
      needs: { 11: risingId, ...LIMIT_ORDER, 55: 'BTC/USD', 59: lifetimeIn('1346'), 60: TO_THE_MS },
      allows: {
        18: /^[EPvfq]$/,
        126: (time, order) => TO_THE_SECOND.test(time) && msOf(time) - msOf(order[60]) <= 28 * 86_400_000,
      },
    },
    F: { needs: { ...asOrdered(54, 55), 11: risingId, 41: ANY, 60: TO_THE_MS }, allows: asOrdered(37) },
    H: { needs: asOrdered(11, 37, 55), allows: asOrdered(54) },
    partFilled: 'F',
  },

  'Zero Hash': {
    begin: 'FIXT.1.1',
    name: 'ZERO',
    rate: 50,
    A: { needs: { 98: '0', 108: NUMBER, 1137: '9' }, allows: { 141: 'Y' } },
    D: {
      needs: {
        1: 'ACCOUNT',
        11: newId(32),
        21: /^[123]$/,
        22: '8',
        ...LIMIT_ORDER,
        48: 'BTC/USD',
        50: 'PARTICIPANT_ID',
        60: TO_THE_MS,
      },
      allows: { 55: 'BTC/USD', 59: lifetimeIn('0136'), 126: ANY },
    },
    F: {
      needs: { ...asOrdered(1, 22, 38, 40, 48, 50, 54), 11: newId(32), 21: /^[123]$/, 41: ANY, 60: TO_THE_MS },
      allows: asOrdered(55),
    },
    inEveryReport: () => ({ 22: 8, 31: '0.00', 32: '0.00000000', 60: '20270302-15:00:00.029186377' }),
    partFilled: 'F',
  },
};
