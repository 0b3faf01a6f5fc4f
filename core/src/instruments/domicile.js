const HOME_OF_MARKET = { ASX: 'AU', US: 'US' };
// The ASX quotes these US funds' own units, and its listings do not say so.
const CROSS_LISTED = { 'SPY.AX': 'US', 'VEU.AX': 'US', 'VTS.AX': 'US' };

/** The country whose tax rules an issuer's payments follow: the imported one, or else its market's. A coin has none. */
export const domicileOf = ({ domicile, symbol, market }) =>
  domicile ?? CROSS_LISTED[symbol] ?? HOME_OF_MARKET[market] ?? null;
