-- Of alerts that are armed at one level, the oldest stays.
DELETE FROM alerts USING alerts AS older
WHERE alerts.state = 'armed' AND older.state = 'armed' AND older.seq < alerts.seq
  AND (older.user_id, older.symbol, older.direction, older.level) = (alerts.user_id, alerts.symbol, alerts.direction, alerts.level);
