import { Op } from 'sequelize';
import { found } from '#core/refusal';
import { listOf, z } from '#platform/http';
import { droppedAdmins } from './applyChange.js';
import { decideCase, openIndividualAccounts } from './decideCase.js';
import { documentReply } from './documents.js';
import { caseSchema, decisionRequest, queuedCaseSchema, queueQuery, summarySchema } from './schemas.js';
import { readQueue } from './sql.js';
import { tfnOf } from './storedDetails.js';

async function readCase({ models: { Account, Application, Document } }, application) {
  const { id, user_id: userId, amends_id: amendsId, details } = application;
  const identity = await Application.findOne({ where: { user_id: userId, kind: 'identity' }, include: 'user' });
  const sameNumber = await Account.findAll({
    where: { entity_reg_no: details.entity_reg_no, user_id: { [Op.ne]: userId }, state: { [Op.ne]: 'closed' } },
    limit: 5,
  });
  return {
    ...application.get(),
    // An approved change's documents have passed to what it amended.
    documents: await Document.findAll({ where: { application_id: [id, amendsId ?? id] }, raw: true }),
    holder: { ...identity.user.get(), case_id: identity.id, details: identity.details },
    same_number_user_ids: amendsId ? [] : sameNumber.map(account => account.user_id),
  };
}

export function addCaseRoutes(ctx) {
  const { http, db, operations } = ctx;
  // A draft is the customer's alone until they first submit it.
  const caseOf = async id =>
    found(await db.models.Application.findOne({ where: { id, queue: { [Op.ne]: null } } }), 'Case');

  http.route(
    { path: '/console/cases', summary: 'A review queue', query: queueQuery, response: listOf(queuedCaseSchema) },
    ({ query }) => readQueue(db, query),
  );

  http.route(
    { path: '/console/cases/:id', summary: 'A case with its form and history', response: caseSchema },
    async ({ params }) => {
      const application = await caseOf(params.id);
      const { userIds = [] } =
        application.amends_id && application.status === 'pending' ? await droppedAdmins(ctx, application) : {};
      return {
        ...(await readCase(db, application)),
        dropped_admins: await Promise.all(userIds.map(ctx.onboarding.legalName)),
      };
    },
  );

  http.route(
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

  http.route(
    {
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

  http.route(
    { path: '/console/documents/:id', summary: "A case's document; reading it is logged", produces: '*/*' },
    async ({ params, actor }) => {
      const document = found(await db.models.Document.findByPk(params.id), 'Document');
      const detail = { case_id: (await caseOf(document.application_id)).id, document_id: document.id };
      await operations.record({ actor, action: 'view-document', subject: document.user_id, detail });
      return documentReply(ctx, document);
    },
  );
}
