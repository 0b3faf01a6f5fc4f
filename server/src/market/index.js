export const marketArea = { name: 'market', setup: () => ({}) };
