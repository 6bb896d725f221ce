-- The organisations whose tournaments make up the caller's catalogue.
CREATE FUNCTION get_catalogue_org_ids() RETURNS uuid[] LANGUAGE sql STABLE
  RETURN get_org_id() || get_ancestor_org_ids();

CREATE FUNCTION is_in_catalogue(target_tournament_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM tournaments
    WHERE id = target_tournament_id AND archived_at IS NULL AND org_id = ANY (get_catalogue_org_ids())
  );
END $$;

-- Runs with its caller's rights, so for the request role it counts only the records that the account reads.
CREATE FUNCTION has_tournament_records(target_tournament_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM programme_entries WHERE tournament_id = target_tournament_id)
    OR EXISTS (SELECT FROM call_ups WHERE tournament_id = target_tournament_id)
    OR EXISTS (SELECT FROM match_results WHERE tournament_id = target_tournament_id);
END $$;

-- Counts every record, such as a club's entry for a player that the tournament's committee does not follow.
CREATE FUNCTION is_tournament_in_use(own_tournament_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT has_tournament_records(id) FROM tournaments WHERE id = own_tournament_id AND org_id = get_managed_org_id()
  );
END $$;

ALTER TABLE tournaments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE,
  UPDATE (name, start_date, end_date, category, level, location, archived_at, is_cancelled)
  ON tournaments TO :request_role;
-- A committee reads a club's tournament only through the record of a shared player.
CREATE POLICY select_known ON tournaments FOR SELECT
  USING (org_id = ANY ((SELECT get_catalogue_org_ids())::uuid[]) OR has_tournament_records(id));
CREATE POLICY insert_as_manager ON tournaments FOR INSERT WITH CHECK (org_id = (SELECT get_managed_org_id()));
CREATE POLICY update_as_manager ON tournaments FOR UPDATE USING (org_id = (SELECT get_managed_org_id()));
CREATE POLICY delete_as_manager ON tournaments FOR DELETE USING (org_id = (SELECT get_managed_org_id()));

CALL add_player_record_policy('programme_entries');
CALL hide_from_specialists('programme_entries');
CALL add_player_record_write_policies('programme_entries', is_collaborative => true);
GRANT SELECT, DELETE, INSERT (player_id, org_id, tournament_id, start_date, end_date, status), UPDATE (status)
  ON programme_entries TO :request_role;
CREATE POLICY insert_from_catalogue ON programme_entries AS RESTRICTIVE FOR INSERT
  WITH CHECK (is_in_catalogue(tournament_id));

CALL add_player_record_policy('call_ups');
CALL add_player_record_write_policies('call_ups');
-- The answer's columns have no grant: only answer_call_up sets them.
GRANT SELECT, DELETE, INSERT (player_id, org_id, author_id, tournament_id, deadline, note, remind_at),
  UPDATE (deadline, chosen_deadline, chosen_start_date, note, remind_at)
  ON call_ups TO :request_role;
-- A share does not extend to call-ups, and specialists read none.
CREATE POLICY restrict_to_issuer_and_family ON call_ups AS RESTRICTIVE FOR SELECT USING (
  org_id = (SELECT get_coaching_org_id()) OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
);
CREATE POLICY insert_from_catalogue ON call_ups AS RESTRICTIVE FOR INSERT
  WITH CHECK (is_in_catalogue(tournament_id));

CREATE FUNCTION answer_call_up(call_up_id uuid, answer text) RETURNS void
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE call_ups SET status = answer, answered_by = get_account_id(), answered_at = now()
  WHERE id = call_up_id AND player_id = ANY (get_linked_player_ids());
  IF NOT FOUND THEN
    RAISE insufficient_privilege USING MESSAGE = format('permission denied for call-up %s', call_up_id);
  END IF;
END $$;

-- A result would otherwise reveal any tournament whose id its author knows.
CREATE POLICY refer_to_known_tournament ON match_results AS RESTRICTIVE USING (true)
  WITH CHECK (tournament_id IS NULL OR EXISTS (SELECT FROM tournaments WHERE id = match_results.tournament_id));
