export const customersFeature = { pages: [], strings: {} };
