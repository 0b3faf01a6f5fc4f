export const reportsArea = { name: 'reports', setup: () => ({}) };
