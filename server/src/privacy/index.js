export const privacyArea = { name: 'privacy', setup: () => ({}) };
