import { agree, cashEntriesOf } from './agree.js';

const LEGS = `
  SELECT account_id, id AS ref_id, leg.* FROM transfers, LATERAL (VALUES
    (currency, CASE WHEN kind = 'fx' THEN 'fx_desk' WHEN method = 'card' THEN 'cards' ELSE method END,
      CASE kind WHEN 'deposit' THEN amount ELSE coalesce(fee, 0) - amount END),
    (currency, 'fx_fees', -fee),
    (to_currency, 'fx_desk', to_amount)
  ) leg (asset, contra, amount)
  WHERE status = 'done' AND leg.amount <> 0`;

export const TRANSFER_CHECKS = {
  'the ledger moved what each transfer says': agree(
    ['ref_id', 'asset', 'contra'],
    ['the transfer is for', LEGS],
    ['the ledger moved', cashEntriesOf('transfers')],
  ),

  'a conversion gives what its rate does': `
    SELECT account_id, format('conversion %s gave %s, which its rate does not', id, to_amount) AS problem
    FROM transfers, LATERAL (SELECT (amount - fee) * CASE currency WHEN 'AUD' THEN fx_rate ELSE 1 / fx_rate END AS worth) converted
    WHERE kind = 'fx' AND (abs(to_amount - worth) <= 0.01) IS NOT TRUE`,

  'each bank deposit is a line of a statement': agree(
    ['id', 'currency'],
    ['the deposit is for', "SELECT * FROM transfers WHERE kind = 'deposit' AND method = 'bank'"],
    ['the bank showed', "SELECT * FROM bank_credits WHERE status = 'credited'"],
  ),

  'a deposit is credited only once': `
    SELECT account_id, format('deposit %s was credited %s times', ref_id, count(*) FILTER (WHERE amount > 0)) AS problem
    FROM ledger_entries WHERE kind = 'deposit' AND ref_id IS NOT NULL
    GROUP BY account_id, ref_id HAVING count(*) FILTER (WHERE amount > 0) > 1 AND sum(amount) > 0`,

  'approved goodwill credits are in the ledger': agree(
    ['asset', 'ref_id'],
    [
      'the credit approved is',
      "SELECT account_id, currency AS asset, id AS ref_id, amount FROM goodwill_credits WHERE status = 'paid'",
    ],
    ['the ledger gives', cashEntriesOf('goodwill_credits')],
  ),

  'yield paid is in the ledger': agree(
    ['asset'],
    ['the yield paid is', 'SELECT account_id, currency AS asset, paid_yield AS amount FROM cash_balances'],
    ['the ledger gives', "SELECT * FROM ledger_entries WHERE contra = 'yield'"],
  ),
};
