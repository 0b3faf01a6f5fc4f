export const mailArea = { name: 'mail', setup: () => ({}) };
