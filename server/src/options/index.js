export const optionsArea = { name: 'options', setup: () => ({}) };
