export const ordersArea = { name: 'orders', setup: () => ({}) };
