import { FREQUENCIES } from '#core/plans/schedule';
import { planTermsSchema } from '#core/plans/terms';
import { cash, currency, date, decimal, id, retryId, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { acknowledgedSchema } from '#trading/orders';
import { previewSchema, sourceFields } from './runs/schemas.js';

const state = z.enum(['active', 'paused']);

export const consent = {
  approval: approvalSchema,
  acknowledged: acknowledgedSchema,
};
export const newPlan = planTermsSchema.extend({ id: retryId, ...consent });
export const planChanges = planTermsSchema
  .extend({ state, skip_next: z.boolean(), can_catch_up: z.literal(false), edit_id: retryId, ...consent })
  .partial();
export const planPreviewRequest = planTermsSchema.extend({ plan_id: id.optional().describe('The plan being edited') });
export const extraRun = z.object({
  id: retryId,
  amount: planTermsSchema.shape.amount.optional(),
  ...consent,
});

const outlook = {
  next_run: date.nullable(),
  upcoming: z.array(
    z.object({
      due: date,
      date,
      starts_at: timestamp,
      skipped: z.boolean(),
      moved: z
        .object({ reason: z.enum(['weekend', 'holiday', 'after_hours']), markets: z.array(z.string()) })
        .nullable(),
    }),
  ),
  funding: z.object({ needed: cash, available: cash, shortfall: cash, plan_count: z.int() }).nullable(),
};

export const planSchema = z
  .object({
    ...sourceFields,
    legs: z.array(z.object({ symbol: z.string(), pct: decimal })),
    amount: cash,
    currency,
    frequency: z.enum(FREQUENCIES),
    start_date: date,
    end_date: date.nullable(),
    keep_to_targets: z.boolean(),
    state,
    ...outlook,
    has_ended: z.boolean(),
    skip_next: z.boolean(),
    waiting_for: z.enum(['prices', 'broker', 'halt', 'debit']).nullable(),
    can_catch_up: z.boolean(),
    carry: cash,
    income_waiting: z
      .array(z.object({ amount: cash, currency }))
      .describe('Payments that will join its next scheduled run'),
    approved_by: id.nullable().describe('The user whose approval its runs stand on'),
    edit_id: id.nullable().default(null).describe('That of the latest edit which had one'),
  })
  .openapi('AutoInvestPlan');

export const planPreviewSchema = previewSchema.extend(outlook).openapi('PlanPreview');
export const growthSchema = z.object({ date, money_in: cash, value: cash });
