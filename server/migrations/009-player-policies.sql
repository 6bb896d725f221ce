ALTER TABLE players ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (first_name, last_name, emergency_name, emergency_phone)
  ON players TO :request_role;
CREATE POLICY select_visible ON players FOR SELECT USING (
  org_id = (SELECT get_coaching_org_id())
  OR id = ANY ((SELECT get_linked_player_ids())::uuid[])
  OR id = ANY ((SELECT get_group_player_ids())::uuid[])
  -- Checked per row, because a league follows thousands of players and a query reads few of them.
  OR ((SELECT get_coaching_org_id()) IS NOT NULL AND can_organisation_read(id, org_id))
);
CREATE POLICY insert_as_admin ON players FOR INSERT WITH CHECK (org_id = (SELECT get_administered_org_id()));
CREATE POLICY update_as_admin_or_family ON players FOR UPDATE USING (
  org_id = (SELECT get_administered_org_id()) OR id = ANY ((SELECT get_linked_player_ids())::uuid[])
);

-- Gives a table with player_id and org_id columns the readers of a player's full record: the family,
-- and the managers and assigned staff of an organisation that may read the row.
CREATE PROCEDURE add_player_record_policy(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
  EXECUTE format(
    'CREATE POLICY select_player_record ON %s FOR SELECT USING (
      player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
      OR CASE
        WHEN (SELECT get_managed_org_id()) IS NULL THEN (
          player_id = ANY ((SELECT get_taught_player_ids())::uuid[])
          OR player_id = ANY ((SELECT get_group_player_ids())::uuid[])
        ) AND (org_id = (SELECT get_org_id()) OR can_organisation_read(player_id, org_id))
        WHEN org_id = (SELECT get_org_id()) THEN player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
        ELSE can_organisation_read(player_id, org_id)
      END
    )',
    table_name
  );
END $$;

-- Gives a table with player_id, org_id and author_id columns its writers: the accounts that have one of
-- the relations in writers (see get_player_relations), in the name of their own organisation. They edit
-- and delete their own rows, and managers delete any of their organisation's. A collaborative table needs
-- no author_id: every writer of the row's organisation edits and deletes the row.
CREATE PROCEDURE add_player_record_write_policies(
  table_name regclass, writers text[] DEFAULT '{coach}', is_collaborative boolean DEFAULT false
) LANGUAGE plpgsql AS $$
DECLARE
  writer_condition text := format(
    'org_id = (SELECT get_org_id()) AND get_player_relations(player_id) && %L::text[]', writers
  );
BEGIN
  IF NOT is_collaborative THEN
    writer_condition := 'author_id = (SELECT get_account_id()) AND ' || writer_condition;
  END IF;
  EXECUTE format('CREATE POLICY insert_as_writer ON %s FOR INSERT WITH CHECK (%s)', table_name, writer_condition);
  EXECUTE format('CREATE POLICY update_as_writer ON %s FOR UPDATE USING (%s)', table_name, writer_condition);
  EXECUTE format('CREATE POLICY delete_as_writer ON %s FOR DELETE USING (%s)', table_name, writer_condition);
  EXECUTE format(
    'CREATE POLICY delete_as_manager ON %s FOR DELETE USING (
      org_id = (SELECT get_managed_org_id()) AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
    )',
    table_name
  );
END $$;

CALL add_player_record_policy('player_profiles');
GRANT SELECT, INSERT, UPDATE (birth_date, club_coach_id) ON player_profiles TO :request_role;
CREATE POLICY insert_as_admin ON player_profiles FOR INSERT
  WITH CHECK (org_id = (SELECT get_administered_org_id()));
CREATE POLICY update_as_admin_or_family ON player_profiles FOR UPDATE USING (
  org_id = (SELECT get_administered_org_id()) OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
);

CALL add_player_record_policy('player_organisations');
GRANT SELECT, INSERT, UPDATE (revoked_at) ON player_organisations TO :request_role;
CREATE POLICY select_as_party ON player_organisations FOR SELECT USING (
  (org_id = (SELECT get_coaching_org_id()) AND revoked_at IS NULL)
  OR home_org_id = (SELECT get_managed_org_id())
);
-- Only the player's own organisation shares, and only upwards, so sharing is not transitive.
CREATE POLICY insert_as_home_manager ON player_organisations FOR INSERT WITH CHECK (
  home_org_id = (SELECT get_managed_org_id())
  AND (org_id = home_org_id OR org_id = ANY ((SELECT get_ancestor_org_ids())::uuid[]))
);
CREATE POLICY update_as_home_manager ON player_organisations FOR UPDATE
  USING (home_org_id = (SELECT get_managed_org_id()));

CALL add_player_record_policy('family_links');
GRANT SELECT, INSERT, DELETE ON family_links TO :request_role;
CREATE POLICY insert_as_admin ON family_links FOR INSERT
  WITH CHECK (org_id = (SELECT get_administered_org_id()));
CREATE POLICY delete_as_admin ON family_links FOR DELETE USING (org_id = (SELECT get_administered_org_id()));

CALL add_player_record_policy('sharing_groups');
GRANT SELECT ON sharing_groups TO :request_role;
-- A share does not extend to groups, and a specialist reads only their own.
CREATE POLICY exclude_other_groups ON sharing_groups AS RESTRICTIVE FOR SELECT USING (
  player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  OR org_id = (SELECT get_coaching_org_id())
  OR id = ANY ((SELECT get_group_ids())::uuid[])
);

ALTER TABLE group_members ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON group_members TO :request_role;
CREATE POLICY select_with_group ON group_members FOR SELECT
  USING (EXISTS (SELECT FROM sharing_groups WHERE id = group_members.group_id));
