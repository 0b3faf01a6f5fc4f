import fs from 'node:fs';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays, formatDate } from '#core/calendar/dates';
import { abaFile } from '#money/transfers';
import { restoreBackup } from '../../../server/src/office/restore/backup.js';
import { embeddedFolder } from '../../../server/src/platform/db/embedded.js';
import { payer } from '../../support/debits.js';
import { codeOf, itemsAt, join, otherOfficer } from '../../support/members.js';
import { accepted } from '../../support/sandbox.js';
import { comingWednesday, inSydney } from '../plans/planner.js';
import { brolga, openSteadyMarket } from '../plans/steadyMarket.js';
import { openDesk } from '../reconciliations/desk.js';

openSteadyMarket();

const operate = (name, input = {}) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const refusalOf = (...request) => operate(...request).catch(error => error.code);
let files = 0;
const newFile = () => path.join(brolga.env.BROLGA_DATA_DIR, `file-${(files += 1)}`);
const batch = async () => (await operate('batch-debits')).subject;

async function download(id) {
  const file = newFile();
  await operate('save-debits', { id, file });
  return fs.readFileSync(file, 'ascii').split('\r\n');
}

function importStatement(text) {
  const file = newFile();
  fs.writeFileSync(file, text);
  return operate('import-statement', { file });
}

/** Their plan first runs on a Wednesday, and `goTo` counts days from it. */
async function debtor(request, terms) {
  const person = await payer(brolga, { start_date: comingWednesday(brolga), ...terms }, request);
  const { plan, account_id: accountId } = person;
  accepted(await person.approve());
  const standing = async () => accepted(await person.get(person.path));
  return {
    ...person,
    standing,
    goTo: (days, time) => brolga.setClock(inSydney(addDays(plan.start_date, days), time)),
    statuses: async () => (await standing()).debits.map(debit => debit.status),
    stored: () => brolga.ctx.db.models.DirectDebit.findAll({ where: { plan_id: plan.id }, order: ['due'], raw: true }),
    change: async (changes, by = person) =>
      accepted(await by.patch(`/plans/${plan.id}`, { ...changes, approval: by.approval })),
    cash: async () =>
      (await itemsAt(person, `/accounts/${accountId}/cash`)).find(each => each.currency === 'AUD').available,
    notices: async () => (await itemsAt(person, '/notifications')).map(notice => notice.kind),
  };
}

afterEach(async () => {
  expect((await operate('audit')).message).toMatch(/^The books balance/);
  for (const { plan_id: id } of await brolga.ctx.db.models.DebitRequest.findAll({ where: { ended_at: null } }))
    await operate('cancel-debit-request', { id });
});

describe('a direct debit', () => {
  it('becomes units step by step, and in one jump of the clock', async () => {
    const ann = await debtor();
    accepted(await ann.approve());
    await brolga.settle();
    const mails = (await brolga.mail(ann.email)).filter(mail => mail.subject === 'Your direct debit request');
    expect(mails).toHaveLength(1);
    expect(mails[0].text).toContain((await ann.standing()).request.words);
    expect(accepted(await ann.get(`/plans/${ann.plan.id}`)).funding.shortfall).toBe('0.00');

    const seen = [await ann.statuses()];
    for (const moment of [
      [-2, '09:01'],
      [-2, '15:01'],
      [-1, '07:01'],
    ])
      seen.push(await ann.goTo(...moment).then(ann.statuses));
    expect(seen).toEqual([['scheduled'], ['due'], ['scheduled', 'sent'], ['scheduled', 'paid']]);
    expect(await ann.cash()).toBe('100.00');

    for (const day of [0, 7]) await ann.goTo(day);
    expect((await ann.standing()).debits.map(debit => debit.run?.outcome)).toEqual([undefined, 'placed', 'placed']);
    expect(await ann.cash()).toBe('0.00');
    expect(await ann.notices()).not.toContain('plan_cash_short');
  });

  it('keeps its run waiting while the bank has it, even overnight', async () => {
    const [ann, bob] = [await debtor(), await debtor()];
    await ann.goTo(-2, '15:01');
    // The sandbox's bank answers on the day after a debit's date.
    const { DirectDebit } = brolga.ctx.db.models;
    await DirectDebit.update(
      { date: addDays(ann.plan.start_date, 1) },
      { where: { plan_id: [ann.plan.id, bob.plan.id] } },
    );
    const outcomes = async person => (await itemsAt(person, `/plans/${person.plan.id}/runs`)).map(run => run.outcome);
    for (const day of [0, 1]) {
      await ann.goTo(day, '10:31');
      expect(accepted(await ann.get(`/plans/${ann.plan.id}`)).waiting_for).toBe('debit');
      expect(await outcomes(ann)).toEqual([]);
      expect((await ann.standing()).debits.at(-1).run_date).toBe(addDays(ann.plan.start_date, day));
    }
    await operate('complete-debit', { id: (await ann.stored())[0].id });
    await operate('dishonour-debit', { id: (await bob.stored())[0].id, reason: 'stopped' });
    await brolga.settle();
    expect([await outcomes(ann), await outcomes(bob)]).toEqual([['placed'], ['skipped']]);
    expect(await ann.cash()).toBe('0.00');
  });

  it('that nobody sends lapses, with word to each customer and one exception', async () => {
    const people = [await debtor(), await debtor()];
    const [{ goTo, plan }] = people;
    await goTo(-2, '09:01');
    const run = vi.spyOn(brolga.ctx.operations, 'run').mockResolvedValue(undefined);
    await goTo(0, '00:01');
    run.mockRestore();
    for (const person of people)
      expect((await person.notices()).filter(kind => kind === 'debit_lapsed')).toHaveLength(1);
    const raised = await brolga.ctx.db.models.Exception.findAll({ where: { kind: 'debits_lapsed' }, raw: true });
    expect(raised).toMatchObject([{ message: expect.stringContaining(formatDate(plan.start_date)) }]);
  });

  it('cannot leave the account for three business days', async () => {
    const ann = await debtor();
    await ann.goTo(-1, '08:00');
    await ann.change({ state: 'paused' });
    const body = { bank_account_id: ann.bank.id, amount: '100', approval: ann.approval };
    const withdraw = () => ann.post(`/accounts/${ann.account_id}/withdrawals`, body);
    await ann.goTo(2, '06:55');
    expect(await codeOf(withdraw())).toBe('insufficient_cash');
    await ann.goTo(2, '07:05');
    expect((await withdraw()).status).toBe(201);
  });

  it('is in one file, and in none once it is called off', async () => {
    const callOffs = [
      person => person.change({ state: 'paused' }),
      person => person.change({ skip_next: true }),
      person => person.change({ start_date: addDays(person.plan.start_date, 8) }),
      person => person.delete(person.path),
      person => person.delete(`/plans/${person.plan.id}`),
      person => person.delete(`/bank-accounts/${person.bank.id}`),
    ];
    const [ann, ...others] = await Promise.all([null, ...callOffs].map(() => debtor()));
    await ann.goTo(-2, '09:01');
    await brolga.ctx.jobs.stop();
    const made = (await Promise.allSettled([batch(), batch()])).flatMap(result => result.value ?? []);
    expect(made).toHaveLength(1);
    for (const [index, callOff] of callOffs.entries()) await callOff(others[index]);
    await ann.change({ amount: '80' });

    const [header, ...records] = await download(made[0]);
    brolga.ctx.jobs.start();
    const [{ reference, id }] = await ann.stored();
    expect(header).toContain('000002BROLGA DEBIT');
    expect(records.map(record => record.slice(0, 80))).toEqual([
      `1062-692 04321432 130000008000${"Zoe O'Neil".padEnd(32)}${reference}`,
      `7999-999            000000800000000000000000008000${' '.repeat(24)}000001`,
    ]);

    await ann.change({ state: 'paused' });
    await expect(download(made[0])).rejects.toMatchObject({ code: 'nothing_waiting' });
    expect(await ann.statuses()).toEqual(['withheld']);
    await operate('complete-debit', { id });
    expect(await refusalOf('complete-debit', { id })).toBe('already_decided');
    expect(await refusalOf('reverse-deposit', { id, reason: 'A reason' })).toBe('wrong_state');
    expect(await ann.cash()).toBe('80.00');
  });

  it('cannot be raised by a member who only trades', async () => {
    const ann = await debtor({ account_type: 'company' });
    const trader = await join(ann, await brolga.investor(), 'trade');
    await ann.change({ amount: '900' }, trader);
    expect(await codeOf(trader.put(ann.path, { ...ann.body, amount: '900', approval: trader.approval }))).toBe(
      'not_permitted',
    );
    await ann.goTo(-2, '09:01');
    expect(await ann.standing()).toMatchObject({ request: { state: 'outgrown' }, debits: [] });
    expect(await ann.notices()).toEqual(expect.arrayContaining(['debit_outgrown', 'plan_cash_short']));
    expect(await codeOf(ann.approve())).toBe('wrong_state');
    accepted(await ann.approve({ amount: '900' }));
    expect(await ann.stored()).toMatchObject([{ amount: '900.00', status: 'due' }]);
  });

  it('does not outlast the end date that was approved', async () => {
    const ann = await debtor();
    const endDate = addDays(ann.plan.start_date, 30);
    await ann.change({ end_date: endDate });
    expect(await codeOf(ann.approve())).toBe('wrong_state');
    expect(accepted(await ann.approve({ end_date: endDate })).request.words).toContain(`until ${formatDate(endDate)}`);
    await ann.change({ end_date: null });
    expect(await ann.standing()).toMatchObject({ request: { state: 'outgrown' }, debits: [] });
  });

  it('ends when the admin who approved it leaves', async () => {
    const ann = await debtor({ account_type: 'smsf' });
    const trustee = await join(ann, await otherOfficer(brolga), 'admin');
    accepted(await trustee.delete(ann.path));
    accepted(await trustee.put(ann.path, { ...ann.body, approval: trustee.approval }));
    accepted(await trustee.delete(`/accounts/${ann.account_id}/membership`));
    const [leaving] = await itemsAt(ann, `/accounts/${ann.account_id}/second-approvals`);
    accepted(await ann.post(`/second-approvals/${leaving.id}/approve`, { approval: ann.approval }));
    expect(await ann.standing()).toMatchObject({ request: { end_reason: 'approver_left' }, debits: [] });
  });

  it('loses its words when its customer is erased', async () => {
    const { post, approval, user_id } = await debtor();
    accepted(await post('/me/deletion-request', { approval }));
    await operate('complete-deletion', { user_id });
    await brolga.settle();
    const request = await brolga.ctx.db.models.DebitRequest.findOne({ where: { user_id }, raw: true });
    expect(request).toMatchObject({ words: null, ended_at: expect.any(Date), check_at: null });
  });

  it('is balanced, by a setting, with a credit to the operator', () => {
    const entries = [{ bank_code: '062692', number: '1', holder_name: 'Ann', amount: '5', reference: 'A' }];
    const file = { draws: true, userId: '2', description: 'B', reference: 'C', date: '2027-03-01', entries };
    const records = abaFile({ ...brolga.ctx.settings, BROLGA_ABA_BALANCING_RECORD: true }, file).split('\r\n');
    expect(records[2].slice(0, 30)).toBe('1000-000 10000001 500000000500');
    expect(records[3].slice(20, 80)).toBe(`000000000000000005000000000500${' '.repeat(24)}000002`);
  });

  it('stops after two dishonours in a row, and leaves a debt for money that was invested', async () => {
    const ann = await debtor();
    const dishonour = async which =>
      accepted(await brolga.anonymous.post('/sandbox/bank/dishonours', { which, account_id: ann.account_id }));
    await dishonour('next');
    for (const day of [0, 7]) await ann.goTo(day);
    expect(await ann.statuses()).toEqual(['scheduled', 'paid', 'dishonoured']);
    expect(await ann.notices()).not.toContain('plan_cash_arrived');
    expect((await dishonour('last')).message).toMatch(/owes AUD.100\.00/);
    expect(await ann.cash()).toBe('-100.00');
    expect((await ann.standing()).request.end_reason).toBe('dishonoured');
    expect(await ann.statuses()).toEqual(['dishonoured', 'dishonoured']);
  });
});

describe("the bank's statement", () => {
  it('credits and reverses no debit again, and explains its balance', async () => {
    const desk = await openDesk(brolga);
    const text = await desk.statement({ name: 'bank-AUD' });
    const [heading, ...lines] = text.split('\n');
    const ofDebits = lines.filter(line => /BROLGA DEBIT|Dishonour/.test(line));
    expect((await importStatement([heading, ...ofDebits].join('\n'))).message).toMatch(
      new RegExp(`^Credited 0 .*Queued for a decision: 0\\..*booked as such: ${ofDebits.length}\\.`, 's'),
    );
    const { differences, bank } = await desk.bank('AUD');
    expect(differences).toEqual([]);
    expect(bank.parts.map(part => part.label)).not.toContain('Direct debits');
  });

  it('books a dishonour that is news once, however the bank words it', async () => {
    const ann = await debtor();
    await ann.goTo(-1, '08:00');
    const [{ reference, date }] = await ann.stored();
    const text = `Date,Description,Amount\n${date},RETURN ${reference} ACCOUNT CLOSED,-100\n${date},Dishonoured item,-100\n`;
    await Promise.all([importStatement(text), importStatement(text)]);
    expect(await ann.stored()).toMatchObject([{ status: 'dishonoured', reason: 'closed' }]);
    const { id } = await brolga.ctx.db.models.BankCredit.findOne({ where: { status: 'unmatched' } });
    expect(await refusalOf('book-reversal', { id, account: ann.account_id })).toBe('wrong_state');
    expect(await ann.cash()).toBe('0.00');
  });
});

describe.skipIf(process.env.BROLGA_TEST_POSTGRES_URL)('a restored backup', () => {
  it('draws nothing that may have been drawn, until an operator says that it was not', async () => {
    const [ann, bob] = [await debtor(), await debtor()];
    const file = newFile();
    await operate('backup', { file });
    await ann.goTo(-2, '15:01');
    const [{ reference }] = await ann.stored();
    await brolga.sandbox.close();
    fs.rmSync(embeddedFolder(brolga.env.BROLGA_DATA_DIR), { recursive: true });
    await restoreBackup(brolga.env, file);
    await brolga.restart();
    await ann.goTo(-2, '16:00');

    expect((await operate('restore-checklist')).message).toContain(reference);
    await operate('release-hold', { confirm: true });
    expect(await refusalOf('batch-debits')).toBe('nothing_waiting');
    await operate('complete-debit', { id: (await ann.stored())[0].id });
    await operate('requeue-debit', { id: (await bob.stored())[0].id });
    const lost = { account: bob.account_id, amount: '7', reference: 'BRDD00000000000001' };
    await operate('record-debit', lost);
    for (const again of [lost, { ...lost, reference }])
      expect(await refusalOf('record-debit', again)).toBe('already_decided');
    await ann.goTo(-1, '08:00');
    expect([await ann.cash(), await bob.cash()]).toEqual(['100.00', '107.00']);
  });
});
