import { expect, it } from 'vitest';
import { audit } from '../../../server/src/office/system/audit.js';
import { useActionsDesk } from './desk.js';

const desk = useActionsDesk(['OLD.AX']);

it('audits as sound a dividend on units that were all sold before their symbol changed', async () => {
  await desk.goTo('2027-06-01T11:00+10:00');
  const account = await desk.investor();
  await desk.trade(account, 'OLD.AX', 10, '5');
  await desk.goTo('2027-06-02T11:00+10:00');
  await desk.operate('dividend', { symbol: 'OLD.AX', amount: '0.1', ex_date: '2027-06-02', franked_pct: '100' });
  await desk.trade(account, 'OLD.AX', -10, '5');
  await desk.goTo('2027-06-03T11:00+10:00');
  await desk.operate('change-symbol', { symbol: 'OLD.AX', new_symbol: 'NEW.AX' });

  expect(await desk.cash(account, 'AUD')).toBe('10001.00');
  expect((await audit(desk.ctx())).problems).toEqual([]);
});
