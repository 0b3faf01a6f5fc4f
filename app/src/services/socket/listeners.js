/** Listeners grouped by a key, such as a symbol or an event's name. */
export function createListeners() {
  const byKey = new Map();
  return {
    add(key, listener) {
      if (!byKey.has(key)) byKey.set(key, new Set());
      const group = byKey.get(key).add(listener);
      return () => {
        if (group.delete(listener) && group.size === 0) byKey.delete(key);
      };
    },
    call(key, payload) {
      for (const listener of [...(byKey.get(key) ?? [])]) listener(payload);
    },
    keys: () => [...byKey.keys()],
  };
}
