GRANT UPDATE (start_date) ON session_series TO :request_role;

-- Also counts what the manager cannot read, such as the attachment of a group that they are not a member of.
CREATE FUNCTION has_session_history(own_session_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN has_recorded_attendance(own_session_id)
    OR EXISTS (SELECT FROM attachments WHERE session_id = own_session_id AND org_id = get_managed_org_id())
    OR EXISTS (SELECT FROM announcement_sessions WHERE session_id = own_session_id AND org_id = get_managed_org_id());
END $$;
