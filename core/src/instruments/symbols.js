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
