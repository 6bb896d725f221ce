ALTER TABLE sessions ADD UNIQUE (id, org_id);
ALTER TABLE sharing_groups ADD UNIQUE (id, player_id, org_id);

CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  session_id uuid NOT NULL,
  file_key uuid NOT NULL,
  -- A copy of the file's kind, because this table's policies cannot read files.
  kind text NOT NULL CHECK (kind IN ('pdf', 'image', 'video')),
  audience text NOT NULL CHECK (audience IN ('staff', 'families', 'group')),
  group_id uuid CHECK ((group_id IS NOT NULL) = (audience = 'group')),
  player_id uuid CHECK ((player_id IS NOT NULL) = (audience = 'group')),
  created_by uuid REFERENCES accounts ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (session_id, org_id) REFERENCES sessions (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, player_id, org_id) REFERENCES sharing_groups (id, player_id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON attachments (session_id, created_at, id);
CREATE INDEX ON attachments (group_id, created_at, id) WHERE group_id IS NOT NULL;
CREATE INDEX ON attachments (created_by);

CALL add_file_reference('attachments', 'file_key');
CALL add_file_description('attachments', 'file_key');
CALL delete_notifications_with('attachments');

CREATE TRIGGER delete_former_audience_notifications AFTER UPDATE OF audience, group_id ON attachments
  FOR EACH ROW EXECUTE FUNCTION delete_subject_notifications();

-- The caller's groups that still give access.
CREATE FUNCTION get_active_group_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN ARRAY(SELECT group_id FROM active_group_members WHERE account_id = get_account_id());
END $$;

-- Reading attendance from a policy would also evaluate that table's policies, which are much slower.
CREATE FUNCTION has_child_in_session(target_session_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM attendance
    JOIN family_links USING (player_id)
    WHERE session_id = target_session_id AND is_listed AND account_id = get_account_id()
  );
END $$;

ALTER TABLE attachments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE, UPDATE (audience, group_id, player_id) ON attachments TO :request_role;

CREATE POLICY select_as_audience ON attachments FOR SELECT USING (
  CASE audience
    WHEN 'staff' THEN org_id = (SELECT get_coaching_org_id())
    WHEN 'families' THEN org_id = (SELECT get_coaching_org_id()) OR has_child_in_session(session_id)
    WHEN 'group' THEN group_id = ANY ((SELECT get_active_group_ids())::uuid[])
      OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  END
);
CREATE POLICY write_as_author ON attachments USING (
  created_by = (SELECT get_account_id()) AND org_id = (SELECT get_coaching_org_id())
  AND (group_id IS NULL OR group_id = ANY ((SELECT get_active_group_ids())::uuid[]))
);
CREATE POLICY delete_as_manager ON attachments FOR DELETE USING (
  org_id = (SELECT get_managed_org_id())
  AND (
    group_id IS NULL OR group_id = ANY ((SELECT get_active_group_ids())::uuid[])
    OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  )
);
CREATE POLICY delete_picture_as_guardian ON attachments FOR DELETE
  USING (kind <> 'pdf' AND player_id = ANY ((SELECT get_linked_player_ids())::uuid[]));
