CREATE TABLE remarks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  -- A remark for several players is one row per player, so that no family learns of another child.
  batch_id uuid NOT NULL DEFAULT gen_random_uuid(),
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3),
  UNIQUE (author_id, batch_id, player_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON remarks (player_id, created_at, id);

CALL delete_notifications_with('remarks');

CALL add_player_record_policy('remarks');
CALL hide_from_specialists('remarks');
CALL add_player_record_write_policies('remarks');
GRANT SELECT, INSERT, UPDATE (body, edited_at), DELETE ON remarks TO :request_role;
