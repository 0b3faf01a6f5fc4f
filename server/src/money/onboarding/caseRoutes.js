import { Op } from 'sequelize';
import { found } from '#core/refusal';
import { idParams, listOf, readCursor, timeAndId, toPage, z } from '#platform/http';
import { decideCase, openIndividualAccounts } from './decideCase.js';
import { documentReply } from './documents.js';
import { caseSchema, decisionRequest, queuedCaseSchema, queueQuery, summarySchema } from './schemas.js';
import { searchQueryOf } from './searchWords.js';
import { tfnOf } from './storedDetails.js';

/** Waiting cases come oldest first, and decided ones newest first. */
async function readQueue(db, { queue, status, q, limit, cursor }) {
  const [onwards, direction] = status === 'pending' ? ['>', 'ASC'] : ['<', 'DESC'];
  const [at = null, id = null] = readCursor(cursor, timeAndId) ?? [];
  const rows = await db.query(
    `SELECT page.*, holder.* FROM (
       SELECT id, user_id, kind, status, name, account_id, review_note, revision, created_at, submitted_at, decided_at,
         nullif(details ->> 'entity_reg_no', '') AS entity_reg_no
       FROM applications
       WHERE queue = $1 AND status = $2
         AND ($3::tsquery IS NULL OR search_words @@ $3)
         AND ($4::timestamptz IS NULL OR (submitted_at, id) ${onwards} ($4, $5::uuid))
       ORDER BY submitted_at ${direction}, id ${direction} LIMIT $6
     ) page, LATERAL (SELECT email, status AS holder_status FROM users WHERE id = page.user_id) holder
     ORDER BY submitted_at ${direction}, id ${direction}`,
    [queue, status, q ? searchQueryOf(q) : null, at, id, limit + 1],
  );
  return toPage(rows, limit, row => [row.submitted_at, row.id]);
}

async function readCase({ models: { Account, Application, Document, User } }, application) {
  const { id, user_id: userId, details } = application;
  const identity = await Application.findOne({ where: { user_id: userId, kind: 'identity' } });
  const sameNumber = await Account.findAll({
    where: { entity_reg_no: details.entity_reg_no, user_id: { [Op.ne]: userId }, state: { [Op.ne]: 'closed' } },
    limit: 5,
  });
  return {
    ...application.get(),
    documents: await Document.findAll({ where: { application_id: id }, raw: true }),
    holder: { ...(await User.findByPk(userId, { raw: true })), case_id: identity.id, details: identity.details },
    same_number_user_ids: sameNumber.map(account => account.user_id),
  };
}

export function addCaseRoutes(ctx) {
  const { http, db, operations } = ctx;
  const route = (definition, handle) => http.route({ access: 'reviewer', params: idParams, ...definition }, handle);
  // A draft is the customer's alone until they first submit it.
  const caseOf = async id =>
    found(await db.models.Application.findOne({ where: { id, queue: { [Op.ne]: null } } }), 'Case');

  route(
    {
      method: 'get',
      path: '/console/cases',
      summary: 'A review queue',
      params: undefined,
      query: queueQuery,
      response: listOf(queuedCaseSchema),
    },
    ({ query }) => readQueue(db, query),
  );

  route(
    { method: 'get', path: '/console/cases/:id', summary: 'A case with its form and history', response: caseSchema },
    async ({ params }) => readCase(db, await caseOf(params.id)),
  );

  route(
    {
      method: 'post',
      path: '/console/cases/:id/decision',
      summary: 'Approve, reject or ask for more',
      body: decisionRequest,
      response: summarySchema,
    },
    async ({ params, body, actor }) => {
      const decided = await decideCase(ctx, await caseOf(params.id), { ...body, actor });
      if (decided.kind === 'identity') await openIndividualAccounts(ctx, decided.user_id);
      return decided;
    },
  );

  route(
    {
      method: 'get',
      path: '/console/cases/:id/tfn',
      summary: "A case's tax file number; reading it is logged",
      response: z.object({ tfn: z.string() }),
    },
    async ({ params, actor }) => {
      const application = await caseOf(params.id);
      found(application.sealed_tfn, 'TFN');
      await operations.record({
        actor,
        action: 'view-tfn',
        subject: application.user_id,
        detail: { case_id: params.id },
      });
      return { tfn: tfnOf(ctx.settings, application) };
    },
  );

  route(
    {
      method: 'get',
      path: '/console/documents/:id',
      summary: "A case's document; reading it is logged",
      produces: '*/*',
    },
    async ({ params, actor }) => {
      const document = found(await db.models.Document.findByPk(params.id), 'Document');
      const detail = { case_id: (await caseOf(document.application_id)).id, document_id: document.id };
      await operations.record({ actor, action: 'view-document', subject: document.user_id, detail });
      return documentReply(ctx, document);
    },
  );
}
