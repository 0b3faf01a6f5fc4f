import { heldElsewhereSchema } from '#core/crypto/heldElsewhere';
import { cash, date, decimal, listOf, timestamp, z } from '#platform/http';
import { DOCUMENT_UPLOAD } from '#money/onboarding';
import { declaredElsewhere, declareElsewhere, storeEvidence } from './heldElsewhere.js';

const MOST_LISTED = 100;

const declarationSchema = z
  .object({
    as_at: date,
    coins: z.array(z.object({ symbol: z.string(), qty: decimal, place: z.string() })),
    other_assets_aud: cash,
    evidence: z.array(DOCUMENT_UPLOAD.response).describe('Each is read at /documents/:id'),
    declared_at: timestamp,
  })
  .openapi('HeldElsewhere');

export function addElsewhereRoutes(ctx) {
  const { accountRoute } = ctx.access;
  const listing = { path: '/held-elsewhere', response: listOf(declarationSchema) };

  async function listFor({ id }) {
    const declarations = await declaredElsewhere(ctx, id, { limit: MOST_LISTED });
    const files = await ctx.db.models.Document.findAll({ where: { account_id: id }, order: ['created_at'], raw: true });
    return {
      items: declarations.map(each => ({ ...each, evidence: files.filter(file => each.evidence.includes(file.id)) })),
    };
  }

  accountRoute(
    { ...listing, summary: 'What an entity has declared that it holds outside Brolga, latest first' },
    listFor,
  );
  accountRoute(
    {
      ...listing,
      method: 'put',
      action: 'manage',
      summary: 'Declare all that an entity holds outside Brolga, for its strategy limit and year-end pack',
      body: heldElsewhereSchema,
    },
    async (account, { body, user }) => {
      await declareElsewhere(ctx, account, body, user);
      return listFor(account);
    },
  );
  accountRoute(
    {
      ...DOCUMENT_UPLOAD,
      path: '/held-elsewhere/evidence',
      action: 'manage',
      summary: 'Upload a JPEG, PNG or PDF of up to 20 MB, for a declaration to name by its id',
    },
    (account, { form }) => storeEvidence(ctx, account, form.file),
  );
}
