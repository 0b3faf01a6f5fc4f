import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { accepted } from './sandbox.js';

const LEGS = [{ symbol: 'VOO', pct: '100', weight: '100' }];
export const BANK_ACCOUNT = { currency: 'AUD', holder_name: 'Test Investor', bank_code: '062-000', number: '12345678' };
const ARRIVING = { symbol: 'MSFT', qty: '10', parcels: [{ acquired_on: '2020-03-02', qty: '10', cost_aud: '2500' }] };
export const MOVE_IN = {
  ...ARRIVING,
  direction: 'in',
  counterparty: { name: 'Old Broker', reference: 'X0001234567' },
  holdings: [ARRIVING],
};
const ADDRESS = { network: 'bitcoin', address: 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4' };
export const WALLET = { ...ADDRESS, label: 'Hardware wallet', is_own: true };
export const STOP = { symbol: 'VOO', qty: '0.01', trail_pct: '25', limit_price: '200', target_price: '9000' };
const PUBLIC_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 })
  .publicKey.export({ type: 'spki', format: 'der' })
  .toString('base64');

/** A valid value for each name that a route requires. */
export const EXAMPLES = {
  ...ADDRESS,
  is_own: true,
  symbol: 'VOO',
  symbols: 'VOO,IVV',
  underlying: 'AAPL',
  side: 'buy',
  type: 'market',
  qty: '1',
  amount: '100',
  currency: 'AUD',
  legs: LEGS,
  sales: [{ symbol: 'VOO', qty: '1' }],
  frequency: 'weekly',
  start_date: '2027-06-01',
  name: 'Core',
  year: 2027,
  components: {},
  date: '2027-03-01',
  program: 'bgl',
  from: '2026-07-01',
  to: '2027-06-30',
  label: 'Accountant',
  days: 30,
  declared: [],
  strategy_limit_pct: '10',
  kind: 'general',
  details: {},
  step: 'home',
  enabled: true,
  exercise: false,
  version: 1,
  queue: 'identities',
  q: 'test',
  direction: 'above',
  level: '9000',
  indicators: [],
  drawings: [],
  ids: [],
  subject: 'order',
  message: 'Why this price?',
  makes: 'transfers',
  mode: 'cash',
  request_id: randomUUID(),
  email: 'accountant@example.com',
  role: 'view',
  user_id: randomUUID(),
  public_key: PUBLIC_KEY,
};

export function documentForm() {
  const form = new FormData();
  form.set('file', new File(['%PDF-1.4\n%%EOF\n'], 'deed.pdf'));
  return form;
}

/** A request for a second admin's approval, of a time when the account had one. */
async function lapsedRequest({ ctx }, { account_id }) {
  const now = ctx.clock.now();
  const request = { kind: 'withdrawal', summary: 'Withdraw AUD 100.00', status: 'expired', asked_by: randomUUID() };
  const times = { created_at: now, expires_at: now, ended_at: now };
  return (await ctx.db.models.SecondApproval.create({ account_id, ...request, ...times })).id;
}

/** A rebalance that was stopped before it sold anything, so that the holdings stay as they are. */
async function stoppedRebalance({ ctx }, { account_id, user_id }, planId) {
  const terms = { account_id, user_id, approved_by: user_id, plan_id: planId, legs: LEGS };
  const ending = { state: 'stopped', reason: 'by_request', at: ctx.clock.now(), finished_at: ctx.clock.now() };
  return (await ctx.db.models.Rebalance.create({ ...terms, ...ending })).id;
}

/** Gives an investor one of everything that a route can name, and gives the ids by the path segment before them. */
export async function acquireBelongings(brolga, investor) {
  const { approval } = investor;
  const make = async (path, body) => accepted(await investor.post(path, body)).id;
  const account = `/accounts/${investor.account_id}`;

  const ids = {
    accounts: investor.account_id,
    sessions: accepted(await investor.get('/me/sessions')).items[0].id,
    keys: await make('/me/device-keys', { password: investor.password, public_key: PUBLIC_KEY }),
    orders: (await investor.order({ symbol: 'VOO', qty: '1' })).id,
    applications: await make('/applications', { kind: 'trust' }),
    'report-links': await make(`${account}/report-links`, { label: 'Accountant', days: 30, approval }),
    plans: await make(`${account}/plans`, {
      legs: LEGS,
      amount: '100',
      currency: 'USD',
      frequency: 'weekly',
      start_date: '2027-06-01',
      approval,
    }),
    invitations: await make(`${account}/members`, { ...EXAMPLES, approval }),
    'second-approvals': await lapsedRequest(brolga, investor),
    baskets: await make(`${account}/baskets`, { name: 'Core', legs: LEGS }),
    transfers: await make(`${account}/conversions`, { currency: 'AUD', amount: '100' }),
    'bank-accounts': await make(`${account}/bank-accounts`, { ...BANK_ACCOUNT, approval }),
    wallets: await make(`${account}/wallets`, { ...WALLET, approval }),
    alerts: await make('/alerts', { symbol: 'VOO', direction: 'above', level: '9000' }),
  };
  ids.moves = ids['holding-transfers'] = await make(`${account}/moves`, { ...MOVE_IN, approval });
  ids.documents = await make(`/applications/${ids.applications}/documents`, documentForm());
  ids['support-cases'] = await make(`/transfers/${ids.transfers}/support-cases`, { message: EXAMPLES.message });
  ids.runs = await make(`/plans/${ids.plans}/runs`, { approval });
  await brolga.settle();
  ids.rebalances = await stoppedRebalance(brolga, investor, ids.plans);
  ids.stops = await make(`${account}/stops`, { ...STOP, approval });
  return ids;
}

/** One well-formed request for every route in an OpenAPI document, naming the things in `ids`. */
export function requestsFor(document, ids, approval, overrides) {
  const examples = {
    ...EXAMPLES,
    approval,
    password: approval?.password,
    bank_account_id: ids['bank-accounts'],
    ...overrides,
  };

  function bodyFor(path, { content }) {
    if (content['multipart/form-data']) return documentForm();
    if (path.endsWith('/bank-accounts')) return { ...BANK_ACCOUNT, approval };
    if (/\/(moves|holding-transfers|parcels)$/.test(path)) return { ...MOVE_IN, approval };
    const fields = [
      ...(content['application/json'].schema.required ?? []),
      ...(/withdrawals|conversions/.test(path) ? ['amount'] : []),
    ];
    return Object.fromEntries(fields.map(field => [field, examples[field]]));
  }

  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, parameters = [], requestBody }]) => {
      const query = parameters
        .filter(parameter => parameter.in === 'query' && parameter.required)
        .map(({ name }) => [name, examples[name]]);
      const filled = path.replace(
        /([\w-]+)\/\{(\w+)\}/g,
        (whole, thing, name) => `${thing}/${name === 'id' ? ids[thing] : examples[name]}`,
      );
      const url = `${filled}?${new URLSearchParams(query)}`;
      return {
        route: `${method.toUpperCase()} ${path}`,
        access: Object.keys(security[0] ?? { public: [] })[0],
        url,
        sendAs: client => client[method](url, requestBody && bodyFor(path, requestBody)),
      };
    }),
  );
}
