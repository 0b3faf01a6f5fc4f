import { z } from 'zod';
import { isEntity } from './kinds.js';

const EVERY_ENTITY = ['people_identified', 'authority', 'screening'];

export const CHECKLISTS = {
  identity: ['id_current', 'name_matches', 'dob_matches', 'address_checked', 'screening'],
  name: ['id_current', 'name_matches', 'dob_matches', 'names_linked', 'screening'],
  smsf: ['fund_lookup', 'deed_matches', 'members_are_officers', ...EVERY_ENTITY],
  trust: ['abn_lookup', 'deed_matches', 'parties_match', ...EVERY_ENTITY],
  company: ['extract_matches', 'directors_match', 'owners_match', ...EVERY_ENTITY],
};

const ENTITY_CHANGE = ['change_shown', 'register_matches', 'leavers_shown', ...EVERY_ENTITY];

/** What a reviewer confirms before approving a case. The log records these names. */
export const checklistOf = ({ kind, amends_id: amendsId }) =>
  amendsId && isEntity(kind) ? ENTITY_CHANGE : (CHECKLISTS[kind] ?? []);

export const reviewNoteSchema = z.object({
  note: z
    .string('Tell the customer why')
    .trim()
    .min(1, 'Tell the customer why')
    .max(1000, 'Use at most 1,000 characters'),
});
