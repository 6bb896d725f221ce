CREATE TABLE tournaments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  category text NOT NULL,
  level text NOT NULL,
  location text NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (to_search_text(name || ' ' || location || ' ' || category)) STORED,
  -- When it left the catalogue. A tournament with records is archived instead of deleted.
  archived_at timestamptz(3),
  -- Whether it was archived before its end.
  is_cancelled boolean NOT NULL DEFAULT false,
  UNIQUE (id, name),
  UNIQUE (id, start_date, end_date),
  CHECK (start_date <= end_date),
  CHECK (archived_at IS NOT NULL OR NOT is_cancelled)
);
CREATE INDEX ON tournaments (org_id, start_date, id, end_date) WHERE archived_at IS NULL;
CREATE INDEX ON tournaments (org_id, category, level) INCLUDE (id) WHERE archived_at IS NULL;

-- Each organisation that follows a player has its own entries, since a committee and a league may not read
-- each other's. The dates are the tournament's, kept here so that an index sorts a player's programme.
CREATE TABLE programme_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  tournament_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('planned', 'entered', 'withdrawn')),
  -- Whether the entry rests on the accepted call-up with the same player, tournament and organisation.
  is_from_call_up boolean NOT NULL DEFAULT false,
  UNIQUE (tournament_id, player_id, org_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE,
  FOREIGN KEY (tournament_id, start_date, end_date) REFERENCES tournaments (id, start_date, end_date)
    ON UPDATE CASCADE
);
CREATE INDEX ON programme_entries (player_id, start_date, id);
CREATE INDEX ON programme_entries (player_id, end_date, start_date);

CREATE TABLE call_ups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  tournament_id uuid NOT NULL REFERENCES tournaments,
  deadline timestamptz(3) NOT NULL,
  -- The deadline that the author chose and the tournament's first day at that time, once its dates have changed.
  chosen_deadline timestamptz(3),
  chosen_start_date date,
  note text,
  -- 'expired' is never stored: the domain's getCallUpStatus derives it from the deadline.
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined')),
  answered_by uuid REFERENCES accounts ON DELETE SET NULL,
  answered_at timestamptz(3),
  -- NULL once the reminder is handled, or when the deadline leaves no time for one.
  remind_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (tournament_id, player_id, org_id),
  CHECK ((status = 'pending') = (answered_at IS NULL)),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON call_ups (player_id, deadline, id);
CREATE INDEX ON call_ups (org_id, tournament_id) INCLUDE (player_id);
CREATE INDEX ON call_ups (remind_at) WHERE remind_at IS NOT NULL;
CREATE INDEX ON call_ups (author_id);
CREATE INDEX ON call_ups (answered_by);

-- The result of a catalogue tournament carries that tournament's name.
ALTER TABLE match_results
  ADD FOREIGN KEY (tournament_id, event_name) REFERENCES tournaments (id, name) ON UPDATE CASCADE,
  ADD CHECK (tournament_id IS NULL OR event_name IS NOT NULL);
CREATE INDEX ON match_results (tournament_id, player_id) WHERE tournament_id IS NOT NULL;

CALL delete_notifications_with('tournaments');
CALL delete_notifications_with('programme_entries');

-- A call-up's notifications open its tournament, which is therefore their subject.
CREATE FUNCTION delete_call_up_notifications() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM notifications
  WHERE subject_id = OLD.tournament_id AND player_id = OLD.player_id AND org_id = OLD.org_id
    AND type IN ('call_up_issued', 'call_up_reminder', 'call_up_changed');
  RETURN NULL;
END $$;
CREATE TRIGGER delete_notifications AFTER DELETE ON call_ups
  FOR EACH ROW EXECUTE FUNCTION delete_call_up_notifications();

-- Triggers, because the family that answers cannot write the programme.
CREATE FUNCTION add_call_up_entry() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO programme_entries AS entry
    (player_id, org_id, tournament_id, start_date, end_date, status, is_from_call_up)
  SELECT NEW.player_id, NEW.org_id, id, start_date, end_date, 'planned', true
  FROM tournaments
  WHERE id = NEW.tournament_id
  ON CONFLICT (tournament_id, player_id, org_id)
    DO UPDATE SET status = 'planned', is_from_call_up = true WHERE entry.status = 'withdrawn';
  RETURN NULL;
END $$;

CREATE TRIGGER add_entry_on_acceptance AFTER UPDATE OF status ON call_ups
  FOR EACH ROW WHEN (OLD.status <> 'accepted' AND NEW.status = 'accepted') EXECUTE FUNCTION add_call_up_entry();

-- A player whom staff have entered since stays listed as withdrawn, as the organiser has to be told.
-- The entry of a past tournament is history, and stays.
CREATE FUNCTION remove_call_up_entry() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  entry_id uuid := (
    SELECT id FROM programme_entries
    WHERE tournament_id = OLD.tournament_id AND player_id = OLD.player_id AND org_id = OLD.org_id
      AND is_from_call_up AND end_date >= current_date
  );
BEGIN
  DELETE FROM programme_entries WHERE id = entry_id AND status = 'planned';
  UPDATE programme_entries SET status = 'withdrawn', is_from_call_up = false WHERE id = entry_id;
  RETURN NULL;
END $$;

CREATE TRIGGER remove_entry_on_refusal AFTER UPDATE OF status ON call_ups
  FOR EACH ROW WHEN (OLD.status = 'accepted' AND NEW.status <> 'accepted') EXECUTE FUNCTION remove_call_up_entry();
CREATE TRIGGER remove_entry_on_withdrawal AFTER DELETE ON call_ups
  FOR EACH ROW WHEN (OLD.status = 'accepted') EXECUTE FUNCTION remove_call_up_entry();
