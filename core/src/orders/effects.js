// What a transition asks of the server, beside the changes to the order's row.

export const entry = (kind, message) => ({ type: 'entry', kind, message });
export const hold = amount => ({ type: 'hold', amount });
export const notice = (kind, headline, body, options) => ({ type: 'notice', kind, headline, body, options });
export const exception = (kind, message, detail) => ({ type: 'exception', kind, message, detail });
export const toReplacement = (id, event, facts) => ({ type: 'replacement', id, event, facts });
export const ENDED = { type: 'ended' };
