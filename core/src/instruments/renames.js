// Holdings are kept under today's symbols, but prices and payments under those of their day.
// `renames` are the `{ symbol, became }` since that day, oldest first.

export const symbolBefore = (renames, current) =>
  renames.reduceRight((name, { symbol, became }) => (became === name ? symbol : name), current);

export const symbolAfter = (renames, former) =>
  renames.reduce((name, { symbol, became }) => (symbol === name ? became : name), former);
