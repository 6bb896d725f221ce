CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The organisation of the account that caused the notification.
  org_id uuid NOT NULL REFERENCES organisations,
  type text NOT NULL,
  audience text NOT NULL CHECK (audience IN ('family', 'staff')),
  player_id uuid REFERENCES players ON DELETE CASCADE,
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  -- The sharing group in which it happened. Staff read it only while they are members.
  group_id uuid REFERENCES sharing_groups ON DELETE CASCADE,
  -- Any other record that the notification opens; see delete_notifications_with.
  subject_id uuid,
  data jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  read_at timestamptz(3)
);
CREATE INDEX ON notifications (account_id, created_at, id);
CREATE INDEX ON notifications (account_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (session_id);
CREATE INDEX ON notifications (player_id);
CREATE INDEX ON notifications (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX ON notifications (subject_id) WHERE subject_id IS NOT NULL;

CREATE FUNCTION delete_subject_notifications() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM notifications WHERE subject_id = OLD.id;
  RETURN NULL;
END $$;

-- Makes the deletion of a row of table_name delete the notifications whose subject it is.
CREATE PROCEDURE delete_notifications_with(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER delete_notifications AFTER DELETE ON %s
      FOR EACH ROW EXECUTE FUNCTION delete_subject_notifications()',
    table_name
  );
END $$;

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  actor_id uuid REFERENCES accounts ON DELETE SET NULL,
  action text NOT NULL,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  player_id uuid REFERENCES players ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON audit_entries (org_id, created_at, id);
