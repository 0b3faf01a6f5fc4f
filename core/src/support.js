export const SUPPORT_STATUSES = ['waiting', 'answered', 'closed'];
export const LONGEST_MESSAGE = 4000;

/** Words that ask the reader to get in touch are always shown, or mailed, with the way to Help and complaints. */
export const invitesContact = text => typeof text === 'string' && /\b(contact us|tell us at once)\b/i.test(text);
