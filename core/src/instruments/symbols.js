export const MARKETS = ['ASX', 'US', 'CRYPTO'];
export const CLASSES = ['share', 'etf', 'option', 'crypto'];
export const FX_SYMBOL = 'AUDUSD';

export function marketOf(symbol) {
  if (symbol.endsWith('.AX')) return 'ASX';
  return symbol.endsWith('-USD') ? 'CRYPTO' : 'US';
}

export const currencyOfMarket = market => (market === 'ASX' ? 'AUD' : 'USD');

/** The code that the instrument's own market uses: IVV for IVV.AX, BTC for BTC-USD. */
export const tickerOf = symbol => symbol.replace(/\.AX$|-USD$/, '');

const SYMBOL = /^[A-Z0-9]{1,12}(?:\.[A-Z0-9]{1,4}|\$[A-Z]{0,2}){0,2}(?:-USD)?$/;

/** Brolga's symbol for a ticker as some file writes it, or undefined if it cannot be one. */
export function toSymbol(ticker, market) {
  const written = ticker
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^ASX: ?(.+)/, '$1.AX')
    .replace(/[/ -](?=[A-Z]$)/, '.')
    .replace('^', '$');
  const symbol = market === 'ASX' && !written.endsWith('.AX') ? `${written}.AX` : written;
  return SYMBOL.test(symbol) ? symbol : undefined;
}

export const isOptionUnderlying = instrument =>
  instrument.market === 'US' && instrument.class !== 'option' && !instrument.sample;

/** The filters of the Search screen. */
export const SEARCH_CLASSES = {
  au_share: instrument => instrument.class === 'share' && instrument.market === 'ASX',
  us_share: instrument => instrument.class === 'share' && instrument.market === 'US',
  etf: instrument => instrument.class === 'etf',
  option_underlying: isOptionUnderlying,
  crypto: instrument => instrument.class === 'crypto',
};
