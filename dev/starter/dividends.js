import { createCalendar } from '#core/calendar/calendar';
import { addDays, makeDate } from '#core/calendar/dates';
import { chance, seedOf } from '../exchange/prices/noise.js';
import { STARTER_INSTRUMENTS } from './index.js';

// Every figure here is made up, and is shown with this source.
const SOURCE = 'Simulated';
const FIRST_YEAR = 2021;
const STARTER_YEAR = 2027;
const YEARLY_GROWTH = 1.05;
const NOTICE_DAYS = 40;

const PAY_NOTHING = new Set(
  `TSLA AMZN BRK.B AMD PLTR NFLX INTC COIN UBER TEAM SHOP ADBE ARM NOW PANW CRWD SNOW NET SMCI MSTR HOOD XYZ SOFI ABNB
  SPOT RBLX LULU CMG MRNA ISRG BA RIVN RKLB GLD IBIT ARKK IAU SLV USO ETHA XRO.AX LYC.AX JHX.AX NXT.AX ZIP.AX DRO.AX
  GOLD.AX PMGOLD.AX QAU.AX VBTC.AX BBOZ.AX`.split(/\s+/),
);
const HIGH_YIELD = /dividend|yield|income|bond|treasury|cash|interest|australia|asx/i;

// US shares take the months in turn and pay late, so on any day one of them is announced and another is owed.
const HABITS = {
  'US share': { months: 3, yieldPct: 1, payDays: 36, firstMonth: place => 1 + (place % 3), day: () => 9 },
  'US etf': { months: 3, yieldPct: 1.3, payDays: 5, firstMonth: () => 3, day: place => 18 + (place % 6) },
  'ASX share': { months: 6, yieldPct: 3.8, payDays: 28, firstMonth: () => 2, day: place => 16 + ((place * 5) % 21) },
  'ASX etf': { months: 3, yieldPct: 1.8, payDays: 16, firstMonth: () => 1, day: () => 1 },
};

const calendar = createCalendar();

function habitOf({ symbol, name, class: kind, market, price }, place) {
  const habit = HABITS[`${market} ${kind}`];
  if (!habit || PAY_NOTHING.has(symbol)) return undefined;
  const isFund = kind === 'etf';
  const fundFranking = /australian? (shares|200)|asx 200/i.test(name) ? '75' : '0';
  const yieldPct = isFund && HIGH_YIELD.test(name) ? 3.4 : habit.yieldPct;
  return {
    ...habit,
    market,
    firstMonth: habit.firstMonth(place),
    day: habit.day(place),
    usualAmount: (price * yieldPct * habit.months) / 1200,
    franked_pct: market === 'US' ? null : isFund ? fundFranking : '100',
  };
}

const PAYERS = new Map(STARTER_INSTRUMENTS.map((starter, place) => [starter.symbol, habitOf(starter, place)]));

function announcedBy(symbol, today) {
  const habit = PAYERS.get(symbol);
  if (!habit) return [];
  const { market, franked_pct } = habit;
  const payments = [];
  for (let month = habit.firstMonth; ; month += habit.months) {
    const ex_date = calendar.tradingDayFrom([market], makeDate(FIRST_YEAR, month, habit.day));
    if (ex_date > addDays(today, NOTICE_DAYS)) return payments;
    const pay_date = calendar.tradingDayFrom([market], addDays(ex_date, habit.payDays));
    const growth = YEARLY_GROWTH ** (FIRST_YEAR + month / 12 - STARTER_YEAR);
    const amount = (habit.usualAmount * growth * (0.9 + 0.2 * chance(seedOf(symbol), month))).toFixed(4);
    payments.push({ ex_date, pay_date, amount, franked_pct, franking_credit: null, is_special: false, source: SOURCE });
  }
}

const lastAsked = new Map();

/** The payments that a starter instrument has announced by `today`, oldest first and the same on every machine. */
export function simulatedDividends(symbol, today) {
  if (lastAsked.get(symbol)?.today !== today) lastAsked.set(symbol, { today, payments: announcedBy(symbol, today) });
  return lastAsked.get(symbol).payments;
}
