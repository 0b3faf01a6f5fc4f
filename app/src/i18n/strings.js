export const appStrings = {
  name: 'Brolga',
  pageTitle: '{{title}} · Brolga',
  navigation: 'Main',
  tabs: { home: 'Home', markets: 'Markets', trade: 'Trade', invest: 'Invest', portfolio: 'Portfolio' },
  failures: {
    timeout: 'Brolga is taking too long to answer. Please try again.',
    offline: 'Brolga can’t be reached. Check your connection and try again.',
    server_error: 'Something went wrong on our side. Please try again.',
    unauthorized: 'Please sign in again.',
  },
  crash: {
    title: 'This screen stopped working',
    message: 'Your orders and money are not affected. Check Orders before you place an order again.',
    retry: 'Try again',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmTitle: 'Discard',
    cancelTitle: 'Keep editing',
  },
  notFound: { title: 'Page not found', message: 'The link may be old or mistyped.', action: 'Go to Home' },
};
