import { describe, expect, it } from 'vitest';
import { createCalendar } from '../calendar/calendar.js';
import { revisePlan, startPlan } from './revise.js';
import { startAfterPayday } from './schedule.js';
import { cashNeeded, overdueRuns, upcomingRuns } from './timetable.js';

const calendar = createCalendar();
const NEW_YEAR = new Date('2027-01-01T00:00:00Z');
const legsOf = (...symbols) => symbols.map(symbol => ({ symbol, pct: 100 / symbols.length }));
const planOf = (terms, now = NEW_YEAR) =>
  startPlan({ legs: legsOf('VAS.AX'), amount: '100', currency: 'AUD', frequency: 'weekly', ...terms }, now, calendar);
const upcoming = (plan, count, now = NEW_YEAR) => upcomingRuns(plan, new Date(now), calendar, count);
const datesOf = runs => runs.map(run => run.date);

describe('dates', () => {
  it('counts months from the start date, through a leap year, without drifting', () => {
    const dues = upcoming(planOf({ frequency: 'monthly', start_date: '2027-01-31' }), 15).map(run => run.due);
    expect(dues.slice(0, 4)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
    expect(dues.slice(-3)).toEqual(['2028-01-31', '2028-02-29', '2028-03-31']);
  });

  it("moves a date to the next day on which all the plan's markets trade, and says why", () => {
    const mixed = upcoming(planOf({ legs: legsOf('VAS.AX', 'VOO'), start_date: '2027-01-18' }), 2);
    expect(mixed).toMatchObject([
      { date: '2027-01-19', moved: { reason: 'holiday', markets: ['US'] } },
      { date: '2027-01-25', moved: null },
    ]);
    expect(datesOf(upcoming(planOf({ start_date: '2027-01-18' }), 1))).toEqual(['2027-01-18']);
    expect(upcoming(planOf({ start_date: '2027-03-27' }), 1)).toMatchObject([
      { date: '2027-03-30', moved: { reason: 'weekend' } },
    ]);
  });

  it('starts at 10:30 local time on either side of daylight saving', () => {
    const startsOf = terms => upcoming(planOf(terms), 2).map(run => run.startsAt.toISOString());
    expect(startsOf({ start_date: '2027-03-31' })).toEqual(['2027-03-30T23:30:00.000Z', '2027-04-07T00:30:00.000Z']);
    expect(startsOf({ start_date: '2027-03-10', legs: legsOf('VOO') })).toEqual([
      '2027-03-10T15:30:00.000Z',
      '2027-03-17T14:30:00.000Z',
    ]);
  });

  it('shows the next trading day for a plan that starts today, after the close', () => {
    const evening = new Date('2027-03-05T08:00:00Z');
    expect(upcoming(planOf({ start_date: '2027-03-05' }, evening), 2, evening)).toMatchObject([
      { due: '2027-03-05', date: '2027-03-08', moved: { reason: 'after_hours' } },
      { date: '2027-03-12' },
    ]);
  });

  it('stops at the end date, and refuses a plan that would never run', () => {
    expect(datesOf(upcoming(planOf({ start_date: '2027-02-01', end_date: '2027-02-08' }), 6))).toEqual([
      '2027-02-01',
      '2027-02-08',
    ]);
    expect(() => planOf({ start_date: '2027-02-06', end_date: '2027-02-07' })).toThrow('end before its first run');
    expect(() => planOf({ start_date: '2026-12-31' })).toThrow('has passed');
  });

  it('suggests two business days after payday', () => {
    expect(startAfterPayday('2027-03-04', calendar)).toBe('2027-03-08');
    expect(startAfterPayday('2027-03-25', calendar)).toBe('2027-03-31');
  });
});

describe('after downtime', () => {
  const plan = planOf({ start_date: '2027-02-01' });

  it('keeps only the latest run, for the next market hours', () => {
    const { lapsed, latest, window } = overdueRuns(plan, new Date('2027-02-16T09:00:00Z'), calendar);
    expect([datesOf(lapsed), latest.date, window.date]).toEqual([
      ['2027-02-01', '2027-02-08'],
      '2027-02-15',
      '2027-02-17',
    ]);
  });

  it('never runs twice in one morning', () => {
    const { lapsed, latest } = overdueRuns(plan, new Date('2027-02-07T23:15:00Z'), calendar);
    expect([datesOf(lapsed), latest]).toEqual([['2027-02-01'], undefined]);
  });
});

describe('changes', () => {
  const plan = planOf({ start_date: '2027-02-01' });
  const revise = (saved, changes, now) => revisePlan(saved, changes, new Date(now), calendar);

  it('accumulates nothing during a pause', () => {
    const paused = revise(plan, { state: 'paused' }, NEW_YEAR);
    expect(paused.check_at).toBeNull();
    expect(revise(paused, { state: 'active' }, '2027-03-03T00:00:00Z').next_due).toBe('2027-03-08');
  });

  it('gives a day that has had its run no second one when the schedule changes', () => {
    const ran = { ...plan, last_run_on: '2027-02-01', next_due: '2027-02-08' };
    expect(revise(ran, { frequency: 'monthly' }, '2027-02-01T01:00:00Z').next_due).toBe('2027-03-01');
  });

  describe('with the next run skipped', () => {
    const skipping = revise(plan, { skip_next: true }, NEW_YEAR);
    const skippedDates = (saved, now) => datesOf(upcoming(saved, 6, now).filter(run => run.skipped));

    it.each([
      [{ start_date: '2027-02-03' }, '2027-02-03'],
      [{ start_date: '2027-01-18' }, '2027-01-18'],
      [{ frequency: 'monthly' }, '2027-02-01'],
    ])('still skips the next after %o', (changes, date) => {
      expect(skippedDates(revise(skipping, changes, NEW_YEAR))).toEqual([date]);
    });

    it.each([
      ['keeps a skip that is still ahead', '2027-01-20T00:00:00Z', ['2027-03-03']],
      ['does not revive one whose date has passed', '2027-02-20T00:00:00Z', []],
    ])('%s when a paused plan is moved', (name, now, dates) => {
      const moved = revise(revise(skipping, { state: 'paused' }, NEW_YEAR), { start_date: '2027-03-03' }, now);
      expect(skippedDates(revise(moved, { state: 'active' }, now), now)).toEqual(dates);
    });
  });

  it('clears the shared ASX carry only when an ASX leg leaves', () => {
    const carry = { 'VAS.AX': '-40', 'VGS.AX': '60', VOO: '0.50' };
    const saved = { ...plan, legs: legsOf('VAS.AX', 'VGS.AX', 'VOO'), carry };
    expect(revise(saved, { legs: legsOf('VGS.AX', 'VOO') }, NEW_YEAR).carry).toEqual({ VOO: '0.50' });
    expect(revise(saved, { legs: legsOf('VAS.AX', 'VGS.AX') }, NEW_YEAR).carry).toEqual({
      'VAS.AX': '-40',
      'VGS.AX': '60',
    });
  });
});

it("counts other plans' earlier runs, and the carry that they may spend, in a shortfall", () => {
  const weekly = { ...planOf({ start_date: '2027-02-01' }), carry: { 'VAS.AX': '40' } };
  const monthly = planOf({ start_date: '2027-02-09', frequency: 'monthly', amount: '500' });
  const need = cashNeeded([weekly, monthly], { until: monthly.check_at, available: '600', now: NEW_YEAR, calendar });
  expect([need.needed, need.shortfall, need.plan_count].map(String)).toEqual(['740', '140', '2']);
});
