const SOURCES = {
  missing: `accounts CROSS JOIN unnest($1::text[]) links (venue)
    LEFT JOIN (SELECT account_id AS id, venue, number FROM venue_accounts) stored USING (id, venue)
    WHERE number IS NULL AND type <> 'paper' AND state IN ('active', 'restricted')
      AND (venue <> 'crypto_provider' OR crypto_enabled)`,
  stored: 'accounts JOIN venue_accounts ON account_id = id WHERE venue = ANY($1::text[])',
};

/** Accounts, each with a `venue` and its `number` there. `q` is an account's id or number. */
export const accountsAtVenues = (db, venues, { state, q, limit }, [lastId, lastVenue] = [null, null]) =>
  db.query(
    `SELECT accounts.*, venue, number FROM ${SOURCES[state]}
       AND ($2::text IS NULL OR lower($2) IN (id::text, lower(number)))
       AND ($3::uuid IS NULL OR (id, venue) > ($3, $4::text))
     ORDER BY id, venue LIMIT $5`,
    [venues, q || null, lastId, lastVenue, limit + 1],
  );
