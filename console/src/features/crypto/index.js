export const cryptoFeature = { pages: [], strings: {} };
