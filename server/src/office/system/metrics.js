import { bearerAuth } from 'hono/bearer-auth';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const BACKLOGS = {
  open_orders: ['Orders that have not ended', 'orders WHERE ended_at IS NULL'],
  unanswered_orders: ['Orders or cancels that a venue has yet to answer', 'orders WHERE unanswered_since IS NOT NULL'],
  open_exceptions: ['Exceptions that wait for a person', 'exceptions WHERE resolved_at IS NULL'],
  stuck_mail: ['Mail that the mail server has not taken', 'mail_outbox WHERE failing_since IS NOT NULL'],
};

/** Prometheus figures at /metrics, for whoever has the token. */
export function serveMetrics(ctx, token) {
  const registry = new Registry();
  const named = (name, help) => ({ name: `brolga_${name}`, help, registers: [registry] });
  const gauge = (name, help, read, labelNames = []) =>
    new Gauge({
      ...named(name, help),
      labelNames,
      collect() {
        return read(this);
      },
    });

  collectDefaultMetrics({ register: registry });
  for (const [name, [help, rows]] of Object.entries(BACKLOGS)) {
    gauge(name, help, async self => self.set((await ctx.db.one(`SELECT count(*)::int FROM ${rows}`)).count));
  }
  gauge('sockets', 'Connected devices', self => self.set(ctx.sockets.connectionCount()));
  const each = read => self => read().forEach(([label, value]) => self.labels(label).set(Number(value)));
  gauge(
    'dropped_quotes',
    'Quotes dropped since this process started',
    each(() => Object.entries(ctx.prices.droppedQuotes())),
    ['reason'],
  );
  gauge(
    'venue_up',
    'Whether this process has the venue connected',
    each(() => Object.entries(ctx.links.venues).map(([venue, link]) => [venue, link.isUp()])),
    ['venue'],
  );

  const requests = new Histogram({
    ...named('request_seconds', 'Time taken to answer'),
    labelNames: ['method', 'route', 'status'],
  });
  ctx.http.observe((labels, seconds) => requests.observe(labels, seconds));
  ctx.http.app.get('/metrics', bearerAuth({ token }), async c =>
    c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
}
