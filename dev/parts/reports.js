import { Op } from 'sequelize';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { domicileOf } from '#core/instruments/domicile';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { taxTreatmentOf } from '#core/tax/income';
import { lastDayOf, yearAt, yearsBetween } from '#core/tax/years';
import { SIMULATED, simulatedComponents } from '../starter/taxComponents.js';

/** Adds a symbol's `values`, by field, where nothing has been imported. */
async function fillGaps(store, symbol, values) {
  const imported = (await store.read([symbol])).get(symbol) ?? {};
  const fields = Object.keys(values).filter(field => !imported[field]);
  const facts = Object.fromEntries(fields.map(field => [field, { value: values[field], ...SIMULATED }]));
  await store.write([{ symbol, facts, fields }]);
}

async function publishCloses({ ctx, exchange }, date) {
  const before = Date.parse(addDays(date, 1));
  const moved = await ctx.db.models.Movement.findAll({ where: { at: { [Op.lt]: new Date(before) } }, raw: true });
  for (const symbol of new Set([FX_SYMBOL, ...moved.map(movement => movement.symbol)])) {
    const [{ ts, ...prices }] = exchange.market.candles(symbol, '1D', { before, limit: 1 });
    await fillGaps(ctx.instruments.stores.prices, symbol, { [sydneyDate(new Date(ts))]: prices });
  }
}

async function publishComponents({ ctx }, years) {
  const distributions = await ctx.db.models.CorporateAction.findAll({ where: { kind: 'distribution' }, raw: true });
  for (const { kind, symbol, date, terms } of distributions) {
    if (domicileOf(ctx.instruments.get(symbol)) !== 'AU') continue;
    if (years.includes(taxTreatmentOf({ kind, ex_date: date }, 'AU').year))
      await fillGaps(ctx.reports.stores.components, symbol, { [date]: simulatedComponents(terms) });
  }
}

/** What publishers would have given for the story's ended years. Later years wait for an operator's import. */
export function story(sandbox) {
  const { start, end } = sandbox.past;
  const years = yearsBetween(yearAt(start), yearAt(end) - 1);
  async function publish() {
    for (const year of years) await publishCloses(sandbox, lastDayOf(year));
    await publishComponents(sandbox, years);
  }
  return [{ at: end, run: publish }];
}
