export const paperArea = { name: 'paper', setup: () => ({}) };
