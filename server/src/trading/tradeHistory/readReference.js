import { Op } from 'sequelize';
import { sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';

/** What Brolga knows that bears on a history. Only imported rates count: its own are no evidence of another firm's trade. */
export async function readReference({ db, clock, instruments }) {
  const { CorporateAction, DailyPrice, UnitChange } = db.models;
  const rates = await DailyPrice.findAll({ attributes: ['date', 'close'], where: { symbol: FX_SYMBOL }, raw: true });
  const actions = await CorporateAction.scope('standing').findAll({
    attributes: ['kind', 'symbol', 'date', 'terms'],
    where: { kind: { [Op.notIn]: ['dividend', 'distribution', 'split', 'delisting'] } },
    order: ['date', 'seq'],
    raw: true,
  });
  const isRename = action => action.kind === 'symbol_change';
  return {
    today: sydneyDate(clock.now()),
    listed: new Set(instruments.all().flatMap(each => (each.class === 'option' ? [] : each.symbol))),
    rates: new Map(rates.map(({ date, close }) => [date, close])),
    splits: await UnitChange.findAll({ attributes: ['symbol', 'date', 'ratio'], raw: true }),
    renames: actions.filter(isRename).map(({ symbol, date, terms }) => ({ symbol, date, became: terms.new_symbol })),
    otherActions: actions.filter(action => !isRename(action)),
  };
}
