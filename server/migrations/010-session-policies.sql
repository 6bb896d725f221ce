ALTER TABLE session_series ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE,
  UPDATE (title, weekday_index, start_time, end_time, end_date, skipped_ranges, court, coach_id)
  ON session_series TO :request_role;
CREATE POLICY select_as_coach ON session_series FOR SELECT USING (org_id = (SELECT get_coaching_org_id()));
CREATE POLICY manage_as_manager ON session_series USING (org_id = (SELECT get_managed_org_id()));

ALTER TABLE series_players ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON series_players TO :request_role;
CREATE POLICY select_as_coach ON series_players FOR SELECT USING (org_id = (SELECT get_coaching_org_id()));
CREATE POLICY manage_as_manager ON series_players USING (org_id = (SELECT get_managed_org_id()));
CREATE POLICY exclude_revoked_players ON series_players AS RESTRICTIVE
  USING (player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[]));

-- Sees the rows of players whose share was revoked too: their families keep the history.
CREATE FUNCTION has_recorded_attendance(own_session_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM attendance WHERE session_id = own_session_id AND org_id = get_org_id() AND status <> 'expected'
  );
END $$;

ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE, UPDATE (series_date, title, starts_at, ends_at, court, coach_id, cancelled_at)
  ON sessions TO :request_role;
CREATE POLICY select_visible ON sessions FOR SELECT USING (
  org_id = (SELECT get_coaching_org_id())
  OR EXISTS (SELECT FROM attendance WHERE session_id = sessions.id AND is_listed)
);
CREATE POLICY insert_as_manager ON sessions FOR INSERT WITH CHECK (org_id = (SELECT get_managed_org_id()));
CREATE POLICY update_as_manager_or_own_coach ON sessions FOR UPDATE USING (
  org_id = (SELECT get_managed_org_id())
  OR (org_id = (SELECT get_coaching_org_id()) AND coach_id = (SELECT get_account_id()))
);
CREATE POLICY delete_without_attendance ON sessions FOR DELETE
  USING (org_id = (SELECT get_managed_org_id()) AND NOT has_recorded_attendance(id));

CALL add_player_record_policy('attendance');
GRANT SELECT, INSERT, DELETE, UPDATE (status, update_id, is_rostered) ON attendance TO :request_role;
CREATE POLICY select_roster_as_coach ON attendance FOR SELECT USING (
  org_id = (SELECT get_coaching_org_id()) AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
);
CREATE POLICY insert_as_manager ON attendance FOR INSERT WITH CHECK (
  org_id = (SELECT get_managed_org_id()) AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
);
CREATE POLICY update_as_coach_or_family ON attendance FOR UPDATE USING (
  (org_id = (SELECT get_coaching_org_id()) AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[]))
  OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
);
CREATE POLICY delete_unrecorded ON attendance FOR DELETE USING (
  org_id = (SELECT get_managed_org_id()) AND status = 'expected'
  AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
);

-- An update carries the absence reason, so its readers are only the family and the coaching staff of
-- the session's organisation.
ALTER TABLE attendance_updates ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON attendance_updates TO :request_role;
CREATE POLICY select_as_coach_or_family ON attendance_updates FOR SELECT USING (
  (org_id = (SELECT get_coaching_org_id()) AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[]))
  OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
);
CREATE POLICY insert_as_source ON attendance_updates FOR INSERT WITH CHECK (
  reported_by = (SELECT get_account_id())
  AND CASE source
    WHEN 'staff' THEN org_id = (SELECT get_coaching_org_id())
    WHEN 'family' THEN player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  END
  AND org_id = (
    SELECT org_id FROM attendance
    WHERE session_id = attendance_updates.session_id AND player_id = attendance_updates.player_id
  )
);
