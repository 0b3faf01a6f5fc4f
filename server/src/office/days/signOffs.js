import { addDays, formatDate, formatSydneyTime } from '#core/calendar/dates';
import { givenDate } from '#core/calendar/schemas';
import { lastEndedDay, needsNote, spanOfDay } from '#core/reconciling/days';
import { Refusal } from '#core/refusal';
import { z } from '#platform/http';
import { checksOf } from './checks.js';
import { countLateEntries, signedDays } from './sql.js';

/** The days that have ended and wait for a sign-off, oldest first. */
export async function unsignedDays({ db, clock, controls }) {
  const first = await db.models.FirstDay.findOne({ raw: true });
  const last = lastEndedDay(controls.calendar(), clock.now());
  const signed = await signedDays(db);
  const dates = new Set(signed.map(day => day.date));
  const waiting = signed.filter(day => day.is_reopened).map(({ date }) => ({ date, status: 'reopened' }));
  for (let date = first?.date; date <= last; date = addDays(date, 1)) {
    if (!dates.has(date)) waiting.push({ date, status: 'unsigned' });
  }
  return waiting.sort((a, b) => a.date.localeCompare(b.date));
}

async function statusOf({ db, clock }, span) {
  const [signed] = await signedDays(db, span.date);
  if (signed) return signed.is_reopened ? 'reopened' : 'signed';
  return span.ends_at > clock.now() ? 'under_way' : 'unsigned';
}

/** A day that is signed off shows the checks as its reviewer saw them. */
export async function readDay(ctx, date) {
  const span = spanOfDay(ctx.controls.calendar(), date);
  const status = await statusOf(ctx, span);
  const signOffs = await ctx.db.models.SignOff.findAll({ where: { date }, order: [['id', 'DESC']], raw: true });
  const checks = status === 'signed' ? signOffs[0].checks : await checksOf(ctx, span);
  return { ...span, status, checks, sign_offs: signOffs };
}

async function signOff(ctx, { date, note }, actor) {
  const { db } = ctx;
  await db.lock(`sign-off ${date}`);
  // Counted before the checks are read, so that an entry booked in between brings the day back.
  const lateEntries = await countLateEntries(db, spanOfDay(ctx.controls.calendar(), date));
  const day = await readDay(ctx, date);
  if (day.status === 'signed') {
    throw new Refusal('already_decided', `${day.sign_offs[0].actor} has already signed off ${formatDate(date)}.`);
  }
  if (day.status === 'under_way') {
    throw new Refusal('invalid_request', `That day does not end until ${formatSydneyTime(day.ends_at)}.`);
  }
  const wanting = day.checks.filter(needsNote);
  if (wanting.length > 0 && !note) {
    const names = wanting.map(({ kind, subject, status }) => `${subject} ${kind} (${status})`).join(', ');
    throw new Refusal('invalid_request', `Say in a note why these have not passed: ${names}.`, { field: 'note' });
  }
  await db.models.SignOff.create({ ...day, late_entries: lateEntries, note, actor, signed_at: ctx.clock.now() });
}

export const signOffOperation = {
  name: 'sign-off-day',
  summary: "Sign off a day's audit and reconciliations",
  positional: ['date'],
  needsExistingData: true,
  input: z.object({
    date: givenDate().describe('The day'),
    note: z.string().trim().min(1).max(1000).optional().describe('Why a check is missing or has not passed'),
  }),
  async run(ctx, input, { actor }) {
    await ctx.db.transaction(() => signOff(ctx, input, actor));
    return { subject: input.date, message: `${formatDate(input.date)} is signed off.` };
  },
};
