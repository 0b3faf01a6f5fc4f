import { found } from '#core/refusal';
import { download, id, listOf, timestamp, z } from '#platform/http';
import { describeConfirmation } from './describeConfirmation.js';
import { confirmationDocument } from './formats.js';

const RENDERER = '#platform/pdf';

const rowSchema = z.object({ label: z.string(), value: z.string(), strong: z.boolean() });
export const confirmationSchema = z
  .object({
    number: z.string(),
    version: z.number().int(),
    issued_at: timestamp,
    title: z.string(),
    summary: z.string(),
    notices: z.array(z.string()),
    sections: z.array(z.object({ title: z.string(), rows: z.array(rowSchema) })),
    notes: z.array(z.string()),
  })
  .openapi('Confirmation');

export async function confirmationsOf(ctx, { id: orderId, account }) {
  const rows = await ctx.db.models.Confirmation.findAll({
    where: { order_id: orderId },
    order: [['version', 'DESC']],
    raw: true,
  });
  const holderOf = async row => (await ctx.onboarding.holderAt(account, row.issued_at)).name;
  return Promise.all(rows.map(async row => describeConfirmation(row, { account, holder: await holderOf(row) })));
}

export function addConfirmationRoutes(ctx, worker) {
  const { Order } = ctx.db.models;
  const orderRoute = ctx.access.routesUnder('/orders', Order);
  const downloads = ctx.rateLimits.define({ name: 'confirmation_pdfs', points: 120, seconds: 60, perProcess: true });

  orderRoute(
    {
      path: '/confirmations',
      summary: "An order's confirmation, then any that it replaced",
      response: listOf(confirmationSchema),
    },
    async order => ({ items: await confirmationsOf(ctx, order) }),
  );

  orderRoute(
    {
      path: '/confirmations/:version/pdf',
      summary: 'A confirmation as a PDF',
      params: z.object({ id, version: z.coerce.number().pipe(z.int32().min(1)) }),
      produces: 'application/pdf',
    },
    async (order, { user, params }) => {
      const all = await confirmationsOf(ctx, order);
      const confirmation = found(
        all.find(each => each.version === params.version),
        'Confirmation',
      );
      await downloads.spend(user.id);
      const pdf = await worker.run(RENDERER, 'renderPdf', [confirmationDocument(confirmation)]);
      return download(pdf, { type: 'application/pdf', filename: `confirmation-${confirmation.number}.pdf` });
    },
  );
}
