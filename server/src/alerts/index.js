export const alertsArea = { name: 'alerts', setup: () => ({}) };
