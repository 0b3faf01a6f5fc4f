import { Op } from 'sequelize';
import { readCursor, toPage } from './paging.js';

/** A page of a model's rows in the order of a serial column, or one of `schema`: newest first, or oldest first for a queue. */
export async function readSeqPage(Model, where, { limit, cursor }, { by = 'seq', schema, oldestFirst = false } = {}) {
  const position = readCursor(cursor, schema);
  const rows = await Model.findAll({
    where: { ...where, ...(position && { [by]: { [oldestFirst ? Op.gt : Op.lt]: position } }) },
    order: [[by, oldestFirst ? 'ASC' : 'DESC']],
    limit: limit + 1,
    raw: true,
  });
  return toPage(rows, limit, row => row[by]);
}

/** A page of a queue whose rows are `open` until `endedAt` is set: those oldest first, or the rest newest first. */
export function readQueuePage(Model, endedAt, { state, ...page }) {
  const isOpen = state === 'open';
  return readSeqPage(Model, { [endedAt]: isOpen ? null : { [Op.ne]: null } }, page, { oldestFirst: isOpen });
}
