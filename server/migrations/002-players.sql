-- The part of a player's record that every coach of the organisation reads.
CREATE TABLE players (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  first_name text NOT NULL,
  last_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (to_search_text(first_name || ' ' || last_name)) STORED,
  emergency_name text,
  emergency_phone text,
  -- Equal for players with the same reachable guardians, and NULL without any. It lets a coach who may not read
  -- family_links count the families that a roster notifies. Triggers maintain it.
  family_key text,
  UNIQUE (id, org_id)
);
CREATE INDEX ON players (org_id, search_name, id);

-- The part that only the family and the player's own staff read.
CREATE TABLE player_profiles (
  player_id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  birth_date date NOT NULL,
  club_coach_id uuid,
  FOREIGN KEY (player_id, org_id) REFERENCES players (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (club_coach_id, org_id) REFERENCES accounts (id, org_id) ON DELETE SET NULL (club_coach_id)
);
CREATE INDEX ON player_profiles (club_coach_id);

-- One row for the player's own organisation and one per share. Every record about a player references
-- it, so an organisation cannot hold a record about a player that it never followed. A revoked share
-- keeps its row, because the family keeps that organisation's records.
CREATE TABLE player_organisations (
  player_id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organisations,
  home_org_id uuid NOT NULL,
  revoked_at timestamptz(3),
  PRIMARY KEY (player_id, org_id),
  FOREIGN KEY (player_id, home_org_id) REFERENCES players (id, org_id) ON DELETE CASCADE,
  CHECK (org_id <> home_org_id OR revoked_at IS NULL)
);
CREATE INDEX ON player_organisations (org_id, revoked_at) INCLUDE (player_id, home_org_id);
CREATE INDEX ON player_organisations (home_org_id, org_id) WHERE org_id <> home_org_id AND revoked_at IS NULL;

CREATE TABLE family_links (
  account_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  PRIMARY KEY (account_id, player_id),
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES players (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON family_links (player_id);

CREATE PROCEDURE update_family_keys(player_ids uuid[])
  LANGUAGE sql
BEGIN ATOMIC
  UPDATE players
  SET family_key = (
    SELECT left(md5(string_agg(account_id::text, ',' ORDER BY account_id)), 12)
    FROM family_links
    -- Not a join: with the outdated statistics of an import, that scans the accounts once per player.
    WHERE player_id = players.id AND (SELECT is_reachable FROM accounts WHERE id = account_id)
  )
  WHERE id = ANY (player_ids);
END;

CREATE FUNCTION update_linked_family_keys() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  player_ids uuid[] := ARRAY(SELECT player_id FROM changed_links);
BEGIN
  CALL update_family_keys(player_ids);
  RETURN NULL;
END $$;

CREATE TRIGGER update_family_keys_on_insert AFTER INSERT ON family_links
  REFERENCING NEW TABLE AS changed_links EXECUTE FUNCTION update_linked_family_keys();
CREATE TRIGGER update_family_keys_on_delete AFTER DELETE ON family_links
  REFERENCING OLD TABLE AS changed_links EXECUTE FUNCTION update_linked_family_keys();

CREATE FUNCTION update_guardian_family_keys() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  player_ids uuid[] := ARRAY(SELECT player_id FROM family_links WHERE account_id = NEW.id);
BEGIN
  CALL update_family_keys(player_ids);
  RETURN NULL;
END $$;

CREATE TRIGGER update_family_keys AFTER UPDATE OF status, invited_at ON accounts
  FOR EACH ROW WHEN (NEW.is_reachable <> OLD.is_reachable) EXECUTE FUNCTION update_guardian_family_keys();

CREATE TABLE sharing_groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  name text NOT NULL,
  archived_at timestamptz(3),
  UNIQUE (id, org_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON sharing_groups (player_id);

CREATE TABLE group_members (
  group_id uuid NOT NULL,
  account_id uuid NOT NULL,
  org_id uuid NOT NULL,
  role_label text NOT NULL,
  PRIMARY KEY (group_id, account_id),
  FOREIGN KEY (group_id, org_id) REFERENCES sharing_groups (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON group_members (account_id);
