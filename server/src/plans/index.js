export const plansArea = { name: 'plans', setup: () => ({}) };
