export const tradingFeature = { pages: [], strings: {} };
