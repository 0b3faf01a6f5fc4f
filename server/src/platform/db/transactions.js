import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize } from 'sequelize';

const scope = new AsyncLocalStorage();

// Every query joins the transaction around it. One that did not would stall the embedded database.
Sequelize.useCLS({
  run: work => scope.run(new Map(), work),
  bind: work => work,
  get: key => scope.getStore()?.get(key),
  set: (key, value) => scope.getStore()?.set(key, value),
});

export const inTransaction = () => Boolean(scope.getStore()?.get('transaction'));

/** Runs `effect` once the surrounding transaction has committed, or now if there is none. */
export function afterCommit(effect) {
  // Sequelize's own hook also fires when the commit fails.
  if (inTransaction()) scope.getStore().get('effects').push(effect);
  else effect();
}

/** Runs `work` in a transaction, or in the one that is already open. */
export async function transact(sequelize, work, options = {}) {
  if (inTransaction()) return work();
  const effects = [];
  const result = await sequelize.transaction(options, () => {
    scope.getStore().set('effects', effects);
    return work();
  });
  for (const effect of effects) effect();
  return result;
}
