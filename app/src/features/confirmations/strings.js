export const strings = {
  title: 'Trade confirmation',
  preparing: 'Being prepared. We will e-mail it too.',
  later: 'It follows when the order ends, or after 15 minutes without a fill.',
  replaced: 'Replaced',
  outdated: 'A later confirmation has replaced this one.',
  seeLatest: 'See the latest',
  download: 'Download PDF',
  unknown: 'There is no such confirmation',
};
