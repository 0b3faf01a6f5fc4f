import { Op } from 'sequelize';
import { createCalendar } from '#core/calendar/calendar';
import { findHalt } from '#core/orders/checks';
import { z } from '#platform/http';
import { keepPastFees, readFeeTable } from './feeFile.js';
import { models } from './models.js';
import { controlOperations } from './operations.js';

function setup(ctx) {
  const { db, bus } = ctx;
  const { Halt, MarketClosure: Closure } = db.models;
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

  ctx.hooks.on({
    load,
    start: () => keepPastFees(ctx, fees),
    onCorporateAction: ({ symbol, new_symbol }) =>
      new_symbol &&
      change(Halt.update({ scope: new_symbol }, { where: { scope: symbol, source: { [Op.startsWith]: 'action ' } } })),
  });

  return {
    load,
    rules: () => ({ fees, closures, halts: haltsInForce() }),
    fees: () => fees,
    calendar: () => calendar,
    haltOf: instrument => findHalt(haltsInForce(), instrument),
    /** It starts now, or at its own `at`. */
    setHalt: halt => change(Halt.upsert({ at: ctx.clock.now(), ...halt })),
    clearHalt: ({ scope, source }) => change(Halt.destroy({ where: { scope, source } })),
    addClosure: closure => change(Closure.upsert(closure)),
    removeClosure: ({ market, date }) => change(Closure.destroy({ where: { market, date } })),
  };
}

export const controlsArea = {
  name: 'controls',
  needs: ['db', 'bus', 'http', 'instruments'],
  models,
  settings: {
    BROLGA_FEES_FILE: z
      .string()
      .optional()
      .describe('A JSON list of dated changes to fees, yield rates and thresholds'),
  },
  operations: controlOperations,
  setup,
};
