import { createFeedLink } from './feed/feedLink.js';
import { linkConfigsIn } from './linkSettings.js';
import { createMailLink } from './mail.js';
import { models } from './models.js';
import { createVenueLink } from './venue/venueLink.js';

export { createCardLink } from './cards.js';
export { LINK_SETTINGS, linkConfigsIn, LINKS, ORDER_LINKS } from './linkSettings.js';
export { forgetOldMessages, noteGap, setNumbers } from './sql.js';
export { orderIdOf } from './venue/orderIds.js';

/** Brolga's connections to the outside, from its settings. None is opened until its holder starts it. */
export function createLinks(ctx) {
  const configs = linkConfigsIn(ctx.settings);
  const ofKind = kind => configs.filter(config => config.kind === kind);
  const venues = Object.fromEntries(ofKind('orders').map(config => [config.name, createVenueLink(ctx, config)]));
  const feed = createFeedLink(ctx, ofKind('feed'));
  return {
    venues,
    feed,
    mail: createMailLink(ctx),
    connections: [...Object.values(venues).map(link => link.connection), ...feed.connections],
  };
}

/** Whoever assembles the server chooses its links. */
export const linksArea = {
  name: 'links',
  needs: ['createLinks', 'db', 'bus', 'exceptions'],
  models,
  setup: ctx => ctx.createLinks(ctx),
};
