export const replacing = (key, columns) =>
  `ON CONFLICT (${key}) DO UPDATE SET ${columns.map(column => `"${column}" = excluded."${column}"`).join(', ')}`;
