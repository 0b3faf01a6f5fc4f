import { formatDate } from '#core/calendar/dates';
import { inBatches } from '#platform/runtime';

const FOR_EVER = '9999-12-31';

export const checkName = ({ kind, subject }) => `${kind} ${subject}`;

/**
 * Makes the open exceptions follow a check's differences. A difference in trades belongs to its day. One in a balance
 * stands until a check of that day or a later one no longer finds it.
 */
async function followDifferences(ctx, saved, differences, exceptionKind) {
  const { Exception } = ctx.db.models;
  const { date, actor } = saved;
  const check = checkName(saved);
  const lastDate = saved.kind === 'trades' ? date : FOR_EVER;
  const open = (
    await Exception.findAll({
      attributes: ['id', 'detail'],
      where: { resolved_at: null, detail: { check } },
      raw: true,
    })
  ).filter(({ detail }) => detail.last_date === lastDate);

  const found = new Set(differences.map(({ identity }) => identity));
  const gone = open.filter(({ detail }) => detail.date <= date && !found.has(detail.identity));
  // Only a reviewer's own resolution keeps its key, and so keeps the same difference from being raised again that day.
  const resolution = `Not found by a later check of ${formatDate(date)}.`;
  await Exception.update(
    { key: null, resolved_at: saved.created_at, resolved_by: actor, resolution },
    { where: { id: gone.map(({ id }) => id), resolved_at: null } },
  );

  const known = new Set(open.map(({ detail }) => detail.identity));
  const fresh = differences
    .filter(({ identity }) => !known.has(identity))
    .map(({ identity, detail, ...difference }) => ({
      ...difference,
      kind: exceptionKind,
      key: `${check} ${date} ${identity}`,
      detail: { ...detail, check, date, last_date: lastDate, identity, reconciliation_id: saved.id },
    }));
  for await (const some of inBatches(fresh, 500)) await ctx.exceptions.raise(...some);
}

/** Keeps a comparison's result, and raises each of its differences once. */
export const recordCheck = (ctx, { differences, ...result }, exceptionKind) =>
  ctx.db.transaction(async () => {
    await ctx.db.lock(`reconciliation ${checkName(result)}`);
    const saved = await ctx.db.models.Reconciliation.create({
      ...result,
      filename: result.filename.replace(/\p{C}/gu, '').slice(0, 200).toWellFormed(),
      difference_count: differences.length,
      differences: differences.map(({ message }) => message),
      created_at: ctx.clock.now(),
    });
    await followDifferences(ctx, saved, differences, exceptionKind);
    return saved.get({ plain: true });
  });
