import { presentPlanDebit } from './presentDebits.js';
import { approveRequest, cancelRequest } from './requests.js';
import { newRequest, planDebitSchema } from './schemas.js';

export function addDebitRoutes(ctx) {
  const planRoute = ctx.access.routesUnder('/plans', ctx.db.models.Plan.scope('living'));
  const debitRoute = (route, act) =>
    planRoute({ ...route, path: '/debit', response: planDebitSchema }, async (plan, request) => {
      await act?.(plan, request);
      return presentPlanDebit(ctx, plan);
    });

  debitRoute({ summary: "A plan's direct debit request, and its latest debits" });
  debitRoute(
    { method: 'put', action: 'move', summary: 'Approve a direct debit request for a plan', body: newRequest },
    (plan, request) => approveRequest(ctx, plan, request.body, request),
  );
  debitRoute({ method: 'delete', action: 'move', summary: "Cancel a plan's direct debit request" }, (plan, { user }) =>
    cancelRequest(ctx, plan, user),
  );
}
