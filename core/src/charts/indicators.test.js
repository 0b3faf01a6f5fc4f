import fs from 'node:fs';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import * as library from 'trading-signals';
import { describe, expect, test } from 'vitest';
import { hasPublicData, publicData } from '../../../test/support/publicData.js';
import { walkingCandles } from '../../../test/support/walkingCandles.js';
import { readSpec, settingProblems, writeSpec } from './indicatorSpec.js';
import { INDICATORS } from './indicatorTable.js';
import { createStudy } from './study.js';

const IDS = [...INDICATORS.keys()];
const everyFifty = ts => Math.floor(ts / (50 * 60_000));
const calculate = (spec, candles) => createStudy(library, spec, everyFifty).update(candles);

const flatCandle = ({ ts }, volume) => ({ ts, open: 100, high: 100, low: 100, close: 100, volume });
const MARKETS = {
  busy: walkingCandles(140),
  'stop-and-go': walkingCandles(140).map((candle, index) => (index % 70 < 45 ? flatCandle(candle, 0) : candle)),
};

/** The largest gap between two series, as a share of the second's largest value. A value that only one has is Infinity. */
function gap(actual, expected) {
  const scale = Math.max(...expected.map(Math.abs)) || 1;
  const gapAt = (value, index) =>
    (value === null) === (actual[index] === null) ? Math.abs(actual[index] - value) / scale : Infinity;
  return Math.max(...expected.map(gapAt));
}

test('there are at least 62 indicators, and no two draw the same lines', () => {
  const candles = walkingCandles(300);
  const drawn = IDS.map(id => calculate(id, candles).map(line => line.slice(-20)));
  expect(IDS.filter((id, index) => drawn[index].flat().includes(null))).toEqual([]);
  expect(
    new Set(
      drawn.map(lines =>
        lines
          .flat()
          .map(value => value.toPrecision(8))
          .join(),
      ),
    ).size,
  ).toBe(IDS.length);
  expect(IDS.length).toBeGreaterThanOrEqual(62);
});

describe.each(IDS)('%s', id => {
  const indicator = INDICATORS.get(id);

  test('gives only numbers and gaps on flat, untraded or short data, at any settings', () => {
    const flat = volume => MARKETS.busy.map(candle => flatCandle(candle, volume));
    const samples = [flat(100), flat(0), ...[0, 1, 2, 5].map(count => walkingCandles(count))];
    const anySettings = fc
      .tuple(...indicator.settings.map(({ least, initial, most }) => fc.constantFrom(least, initial, most)))
      .filter(values => !settingProblems(indicator, values).some(Boolean));
    const property = fc.property(anySettings, values =>
      samples.every(candles =>
        calculate(writeSpec(indicator, values), candles).every(
          line => line.length === candles.length && line.every(value => value === null || Number.isFinite(value)),
        ),
      ),
    );
    fc.assert(property, { seed: 9, numRuns: 6 });
  });

  test.each(Object.keys(MARKETS))('updated tick by tick in a %s market, equals a full recalculation', kind => {
    const study = createStudy(library, id, everyFifty);
    const candles = MARKETS[kind];
    let live;
    for (const [index, candle] of candles.entries()) {
      const { open, high, volume } = candle;
      const opening = { ...candle, high: open, low: open, close: open, volume: 0 };
      const rising = { ...opening, high, close: high, volume: volume / 2 };
      for (const stage of [opening, rising, candle]) live = study.update([...candles.slice(0, index), stage]);
    }
    calculate(id, candles).forEach((line, index) => expect(gap(live[index], line)).toBeLessThan(1e-9));
  });
});

describe.skipIf(!hasPublicData)('against TA-Lib, after warm-up', () => {
  const WARM_UP = 300;
  const rows = hasPublicData ? parse(fs.readFileSync(publicData('indicators.csv')), { columns: true, cast: true }) : [];
  const candles = rows.map(({ date, open, high, low, close, volume }) => ({
    ts: Date.parse(date),
    open,
    high,
    low,
    close,
    volume,
  }));
  const column = name => rows.map(row => row[name]);
  const expectClose = (line, expected) => expect(gap(line.slice(WARM_UP), expected.slice(WARM_UP))).toBeLessThan(1e-6);

  test.each([
    ...['SMA', 'EMA', 'WMA', 'DEMA', 'TEMA', 'TRIMA', 'KAMA', 'STDDEV'].map(id => [`${id}(20)`, [`${id}_20`]]),
    ...['RSI', 'MOM', 'ROC', 'ATR', 'NATR', 'ADX', 'ADXR', 'CCI', 'WILLR', 'MFI'].map(id => [
      `${id}(14)`,
      [`${id}_14`],
    ]),
    ['LINREG(20)', ['LINEARREG_20']],
    ['DMI(14)', ['PLUS_DI_14', 'MINUS_DI_14', 'DX_14']],
    ['MACD(12,26,9)', ['MACD_12_26_9', 'MACD_signal', 'MACD_histogram']],
    ['BB(20,2)', ['BBANDS_20_2_upper', 'SMA_20', 'BBANDS_20_2_lower']],
    ['STOCH(14,3,3)', ['STOCH_14_3_3_k', 'STOCH_14_3_3_d']],
    ['AROON(14)', ['AROON_14_up', 'AROON_14_down']],
    ['AD', ['AD']],
    ['ADOSC(3,10)', ['ADOSC_3_10']],
    ['SAR(0.02,0.2)', ['SAR_0.02_0.2']],
    ['UO(7,14,28)', ['ULTOSC_7_14_28']],
    ['BOP', ['BOP']],
  ])('%s agrees', (spec, names) => {
    const lines = calculate(spec, candles);
    names.forEach((name, index) => expectClose(lines[index], column(name)));
  });

  test('OBV starts from zero, where TA-Lib starts from the first volume', () => {
    expectClose(
      calculate('OBV', candles)[0],
      column('OBV').map(total => total - candles[0].volume),
    );
  });

  test('TRIX divides the change by the newer average, where TA-Lib divides by the older', () => {
    expectClose(
      calculate('TRIX(14)', candles)[0],
      column('TRIX_14').map(pct => pct / (1 + pct / 100)),
    );
  });

  test("CMO uses Chande's plain sums, where TA-Lib smooths them", () => {
    const moves = candles.map((candle, index) => candle.close - candles[index - 1]?.close);
    const total = values => values.reduce((sum, value) => sum + value, 0);
    const recent = moves.map((move, index) => moves.slice(Math.max(0, index - 13), index + 1));
    expectClose(
      calculate('CMO(14)', candles)[0],
      recent.map(window => (100 * total(window)) / total(window.map(Math.abs))),
    );
  });
});

test('VWAP begins again with each anchor', () => {
  const candles = walkingCandles(120);
  const index = candles.findIndex((candle, at) => at > 0 && everyFifty(candle.ts) !== everyFifty(candles[at - 1].ts));
  const { high, low, close } = candles[index];
  expect(calculate('VWAP', candles)[0][index]).toBeCloseTo((high + low + close) / 3, 9);
});

test.each([
  ['NOPE(3)', 'is not an indicator'],
  ['SMA(1)', 'Enter a whole number from 2 to 400'],
  ['SMA(2.5)', 'Enter a whole number'],
  ['SMA(5,5)', 'takes the form "SMA(20)"'],
  ['MACD(26,12,9)', 'longer than the fast period'],
])('%s is refused', (spec, message) => expect(readSpec(spec).problem).toContain(message));
