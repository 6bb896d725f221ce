-- A thread joins a player's guardians and either the members of a sharing group or, in a direct thread, the
-- accounts of thread_staff.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  -- The organisation of the thread's staff.
  org_id uuid NOT NULL,
  group_id uuid UNIQUE,
  -- Equal for direct threads that were opened with the same staff.
  staff_key text CHECK ((staff_key IS NULL) <> (group_id IS NULL)),
  -- The triggers of messages maintain these three.
  last_revision integer NOT NULL DEFAULT 0,
  last_sequence integer NOT NULL DEFAULT 0,
  last_activity_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (player_id, staff_key),
  UNIQUE (id, player_id, org_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE,
  FOREIGN KEY (group_id, player_id, org_id) REFERENCES sharing_groups (id, player_id, org_id) ON DELETE CASCADE
);

CREATE TABLE thread_staff (
  thread_id uuid NOT NULL,
  account_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  PRIMARY KEY (thread_id, account_id),
  FOREIGN KEY (thread_id, player_id, org_id) REFERENCES threads (id, player_id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON thread_staff (account_id);

-- The account has read, or written, every message of the thread up to read_sequence. Every sender has a row.
CREATE TABLE read_positions (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  read_sequence integer NOT NULL,
  -- NULL while the account has only written.
  read_at timestamptz(3),
  PRIMARY KEY (thread_id, account_id)
);
CREATE INDEX ON read_positions (account_id);

CALL delete_notifications_with('threads');

CREATE FUNCTION create_group_thread() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO threads (player_id, org_id, group_id) VALUES (NEW.player_id, NEW.org_id, NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER create_thread AFTER INSERT ON sharing_groups FOR EACH ROW EXECUTE FUNCTION create_group_thread();
INSERT INTO threads (player_id, org_id, group_id) SELECT player_id, org_id, id FROM sharing_groups;

-- The request role has no grant on this view: the functions below read it as the owner.
-- Who takes part in each thread now: the player's guardians, the members of its active group, and the
-- accounts of thread_staff that still read the player's full record. Policies, events and pushes all derive
-- from this view. A guardian who is also among the staff has two rows.
CREATE VIEW thread_participants WITH (security_invoker = true) AS
  SELECT threads.id AS thread_id, account_id, text 'family' AS audience, NULL::text AS role_label
  FROM threads
  JOIN family_links USING (player_id)
  UNION ALL
  SELECT threads.id, account_id, 'staff', role_label
  FROM threads
  JOIN active_group_members USING (group_id)
  UNION ALL
  SELECT thread_id, account_id, 'staff', NULL
  FROM thread_staff AS staff
  JOIN accounts ON accounts.id = account_id
  WHERE NOT EXISTS (
      SELECT FROM player_organisations
      WHERE player_id = staff.player_id AND org_id = staff.org_id AND revoked_at IS NOT NULL
    )
    -- With EXISTS in place of these subqueries, the planner hashes the whole of attendance.
    AND (
      role IN ('admin', 'section_head')
      OR (
        SELECT role = 'coach' FROM player_teachers
        WHERE player_id = staff.player_id AND account_id = staff.account_id
        LIMIT 1
      )
      OR (
        SELECT true FROM sharing_groups
        JOIN group_members ON group_id = sharing_groups.id
        WHERE player_id = staff.player_id AND account_id = staff.account_id AND archived_at IS NULL
        LIMIT 1
      )
    );

-- The threads that the caller takes part in.
CREATE FUNCTION get_thread_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_id uuid := get_account_id();
BEGIN
  -- The same result, with a plan that leaves out the staff.
  IF get_role() = 'family' THEN
    RETURN ARRAY(SELECT thread_id FROM thread_participants WHERE account_id = caller_id AND audience = 'family');
  END IF;
  RETURN ARRAY(SELECT thread_id FROM thread_participants WHERE account_id = caller_id);
END $$;

-- For one thread, this is faster than get_thread_ids, which lists hundreds for a section head.
CREATE FUNCTION is_thread_participant(target_thread_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN get_account_id() = ANY (ARRAY(SELECT account_id FROM thread_participants WHERE thread_id = target_thread_id));
END $$;

-- The active teachers and section heads of a player whose full record the caller reads, except its guardians.
CREATE FUNCTION get_recipient_ids(target_player_id uuid) RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN ARRAY(
    SELECT id
    FROM player_organisations
    JOIN accounts USING (org_id)
    WHERE player_id = target_player_id AND get_player_relations(target_player_id) <> '{}'
      AND revoked_at IS NULL AND status = 'active' AND role IN ('admin', 'section_head', 'coach')
      AND (role = 'section_head' OR id IN (SELECT account_id FROM player_teachers WHERE player_id = target_player_id))
    EXCEPT
    SELECT account_id FROM family_links WHERE player_id = target_player_id
  );
END $$;

-- Returns the direct thread of a player with staff_ids, after creating it if needed. Returns NULL unless they
-- belong to one organisation, and each is a recipient of get_recipient_ids or the calling coach, who must be
-- one of them.
CREATE FUNCTION open_direct_thread(target_player_id uuid, staff_ids uuid[]) RETURNS uuid
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  relations text[] := get_player_relations(target_player_id);
  recipient_ids uuid[] := get_recipient_ids(target_player_id);
  is_allowed boolean := CASE
    WHEN 'guardian' = ANY (relations) THEN staff_ids <@ recipient_ids
    WHEN 'coach' = ANY (relations)
      THEN staff_ids <@ (recipient_ids || get_account_id()) AND get_account_id() = ANY (staff_ids)
  END;
  org_ids uuid[] := ARRAY(SELECT DISTINCT org_id FROM accounts WHERE id = ANY (staff_ids));
  new_staff_key text := md5(ARRAY(SELECT DISTINCT id FROM unnest(staff_ids) AS id ORDER BY id)::text);
BEGIN
  IF is_allowed IS NOT TRUE OR cardinality(org_ids) <> 1 THEN
    RETURN NULL;
  END IF;
  WITH thread AS (
    INSERT INTO threads (player_id, org_id, staff_key) VALUES (target_player_id, org_ids[1], new_staff_key)
    ON CONFLICT DO NOTHING
    RETURNING id, player_id, org_id
  )
  INSERT INTO thread_staff (thread_id, player_id, org_id, account_id)
  SELECT DISTINCT id, player_id, org_id, unnest(staff_ids) FROM thread;
  RETURN (SELECT id FROM threads WHERE player_id = target_player_id AND staff_key = new_staff_key);
END $$;

ALTER TABLE threads ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON threads TO :request_role;
CREATE POLICY select_as_participant ON threads FOR SELECT USING (id = ANY ((SELECT get_thread_ids())::uuid[]));

ALTER TABLE thread_staff ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON thread_staff TO :request_role;
CREATE POLICY select_as_participant ON thread_staff FOR SELECT
  USING (thread_id = ANY ((SELECT get_thread_ids())::uuid[]));

ALTER TABLE read_positions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (read_sequence, read_at) ON read_positions TO :request_role;
CREATE POLICY manage_own ON read_positions
  USING (account_id = (SELECT get_account_id()) AND thread_id = ANY ((SELECT get_thread_ids())::uuid[]));
