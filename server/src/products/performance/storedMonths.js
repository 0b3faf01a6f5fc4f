import { Op } from 'sequelize';
import { addDays, makeDate } from '#core/calendar/dates';
import { earliestChange } from './sql.js';

// Nothing has to tell a stored month that it is out of date. Every change to the past leaves a ledger entry of that
// date, and the ledger only grows, so each reader can see for itself, in any process.

export const endOfMonth = date => makeDate(Number(date.slice(0, 4)), Number(date.slice(5, 7)) + 1, 0);

/** What a tally to the end of `date` rests on, other than the ledger and closing prices. */
export const basisOf = (history, date) =>
  [history.reset_id, history.renames.length, history.split_days.filter(day => day <= date).length].join(' ');

const whileLocked = (db, history, work) =>
  db.transaction(async () => {
    await db.lock(`performance ${history.account_id}`);
    return work(db.models.PerformanceMonth, { account_id: history.account_id });
  });

async function standingDays(db, history, months) {
  const changes = new Map();
  for (const entryId of new Set(months.map(month => month.entry_id)))
    changes.set(entryId, await earliestChange(db, history.account_id, entryId));
  const days = [];
  for (const { entry_id: entryId, last_day: day, basis } of months) {
    const isNext = day === endOfMonth(days.length > 0 ? addDays(days.at(-1), 1) : history.first_day);
    if (!isNext || changes.get(entryId) <= day || basis !== basisOf(history, day)) break;
    days.push(day);
  }
  return days;
}

/**
 * Drops the months that the books have overtaken. Gives the latest that is left by `eve` and by `last`, each as
 * `{ last_day, tally }`, and the `records` of the months between.
 */
export const readStoredMonths = ({ db }, history, eve, last) =>
  whileLocked(db, history, async (Month, mine) => {
    const read = (attributes, where) =>
      Month.findAll({ attributes, where: { ...mine, ...where }, order: ['last_day'], raw: true });
    const days = await standingDays(db, history, await read(['last_day', 'entry_id', 'basis']));
    await Month.destroy({ where: { ...mine, last_day: { [Op.notIn]: days } } });
    await Month.update({ entry_id: history.entry_id }, { where: { ...mine, entry_id: { [Op.lt]: history.entry_id } } });

    const latestBy = async date =>
      (await read(['last_day', 'tally'], { last_day: days.filter(day => day <= date).slice(-1) }))[0];
    const between = await read(['records'], { last_day: days.filter(day => day > eve && day <= last) });
    return {
      byEve: await latestBy(eve),
      byLast: await latestBy(last),
      records: between.flatMap(month => month.records),
    };
  });

export const storeMonth = ({ db }, history, month) =>
  whileLocked(db, history, (Month, mine) =>
    Month.bulkCreate([{ ...mine, ...month, entry_id: history.entry_id, basis: basisOf(history, month.last_day) }], {
      ignoreDuplicates: true,
      returning: false,
    }),
  );
