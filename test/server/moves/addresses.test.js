import { expect, it } from 'vitest';
import { NETWORKS } from '#core/moves/networks';
import { checkAddress } from '../../../server/src/trading/holdingTransfers/addresses.js';

const LEGACY_BITCOIN = '1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa';
const XRP = { network: 'xrp', address: 'rf1BiGeXwwQoi8Z2ueFYTEXSwuJYfV2Jpn' };
const LIKE_ETHEREUM = [
  'ethereum',
  'arbitrum',
  'avalanche',
  'bnb',
  'ethereum_classic',
  'optimism',
  'polygon',
  'vechain',
];
const CHECKSUMMED = [
  ['bitcoin', LEGACY_BITCOIN],
  ['bitcoin', 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4'],
  ['bitcoin', 'bc1p0xlxvlhemja6c4dqv22uapctqupfhlxm9h8z3k2e72q4k9hcz7vqzk5jj0'],
  ...LIKE_ETHEREUM.map(network => [network, '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed']),
  ['tron', 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t'],
  ['bitcoin_cash', 'bitcoincash:qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a'],
  ['bitcoin_cash', 'qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a'],
  ['xrp', XRP.address],
  ['algorand', '7777777777777777777777777777777777777777777777777774MSJUVU'],
  [
    'cardano',
    'addr1qx2fxv2umyhttkxyxp8x0dlpdt3k6cwng5pxj3jhsydzer3n0d3vllmyqwsx5wktcd8cc3sq835lu7drv2xwl2wywfgse35a3x',
  ],
  ['cardano', 'Ae2tdPwUPEZFRbyhz3cpfC2CumGzNkFBN2L42rcUc2yjQpEkxDbkPodpMAi'],
  ['cosmos', 'cosmos1depk54cuajgkzea6zpgkq36tnjwdzv4afc3d27'],
  ['dash', 'XtAG1982HcYJVibHxRZrBmdzL5YTzj4cA1'],
  ['dogecoin', 'DBXu2kgc3xtvCUWFcxFE3r9hEYgmuaaCyD'],
  ['filecoin', 'f17uoq6tp427uzv7fztkbsnn64iwotfrristwpryy'],
  ['litecoin', 'LaMT348PWRnrqeeWArpwQPbuanpXDZGEUz'],
  ['litecoin', 'MQMcJhpWHYVeQArcZR3sBgyPZxxRtnH441'],
  ['litecoin', 'ltc1qdp7p2rpx4a2f80h7a4crvppczgg4egmv5c78w8'],
  ['polkadot', '15oF4uVJwmo4TdGW7VfQxNLavjCXviqxT9S1MgbjMNHr6Sp5'],
  ['stacks', 'SP2J6ZY48GV1EZ5V2V5RB9MP66SW86PYKKNRV9EJ7'],
  ['stellar', 'GA7QYNF7SOWQ3GLR2BGMZEHXAVIRZA4KVWLTJJFC7MGXUA74P7UJVSGZ'],
  ['tezos', 'tz1VSUr8wwNhLAzempoch5d6hLRiTh8Cjcjb'],
  ['zcash', 't1b2ArRwLq6KbdJFzJVYPxgUVT1d9QuBzTf'],
];
const WITHOUT_CHECKSUM = [
  ['solana', 'EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v'],
  ['hedera', '0.0.98'],
  ['near', 'alice.near'],
  ['near', '98793cd91a3f870fb126f66285808c7e094afcfc4eda8a970f6648cdf0dbd6de'],
  ['sui', '0x02a212de6a9dfa3a69e22387acfbafbb1a9e591bd9d636e7895dcfc8de05f331'],
];

it('takes an address of every network', () => {
  for (const [network, address] of WITHOUT_CHECKSUM) expect(() => checkAddress({ network, address })).not.toThrow();
  const tried = [...CHECKSUMMED, ...WITHOUT_CHECKSUM].map(([network]) => network);
  expect(new Set(tried)).toEqual(new Set(Object.keys(NETWORKS)));
});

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
