-- Removes specialists from the readers that add_player_record_policy gave a table, except for their own children.
CREATE PROCEDURE hide_from_specialists(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE POLICY exclude_specialists ON %s AS RESTRICTIVE FOR SELECT USING (
      (SELECT get_role()) <> ''specialist'' OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
    )',
    table_name
  );
END $$;

-- The domain's RANKINGS, weakest first, so that a better ranking compares as greater.
DO $$
BEGIN
  EXECUTE format(
    $statement$
      CREATE TYPE ranking AS ENUM (
        'blanc', 'violet', 'rouge', 'orange', 'vert',
        'NC', '40/2', '40/1', '40', '30/5', '30/4', '30/3', '30/2', '30/1',
        '30', '15/5', '15/4', '15/3', '15/2', '15/1',
        '15', '5/6', '4/6', '3/6', '2/6', '1/6', '0', '-2/6', '-4/6', '-15',
        %s
      )
    $statement$,
    (SELECT string_agg(quote_literal('N' || number), ', ' ORDER BY number DESC) FROM generate_series(1, 100) AS number)
  );
END $$;

-- A player holds a ranking from its date until the next entry.
CREATE TABLE ranking_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  date date NOT NULL,
  ranking ranking NOT NULL,
  points integer CHECK (points >= 0),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (player_id, org_id, date),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON ranking_entries (player_id, date, created_at, id) INCLUDE (org_id, ranking);
CREATE INDEX ON ranking_entries (author_id);

CALL add_player_record_policy('ranking_entries');
CALL hide_from_specialists('ranking_entries');
CALL add_player_record_write_policies('ranking_entries', is_collaborative => true);
CREATE POLICY require_own_author_id ON ranking_entries AS RESTRICTIVE FOR INSERT
  WITH CHECK (author_id = (SELECT get_account_id()));
GRANT SELECT, INSERT, DELETE, UPDATE (date, ranking, points) ON ranking_entries TO :request_role;

CREATE TABLE match_results (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  tournament_id uuid,
  event_name text,
  date date NOT NULL,
  -- The year in which the season began, on 1 September.
  season integer NOT NULL GENERATED ALWAYS AS (extract(year FROM date - interval '8 months')) STORED,
  round text,
  -- Orders the matches of one day. It follows the domain's ROUNDS, and is 0 for any other value.
  round_index integer NOT NULL GENERATED ALWAYS AS (
    coalesce(array_position(
      '{pool, qualifying, round_1, round_2, round_3, round_4, last_32, last_16, quarter_final, semi_final, final,
        consolation, placement_match, team_match}'::text[],
      round
    ), 0)
  ) STORED,
  opponent_ranking ranking,
  -- A result of the domain's formatScore, with the player's side first.
  score text NOT NULL,
  won boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON match_results (player_id, date, round_index, created_at, id);
-- Finds the best win, and covers count_results.
CREATE INDEX ON match_results (player_id, won, opponent_ranking, date) INCLUDE (org_id, season);
CREATE INDEX ON match_results (author_id);

CALL add_player_record_policy('match_results');
CALL add_player_record_write_policies('match_results', writers => '{coach,guardian}');
GRANT SELECT, INSERT, DELETE, UPDATE (tournament_id, event_name, date, round, opponent_ranking, score, won)
  ON match_results TO :request_role;

-- Counts the results of a player that the caller reads. opponent_level compares each opponent with the
-- element of rankings held on the match's date; ranking_dates, ascending, has the date of each element.
--
-- It checks access once per organisation. The table's policy checks each row of another organisation, which
-- takes far longer than counting it.
CREATE FUNCTION count_results(target_player_id uuid, ranking_dates date[], rankings ranking[])
  RETURNS TABLE (season integer, opponent_level text, won boolean, match_count integer)
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  readable_org_ids uuid[] := ARRAY(
    SELECT org_id FROM player_organisations
    WHERE player_id = target_player_id AND can_account_read(get_account_id(), player_id, org_id)
  );
BEGIN
  RETURN QUERY
    SELECT result.season, comparison.opponent_level, result.won, count(*)::integer
    FROM match_results AS result,
      LATERAL (SELECT rankings[width_bucket(result.date, ranking_dates)] AS ranking) AS player,
      LATERAL (
        SELECT CASE
          WHEN opponent_ranking > player.ranking THEN 'higher'
          WHEN opponent_ranking < player.ranking THEN 'lower'
          WHEN opponent_ranking = player.ranking THEN 'equal'
        END AS opponent_level
      ) AS comparison
    WHERE player_id = target_player_id AND org_id = ANY (readable_org_ids)
    GROUP BY result.season, comparison.opponent_level, result.won;
END $$;
