import { INDICATORS } from './indicatorTable.js';

const SPEC = /^([A-Z0-9]+)(?:\(([\d., ]*)\))?$/;

/** A layout names each indicator with its settings, as in "MACD(12,26,9)". */
export const writeSpec = (indicator, values = indicator.settings.map(setting => setting.initial)) =>
  values.length > 0 ? `${indicator.id}(${values.join(',')})` : indicator.id;

/** What is wrong with each of an indicator's settings, in order: a message, or undefined. */
export function settingProblems(indicator, values) {
  return indicator.settings.map(({ name, least, most, isWhole }, index) => {
    const value = values[index];
    if (!(value >= least && value <= most) || (isWhole && !Number.isInteger(value))) {
      return `Enter a ${isWhole ? 'whole ' : ''}number from ${least} to ${most}`;
    }
    const isOutOfOrder = (name === 'medium' || name === 'slow') && value <= values[index - 1];
    return isOutOfOrder ? `Make it longer than the ${indicator.settings[index - 1].name} period` : undefined;
  });
}

/** Gives `{ indicator, values }`, or `{ problem }`. An id alone means its usual settings. */
export function readSpec(spec) {
  const [, id, list] = SPEC.exec(spec.trim().toUpperCase()) ?? [];
  const indicator = INDICATORS.get(id);
  if (!indicator) return { problem: 'is not an indicator, such as "SMA(20)"' };
  const values = list ? list.split(',').map(Number) : indicator.settings.map(setting => setting.initial);
  if (values.length !== indicator.settings.length) return { problem: `takes the form "${writeSpec(indicator)}"` };
  const problem = settingProblems(indicator, values).find(Boolean);
  return problem ? { problem } : { indicator, values };
}
