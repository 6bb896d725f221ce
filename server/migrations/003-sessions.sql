CREATE TABLE session_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  title text NOT NULL,
  weekday_index smallint NOT NULL CHECK (weekday_index BETWEEN 0 AND 6),
  start_time time NOT NULL,
  end_time time NOT NULL CHECK (end_time > start_time),
  start_date date NOT NULL,
  -- Precedes start_date if the series was ended before its first session.
  end_date date NOT NULL,
  skipped_ranges jsonb NOT NULL DEFAULT '[]',
  court text NOT NULL,
  -- NULL once the coach is erased.
  coach_id uuid,
  UNIQUE (org_id, id),
  FOREIGN KEY (coach_id, org_id) REFERENCES accounts (id, org_id) ON DELETE SET NULL (coach_id)
);
CREATE INDEX ON session_series (coach_id);

CREATE TABLE series_players (
  series_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  PRIMARY KEY (series_id, player_id),
  FOREIGN KEY (series_id, org_id) REFERENCES session_series (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON series_players (player_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  series_id uuid,
  -- The date that the series planned, which a one-off move leaves unchanged.
  series_date date,
  title text,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  court text NOT NULL,
  -- NULL once the coach is erased.
  coach_id uuid,
  cancelled_at timestamptz(3),
  UNIQUE (series_id, series_date),
  UNIQUE (id, org_id, starts_at, coach_id),
  CHECK ((series_id IS NULL) = (series_date IS NULL)),
  FOREIGN KEY (series_id, org_id) REFERENCES session_series (id, org_id),
  FOREIGN KEY (coach_id, org_id) REFERENCES accounts (id, org_id) ON DELETE SET NULL (coach_id)
);
CREATE INDEX ON sessions (org_id, starts_at, id);
CREATE INDEX ON sessions (coach_id, starts_at, id);

-- One row per player of a session's roster. Each page keeps room for a marked roster, whose update then
-- writes to no index.
CREATE TABLE attendance (
  session_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  -- The foreign key keeps these two equal to the session's. They let one index serve a player's
  -- schedule or an organisation's season, and triggers on this table alone maintain coached_players.
  starts_at timestamptz(3) NOT NULL,
  coach_id uuid,
  -- Derived from attendance_updates; update_id is the update that decides the status.
  status text NOT NULL DEFAULT 'expected'
    CHECK (status IN ('expected', 'present', 'absent', 'late', 'excused')),
  update_id uuid,
  -- A player who leaves the roster keeps the row if attendance was recorded.
  is_rostered boolean NOT NULL DEFAULT true,
  is_listed boolean NOT NULL GENERATED ALWAYS AS (is_rostered OR status <> 'expected') STORED,
  PRIMARY KEY (session_id, player_id),
  CHECK ((status = 'expected') = (update_id IS NULL)),
  FOREIGN KEY (session_id, org_id, starts_at, coach_id)
    REFERENCES sessions (id, org_id, starts_at, coach_id) ON UPDATE CASCADE ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
) WITH (fillfactor = 85);
CREATE INDEX ON attendance (player_id, starts_at, session_id);
CREATE INDEX ON attendance (org_id, starts_at);

-- Every staff mark and family report, append-only. The client generates id, so a replay is a conflict.
CREATE TABLE attendance_updates (
  id uuid PRIMARY KEY,
  session_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  source text NOT NULL CHECK (source IN ('staff', 'family')),
  status text NOT NULL CHECK (status IN ('expected', 'present', 'absent', 'late', 'excused')),
  reason text CHECK (reason IN ('illness', 'injury', 'school', 'tournament', 'family', 'other')),
  reported_by uuid REFERENCES accounts ON DELETE SET NULL,
  updated_at timestamptz(3) NOT NULL,
  client_version integer NOT NULL,
  CHECK (source = 'staff' OR status IN ('expected', 'excused')),
  FOREIGN KEY (session_id, player_id) REFERENCES attendance ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON attendance_updates (player_id, session_id);
CREATE INDEX ON attendance_updates (reported_by);
