-- When the player left the organisation. An archived player keeps every record and every family link.
ALTER TABLE players ADD COLUMN archived_at timestamptz(3);
CREATE INDEX ON players (org_id) WHERE archived_at IS NOT NULL;

-- Ends what an organisation has planned for a player who leaves it, by archiving or by the revocation of a
-- share. None of it comes back with the player, so nobody regains access without the family knowing.
CREATE PROCEDURE end_player_plans(target_player_id uuid, target_org_id uuid) LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM series_players WHERE player_id = target_player_id AND org_id = target_org_id;
  UPDATE attendance SET is_rostered = false
  WHERE player_id = target_player_id AND org_id = target_org_id AND starts_at > now();
  -- With a chosen_deadline, the next change of the tournament's dates would reopen the call-up.
  UPDATE call_ups SET deadline = least(deadline, now()), remind_at = NULL, chosen_deadline = NULL, chosen_start_date = NULL
  WHERE player_id = target_player_id AND org_id = target_org_id AND coalesce(chosen_deadline, deadline) > now();
  UPDATE programme_entries SET status = 'withdrawn'
  WHERE player_id = target_player_id AND org_id = target_org_id AND start_date > current_date;
  UPDATE sharing_groups SET archived_at = now()
  WHERE player_id = target_player_id AND org_id = target_org_id AND archived_at IS NULL;
END $$;

-- A trigger, because the club that revokes a share cannot write the recipient's records.
CREATE FUNCTION end_recipient_plans() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CALL end_player_plans(NEW.player_id, NEW.org_id);
  RETURN NULL;
END $$;

CREATE TRIGGER end_recipient_plans AFTER UPDATE OF revoked_at ON player_organisations
  FOR EACH ROW WHEN (NEW.revoked_at IS NOT NULL) EXECUTE FUNCTION end_recipient_plans();

-- The only way to write archived_at: a column grant would let a guardian write it too.
CREATE FUNCTION set_player_archived(target_player_id uuid, is_archived boolean) RETURNS void
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  own_org_id uuid := get_administered_org_id();
BEGIN
  UPDATE players SET archived_at = CASE WHEN is_archived THEN now() END
  WHERE id = target_player_id AND org_id = own_org_id;
  IF NOT FOUND THEN
    RAISE insufficient_privilege USING MESSAGE = format('permission denied for player %s', target_player_id);
  END IF;
  IF is_archived THEN
    CALL end_player_plans(target_player_id, own_org_id);
  END IF;
END $$;

-- The series of an earlier season that this one is a copy of.
ALTER TABLE session_series
  ADD COLUMN source_series_id uuid,
  ADD FOREIGN KEY (source_series_id, org_id) REFERENCES session_series (id, org_id)
    ON DELETE SET NULL (source_series_id);
CREATE INDEX ON session_series (source_series_id) WHERE source_series_id IS NOT NULL;
