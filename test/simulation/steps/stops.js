import { randomUUID } from 'node:crypto';
import { dec } from '#core/money';
import { tickDown } from '#core/orders/prices';
import { sizeDown } from '#core/orders/sizes';

function randomTerms(world, { random, approval }, { symbol, qty }) {
  const instrument = world.instrument(symbol);
  const near = (least, most) =>
    tickDown(instrument, dec(world.quotes.get(symbol).bid).times(random.between(least, most)).div(1000)).toFixed();
  return {
    qty: sizeDown(instrument, dec(qty).times(random.pick(['0.5', '1']))).toFixed(),
    ...(random.chance(0.5) ? { trail_pct: random.pick(['0.5', '1', '3']) } : { stop_price: near(985, 1001) }),
    limit_price: random.chance(0.2) ? near(960, 970) : null,
    target_price: random.chance(0.3) ? near(1002, 1020) : null,
    approval,
  };
}

async function setStop(world, investor) {
  const { random, api, path, holdings, stops } = investor;
  const holding = random.pick(holdings);
  if (!holding) return undefined;
  const body = { id: randomUUID(), symbol: holding.symbol, ...randomTerms(world, investor, holding) };
  const taps = Array.from({ length: random.pick([1, 1, 2]) }, () => api.post(`${path}/stops`, body));
  const [reply] = await Promise.all(taps);
  if (reply.status < 300) stops.push(reply.body);
  return reply;
}

const onRecentStop = act => (world, investor) => {
  const stop = investor.random.pick(investor.stops.slice(-2));
  return stop && act(world, investor, stop);
};

export const STOP_STEPS = {
  'set stop': [10, setStop],
  'change stop': [
    4,
    onRecentStop((world, investor, stop) => investor.api.put(`/stops/${stop.id}`, randomTerms(world, investor, stop))),
  ],
  'cancel stop': [1, onRecentStop((world, { api }, { id }) => api.post(`/stops/${id}/cancel`))],
};
