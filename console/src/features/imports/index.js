export const importsFeature = { pages: [], strings: {} };
