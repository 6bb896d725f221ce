-- Foreign keys do most of an erasure. The request role has no DELETE grant on players or accounts: it calls
-- the functions below, which also remove what no foreign key reaches.

-- Rises with each erasure, which tells the staff's phones to purge their caches.
ALTER TABLE organisations ADD COLUMN erasure_count integer NOT NULL DEFAULT 0;

-- Keyed digests of erased players and addresses, with which an import recognises them in an old file.
CREATE TABLE erasure_digests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  digest text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON erasure_digests (org_id);

ALTER TABLE erasure_digests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (org_id, digest) ON erasure_digests TO :request_role;
CREATE POLICY select_as_admin ON erasure_digests FOR SELECT USING (org_id = (SELECT get_administered_org_id()));
CREATE POLICY insert_as_admin ON erasure_digests FOR INSERT WITH CHECK (org_id = (SELECT get_administered_org_id()));

CREATE INDEX ON audit_entries (actor_id);
CREATE INDEX ON audit_entries (account_id);
CREATE INDEX ON audit_entries (player_id);

-- A notification's data can hold the name of the account that caused it, and that of one other account.
ALTER TABLE notifications
  ADD COLUMN author_id uuid DEFAULT get_account_id() REFERENCES accounts ON DELETE CASCADE,
  ADD COLUMN named_account_id uuid REFERENCES accounts ON DELETE CASCADE;
CREATE INDEX ON notifications (author_id) WHERE author_id IS NOT NULL;
CREATE INDEX ON notifications (named_account_id) WHERE named_account_id IS NOT NULL;
-- One that names several siblings lists them in data.player_ids.
CREATE INDEX ON notifications USING gin ((data -> 'player_ids')) WHERE data ? 'player_ids';

-- The foreign key from attendance includes coach_id, so it stops cascading once the coach is erased.
CREATE FUNCTION cascade_coachless_session() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    DELETE FROM attendance WHERE session_id = OLD.id;
  ELSE
    UPDATE attendance SET starts_at = NEW.starts_at, coach_id = NEW.coach_id WHERE session_id = OLD.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER cascade_without_coach AFTER UPDATE OF starts_at, coach_id OR DELETE ON sessions
  FOR EACH ROW WHEN (OLD.coach_id IS NULL) EXECUTE FUNCTION cascade_coachless_session();

CREATE FUNCTION erase_player(target_id uuid) RETURNS void
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM players WHERE id = target_id AND org_id = get_administered_org_id()) THEN
    RAISE insufficient_privilege USING MESSAGE = format('permission denied for player %s', target_id);
  END IF;
  UPDATE organisations SET erasure_count = erasure_count + 1
  WHERE id IN (SELECT org_id FROM player_organisations WHERE player_id = target_id AND revoked_at IS NULL);

  -- The files and announcements of a private lesson are about its only player.
  DELETE FROM attachments
  WHERE audience <> 'group' AND session_id IN (
    SELECT session_id FROM attendance AS own
    WHERE player_id = target_id AND is_listed
      AND NOT EXISTS (SELECT FROM attendance WHERE session_id = own.session_id AND player_id <> target_id AND is_listed)
  );
  DELETE FROM announcements
  WHERE scope IN ('classes', 'sessions') AND id IN (
    SELECT announcement_id FROM announcement_players AS own
    WHERE player_id = target_id
      AND NOT EXISTS (SELECT FROM announcement_players WHERE announcement_id = own.announcement_id AND player_id <> target_id)
  );

  DELETE FROM notifications WHERE data ? 'player_ids' AND data -> 'player_ids' ? target_id::text;
  DELETE FROM players WHERE id = target_id;
END $$;

CREATE FUNCTION erase_account(target_id uuid) RETURNS void
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target_email text;
BEGIN
  SELECT email INTO target_email FROM account_emails
  WHERE account_id = target_id AND org_id = get_administered_org_id();
  IF NOT FOUND THEN
    RAISE insufficient_privilege USING MESSAGE = format('permission denied for account %s', target_id);
  END IF;
  -- Waits for a message that the account is sending, and blocks the next one.
  PERFORM FROM accounts WHERE id = target_id FOR UPDATE;
  UPDATE organisations SET erasure_count = erasure_count + 1 WHERE id = get_org_id();

  UPDATE messages SET body = NULL, attachment_key = NULL, attachment_kind = NULL, deleted_at = now()
  WHERE sender_id = target_id;
  DELETE FROM accounts WHERE id = target_id;

  -- The view of jobs has no payload, but enqueue_jobs puts the account's id in the key.
  PERFORM graphile_worker.complete_jobs(
    ARRAY(SELECT id FROM graphile_worker.jobs WHERE strpos(key, target_id::text) > 0)
  );
  DELETE FROM rate_limits WHERE strpos(key, encode(sha256(convert_to(target_id::text, 'UTF8')), 'hex')) > 0;
  -- The counts of an address that another account uses stay: erasing must not grant new guesses at its password.
  DELETE FROM rate_limits
  WHERE strpos(key, encode(sha256(convert_to(target_email, 'UTF8')), 'hex')) > 0
    AND NOT EXISTS (SELECT FROM account_emails WHERE email = target_email);
END $$;
