export const cryptoArea = { name: 'crypto', setup: () => ({}) };
