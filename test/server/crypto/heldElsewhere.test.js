import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, expect, it } from 'vitest';
import { MINUTE_MS } from '#core/calendar/dates';
import { documentForm } from '../../support/belongings.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, customer, openBackOffice, wait } from '../bank/backOffice.js';

openBackOffice();
beforeAll(async () => {
  for (const pin of Object.entries({ AUDUSD: '0.5', 'BTC-USD': '100000', 'ETH-USD': '1000' })) await brolga.pin(...pin);
});

const ether = qty => [{ symbol: 'ETH-USD', qty, place: 'Hardware wallet' }];
const fund = () => customer({ USD: '5000' }, { account_type: 'smsf', crypto: true });
const declare = (owner, body) => owner.put(`/accounts/${owner.account_id}/held-elsewhere`, body);
const upload = async owner =>
  accepted(await owner.post(`/accounts/${owner.account_id}/held-elsewhere/evidence`, documentForm()));

it('measures the whole fund in the ticket, for plans and in the monitor, and changes no total', async () => {
  const ann = await fund();
  accepted(await ann.put(`/accounts/${ann.account_id}/crypto/strategy-limit`, { strategy_limit_pct: '10' }));
  const warnings = async notional => accepted(await ann.draft({ symbol: 'BTC-USD', notional })).warnings;
  expect(await warnings('900')).toMatchObject([{ code: 'strategy_limit' }]);

  accepted(await declare(ann, { coins: ether('4'), other_assets_aud: '82000' }));
  expect(await warnings('900')).toEqual([]);
  expect(await warnings('1100')).toMatchObject([{ message: expect.stringContaining('here and elsewhere') }]);
  const account = await brolga.ctx.db.models.Account.findByPk(ann.account_id, { raw: true });
  expect((await brolga.ctx.crypto.roomForCoins(account)).toFixed()).toBe('2000');
  expect((await ann.read('')).total_value).toBe('10000.00');

  await brolga.pin('ETH-USD', '2000');
  await wait(6 * MINUTE_MS);
  expect(accepted(await ann.get('/notifications')).items[0]).toMatchObject({
    kind: 'strategy_limit',
    body: expect.stringContaining('14.81%'),
  });
});

it("refuses a person, a share, a future date and another account's evidence", async () => {
  const [ann, other] = [await fund(), await fund()];
  const refusal = async (body, owner = ann) => (await declare(owner, body)).body.message;
  expect(await refusal({}, await customer())).toContain('Only an SMSF');
  expect(await refusal({ coins: [{ ...ether('1')[0], symbol: 'AAPL' }] })).toContain('not a coin');
  expect(await refusal({ as_at: '2027-06-30' })).toContain('earlier date');
  const { id } = await upload(other);
  expect(await refusal({ evidence: [id] })).toContain('missing');
  expect([(await ann.get(`/documents/${id}`)).status, (await other.get(`/documents/${id}`)).status]).toEqual([
    404, 200,
  ]);
});

it("lists it apart in the pack, with its evidence, as it stood at the year's end", async () => {
  const ann = await fund();
  await brolga.setClock('2027-06-30T02:00:00Z');
  await brolga.pin('ETH-USD', '1000');
  const file = await upload(ann);
  accepted(await declare(ann, { coins: ether('4'), other_assets_aud: 82000, evidence: [file.id] }));
  await brolga.setClock('2027-07-01T02:00:00Z');
  await brolga.pin('ETH-USD', '3000');
  accepted(await declare(ann, { coins: ether('9'), other_assets_aud: '1' }));

  const packOf = async year => unzipSync(await ann.read(`/reports/year-end.zip?year=${year}`));
  const pack = await packOf(2027);
  expect(strFromU8(pack['held-elsewhere.csv'])).toContain('ETH-USD,Ethereum,Hardware wallet,4,1000,8000.00');
  expect(strFromU8(pack['summary.csv'])).toContain('Other assets held elsewhere (AUD),82000.00');
  expect(strFromU8(pack['valuation-closing.csv'])).not.toContain('ETH');
  expect(pack[Object.keys(pack).find(name => name.includes('evidence-1'))]).toHaveLength(file.size);
  expect(strFromU8((await packOf(2028))['held-elsewhere.csv'])).toContain(',9,3000,54000.00');
});
