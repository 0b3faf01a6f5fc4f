import { describe, expect, test } from 'vitest';
import { createCalendar } from '../calendar/calendar.js';
import { parseOptionSymbol } from '../instruments/optionSymbol.js';
import { adjustContract } from './adjustment.js';
import { contractsCovered, exerciseTerms, isInTheMoney, lastCloseOf, windUpTimeOf } from './contracts.js';
import { shareOutCover } from './cover.js';
import { breakEvens, mostLost, payoffAt, payoffCurve } from './payoff.js';
import { modelPrice, volatilityAt } from './volatility.js';

const CALL = parseOptionSymbol('AAPL270319C00200000');
const PUT = parseOptionSymbol('AAPL270319P00200000');
const SHARES = { class: 'share', multiplier: 1, strike: null };

describe('contracts', () => {
  test('the last close follows half days and closures', () => {
    const calendar = createCalendar([{ market: 'US', date: '2027-03-19' }]);
    expect(lastCloseOf(CALL, calendar).toISOString()).toBe('2027-03-18T20:00:00.000Z');
    expect(windUpTimeOf({ expiry: '2027-11-26' }, calendar).toISOString()).toBe('2027-11-26T17:30:00.000Z');
  });

  test('in the money starts at a cent', () => {
    expect(['200.009', '200.01'].map(price => isInTheMoney(CALL, price))).toEqual([false, true]);
    expect(['200', '199.99'].map(price => isInTheMoney(PUT, price))).toEqual([false, true]);
  });

  test('cash covers calls and shares cover puts, in whole contracts', () => {
    const means = { cash: '39999.99', shares: '250.5' };
    expect([CALL, PUT].map(contract => String(contractsCovered(contract, 5, means)))).toEqual(['1', '2']);
    expect(String(contractsCovered(CALL, 5, { cash: '-20000' }))).toBe('0');
  });
});

describe('payoff', () => {
  test('a call breaks even at its strike plus all that it cost', () => {
    const legs = [{ instrument: CALL, qty: '3', cost: '601.63' }];
    expect(breakEvens(legs).map(String)).toEqual(['202.01']);
    expect(String(mostLost(legs))).toBe('601.63');
    expect(String(payoffAt(legs, '210'))).toBe('2398.37');
  });

  test('a straddle breaks even on both sides, and its curve shows both', () => {
    const legs = [CALL, PUT].map(instrument => ({ instrument, qty: '1', cost: '500' }));
    expect(breakEvens(legs).map(String)).toEqual(['190', '210']);
    expect(payoffCurve(legs, '200').map(point => Number(point.y))).toEqual([1200, 0, -1000, -1000, 0, 1200]);
  });

  test('a put puts a floor under shares', () => {
    const shares = { instrument: SHARES, qty: '100', cost: '21000' };
    expect(String(mostLost([shares, { instrument: PUT, qty: '1', cost: '300' }]))).toBe('1300');
  });
});

describe('implied volatility', () => {
  const terms = { strike: 40, spot: 42, years: 0.5, rate: 0.1 };

  test.each(['call', 'put'])('the model agrees with the discounted average payoff of a %s', right => {
    const [volatility, step] = [0.2, 0.001];
    let average = 0;
    for (let z = -8; z < 8; z += step) {
      const price = 42 * Math.exp((0.1 - volatility ** 2 / 2) * 0.5 + volatility * Math.sqrt(0.5) * z);
      average +=
        (Math.max(right === 'call' ? price - 40 : 40 - price, 0) * Math.exp((-z * z) / 2) * step) /
        Math.sqrt(2 * Math.PI);
    }
    expect(modelPrice({ ...terms, right }, volatility)).toBeCloseTo(average * Math.exp(-0.05), 4);
  });

  test.each([0.08, 0.35, 3])('a volatility of %d is found again from its price', volatility => {
    const put = { ...terms, right: 'put' };
    expect(volatilityAt(put, modelPrice(put, volatility))).toBeCloseTo(volatility, 5);
  });

  test('a price that no volatility explains has none', () => {
    const call = { ...terms, right: 'call' };
    expect([volatilityAt(call, 1.5), volatilityAt(call, 43), volatilityAt({ ...call, years: 0 }, 3)]).toEqual([
      null,
      null,
      null,
    ]);
  });
});

describe('adjustments', () => {
  test('a whole-number split divides the strike, to the cent', () => {
    const { contract, factor } = adjustContract(CALL, { ratio: { from: 1, to: 3 } });
    expect([contract.symbol, String(factor)]).toEqual(['AAPL270319C00066670', '3']);
  });

  test('any other split keeps the cost of exercising, however often it happens', () => {
    const once = adjustContract(CALL, { ratio: { from: 2, to: 3 } }).contract;
    const twice = adjustContract(once, { ratio: { from: 1, to: 2 } }).contract;
    expect([once.symbol, twice.symbol]).toEqual(['AAPL1270319C00200000', 'AAPL2270319C00200000']);
    expect(Object.values(exerciseTerms(twice, 2)).map(String)).toEqual(['600', '40000']);
  });

  test('a symbol change keeps the terms', () => {
    expect(adjustContract(PUT, { new_symbol: 'APLE' }).contract.name).toBe('APLE 19 Mar 2027 200 Put');
  });
});

test('scarce cash and shares cover the contracts worth most, and what is left covers any that it can', () => {
  const wants = [
    ['AAPL270319C00200000', '201'],
    ['BHP270319C00050000', '50.5'],
    ['MSFT270319C00400000', '450'],
    ['QQQ270319P00500000', '490'],
    ['QQQ270319P00520000', '490'],
  ].map(([symbol, price]) => ({ contract: parseOptionSymbol(symbol), qty: 2, price }));
  const shared = shareOutCover(wants, { cash: '46000', shares: { QQQ: '350' } });
  expect(shared.map(({ contract, covered }) => `${covered} ${contract.symbol}`)).toEqual([
    '1 MSFT270319C00400000',
    '2 QQQ270319P00520000',
    '1 QQQ270319P00500000',
    '0 AAPL270319C00200000',
    '1 BHP270319C00050000',
  ]);
});
