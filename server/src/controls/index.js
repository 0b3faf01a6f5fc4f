export const controlsArea = { name: 'controls', setup: () => ({}) };
