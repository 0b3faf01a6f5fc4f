export const catalogueArea = { name: 'catalogue', setup: () => ({}) };
