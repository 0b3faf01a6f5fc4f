import { Op } from 'sequelize';
import { MINUTE_MS } from '#core/calendar/dates';
import { models } from './models.js';
import { createRequests } from './requests.js';
import { addSecondApprovalRoutes } from './routes.js';

export { secondApprovalRows } from './requests.js';

const EXPIRY_BATCH = 100;

function setup(ctx) {
  const { SecondApproval } = ctx.db.models;
  const { answer, expire, ...service } = createRequests(ctx);
  addSecondApprovalRoutes(ctx, { answer });
  ctx.access.addPersonalRows(SecondApproval, { exported: true, erased: true, order: ['seq'] });

  ctx.jobs.add({
    name: 'expire_second_approvals',
    everyMs: MINUTE_MS,
    // What looks unanswered may have been approved, and sent, since the backup.
    waitsAfterRestore: true,
    async run(now) {
      const due = await SecondApproval.findAll({
        where: { status: 'pending', expires_at: { [Op.lte]: now } },
        include: 'account',
        limit: EXPIRY_BATCH,
        raw: true,
        nest: true,
      });
      return (await Promise.all(due.map(expire))).length;
    },
  });

  return service;
}

export const secondApprovalsArea = {
  name: 'secondApprovals',
  needs: ['db', 'jobs', 'http', 'access', 'approvals', 'notifications', 'books', 'accounts'],
  models,
  setup,
};
