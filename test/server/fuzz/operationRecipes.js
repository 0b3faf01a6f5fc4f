import fs from 'node:fs';
import path from 'node:path';
import { MOVE_IN } from '../../support/belongings.js';
import { join } from '../../support/members.js';
import { accepted } from '../../support/sandbox.js';
import { TABLES } from './routeRecipes.js';

/** For each operation that its schema alone cannot satisfy: the rest of a valid input. */
export function operationRecipes({ brolga, investor, reviewer, ids, make }) {
  const { ctx } = brolga;
  const run = (name, input = {}) => ctx.operations.run(name, input, { actor: 'command' });
  const firstOf = async list => ({ id: accepted(await reviewer.get(`/console/${list}`)).items[0].id });
  const newPath = ending => path.join(brolga.env.BROLGA_DATA_DIR, make.serial() + ending);
  function saved(text) {
    const file = newPath('.csv');
    fs.writeFileSync(file, text);
    return file;
  }
  /** The input of an operation that undoes `name`. */
  const after = (name, inputOf) => async () => {
    const input = await inputOf();
    await run(name, input);
    return input;
  };
  const beforeRestore = inputOf => () => inputOf().finally(() => run('hold-after-restore'));
  const ofNewAccount = async () => ({ account_id: (await brolga.investor()).account_id, reason: 'A reason' });
  const ofShare = fields => async () => ({ symbol: await make.heldShare(), ...fields });
  const giving = symbol => ({ new_symbol: symbol, to: 1, from: 2 });
  const ofCoin = fields => async () => {
    const symbol = `${make.symbol()}-USD`;
    await ctx.instruments.upsert([{ symbol, name: symbol, class: 'crypto' }]);
    return { symbol, ...giving(`${make.symbol()}-USD`), ...fields };
  };
  const dividend = ofShare({ amount: '0.1', ex_date: '2027-03-01' });
  const venueAccount = async () => ({ ...(await ofNewAccount()), link: 'us_broker', number: make.serial() });
  const closure = () => ({ market: 'ASX', date: '2027-07-01' });
  const payment = async () => ({ id: (await make.batch()).payment });
  const debitBatch = async () => ({ id: (await make.debitBatch()).id });
  const debit = async () => ({ id: (await make.debitBatch()).debit });
  const bankAccount = async () => ({ id: (await make.bankAccount()).id });
  const move = async () => ({ id: await make.inAccount('moves', MOVE_IN) });
  async function queuedLine(text, amount) {
    await run('import-statement', {
      file: saved(`${TABLES.statement}2027-03-02,${text} ${make.serial()},${amount}\n`),
    });
    const { id } = await ctx.db.models.BankCredit.findOne({ where: { date: '2027-03-02' }, order: [['seq', 'DESC']] });
    return { id, account: investor.account_id };
  }
  const queuedDeposit = () => queuedLine('Direct credit', '5.00');
  async function leaver() {
    const { post, approval, user_id, email } = await brolga.investor();
    accepted(await post('/me/deletion-request', { approval }));
    return { user_id, email };
  }

  let queuedOrder;

  const inputs = {
    'mark-paid': beforeRestore(async () => ({ id: await make.withdrawal() })),
    'record-payment': beforeRestore(async () => ({ reference: `Brolga 9${make.serial()}` })),
    'mark-sent': beforeRestore(async () => ({
      id: (await (queuedOrder ??= investor.order({ symbol: 'BHP.AX', qty: '100' }))).id,
    })),
    'mark-run': beforeRestore(async () => {
      const due = '2027-02-23';
      await ctx.db.models.Plan.update(
        { start_date: due, next_due: due, last_run_on: null },
        { where: { id: ids.plans } },
      );
      return { id: ids.plans };
    }),
    'mark-fired': beforeRestore(async () => ({ id: ids.stops })),
    'remove-member': beforeRestore(async () => {
      const owner = await brolga.investor();
      return { account_id: owner.account_id, email: (await join(owner, await brolga.investor(), 'view')).email };
    }),
    'move-login': beforeRestore(async () => ({
      email: (await brolga.investor()).email,
      new_email: `moved-${make.serial()}@example.com`,
    })),
    'close-account': beforeRestore(async () => ({ account_id: (await brolga.investor()).account_id })),
    'release-hold': beforeRestore(async () => ({ confirm: true })),
    async 'discard-mail'() {
      const now = ctx.clock.now();
      const mail = { message: { to: make.email(), subject: 'Stuck' }, attempts: 1, is_perishable: false };
      const { id } = await ctx.db.models.OutboxMail.create({
        ...mail,
        expires_at: now,
        failing_since: now,
        failure: '550',
      });
      return { id: String(id) };
    },
    import: () => ({ paths: [saved(TABLES.prices)] }),
    'reconcile-crypto': () => ({ file: saved(TABLES.coins) }),
    'reconcile-holdings': () => ({ file: saved(TABLES.coins), venue: 'us_broker' }),
    'reconcile-trades': () => ({ file: saved(TABLES.trades), venue: 'us_broker', date: '2027-03-01' }),
    'reconcile-bank': () => ({ file: saved(TABLES.statement), balance: '9.00', date: '2027-03-01' }),
    async 'file-bank-line'() {
      // An amount that no customer's payment has, since a line that is matched to one loses its words.
      await run('reconcile-bank', { file: saved('Date,Description,Amount\n2027-03-01,Stamps,-0.37'), balance: '9.00' });
      return { id: (await ctx.db.models.BankLine.findOne({ where: { narrative: 'Stamps' } })).id, purpose: 'house' };
    },
    async 'sign-off-day'() {
      await ctx.db.models.SignOff.destroy({ where: {} });
      return { date: '2027-03-01', note: 'A note' };
    },
    'import-statement': () => ({ file: saved(TABLES.statement) }),
    backup: () => ({ file: newPath('.backup') }),

    async 'cancel-order'() {
      const { order } = await brolga.investor({ cash: { AUD: '50000' } });
      return { order_id: (await order({ symbol: 'BHP.AX', qty: '100' })).id };
    },
    restrict: ofNewAccount,
    unrestrict: after('restrict', ofNewAccount),
    halt: ofShare({ reason: 'A reason' }),
    resume: after('halt', ofShare({ reason: 'A reason' })),
    'add-closure': closure,
    'remove-closure': after('add-closure', closure),
    async 'resolve-exception'() {
      await ctx.exceptions.raise({ kind: 'stray_report', message: `Report ${make.serial()} fits no order` });
      return firstOf('exceptions');
    },
    'settle-order': async () => ({
      order_id: await make.openOrder(),
      ...{ kind: 'fill', exec_id: make.serial(), qty: '1', price: '1', at: ctx.clock.now().toISOString() },
    }),
    'set-link-sequence': () => brolga.setFaults({ broker: 'down' }).then(() => ({ next_out: 5000 })),
    'set-venue-account': venueAccount,
    'remove-venue-account': after('set-venue-account', venueAccount),
    async 'settle-option'() {
      const { expiry, items } = accepted(await investor.get('/options/MSFT/chain'));
      const { symbol } = items.find(contract => /C\d{8}$/.test(contract.symbol));
      await brolga.setClock(`${expiry}T15:00:00Z`);
      await investor.order({ symbol, qty: '2' });
      ctx.venues.link('us_broker').takesExercises = false;
      await brolga.setClock(`${expiry}T23:00:00Z`);
      return { id: (await ctx.db.models.OptionExercise.findOne({ where: { symbol } })).id };
    },

    split: ofShare({ to: 2, from: 1 }),
    'change-symbol': () => ofShare({ new_symbol: make.symbol() })(),
    delist: ofShare({ price: '10' }),
    dividend,
    'capital-return': dividend,
    takeover: () => ofShare({ ...giving(make.symbol()), cash: '1', price: '10' })(),
    demerge: () => ofShare({ ...giving(make.symbol()), cost_pct: '10', price: '10' })(),
    'declare-worthless': ofShare(),
    'chain-split': ofCoin(),
    airdrop: ofCoin({ price: '1' }),
    async 'confirm-dividend'() {
      const { symbol, amount, ex_date } = await dividend();
      await run('import', {
        paths: [saved(`symbol,ex_date,pay_date,amount\n${symbol},${ex_date},${ex_date},${amount}\n`)],
      });
      return { symbol, ex_date };
    },
    'reverse-action': () => after('dividend', dividend)().then(() => firstOf('corporate-actions')),
    'withdraw-action': () =>
      after('delist', ofShare({ date: '2027-07-01' }))().then(() => firstOf('corporate-actions')),

    'add-reviewer': () => ({ email: make.email() }),
    'remove-reviewer': after('add-reviewer', () => ({ email: make.email() })),
    'complete-deletion': leaver,
    'open-retained-record': after('complete-deletion', leaver),

    async 'reverse-deposit'() {
      await after('assign-deposit', queuedDeposit)();
      return { id: accepted(await investor.get(`/accounts/${investor.account_id}/transfers`)).items[0].id };
    },
    'lodge-move': move,
    'complete-holding-transfer': move,
    'reject-holding-transfer': move,
    'reopen-holding-transfer': after('complete-holding-transfer', move),
    'verify-bank-account': bankAccount,
    'reject-bank-account': bankAccount,
    'book-reversal': () => queuedLine('Reversal', '-5.00'),
    'assign-deposit': queuedDeposit,
    'dismiss-deposit': queuedDeposit,
    'batch-payments': async () => void (await make.withdrawal()),
    'complete-batch': make.batch,
    async 'requeue-payment'() {
      const batch = await make.batch();
      for (const change of ['restrict', 'unrestrict']) {
        await reviewer.get(`/console/payment-batches/${batch.id}/file`);
        await run(change, { account_id: investor.account_id, reason: 'A reason' });
      }
      return { id: batch.payment };
    },
    'complete-payment': payment,
    'fail-payment': payment,

    'batch-debits': async () => void (await make.debtor()),
    'save-debits': async () => ({ ...(await debitBatch()), file: newPath('.aba') }),
    'complete-debit-batch': debitBatch,
    'complete-debit': debit,
    'dishonour-debit': debit,
    async 'requeue-debit'() {
      const batch = await make.debitBatch();
      await batch.owner.delete(batch.owner.path);
      await reviewer.get(`/console/debit-batches/${batch.id}/file`);
      return { id: batch.debit };
    },
    'cancel-debit-request': async () => ({ id: (await make.debtor()).plan.id }),
    'record-debit': beforeRestore(async () => ({ reference: `BRDD00000000${make.serial()}` })),
  };
  const recipeOf = inputOf => async () => {
    if (ctx.restoreHold.isHeld()) await run('release-hold', { confirm: true });
    return { body: await inputOf() };
  };
  return Object.fromEntries(Object.entries(inputs).map(([name, inputOf]) => [name, recipeOf(inputOf)]));
}
