import { expect, it } from 'vitest';
import { migrate } from '../../../server/src/platform/db/migrate.js';
import { useActionsDesk } from './desk.js';

const desk = useActionsDesk(['OLD.AX']);

it('makes a history of the actions that release 1.0.0 stored, through a split and a new symbol', async () => {
  await desk.trade(await desk.investor(), 'OLD.AX', 10, '100');
  await desk.goTo('2027-03-09T01:00Z');
  await desk.operate('dividend', { symbol: 'OLD.AX', amount: '2', ex_date: '2027-03-05', pay_date: '2027-03-08' });
  await desk.operate('split', { symbol: 'OLD.AX', to: '4', from: '1' });
  await desk.goTo('2027-03-10T01:00Z');
  await desk.operate('change-symbol', { symbol: 'OLD.AX', new_symbol: 'NEW.AX' });

  const { db, dividends } = desk.ctx();
  await db.query("DROP TABLE dividends, unit_changes; DELETE FROM migrations WHERE name LIKE '410-%'");
  await migrate(db);
  const history = (await dividends.history(['NEW.AX'])).get('NEW.AX');
  expect(history.map(({ ex_date, pay_date, amount }) => [ex_date, pay_date, Number(amount)])).toEqual([
    ['2027-03-05', '2027-03-08', 0.5],
  ]);
});
