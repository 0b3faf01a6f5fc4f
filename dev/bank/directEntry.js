import { Op } from 'sequelize';
import { addDays, instantAt, SYDNEY } from '#core/calendar/dates';
import { DISHONOURS } from '#core/debits/terms';
import { dec, sumOf } from '#core/money';
import { Refusal } from '#core/refusal';
import { writeBatchFile } from '../../server/src/products/debits/batches.js';

/** The operator sends each day's debits in the afternoon, which leaves the morning for doing it by hand. */
export const sendingTime = date => instantAt(date, '15:00', SYDNEY);
export const answerTime = date => instantAt(addDays(date, 1), '07:00', SYDNEY);

/** Someone in the console, or the customer, may have got there first. */
function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

const debitsIn = abaFile =>
  abaFile
    .split('\r\n')
    .filter(record => record[0] === '1' && record.slice(18, 20) === '13')
    .map(record => ({ amount: dec(record.slice(20, 30)).div(100) }));

/** Plays the operator who sends the bank its files of debits, and the bank that pays or dishonours them. */
export function openDirectEntry({ ctx, bank, exchange }) {
  const { DebitBatch, DirectDebit } = ctx.db.models;
  const toDishonour = exchange.journal.table('dishonours');
  const operate = (name, input) => ctx.operations.run(name, input, { actor: 'sandbox' });

  const postBatch = (batch, debits) =>
    bank.post({
      id: batch.id,
      currency: 'AUD',
      amount: sumOf(debits, 'amount'),
      narrative: `BROLGA DEBIT ${batch.seq}`,
    });

  const postReturn = ({ id, amount, reference }, reason) =>
    bank.post({
      id,
      currency: 'AUD',
      amount: dec(amount).neg(),
      narrative: `Dishonour ${reference} ${DISHONOURS[reason]}`,
    });

  function dishonour(debit, reason) {
    postReturn(debit, reason);
    return operate('dishonour-debit', { id: debit.id, reason });
  }

  /** A file that was downloaded in the console has gone to the bank, and a dishonour entered there came from it. */
  async function hearOfConsole() {
    const sent = await DirectDebit.findAll({ where: { sent_at: { [Op.ne]: null } }, raw: true });
    const unheard = sent.filter(debit => !bank.lines.get(debit.batch_id));
    for (const id of new Set(unheard.map(debit => debit.batch_id))) {
      const debits = unheard.filter(debit => debit.batch_id === id);
      postBatch(await DebitBatch.findByPk(id), debits);
    }
    for (const debit of sent) if (debit.status === 'dishonoured') postReturn(debit, debit.reason);
  }

  async function sendFiles() {
    while (await operate('batch-debits', {}).catch(ignoreRefusal));
    for (const batch of await DebitBatch.findAll({ where: { downloaded_at: null } }))
      await writeBatchFile(ctx, batch.id).then(({ text }) => postBatch(batch, debitsIn(text)), ignoreRefusal);
  }

  async function answer(debits) {
    for (const debit of debits) {
      const key = [debit.account_id, 'any'].find(toDishonour.get);
      if (!key) continue;
      await dishonour(debit, toDishonour.get(key)).catch(ignoreRefusal);
      toDishonour.delete(key);
    }
    for (const id of new Set(debits.map(debit => debit.batch_id))) await operate('complete-debit-batch', { id });
  }

  return {
    dishonour,
    dishonourNext: (reason, accountId = 'any') => toDishonour.set(accountId, reason),

    async work() {
      if (ctx.restoreHold.isHeld()) return;
      const now = ctx.clock.now();
      await hearOfConsole();
      const open = await DirectDebit.findAll({ where: { status: ['due', 'sent'] }, order: ['seq'], raw: true });
      await answer(open.filter(({ status, date }) => status === 'sent' && answerTime(date) <= now));
      if (open.some(({ status, date }) => status === 'due' && sendingTime(date) <= now)) await sendFiles();
    },
  };
}
