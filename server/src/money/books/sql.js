import { WorkingSet } from './workingSet.js';

function addTo(groups, name, start, item) {
  if (!groups.has(name)) groups.set(name, { ...start, items: [] });
  groups.get(name).items.push(item);
}

const selectionsOf = ({ account, key, load = [] }) => [
  { from: 'accounts', by: { user_id: account.user_id } },
  { from: 'cash_balances', by: { account_id: account.id } },
  ...(key ? [{ from: 'command_keys', by: { key } }] : []),
  ...load,
];

/**
 * Locks the commands' owners, then loads their rows with one query for each shape of selection. Gives the `sets` by
 * owner, and the `selections` by command, each with the slots that it filled.
 */
export async function loadWorkingSets(db, commands) {
  const sets = new Map(commands.map(({ account }) => [account.user_id, new WorkingSet(db)]));
  // Always in id order, so that two transactions cannot each wait for the other.
  await db.query('SELECT 1 FROM users WHERE id = ANY($1::uuid[]) ORDER BY id FOR NO KEY UPDATE', [[...sets.keys()]]);

  const groups = new Map();
  const asked = new Map();
  const selections = new Map(commands.map(command => [command, []]));
  for (const command of commands) {
    const owner = command.account.user_id;
    for (const { from, by, where, latest } of selectionsOf(command)) {
      const fields = Object.keys(by);
      const shape = `${from} ${fields} ${where} ${latest}`;
      const question = `${shape} ${owner} ${Object.values(by)}`;
      if (!asked.has(question)) {
        asked.set(question, { from, by, where, latest, set: sets.get(owner), slots: new Set() });
        addTo(groups, shape, { from, fields, where, latest }, asked.get(question));
      }
      selections.get(command).push(asked.get(question));
    }
  }

  for (const { from, fields, where, latest, items } of groups.values()) {
    const rows = await db.query(db.table(from).selectSql('$1', fields, where, latest), [
      JSON.stringify(items.map(item => item.by)),
    ]);
    for (const { asked_by: askedBy, ...row } of rows) {
      const { set, slots } = items[askedBy - 1];
      slots.add(Object.assign(set.slot(from, row), { stored: row, row }));
    }
  }
  return { sets, selections };
}

/** Writes every change in one statement, so the order of tables does not matter to their foreign keys. */
export async function saveWorkingSets(db, sets) {
  const groups = new Map();
  for (const set of sets.values()) {
    set.eachChange((table, change, row) => addTo(groups, `${change}_${table}`, { table, change }, row));
  }
  if (groups.size === 0) return;
  const steps = [...groups].map(
    ([name, { table, change }], index) => `${name} AS (${db.table(table)[`${change}Sql`](`$${index + 1}`)})`,
  );
  await db.query(
    `WITH ${steps.join(', ')} SELECT 1`,
    [...groups.values()].map(({ items }) => JSON.stringify(items)),
  );
}
