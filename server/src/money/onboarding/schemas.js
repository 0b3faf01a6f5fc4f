import { draftSchema } from '#core/onboarding/draft';
import { APPLICATION_KINDS, APPLICATION_STATUSES } from '#core/onboarding/kinds';
import { reviewNoteSchema } from '#core/onboarding/review';
import { id, pageQuery, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { userSchema } from '#identity/auth';

const status = z.enum(APPLICATION_STATUSES);
const text = z.string().nullable();

export const startRequest = z.object({ kind: z.enum(APPLICATION_KINDS) });
const SEEN = 'The version that was last read or saved. If there is a newer one, the answer is `application_changed`.';
export const draftRequest = z.object({ details: draftSchema, version: z.int().optional().describe(SEEN) });
export const submitQuery = z.object({ version: z.coerce.number().int().optional().describe(SEEN) });
export const updateRequest = z.object({
  details: draftSchema,
  step: z.enum(['home', 'tax', 'us_tax']),
  approval: approvalSchema,
});
export const uploadRequest = z.object({
  file: z.file('Choose a file').meta({ type: 'string', format: 'binary' }),
});

export const documentSchema = z
  .object({ id, name: z.string(), content_type: z.string(), size: z.int() })
  .openapi('Document');

const summary = {
  id,
  user_id: id,
  kind: z.enum([...APPLICATION_KINDS, 'name']),
  amends_id: id.nullable().describe('In a change, the approved application that it would amend'),
  status,
  name: text,
  account_id: id.nullable(),
  review_note: text,
  revision: z.int(),
  created_at: timestamp,
  submitted_at: timestamp.nullable(),
  decided_at: timestamp.nullable(),
};
const version = z.int().describe('Counts changes to the form');
const withoutTfn = draftSchema.omit({ tfn: true });
const held = withoutTfn.nullable().describe('In a change, the answers that were on record');
const documents = z.array(documentSchema);

export const summarySchema = z.object(summary).openapi('ApplicationSummary');
export const savedSchema = z.object({ ...summary, version }).openapi('SavedApplication');
export const applicationSchema = z
  .object({
    ...summary,
    version,
    details: draftSchema,
    held,
    documents,
    holder: z.object({ legal_name: z.string(), dob: z.string(), email: z.string() }),
    today: z.string().describe('The date in Sydney, by which ages are judged'),
  })
  .openapi('Application');

export const identitySchema = z
  .object({
    user_id: id,
    legal_name: z.string(),
    dob: z.string(),
    country: z.string(),
    address: draftSchema.shape.address,
    tax_status: z.string(),
    id_doc_path: text,
    review_note: text,
    status,
  })
  .openapi('Identity');

export const searchQuery = pageQuery.extend({ q: z.string().trim().max(254).optional() });
export const queueQuery = searchQuery.extend({
  queue: z.enum(['identities', 'entities']),
  status: status.exclude(['draft']).default('pending'),
});
export const queuedCaseSchema = z
  .object({ ...summary, email: z.string(), holder_status: userSchema.shape.status, entity_reg_no: text })
  .openapi('QueuedCase');

export const caseSchema = z
  .object({
    ...summary,
    details: withoutTfn,
    held,
    documents,
    history: z.array(z.object({ status, at: timestamp, actor: text, note: text })),
    holder: z.object({ ...userSchema.shape, case_id: id, details: withoutTfn }),
    dropped_admins: z.array(z.string()).describe('The names of the admins whom approving it would remove'),
    same_number_user_ids: z.array(id).describe('Other customers who have an account with this ABN or ACN'),
  })
  .openapi('Case');

const revision = z.int().describe('The revision of the case that was read');
export const decisionRequest = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('approved'), revision, checked: z.array(z.string().regex(/^[a-z_]{1,40}$/)).max(20) }),
  z.object({ outcome: z.enum(['more_needed', 'rejected']), revision, ...reviewNoteSchema.shape }),
]);
