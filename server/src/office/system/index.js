import { z } from '#platform/http';
import { auditOperation } from './audit.js';
import { checkSecret, claimDatabase } from './installation.js';
import { serveMetrics } from './metrics.js';
import { models } from './models.js';
import { maintainEmbedded } from './sql.js';

const aboutSchema = z
  .object({
    version: z.string(),
    broker_name: z.string(),
    crypto_provider_name: z.string(),
    sentry_dsn: z.string().nullable(),
    simulation_url: z
      .string()
      .nullable()
      .describe('Set where prices and fills are simulated: the page that controls them'),
    is_on_hold: z.boolean().describe('After a restore: recent activity may be missing, and orders and payments wait'),
  })
  .openapi('About');

function setup(ctx) {
  const { db, settings } = ctx;
  if (db.embedded)
    ctx.jobs.add({ name: 'maintain_database', everyMs: 30_000, isUpkeep: true, run: () => maintainEmbedded(db) });
  if (settings.BROLGA_METRICS_TOKEN) serveMetrics(ctx, settings.BROLGA_METRICS_TOKEN);

  ctx.http.route({ path: '/about', access: 'public', summary: 'Who runs this server', response: aboutSchema }, () => ({
    version: ctx.version,
    broker_name: settings.BROLGA_BROKER_NAME,
    crypto_provider_name: settings.BROLGA_CRYPTO_PROVIDER_NAME,
    sentry_dsn: settings.BROLGA_SENTRY_DSN ?? null,
    simulation_url: settings.BROLGA_SIMULATION_URL ?? null,
    is_on_hold: ctx.restoreHold.isHeld(),
  }));

  return { claimDatabase: kind => claimDatabase(ctx, kind), checkSecret: () => checkSecret(ctx) };
}

export const systemArea = {
  name: 'system',
  needs: [
    'version',
    'db',
    'bus',
    'restoreHold',
    'jobs',
    'operations',
    'http',
    'exceptions',
    'links',
    'mail',
    'prices',
    'sockets',
    'orders',
    'days',
  ],
  models,
  operations: [auditOperation],
  settings: {
    BROLGA_METRICS_TOKEN: z
      .string()
      .regex(/^[\w-]{16,}$/, 'must be 16 or more letters and digits')
      .optional()
      .describe('The bearer token for /metrics, which is off without one'),
    BROLGA_SENTRY_DSN: z.url().optional().describe('Where the apps send crash reports, which are off without it'),
    BROLGA_SIMULATION_URL: z
      .string()
      .optional()
      .describe('Marks prices as simulated in the app, and links to this page'),
  },
  setup,
};
