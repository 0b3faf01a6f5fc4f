/** SQL for the legal name, at the time, of whoever approved the row of `tables` with this id, in an entity's account. */
export const approverNameSql = (id, tables = ['orders', 'transfers']) => `(
  SELECT coalesce(applications.held ->> 'legal_name', applications.name) FROM (
    ${tables.map(table => `SELECT account_id, approved_by, created_at FROM ${table} WHERE ${table}.id = ${id}`).join(' UNION ALL ')}) done
  JOIN accounts ON accounts.id = done.account_id AND entity_name IS NOT NULL
  JOIN applications ON applications.user_id = done.approved_by
    AND (applications.kind = 'identity' OR applications.kind = 'name' AND applications.status = 'approved' AND applications.decided_at > done.created_at)
  ORDER BY applications.kind DESC, applications.decided_at LIMIT 1)`;
