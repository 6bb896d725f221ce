-- The latest 1 September before instant, which is 8 months after the start of its year.
CREATE FUNCTION get_season_start(time_zone text, instant timestamptz DEFAULT now()) RETURNS timestamptz
  LANGUAGE sql STABLE
  RETURN (date_trunc('year', instant AT TIME ZONE time_zone - interval '8 months') + interval '8 months')
    AT TIME ZONE time_zone;

-- How many of a coach's sessions list a player, per season. Most policies need a coach's players, and
-- attendance has a thousand rows per coach and season. Triggers maintain it, on deletion too, so it has no
-- foreign keys.
CREATE TABLE coached_players (
  coach_id uuid NOT NULL,
  season_start timestamptz NOT NULL,
  player_id uuid NOT NULL,
  session_count integer NOT NULL,
  PRIMARY KEY (coach_id, season_start, player_id)
);
CREATE INDEX ON coached_players (player_id);
CREATE INDEX ON coached_players (session_count) WHERE session_count = 0;
ALTER TABLE coached_players ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION update_coached_players() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  additions coached_players[];
  removals coached_players[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    additions := ARRAY(
      SELECT (coach_id, get_season_start(time_zone, starts_at), player_id, count(*))::coached_players
      FROM new_rows JOIN organisations ON organisations.id = org_id
      WHERE is_listed
      GROUP BY coach_id, get_season_start(time_zone, starts_at), player_id
    );
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removals := ARRAY(
      SELECT (coach_id, get_season_start(time_zone, starts_at), player_id, -count(*))::coached_players
      FROM old_rows JOIN organisations ON organisations.id = org_id
      WHERE is_listed
      GROUP BY coach_id, get_season_start(time_zone, starts_at), player_id
    );
  END IF;

  INSERT INTO coached_players
  SELECT coach_id, season_start, player_id, sum(session_count)
  FROM unnest(additions || removals)
  WHERE coach_id IS NOT NULL
  GROUP BY coach_id, season_start, player_id
  HAVING sum(session_count) <> 0
  -- A fixed lock order, against deadlocks.
  ORDER BY coach_id, season_start, player_id
  ON CONFLICT (coach_id, season_start, player_id)
    DO UPDATE SET session_count = coached_players.session_count + excluded.session_count;
  IF FOUND THEN
    DELETE FROM coached_players WHERE session_count = 0;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_coached_players_on_insert AFTER INSERT ON attendance
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_coached_players();
CREATE TRIGGER update_coached_players_on_update AFTER UPDATE ON attendance
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_coached_players();
CREATE TRIGGER update_coached_players_on_delete AFTER DELETE ON attendance
  REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION update_coached_players();

-- A player's club coach and the coaches of the player's sessions this season. A pair can occur twice.
CREATE VIEW player_teachers WITH (security_invoker = true) AS
  SELECT player_id, club_coach_id AS account_id FROM player_profiles
  UNION ALL
  SELECT player_id, coach_id FROM coached_players
  WHERE season_start <= now() AND season_start > now() - interval '1 year';
