import { WorkingSet } from './workingSet.js';

function addTo(groups, name, start, item) {
  if (!groups.has(name)) groups.set(name, { ...start, items: [] });
  groups.get(name).items.push(item);
}

const tradersOf = ids => `
  SELECT accounts.id AS account_id, trader FROM accounts, LATERAL (
    SELECT user_id UNION ALL SELECT key::uuid FROM jsonb_each_text(members) WHERE value <> 'view') people (trader)
  WHERE accounts.id = ANY(${ids}::uuid[])`;

// Always in id order, so that two transactions cannot each wait for the other.
const LOCK_PEOPLE = `SELECT 1 FROM users WHERE id = ANY($1::uuid[] || ARRAY(SELECT trader FROM (${tradersOf('$2')}) traders))
  ORDER BY id FOR NO KEY UPDATE`;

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

/**
 * Locks each owner, and each trader of an account that a command reaches across from, so that two accounts with a trader
 * in common take turns. Gives a function from a command to the owners of those other accounts.
 */
async function lockPeople(db, commands) {
  const reaching = new Set(commands.filter(command => command.load?.some(reachesAcross)));
  const accountIds = [...reaching].map(({ account }) => account.id);
  await db.query(LOCK_PEOPLE, [[...new Set(commands.map(({ account }) => account.user_id))], accountIds]);
  const links = new Map();
  for (const link of reaching.size > 0 ? await db.query(LINKED_OWNERS, [accountIds]) : [])
    addTo(links, link.account_id, {}, link.user_id);
  return command =>
    reaching.has(command)
      ? (links.get(command.account.id)?.items ?? []).filter(id => id !== command.account.user_id)
      : [];
}

/** Each owner's working set. Those whose accounts are linked share one, so that each sees the other's new orders. */
function setsFor(db, commands, linkedOwnersOf) {
  const sets = new Map(commands.map(({ account }) => [account.user_id, new WorkingSet(db)]));
  const shared = new WorkingSet(db);
  for (const command of commands)
    for (const owner of linkedOwnersOf(command)) sets.set(owner, shared).set(command.account.user_id, shared);
  return sets;
}

/**
 * Locks the commands' owners, then loads their rows with one query for each shape of selection. Gives the `sets` by
 * owner, and the `selections` by command, each with the slots that it filled.
 */
export async function loadWorkingSets(db, commands) {
  const linkedOwnersOf = await lockPeople(db, commands);
  const sets = setsFor(db, commands, linkedOwnersOf);

  const groups = new Map();
  const asked = new Map();
  const selections = new Map(commands.map(command => [command, []]));
  for (const command of commands) {
    const owner = command.account.user_id;
    for (const { from, by, where, latest } of selectionsOf(command, linkedOwnersOf(command))) {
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
    for (const { given_place: place, ...row } of rows) {
      const { set, slots } = items[place - 1];
      slots.add(Object.assign(set.slot(from, row), { stored: row, row }));
    }
  }
  return { sets, selections };
}

/** Writes every change in one statement, so the order of tables does not matter to their foreign keys. */
export async function saveWorkingSets(db, sets) {
  const groups = new Map();
  for (const set of new Set(sets.values())) {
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
