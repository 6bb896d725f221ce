CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  scope text NOT NULL CHECK (scope IN ('organisation', 'families', 'staff', 'classes', 'sessions')),
  -- Its sessions were cancelled with it. The app titles it in the reader's language.
  is_cancellation boolean NOT NULL DEFAULT false,
  title text,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3),
  UNIQUE (id, org_id),
  CHECK (is_cancellation = (title IS NULL))
);
CREATE INDEX ON announcements (org_id, created_at, id);
CREATE INDEX ON announcements (author_id, created_at, id);

CREATE TABLE announcement_sessions (
  announcement_id uuid NOT NULL,
  session_id uuid NOT NULL,
  org_id uuid NOT NULL,
  PRIMARY KEY (announcement_id, session_id),
  FOREIGN KEY (announcement_id, org_id) REFERENCES announcements (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (session_id, org_id) REFERENCES sessions (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON announcement_sessions (session_id);

CREATE TABLE announcement_series (
  announcement_id uuid NOT NULL,
  series_id uuid NOT NULL,
  org_id uuid NOT NULL,
  PRIMARY KEY (announcement_id, series_id),
  FOREIGN KEY (announcement_id, org_id) REFERENCES announcements (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (series_id, org_id) REFERENCES session_series (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON announcement_series (series_id);

-- The players whose families were addressed.
CREATE TABLE announcement_players (
  announcement_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  PRIMARY KEY (announcement_id, player_id),
  FOREIGN KEY (announcement_id, org_id) REFERENCES announcements (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON announcement_players (player_id, announcement_id);

-- The accounts that it reached when it was sent. A row alone grants nothing; see select_as_recipient.
CREATE TABLE announcement_recipients (
  announcement_id uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  is_staff boolean NOT NULL,
  -- Equal to the announcement's, so that one index serves an account's list.
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  PRIMARY KEY (announcement_id, account_id)
);
CREATE INDEX ON announcement_recipients (account_id, created_at, announcement_id);

CREATE FUNCTION is_announcement_author(target_announcement_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM announcements
    WHERE id = target_announcement_id AND author_id = get_account_id() AND org_id = get_coaching_org_id()
  );
END $$;

CREATE FUNCTION is_session_participant(target_session_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM attendance JOIN family_links USING (player_id)
    WHERE session_id = target_session_id AND account_id = get_account_id() AND is_listed
  ) OR EXISTS (
    SELECT FROM sessions
    WHERE id = target_session_id AND coach_id = get_account_id() AND org_id = get_coaching_org_id()
  );
END $$;

-- The caller's children whose families an announcement addressed. The subquery makes it one lookup per child;
-- with a join, the planner scans every addressed player. It returns a table so that the planner inlines it.
CREATE FUNCTION list_addressed_children(target_announcement_id uuid) RETURNS TABLE (player_id uuid)
  LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT child_id
  FROM unnest((SELECT get_linked_player_ids())) AS child_id
  WHERE (SELECT true FROM announcement_players WHERE announcement_id = target_announcement_id AND player_id = child_id);
END;

ALTER TABLE announcements ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE, UPDATE (title, body, edited_at) ON announcements TO :request_role;
CREATE POLICY manage_as_author ON announcements
  USING (author_id = (SELECT get_account_id()) AND org_id = (SELECT get_coaching_org_id()));
CREATE POLICY limit_coach_scopes ON announcements AS RESTRICTIVE FOR INSERT
  WITH CHECK (scope IN ('classes', 'sessions') OR org_id = (SELECT get_managed_org_id()));
CREATE POLICY select_as_manager ON announcements FOR SELECT USING (org_id = (SELECT get_managed_org_id()));
CREATE POLICY delete_as_manager ON announcements FOR DELETE USING (org_id = (SELECT get_managed_org_id()));
-- An announcement disappears with the staff role or the family link that it was addressed to.
CREATE POLICY select_as_recipient ON announcements FOR SELECT USING (
  EXISTS (
    SELECT FROM announcement_recipients AS recipient
    WHERE recipient.announcement_id = announcements.id AND account_id = (SELECT get_account_id())
      AND (
        (is_staff AND announcements.org_id = (SELECT get_org_id()) AND (SELECT get_role()) <> 'family')
        OR EXISTS (SELECT FROM list_addressed_children(recipient.announcement_id))
      )
  )
);

-- A recipient reads only the sessions that they coach or that their children attend, and no series.
ALTER TABLE announcement_sessions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON announcement_sessions TO :request_role;
CREATE POLICY select_as_author_or_manager ON announcement_sessions FOR SELECT
  USING (org_id = (SELECT get_managed_org_id()) OR is_announcement_author(announcement_id));
CREATE POLICY select_as_participant ON announcement_sessions FOR SELECT USING (is_session_participant(session_id));
CREATE POLICY insert_as_author ON announcement_sessions FOR INSERT
  WITH CHECK (is_announcement_author(announcement_id));

ALTER TABLE announcement_series ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON announcement_series TO :request_role;
CREATE POLICY select_as_author_or_manager ON announcement_series FOR SELECT
  USING (org_id = (SELECT get_managed_org_id()) OR is_announcement_author(announcement_id));
CREATE POLICY insert_as_author ON announcement_series FOR INSERT
  WITH CHECK (is_announcement_author(announcement_id));

ALTER TABLE announcement_players ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON announcement_players TO :request_role;
CREATE POLICY select_as_family_or_author ON announcement_players FOR SELECT USING (
  player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  OR (is_announcement_author(announcement_id) AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[]))
);
-- A coach addresses only the players of their own sessions and series.
CREATE POLICY insert_as_author ON announcement_players FOR INSERT WITH CHECK (
  is_announcement_author(announcement_id) AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
  AND (
    org_id = (SELECT get_managed_org_id())
    OR player_id IN (
      SELECT player_id FROM attendance JOIN sessions ON sessions.id = session_id
      WHERE sessions.coach_id = (SELECT get_account_id()) AND is_listed
      UNION
      SELECT player_id FROM series_players JOIN session_series AS series ON series.id = series_id
      WHERE series.coach_id = (SELECT get_account_id())
    )
  )
);

ALTER TABLE announcement_recipients ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (read_at) ON announcement_recipients TO :request_role;
CREATE POLICY select_own_or_as_author ON announcement_recipients FOR SELECT
  USING (account_id = (SELECT get_account_id()) OR is_announcement_author(announcement_id));
CREATE POLICY insert_as_author ON announcement_recipients FOR INSERT
  WITH CHECK (is_announcement_author(announcement_id) AND read_at IS NULL);
CREATE POLICY update_own ON announcement_recipients FOR UPDATE USING (account_id = (SELECT get_account_id()));
CREATE POLICY reset_as_author ON announcement_recipients FOR UPDATE
  USING (is_announcement_author(announcement_id)) WITH CHECK (read_at IS NULL);

-- Both NULL unless the caller is the author. It checks that once, where the policy would for each row.
CREATE FUNCTION count_announcement_recipients(
  target_announcement_id uuid, OUT recipient_count integer, OUT read_count integer
) LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF is_announcement_author(target_announcement_id) THEN
    SELECT count(*), count(read_at) INTO recipient_count, read_count
    FROM announcement_recipients
    WHERE announcement_id = target_announcement_id;
  END IF;
END $$;

-- The accounts whose apps must refetch. A manager who deletes an announcement cannot read its recipients' rows.
CREATE FUNCTION get_announcement_recipient_ids(target_announcement_id uuid) RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN ARRAY(
    SELECT account_id FROM announcement_recipients JOIN announcements ON id = announcement_id
    WHERE id = target_announcement_id AND (org_id = get_managed_org_id() OR is_announcement_author(id))
  );
END $$;

-- Empty unless the caller is the author. A recipient who has lost the role or the family link, or whose
-- child is no longer shared, has no name and sorts last.
CREATE FUNCTION list_announcement_recipients(target_announcement_id uuid)
  RETURNS TABLE (
    id uuid, display_name text, search_name text, role text, is_staff boolean, player_ids uuid[], read_at timestamptz
  )
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT is_announcement_author(target_announcement_id) THEN
    RETURN;
  END IF;
  RETURN QUERY
    SELECT recipient.account_id, account.display_name, coalesce(account.search_name, '~'), account.role,
      recipient.is_staff, children.player_ids, recipient.read_at::timestamptz
    FROM announcement_recipients AS recipient
    CROSS JOIN LATERAL (
      -- As a FILTER, the addressed players are read once instead of once per recipient.
      SELECT array_agg(link.player_id) FILTER (
        WHERE link.player_id IN (SELECT player_id FROM announcement_players WHERE announcement_id = target_announcement_id)
      ) AS player_ids
      FROM family_links AS link
      WHERE link.account_id = recipient.account_id AND link.player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
    ) AS children
    LEFT JOIN accounts AS account ON account.id = recipient.account_id
      AND (children.player_ids IS NOT NULL OR (account.org_id = get_org_id() AND account.role <> 'family'))
    WHERE recipient.announcement_id = target_announcement_id;
END $$;

-- The sessions stay cancelled without their message, so the notifications about them stay too.
CREATE FUNCTION detach_cancellation_notifications() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE notifications SET subject_id = NULL WHERE subject_id = OLD.id AND type = 'cancellation_announced';
  RETURN OLD;
END $$;

CREATE TRIGGER detach_cancellation_notifications BEFORE DELETE ON announcements
  FOR EACH ROW WHEN (OLD.is_cancellation) EXECUTE FUNCTION detach_cancellation_notifications();
CALL delete_notifications_with('announcements');
