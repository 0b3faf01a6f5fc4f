import { INSTANT, JSONB, key, table, TEXT } from '#platform/db';

export const models = { LinkState: table('link_states', { name: key(TEXT), state: JSONB, reported_at: INSTANT }) };
