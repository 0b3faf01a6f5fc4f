// Plans change in many ways, so each request is compared with its plan instead of being told.
const TO_REVIEW = `
  SELECT account_id, user_id, plan_id FROM debit_requests WHERE check_at <= $1
  UNION
  SELECT request.account_id, request.user_id, plan_id FROM debit_requests request
  JOIN plans ON plans.id = plan_id JOIN bank_accounts bank ON bank.id = bank_account_id
  WHERE ended_at IS NULL AND (
    restore_seen < $2 OR bank.status <> 'verified' OR plans.deleted_at IS NOT NULL OR NOT to_jsonb(plans) @> plan_seen)
  LIMIT $3`;
export const plansToReview = (db, now, restoreId, limit) => db.query(TO_REVIEW, [now, restoreId, limit]);

const BATCH_FIGURES = `
  SELECT batch.id, count(debit.id)::int AS count, coalesce(sum(amount), 0) AS total,
    coalesce(sum(amount) FILTER (WHERE status = 'withheld'), 0) AS withheld_total,
    count(*) FILTER (WHERE status IN ('due', 'sent', 'withheld'))::int AS pending_count,
    count(*) FILTER (WHERE status = 'dishonoured')::int AS dishonoured_count
  FROM debit_batches batch LEFT JOIN direct_debits debit ON batch_id = batch.id
  WHERE batch.id = ANY($1::uuid[]) GROUP BY batch.id`;
export async function withFigures(db, batches) {
  const figures = await db.query(BATCH_FIGURES, [batches.map(batch => batch.id)]);
  return batches.map(batch => ({ ...batch, ...figures.find(({ id }) => id === batch.id) }));
}
