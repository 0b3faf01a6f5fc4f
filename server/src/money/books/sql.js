import { LRUCache } from 'lru-cache';
import { WorkingSet } from './workingSet.js';

const entryOf = (map, key, make) => map.get(key) ?? map.set(key, make()).get(key);

const tradersOf = ids => `
  SELECT accounts.id AS account_id, trader FROM accounts, LATERAL (
    SELECT user_id UNION ALL SELECT key::uuid FROM jsonb_each_text(members) WHERE value <> 'view') people (trader)
  WHERE accounts.id = ANY(${ids}::uuid[])`;

// Always in id order, so that two transactions cannot each wait for the other.
const LOCK_PEOPLE = `SELECT count(*) FROM (
  SELECT FROM users WHERE id = ANY($1::uuid[] || ARRAY(SELECT trader FROM (${tradersOf('$2')}) traders))
  ORDER BY id FOR NO KEY UPDATE) locked`;

// OFFSET 0 keeps the planner on one index lookup for each trader.
const LINKED_OWNERS = `
  SELECT DISTINCT account_id, user_id FROM (${tradersOf('$1')}) traders, LATERAL (
    SELECT trader UNION ALL
    SELECT user_id FROM accounts WHERE members ? trader::text AND members ->> trader::text <> 'view' OFFSET 0
  ) linked (user_id)`;

const reachesAcross = selection => selection.acrossTraders;

const selectionsOf = ({ account, key, load = [] }, linkedOwners) => [
  { from: 'accounts', by: { user_id: account.user_id } },
  { from: 'cash_balances', by: { account_id: account.id } },
  ...(key ? [{ from: 'command_keys', by: { key } }] : []),
  ...load,
  ...linkedOwners.flatMap(owner => [
    { from: 'accounts', by: { user_id: owner } },
    ...load.filter(reachesAcross).map(selection => ({ ...selection, by: { ...selection.by, user_id: owner } })),
  ]),
];

const isReaching = command => command.load?.some(reachesAcross);
const accountIdsOf = commands => [...commands].map(({ account }) => account.id);

/**
 * Locks each owner, and each trader of an account that a command reaches across from, so that two accounts with a trader
 * in common take turns.
 */
export function lockPeople(db, commands) {
  const owners = [...new Set(commands.map(({ account }) => account.user_id))];
  return db.prepared(LOCK_PEOPLE, [owners, accountIdsOf(commands.filter(isReaching))]);
}

/** Gives a function from a command to the owners of the other accounts that it reaches. */
async function findLinks(db, commands) {
  const reaching = new Set(commands.filter(isReaching));
  const links = new Map();
  for (const link of reaching.size > 0 ? await db.prepared(LINKED_OWNERS, [accountIdsOf(reaching)]) : [])
    entryOf(links, link.account_id, () => []).push(link.user_id);
  return command =>
    reaching.has(command) ? (links.get(command.account.id) ?? []).filter(id => id !== command.account.user_id) : [];
}

/** Each owner's working set. Those whose accounts are linked share one, so that each sees the other's new orders. */
function setsFor(db, commands, linkedOwnersOf) {
  const sets = new Map(commands.map(({ account }) => [account.user_id, new WorkingSet(db)]));
  const shared = new WorkingSet(db);
  for (const command of commands)
    for (const owner of linkedOwnersOf(command)) sets.set(owner, shared).set(command.account.user_id, shared);
  return sets;
}

/** Fills the slots of each group's selections, in one statement. */
async function loadGroups(db, groups) {
  const selects = groups.map(
    ({ from, fields, where, latest }, index) =>
      `(${db.table(from).selectSql(`$${index + 1}`, fields, where, latest)}) AS "${index}"`,
  );
  const [found] = await db.prepared(
    `SELECT ${selects.join(', ')}`,
    groups.map(({ items }) => JSON.stringify(items.map(item => item.by))),
  );
  groups.forEach(({ from, items }, index) => {
    for (const [place, row] of found[index] ?? []) {
      const { set, slots } = items[place];
      const slot = set.slot(from, db.table(from).revive(row));
      slot.stored = slot.row = row;
      slots.add(slot);
    }
  });
}

/** Loads the commands' rows. Gives the `sets` by owner, and the `selections` by command, each with the slots that it filled. */
export async function loadWorkingSets(db, commands) {
  const linkedOwnersOf = await findLinks(db, commands);
  const sets = setsFor(db, commands, linkedOwnersOf);

  const groups = new Map();
  const selections = new Map(commands.map(command => [command, []]));
  for (const command of commands) {
    const owner = command.account.user_id;
    for (const { from, by, where, latest } of selectionsOf(command, linkedOwnersOf(command))) {
      const fields = Object.keys(by);
      const shape = `${from} ${fields} ${where} ${latest}`;
      const { asked } = entryOf(groups, shape, () => ({ from, fields, where, latest, asked: new Map() }));
      const ask = () => ({ from, by, where, latest, set: sets.get(owner), slots: new Set() });
      selections.get(command).push(entryOf(asked, `${owner} ${Object.values(by)}`, ask));
    }
  }
  await loadGroups(
    db,
    [...groups.values()].map(group => ({ items: [...group.asked.values()], ...group })),
  );
  return { sets, selections };
}

// Writing a date is slow, and a transaction's rows share a few.
const isoTexts = new LRUCache({ max: 64, memoMethod: time => new Date(time).toJSON() });

function pick(row, fields) {
  const picked = {};
  for (const field of fields) {
    const value = row[field];
    picked[field] = value instanceof Date ? isoTexts.memo(value.getTime()) : (value ?? undefined);
  }
  return picked;
}

/** The statement for each kind of change to a table's slots, and the rows that it takes. */
const WRITES = {
  insert: (table, slots) => ({ sql: table.insertSql, rows: slots.map(slot => pick(slot.row, table.columns)) }),
  delete: (table, slots) => ({ sql: table.deleteSql, rows: slots.map(slot => pick(slot.stored, table.keys)) }),
  update(table, slots) {
    const changed = table.settable.filter(field => slots.some(({ stored, row }) => row[field] !== stored[field]));
    if (changed.length === 0) return [];
    const fields = [...table.keys, ...changed];
    return {
      sql: param => table.updateSql(param, changed),
      rows: slots.map(slot => pick(slot.row, fields)),
    };
  },
};

/** Writes every change in one statement, so the order of tables does not matter to their foreign keys. */
export async function saveWorkingSets(db, sets) {
  const groups = new Map();
  for (const set of sets) {
    set.eachChange((table, change, slot) =>
      entryOf(groups, `${change} ${table}`, () => ({ table, change, slots: [] })).slots.push(slot),
    );
  }
  const writes = [...groups.values()].flatMap(({ table, change, slots }) => WRITES[change](db.table(table), slots));
  if (writes.length === 0) return;
  const steps = writes.map(({ sql }, index) => `step_${index} AS (${sql(`$${index + 1}`)})`);
  await db.prepared(
    `WITH ${steps.join(', ')} SELECT 1`,
    writes.map(({ rows }) => JSON.stringify(rows)),
  );
}
