export const importsArea = { name: 'imports', setup: () => ({}) };
