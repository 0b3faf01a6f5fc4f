import { agree } from './agree.js';

const DONE = `
  SELECT account_id, id, CASE direction WHEN 'in' THEN qty ELSE -qty END AS amount
  FROM holding_transfers WHERE status = 'done'`;
const MOVED = "FROM movements WHERE kind IN ('transfer_in', 'transfer_out')";

export const MOVE_CHECKS = {
  'each holding transfer moved its units once': agree(
    ['id'],
    ['the transfer is of', DONE],
    ['the units that moved are', `SELECT account_id, id, qty AS amount ${MOVED}`],
  ),

  'each network fee was disposed of once': agree(
    ['id'],
    ['the network took', 'SELECT account_id, id, network_fee AS amount FROM holding_transfers WHERE network_fee > 0'],
    [
      'the disposal is of',
      "SELECT account_id, ref_id AS id, -qty AS amount FROM movements WHERE cause = 'network_fee'",
    ],
  ),

  'arriving units cost what their holder said': agree(
    ['id'],
    [
      'the costs given come to',
      `SELECT account_id, id, coalesce((parcel ->> 'cost_aud')::numeric, 0) AS amount
       FROM holding_transfers, jsonb_array_elements(parcels) parcel WHERE status = 'done'`,
    ],
    ['the books have', `SELECT account_id, id, amount_aud AS amount ${MOVED} AND qty > 0`],
  ),
};
