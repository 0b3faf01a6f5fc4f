import { agree } from './agree.js';

export const DEBIT_CHECKS = {
  'paid direct debits are in the ledger': agree(
    ['ref_id'],
    ['the direct debit paid', "SELECT account_id, id AS ref_id, amount FROM direct_debits WHERE status = 'paid'"],
    ['the ledger gives', "SELECT * FROM ledger_entries WHERE contra = 'debit'"],
  ),

  'each direct debit was allowed by its request': `
    SELECT debit.account_id, format('direct debit %s went to the bank outside its request', debit.id) AS problem
    FROM direct_debits debit JOIN debit_requests request ON request.id = request_id
    WHERE sent_at IS NOT NULL AND (
      debit.amount > request.amount OR debit.bank_account_id <> request.bank_account_id OR sent_at > ended_at)`,
};
