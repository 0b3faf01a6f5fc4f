import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../calendar/dates.js';
import { candleTime } from '../market/candles.js';
import { DRAWING_TOOLS } from './drawingTools.js';
import { withQuote } from './liveCandle.js';
import { distanceToShape } from './shapes.js';
import { createTimeline } from './timeline.js';
import { panBy, placeCandles, zoomAt } from './viewport.js';

const days = dates => dates.map(date => ({ ts: Date.parse(`2027-03-${date}`) }));
const WORDS = { price: value => value.toFixed(2), span: count => `${count} candles` };
const at = (index, price) => ({ index, price, ts: index * DAY_MS, x: index * 10, y: 500 - price });
const shapesOf = (id, ...points) => DRAWING_TOOLS.get(id).shapes(points, WORDS, 'note');
const labelsOf = (...drawing) => shapesOf(...drawing).flatMap(shape => shape.text ?? []);

test('a time stays on its candle across a weekend, and when older history arrives', () => {
  const [friday, saturday, monday, thursday] = days(['05', '06', '08', '11']).map(({ ts }) => ts);
  const recent = createTimeline(days(['05', '08', '09']), DAY_MS);
  const longer = createTimeline(days(['03', '04', '05', '08', '09']), DAY_MS);
  expect([friday + 6 * HOUR_MS, saturday, monday, thursday].map(recent.indexAt)).toEqual([0.25, 1, 1, 4]);
  expect(longer.indexAt(recent.timeAt(1))).toBe(3);
  expect(recent.indexAt(recent.timeAt(-7))).toBe(-7);
});

test('zooming keeps the candle under the pointer, and panning stops with candles in view', () => {
  const room = { width: 800, count: 1000 };
  const viewport = { spacing: 8, back: 100 };
  const under = view => placeCandles(view, room).positionAt(300);
  expect(under(zoomAt(viewport, 2.5, 300, room))).toBeCloseTo(under(viewport), 9);
  expect(placeCandles(panBy(viewport, 1e9, room), room)).toMatchObject({ first: 0, last: 3 });
  expect(placeCandles(panBy(viewport, -1e9, room), room).xOf(999)).toBeGreaterThan(0);
});

test("a day's candle follows its own exchange's date", () => {
  const dayOf = (instant, market) => new Date(candleTime(Date.parse(instant), '1D', market)).toISOString().slice(0, 10);
  expect(dayOf('2027-02-28T23:05:00Z', 'ASX')).toBe('2027-03-01');
  expect(dayOf('2027-03-02T03:00:00Z', 'US')).toBe('2027-03-01');
  expect(dayOf('2027-03-01T23:59:00Z', 'CRYPTO')).toBe('2027-03-01');
});

test('quotes extend the newest candle, then start the next, and a stale one changes nothing', () => {
  const chart = { interval: '1m', market: 'US' };
  const quote = (time, last, volume) => ({ ts: `2027-03-02T15:${time}Z`, last, volume });
  const quotes = [
    quote('01:00', '10', 500),
    quote('01:20', '12', 530),
    quote('01:40', '9', 531),
    quote('02:00', '11', 540),
  ];
  const candles = quotes.reduce((built, next, index) => withQuote(built, next, quotes[index - 1], chart), []);
  expect(candles).toMatchObject([
    { open: 10, high: 12, low: 9, close: 9, volume: 31 },
    { open: 11, close: 11, volume: 9 },
  ]);
  expect(withQuote(candles, quotes[0], undefined, chart)).toBe(candles);
});

test('there are at least 18 tools, and each survives points that coincide or line up', () => {
  expect(DRAWING_TOOLS.size).toBeGreaterThanOrEqual(18);
  for (const { id, pointCount } of DRAWING_TOOLS.values()) {
    for (const place of [() => at(3, 0), step => at(3, 100 + step), step => at(step, 100)]) {
      const shapes = shapesOf(id, ...Array.from({ length: pointCount }, (unused, step) => place(step)));
      expect(
        shapes.flatMap(shape => shape.points).every(({ x, y }) => Number.isFinite(x + y)),
        id,
      ).toBe(true);
    }
  }
});

test('tools state their levels and measures', () => {
  expect(labelsOf('fib_retracement', at(0, 100), at(9, 200))).toEqual(
    expect.arrayContaining(['0 (200.00)', '0.618 (138.20)', '1 (100.00)']),
  );
  expect(labelsOf('fib_extension', at(0, 100), at(5, 200), at(9, 150))).toContain('1.618 (311.80)');
  expect(labelsOf('measure', at(2, 200), at(9, 150))).toEqual(['-50.00 (−25.00%) · 7 candles']);
  expect(labelsOf('risk_reward', at(0, 100), at(5, 130), at(5, 90))).toContain('3 : 1');
});

test('a ray can be picked far past its second point, and a trend line cannot', () => {
  const gapTo = id => distanceToShape(at(50, 150), shapesOf(id, at(0, 100), at(1, 101))[0], 0);
  expect(gapTo('ray')).toBeCloseTo(0);
  expect(gapTo('trend_line')).toBeGreaterThan(400);
});
