import { formatMoney } from '#core/format';
import { MISSING } from './listing.js';

export const heading = text => ({ kind: 'heading', text });
export const paragraph = text => ({ kind: 'text', text });
export const note = text => ({ kind: 'note', text });
export const notice = text => ({ kind: 'notice', text });

export const waitingNotice = ({ waiting_notes: notes }) =>
  notice(`These figures are provisional. They are waiting for:\n${notes.map(text => `• ${text}`).join('\n')}`);

/** Takes rows, leaving out any that are false. */
export const facts = rows => ({ kind: 'facts', rows: rows.filter(Boolean) });
export const fact = (label, value) => ({ label, value });

/** `plain` is the amount as a spreadsheet reads it. */
export const audFact = (label, amount, { strong = false, ifNull = MISSING } = {}) =>
  amount === null
    ? { label, value: ifNull, strong }
    : { label, value: formatMoney(amount, 'AUD'), plain: amount.toFixed(2), strong };

const rowsOf = block =>
  block.kind === 'facts'
    ? block.rows.map(row => (row.plain ? [`${row.label} (AUD)`, row.plain] : [row.label, row.value]))
    : [[block.text, '']];

/** What a document says outside its tables, as two-column rows for a CSV. */
export const wordingRows = blocks => blocks.filter(block => block.kind !== 'table').flatMap(rowsOf);
