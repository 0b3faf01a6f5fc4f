import { accepted, createApiClient, createInvestorClient } from '../../dev/apiClient.js';
import { startSandbox } from '../../dev/sandbox.js';
import { freshDatabase } from './freshDatabase.js';

export { accepted };

/** Tuesday 2 March 2027, 10:00 in New York. */
export const US_OPEN = '2027-03-02T15:00:00Z';
/** Wednesday 3 March 2027, 11:00 in Sydney. */
export const ASX_OPEN = '2027-03-03T00:00:00Z';

/** A sandbox of its own, in this process, on a fresh database. `env` adds settings; other options go to `startSandbox`. */
export async function startTestSandbox({ now = US_OPEN, env: extra, ...options } = {}) {
  const database = await freshDatabase(undefined, { hasSchema: true });
  const env = {
    PORT: '0',
    BROLGA_SANDBOX_NOW: new Date(now).toISOString(),
    BROLGA_LOG_LEVEL: 'error',
    ...database.env,
    ...extra,
  };
  const send = (path, init) => fetch(brolga.url + path, init);
  const anonymous = createApiClient(send);
  const put = async (path, body) => accepted(await anonymous.put(`/sandbox${path}`, body));

  async function start() {
    const sandbox = await startSandbox(env, { story: false, ...options });
    Object.assign(brolga, { sandbox, ctx: sandbox.ctx, url: sandbox.url, exchange: sandbox.exchange });
  }

  function investorOf(login) {
    const investor = createInvestorClient(send, login);
    async function order(fields) {
      const { id } = await investor.order(fields);
      await brolga.settle();
      return accepted(await investor.get(`/orders/${id}`));
    }
    return { ...investor, order };
  }

  const brolga = {
    env,
    anonymous,
    client: accessToken => createApiClient(send, accessToken),
    /** Its `order(fields)` drafts, approves, waits for the exchange, and gives the Order as it then stands. */
    investor: async request => investorOf(accepted(await anonymous.post('/sandbox/investors', request))),
    /** The same investor with a new access token, since one lasts for 15 minutes. */
    async signInAgain({ email, password, account_id, user_id }) {
      const { access_token } = accepted(await anonymous.post('/auth/sign-in', { email, password }));
      return investorOf({ email, password, account_id, user_id, access_token });
    },
    setClock: instant => put('/clock', { now: new Date(instant).toISOString() }),
    /** Takes `{ bid, ask, last, size }`, or one price for all three. */
    pin: (symbol, quote) => put(`/quotes/${symbol}`, typeof quote === 'object' ? quote : { last: quote }),
    setFaults: faults => put('/faults', faults),
    mail: async (to = '') => accepted(await anonymous.get(`/sandbox/mail?to=${encodeURIComponent(to)}`)).items,
    settle: () => brolga.sandbox.settle(),
    /** `ctx`, `url` and `exchange` are new afterwards. Investors keep working. */
    async restart() {
      await brolga.sandbox.close();
      await start();
    },
    async close() {
      await brolga.sandbox.close();
      await database.remove();
    },
  };
  await start();
  return brolga;
}
