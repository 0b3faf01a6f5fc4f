const namesIn = list => list.match(/\w+/g) ?? [];

/**
 * For long listings: a page of rows comes as one JSON array for each column. The database writes that, and a thread
 * hands it to another, several times faster than the rows themselves. Each option names columns, separated by spaces:
 * `exact` ones are decimals and big integers, which stay text, and `instants` become Dates.
 */
export function byColumn({ plain = '', exact = '', instants = '' }) {
  const times = namesIn(instants);
  const values = [
    ...namesIn(plain).map(name => [name, `"${name}"`]),
    ...namesIn(exact).map(name => [name, `"${name}"::text`]),
    ...times.map(name => [name, `(date_part('epoch', "${name}") * 1e6::float8)::bigint / 1000`]),
  ];
  const blank = Object.fromEntries(values.map(([name]) => [name, null]));

  return {
    /** The select list that gathers a subquery's rows, in their order, into one. */
    gathered: values.map(([name, value]) => `json_agg(${value})::text AS "${name}"`).join(', '),

    rowsOf(page) {
      const rows = [];
      for (const [name] of values) {
        const isInstant = times.includes(name);
        JSON.parse(page[name] ?? '[]').forEach((value, at) => {
          rows[at] ??= Object.assign({}, blank);
          if (value !== null) rows[at][name] = isInstant ? new Date(value) : value;
        });
      }
      return rows;
    },
  };
}
