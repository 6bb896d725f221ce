-- When the player left the organisation. An archived player keeps every record and every family link.
ALTER TABLE players ADD COLUMN archived_at timestamptz(3);
