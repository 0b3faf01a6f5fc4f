export const corporateActionsArea = { name: 'corporateActions', setup: () => ({}) };
