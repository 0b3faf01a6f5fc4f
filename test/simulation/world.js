import { CURRENCIES, dec } from '#core/money';
import { createApiClient } from '../../dev/apiClient.js';
import { settings as bankSettings } from '../../dev/parts/transfers.js';
import { venueFor } from '../../server/src/trading/orders/placeOrder.js';
import { referenceOf } from '../../server/src/money/transfers/bankDeposits.js';
import { openBareServer } from '../support/bareServer.js';
import { seededRandom } from '../support/seededRandom.js';
import { bankAccount } from './outside/bank.js';
import { CARD_SECRET, cardScheme } from './outside/cardScheme.js';
import { shareRegistry } from './outside/registry.js';
import { unrulyVenue } from './outside/unrulyVenue.js';

const LISTINGS = [
  ['AAPL', 'share', '200'],
  ['VOO', 'etf', '500'],
  ['BHP.AX', 'share', '1.95'],
  ['BTC-USD', 'crypto', '100000'],
  ['ETH-USD', 'crypto', '3000', { price_step: '0.5', qty_step: '0.0001' }],
  ['SHIB-USD', 'crypto', '0.0000084'],
];
const VENUES = ['us_broker', 'asx_broker', 'crypto_provider'];
const JOBS = [
  ...[
    'save_ticks',
    'expire_orders',
    'expire_card_deposits',
    'corporate_actions',
    'restate_income',
    'settle_runs',
    'run_plans',
    'age_stops',
    'check_stops',
    'tend_stop_sales',
  ],
  ...VENUES.map(venue => `send_to_${venue}`),
];
const CHASES = VENUES.map(venue => `chase_${venue}`);
const RUNS_PER_CHASE = 5;
const SETTINGS = {
  ...bankSettings({ origin: 'http://localhost' }),
  BROLGA_DEBIT_USER_ID: '000002',
  BROLGA_CARD_SECRET: CARD_SECRET,
  BROLGA_SECRET: 'the simulation signs its tokens with this',
  BROLGA_REQUESTS_PER_MINUTE: '1000000',
};
const CONNECTION = { incoming: { socket: { remoteAddress: '127.0.0.1' }, headers: {} } };

/** Every fourth is a skimmer, who deals in cents to see what rounding will give. */
async function createInvestor(server, name, index) {
  const { user, account } = await server.investor();
  const { auth, db } = server.ctx;
  const random = seededRandom(name);
  const isSkimmer = index % 4 === 0;
  const bankNumber = String(10_000_000 + index);
  const bankAccounts = CURRENCIES.map(currency => ({
    ...{ account_id: account.id, user_id: user.id, currency, holder_name: 'Sam Sample', number: bankNumber },
    ...{ bank_code: currency === 'AUD' ? '062692' : 'CTBAAU2S', status: 'verified', created_at: server.clock.now() },
  }));
  const send = (path, init) => server.ctx.http.app.request(path, init, CONNECTION);
  return {
    ...{
      name,
      user,
      account,
      random,
      isSkimmer,
      bankNumber,
      placed: [],
      stops: [],
      holdings: [],
      withdrawals: [],
      moves: [],
    },
    path: `/accounts/${account.id}`,
    api: createApiClient(send, (await auth.startSession(user)).access_token),
    approval: { method: 'password', password: 'taken as given' },
    reference: await referenceOf(server.ctx, account.id),
    bankAccounts: await db.models.BankAccount.bulkCreate(bankAccounts),
    venue: unrulyVenue(random, server.clock),
    card: cardScheme(),
    someAmount: (fewestCents = 100) =>
      dec(random.between(fewestCents, isSkimmer ? 400 : random.pick([2000, 400_000]))).div(100),
  };
}

/** A real server and its investors, amid venues, a bank, a card scheme and issuers that each keep their own record. */
export async function createWorld(seed, investorCount) {
  const hosts = {};
  let staged = [];
  let jobRuns = 0;
  const linkTo = venue => ({
    takesAmounts: seed % 2 === 1 || venue === 'crypto_provider',
    takesStatusRequests: true,
    start: host => (hosts[venue] = host).onUp(),
    stop() {},
    isUp: () => true,
    stage: instructions => staged.push(...instructions),
    flush() {},
  });
  const server = await openBareServer({
    instruments: LISTINGS.map(([symbol, kind, , terms]) => ({ symbol, class: kind, ...terms })),
    venues: Object.fromEntries(VENUES.map(venue => [venue, linkTo(venue)])),
    env: SETTINGS,
  });
  await server.ctx.system.claimDatabase('production');
  // Approvals have tests of their own, and hashing passwords would take longer than everything else here.
  const waiveApprovals = () => (server.ctx.approvals.verify = async () => {});
  waiveApprovals();

  const random = seededRandom(`${seed} world`);
  const world = {
    random,
    clock: server.clock,
    restart: whileStopped => server.restart(whileStopped).then(waiveApprovals).then(world.publishPrices),
    close: server.close,
    ctx: () => server.ctx,
    operate: (name, input = {}) => server.ctx.operations.run(name, input, { actor: 'simulation' }),
    tally: {},
    count: (what, times = 1) => void (world.tally[what] = (world.tally[what] ?? 0) + times),

    symbols: LISTINGS.map(([symbol]) => symbol),
    instrument: symbol => server.ctx.instruments.get(symbol),
    quotes: new Map(LISTINGS.map(([symbol, , price]) => [symbol, { bid: price, ask: price }])),
    fxRates: [{ at: server.clock.now(), rate: dec('0.65') }],
    fxRateAt: instant => world.fxRates.findLast(({ at }) => at <= instant).rate,
    publishPrices() {
      server.quote('AUDUSD', world.fxRates.at(-1).rate);
      for (const [symbol, { bid, ask }] of world.quotes) server.quote(symbol, bid, ask);
      return server.ctx.bus.idle();
    },
    banks: Object.fromEntries(
      CURRENCIES.map(currency => [currency, bankAccount(currency, seededRandom(`${seed} ${currency}`), server.clock)]),
    ),
    registry: shareRegistry(),
    /** What operations have yet to enter for each symbol. */
    backlog: new Map(),
    /** The high that each trailing stop was last seen to have. */
    highs: new Map(),
    investorOf: row => world.investors.find(({ account }) => account.id === row.account_id),

    async deliver({ account, venue }, reports) {
      for (const name of VENUES) {
        const own = reports.filter(report => venueFor(account, venue.orders.get(report.order_id).instrument) === name);
        if (own.length > 0) await hosts[name].onReports(own);
      }
    },
    hearAll: investors => Promise.all(investors.map(investor => world.deliver(investor, investor.venue.allReports()))),

    /** Runs what is due. Each account's venue hears its messages in a fixed order, so that a seed replays exactly. */
    async runJobs() {
      const chases = (jobRuns += 1) % RUNS_PER_CHASE === 0 ? CHASES : [];
      for (const job of [...JOBS, ...chases]) while ((await server.ctx.jobs.step(job)) > 0);
      const orders = await server.ctx.db.models.Order.findAll({
        attributes: ['id', 'seq'],
        where: { id: staged.map(instruction => instruction.order_id) },
        raw: true,
      });
      const turns = new Map(orders.map(({ id, seq }) => [id, Number(seq)]));
      const sent = staged.sort((a, b) => turns.get(a.order_id) - turns.get(b.order_id));
      staged = [];
      for (const instruction of sent) world.investorOf(instruction).venue.receive(instruction);
      return sent;
    },
  };
  world.investors = await Promise.all(
    Array.from({ length: investorCount }, (_, index) => createInvestor(server, `${seed} investor ${index}`, index)),
  );
  await world.publishPrices();
  return world;
}
