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
  spoken: {
    bid: '{{name}}. Bid {{figure}},',
    ask: 'ask {{figure}},',
    volume: 'volume {{figure}},',
    interest: 'open interest {{figure}},',
    volatility: 'implied volatility {{figure}}',
  },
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
  expiring: {
    title: 'Expiring soon',
    contracts_one: '1 contract',
    contracts_other: '{{count}} contracts',
    tradesUntil: 'Trades until',
    expires: 'Expiry',
    takes: 'Exercising takes',
    setAside: 'Set aside for it',
    fate: {
      exercise:
        'In the money at the close, it is exercised. What the account cannot cover is offered for sale in the last 30 minutes.',
      exercise_untradable:
        'It cannot be traded in the app. In the money at the close, it is exercised. What the account cannot cover lapses.',
      declined:
        'It will not be exercised. In the money, it is offered at the market price in its last 30 minutes. What does not sell lapses.',
      declined_untradable:
        'It will not be exercised, and cannot be traded in the app. It lapses, and any value is lost.',
      closed: 'Trading has ended. We will tell you as soon as the broker confirms whether it was exercised or lapsed.',
    },
    sell: 'Sell',
    decline: 'Don’t exercise',
    allow: 'Allow exercise',
    about: '{{action}} {{name}}',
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
