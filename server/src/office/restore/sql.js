import { MAIL_HELD_UNTIL } from '#platform/restoreHold';

// A backup that was taken during a hold keeps that hold's moment, since its checks were never finished.
const PLACE_HOLD = `
  INSERT INTO restore_holds (restored_to, last_order_seq, last_transfer_seq)
  SELECT greatest((SELECT max(at) FROM ledger_entries), (SELECT max(at) FROM order_events),
                  (SELECT max(created_at) FROM transfers), (SELECT max(at) FROM operations_log)),
         (SELECT coalesce(max(seq), 0) FROM orders), (SELECT coalesce(max(seq), 0) FROM transfers)
  ON CONFLICT ((true)) WHERE released_at IS NULL
  DO UPDATE SET last_order_seq = excluded.last_order_seq, last_transfer_seq = excluded.last_transfer_seq`;

// A backup of 1.0.0 is migrated only after it is on hold.
const HAS_WALLETS = "SELECT to_regclass('wallets') IS NOT NULL AS has_wallets";

/** Needs no models, since a restore places the hold before any server has opened the database. */
export const placeHold = db =>
  db.transaction(async () => {
    await db.query(PLACE_HOLD);
    await db.query('UPDATE mail_outbox SET due_at = $1', [MAIL_HELD_UNTIL]);
    // Nothing outside shows which coin addresses were removed since the backup, so each must be declared again.
    const { has_wallets: hasWallets } = await db.one(HAS_WALLETS);
    if (hasWallets)
      await db.query('UPDATE wallets SET removed_at = greatest(created_at, now()) WHERE removed_at IS NULL');
  });

export const checkpoint = db => db.query('CHECKPOINT');
