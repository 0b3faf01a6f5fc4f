import { folded } from '#core/onboarding/fields';
import { identifierDigits } from '#core/onboarding/identifiers';

// Chinese names have no spaces, so each character is a word.
const WORD = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{M}\p{N}]){1,30}/gu;
const wordsOf = text => folded(text).match(WORD) ?? [];

const startsOf = word => [...word].map((_, index, letters) => letters.slice(0, index + 1).join(''));

/**
 * A tsvector of every start of every word. It is made here so that the database's locale does not matter, and holds
 * the starts because the planner misjudges a prefix query and reads the whole queue.
 */
export function searchWordsOf(
  { legal_name: name, entity_name: entity, entity_reg_no: number, trustee_name: trustee, people },
  email,
) {
  const text = [name, entity, number, trustee, email, ...people.map(person => person.legal_name)].join(' ');
  // O'Brien is found by "obrien" and by "brien".
  const words = wordsOf(`${text} ${text.replace(/['’]/g, ' ')}`);
  return [...new Set(words.flatMap(startsOf))].join(' ');
}

/** A tsquery that matches the start of every word typed. */
export function searchQueryOf(typed) {
  const digits = identifierDigits(typed);
  return wordsOf(/^\d+$/.test(digits) ? digits : typed).join(' & ');
}
