ALTER TABLE players ADD COLUMN photo_key uuid;
CALL add_file_reference('players', 'photo_key');
GRANT UPDATE (photo_key) ON players TO :request_role;

-- [{ day, start, end }]: day 0 is Sunday, and the times are HH:mm.
ALTER TABLE player_profiles
  ADD COLUMN typical_week jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(typical_week) = 'array');
GRANT UPDATE (typical_week) ON player_profiles TO :request_role;

-- The family's consent to photos and videos. Every coach reads the answer, because any of them can attach
-- a photo to a session. Who answered, and when, is part of the full record.
ALTER TABLE players
  ADD COLUMN media_consent text NOT NULL DEFAULT 'unanswered'
    CHECK (media_consent IN ('unanswered', 'given', 'refused'));
ALTER TABLE player_profiles
  ADD COLUMN consent_answered_by uuid REFERENCES accounts ON DELETE SET NULL,
  ADD COLUMN consent_answered_at timestamptz(3);
CREATE INDEX ON player_profiles (consent_answered_by);

CREATE POLICY insert_unanswered ON players AS RESTRICTIVE FOR INSERT WITH CHECK (media_consent = 'unanswered');
CREATE POLICY insert_unanswered ON player_profiles AS RESTRICTIVE FOR INSERT
  WITH CHECK (consent_answered_by IS NULL AND consent_answered_at IS NULL);

-- The only way to write these columns: a column grant would let admins answer for a family.
CREATE FUNCTION set_media_consent(child_id uuid, answer text) RETURNS void
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF child_id <> ALL (get_linked_player_ids()) THEN
    RAISE insufficient_privilege USING MESSAGE = format('permission denied for player %s', child_id);
  END IF;
  UPDATE players SET media_consent = answer WHERE id = child_id;
  UPDATE player_profiles SET consent_answered_by = get_account_id(), consent_answered_at = now()
  WHERE player_id = child_id;
END $$;
