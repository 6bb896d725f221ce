-- These functions check thread_participants once. Read through the policies, each table would check it again.

-- What a list shows of those thread_ids that the caller takes part in.
CREATE FUNCTION list_thread_summaries(thread_ids uuid[])
  RETURNS TABLE (
    id uuid, org_id uuid, player_id uuid, group_id uuid, last_revision integer, last_sequence integer,
    last_activity_at timestamptz, unread_count integer, group_name text, staff json, participants json,
    last_message json
  )
  LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 20 SET search_path = public, pg_temp AS $$
#variable_conflict use_column
DECLARE
  caller_id uuid := get_account_id();
BEGIN
  RETURN QUERY
    SELECT id, org_id, player_id, group_id, last_revision, last_sequence, last_activity_at,
      CASE
        WHEN caller_read_sequence >= last_sequence THEN 0
        ELSE (SELECT unread_count FROM count_unread_messages(thread.id, caller_id))
      END,
      (SELECT name FROM sharing_groups WHERE id = thread.group_id),
      to_json(ARRAY(
        SELECT (SELECT json_build_object('id', id, 'display_name', display_name, 'role', role) FROM accounts
          WHERE id = account_id)
        FROM thread_staff
        WHERE thread_id = thread.id
      )),
      participation.participants,
      (
        SELECT json_build_object('sender_id', sender_id, 'body', left(body, 120), 'attachment_kind', attachment_kind)
        FROM messages
        WHERE thread_id = thread.id AND sequence = last_sequence
      )
    FROM threads AS thread, LATERAL (
      SELECT json_agg(participant ORDER BY audience DESC, display_name) AS participants,
        bool_or(id = caller_id) AS includes_caller,
        max(read_sequence) FILTER (WHERE id = caller_id) AS caller_read_sequence
      FROM (
        -- Of an account's two rows, that of the family comes first.
        SELECT DISTINCT ON (id) id, display_name, role, role_label, audience,
          coalesce(read_sequence, 0) AS read_sequence, read_at
        FROM thread_participants
        JOIN accounts ON id = account_id
        LEFT JOIN read_positions USING (thread_id, account_id)
        WHERE thread_id = thread.id AND status = 'active'
        ORDER BY id, audience
      ) AS participant
    ) AS participation
    WHERE id = ANY (thread_ids) AND includes_caller;
END $$;

CREATE FUNCTION list_unread_counts() RETURNS TABLE (player_id uuid, unread_count integer)
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_id uuid := get_account_id();
  visible_ids uuid[] := get_thread_ids();
BEGIN
  RETURN QUERY
    SELECT thread.player_id, unread.unread_count
    FROM threads AS thread, count_unread_messages(thread.id, caller_id) AS unread
    WHERE thread.id = ANY (visible_ids);
END $$;

-- Everyone who has read or written in one of the caller's threads, former participants included.
CREATE FUNCTION list_thread_readers(target_thread_id uuid)
  RETURNS TABLE (id uuid, display_name text, read_sequence integer)
  LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 4 SET search_path = public, pg_temp AS $$
#variable_conflict use_column
BEGIN
  IF is_thread_participant(target_thread_id) THEN
    RETURN QUERY
      SELECT id, display_name, read_sequence
      FROM read_positions
      JOIN accounts ON id = account_id
      WHERE thread_id = target_thread_id;
  END IF;
END $$;
