import { DECLARATIONS } from '#core/crypto/declarations';
import { deletionSubject } from '#core/privacy';
import { reportLinkSubject } from '#core/reports/inputs';
import { signCardMessage } from '../../../server/src/platform/links/cards.js';
import { BANK_ACCOUNT, EXAMPLES, MOVE_IN, STOP, WALLET } from '../../support/belongings.js';
import { payer } from '../../support/debits.js';
import { mailedCode } from '../../support/mailedCode.js';
import { invite, join, sharedFund } from '../../support/members.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted } from '../../support/sandbox.js';
import { createAuthenticator, createPhone } from '../auth/signers.js';
import { loginRecipes } from './loginRecipes.js';
import { rebalanceRecipes } from './rebalanceRecipes.js';
import { SAMPLES } from '../tradeHistory/samples.js';

const NEW_PASSWORD = 'seven brolgas dance at dawn';

export const TABLES = {
  prices: 'Date,Symbol,Open,High,Low,Close,Volume\n2027-02-01,MSFT,10,11,9,10,100\n',
  trades: 'order_id,symbol,side,quantity,price\nA1,VOO,buy,1,500\n',
  coins: 'Symbol,Quantity\nBTC,1\n',
  statement: 'Date,Description,Amount\n2027-03-01,Direct credit,10.00\n2027-03-01,Fee,-1.00\n',
};
const upload = (text, fields) => () => ({ form: { file: new File([text], 'table.csv'), ...fields } });

/** For each route that its schema alone cannot satisfy: the parts of a valid request, and who sends it `as`. */
export function routeRecipes({ brolga, investor, reviewer, ids, applicant, make }) {
  async function codeFor(email, purpose) {
    accepted(await brolga.anonymous.post('/auth/codes', { email, purpose }));
    return { body: { email, password: NEW_PASSWORD, code: await mailedCode(brolga, email) } };
  }
  let colleague;
  async function colleaguesCredit() {
    const { post } = await (colleague ??= signedInReviewer(brolga));
    const credit = { currency: 'AUD', amount: '1', reason: 'A reason' };
    return accepted(await post(`/console/accounts/${ids.accounts}/goodwill-credits`, credit)).id;
  }
  /** Sends as a new investor, in their own account. */
  const asNew = (partsFor, request) => async () => {
    const as = await brolga.investor(request);
    return { as, params: { id: as.account_id }, ...(await partsFor?.(as)) };
  };
  const withNew = makeId => async () => ({ params: { id: await makeId() } });
  const passwordChange = ({ password }) => ({ body: { current_password: password, password: NEW_PASSWORD } });
  const movingIn = ({ approval }) => ({ body: { ...MOVE_IN, approval } });
  const fundDeclarations = { declared: Object.keys(DECLARATIONS.smsf), strategy_limit_pct: '10' };
  const phone = createPhone();
  async function passkeyEnrolment({ post, password }, authenticator = createAuthenticator(brolga.url)) {
    return authenticator.enrol(accepted(await post('/me/passkeys/options', { password })).options.challenge);
  }
  const signedBy = async (signer, { post }, subject) => ({
    body: { approval: signer.approve(accepted(await post('/approvals/challenges', { subject })).challenge) },
  });
  async function asInvitee() {
    const as = await brolga.investor();
    return { as, params: { id: accepted(await invite(await brolga.investor(), as, 'view')).id } };
  }
  async function asSecondAdmin() {
    const { owner, trustee } = await sharedFund(brolga);
    const id = await make.inAccount('bank-accounts', BANK_ACCOUNT, owner);
    return { as: trustee, params: { id }, body: { approval: trustee.approval } };
  }
  const debitBatch = async () => (await make.debitBatch()).id;
  const viewerOf = async admin => join(admin, await brolga.investor(), 'view');
  async function filledApplication() {
    const as = await applicant();
    return { as, params: { id: await as.fill('identity') } };
  }

  return {
    'POST /auth/sign-up': () => codeFor(make.email(), 'sign_up'),
    'POST /auth/sign-in': () => ({ body: { password: investor.password } }),
    'POST /auth/reset': async () => codeFor((await brolga.investor()).email, 'reset'),
    'POST /auth/refresh': asNew(({ refresh_token }) => ({ body: { refresh_token } })),
    'POST /auth/sign-out': asNew(({ refresh_token }) => ({ body: { refresh_token } })),
    ...loginRecipes(brolga, asNew),
    'POST /me/password': asNew(passwordChange),
    'DELETE /me/sessions/{id}': asNew(async as => ({ params: accepted(await as.get('/me/sessions')).items[0] })),
    'DELETE /me/keys/{id}': asNew(async as => ({
      params: accepted(await as.post('/me/device-keys', { ...EXAMPLES, password: as.password })),
    })),
    'POST /me/passkeys': asNew(async as => ({ body: await passkeyEnrolment(as) })),
    async 'POST /disclosures/{kind}/accept'() {
      const [{ kind, version }] = accepted(await investor.get('/disclosures')).items;
      return { params: { kind }, body: { version } };
    },
    async 'POST /accounts/{id}/surrenders'() {
      const symbol = await make.heldShare();
      accepted(await reviewer.run('delist', { symbol }));
      return { body: { symbol, qty: '3' } };
    },
    'POST /me/deletion-request': asNew(async as => {
      const authenticator = createAuthenticator(brolga.url);
      accepted(await as.post('/me/passkeys', await passkeyEnrolment(as, authenticator)));
      return signedBy(authenticator, as, deletionSubject());
    }),
    'POST /accounts/{id}/report-links': asNew(async as => {
      accepted(await as.post('/me/device-keys', { password: as.password, public_key: phone.public_key }));
      return signedBy(phone, as, reportLinkSubject(as.account_id, EXAMPLES));
    }),
    'DELETE /me/deletion-request': asNew(
      async as => void accepted(await as.post('/me/deletion-request', { approval: as.approval })),
    ),

    'POST /accounts/{id}/members': asNew(({ approval }) => ({ body: { email: make.email(), approval } })),
    'DELETE /accounts/{id}/members/{user_id}': asNew(async as => ({
      params: { id: as.account_id, user_id: (await viewerOf(as)).user_id },
    })),
    'DELETE /accounts/{id}/membership': asNew(async admin => ({ as: await viewerOf(admin) })),
    'DELETE /invitations/{id}': withNew(() => make.inAccount('members', EXAMPLES)),
    'POST /invitations/{id}/accept': asInvitee,
    'POST /invitations/{id}/decline': asInvitee,
    'POST /second-approvals/{id}/approve': asSecondAdmin,
    'POST /second-approvals/{id}/decline': async () => ({ ...(await asSecondAdmin()), body: undefined }),

    'POST /accounts/{id}/orders': () => ({ body: { type: 'limit', qty: '1', limit_price: '100' } }),
    async 'POST /orders/{id}/submit'() {
      const { id, warnings } = accepted(await investor.draft({ symbol: 'VOO', qty: '1' }));
      return { params: { id }, body: { acknowledged: warnings.map(({ code }) => code) } };
    },
    'POST /orders/{id}/cancel': withNew(make.openOrder),
    'POST /accounts/{id}/stops': async () => ({ body: { symbol: await make.heldShare(), qty: '1', stop_price: '5' } }),
    'PUT /stops/{id}': () => ({ body: STOP }),
    'POST /stops/{id}/cancel': withNew(() => make.inAccount('stops', STOP)),
    async 'PUT /accounts/{id}/exercise-choice'() {
      const { symbol } = await investor.order({ symbol: 'AAPL270319C00200000', qty: '1' });
      return { body: { symbol } };
    },
    'GET /coins/{symbol}/icon': () => ({ params: { symbol: 'BTC-USD' } }),
    'POST /accounts/{id}/crypto/enable': asNew(
      as => brolga.ctx.disclosures.accept(as.user_id, 'crypto').then(() => ({ body: fundDeclarations })),
      { account_type: 'smsf' },
    ),
    'PUT /accounts/{id}/crypto/strategy-limit': asNew(undefined, { account_type: 'smsf', crypto: true }),
    'DELETE /plans/{id}': withNew(() => make.inAccount('plans', EXAMPLES)),
    'PATCH /plans/{id}': () => ({ body: { amount: '200', approval: investor.approval } }),
    'PUT /plans/{id}/debit': () => payer(brolga).then(as => ({ as, params: { id: as.plan.id }, body: as.body })),
    'GET /console/debit-batches/{id}': withNew(debitBatch),
    'GET /console/debit-batches/{id}/file': withNew(debitBatch),
    ...rebalanceRecipes({ brolga }),
    'DELETE /baskets/{id}': withNew(() => make.inAccount('baskets', EXAMPLES)),
    'DELETE /report-links/{id}': withNew(() => make.inAccount('report-links', EXAMPLES)),
    'DELETE /alerts/{id}': withNew(make.alert),
    'PUT /charts/{symbol}': () => ({
      body: { drawings: [{ id: 'note', tool: 'text', text: 'A note', points: [{ ts: 0, price: 1 }] }] },
    }),

    'POST /accounts/{id}/withdrawals': () => ({ body: { bank_account_id: ids['bank-accounts'], amount: '1' } }),
    'POST /accounts/{id}/conversions': () => ({ body: { amount: '100' } }),
    'POST /accounts/{id}/moves': asNew(movingIn),
    'POST /accounts/{id}/holding-transfers': asNew(movingIn),
    'PUT /accounts/{id}/reports/fund-statements': asNew(async ({ post, account_id, approval }) => {
      const parcels = [{ acquired_on: '2025-03-03', qty: '1', cost_aud: '90' }];
      const request = { ...MOVE_IN, symbol: 'VAS.AX', qty: '1', parcels, approval };
      const { id } = accepted(await post(`/accounts/${account_id}/holding-transfers`, request));
      accepted(await reviewer.run('complete-holding-transfer', { id }));
      return { body: { symbol: 'VAS.AX', year: 2026 } };
    }),
    'DELETE /wallets/{id}': withNew(() => make.inAccount('wallets', WALLET)),
    'PUT /accounts/{id}/held-elsewhere': asNew(
      () => ({ body: { coins: [{ symbol: 'BTC-USD', qty: '1', place: 'A safe' }] } }),
      { account_type: 'smsf' },
    ),
    'POST /accounts/{id}/held-elsewhere/evidence': asNew(undefined, { account_type: 'smsf' }),
    'POST /moves/{id}/cancel': withNew(() => make.inAccount('moves', MOVE_IN)),
    'POST /accounts/{id}/trade-history/preview': upload(SAMPLES.CommSec, { options: '[{}]', as_of: '2027-03-01' }),
    'PUT /holding-transfers/{id}/parcels': () => ({ body: { parcels: MOVE_IN.parcels } }),
    'GET /console/moves/{id}/form': withNew(async () => {
      const id = await make.inAccount('moves', MOVE_IN);
      accepted(await reviewer.run('lodge-move', { id }));
      return id;
    }),
    'POST /transfers/{id}/cancel': withNew(make.withdrawal),
    'POST /accounts/{id}/bank-accounts': asNew(({ approval }) => ({ body: { ...BANK_ACCOUNT, approval } })),
    async 'DELETE /bank-accounts/{id}'() {
      const { owner, id } = await make.bankAccount();
      return { as: owner, params: { id } };
    },
    async 'POST /card-callbacks'() {
      const body = { transfer_id: await make.cardDeposit(), amount: '100.00', currency: 'AUD', outcome: 'approved' };
      return {
        body: { ...body, signature: signCardMessage(brolga.ctx.settings.BROLGA_CARD_SECRET, 'callback', body) },
      };
    },

    'DELETE /applications/{id}': withNew(
      async () => accepted(await investor.post('/applications', { kind: 'company' })).id,
    ),
    'POST /accounts/{id}/closure': asNew(({ approval }) => ({ body: { approval } }), { cash: {} }),
    'POST /applications/{id}/changes': withNew(
      async () => (await brolga.ctx.onboarding.identityOf(investor.user_id)).id,
    ),
    'POST /applications/{id}/submit': filledApplication,
    async 'PUT /applications/{id}'() {
      const { as, params } = await filledApplication();
      return { as, params, body: { details: accepted(await as.get(`/applications/${params.id}`)).details } };
    },
    async 'PATCH /applications/{id}'() {
      const { id } = accepted(await investor.get('/applications')).items.find(({ kind }) => kind === 'identity');
      return { params: { id }, body: { details: accepted(await investor.get(`/applications/${id}`)).details } };
    },
    'GET /console/documents/{id}': withNew(
      async () => accepted(await reviewer.get(`/console/cases/${ids.cases}`)).documents[0].id,
    ),
    async 'POST /console/cases/{id}/decision'() {
      const { id } = await (await applicant()).apply('identity');
      const { revision } = accepted(await reviewer.get(`/console/cases/${id}`));
      return { params: { id }, body: { outcome: 'more_needed', revision, note: 'A clearer photo' } };
    },

    'POST /console/auth/codes': () => ({ body: { email: reviewer.email, password: reviewer.password } }),
    async 'POST /console/auth/sign-in'() {
      const { email, password } = await signedInReviewer(brolga);
      accepted(await brolga.anonymous.post('/console/auth/codes', { email, password }));
      return { body: { email, password, code: await mailedCode(brolga, email) } };
    },
    'POST /console/auth/sign-out': async () => ({ as: await signedInReviewer(brolga) }),
    'POST /console/me/password': () => signedInReviewer(brolga).then(as => ({ as, ...passwordChange(as) })),
    'POST /console/customers/{id}/sign-out': withNew(async () => (await brolga.investor()).user_id),
    'POST /console/support-cases/{id}/close': withNew(async () => {
      const id = ids['support-cases'];
      accepted(await reviewer.post(`/console/support-cases/${id}/messages`, { message: 'An answer' }));
      return id;
    }),
    'POST /console/goodwill-credits/{id}/approve': withNew(colleaguesCredit),
    'POST /console/goodwill-credits/{id}/decline': withNew(colleaguesCredit),
    'POST /console/operations/{name}': () => ({ params: { name: 'links' } }),
    'POST /console/corporate-actions/preview': () => ({ body: { operation: 'split', symbol: 'VOO', to: 2, from: 1 } }),
    'GET /console/deposit-account': () => ({ query: { q: investor.account_id } }),
    'POST /console/imports': () => ({ form: { ...upload(TABLES.prices)().form, dry_run: 'false' } }),
    'POST /console/crypto-reconciliations': upload(TABLES.coins),
    'POST /console/reconciliations/holdings': upload(TABLES.coins, { venue: 'us_broker' }),
    'POST /console/reconciliations/trades': upload(TABLES.trades, { venue: 'us_broker', date: '2027-03-01' }),
    'POST /console/reconciliations/bank': upload(TABLES.statement, { balance: '9.00', date: '2027-03-01' }),
    'GET /console/reconciliations/{id}': withNew(async () => {
      const form = new FormData();
      form.set('file', upload(TABLES.coins)().form.file);
      return accepted(await reviewer.post('/console/crypto-reconciliations', form)).id;
    }),
    'GET /console/days/{date}': () => ({ params: { date: '2027-03-03' } }),
    'GET /console/days/{date}/figures': () => ({ params: { date: '2027-03-03' } }),
    'GET /console/trades': () => ({ query: { from: '2027-03-01', to: '2027-03-03' } }),
    'POST /console/bank-statements': upload(TABLES.statement),
  };
}
