import { readSpec } from './indicatorSpec.js';

const INPUTS = { price: candle => candle.close, volume: candle => candle.volume };

/**
 * One indicator running over a chart's candles. `library` is trading-signals, and `anchorOf(ts)` names the stretch of
 * time, such as the trading day, at whose start an anchored indicator begins again.
 */
export function createStudy(library, spec, anchorOf = () => 0) {
  const { indicator, values } = readSpec(spec);
  let seen = [];
  let series = indicator.plots.map(() => []);
  let machine;

  function step(candles, index, replace) {
    const candle = candles[index];
    const startsAnew = indicator.isAnchored && index > 0 && anchorOf(candle.ts) !== anchorOf(candles[index - 1].ts);
    if (!machine || (startsAnew && !replace)) machine = indicator.create(library, values);
    const result = machine.update(INPUTS[machine.inputShape]?.(candle) ?? candle, replace);
    // Some averages give a figure before they have seen a whole period.
    return machine.isStable === false ? null : result;
  }

  function store(index, result) {
    indicator.plots.forEach((plot, line) => {
      const value = result === null ? null : plot.read(result, machine);
      series[line][index] = Number.isFinite(value) ? value : null;
    });
  }

  /**
   * Gives one array for each plot, level with `candles`, with null where there is no value. When only the newest
   * candle has changed or more have followed it, just those are worked out.
   */
  function update(candles) {
    const last = seen.length - 1;
    const continues =
      last > 0 && candles.length > last && candles[0] === seen[0] && candles[last - 1] === seen[last - 1];
    if (!continues) {
      series = indicator.plots.map(() => []);
      machine = undefined;
    } else if (candles[last] !== seen[last]) store(last, step(candles, last, true));
    for (let index = series[0].length; index < candles.length; index += 1) store(index, step(candles, index, false));
    seen = candles;
    return series;
  }

  return { spec, indicator, values, update };
}
