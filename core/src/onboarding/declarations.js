import { isSameAnswer } from './draft.js';
import { folded } from './fields.js';

export const UNSIGNED = { declares_authority: false, declares_us_tax: false, signature: '' };

export const unsigned = details => ({ ...details, ...UNSIGNED });
export const hasSameAnswers = (one, other) => isSameAnswer(unsigned(one), unsigned(other));
export const isSignedBy = (signature, holder) => folded(signature) === folded(holder.legal_name);

/** The declarations vouch for every other answer, so changing one takes them back. */
export const afterEdit = (before, after) =>
  isSameAnswer(before, unsigned(before)) || hasSameAnswers(before, after) ? after : unsigned(after);

/** What the declarations of a holder's accounts take from their identity. */
export const declaredFactsOf = ({ legal_name: name, dob, address }) => [folded(name), dob, address.country];
