import { expect, it } from 'vitest';
import { NETWORKS } from '#core/moves/networks';
import { checkAddress } from '../../../server/src/trading/holdingTransfers/addresses.js';

const LEGACY_BITCOIN = '1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa';
const XRP = { network: 'xrp', address: 'rf1BiGeXwwQoi8Z2ueFYTEXSwuJYfV2Jpn' };
const CHECKSUMMED = [
  ['bitcoin', LEGACY_BITCOIN],
  ['bitcoin', 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4'],
  ['bitcoin', 'bc1p0xlxvlhemja6c4dqv22uapctqupfhlxm9h8z3k2e72q4k9hcz7vqzk5jj0'],
  ['ethereum', '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed'],
  ['tron', 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t'],
  ['bitcoin_cash', 'bitcoincash:qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a'],
  ['bitcoin_cash', 'qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a'],
  ['xrp', XRP.address],
];

it.each(CHECKSUMMED)('takes the %s address %s, but not with one character changed', (network, address) => {
  expect(() => checkAddress({ network, address })).not.toThrow();
  expect(() => checkAddress({ network, address: `${address.slice(0, -1)}2` })).toThrow('not an address');
});

it("refuses another network's address, and nobody's", () => {
  for (const network of Object.keys(NETWORKS).filter(name => name !== 'bitcoin')) {
    for (const [, address] of CHECKSUMMED.slice(0, 3))
      expect(() => checkAddress({ network, address }), network).toThrow('not an address');
  }
  expect(() => checkAddress({ network: 'ethereum', address: `0x${'0'.repeat(40)}` })).toThrow('not an address');
});

it('asks for the tag of an exchange, and checks it for its network', () => {
  const atExchange = { ...XRP, exchange: 'Wattle' };
  expect(() => checkAddress(atExchange)).toThrow('Enter the destination tag from Wattle');
  expect(() => checkAddress({ ...atExchange, has_no_memo: true })).not.toThrow();
  expect(() => checkAddress({ ...atExchange, memo: '4294967295' })).not.toThrow();
  expect(() => checkAddress({ ...XRP, memo: '4294967296' })).toThrow('whole number');
  expect(() => checkAddress({ network: 'bitcoin', address: LEGACY_BITCOIN, memo: '1' })).toThrow('has no memo');
});
