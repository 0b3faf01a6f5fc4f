/** Gives each of a table's columns the title that its key has under `columns` in a feature's strings. */
export const titled = (t, columns) =>
  columns.map(column => ({ title: column.action ? '' : t(`columns.${column.key}`), ...column }));
