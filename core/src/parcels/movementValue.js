/** SQL for what a movement's units were worth in AUD. Where parcels are carried, its own `amount_aud` is what they once cost. */
export const MOVEMENT_VALUE_AUD = `
  CASE WHEN kind IN ('transfer_in', 'transfer_out', 'exchange', 'carve_out', 'carry_in', 'pay_back')
    THEN round(amount / coalesce(fx_rate, 1), 2) ELSE amount_aud END`;

/** SQL for a movement's `amount` as it adds to a holding. One that moves no units can only take value out. */
export const signedSql = amount => `CASE WHEN qty > 0 THEN ${amount} ELSE -${amount} END`;
