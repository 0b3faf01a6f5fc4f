import { found, invalidRequest } from '#core/refusal';
import { cash, currency, date, decimal, id, listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';
import { awaitingConfirmation } from './importedDividends.js';
import { corporateActionOperations } from './operations.js';

const actionSchema = z
  .object({
    id,
    kind: z.string(),
    symbol: z.string(),
    date,
    is_special: z.boolean(),
    terms: z.record(z.string(), z.unknown()),
    due_at: timestamp,
    applied_at: timestamp.nullable(),
    reversal_reason: z.string().nullable(),
    reversed_at: timestamp.nullable(),
  })
  .openapi('CorporateAction');

const previewSchema = z.object({
  holders: z.number().describe('Real accounts'),
  qty: decimal.optional(),
  qty_after: decimal.optional(),
  total: cash.describe('Cash paid or taken back, before tax'),
  currency,
});

const declared = { ex_date: date, pay_date: date.nullable(), amount: decimal, franked_pct: decimal.nullable() };
const importedSchema = previewSchema.omit({ qty_after: true }).extend({
  id,
  symbol: z.string(),
  is_special: z.boolean(),
  ...declared,
  source: z.string().nullable(),
  confirmed: z
    .object({ action_id: id, ...declared })
    .nullable()
    .describe('The same payment, as it was recorded on other terms'),
  reversal_reason: z.string().nullable().describe('Why it was taken back, if it has been paid before'),
});

export function addCorporateActionRoutes(ctx) {
  ctx.http.route(
    {
      path: '/console/dividends',
      summary: "Imported dividends on customers' units that are not confirmed, or were confirmed on other terms",
      response: listOf(importedSchema),
    },
    async () => ({ items: await awaitingConfirmation(ctx) }),
  );

  ctx.http.route(
    {
      path: '/console/corporate-actions',
      summary: 'Corporate actions, newest first',
      query: pageQuery,
      response: listOf(actionSchema),
    },
    ({ query }) => readSeqPage(ctx.db.models.CorporateAction, {}, query),
  );

  ctx.http.route(
    {
      method: 'post',
      path: '/console/corporate-actions/preview',
      summary: 'The holders and total of a corporate action or its reversal, without recording it',
      body: z.looseObject({
        operation: z.string().describe("The brolga command. Its options are the body's other fields."),
      }),
      response: previewSchema,
    },
    ({ body: { operation: name, ...given } }) => {
      const operation = corporateActionOperations.find(known => known.name === name && known.preview);
      const { success, data: input, error } = found(operation, 'Operation').input.safeParse(given);
      if (!success) throw invalidRequest(error);
      return operation.preview(ctx, input);
    },
  );
}
