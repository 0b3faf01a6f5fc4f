export const yieldsArea = { name: 'yields', setup: () => ({}) };
