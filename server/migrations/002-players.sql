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
  FOREIGN KEY (club_coach_id, org_id) REFERENCES accounts (id, org_id)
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
CREATE INDEX ON player_organisations (home_org_id) WHERE org_id <> home_org_id;

CREATE TABLE family_links (
  account_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  PRIMARY KEY (account_id, player_id),
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES players (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON family_links (player_id);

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
