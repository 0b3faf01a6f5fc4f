export const authArea = { name: 'auth', setup: () => ({}) };
