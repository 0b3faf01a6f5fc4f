import { listen } from '../../server/src/platform/http/listen.js';
import { openBareServer } from './bareServer.js';

/** A bare server with the feed's end of the link in the caller's hands: `feed` takes whatever a vendor might send. */
export async function openFeedServer(instruments) {
  const server = await openBareServer({ instruments });
  const link = server.ctx.links.feed;
  const { start } = link;
  link.start = handlers => start((server.feed = handlers));
  await server.restart();

  server.tick = (symbol, last, fields) =>
    server.feed.onQuotes([{ symbol, bid: last, ask: last, last, volume: 0, ts: server.clock.now(), ...fields }]);

  /** Opens a loopback port, and gives its address and a signed-in user. */
  server.listen = async settings => {
    const { ctx } = server;
    Object.assign(ctx.settings, { BROLGA_SECRET: 'known only to this throw-away server', PORT: 0, ...settings });
    const listener = await listen(ctx.settings);
    ctx.serve(listener);
    const { user } = await server.investor();
    const { access_token: token } = await ctx.auth.startSession(user);
    return { url: `http://127.0.0.1:${listener.address().port}`, listener, user, token };
  };
  return server;
}
