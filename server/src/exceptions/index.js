export const exceptionsArea = { name: 'exceptions', setup: () => ({}) };
