-- One per player and organisation. The organisation's coaches and specialists edit it together.
CREATE TABLE physical_programmes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  exercises jsonb NOT NULL CHECK (jsonb_array_length(exercises) > 0),
  -- Rises with each edit. An edit names the version that it started from.
  version integer NOT NULL DEFAULT 1,
  editor_id uuid REFERENCES accounts ON DELETE SET NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  notified_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (player_id, org_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON physical_programmes (editor_id);

CALL add_player_record_policy('physical_programmes');
CALL add_player_record_write_policies('physical_programmes', '{coach,specialist}', is_collaborative => true);
CALL delete_notifications_with('physical_programmes');
GRANT SELECT, INSERT, DELETE, UPDATE (exercises, version, editor_id, updated_at, notified_at)
  ON physical_programmes TO :request_role;
CREATE POLICY require_own_editor_id ON physical_programmes AS RESTRICTIVE
  USING (true) WITH CHECK (editor_id = (SELECT get_account_id()));

-- The app generates id, so that it can correct a log that it has not sent yet.
CREATE TABLE training_logs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  date date NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  effort integer NOT NULL CHECK (effort BETWEEN 1 AND 10),
  note text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON training_logs (player_id, date, created_at, id);
CREATE INDEX ON training_logs (author_id);

CALL add_player_record_policy('training_logs');
CALL add_player_record_write_policies('training_logs', '{guardian}');
GRANT SELECT, INSERT, DELETE, UPDATE (date, minutes, effort, note) ON training_logs TO :request_role;
-- A share does not extend to logs. Guardians always belong to the player's own organisation.
CREATE POLICY exclude_other_organisations ON training_logs AS RESTRICTIVE FOR SELECT
  USING (org_id = (SELECT get_org_id()));

-- The client-generated ids of applied writes. They outlive the records, so that a replay neither undoes a
-- later correction nor restores a deleted record.
CREATE TABLE idempotency_keys (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  key uuid NOT NULL,
  PRIMARY KEY (account_id, key)
);

ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON idempotency_keys TO :request_role;
CREATE POLICY manage_own ON idempotency_keys USING (account_id = (SELECT get_account_id()));
