export const confirmationsArea = { name: 'confirmations', setup: () => ({}) };
