export const strings = {
  chainOf: '{{underlying}} options',
  expiry: 'Expiry',
  right: 'Calls or puts',
  rights: { call: 'Calls', put: 'Puts' },
  expiresToday: 'Expires today',
  expiresIn_one: 'Expires in 1 day',
  expiresIn_other: 'Expires in {{count}} days',
  shaded: 'Shaded rows are in the money',
  columns: {
    strike: 'Strike',
    bid: 'Bid',
    ask: 'Ask',
    volume: 'Volume',
    interest: 'Open int.',
    volatility: 'Impl. vol.',
  },
  contract:
    '{{name}}. Bid {{bid}}, ask {{ask}}, volume {{volume}}, open interest {{interest}}, implied volatility {{volatility}}',
  none: {
    title: 'No options are listed',
    message: 'Nothing is trading on {{underlying}} right now. Try another US share or ETF.',
  },
  access: {
    title: 'Options trading',
    about:
      'Buy and sell US calls and puts, 100 shares to a contract. You can lose all that you pay for one. Choose the accounts that may trade them.',
    done: 'Done',
  },
  gate: {
    title: 'Options are off for {{name}}',
    message: 'Turn them on to trade with real money, or practise this trade first.',
    turnOn: 'Turn on options',
    practise: 'Try it with paper money',
  },
  payoff: {
    title: 'At expiry',
    chart: 'Profit or loss at expiry by the price of {{underlying}}',
    axis: 'Profit in USD by {{underlying}} price',
    breakEven: 'Break-even',
    mostLost: 'The most you can lose',
    order: 'This order',
    combined: 'With your other {{underlying}} positions',
    afterSale: 'Your {{underlying}} positions after this sale',
    combinedBreakEven: 'Together they break even at',
    combinedMostLost: 'Together they can lose at most',
    now: 'Now {{price}}',
  },
};
