/** Stands in front of a store and keeps what is written in memory, so that a dry run's later files see its earlier ones. */
export function rehearsalOf(store) {
  const written = new Map();
  return {
    async read(symbols) {
      const found = await store.read(symbols);
      for (const symbol of symbols) if (written.has(symbol)) found.set(symbol, written.get(symbol));
      return found;
    },
    write(changes) {
      for (const { symbol, facts } of changes) written.set(symbol, facts);
    },
  };
}
