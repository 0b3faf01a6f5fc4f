export const consoleArea = { name: 'console', setup: () => ({}) };
