-- When each graphile-worker pool last reported that it is running a job.
CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  reported_at timestamptz NOT NULL DEFAULT now()
);
ALTER TABLE worker_heartbeats ENABLE ROW LEVEL SECURITY;

-- Reads a notification under its recipient's policies in one round trip. The recipient stays the caller
-- until the transaction ends, so call it as a statement of its own.
CREATE FUNCTION read_notification_as(reader_id uuid, reader_org_id uuid, reader_role text, notification_id uuid)
  RETURNS SETOF notifications LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('tamis.account_id', reader_id::text, true),
    set_config('tamis.org_id', reader_org_id::text, true),
    set_config('tamis.role', reader_role, true);
  RETURN QUERY SELECT * FROM notifications WHERE id = notification_id;
END $$;
