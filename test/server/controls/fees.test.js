import { expect, it, onTestFinished } from 'vitest';
import { buildFeeTable } from '#core/fees/rates';
import { keepPastFees } from '../../../server/src/market/controls/feeFile.js';
import { openBareServer } from '../../support/bareServer.js';

it('refuses a fee table that has lost a past entry, but lets a future one go', async () => {
  const { ctx, close } = await openBareServer({ instruments: [] });
  onTestFinished(close);
  const startWith = (...dates) => keepPastFees(ctx, buildFeeTable(dates.map(from => ({ from, fx_pct: '0.45' }))));

  await startWith('2027-01-01', '2027-07-01');
  await startWith('2027-01-01');
  await expect(startWith('2027-07-01')).rejects.toThrow('has lost its entry from 2027-01-01');
  await expect(ctx.hooks.start()).rejects.toMatchObject({ code: 'invalid_settings' });
});
