export const basketsArea = { name: 'baskets', setup: () => ({}) };
