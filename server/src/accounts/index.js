export const accountsArea = { name: 'accounts', setup: () => ({}) };
