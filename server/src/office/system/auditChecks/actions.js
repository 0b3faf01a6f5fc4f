import { CAPITAL_KINDS } from '#core/corporateActions/outcomes';
import { agree, cashEntriesOf } from './agree.js';

const INCOME_LEGS = `
  SELECT account_id, id AS ref_id, currency AS asset, leg.*
  FROM income, LATERAL (VALUES ('issuers', gross), ('tax_withheld', -withheld)) leg (contra, amount)
  WHERE reversed_at IS NULL`;

const PAYMENTS = `
  SELECT id, symbol, applied_at, (terms ->> 'entitled_before')::timestamptz AS cut_off, (terms ->> 'amount')::numeric AS per_unit
  FROM corporate_actions
  WHERE kind IN ('dividend', 'distribution') AND applied_at IS NOT NULL AND reversal_reason IS NULL`;
const SPLITS = 'SELECT action_id AS id, symbol, applied_at, effective_at AS cut_off FROM price_splits';

const CAPITAL_ACTIONS = `
  SELECT id, kind, symbol, applied_at, terms, coalesce(terms ->> 'entitled_before', terms ->> 'effective_at')::timestamptz AS cut_off
  FROM corporate_actions WHERE kind = ANY('{${CAPITAL_KINDS}}') AND applied_at IS NOT NULL AND reversal_reason IS NULL`;

/** What each account `held` at each action's cut-off. A holding that was restated or renamed afterwards proves nothing. */
const holdersOf = actions => `
  SELECT action.*, account_id, held FROM (${actions}) action JOIN positions USING (symbol),
    LATERAL (SELECT coalesce(sum(qty), 0) AS held FROM movements
             WHERE account_id = positions.account_id AND symbol = action.symbol AND at < cut_off) holding
  WHERE last_seq > 0 AND NOT EXISTS (
    SELECT FROM corporate_actions WHERE kind = 'symbol_change' AND symbol = action.symbol AND applied_at >= action.applied_at
  ) AND NOT EXISTS (
    SELECT FROM ledger_entries WHERE account_id = positions.account_id AND asset = action.symbol AND NOT is_cash
      AND at >= applied_at AND ref_id IS DISTINCT FROM action.id AND (effective_at < cut_off OR kind = 'symbol_change'))`;

export const ACTION_CHECKS = {
  'the ledger paid each item of income': agree(
    ['ref_id', 'asset', 'contra'],
    ['the income is', INCOME_LEGS],
    ['the ledger moved', cashEntriesOf('income')],
  ),

  'income follows from its action': `
    SELECT account_id, format('income %s is not what action %s pays', income.id, action_id) AS problem
    FROM income JOIN corporate_actions action ON action.id = action_id
    WHERE gross <> round(qty * (terms ->> 'amount')::numeric, 2)
      OR income.reversed_at IS NULL AND action.reversed_at IS NOT NULL`,

  'every unit held was paid for once': `
    SELECT holder.account_id,
      format('%s: action %s paid for %s units, but %s were held', holder.symbol, holder.id, trim_scale(coalesce(sum(qty), 0)), trim_scale(held)) AS problem
    FROM (${holdersOf(PAYMENTS)}) holder JOIN accounts ON accounts.id = account_id AND type <> 'paper'
      LEFT JOIN income ON income.account_id = holder.account_id AND action_id = holder.id AND reversed_at IS NULL
    GROUP BY holder.account_id, holder.symbol, holder.id, holder.per_unit, held
    HAVING coalesce(sum(qty), 0) <> CASE WHEN round(held * holder.per_unit, 2) > 0 THEN held ELSE 0 END`,

  'every holding was split once': `
    SELECT holder.account_id, format('%s: split %s was applied %s times', holder.symbol, holder.id, count(ref_id)) AS problem
    FROM (${holdersOf(SPLITS)}) holder
      LEFT JOIN movements ON (movements.account_id, movements.symbol, ref_id, kind) = (holder.account_id, holder.symbol, holder.id, 'split')
    WHERE held <> 0 GROUP BY holder.account_id, holder.symbol, holder.id HAVING count(ref_id) <> 1`,

  'every holding got what its capital action gives': `
    SELECT holder.account_id, format('%s: action %s did not give what %s units are due', holder.symbol, holder.id, trim_scale(due.qty)) AS problem
    FROM (${holdersOf(CAPITAL_ACTIONS)}) holder JOIN accounts ON accounts.id = account_id AND type <> 'paper',
      LATERAL (SELECT coalesce(sum((terms ->> 'cash')::numeric), 0) AS cash, -sum(qty) FILTER (WHERE kind = 'exchange') AS given_up,
          coalesce(sum(qty) FILTER (WHERE kind = 'carry_in' AND symbol <> holder.symbol), 0) AS units
        FROM movements WHERE account_id = holder.account_id AND at >= cut_off AND ref_id = holder.id) got,
      LATERAL (SELECT coalesce(given_up, greatest(held, 0)) AS qty) due
    WHERE NOT EXISTS (SELECT FROM changed_trades WHERE account_id = holder.account_id)
      AND (holder.kind NOT IN ('takeover', 'worthless') OR given_up IS NOT NULL)
      AND (cash <> round(due.qty * coalesce((holder.terms ->> 'amount')::numeric, 0), 2)
        OR abs(units - due.qty * (holder.terms #>> '{ratio,to}')::numeric / (holder.terms #>> '{ratio,from}')::numeric) > 1e-8)`,

  'a reversed action has left nothing behind': `
    SELECT DISTINCT account_id, format('%s: action %s is reversed, but still booked', movements.symbol, ref_id) AS problem
    FROM movements JOIN corporate_actions action ON action.id = ref_id WHERE reversed_at IS NOT NULL`,

  'a split rescales by its ratio': `
    SELECT account_id, format('%s: split %s left %s units, which its ratio does not', symbol, ref_id, trim_scale(held)) AS problem
    FROM (SELECT *, sum(qty) OVER (PARTITION BY account_id, symbol ORDER BY seq) AS held FROM movements) history
    WHERE kind = 'split' AND abs(held - (held - qty) * (ratio ->> 'to')::numeric / (ratio ->> 'from')::numeric) > 1e-8`,

  'units that were paid out got their price': agree(
    ['ref_id'],
    [
      'the units paid out were worth',
      `SELECT account_id, ref_id, round(-qty * (action.terms ->> 'price')::numeric, 2) AS amount
       FROM movements JOIN corporate_actions action ON action.id = ref_id WHERE cause IN ('cash_in_lieu', 'delisting')
       UNION ALL SELECT account_id, ref_id, (terms ->> 'cash')::numeric FROM movements WHERE terms ->> 'cash' IS NOT NULL`,
    ],
    ['the ledger paid', cashEntriesOf('corporate_actions')],
  ),
};
