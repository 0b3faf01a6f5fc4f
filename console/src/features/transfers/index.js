export const transfersFeature = { pages: [], strings: {} };
