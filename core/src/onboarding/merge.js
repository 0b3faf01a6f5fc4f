import { hasSameAnswers, UNSIGNED, unsigned } from './declarations.js';
import { isSameAnswer, MAX_PEOPLE } from './draft.js';

// Answers that only make sense together are taken from one copy.
const TOGETHER = [
  ['entity_name', 'entity_reg_no'],
  ['trustee_kind', 'trustee_name', 'trustee_acn'],
  ['tax_status', 'tfn'],
  ['id_type', 'document', 'document_back'],
];

const pick = (details, fields) => Object.fromEntries(fields.map(field => [field, details[field]]));
const without = (people, others) => people.filter(person => !others.some(other => isSameAnswer(person, other)));

function changedOne(base, mine, theirs) {
  if (isSameAnswer(theirs, base) || isSameAnswer(theirs, mine)) return mine;
  return isSameAnswer(mine, base) ? theirs : undefined;
}

/** People have no ids, so an edit counts as a removal and an addition. Undefined if both copies touched one person. */
function everyoneListed({ people: base }, { people: mine }, { people: theirs }) {
  if (without(without(base, mine), theirs).length > 0) return undefined;
  const people = [...without(mine, without(base, theirs)), ...without(theirs, [...base, ...mine])];
  return people.length <= MAX_PEOPLE ? { people } : undefined;
}

/** Declarations survive only from a copy that holds exactly the merged answers. */
function declarationsFor(merged, base, mine, theirs) {
  const fields = Object.keys(UNSIGNED);
  const copies = isSameAnswer(pick(mine, fields), pick(base, fields)) ? [theirs, mine] : [mine, theirs];
  return pick(copies.find(copy => hasSameAnswers(copy, merged)) ?? UNSIGNED, fields);
}

/**
 * Joins two copies of a draft that both began as `base`. Answers that both changed are `clashes`, each
 * `{ name, mine, theirs }`, until `choices[name]` is 'mine' or 'theirs'.
 */
export function mergeDrafts(base, mine, theirs, choices = {}) {
  const grouped = [...TOGETHER.flat(), ...Object.keys(UNSIGNED)];
  const alone = Object.keys(base).filter(field => !grouped.includes(field));
  const merged = unsigned(mine);
  const clashes = [];
  for (const fields of [...alone.map(field => [field]), ...TOGETHER]) {
    const [name] = fields;
    const sides = { mine: pick(mine, fields), theirs: pick(theirs, fields) };
    const settled =
      changedOne(pick(base, fields), sides.mine, sides.theirs) ??
      sides[choices[name]] ??
      (name === 'people' && everyoneListed(base, mine, theirs));
    if (settled) Object.assign(merged, settled);
    else clashes.push({ name, ...sides });
  }
  return { merged: { ...merged, ...declarationsFor(merged, base, mine, theirs) }, clashes };
}
