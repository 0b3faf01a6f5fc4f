import { listOf, readSeqPage } from '#platform/http';
import { createAlert, deleteAlert, rearmAlert } from './manageAlerts.js';
import { alertSchema, alertsQuery, newAlertSchema, withInstrument } from './schemas.js';

export function addAlertRoutes(ctx) {
  const { route, socketEvent } = ctx.http;

  socketEvent('alert_fired', { from: 'server', summary: 'An alert has reached its level', schema: alertSchema });

  route(
    { method: 'post', path: '/alerts', summary: 'Set a price alert', body: newAlertSchema, response: alertSchema },
    async ({ user, body }) => withInstrument(ctx, await createAlert(ctx, user.id, body)),
  );

  route(
    { path: '/alerts', summary: 'Price alerts', query: alertsQuery, response: listOf(alertSchema) },
    async ({ user, query: { limit, cursor, ...filters } }) => {
      const page = await readSeqPage(ctx.db.models.Alert, { ...filters, user_id: user.id }, { limit, cursor });
      return { ...page, items: page.items.map(alert => withInstrument(ctx, alert)) };
    },
  );

  route(
    {
      method: 'post',
      path: '/alerts/:id/rearm',
      summary: 'Arm an alert again',
      response: alertSchema,
    },
    async ({ user, params }) => withInstrument(ctx, await rearmAlert(ctx, user.id, params.id)),
  );

  route({ method: 'delete', path: '/alerts/:id', summary: 'Delete an alert' }, ({ user, params }) =>
    deleteAlert(ctx, user.id, params.id),
  );
}
