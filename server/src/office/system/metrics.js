import { bearerAuth } from 'hono/bearer-auth';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Op } from 'sequelize';

/** Prometheus figures at /metrics, for whoever has the token. */
export function serveMetrics(ctx, token) {
  const { Exception, Order, OutboxMail } = ctx.db.models;
  const registry = new Registry();
  const named = (name, help) => ({ name: `brolga_${name}`, help, registers: [registry] });
  function gauge(name, help, read, labelNames = []) {
    const self = new Gauge({ ...named(name, help), labelNames, collect: () => read(self) });
  }
  const backlog = (name, help, Model, where) => gauge(name, help, async self => self.set(await Model.count({ where })));
  const each = read => self => read().forEach(([label, value]) => self.labels(label).set(Number(value)));
  const droppedQuotes = each(() => Object.entries(ctx.prices.droppedQuotes()));
  const venuesUp = each(() => Object.entries(ctx.links.venues).map(([venue, link]) => [venue, link.isUp()]));
  const unanswered = { unanswered_since: { [Op.ne]: null } };

  collectDefaultMetrics({ register: registry });
  backlog('open_orders', 'Orders that have not ended', Order.scope('open'));
  backlog('unanswered_orders', 'Orders or cancels that a venue has yet to answer', Order, unanswered);
  backlog('open_exceptions', 'Exceptions that wait for a person', Exception, { resolved_at: null });
  backlog('stuck_mail', 'Mail that the mail server has not taken', OutboxMail.scope('stuck'));
  gauge('unsigned_days', 'Days that have ended and wait for a sign-off', async self =>
    self.set((await ctx.days.unsigned()).length),
  );
  gauge('sockets', 'Connected devices', self => self.set(ctx.sockets.connectionCount()));
  gauge('dropped_quotes', 'Quotes dropped since this process started', droppedQuotes, ['reason']);
  gauge('venue_up', 'Whether this process has the venue connected', venuesUp, ['venue']);

  const requests = new Histogram({
    ...named('request_seconds', 'Time taken to answer'),
    labelNames: ['method', 'route', 'status'],
  });
  ctx.http.observe((labels, seconds) => requests.observe(labels, seconds));
  ctx.http.app.get('/metrics', bearerAuth({ token }), async c =>
    c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
}
