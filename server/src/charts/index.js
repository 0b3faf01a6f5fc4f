export const chartsArea = { name: 'charts', setup: () => ({}) };
