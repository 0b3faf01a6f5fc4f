import { Op } from 'sequelize';

/** Adds a job that deletes a model's rows once their `expires_at` has passed in real time. */
export function sweepExpired({ jobs }, model) {
  jobs.add({
    name: `sweep ${model.tableName}`,
    isUpkeep: true,
    everyMs: 10 * 60_000,
    run: () => model.destroy({ where: { expires_at: { [Op.lt]: new Date() } }, limit: 5000 }),
  });
}
