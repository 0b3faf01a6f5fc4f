import { FOREIGN_RESIDENT_PCT, NO_TAX_NUMBER_PCT } from '#core/tax/withholding';
import { agree } from './agree.js';

const IS_TAX_ON_YIELD = `contra = 'tax_withheld' AND EXISTS (
  SELECT FROM ledger_entries paid WHERE contra = 'yield'
    AND -ledger_entries.amount IN (trunc(amount * ${NO_TAX_NUMBER_PCT} / 100), round(amount * ${FOREIGN_RESIDENT_PCT.interest} / 100, 2))
    AND (account_id, asset, effective_at) = (ledger_entries.account_id, ledger_entries.asset, ledger_entries.effective_at))`;

const BALANCES = `
  SELECT account_id, currency AS asset, true AS is_cash, available + held AS amount, held FROM cash_balances
  UNION ALL SELECT account_id, symbol, false, qty, held_qty FROM positions`;
const UNITS = table => `SELECT account_id, symbol AS asset, qty AS amount FROM ${table}`;
const ORDER_HOLDS = `
  SELECT account_id, CASE side WHEN 'buy' THEN pay_currency ELSE symbol END AS asset, side = 'buy' AS is_cash, held AS amount
  FROM orders WHERE held <> 0`;
const RECORDS = [
  'orders',
  'transfers',
  'holding_transfers',
  'income',
  'corporate_actions',
  'option_exercises',
  'goodwill_credits',
];

export const balanceChecks = otherHolds => ({
  'balances follow from the ledger': agree(
    ['asset', 'is_cash'],
    ['the balance is', BALANCES],
    ['the ledger gives', 'SELECT * FROM ledger_entries'],
  ),

  'each entry carries on the running balance': `
    SELECT account_id, format('%s: ledger entry %s breaks the running balance', asset, min(id)) AS problem
    FROM (SELECT *, sum(amount) OVER (PARTITION BY account_id, asset, is_cash ORDER BY id) AS running FROM ledger_entries) entries
    WHERE balance <> running GROUP BY account_id, asset`,

  // Only simulated money can be put into an account without a transfer.
  'every entry has a record behind it': `
    SELECT account_id, format('%s: nothing accounts for ledger entry %s', asset, id) AS problem FROM ledger_entries
    WHERE ${RECORDS.map(table => `NOT EXISTS (SELECT FROM ${table} WHERE id = ref_id)`).join(' AND ')}
      AND contra NOT IN ('paper', 'yield') AND NOT (kind = 'surrender' AND amount < 0) AND NOT (${IS_TAX_ON_YIELD})
      AND NOT (kind = 'deposit' AND ref_id IS NULL AND 'production' NOT IN (SELECT kind FROM installation))`,

  'everything held is held for something': agree(
    ['asset', 'is_cash'],
    ['the amount held is', `SELECT account_id, asset, is_cash, held AS amount FROM (${BALANCES}) balances`],
    [
      'open orders and transfers need',
      [ORDER_HOLDS, ...otherHolds]
        .map(sql => `SELECT account_id, asset, is_cash, amount FROM (${sql}) holds`)
        .join(' UNION ALL '),
    ],
  ),

  'positions are their parcels': agree(
    ['asset'],
    ['the position is', UNITS('positions')],
    ['its parcels hold', UNITS('parcels')],
  ),

  'positions follow from their movements': agree(
    ['asset'],
    ['the position is', UNITS('positions')],
    ['its history gives', UNITS('movements')],
  ),

  'every dollar of cost is in a parcel or a gain': agree(
    ['asset'],
    [
      'purchases less sales come to AUD',
      'SELECT account_id, symbol AS asset, CASE WHEN qty > 0 THEN 1 ELSE -1 END * amount_aud AS amount FROM movements',
    ],
    [
      'parcels less gains give',
      `SELECT account_id, symbol AS asset, coalesce(cost_aud, 0) AS amount FROM parcels
       UNION ALL SELECT account_id, symbol, coalesce(cost_aud, 0) - proceeds_aud FROM disposals`,
    ],
  ),

  'a balance below zero is a recorded debt': `
    SELECT account_id, format('%s is below zero with no debt recorded', asset) AS problem FROM (${BALANCES}) balances
    WHERE amount < held AND NOT EXISTS (SELECT FROM exceptions WHERE kind = 'debt' AND exceptions.account_id = balances.account_id)`,

  'paper and real money stay apart': `
    SELECT DISTINCT account_id, 'paper money and real money have mixed' AS problem
    FROM ledger_entries JOIN accounts ON accounts.id = account_id WHERE (contra = 'paper') <> (type = 'paper')`,
});
