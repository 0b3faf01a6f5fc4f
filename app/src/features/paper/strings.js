export const strings = {
  title: 'Paper trading',
  short: 'Paper',
  value: 'Paper value',
  sinceStart: 'since the start',
  cash: 'Paper balance',
  held: 'Held for orders',
  invested: 'Holdings',
  chain: 'Options',
  trade: 'Trade',
  activity: 'Activity',
  positions: 'Positions',
  empty:
    'Open an options chain or a ticket to make your first practice trade. It fills at live prices, with the real fees.',
  leave: 'Leave',
  reset: {
    short: 'Reset',
    title: 'Reset the paper account?',
    message: 'Its open orders are cancelled, its positions are removed and its balance returns to {{balance}}.',
    confirm: 'Reset paper account',
    done: 'The paper account was reset',
  },
};
