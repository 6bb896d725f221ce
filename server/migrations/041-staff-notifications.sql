-- A coach who becomes a specialist loses these notifications with the records that they open.
ALTER POLICY exclude_former_coaches ON notifications USING (
  (SELECT get_role()) <> 'specialist' OR audience = 'family' OR group_id IS NOT NULL
  OR type !~ '^(absence|attachment|call_up|club_coach|comment|session)_'
);

-- select_own keeps the notifications of an archived group, whose posts, files and thread its members no longer read.
ALTER POLICY exclude_archived_threads ON notifications RENAME TO exclude_archived_groups;
ALTER POLICY exclude_archived_groups ON notifications USING (
  audience = 'family' OR group_id IS NULL OR group_id = ANY ((SELECT get_active_group_ids())::uuid[])
);
