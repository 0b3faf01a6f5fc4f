export const instrumentsArea = { name: 'instruments', setup: () => ({}) };
