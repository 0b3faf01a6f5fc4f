export const strings = {
  add: 'Add to watchlist',
  remove: 'Remove from watchlist',
  added: '{{name}} added to your watchlist',
  removed: '{{name}} removed from your watchlist',
  lists: {
    label: 'Lists',
    filter: 'Market or kind',
    names: {
      watchlist: 'Watchlist',
      holdings: 'Holdings',
      all: 'All',
      US: 'US',
      ASX: 'Australia',
      etf: 'ETFs',
      crypto: 'Crypto',
    },
    empty: { watchlist: 'Nothing on your watchlist', holdings: 'No holdings yet', filtered: 'Nothing of this kind' },
    hint: {
      watchlist: 'Tap the star on any share, ETF or coin to follow its price here.',
      holdings: 'What you buy shows here with its live price.',
      filtered: 'Try another list, or search the markets.',
    },
    browse: 'Browse markets',
  },
};
