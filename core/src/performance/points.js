/** At most `most` indexes of `days`, evenly spread with both ends. A stretch with a gap is shown by that gap. */
function spreadIndexes(days, most) {
  if (days.length <= most) return [...days.keys()];
  const edge = stretch => 1 + Math.floor((stretch * (days.length - 2)) / (most - 2));
  const inner = Array.from({ length: most - 2 }, (_, stretch) => {
    const gap = days.slice(edge(stretch), edge(stretch + 1)).findIndex(day => day.value === null);
    return edge(stretch) + Math.max(gap, 0);
  });
  return [0, ...inner, days.length - 1];
}

/** A chart's points, in cents. Net deposits start from the first known value, so that the space between the lines is the gain. */
export function pointsOf(days, { benchmark, most = Infinity }) {
  let deposited = 0;
  const deposits = days.map(day => (deposited += day.inflow - day.outflow));
  const known = days.findIndex(day => day.value !== null);
  const base = known < 0 ? 0 : days[known].value - deposits[known];
  return spreadIndexes(days, most).map(index => ({
    date: days[index].date,
    value: days[index].value,
    net_deposits: base + deposits[index],
    benchmark: benchmark?.[index].value ?? null,
  }));
}
