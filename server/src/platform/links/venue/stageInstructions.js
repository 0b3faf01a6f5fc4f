import { cancelIdOf, clientIdOf } from './orderIds.js';
import { accountIn, createInstructionWriter } from './writeInstruction.js';

const isFollowUp = ({ kind }) => kind === 'cancel' || kind === 'status';

/** Stores the books' instructions as messages, under the ids and accounts by which one venue knows them. */
export function createStager({ db, clock }, config, store) {
  const write = createInstructionWriter(config);
  // Cancels that wait for the venue's id of their order. Memory will do: each logon repeats every outstanding cancel.
  const waiting = new Map();

  async function accountsOf(instructions) {
    const ids = instructions.map(({ account_id }) => account_id);
    if (!config.hasAccountNumbers) return new Map(ids.map(id => [id, config.accountPattern.replace('{account}', id)]));
    const rows = await db.models.VenueAccount.findAll({ where: { venue: config.name, account_id: ids }, raw: true });
    return new Map(rows.map(row => [row.account_id, config.accountPattern.replace('{number}', () => row.number)]));
  }

  /** Whether it cannot go yet, for want of the venue's id. A cancel that is asked for again takes its chance without. */
  function holdBack(instruction) {
    if (instruction.kind !== 'cancel') return instruction.kind === 'status';
    const isRepeat = waiting.has(instruction.order_id);
    waiting.set(instruction.order_id, instruction);
    return !isRepeat;
  }

  function namesFor(instruction, { original, account, client_number }) {
    const ownId = clientIdOf(instruction.order_id, config);
    if (!isFollowUp(instruction)) return { id: client_number ?? ownId, account };
    return {
      id: original?.client_number ?? ownId,
      cancelId: client_number ?? cancelIdOf(ownId),
      venueId: config.needsVenueIds ? original?.venue_order_id : undefined,
      // The account that the order went out under, even if its number has since been changed.
      account: accountIn(original, config) ?? account,
    };
  }

  /** It must run in a transaction. Says whether any instruction lacks an account number. */
  async function stage(instructions) {
    const originals = await store.originals(instructions.filter(isFollowUp).map(({ order_id }) => order_id));
    const accounts = await accountsOf(instructions);
    let lastNumber = config.hasRisingIds && (await store.lastClientNumber());
    const messages = instructions.flatMap(instruction => {
      const original = originals.get(instruction.order_id);
      if (config.needsVenueIds && !original?.venue_order_id && holdBack(instruction)) return [];
      const client_number = lastNumber && instruction.kind !== 'status' ? String((lastNumber += 1n)) : undefined;
      const names = namesFor(instruction, { original, account: accounts.get(instruction.account_id), client_number });
      const state = names.account || isFollowUp(instruction) ? 'staged' : 'unaddressed';
      return { ...write(instruction, names, clock.now()), client_number, state };
    });
    await store.stage(messages);
    return messages.some(({ state }) => state === 'unaddressed');
  }

  return {
    stage,
    /** Stages the cancels that were waiting for these orders to be answered, and says whether there were any. */
    async stageWaiting(orderIds) {
      const cancels = [...new Set(orderIds)].flatMap(id => waiting.get(id) ?? []);
      for (const { order_id } of cancels) waiting.delete(order_id);
      if (cancels.length > 0) await stage(cancels);
      return cancels.length > 0;
    },
    forgetWaiting: () => waiting.clear(),
  };
}
