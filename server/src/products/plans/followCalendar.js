import { Op } from 'sequelize';
import { alarmsOf } from '#core/plans/timetable';

/** Brings forward the runs, and their warnings, that a closure on `date` had put off. */
export async function restoreRuns(ctx, date) {
  const { Plan } = ctx.db.models;
  const isScheduled = { state: 'active', deleted_at: null, waiting_for: null };
  for (const plan of await Plan.findAll({ where: { ...isScheduled, next_due: { [Op.lte]: date } }, raw: true })) {
    const alarms = alarmsOf(plan, ctx.controls.calendar());
    // A plan has no alarm when the closure put its last run past its end date.
    if (!alarms.check_at || (plan.check_at && plan.check_at <= alarms.check_at)) continue;
    const wasWarned = plan.check_at && !plan.warn_at;
    await Plan.update(
      { ...alarms, ...(wasWarned && { warn_at: null }) },
      { where: { ...isScheduled, id: plan.id, check_at: plan.check_at } },
    );
  }
}
