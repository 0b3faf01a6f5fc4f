/** What a paper account starts with, and returns to when it is reset. */
export const PAPER_BALANCE = { AUD: '0', USD: '100000' };
