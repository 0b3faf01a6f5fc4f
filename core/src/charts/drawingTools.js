import { formatDecimal, formatPercent, formatSigned } from '../format.js';
import {
  along,
  area,
  arrow,
  corners,
  endless,
  joined,
  label,
  line,
  middle,
  moved,
  outlined,
  point,
  ray,
} from './shapes.js';

const RETRACEMENTS = [0, 0.236, 0.382, 0.5, 0.618, 0.786, 1];
const EXTENSIONS = [0, 0.382, 0.618, 1, 1.618, 2.618];
const TIME_ZONES = [0, 1, 2, 3, 5, 8, 13, 21, 34];
const GANN_SLOPES = [1 / 8, 1 / 4, 1 / 3, 1 / 2, 1, 2, 3, 4, 8];
const ELLIPSE_SIDES = 64;

const above = at => moved(at, 0, -5);
const level = at => endless(at, moved(at, 1, 0));
const upright = (at, isGuide) => endless(at, moved(at, 0, 1), isGuide);

/** The line a–b, slid up or down by `share` of the way to `c`. */
function parallel(a, b, c, share) {
  const gap = (c.y - along(a, b, (c.x - a.x) / (b.x - a.x || 1)).y) * share;
  return [moved(a, 0, gap), moved(b, 0, gap)];
}

/** Levels at shares of the move a–b, measured from `base`. */
const fibonacciLevels = (shares, [a, b], base, [left, right], words) =>
  shares.flatMap(share => {
    const start = point(Math.min(left, right), base.y + (b.y - a.y) * share);
    const price = words.price(base.price + (b.price - a.price) * share);
    return [line(start, point(Math.max(left, right), start.y)), label(above(start), `${share} (${price})`)];
  });

function ellipse([a, b]) {
  const centre = middle(a, b);
  const at = turn => moved(centre, (b.x - centre.x) * Math.cos(turn), (b.y - centre.y) * Math.sin(turn));
  return outlined(Array.from({ length: ELLIPSE_SIDES }, (unused, side) => at((2 * Math.PI * side) / ELLIPSE_SIDES)));
}

function channel([a, b, c]) {
  const [d, e] = parallel(a, b, c, 1);
  return [area([a, b, e, d]), line(a, b), line(d, e), line(...parallel(a, b, c, 0.5), true)];
}

function pitchfork([handle, b, c]) {
  const centre = middle(b, c);
  const tine = from => ray(from, moved(from, centre.x - handle.x, centre.y - handle.y));
  return [ray(handle, centre), line(b, c, true), tine(b), tine(c)];
}

function priceMove(a, b, words) {
  const change = formatSigned(b.price - a.price, words.price);
  return a.price > 0 ? `${change} (${formatSigned((b.price / a.price - 1) * 100, formatPercent)})` : change;
}

const timeMove = (a, b, words) => words.span(Math.round(Math.abs(b.index - a.index)), Math.abs(b.ts - a.ts));

const measured = (a, b, [from, to], text) => [
  area(corners(a, b)),
  ...arrow(from, to),
  label(above(point(middle(a, b).x, Math.min(a.y, b.y))), text, 'middle'),
];

function riskAndReward([entry, target, stop], words) {
  const centre = middle(entry, target).x;
  const zone = (end, tone) => [
    area(corners(entry, point(target.x, end.y)), tone),
    label(point(centre, end.y + (end.y > entry.y ? 13 : -5)), priceMove(entry, end, words), 'middle'),
  ];
  const ratio = Math.abs((target.price - entry.price) / (stop.price - entry.price));
  const summary = Number.isFinite(ratio) ? `${formatDecimal(ratio, 0, 2)} : 1` : '';
  return [
    ...zone(target, 'gain'),
    ...zone(stop, 'loss'),
    line(entry, point(target.x, entry.y)),
    label(above(point(centre, entry.y)), summary, 'middle'),
  ];
}

// Each row is an id, how many points the user places, and the shapes that those points make.
// A point has `x` and `y` in pixels, and its `price`, `ts` and candle `index`. `words` writes prices and spans.
// prettier-ignore
const GROUPS = {
  lines: [
    ['trend_line', 2, ([a, b]) => [line(a, b)]],
    ['ray', 2, ([a, b]) => [ray(a, b)]],
    ['extended_line', 2, ([a, b]) => [endless(a, b)]],
    ['arrow', 2, ([a, b]) => arrow(a, b)],
    ['horizontal_line', 1, ([a], words) => [level(a), label(above(point(4, a.y)), words.price(a.price))]],
    ['horizontal_ray', 1, ([a], words) => [ray(a, moved(a, 1, 0)), label(above(a), words.price(a.price))]],
    ['vertical_line', 1, ([a]) => [upright(a)]],
    ['cross_line', 1, ([a]) => [level(a), upright(a)]],
  ],
  channels: [
    ['parallel_channel', 3, channel],
    ['pitchfork', 3, pitchfork],
    ['gann_fan', 2, ([a, b]) => GANN_SLOPES.map(slope => ray(a, point(b.x, along(a, b, slope).y), slope !== 1))],
    ['abcd_pattern', 4, points => [...joined(points), ...points.map((at, index) => label(moved(at, 0, -9), 'ABCD'[index], 'middle'))]],
  ],
  fibonacci: [
    ['fib_retracement', 2, ([a, b], words) => [line(a, b, true), ...fibonacciLevels(RETRACEMENTS, [b, a], b, [a.x, b.x], words)]],
    ['fib_extension', 3, ([a, b, c], words) => [line(a, b, true), line(b, c, true), ...fibonacciLevels(EXTENSIONS, [a, b], c, [c.x, 2 * c.x - a.x], words)]],
    ['fib_fan', 2, ([a, b]) => [0, 0.382, 0.5, 0.618].map(share => ray(a, point(b.x, along(b, a, share).y), share === 0))],
    ['fib_time_zones', 2, ([a, b]) => TIME_ZONES.flatMap(count => [upright(along(a, b, count), count > 1), label(point(along(a, b, count).x + 4, a.y), String(count))])],
  ],
  shapes: [
    ['rectangle', 2, ([a, b]) => outlined(corners(a, b))],
    ['ellipse', 2, ellipse],
    ['triangle', 3, outlined],
    ['text', 1, ([a], words, text = '') => [label(moved(a, 8, 4), text)]],
  ],
  measures: [
    ['price_range', 2, ([a, b], words) => measured(a, b, [a, b].map(end => point(middle(a, b).x, end.y)), priceMove(a, b, words))],
    ['date_range', 2, ([a, b], words) => measured(a, b, [a, b].map(end => point(end.x, middle(a, b).y)), timeMove(a, b, words))],
    ['measure', 2, ([a, b], words) => measured(a, b, [a, b], `${priceMove(a, b, words)} · ${timeMove(a, b, words)}`)],
    ['risk_reward', 3, riskAndReward],
  ],
};

export const TOOL_GROUPS = Object.keys(GROUPS);

export const DRAWING_TOOLS = new Map(
  Object.entries(GROUPS).flatMap(([group, rows]) =>
    rows.map(([id, pointCount, shapes]) => [id, { id, group, pointCount, shapes }]),
  ),
);
