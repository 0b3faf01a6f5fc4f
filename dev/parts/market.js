import { levelAway } from '#core/alerts/alert';
import { accepted } from '../apiClient.js';

const WATCHED = ['VOO', 'AAPL', 'NVDA', 'QQQ', 'BHP.AX', 'CBA.AX', 'VAS.AX', 'NDQ.AX', 'BTC-USD', 'ETH-USD'];
const ALERTS = { TSLA: -12, NVDA: 15 };

/** A load test may sign in once and connect thousands of times. */
export const settings = () => ({ BROLGA_SOCKETS_PER_USER: '20000' });

/** The main login's watchlist, one saved chart and two armed alerts. */
export function story({ past, exchange }, { main }) {
  async function run() {
    for (const symbol of WATCHED) accepted(await main.put(`/watchlist/${symbol}`));
    accepted(await main.put('/charts/VOO', { indicators: ['SMA(9)', 'SMA(20)', 'RSI(14)'], drawings: [] }));
    for (const [symbol, percent] of Object.entries(ALERTS)) {
      const level = levelAway(exchange.market.quote(symbol).last, percent);
      accepted(await main.post('/alerts', { symbol, direction: percent > 0 ? 'above' : 'below', level }));
    }
  }
  return [{ at: past.end, run }];
}
