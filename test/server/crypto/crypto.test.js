import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await brolga.pin('AUDUSD', '0.5');
});
beforeEach(() => brolga.pin('BTC-USD', '100000'));
afterAll(() => brolga.close());

const own = (investor, path) => `/accounts/${investor.account_id}${path}`;
const enable = (investor, declared, more) => investor.post(own(investor, '/crypto/enable'), { declared, ...more });
async function acceptWarning(investor) {
  const { version } = accepted(await investor.get('/disclosures')).items.find(item => item.kind === 'crypto');
  return accepted(await investor.post('/disclosures/crypto/accept', { version }));
}

describe('turning crypto on', () => {
  it.each([
    ['smsf', ['deed', 'strategy', 'sole_purpose']],
    ['trust', ['deed']],
    ['company', ['authorised']],
    ['individual', ['risk']],
  ])('takes the warning and the whole declaration for type %s', async (type, declared) => {
    const investor = await brolga.investor({ account_type: type, cash: { USD: '100' } });
    const order = { symbol: 'BTC-USD', notional: '20' };
    expect((await investor.draft(order)).body.code).toBe('disclosure_required');
    expect((await enable(investor, declared)).body.code).toBe('disclosure_required');
    await acceptWarning(investor);
    expect((await enable(investor, declared.slice(1))).body.code).toBe('declaration_required');

    const replies = await Promise.all([enable(investor, declared), enable(investor, declared)]);
    expect(replies.map(accepted)[1]).toMatchObject({ enabled: true, declaration: { date: '2027-03-03' } });
    expect((await investor.order(order)).status).toBe('filled');
  });

  it('waits for the account to be reviewed', async () => {
    const investor = await brolga.investor({ account_type: 'trust', state: 'pending_review' });
    expect((await enable(investor, ['deed'])).body.code).toBe('pending_review');
  });

  it('lets the warning that was accepted before coins could be sent stand', async () => {
    const investor = await brolga.investor({ crypto: true, cash: { USD: '100' } });
    await brolga.ctx.db.models.Disclosure.update({ version: '1.0' }, { where: { user_id: investor.user_id } });
    expect(accepted(await investor.get('/disclosures')).items[2]).toMatchObject({
      version: '1.1',
      accepted: true,
      accepted_version: '1.0',
    });
    expect((await investor.draft({ symbol: 'BTC-USD', notional: '30' })).body.status).toBe('draft');
  });

  it('asks again when the warning changes, but never stops a sale', async () => {
    const investor = await brolga.investor({ crypto: true, cash: { USD: '100' } });
    const { filled_qty: qty } = await investor.order({ symbol: 'BTC-USD', notional: '20' });
    await brolga.ctx.db.models.Disclosure.update({ version: '0.9' }, { where: { user_id: investor.user_id } });

    expect(accepted(await investor.get('/disclosures')).items[2]).toMatchObject({
      accepted: false,
      accepted_version: '0.9',
    });
    expect((await investor.draft({ symbol: 'BTC-USD', notional: '30' })).body.code).toBe('disclosure_required');
    expect((await investor.order({ symbol: 'BTC-USD', side: 'sell', qty })).status).toBe('filled');
    expect((await investor.post('/disclosures/crypto/accept', { version: '0.9' })).body.code).toBe(
      'disclosure_changed',
    );
    expect(await acceptWarning(investor)).toMatchObject({ accepted: true });
  });

  it('serves the warning as a page that names both entities', async () => {
    const page = accepted(await brolga.anonymous.get('/disclosures/crypto/document'));
    const { BROLGA_BROKER_NAME: broker, BROLGA_CRYPTO_PROVIDER_NAME: provider } = brolga.ctx.settings;
    expect(page).toContain('You could lose your full investment');
    expect(page).toContain(`${provider}, a separate legal entity from the share broker, ${broker}`);
  });
});

describe('holding coins', () => {
  it("books a cheap coin only with the provider, keeps its price's digits, and sells it without dust", async () => {
    await brolga.pin('SHIB-USD', '0.0000084');
    const investor = await brolga.investor({ account_type: 'smsf', crypto: true, cash: { AUD: '100' } });
    expect((await investor.draft({ symbol: 'SHIB-USD', notional: '1.50', pay_currency: 'AUD' })).body.message).toBe(
      'Minimum USD 2',
    );
    const { filled_qty: qty } = await investor.order({ symbol: 'SHIB-USD', notional: '2', pay_currency: 'AUD' });

    expect(accepted(await investor.get(own(investor, '/parcels/SHIB-USD'))).items).toMatchObject([
      { qty, cost_aud: '4.00' },
    ]);
    expect(accepted(await investor.get(own(investor, '/positions'))).items).toMatchObject([{ qty, last: '0.0000084' }]);
    await investor.order({ symbol: 'SHIB-USD', side: 'sell', qty });
    expect(accepted(await investor.get(own(investor, '/positions'))).items).toEqual([]);

    const first = accepted(await investor.get(own(investor, '/crypto/history?limit=1')));
    const second = accepted(await investor.get(own(investor, `/crypto/history?cursor=${first.next_cursor}`)));
    expect([...first.items, ...second.items]).toMatchObject([
      { type: 'Sell', price: '0.0000083748' },
      { type: 'Buy', price: '0.0000084252' },
    ]);
    const entries = await brolga.ctx.db.models.LedgerEntry.findAll({
      where: { account_id: investor.account_id, kind: 'trade' },
    });
    expect(new Set(entries.map(entry => entry.contra))).toEqual(new Set(['crypto_provider']));
  });

  it('has icons for more than 50 coins', async () => {
    const coins = accepted(await (await brolga.investor()).get('/instruments?class=crypto&limit=200')).items;
    const icons = await Promise.all(coins.map(coin => brolga.anonymous.get(`/coins/${coin.symbol}/icon`)));
    expect(icons.filter(icon => String(icon.body).startsWith('<svg')).length).toBeGreaterThan(50);
    expect((await brolga.anonymous.get('/coins/NOSUCH-USD/icon')).status).toBe(404);
  });
});

describe('a strategy limit', () => {
  async function limitedFund() {
    const fund = await brolga.investor({ account_type: 'smsf', crypto: true, cash: { USD: '10000' } });
    accepted(await fund.put(own(fund, '/crypto/strategy-limit'), { strategy_limit_pct: '20' }));
    return fund;
  }

  it('warns before a buy passes it, counting buys that are still open', async () => {
    const fund = await limitedFund();
    const draft = async () => accepted(await fund.draft({ symbol: 'BTC-USD', notional: '1500' }));
    expect((await draft()).warnings).toEqual([]);
    await fund.order({ symbol: 'BTC-USD', qty: '0.01', limit_price: '99000' });

    const warned = await draft();
    expect(warned.warnings).toEqual([{ code: 'strategy_limit', message: expect.stringContaining('24.9%') }]);
    expect((await fund.submit({ id: warned.id })).body.code).toBe('warning_unacknowledged');
    expect((await fund.submit(warned)).status).toBe(200);
  });

  it('tells the holder once each time that prices carry the account past it', async () => {
    const fund = await limitedFund();
    await fund.order({ symbol: 'BTC-USD', notional: '1500' });
    const timesTold = [];
    for (const price of ['140000', '145000', '141000', '160000', '100000', '160000']) {
      await brolga.pin('BTC-USD', price);
      timesTold.push(
        accepted(await fund.get('/notifications')).items.filter(item => item.kind === 'strategy_limit').length,
      );
    }
    expect(timesTold).toEqual([0, 1, 1, 1, 1, 2]);
  });

  it('is a percentage, or nothing', async () => {
    const fund = await limitedFund();
    const set = limit => fund.put(own(fund, '/crypto/strategy-limit'), { strategy_limit_pct: limit });
    for (const wrong of ['0', '100.01', 'lots']) expect((await set(wrong)).status).toBe(400);
    expect(accepted(await set(null)).strategy_limit_pct).toBeNull();
  });
});

describe("the provider's statement", () => {
  let reviewer;
  beforeAll(async () => {
    reviewer = await signedInReviewer(brolga);
    await brolga.pin('ETH-USD', '1000');
    for (const qty of ['1.5', '0.25'])
      await (await brolga.investor({ crypto: true, cash: { USD: '2000' } })).order({ symbol: 'ETH-USD', qty });
  });

  function upload(text, asAt) {
    const form = new FormData();
    form.set('file', new File([text], 'holdings.csv'));
    if (asAt) form.set('as_at', asAt);
    return reviewer.post('/console/crypto-reconciliations', form);
  }
  const lineOf = (reply, symbol) => accepted(reply).lines.find(line => line.symbol === symbol);

  it('raises each difference once, and nothing for a coin that agrees', async () => {
    const statement = 'Holdings\n\nAsset;Wallet;Balance\neth;cold;1,5\nEthereum;hot;0,25\nSOL/USD;hot;4\nTotal;;5,75\n';
    await upload(statement);
    expect(lineOf(await upload(statement), 'ETH-USD')).toMatchObject({
      provider_qty: '1.75',
      customer_qty: '1.75',
      difference: '0',
    });
    const raised = accepted(await reviewer.get('/console/exceptions')).items.map(item => item.message);
    expect(raised.filter(message => /ETH|SOL/.test(message))).toEqual([
      expect.stringContaining('SOL-USD: the provider holds 4 and customers hold 0'),
    ]);
  });

  it('counts a coin that it leaves out as a shortfall', async () => {
    expect(lineOf(await upload('Coin,Quantity\nBTC,1\n'), 'ETH-USD').difference).toBe('-1.75');
  });

  it('is compared with what customers held when it was struck', async () => {
    expect(lineOf(await upload('Coin,Quantity\nETH,0\n', '2027-03-01'), 'ETH-USD').customer_qty).toBe('0');
    expect((await upload('Coin,Quantity\nETH,0\n', '2027-04-01')).status).toBe(400);
  });

  it.each([
    ['Coin,Quantity\nETH,plenty\n', 'Line 2'],
    ['Coin,Quantity\nETH,1,750.5\n', 'Line 2'],
    ['Coin,Price\nETH,1\n', 'Quantity'],
    ['Coin,Quantity\n', 'no coins'],
  ])('refuses %j and says why', async (text, cause) => {
    expect((await upload(text)).body).toMatchObject({
      code: 'unreadable_file',
      message: expect.stringContaining(cause),
    });
  });
});
