-- A copy of players.search_name, so that one index sorts and searches a league's players across all their clubs.
ALTER TABLE player_organisations ADD COLUMN player_search_name text COLLATE "C";
UPDATE player_organisations SET player_search_name = (SELECT search_name FROM players WHERE id = player_id);
ALTER TABLE player_organisations ALTER COLUMN player_search_name SET NOT NULL;
CREATE INDEX ON player_organisations (org_id, player_search_name, player_id) INCLUDE (home_org_id)
  WHERE revoked_at IS NULL;

CREATE FUNCTION copy_search_name() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT search_name INTO NEW.player_search_name FROM players WHERE id = NEW.player_id;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_search_name BEFORE INSERT ON player_organisations
  FOR EACH ROW EXECUTE FUNCTION copy_search_name();

CREATE FUNCTION update_search_name_copies() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE player_organisations SET player_search_name = NEW.search_name WHERE player_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER update_search_name_copies AFTER UPDATE OF first_name, last_name ON players
  FOR EACH ROW WHEN (NEW.search_name <> OLD.search_name) EXECUTE FUNCTION update_search_name_copies();
