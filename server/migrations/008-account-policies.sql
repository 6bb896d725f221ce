-- UPDATE is granted by column, so that no request can change who owns a row.

ALTER TABLE organisations ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON organisations TO :request_role;
CREATE POLICY select_related ON organisations FOR SELECT USING (
  id = (SELECT get_org_id())
  OR id = ANY ((SELECT get_ancestor_org_ids())::uuid[])
  OR is_related_organisation(id)
);

ALTER TABLE accounts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (display_name, role, status, locale, invited_at) ON accounts TO :request_role;
CREATE POLICY select_known ON accounts FOR SELECT USING (
  (role <> 'family' AND org_id = (SELECT get_org_id()))
  OR id = (SELECT get_account_id())
  OR org_id = (SELECT get_administered_org_id())
  OR (role <> 'family' AND is_related_organisation(org_id))
  OR EXISTS (SELECT FROM family_links WHERE account_id = accounts.id)
);
CREATE POLICY insert_as_admin ON accounts FOR INSERT
  WITH CHECK (org_id = (SELECT get_administered_org_id()) AND status = 'invited');
CREATE POLICY update_as_admin ON accounts FOR UPDATE USING (org_id = (SELECT get_administered_org_id()));
CREATE POLICY update_own ON accounts FOR UPDATE
  USING (id = (SELECT get_account_id()) AND role = (SELECT get_role()) AND status = 'active');

ALTER TABLE account_emails ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (email, is_email_confirmed) ON account_emails TO :request_role;
CREATE POLICY manage_own ON account_emails USING (account_id = (SELECT get_account_id()));
-- Only the holder can confirm an address.
CREATE POLICY manage_as_admin ON account_emails
  USING (org_id = (SELECT get_administered_org_id()))
  WITH CHECK (org_id = (SELECT get_administered_org_id()) AND NOT is_email_confirmed);

ALTER TABLE account_passwords ENABLE ROW LEVEL SECURITY;

-- An admin revokes tokens without being able to read or create one.
ALTER TABLE access_tokens ENABLE ROW LEVEL SECURITY;
GRANT SELECT (id, account_id), UPDATE (is_revoked) ON access_tokens TO :request_role;
CREATE POLICY revoke_as_admin ON access_tokens
  USING (org_id = (SELECT get_administered_org_id()))
  WITH CHECK (is_revoked);

ALTER TABLE link_tokens ENABLE ROW LEVEL SECURITY;
GRANT SELECT (account_id), DELETE ON link_tokens TO :request_role;
CREATE POLICY revoke_as_admin ON link_tokens USING (org_id = (SELECT get_administered_org_id()));

ALTER TABLE device_tokens ENABLE ROW LEVEL SECURITY;
GRANT SELECT (account_id), DELETE ON device_tokens TO :request_role;
CREATE POLICY revoke_as_admin ON device_tokens USING (org_id = (SELECT get_administered_org_id()));

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (read_at) ON notifications TO :request_role;
-- A notification disappears with the family link, role or group that it was addressed to.
CREATE POLICY select_own ON notifications FOR SELECT USING (
  account_id = (SELECT get_account_id())
  AND (player_id IS NOT NULL OR org_id = (SELECT get_org_id()))
  AND CASE audience
    WHEN 'family' THEN player_id IS NULL OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
    WHEN 'staff' THEN (SELECT get_role()) <> 'family'
      AND (group_id IS NULL OR group_id = ANY ((SELECT get_group_ids())::uuid[]))
      -- Every coach sees a player's sessions, but any other subject belongs to the full record.
      AND CASE
        WHEN player_id IS NULL THEN true
        WHEN subject_id IS NULL THEN EXISTS (SELECT FROM players WHERE id = notifications.player_id)
        ELSE EXISTS (SELECT FROM player_profiles WHERE player_id = notifications.player_id)
      END
  END
);
CREATE POLICY insert_about_visible_player ON notifications FOR INSERT WITH CHECK (
  org_id = (SELECT get_org_id())
  AND (player_id IS NULL OR EXISTS (SELECT FROM players WHERE id = notifications.player_id))
);
CREATE POLICY update_own ON notifications FOR UPDATE USING (account_id = (SELECT get_account_id()));

-- A coach who becomes a specialist loses these notifications with the rosters and call-ups that they open.
CREATE POLICY exclude_former_coaches ON notifications AS RESTRICTIVE FOR SELECT USING (
  (SELECT get_role()) <> 'specialist' OR audience = 'family' OR type !~ '^(absence|call_up|session)_'
);

ALTER TABLE audit_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON audit_entries TO :request_role;
CREATE POLICY select_as_admin ON audit_entries FOR SELECT
  USING (org_id = (SELECT get_administered_org_id()));
CREATE POLICY insert_own ON audit_entries FOR INSERT
  WITH CHECK (org_id = (SELECT get_org_id()) AND actor_id = (SELECT get_account_id()));
