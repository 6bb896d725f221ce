ALTER TABLE sharing_groups
  ADD COLUMN search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED;
CREATE INDEX ON sharing_groups (org_id, search_name, id);

ALTER TABLE group_members ADD COLUMN added_at timestamptz NOT NULL DEFAULT clock_timestamp();

-- Whether the group is active and the caller is one of its members or an admin of its organisation.
CREATE FUNCTION can_manage_group(target_group_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM sharing_groups
    WHERE id = target_group_id AND archived_at IS NULL AND player_id <> ALL (get_revoked_player_ids())
      AND (org_id = get_administered_org_id() OR id = ANY (get_group_ids()))
  );
END $$;

CREATE FUNCTION has_group_members(target_group_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM group_members WHERE group_id = target_group_id);
END $$;

-- Whether a post, file or any other row references the group, even one hidden from the caller. The tables
-- come from the catalogue of foreign keys, so a new table needs no registration. Every group has a thread,
-- which counts once it has a message.
CREATE FUNCTION has_group_content(target_group_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  reference record;
  has_rows boolean;
BEGIN
  FOR reference IN
    SELECT conrelid::regclass AS table_name, source.attname AS column_name
    FROM pg_constraint
    JOIN pg_attribute AS target ON target.attrelid = confrelid AND target.attname = 'id'
    JOIN pg_attribute AS source
      ON source.attrelid = conrelid AND source.attnum = conkey[array_position(confkey, target.attnum)]
    WHERE confrelid = 'sharing_groups'::regclass
      AND conrelid NOT IN ('group_members'::regclass, 'notifications'::regclass, 'threads'::regclass)
  LOOP
    EXECUTE format('SELECT EXISTS (SELECT FROM %s WHERE %I = $1)', reference.table_name, reference.column_name)
      INTO has_rows USING target_group_id;
    IF has_rows THEN
      RETURN true;
    END IF;
  END LOOP;
  RETURN EXISTS (SELECT FROM threads WHERE group_id = target_group_id AND last_sequence > 0);
END $$;

GRANT INSERT, DELETE, UPDATE (name, archived_at) ON sharing_groups TO :request_role;
CREATE POLICY insert_as_coach ON sharing_groups FOR INSERT
  WITH CHECK (org_id = (SELECT get_org_id()) AND 'coach' = ANY (get_player_relations(player_id)));
-- A specialist renames a group, but does not archive it.
CREATE POLICY update_as_member_or_manager ON sharing_groups FOR UPDATE
  USING (
    can_manage_group(id)
    OR (org_id = (SELECT get_managed_org_id()) AND archived_at IS NULL AND can_organisation_read(player_id, org_id))
  )
  WITH CHECK (CASE WHEN archived_at IS NULL THEN can_manage_group(id) ELSE org_id = (SELECT get_coaching_org_id()) END);
CREATE POLICY delete_without_content ON sharing_groups FOR DELETE USING (
  org_id = (SELECT get_coaching_org_id())
  AND (can_manage_group(id) OR (org_id = (SELECT get_managed_org_id()) AND can_organisation_read(player_id, org_id)))
  AND NOT has_group_content(id)
);

GRANT INSERT, DELETE, UPDATE (role_label) ON group_members TO :request_role;
CREATE POLICY insert_as_member_or_admin ON group_members FOR INSERT WITH CHECK (can_manage_group(group_id));
-- An active group has no members only in the transaction that creates it; see close_empty_group.
CREATE POLICY insert_creator ON group_members FOR INSERT WITH CHECK (
  account_id = (SELECT get_account_id()) AND NOT has_group_members(group_id)
  AND EXISTS (SELECT FROM sharing_groups WHERE id = group_members.group_id AND archived_at IS NULL)
);
CREATE POLICY insert_only_staff ON group_members AS RESTRICTIVE FOR INSERT
  WITH CHECK (EXISTS (SELECT FROM accounts WHERE id = group_members.account_id AND role <> 'family'));
CREATE POLICY update_as_member_or_admin ON group_members FOR UPDATE USING (can_manage_group(group_id));
CREATE POLICY delete_as_member_or_admin ON group_members FOR DELETE USING (can_manage_group(group_id));

-- A trigger, because the last member can be a specialist, or an account that is being erased.
CREATE FUNCTION close_empty_group() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT has_group_members(OLD.group_id) THEN
    DELETE FROM sharing_groups WHERE id = OLD.group_id AND NOT has_group_content(id);
    UPDATE sharing_groups SET archived_at = now() WHERE id = OLD.group_id AND archived_at IS NULL;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER close_empty_group AFTER DELETE ON group_members
  FOR EACH ROW EXECUTE FUNCTION close_empty_group();

-- Without this, an account that became staff again would regain its players without the families knowing.
CREATE FUNCTION remove_from_groups() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM group_members WHERE account_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER remove_from_groups AFTER UPDATE OF role ON accounts
  FOR EACH ROW WHEN (NEW.role = 'family') EXECUTE FUNCTION remove_from_groups();
