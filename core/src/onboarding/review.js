import { z } from 'zod';

const EVERY_ENTITY = ['people_identified', 'authority', 'screening'];

/** What a reviewer confirms before approving each kind of case. The log records these names. */
export const CHECKLISTS = {
  identity: ['id_current', 'name_matches', 'dob_matches', 'address_checked', 'screening'],
  smsf: ['fund_lookup', 'deed_matches', 'members_are_officers', ...EVERY_ENTITY],
  trust: ['abn_lookup', 'deed_matches', 'parties_match', ...EVERY_ENTITY],
  company: ['extract_matches', 'directors_match', 'owners_match', ...EVERY_ENTITY],
};

export const reviewNoteSchema = z.object({
  note: z
    .string('Tell the customer why')
    .trim()
    .min(1, 'Tell the customer why')
    .max(1000, 'Use at most 1,000 characters'),
});
