export const listen = client => client.query('LISTEN brolga');

export const notify = (connection, payloads) =>
  connection.query(`SELECT pg_notify('brolga', part) FROM unnest($1::text[]) part`, [payloads]);
