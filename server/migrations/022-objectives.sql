CREATE DOMAIN calendar_quarter AS text COLLATE "C" CHECK (VALUE ~ '^\d{4}-Q[1-4]$');

-- What one organisation expects of a player in one quarter.
CREATE TABLE objectives (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  quarter calendar_quarter NOT NULL,
  items text[] NOT NULL CHECK (cardinality(items) > 0),
  achieved_items text[] NOT NULL DEFAULT '{}' CHECK (achieved_items <@ items),
  version integer NOT NULL DEFAULT 1,
  -- The last account to save items.
  editor_id uuid REFERENCES accounts ON DELETE SET NULL,
  notified_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (player_id, quarter, org_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON objectives (editor_id);

CALL delete_notifications_with('objectives');

CALL add_player_record_policy('objectives');
CALL add_player_record_write_policies('objectives', is_collaborative => true);
GRANT SELECT, INSERT, UPDATE (items, achieved_items, version, editor_id, notified_at), DELETE
  ON objectives TO :request_role;
