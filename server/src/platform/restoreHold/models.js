import { BIGINT, INSTANT, serialKey, table } from '#platform/db';

export const models = {
  RestoreHold: table('restore_holds', {
    id: serialKey(),
    restored_to: INSTANT,
    last_order_seq: BIGINT,
    last_transfer_seq: BIGINT,
    released_at: INSTANT,
  }),
};
