export const systemArea = { name: 'system', setup: () => ({}) };
