// Rewrites recorded.json with one reply for each of the app's routes, as a sandbox gave it to an investor who has one
// of everything.
import fs from 'node:fs';
import { appCode, beginAuthenticator } from '../support/authenticator.js';
import { acquireBelongings, BANK_ACCOUNT, requestsFor } from '../support/belongings.js';
import { prepareTemplate } from '../support/freshDatabase.js';
import { join, sharedFund } from '../support/members.js';
import { accepted, startTestSandbox } from '../support/sandbox.js';
import { appRoutesIn } from './appRoutes.js';
import { ACCOUNT, NOW, PRICES, USER } from './fixtures.js';

const LONGEST_LIST = 5;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function furnishedInvestor(brolga) {
  for (const [symbol, price] of Object.entries(PRICES)) await brolga.pin(symbol, price);
  const cash = { AUD: '50000', USD: '50000' };
  const investor = await brolga.investor({ account_type: 'smsf', cash, crypto: true, options: true });
  const ids = await acquireBelongings(brolga, investor);
  await brolga.anonymous.post('/auth/sign-in', { email: investor.email, password: investor.password });
  const dividend = { symbol: 'VOO', amount: '1.80', ex_date: '2027-03-24', pay_date: '2027-03-26' };
  await brolga.ctx.operations.run('dividend', dividend, { actor: 'test' });
  const [call] = accepted(await investor.get('/options/AAPL/chain')).items;
  await investor.order({ symbol: call.symbol, qty: '1', limit_price: call.ask });
  await investor.order({ symbol: 'AAPL', qty: '5' });
  await investor.order({ symbol: 'AAPL', qty: '1', side: 'sell' });
  await investor.order({ symbol: 'BTC-USD', notional: '500' });
  const { id: openOrder } = await investor.order({ symbol: 'AAPL', qty: '4', limit_price: '97' });
  return { investor, ids: { ...ids, openOrder } };
}

async function repliesTo(brolga, investor, ids) {
  const document = accepted(await investor.get('/openapi.json'));
  const { version } = accepted(await investor.get('/disclosures')).items.find(({ kind }) => kind === 'general');
  const requests = requestsFor(document, ids, investor.approval, { version, date: NOW.slice(0, 10) });
  const routes = appRoutesIn(document);
  const isRead = ({ name }) => name.startsWith('GET');
  const replies = {};
  const newcomer = await brolga.investor();
  const approved = accepted(await investor.get('/applications')).items.find(({ kind }) => kind === 'smsf');
  const taxUpdate = { step: 'tax', details: { tax_status: 'not_provided' }, approval: investor.approval };
  const viewer = await join(
    investor,
    await brolga.sandbox.investor({ email: 'viewer@example.com', name: 'Vera Viewer' }),
    'view',
  );
  const ownRequests = {
    'DELETE /accounts/{id}/members/{user_id}': () =>
      investor.delete(`/accounts/${ids.accounts}/members/${viewer.user_id}`),
    async 'POST /second-approvals/{id}/approve'() {
      const { owner, trustee, path } = await sharedFund(brolga);
      const { id } = accepted(await owner.post(`${path}/bank-accounts`, { ...BANK_ACCOUNT, approval: owner.approval }));
      return trustee.post(`/second-approvals/${id}/approve`, { approval: trustee.approval });
    },
    async 'POST /me/authenticator'() {
      return newcomer.post('/me/authenticator', { code: appCode(await beginAuthenticator(newcomer)) });
    },
    'POST /me/email': () => investor.post('/me/email', { email: investor.email, code: '000000' }),
    'PATCH /applications/{id}': () => investor.patch(`/applications/${approved.id}`, taxUpdate),
    'POST /accounts/{id}/trade-history/preview'() {
      const form = new FormData();
      form.set('file', new File(['Date,Code,Units,Price\n2021-03-02,VAS,10,80'], 'trades.csv'));
      return investor.post(`/accounts/${ids.accounts}/trade-history/preview`, form);
    },
    'POST /accounts/{id}/orders': () => investor.draft({ symbol: 'VOO', qty: '1' }),
    'POST /accounts/{id}/closure': () =>
      newcomer.post(`/accounts/${newcomer.account_id}/closure`, { approval: newcomer.approval }),
    'POST /me/deletion-request': () => newcomer.post('/me/deletion-request', { approval: newcomer.approval }),
  };

  async function replyTo(route) {
    if (!route.schema) return route.fileType ? `A file of type ${route.fileType}` : null;
    // A write borrows a reply of its own shape where there is one, so that nothing need be readied for it.
    const isAlike = ({ name, schema }) => replies[name] && JSON.stringify(schema) === JSON.stringify(route.schema);
    const alike = !isRead(route) && routes.find(isAlike);
    if (alike) return replies[alike.name];
    const request = requests.find(each => each.route === route.name.replace(' ', ' /v1'));
    const { status, body } = await (ownRequests[route.name] ?? request.sendAs)(investor);
    if (status < 300) return body;
    console.error(`${route.name} needs a request of its own in record.js. It said: ${body.message}`);
    process.exitCode = 1;
    return null;
  }

  const readsFirst = routes.filter(({ isPublic }) => !isPublic).sort((a, b) => isRead(b) - isRead(a));
  for (const route of readsFirst) replies[route.name] = await replyTo(route);
  return replies;
}

/** One line for each reply, with short lists, and the same ids and addresses on every run. */
function asSteadyText({ brolga, investor, ids, replies }) {
  const shorten = (_, value) => (Array.isArray(value) ? value.slice(0, LONGEST_LIST) : value);
  const lines = Object.entries(replies).map(([name, body]) => `"${name}": ${JSON.stringify(body, shorten)}`);
  const steadyIds = { [investor.user_id]: USER.id, [investor.account_id]: ACCOUNT.id };
  let lastCode = 2221;
  const nextId = () => USER.id.slice(0, -3) + String(Object.keys(steadyIds).length + 1).padStart(3, '0');
  return `{"ids": ${JSON.stringify(ids)},\n"replies": {\n${lines.sort().join(',\n')}\n}}\n`
    .replace(UUID, id => (steadyIds[id] ??= nextId()))
    .replace(new RegExp(`${NOW.slice(0, 14)}[\\d:.]+Z`, 'g'), NOW)
    .replace(/(?<="next_cursor":)"[^"]*"/g, 'null')
    .replace(/(?<=shared-reports\/)[\w-]+/g, 'example')
    .replace(/\b[A-Z2-7]{32}\b/g, 'EXAMPLE2'.repeat(4))
    .replace(/"(\w{4}-){3}\w{4}"/g, () => `"AAAA-BBBB-CCCC-${(lastCode += 1)}"`)
    .replaceAll(investor.email, USER.email)
    .replaceAll(encodeURIComponent(investor.email), encodeURIComponent(USER.email))
    .replaceAll(brolga.url, 'https://brolga.example');
}

await prepareTemplate();
const brolga = await startTestSandbox({ now: NOW });
try {
  const { investor, ids } = await furnishedInvestor(brolga);
  const replies = await repliesTo(brolga, investor, ids);
  fs.writeFileSync(new URL('recorded.json', import.meta.url), asSteadyText({ brolga, investor, ids, replies }));
} finally {
  await brolga.close();
}
