/** Each of the app's screens, and its path. Stored notifications and sent mails hold these, so a path never changes. */
export const PATHS = {
  welcome: '/',
  signIn: '/sign-in',
  signUp: '/sign-up',
  resetPassword: '/reset-password',
  notFound: '/not-found',

  onboarding: '/onboarding',
  accountType: '/onboarding/account-type',
  application: '/applications/:id',
  updateAddress: '/applications/:id/home',
  updateTax: '/applications/:id/tax',
  updateUsTax: '/applications/:id/us-tax',
  accountDetails: '/accounts/:id',
  closeAccount: '/accounts/:id/close',
  disclosure: '/disclosures/:kind',
  acceptDisclosure: '/disclosures/:kind/accept',

  home: '/',
  notifications: '/notifications',
  alerts: '/alerts',
  markets: '/markets',
  compare: '/compare',
  instrument: '/instruments/:symbol',
  chart: '/charts/:symbol',
  optionsChain: '/options/:underlying',

  trade: '/trade/:symbol?',
  ticket: '/ticket/:symbol',
  orders: '/orders',
  order: '/orders/:id',
  changeOrder: '/orders/:id/change',
  confirmation: '/orders/:id/confirmations/:version',
  newStop: '/holdings/:symbol/stop',
  stop: '/stops/:id',
  changeStop: '/stops/:id/change',
  paper: '/paper',

  invest: '/invest',
  newPlan: '/plans/new',
  plan: '/plans/:id',
  editPlan: '/plans/:id/edit',
  planDebit: '/plans/:id/debit',
  investInPlan: '/plans/:id/invest',
  rebalancePlan: '/plans/:id/rebalance',
  run: '/runs/:id',
  rebalance: '/rebalances/:id',
  newBasket: '/baskets/new',
  basket: '/baskets/:id',
  editBasket: '/baskets/:id/edit',
  investInBasket: '/baskets/:id/invest',
  rebalanceBasket: '/baskets/:id/rebalance',

  portfolio: '/portfolio',
  holding: '/holdings/:symbol',
  reports: '/reports',
  reportLinks: '/reports/links',
  crypto: '/crypto',
  cryptoDeclaration: '/crypto/declaration',
  cryptoHistory: '/crypto/history',
  allWallets: '/crypto/accounts',
  coin: '/crypto/coins/:symbol',
  receiveCoins: '/crypto/receive',
  sendCoins: '/crypto/send',
  addresses: '/crypto/addresses',
  addAddress: '/crypto/addresses/new',
  heldElsewhere: '/crypto/elsewhere',
  declareElsewhere: '/crypto/elsewhere/declare',

  moves: '/moves',
  moveIn: '/move-in',
  moveOut: '/move-out',
  move: '/moves/:id',
  holdingCosts: '/holding-transfers/:id/costs',

  cash: '/cash',
  deposit: '/cash/deposit',
  withdraw: '/cash/withdraw',
  convert: '/cash/convert',
  bankAccounts: '/cash/bank-accounts',
  addBankAccount: '/cash/bank-accounts/new',
  yield: '/cash/yield',
  transfer: '/transfers/:id',

  members: '/members',
  invite: '/members/invite',
  approvals: '/approvals',
  invitations: '/invitations',

  settings: '/settings',
  profile: '/settings/profile',
  security: '/settings/security',
  password: '/settings/password',
  changeEmail: '/settings/email',
  authenticator: '/settings/authenticator',
  optionsAccess: '/settings/options',
  deletion: '/settings/deletion',
  help: '/settings/help',
  supportCase: '/support-cases/:id',
  newSupportCase: '/support-cases/new/:about/:id',
};

function fillIn(pattern, values) {
  const path = pattern.replace(/\/:\w+(\?)?/g, (_, isOptional) => {
    const value = values.shift();
    return isOptional && value === undefined ? '' : `/${encodeURIComponent(value)}`;
  });
  const query = Object.entries(values.shift() ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

/** Each takes its path's values in order, then any query: `pathTo.trade('VOO', { side: 'sell' })`. */
export const pathTo = Object.fromEntries(
  Object.entries(PATHS).map(([name, pattern]) => [name, (...values) => fillIn(pattern, values)]),
);
