import { dec, stepUp } from '#core/money';
import { tickUp } from '#core/orders/prices';
import { qtyStep } from '#core/orders/sizes';
import { Refusal } from '#core/refusal';

export const ALL_WARNINGS = ['price_far', 'large_order', 'duplicate', 'wide_spread'];

function randomRequest(world, investor) {
  const { random, holdings } = investor;
  const holding = random.chance(0.4) && random.pick(holdings);
  const symbol = holding ? holding.symbol : random.pick(world.symbols);
  const instrument = world.ctx().instruments.get(symbol);
  const { ask } = world.quotes.get(symbol);
  const request = { symbol, side: holding ? 'sell' : 'buy', type: random.pick(['market', 'limit']), tif: 'day' };
  if (request.type === 'limit') {
    request.limit_price = tickUp(instrument, dec(ask).times(random.between(97, 103)).div(100)).toFixed();
    request.tif = random.pick(['day', 'gtc']);
  }
  if (!holding && request.tif === 'day') request.pay_currency = random.pick(['AUD', 'USD']);

  const amount = investor.someAmount();
  if (!holding && instrument.market !== 'ASX' && random.chance(0.3)) return { ...request, notional: amount.toFixed() };
  const qty = holding
    ? dec(holding.qty)
        .times(random.pick([1, 10, 50, 100, 100, 120]))
        .div(100)
    : amount.div(ask);
  return { ...request, qty: stepUp(qty, qtyStep(instrument, request.tif)).toFixed() };
}

async function submit(world, investor, request) {
  const { user, account, random } = investor;
  const { orders } = world.ctx();
  try {
    // A draft reaches submit by way of the database, so it is plain JSON by then.
    const draft = JSON.parse(JSON.stringify(await orders.draft(user, account, request)));
    const taps = Array.from({ length: random.pick([1, 1, 2]) }, () =>
      orders.submit({ user, account, draft, acknowledged: ALL_WARNINGS }),
    );
    investor.placed.push({ ...(await Promise.all(taps))[0], request });
    return 'placed';
  } catch (error) {
    if (error instanceof Refusal) return `refused ${error.code}`;
    throw error;
  }
}

const recentOrder = ({ random, placed }) => random.pick(placed.slice(-3));

export const TRADING_STEPS = {
  place: [30, (world, investor) => submit(world, investor, randomRequest(world, investor))],
  trade: [
    25,
    (world, { venue }) =>
      venue.openOrders().forEach(order => venue.trade(order, world.quotes.get(order.instrument.symbol))),
  ],
  hear: [25, (world, investor) => world.deliver(investor, investor.venue.someReports())],
  cancel: [
    8,
    async (world, investor) => void (await world.ctx().orders.cancel([recentOrder(investor)].filter(Boolean), 'user')),
  ],
  replace: [
    6,
    async (world, investor) => {
      const original = recentOrder(investor);
      return original && `replace ${await submit(world, investor, { ...original.request, replaces_id: original.id })}`;
    },
  ],
  amend: [2, (world, { venue, isSkimmer }) => void (isSkimmer || venue.amend())],
  purge: [1, (world, { venue }) => venue.openOrders().slice(0, 1).forEach(venue.cancelUnasked)],
};
