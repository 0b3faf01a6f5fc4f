import { optionsOf } from './fields';

/** Gives each of a table's columns the title that its key has under `columns` in a feature's strings. */
export const titled = (t, columns) =>
  columns.map(column => ({ title: column.action ? '' : t(`columns.${column.key}`), ...column }));

export const actionColumn = (key, width, render) => ({ key, width, action: true, render });

/** A ListPage's `filter` among `values`. */
export const filterBy = (name, label, values, labelOf) => ({ name, label, options: optionsOf(values, labelOf) });
