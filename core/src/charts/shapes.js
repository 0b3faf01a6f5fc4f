// The three primitives that every drawing is made of. Points are `{ x, y }` in pixels.

export const line = (from, to, isGuide = false) => ({ kind: 'line', points: [from, to], isGuide });
export const area = (points, tone) => ({ kind: 'area', points, tone });
export const label = (at, text, align = 'start') => ({ kind: 'label', points: [at], text, align });

export const point = (x, y) => ({ x, y });
export const moved = (from, dx, dy) => point(from.x + dx, from.y + dy);
export const distance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);
export const along = (a, b, share) => moved(a, (b.x - a.x) * share, (b.y - a.y) * share);
export const middle = (a, b) => along(a, b, 0.5);

const SCREEN_SPAN = 8000;

/** The point past `to` at which a line from `from` has left any screen. */
const beyond = (from, to) => along(from, to, 1 + (SCREEN_SPAN + Math.hypot(to.x, to.y)) / (distance(from, to) || 1));

export const ray = (from, through, isGuide) => line(from, beyond(from, through), isGuide);
export const endless = (a, b, isGuide) => line(beyond(b, a), beyond(a, b), isGuide);
export const joined = points => points.slice(1).map((to, index) => line(points[index], to));
export const outlined = points => [area(points), ...joined([...points, points[0]])];
export const corners = (a, b) => [a, point(b.x, a.y), b, point(a.x, b.y)];

export function arrow(from, to) {
  const angle = Math.atan2(from.y - to.y, from.x - to.x);
  const barb = turn => line(to, moved(to, 10 * Math.cos(angle + turn), 10 * Math.sin(angle + turn)));
  return [line(from, to), barb(0.45), barb(-0.45)];
}

function distanceToSegment(at, [a, b]) {
  const share = ((at.x - a.x) * (b.x - a.x) + (at.y - a.y) * (b.y - a.y)) / (distance(a, b) ** 2 || 1);
  return distance(at, along(a, b, Math.min(1, Math.max(0, share))));
}

function isInside(at, points) {
  const crossings = points.filter((a, index) => {
    const b = points[(index + 1) % points.length];
    return a.y > at.y !== b.y > at.y && at.x < a.x + ((b.x - a.x) * (at.y - a.y)) / (b.y - a.y);
  });
  return crossings.length % 2 === 1;
}

export const CHARACTER_WIDTH = 6.6;
const SHARE_BEFORE_ANCHOR = { start: 0, middle: 0.5, end: 1 };

/** How far `at` is from a shape. The inside of an area counts as `insideCosts`, so that lines across it win. */
export function distanceToShape(at, shape, insideCosts) {
  if (shape.kind === 'line') return distanceToSegment(at, shape.points);
  if (shape.kind === 'area') return isInside(at, shape.points) ? insideCosts : Infinity;
  const width = shape.text.length * CHARACTER_WIDTH;
  const start = moved(shape.points[0], -width * SHARE_BEFORE_ANCHOR[shape.align], -4);
  return distanceToSegment(at, [start, moved(start, width, 0)]);
}
