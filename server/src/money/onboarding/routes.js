import { Op } from 'sequelize';
import { sydneyDate } from '#core/calendar/dates';
import { isEditable, MAX_DOCUMENT_BYTES } from '#core/onboarding/kinds';
import { found } from '#core/refusal';
import { listOf } from '#platform/http';
import { checkEditable } from './changeApplication.js';
import { documentReply, storeDocument } from './documents.js';
import { saveDraft, startApplication, withdrawApplication } from './drafts.js';
import {
  applicationSchema,
  documentSchema,
  draftRequest,
  identitySchema,
  savedSchema,
  startRequest,
  submitQuery,
  summarySchema,
  updateRequest,
  uploadRequest,
} from './schemas.js';
import { startChange } from './startChange.js';
import { formOf } from './storedDetails.js';
import { submitApplication } from './submitApplication.js';
import { updateDetails } from './updateDetails.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;

/** What every route that takes a document has in common. */
export const DOCUMENT_UPLOAD = {
  method: 'post',
  form: uploadRequest,
  maxBytes: MAX_DOCUMENT_BYTES + FORM_OVERHEAD_BYTES,
  response: documentSchema,
  status: 201,
};

export function addApplicantRoutes(ctx) {
  const { http, db, settings, clock } = ctx;
  const { Application, Document } = db.models;
  const uploads = ctx.rateLimits.define({ name: 'documents', points: 200, seconds: 24 * 3600 });

  const present = async (application, user) => ({
    ...application.get(),
    // A TFN is sent back only to a form that is still being filled in.
    details: isEditable(application) ? formOf(settings, application) : application.details,
    documents: await Document.findAll({ where: { application_id: application.id }, raw: true }),
    holder: { ...(await ctx.onboarding.identityOf(user.id)).details, email: user.email },
    today: sydneyDate(clock.now()),
  });

  // Until it has an account, an application stands for one that its applicant owns.
  const accountOf = application => application.account ?? application;
  const applicationRoute = ctx.access.routesUnder('/applications', Application, {
    find: id => Application.findByPk(id, { include: 'account' }),
    accountOf,
  });
  // Even reading a form is managing, since it can hold a TFN.
  const formRoute = (route, handle) => applicationRoute({ action: 'manage', ...route }, handle);
  const documentRoute = ctx.access.routesUnder('/documents', Document, {
    find: id => Document.findByPk(id, { include: ['account', { association: 'application', include: 'account' }] }),
    accountOf: document => document.account ?? accountOf(document.application),
  });

  http.route(
    {
      path: '/applications',
      summary: "The user's identity check, account applications and open changes",
      response: listOf(summarySchema),
    },
    async ({ user }) => {
      const managed = (await ctx.access.reachedBy(user.id)).filter(({ role }) => role === 'admin');
      const own = await Application.findAll({
        where: { [Op.or]: { user_id: user.id, account_id: managed.map(account => account.id) } },
        order: [['created_at', 'DESC']],
        raw: true,
      });
      // A form that was only looked at is not worth a reminder, and an approved change is part of what it amended.
      return {
        items: own.filter(({ status, name, amends_id: amendsId }) =>
          status === 'draft' ? name : !(amendsId && status === 'approved'),
        ),
      };
    },
  );

  http.route(
    {
      method: 'post',
      path: '/applications',
      summary: 'Begin or resume an application',
      body: startRequest,
      response: applicationSchema,
    },
    async ({ user, body }) => present(await startApplication(ctx, user, body.kind), user),
  );

  formRoute({ summary: 'An application with its form', response: applicationSchema }, (application, { user }) =>
    present(application, user),
  );

  formRoute(
    { method: 'put', summary: 'Save the form, finished or not', body: draftRequest, response: savedSchema },
    (application, { body }) => saveDraft(ctx, application, body),
  );

  formRoute(
    {
      method: 'post',
      path: '/submit',
      summary: 'Send the saved form for review',
      query: submitQuery,
      response: summarySchema,
    },
    (application, { query }) => submitApplication(ctx, application, query.version),
  );

  formRoute(
    {
      method: 'patch',
      summary: "Update an approved application's home address or tax file status, or sign its W-8 again",
      body: updateRequest,
      response: summarySchema,
    },
    (application, request) => updateDetails(ctx, application, request),
  );

  formRoute(
    {
      method: 'post',
      path: '/changes',
      summary:
        "Begin or resume a change of legal name, or of an entity's details. It is filled in and submitted as an application.",
      response: applicationSchema,
    },
    async (application, { user }) => present(await startChange(ctx, application, user), user),
  );

  formRoute(
    { method: 'delete', summary: 'Withdraw a change, or the application for an account that has not opened' },
    application => withdrawApplication(ctx, application),
  );

  formRoute(
    {
      ...DOCUMENT_UPLOAD,
      path: '/documents',
      summary: 'Upload a JPEG, PNG or PDF of up to 20 MB, for the form to name by its id',
    },
    async (application, { form }) => {
      checkEditable(application);
      await uploads.spend(application.user_id);
      return storeDocument(ctx, application, form.file);
    },
  );

  documentRoute({ summary: "One of an application's documents", produces: '*/*' }, (document, { user }) => {
    const { application } = document;
    // Any member may read an entity's own papers, but only an admin may see a person's ID.
    if (application && document.id !== application.details.document)
      ctx.access.check(user, accountOf(application), 'manage');
    return documentReply(ctx, document);
  });

  http.route(
    { path: '/me/identity', summary: 'The identity that the user submitted', response: identitySchema },
    async ({ user }) => {
      const identity = await ctx.onboarding.identityOf(user.id);
      found(identity?.submitted_at, 'Identity');
      const { address, document } = identity.details;
      return {
        ...identity,
        ...identity.details,
        country: address.country,
        id_doc_path: document ? `/v1/documents/${document}` : null,
      };
    },
  );
}
