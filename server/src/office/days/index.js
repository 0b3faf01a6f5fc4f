import { sydneyDate } from '#core/calendar/dates';
import { models } from './models.js';
import { addDayRoutes } from './routes.js';
import { signOffOperation, unsignedDays } from './signOffs.js';

/** The close of each day: its checks, their sign-off, and its figures. */
function setup(ctx) {
  const { Audit, FirstDay } = ctx.db.models;
  addDayRoutes(ctx);
  ctx.hooks.on({
    start: () =>
      FirstDay.bulkCreate([{ only_row: true, date: sydneyDate(ctx.clock.now()) }], { ignoreDuplicates: true }),
  });

  return {
    unsigned: () => unsignedDays(ctx),
    recordAudit: audit => Audit.create({ ...audit, created_at: ctx.clock.now() }),
  };
}

export const daysArea = {
  name: 'days',
  needs: ['db', 'operations', 'http', 'controls', 'reconciliations'],
  models,
  operations: [signOffOperation],
  setup,
};
