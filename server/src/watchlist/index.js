export const watchlistArea = { name: 'watchlist', setup: () => ({}) };
