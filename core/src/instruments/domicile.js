const HOME_OF_MARKET = { ASX: 'AU', US: 'US' };

/** The country whose tax rules an issuer's payments follow: the imported one, or else its market's. A coin has none. */
export const domicileOf = ({ domicile, market }) => domicile ?? HOME_OF_MARKET[market] ?? null;
