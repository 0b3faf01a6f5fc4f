import { DECLARATIONS } from '#core/crypto/declarations';
import { percentOf, QTY_PLACES, roundDown } from '#core/money';
import { accepted } from '../apiClient.js';
import { recordAccount } from '../onboarding/records.js';

const ENTITIES = {
  smsf: {
    entity_name: 'Riverbend Super Fund',
    entity_reg_no: '82999000513',
    cash: { AUD: '210000', USD: '20000' },
    limit: '25',
  },
  trust: { entity_name: 'Nguyễn Family Trust', entity_reg_no: '16999000611', cash: { AUD: '40000', USD: '10000' } },
  company: { entity_name: 'Wattle Lane Pty Ltd', entity_reg_no: '999000716', cash: { AUD: '30000', USD: '12000' } },
};

const buy = (type, coin, notional, payCurrency = 'USD') => ({
  type,
  symbol: `${coin}-USD`,
  notional,
  pay_currency: payCurrency,
});
const sell = (type, coin, pct) => ({ type, symbol: `${coin}-USD`, pct });

/**
 * Days ago, and the trades made then. The buys of 350 days ago are about to become eligible for the discount.
 * No day both buys and sells a coin, since one user's opposite orders are refused.
 */
const TRADING_DAYS = [
  [
    560,
    buy('smsf', 'BTC', '9000', 'AUD'),
    buy('smsf', 'ETH', '6000'),
    buy('trust', 'ETH', '4000'),
    buy('trust', 'SHIB', '600'),
    buy('company', 'BTC', '5000'),
  ],
  [400, sell('smsf', 'ETH', 25), sell('trust', 'SHIB', 40), sell('company', 'BTC', 20)],
  [
    350,
    buy('smsf', 'SOL', '2200'),
    buy('smsf', 'BTC', '2500'),
    buy('smsf', 'XRP', '900', 'AUD'),
    buy('trust', 'BTC', '2000', 'AUD'),
    buy('company', 'LINK', '1500'),
  ],
  [193, sell('smsf', 'BTC', 20), sell('trust', 'ETH', 30)],
  [40, sell('smsf', 'ETH', 10), buy('company', 'SOL', '1800')],
];

export async function onInvestor({ ctx }, { account, request }) {
  if (!request.crypto || account.state !== 'active') return;
  await ctx.disclosures.accept(account.user_id, 'crypto');
  await ctx.crypto.enable(account, Object.keys(DECLARATIONS[account.type]));
}

/** The main login's fund, trust and company, each holding crypto since before the last 30 June. */
export function story({ ctx, past, deposit }, { main }) {
  const accountIds = {};

  async function openEntities() {
    for (const [type, { cash, limit, ...names }] of Object.entries(ENTITIES)) {
      const account = await ctx.accounts.open({ ...names, type, user_id: main.user_id, state: 'active' });
      accountIds[type] = account.id;
      await recordAccount(ctx, main.user, account);
      await deposit(account, cash);
      accepted(
        await main.post(`/accounts/${account.id}/crypto/enable`, {
          declared: Object.keys(DECLARATIONS[type]),
          strategy_limit_pct: limit,
        }),
      );
    }
  }

  async function trade({ type, pct, ...fields }) {
    const order = { ...fields, account_id: accountIds[type] };
    if (!pct) return main.order(order);
    const held = await ctx.db.models.Position.findOne({ where: order });
    return main.order({ ...order, side: 'sell', qty: roundDown(percentOf(held.qty, pct), QTY_PLACES).toFixed() });
  }

  return [
    { at: past.start, run: openEntities },
    ...TRADING_DAYS.map(([days, ...trades]) => ({ at: past.daysAgo(days), run: () => Promise.all(trades.map(trade)) })),
  ];
}
