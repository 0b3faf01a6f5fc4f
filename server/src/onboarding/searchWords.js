import { folded } from '#core/onboarding/fields';
import { identifierDigits } from '#core/onboarding/identifiers';

// Chinese names have no spaces, so each character is a word.
const WORD = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{M}\p{N}]){1,60}/gu;
const wordsOf = text => folded(text).match(WORD) ?? [];

/** A tsvector made here, so that searching does not depend on the database's locale. */
export function searchWordsOf(
  { legal_name: name, entity_name: entity, entity_reg_no: number, trustee_name: trustee, people },
  email,
) {
  const text = [name, entity, number, trustee, email, ...people.map(person => person.legal_name)].join(' ');
  // O'Brien is found by "obrien" and by "brien".
  return wordsOf(`${text} ${text.replace(/['’]/g, ' ')}`).join(' ');
}

/** A tsquery that matches the start of every word typed. */
export function searchQueryOf(typed) {
  const digits = identifierDigits(typed);
  const words = /^\d+$/.test(digits) ? [digits] : wordsOf(typed);
  return words.map(word => `${word}:*`).join(' & ');
}
