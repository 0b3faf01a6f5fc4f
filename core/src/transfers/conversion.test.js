import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DEFAULT_RATES } from '../fees/rates.js';
import { dec } from '../money.js';
import { priceConversion, standsAt, sweepsDust } from './conversion.js';

const priced = (wanted, rates = DEFAULT_RATES) => ({ ...wanted, ...priceConversion(wanted, '0.65', rates) });

it.each([
  ['1000', 'AUD', false, '5.00', '646.75'],
  ['100.01', 'AUD', false, '0.51', '64.67'],
  ['0.80', 'AUD', false, '0.01', '0.51'],
  ['0.02', 'USD', false, '0.01', '0.01'],
  ['0.80', 'AUD', true, '0.00', '0.52'],
  ['0.01', 'AUD', true, '0.00', '0.00'],
])('prices %s %s (the last cents: %s) at a fee of %s, for %s', (amount, currency, isSweep, ...expected) => {
  const { fee, to_amount: received } = priced({ amount, currency, isSweep });
  expect([fee.toFixed(2), received.toFixed(2)]).toEqual(expected);
});

it.each(['0.01', '0.02'])('refuses AUD %s, which would give nothing', amount => {
  expect(() => priced({ amount, currency: 'AUD' })).toThrow('too little');
});

it('waives the fee only for everything, under 1.00, with nothing on hold', () => {
  const isFree = (everything, amount, held) => sweepsDust({ everything, amount }, { held });
  expect([isFree(true, '0.99', 0), isFree(true, '1', 0), isFree(false, '0.99', 0), isFree(true, '0.99', 50)]).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('holds a rate while the live one is within 0.25% of it', () => {
  const conversion = priced({ amount: '1000', currency: 'AUD' });
  const liveRates = ['0.648374', '0.648375', '0.651625', '0.651626'];
  expect(liveRates.map(live => standsAt(live, conversion))).toEqual([false, true, true, false]);
});

it('never gains by going out at a held rate and back at the live one, whatever the fee', () => {
  const roundTrip = fc.property(
    fc.integer({ min: 10, max: 1e9 }),
    fc.constantFrom('AUD', 'USD'),
    fc.integer({ min: 648_000, max: 652_000 }),
    fc.constantFrom('0', '0.05', '0.50'),
    (cents, currency, millionths, feePct) => {
      const [amount, live, rates] = [dec(cents).div(100), dec(millionths).div(1e6), { fx_pct: feePct }];
      const out = priced({ amount, currency }, rates);
      fc.pre(standsAt(live, out));
      return priceConversion({ amount: out.to_amount, currency: out.to_currency }, live, rates).to_amount.lte(amount);
    },
  );
  fc.assert(roundTrip, { seed: 1, numRuns: 1000 });
});
