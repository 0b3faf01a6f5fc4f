import { Op } from 'sequelize';
import { createCalendar } from '#core/calendar/calendar';
import { findHalt } from '#core/orders/checks';
import { DAY, INSTANT, key, TEXT } from '../db/columns.js';
import { date, decimal, timestamp, z } from '../http/schemas.js';
import { keepPastFees, readFeeTable } from './feeFile.js';
import { controlOperations } from './operations.js';

const tradingRulesSchema = z
  .object({
    now: timestamp,
    fx_rate: decimal.nullable(),
    fees: z.array(z.record(z.string(), z.string())),
    closures: z.array(z.object({ market: z.string(), date, reason: z.string() })),
    halts: z.array(z.object({ scope: z.string(), source: z.string(), reason: z.string(), at: timestamp })),
  })
  .openapi('TradingRules');

function setup(ctx) {
  const { db, bus } = ctx;
  const Halt = db.define('Halt', 'halts', { scope: key(TEXT), source: key(TEXT), reason: TEXT, at: INSTANT });
  const Closure = db.define('MarketClosure', 'market_closures', { market: key(TEXT), date: key(DAY), reason: TEXT });
  db.define('FeeDate', 'fee_dates', { date: key(TEXT) });
  const fees = readFeeTable(ctx.settings.BROLGA_FEES_FILE);
  let halts = [];
  let closures = [];
  let calendar = createCalendar();
  let loading = Promise.resolve();

  async function read() {
    halts = await Halt.findAll({ raw: true });
    closures = await Closure.findAll({ order: ['date'], raw: true });
    calendar = createCalendar(closures);
  }

  const haltsInForce = () => halts.filter(halt => halt.at <= ctx.clock.now());

  // One read at a time, so that a slow one never overwrites a newer one.
  const load = () => (loading = loading.then(read, read));
  bus.subscribe('controls_changed', load);
  bus.subscribe('resync', load);

  async function change(write) {
    const result = await write;
    bus.publish('controls_changed');
    if (!db.inTransaction()) await loading;
    return result;
  }

  ctx.http.route(
    {
      method: 'get',
      path: '/trading-rules',
      access: 'public',
      summary: "The server's time, fees, closures and halts",
      response: tradingRulesSchema,
    },
    () => ({ now: ctx.clock.now(), fx_rate: ctx.market.fxRate(), fees, closures, halts: haltsInForce() }),
  );

  return {
    load,
    start: () => keepPastFees(ctx, fees),
    fees: () => fees,
    calendar: () => calendar,
    haltOf: instrument => findHalt(haltsInForce(), instrument),
    /** It starts now, or at its own `at`. */
    setHalt: halt => change(Halt.upsert({ at: ctx.clock.now(), ...halt })),
    onCorporateAction: ({ symbol, new_symbol }) =>
      new_symbol &&
      change(Halt.update({ scope: new_symbol }, { where: { scope: symbol, source: { [Op.startsWith]: 'action ' } } })),
    clearHalt: ({ scope, source }) => change(Halt.destroy({ where: { scope, source } })),
    addClosure: closure => change(Closure.upsert(closure)),
    removeClosure: ({ market, date }) => change(Closure.destroy({ where: { market, date } })),
  };
}

export const controlsArea = {
  name: 'controls',
  settings: {
    BROLGA_FEES_FILE: z
      .string()
      .optional()
      .describe('A JSON list of dated changes to fees, yield rates and thresholds'),
  },
  operations: controlOperations,
  setup,
};
