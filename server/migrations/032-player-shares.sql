-- When the share was made or, after a revocation, made again.
ALTER TABLE player_organisations ADD COLUMN shared_at timestamptz(3) NOT NULL DEFAULT now();
GRANT UPDATE (shared_at) ON player_organisations TO :request_role;

ALTER TABLE audit_entries ADD COLUMN target_org_id uuid REFERENCES organisations;

ALTER TABLE organisations
  ADD COLUMN search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED;

-- The only notification that crosses organisations without a player_id: its readers have lost the player.
CREATE POLICY select_own_revocation ON notifications FOR SELECT USING (
  account_id = (SELECT get_account_id()) AND type = 'shared_player_removed'
  AND (SELECT get_managed_org_id()) IS NOT NULL
);

-- A club's staff lose a recipient's notifications with the records that they open.
CREATE POLICY exclude_revoked_senders ON notifications AS RESTRICTIVE FOR SELECT USING (
  audience = 'family' OR player_id IS NULL OR org_id = (SELECT get_org_id())
  OR can_organisation_read(player_id, org_id)
);

CREATE POLICY exclude_revoked_players ON audit_entries AS RESTRICTIVE FOR SELECT
  USING (player_id IS NULL OR player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[]));

-- Whether the caller's organisation follows one of the account's children now.
CREATE FUNCTION has_followed_child(guardian_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM family_links
    JOIN player_organisations AS membership USING (player_id)
    WHERE account_id = guardian_id AND membership.org_id = get_coaching_org_id() AND revoked_at IS NULL
  );
END $$;

CREATE POLICY exclude_revoked_families ON announcement_recipients AS RESTRICTIVE FOR SELECT
  USING (account_id = (SELECT get_account_id()) OR is_staff OR has_followed_child(account_id));
