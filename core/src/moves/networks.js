import { tickerOf } from '../instruments/symbols.js';

const TAG = { name: 'Destination tag', isNumber: true };
const memoOf = longest => ({ name: 'Memo', longest });
const ON_ETHEREUM =
  'ETH USDC USDT LINK SHIB UNI AAVE PEPE IMX GRT LDO CRV SNX COMP QNT SAND MANA AXS CHZ BAT ENS PAXG YFI SUSHI GALA APE POL';

const network = (name, tickers, memo = null) => ({ name, tickers: tickers.split(' '), memo });

/** The networks over which coins move. Where one has a `memo`, an exchange tells its customers apart by it. */
export const NETWORKS = {
  bitcoin: network('Bitcoin', 'BTC'),
  ethereum: network('Ethereum', ON_ETHEREUM),
  solana: network('Solana', 'SOL JUP USDC'),
  xrp: network('XRP Ledger', 'XRP', TAG),
  algorand: network('Algorand', 'ALGO'),
  arbitrum: network('Arbitrum One', 'ARB'),
  avalanche: network('Avalanche C-Chain', 'AVAX'),
  bitcoin_cash: network('Bitcoin Cash', 'BCH'),
  bnb: network('BNB Smart Chain', 'BNB'),
  cardano: network('Cardano', 'ADA'),
  cosmos: network('Cosmos Hub', 'ATOM', memoOf(256)),
  dash: network('Dash', 'DASH'),
  dogecoin: network('Dogecoin', 'DOGE'),
  ethereum_classic: network('Ethereum Classic', 'ETC'),
  filecoin: network('Filecoin', 'FIL'),
  hedera: network('Hedera', 'HBAR', memoOf(100)),
  litecoin: network('Litecoin', 'LTC'),
  near: network('NEAR', 'NEAR'),
  optimism: network('OP Mainnet', 'OP'),
  polkadot: network('Polkadot', 'DOT'),
  polygon: network('Polygon', 'POL'),
  stacks: network('Stacks', 'STX', memoOf(34)),
  stellar: network('Stellar', 'XLM', memoOf(28)),
  sui: network('Sui', 'SUI'),
  tezos: network('Tezos', 'XTZ'),
  tron: network('TRON', 'TRX USDT'),
  vechain: network('VeChain', 'VET'),
  zcash: network('Zcash', 'ZEC'),
};

export const carries = (key, symbol) => NETWORKS[key].tickers.includes(tickerOf(symbol));
export const networksOf = symbol => Object.keys(NETWORKS).filter(key => carries(key, symbol));
