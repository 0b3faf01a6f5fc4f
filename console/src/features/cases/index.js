export const casesFeature = { pages: [], strings: {} };
