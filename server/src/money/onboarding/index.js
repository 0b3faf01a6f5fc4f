import { HOUR_MS } from '#core/calendar/dates';
import { addCaseRoutes } from './caseRoutes.js';
import { openIndividualAccounts } from './decideCase.js';
import { placeOfPart, readDocument, sealDocument } from './documents.js';
import { followEmail } from './followEmail.js';
import { createHolders } from './holders.js';
import { models } from './models.js';
import { createOfficers } from './officers.js';
import { addApplicantRoutes } from './routes.js';
import { documentSchema, summarySchema } from './schemas.js';
import { formOf, placeOfTfn } from './storedDetails.js';
import { remindOfUsTaxForms } from './usTaxForms.js';

export { DOCUMENT_UPLOAD } from './routes.js';
export { searchQuery, summarySchema } from './schemas.js';
export { searchQueryOf } from './searchWords.js';

export const onboardingArea = {
  name: 'onboarding',
  needs: [
    'db',
    'bus',
    'jobs',
    'rateLimits',
    'operations',
    'http',
    'mail',
    'auth',
    'access',
    'approvals',
    'notifications',
    'disclosures',
    'books',
    'accounts',
  ],
  models,
  setup(ctx) {
    const { Application, Document, DocumentPart, FormerHolder } = ctx.db.models;
    addApplicantRoutes(ctx);
    addCaseRoutes(ctx);
    // Finishes what a crash between verifying a holder and opening their account would leave undone.
    ctx.jobs.add({
      name: 'open individual accounts',
      isUpkeep: true,
      everyMs: 10 * 60_000,
      run: () => openIndividualAccounts(ctx),
    });
    ctx.jobs.add({
      name: 'remind_of_us_tax_forms',
      everyMs: HOUR_MS,
      waitsAfterRestore: true,
      run: now => remindOfUsTaxForms(ctx, now),
    });
    ctx.access.addPersonalRows(FormerHolder, { exported: true, retained: true, erased: true, order: ['id'] });

    const ownedBy = (model, user) => model.findAll({ where: { user_id: user.id }, order: ['created_at'], raw: true });
    const holders = createHolders(ctx);

    ctx.hooks.on({
      legalNameOf: holders.legalName,
      onEmailChanged: (user, formerEmail) => followEmail(ctx, user, formerEmail),
      exportUser: async user => ({
        applications: (await ownedBy(Application, user)).map(row => ({
          ...summarySchema.parse(row),
          // An entity's change copies a record that may be another member's.
          ...(!row.held?.entity_name && { details: formOf(ctx.settings, row) }),
        })),
        documents: (await ownedBy(Document, user)).map(row => ({
          ...documentSchema.parse(row),
          path: `/v1/documents/${row.id}`,
        })),
      }),

      /** The law wants a record of who was identified and how. It does not want copies of documents, or TFNs. */
      retainUser: async user => ({
        identification: (await ownedBy(Application, user))
          .filter(row => row.submitted_at)
          .map(row => ({ ...summarySchema.parse(row), details: row.details, history: row.history })),
      }),

      sealedColumns: () => [
        { model: Application, column: 'sealed_tfn', placeOf: placeOfTfn },
        { model: DocumentPart, column: 'sealed', placeOf: placeOfPart },
      ],

      eraseUser: user => Application.destroy({ where: { user_id: user.id } }),
    });
    ctx.access.addPersonalRows(Document, { erased: true });
    return {
      ...holders,
      ...createOfficers(ctx),
      keepDocument: (account, file) => sealDocument(ctx, { account_id: account.id, user_id: account.user_id }, file),
      readDocument: document => readDocument(ctx, document),
    };
  },
};
