export const GUEST_SCREENS = ['/', '/sign-in', '/sign-up', '/reset-password', '/settings/help'];

/** Every screen of a signed-in user, as its manifest spells it. test/app/screens.test.js fails if one is left out. */
export const MEMBER_SCREENS = `
  / /markets /instruments/:symbol /charts/:symbol /compare /options/:underlying /alerts /notifications
  /trade/:symbol? /ticket/:symbol /orders /orders/:id /orders/:id/change /orders/:id/confirmations/:version
  /holdings/:symbol/stop /stops/:id /stops/:id/change
  /invest /plans/new /plans/:id /plans/:id/edit /plans/:id/invest /plans/:id/debit /runs/:id
  /baskets/new /baskets/:id /baskets/:id/edit /baskets/:id/invest
  /plans/:id/rebalance /baskets/:id/rebalance /rebalances/:id
  /portfolio /cash /cash/deposit /cash/withdraw /cash/convert /cash/bank-accounts /cash/bank-accounts/new /cash/yield
  /transfers/:id /crypto /crypto/declaration /crypto/history /crypto/accounts /crypto/coins/:symbol
  /holdings/:symbol /reports /reports/links /disclosures/:kind /disclosures/:kind/accept
  /crypto/receive /crypto/send /crypto/addresses /crypto/addresses/new /crypto/elsewhere /crypto/elsewhere/declare
  /moves /move-in /move-out /moves/:id /holding-transfers/:id/costs
  /members /members/invite /approvals /invitations
  /onboarding /onboarding/account-type /applications/:id /applications/:id/home /applications/:id/tax
  /applications/:id/us-tax /accounts/:id /accounts/:id/close
  /settings /settings/profile /settings/security /settings/password /settings/email /settings/authenticator
  /settings/options /settings/deletion /not-found
  /settings/help /support-cases/:id /support-cases/new/:about/:id
  /paper`
  .trim()
  .split(/\s+/);

const TABS_WITHIN = [
  ...['etfs', 'options', 'crypto'].map(tab => `/markets?tab=${tab}`),
  ...['positions', 'income', 'crypto', 'cash', 'orders', 'activity'].map(tab => `/portfolio?tab=${tab}`),
  ...['performance', 'trades', 'income', 'orders'].map(tab => `/holdings/AAPL?tab=${tab}`),
  '/invest?tab=baskets',
  '/orders?tab=stops',
];
const EXAMPLES = { symbol: 'VOO', underlying: 'AAPL', version: 1, kind: 'general' };
const OWN_EXAMPLES = { '/compare': '/compare?symbols=VOO,IVV', '/crypto/coins/:symbol': '/crypto/coins/BTC-USD' };

/** `{ name, path }` for each screen and main tab, filled in with the ids that `acquireBelongings` gave. */
export function screensOf(ids) {
  const fill = name =>
    name
      .replace(':about/:id', `order/${ids.orders}`)
      .replace(/([\w-]+)\/:(\w+)\??/g, (_, thing, part) => `${thing}/${part === 'id' ? ids[thing] : EXAMPLES[part]}`);
  // Paper stays last, because opening it switches to the paper account.
  return [...TABS_WITHIN, ...MEMBER_SCREENS].map(name => ({ name, path: OWN_EXAMPLES[name] ?? fill(name) }));
}

/** Opens a path without reloading, and gives the milliseconds until its last skeleton had gone. */
export const openScreen = (page, path) =>
  page.evaluate(async to => {
    const started = performance.now();
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));

    // An endless list keeps a skeleton below its last row, out of sight.
    const isLoading = () =>
      [...document.querySelectorAll('[role=progressbar][aria-label=Loading]')].some(
        each => !each.closest('[inert]') && each.getBoundingClientRect().top < innerHeight,
      );
    // One skeleton can give way to another, so the screen must stay clear of them for a few frames.
    let clearFrames = [];
    while (clearFrames.length < 4) {
      if (performance.now() - started > 20_000) throw new Error(`${to} is still loading`);
      await new Promise(requestAnimationFrame);
      clearFrames = isLoading() ? [] : [...clearFrames, performance.now()];
    }
    return clearFrames[0] - started;
  }, path);
