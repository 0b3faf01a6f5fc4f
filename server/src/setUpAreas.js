/** The names in an area's `ctx`: those that every area has, its own, and what it declares. */
export const namesFor = ({ name, needs }) => ['settings', 'clock', 'log', 'hooks', name, ...needs];

/** The models that an area may use: its own, and those of the areas that it needs. */
export const modelsFor = (area, areas) =>
  areas.filter(({ name }) => namesFor(area).includes(name)).flatMap(({ models = {} }) => Object.keys(models));

const pick = (from, names) => Object.fromEntries(names.map(name => [name, from[name]]));

/** An area may need only what comes before it, which rules out a cycle. */
function checkNeeds(areas, given) {
  const names = [...Object.keys(given), ...areas.map(area => area.name)];
  for (const { name, needs } of areas) {
    for (const need of needs) {
      if (!names.includes(need)) throw new Error(`${name} needs ${need}, which is unknown`);
      if (names.indexOf(need) >= names.indexOf(name))
        throw new Error(`${name} needs ${need}, which does not come before it. A hook breaks such a cycle.`);
    }
  }
}

/** Gives what was `given`, with each area's service under its name. */
export async function setUpAreas(areas, given) {
  checkNeeds(areas, given);
  const server = { ...given };
  for (const area of areas) {
    const ctx = pick(server, namesFor(area));
    ctx.db &&= Object.create(server.db, { models: { value: pick(server.db.models, modelsFor(area, areas)) } });
    server[area.name] = ctx[area.name] = await area.setup(ctx);
    for (const operation of area.operations ?? []) server.operations.add(operation, ctx);
  }
  return server;
}
