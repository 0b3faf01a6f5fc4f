import { VENUES } from '#core/reconciling/checks';
import { lastBookings } from './sql.js';

/** Whether a kind of check reads a part of the books. */
const READS = {
  audit: () => true,
  trades: (part, venue) => part.contra === venue,
  holdings: (part, venue) => part.currency_or_market === VENUES[venue].market,
  bank: (part, currency) => part.currency_or_market === currency,
};

/** The audit proves the whole of the books, so the latest one serves every day that had begun by then. */
async function auditFor({ db }, span) {
  const audit = await db.models.Audit.findOne({ order: [['id', 'DESC']], raw: true });
  const check = { kind: 'audit', subject: 'books', isDue: true, differences: 0 };
  if (!audit || audit.created_at < span.starts_at) return check;
  return { ...check, checked_at: audit.created_at, differences: audit.problem_count, message: audit.message };
}

const fromReconciliation = ({ kind, subject, is_due: isDue, result, open_differences: open }) => ({
  kind,
  subject,
  isDue,
  checked_at: result?.created_at,
  differences: result ? Math.max(open, result.difference_count) : 0,
  reconciliation_id: result?.id,
});

/** The audit and each reconciliation of a day, as they stand. */
export async function checksOf(ctx, span) {
  const reconciliations = (await ctx.reconciliations.latestOn(span.date)).map(fromReconciliation);
  const parts = await lastBookings(ctx.db, span);

  function statusOf({ kind, subject, isDue, checked_at: checkedAt, differences }) {
    if (!checkedAt) return isDue ? 'missing' : 'not_due';
    if (parts.some(part => READS[kind](part, subject) && part.at > checkedAt)) return 'outdated';
    return differences > 0 ? 'failed' : 'passed';
  }
  return [await auditFor(ctx, span), ...reconciliations].map(check => ({ ...check, status: statusOf(check) }));
}
