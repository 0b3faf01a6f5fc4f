export const venuesArea = { name: 'venues', setup: () => ({}) };
