export const notificationsArea = { name: 'notifications', setup: () => ({}) };
