// A fact is `{ value, as_of, source }`. An imported one also has `saved_at`, the time at which its file was saved.

/** The imported figures that a share has. */
export const COMPANY_FIGURES = ['market_cap', 'pe_ratio', 'yield_pct', 'franked_pct'];

export const sourceOf = fact => ({
  source: fact.source ?? null,
  as_of: fact.as_of ?? null,
  inferred: Boolean(fact.inferred),
});

/** Each field's value, null where unknown, and in `sources` where each of the others came from. */
export function valuesAndSources(facts, fields = Object.keys(facts)) {
  const described = { sources: {} };
  for (const field of fields) {
    described[field] = facts[field]?.value ?? null;
    if (facts[field]) described.sources[field] = sourceOf(facts[field]);
  }
  return described;
}

const order = (a, b) => Number(a > b) - Number(a < b);

/**
 * Above zero if `a` should replace `b`. Any two different facts have an order, so what is kept never depends on the
 * order of import: imported beats provisional, then the later date (any date beats none), then the later file.
 */
export const compareFacts = (a, b) =>
  order(!a.provisional, !b.provisional) ||
  order(a.as_of ?? '', b.as_of ?? '') ||
  order(a.saved_at ?? 0, b.saved_at ?? 0) ||
  order(a.source, b.source) ||
  order(contentOf(a), contentOf(b));

export const newestFact = (...facts) => facts.filter(Boolean).sort(compareFacts).at(-1);

export const saysTheSame = (a, b) => a.as_of === b.as_of && a.source === b.source && contentOf(a) === contentOf(b);

// The database reorders an object's keys.
const sortedKeys = (_, part) => (part?.constructor === Object ? Object.fromEntries(Object.entries(part).sort()) : part);
const contentOf = ({ value }) => (typeof value === 'object' ? JSON.stringify(value, sortedKeys) : String(value));

/** A guess as a fact, or none if there is no guess. */
export const inferred = value => (value === null ? undefined : { value, inferred: true });

/** A fact worked out from another, which keeps that one's source and date. */
export function derived(fact, read) {
  const value = fact && read(fact.value);
  return value && value.length !== 0 ? { ...fact, value } : undefined;
}
