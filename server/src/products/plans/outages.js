import { randomUUID } from 'node:crypto';
import { MARKETS } from '#core/instruments/symbols';
import { venueFor } from '#trading/orders';

const TRUSTED_FOR_MS = 5000;

/** Whether a market's prices and broker are there for a run. */
export function watchOutages(ctx) {
  // Only the process that holds a link knows its state, so it keeps telling the others.
  const thisProcess = randomUUID();
  const upElsewhereAt = new Map();
  ctx.bus.subscribe('brokers_up', ({ from, markets }) => {
    if (from !== thisProcess) for (const market of markets) upElsewhereAt.set(market, performance.now());
  });

  const isUpHere = market => Boolean(ctx.venues.link(venueFor({}, { market }))?.isUp());
  const isBrokerUp = market => isUpHere(market) || performance.now() - upElsewhereAt.get(market) < TRUSTED_FOR_MS;

  // Silence takes ten seconds to show, but the process that holds the feed knows of a lost connection at once.
  const isFeedLost = market =>
    ctx.prices.holdsFeed() &&
    ctx.links.feed.connections?.some(feed => feed.config.name === `${market.toLowerCase()}_feed` && !feed.isUp());

  function outageIn(market) {
    if (ctx.prices.isFeedSilent(market) || isFeedLost(market)) return `${market} prices`;
    if (!isBrokerUp(market)) return `${market} broker`;
    return ctx.controls.haltOf({ market }) ? `${market} halt` : null;
  }

  return {
    outageIn,
    tellOthers: () => ctx.bus.publish('brokers_up', { from: thisProcess, markets: MARKETS.filter(isUpHere) }),
    /** Every outage that a plan could be waiting on, and that is over. */
    ended: () =>
      MARKETS.filter(market => !outageIn(market)).flatMap(market =>
        ['prices', 'broker', 'halt'].map(part => `${market} ${part}`),
      ),
  };
}
