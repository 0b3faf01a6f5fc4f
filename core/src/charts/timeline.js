/**
 * Converts between times and fractional candle positions. Closed hours take up no room, so a drawing anchored to a
 * time stays on its candle at every interval, and when older history arrives.
 */
export function createTimeline(candles, intervalMs) {
  const last = candles.length - 1;
  // Before the loaded history, closed hours can only be allowed for on average.
  const earlierMs = last > 0 ? (candles[last].ts - candles[0].ts) / last : intervalMs;

  function candleAtOrBefore(ts) {
    let [low, high] = [0, last];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (candles[middle].ts <= ts) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  return {
    indexAt(ts) {
      if (ts < candles[0].ts) return (ts - candles[0].ts) / earlierMs;
      const index = candleAtOrBefore(ts);
      const past = (ts - candles[index].ts) / intervalMs;
      return index + (index === last ? past : Math.min(past, 1));
    },
    timeAt(position) {
      if (position < 0) return Math.round(candles[0].ts + position * earlierMs);
      const index = Math.min(Math.floor(position), last);
      return Math.round(candles[index].ts + (position - index) * intervalMs);
    },
  };
}
