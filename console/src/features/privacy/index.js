export const privacyFeature = { pages: [], strings: {} };
