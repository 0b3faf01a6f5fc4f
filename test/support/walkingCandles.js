const MINUTE_MS = 60_000;
const END = Date.UTC(2027, 0, 6);

/** The same believable one-minute candles on every run. */
export function walkingCandles(count) {
  let seed = 20270106;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  let close = 100;
  return Array.from({ length: count }, (unused, index) => {
    const open = close;
    close = open * (1 + (random() - 0.5) * 0.01);
    return {
      ts: END - (count - index) * MINUTE_MS,
      open,
      high: Math.max(open, close) * (1 + random() * 0.003),
      low: Math.min(open, close) * (1 - random() * 0.003),
      close,
      volume: Math.round(1000 + random() * 9000),
    };
  });
}
