import { expect } from 'vitest';
import { dec, sum } from '#core/money';
import { writeBatchFile } from '../../../server/src/products/debits/batches.js';

export const DEBIT_SETTINGS = {
  BROLGA_BANK_ACCOUNT_NAME: 'Client Money',
  BROLGA_BANK_BSB: '000-000',
  BROLGA_BANK_ACCOUNT_NUMBER: '10000001',
  BROLGA_BANK_ABBREVIATION: 'SBX',
  BROLGA_BANK_USER_ID: '1',
  BROLGA_DEBIT_USER_ID: '2',
};
const BANK = { currency: 'AUD', holder_name: 'Ann', bank_code: '062692', number: '04321432', status: 'verified' };

/** Plays two operators who race each other, a bank that counts what it draws, and customers who sign again when stopped. */
export function directDebiter(server, random, plans) {
  const operate = (name, input = {}) => server.ctx.operations.run(name, input, { actor: 'test' });
  const twice = async work => {
    const results = await Promise.allSettled([work(), work()]);
    for (const { reason } of results) if (reason) expect(['nothing_waiting', 'already_decided']).toContain(reason.code);
    return results.flatMap(result => result.value ?? []);
  };
  const kept = new Map();

  async function signWhereStopped() {
    const { BankAccount, DebitRequest } = server.ctx.db.models;
    for (const { id, account_id, user_id, amount, frequency } of plans) {
      if (await DebitRequest.count({ where: { plan_id: id, ended_at: null } })) continue;
      const owned = { account_id, user_id, created_at: server.clock.now() };
      const bank = await BankAccount.create({ ...BANK, ...owned });
      const terms = { plan_id: id, bank_account_id: bank.id, amount, frequency, approved_by: user_id };
      await DebitRequest.create({ ...owned, ...terms, check_at: owned.created_at });
    }
  }

  async function answer(id) {
    const records = (await writeBatchFile(server.ctx, id)).text.split('\r\n').filter(record => record[0] === '1');
    const returned = [];
    for (const record of records) {
      const reference = record.slice(62, 80);
      expect(kept.has(reference)).toBe(false);
      if (random.chance(0.2)) returned.push(reference);
      kept.set(reference, returned.includes(reference) ? 0 : dec(record.slice(20, 30)).div(100));
    }
    const pay = () => twice(() => operate('complete-debit-batch', { id }));
    if (returned.length === 0) return pay();
    if (random.chance(0.5)) await pay();
    for (const debit of await server.ctx.db.models.DirectDebit.findAll({ where: { reference: returned } }))
      await twice(() => operate('dishonour-debit', { id: debit.id, reason: 'refer_to_customer' }));
    await pay();
    await signWhereStopped();
  }

  return {
    start: signWhereStopped,

    async workUntil(instant) {
      for (;;) {
        const { at } = await server.ctx.db.one('SELECT min(check_at) AS at FROM debit_requests');
        if (!at || at >= instant) return;
        server.clock.advance(Math.max(at - server.clock.now(), 0));
        for (const { subject } of await twice(() => operate('batch-debits'))) await answer(subject);
      }
    },

    /** The ledger has what the bank kept, and each debit came before a run of its own. */
    async check(runs) {
      const { db } = server.ctx;
      const { credited } = await db.one("SELECT sum(amount) AS credited FROM ledger_entries WHERE contra = 'debit'");
      expect(dec(credited).toFixed(2)).toBe(sum([...kept.values()]).toFixed(2));
      const debits = await db.query('SELECT * FROM direct_debits');
      expect(debits).toHaveLength(kept.size);
      const own = runs.filter(run => plans.some(plan => plan.id === run.plan_id));
      const runOf = debit => own.find(run => run.plan_id === debit.plan_id && run.due === debit.due);
      expect(debits.filter(debit => !(runOf(debit).at > debit.sent_at))).toEqual([]);
      expect(debits.length).toBeGreaterThan(own.length / 3);
      expect(await db.models.DebitRequest.count({ where: { end_reason: 'dishonoured' } })).toBeGreaterThan(0);
    },
  };
}
