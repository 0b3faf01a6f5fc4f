export const strings = {
  search: 'Search shares, ETFs, options and crypto',
  quickSearch: 'Search symbol or name',
  profile: 'Your profile, {{initials}}',
  deposit: 'Deposit',
  cash: 'Cash',
  yield: 'Yield earned',
  today: 'Today',
  accountValue: 'Account value',
  largest: 'Largest holdings',
  allHoldings: 'See all',
  accounts: 'Accounts',
  allAccounts: 'All accounts',
  cardKey: 'Lines show the last 30 days',
  simulated: {
    title: 'Prices and trades are simulated',
    action: 'Sandbox controls',
    short: 'Simulated',
  },
  onPaper: {
    title: 'Your tickets are using paper money',
    action: 'Switch to {{name}}',
  },
};
