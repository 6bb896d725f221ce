CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The organisation of the account that caused the notification.
  org_id uuid NOT NULL REFERENCES organisations,
  type text NOT NULL,
  audience text NOT NULL CHECK (audience IN ('family', 'staff')),
  player_id uuid REFERENCES players ON DELETE CASCADE,
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  data jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  read_at timestamptz(3)
);
CREATE INDEX ON notifications (account_id, created_at, id);
CREATE INDEX ON notifications (account_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (session_id);
CREATE INDEX ON notifications (player_id);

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
