import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { embeddedFolder } from '../../server/src/platform/db/embedded.js';
import { readCheck } from '../../server/src/office/restore/checks.js';
import { restoreBackup } from '../../server/src/office/restore/backup.js';
import { payWithdrawals } from './backOffice.js';
import { withdraw } from './steps/cash.js';

const SCHEDULED_RUNS = "SELECT id, plan_id, due FROM runs WHERE due IS NOT NULL AND outcome = 'placed'";
const STOP_SALES = 'SELECT orders.id, source_id, orders.account_id FROM orders JOIN stops ON stops.id = source_id';

/** Gives a function that puts the database back, as the manual says to for its kind. */
async function backUp(world) {
  const { BROLGA_DATA_DIR: folder, DATABASE_URL: url } = world.ctx().settings;
  const file = path.join(folder, `backup-${world.clock.now().getTime()}`);
  if (url) {
    execFileSync('pg_dump', ['-Fc', '-Z0', '-f', file, url]);
    return async () => {
      await world.restart(() => execFileSync('pg_restore', ['--clean', '-1', '-d', url, file]));
      await world.operate('hold-after-restore');
    };
  }
  await world.operate('backup', { file });
  return () =>
    world.restart(() => {
      fs.rmSync(embeddedFolder(folder), { recursive: true });
      return restoreBackup({ BROLGA_DATA_DIR: folder }, file);
    });
}

/** An operator compares the checklist with the bank's and venues' records. What it leaves out is paid or sent twice. */
async function workThroughChecklist(world, { lostPayments, lostRuns, lostSales }) {
  const doubts = async kind =>
    (await readCheck(world.ctx(), kind, { limit: 10_000 })).items.filter(item => item.can_mark);
  const pending = new Set((await doubts('withdrawals')).map(({ id }) => id));
  for (const payment of lostPayments) {
    const { id, account_id: account, amount, currency, reference } = payment;
    if (pending.has(id)) await world.operate('mark-paid', { id });
    else payment.id = (await world.operate('record-payment', { account, amount, currency, reference })).subject;
    world.count('restore: payment marked');
  }
  for (const order of await doubts('orders')) {
    const sent = world.investorOf(order).venue.orders.get(order.id);
    if (!sent) continue;
    const terms = { price: sent.limit_price, ...(sent.qty ? { qty: sent.qty } : { amount: sent.amount }) };
    await world.operate('mark-sent', { id: order.id, ...(order.needs_terms && terms) });
    world.count('restore: order marked');
  }
  for (const { id } of await doubts('plans')) {
    const run = lostRuns.find(each => each.plan_id === id);
    if (!run) continue;
    await world.operate('mark-run', { id, due: run.due });
    world.count('restore: plan run marked');
  }
  for (const { id } of await doubts('stops')) {
    if (!lostSales.some(sale => sale.source_id === id)) continue;
    await world.operate('mark-fired', { id });
    world.count('restore: stop marked');
  }
  await world.operate('release-hold', { confirm: true });
}

/** Backs up, lets plans run, orders leave and the bank pay, then loses all that and recovers. */
export async function loseAndRestore(world) {
  const readRuns = () => world.ctx().db.query(SCHEDULED_RUNS);
  const readSales = () => world.ctx().db.query(STOP_SALES);
  const paid = () => world.investors.flatMap(({ withdrawals }) => withdrawals.filter(each => each.reference));
  const known = new Set([...(await readRuns()), ...(await readSales()), ...paid()].map(({ id }) => id));
  const isLost = ({ id }) => !known.has(id);
  const restore = await backUp(world);

  await Promise.all(world.investors.slice(0, 5).map(investor => withdraw(world, investor)));
  await world.runJobs();
  await payWithdrawals(world, { mayBounce: false });
  const lostRuns = (await readRuns()).filter(isLost);
  const lostSales = (await readSales()).filter(isLost);
  // The venues are asked to drop the orders that the restored books have never heard of.
  const where = { source_id: lostRuns.map(run => run.id) };
  for (const order of [...lostSales, ...(await world.ctx().db.models.Order.findAll({ where, raw: true }))])
    world.investorOf(order).venue.drop(order.id);

  await restore();
  assert.deepEqual(await world.runJobs(), []);
  await assert.rejects(payWithdrawals(world), { code: 'on_hold' });
  await workThroughChecklist(world, { lostPayments: paid().filter(isLost), lostRuns, lostSales });

  await world.runJobs();
  await payWithdrawals(world);
  const isRepeat = run => lostRuns.some(lost => lost.plan_id === run.plan_id && lost.due === run.due);
  assert.deepEqual((await readRuns()).filter(isRepeat), []);
  world.count('restore');
}
