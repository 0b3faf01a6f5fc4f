export const linksFeature = { pages: [], strings: {} };
