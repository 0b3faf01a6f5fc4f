import { kindOfName } from '#core/catalogue/holdings';

/** Facts as a publisher stated them on a date. They are provisional, so any imported fact replaces them. */
export const statedBy = (source, as_of, values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([field, value]) => [field, { value, source, as_of, provisional: true }]),
  );

const rowsOf = ([text]) =>
  text
    .trim()
    .split('\n')
    .map(line => line.split('|').map(cell => cell || null));

/** Entries from rows under a heading. An empty cell is unknown, and a row may have an `as_of` of its own. */
export const table = (source, date) => text => {
  const [fields, ...rows] = rowsOf(text);
  return rows.map(cells => {
    const { symbol, as_of, ...values } = Object.fromEntries(cells.map((cell, at) => [fields[at], cell]));
    values.holdings_count &&= Number(values.holdings_count);
    return { symbol, facts: statedBy(source, as_of ?? date ?? null, values) };
  });
};

function partOf(field, cell) {
  const [name, weight_pct, symbol] = cell.split(':');
  return { name, weight_pct, ...(field === 'largest' && { symbol, kind: symbol ? 'share' : kindOfName(name) }) };
}

/** Entries from rows of a fund, a date, then each part as name:percent, with :symbol where its publisher gives one. */
export const lists = (field, source) => text =>
  rowsOf(text).map(([symbol, as_of, ...cells]) => ({
    symbol,
    facts: statedBy(source, as_of, { [field]: cells.map(cell => partOf(field, cell)) }),
  }));
