export const socketsArea = { name: 'sockets', setup: () => ({}) };
