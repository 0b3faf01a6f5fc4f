import { Op } from 'sequelize';
import { readCursor, toPage } from './paging.js';

/** A page of a model's rows in the order of a serial column: newest first, or oldest first for a queue. */
export async function readSeqPage(Model, where, { limit, cursor }, { by = 'seq', oldestFirst = false } = {}) {
  const position = readCursor(cursor);
  const rows = await Model.findAll({
    where: { ...where, ...(position && { [by]: { [oldestFirst ? Op.gt : Op.lt]: position } }) },
    order: [[by, oldestFirst ? 'ASC' : 'DESC']],
    limit: limit + 1,
    raw: true,
  });
  return toPage(rows, limit, row => row[by]);
}
