-- The primary key makes a new address void the previous one.
CREATE TABLE calendar_subscriptions (
  account_id uuid NOT NULL,
  org_id uuid NOT NULL,
  audience text NOT NULL CHECK (audience IN ('family', 'staff')),
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  fetched_at timestamptz(3),
  PRIMARY KEY (account_id, audience),
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);

ALTER TABLE calendar_subscriptions ENABLE ROW LEVEL SECURITY;
GRANT SELECT (account_id, audience, created_at, fetched_at), INSERT (account_id, org_id, audience, token_hash),
  UPDATE (token_hash, created_at, fetched_at), DELETE
  ON calendar_subscriptions TO :request_role;
CREATE POLICY manage_own ON calendar_subscriptions USING (account_id = (SELECT get_account_id()));

-- Deletes the subscriptions that their holders can no longer manage, so that a reactivation, a new role or a
-- new family link does not revive a forgotten address.
CREATE PROCEDURE delete_lapsed_calendar_subscriptions(account_ids uuid[])
  LANGUAGE sql
BEGIN ATOMIC
  DELETE FROM calendar_subscriptions USING accounts
  WHERE accounts.id = account_id AND account_id = ANY (account_ids) AND CASE
    WHEN status <> 'active' THEN true
    WHEN audience = 'staff' THEN role IN ('family', 'specialist')
    ELSE role <> 'family' AND NOT EXISTS (SELECT FROM family_links AS link WHERE link.account_id = accounts.id)
  END;
END;

-- Triggers, because the admin who changes an account cannot access its subscriptions.
CREATE FUNCTION revoke_account_calendars() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CALL delete_lapsed_calendar_subscriptions(ARRAY[NEW.id]);
  RETURN NULL;
END $$;

CREATE TRIGGER revoke_calendars AFTER UPDATE OF status, role ON accounts
  FOR EACH ROW WHEN (NEW.status <> OLD.status OR NEW.role <> OLD.role) EXECUTE FUNCTION revoke_account_calendars();

CREATE FUNCTION revoke_guardian_calendars() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CALL delete_lapsed_calendar_subscriptions(ARRAY[OLD.account_id]);
  RETURN NULL;
END $$;

CREATE TRIGGER revoke_calendars AFTER DELETE ON family_links
  FOR EACH ROW EXECUTE FUNCTION revoke_guardian_calendars();
