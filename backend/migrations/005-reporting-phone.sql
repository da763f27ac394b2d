-- The session whose pings count. Null, as for a shift that began before this column, lets any.
ALTER TABLE driver_accounts ADD COLUMN session_id uuid;
