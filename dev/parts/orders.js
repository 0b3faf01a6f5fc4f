import { marketOf } from '#core/instruments/symbols';
import { dec } from '#core/money';

/** Days ago, and the orders placed then. Each day's orders are in one market. */
const TRADING_DAYS = [
  [540, { symbol: 'BHP.AX', qty: '120' }, { symbol: 'CBA.AX', qty: '30' }, { symbol: 'VAS.AX', qty: '90' }],
  [505, { symbol: 'AAPL', qty: '20' }, { symbol: 'VOO', qty: '12' }, { symbol: 'NVDA', qty: '30' }],
  [300, { symbol: 'MSFT', notional: '2500', pay_currency: 'AUD' }, { symbol: 'BTC-USD', notional: '3000' }],
  [110, { symbol: 'NVDA', qty: '12', side: 'sell' }, { symbol: 'ETH-USD', notional: '1200' }],
  [40, { symbol: 'BHP.AX', qty: '40', side: 'sell' }, { symbol: 'NDQ.AX', qty: '60' }],
];

/** The main login's personal account: a year and a half of trades, and one order that is still open. */
export function story({ past, exchange, deposit }, { main }) {
  async function placeAll(orders) {
    for (const order of orders) await main.order(order);
  }

  function bidLow(symbol) {
    const limit_price = dec(exchange.market.quote(symbol).bid).times('0.8').toFixed(0);
    return main.order({ symbol, qty: '2', limit_price, tif: 'gtc' });
  }

  return [
    { at: past.start, run: () => deposit(main.account, { AUD: '45000', USD: '35000' }) },
    ...TRADING_DAYS.map(([days, ...orders]) => ({
      at: past.session(marketOf(orders[0].symbol), days),
      run: () => placeAll(orders),
    })),
    {
      at: past.session('US', 7),
      async run() {
        await main.post(`/orders/${(await bidLow('TSLA')).id}/cancel`);
        await bidLow('AMZN');
      },
    },
  ];
}
