export const disclosuresArea = { name: 'disclosures', setup: () => ({}) };
