import { BOOLEAN, key, table, TEXT } from '#platform/db';

export const models = {
  Installation: table('installation', { only_row: key(BOOLEAN), kind: TEXT, secret_check: TEXT }),
};
