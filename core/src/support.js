import { z } from 'zod';

export const SUPPORT_STATUSES = ['waiting', 'answered', 'closed'];
export const LONGEST_MESSAGE = 4000;

export const messageSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, 'Write your message first')
    .max(LONGEST_MESSAGE, `Use at most ${LONGEST_MESSAGE} characters`),
});

/** Words that ask the reader to get in touch are always shown, or mailed, with the way to Help and complaints. */
export const invitesContact = text => typeof text === 'string' && /\b(contact us|tell us at once)\b/i.test(text);
