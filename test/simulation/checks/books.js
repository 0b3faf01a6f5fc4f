import assert from 'node:assert/strict';
import { audit } from '../../../server/src/office/system/audit.js';

const OVERSPENT_SOURCES = `
  SELECT coalesce(plan_id, id) FROM runs, LATERAL (SELECT sum(pay_total) AS spent FROM orders WHERE source_id = runs.id) legs
  WHERE outcome = 'placed' GROUP BY 1 HAVING sum(spent) > sum(amount)`;

/** What must hold at every moment: the audit, and the promises made to customers. */
export async function checkBooks({ ctx, investorOf }) {
  const { db } = ctx();
  assert.deepEqual((await audit(ctx())).problems, []);
  assert.deepEqual(
    await db.query("SELECT id FROM orders WHERE side = 'buy' AND pay_total > (estimate ->> 'max_total')::numeric"),
    [],
  );
  assert.deepEqual(
    await db.query(
      'SELECT new.id FROM orders new JOIN orders old ON old.id = new.replaces_id WHERE new.sent_at IS NOT NULL AND old.ended_at IS NULL',
    ),
    [],
  );
  assert.deepEqual(await db.query(OVERSPENT_SOURCES), []);

  const overdrawn = await db.query(
    'SELECT account_id FROM cash_balances WHERE available < 0 UNION SELECT account_id FROM positions WHERE qty < held_qty',
  );
  for (const { venue, mayOwe, account } of overdrawn.map(investorOf))
    assert(venue.hasRewrittenHistory || mayOwe, `The own actions of ${account.id} took it below zero`);
}
