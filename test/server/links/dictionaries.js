import { loadDictionary } from '../../../server/src/platform/fix/dictionary.js';
import { createParser } from '../../../server/src/platform/fix/parser.js';
import { publicData } from '../../support/publicData.js';

const loaded = {};

/** Finds a message's first problem under QuickFIX's dictionary for a link's version. */
export const validatorOf = ({ beginString }) =>
  (loaded[beginString] ??= loadDictionary(publicData('fix', `${beginString.replaceAll('.', '')}.xml`)));

export function messageOf(bytes) {
  let parsed;
  createParser({ onMessage: message => (parsed = message) }).push(bytes);
  return parsed;
}
