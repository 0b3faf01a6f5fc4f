export const transfersArea = { name: 'transfers', setup: () => ({}) };
