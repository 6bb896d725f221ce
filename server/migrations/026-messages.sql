-- Sending or deleting a message takes the next revision of its thread. A deleted message keeps its row,
-- without content, so that a phone that was offline receives the deletion.
CREATE TABLE messages (
  -- The client generates id, so a replay is a conflict.
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- The revision at which the message was sent, which orders the thread.
  sequence integer NOT NULL,
  -- The revision of its latest change.
  revision integer NOT NULL,
  sender_id uuid REFERENCES accounts ON DELETE SET NULL,
  body text,
  attachment_key uuid,
  -- A copy of the file's kind, because this table's policies cannot read files.
  attachment_kind text CHECK (attachment_kind IN ('image', 'video', 'pdf')),
  sent_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  UNIQUE (thread_id, sequence),
  UNIQUE (thread_id, revision),
  CHECK ((attachment_key IS NULL) = (attachment_kind IS NULL)),
  CHECK ((deleted_at IS NOT NULL) = (body IS NULL AND attachment_key IS NULL))
);
CREATE INDEX ON messages (sender_id);

CALL add_file_reference('messages', 'attachment_key');
CALL add_file_description('messages', 'attachment_key');

-- The thread's row stays locked until the commit, so revisions become visible in order: whoever has seen one
-- has missed none below it. A timestamp gives no such guarantee.
CREATE FUNCTION assign_message_sequence() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE threads
  SET last_revision = last_revision + 1, last_sequence = last_revision + 1,
    last_activity_at = greatest(last_activity_at, clock_timestamp())
  WHERE id = NEW.thread_id
  RETURNING last_revision, last_sequence, last_activity_at INTO NEW.revision, NEW.sequence, NEW.sent_at;
  RETURN NEW;
END $$;

CREATE TRIGGER assign_sequence BEFORE INSERT ON messages FOR EACH ROW EXECUTE FUNCTION assign_message_sequence();

CREATE FUNCTION assign_message_revision() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE threads SET last_revision = last_revision + 1 WHERE id = NEW.thread_id
  RETURNING last_revision INTO NEW.revision;
  RETURN NEW;
END $$;

CREATE TRIGGER assign_revision BEFORE UPDATE OF deleted_at ON messages
  FOR EACH ROW EXECUTE FUNCTION assign_message_revision();

-- Capped at 100. It returns a table so that the planner inlines it.
CREATE FUNCTION count_unread_messages(target_thread_id uuid, reader_id uuid) RETURNS TABLE (unread_count integer)
  LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT count(*)::int
  FROM (
    SELECT FROM messages
    WHERE thread_id = target_thread_id AND sender_id IS DISTINCT FROM reader_id AND deleted_at IS NULL
      AND sequence > (
        SELECT coalesce(max(read_sequence), 0) FROM read_positions
        WHERE thread_id = target_thread_id AND account_id = reader_id
      )
    ORDER BY sequence
    LIMIT 100
  ) AS unread;
END;

-- Keeps the sender's own messages out of the range that count_unread_messages scans. A message that was queued
-- offline can follow messages that its sender has not seen: those stay unread.
CREATE FUNCTION advance_sender_position() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO read_positions (thread_id, account_id, read_sequence)
  SELECT NEW.thread_id, NEW.sender_id, CASE WHEN unread_count = 0 THEN NEW.sequence ELSE 0 END
  FROM count_unread_messages(NEW.thread_id, NEW.sender_id)
  ON CONFLICT (thread_id, account_id)
    DO UPDATE SET read_sequence = greatest(read_positions.read_sequence, excluded.read_sequence);
  RETURN NULL;
END $$;

CREATE TRIGGER advance_sender_position AFTER INSERT ON messages
  FOR EACH ROW EXECUTE FUNCTION advance_sender_position();

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, thread_id, sender_id, body, attachment_key, attachment_kind),
  UPDATE (body, attachment_key, attachment_kind, deleted_at) ON messages TO :request_role;
CREATE POLICY select_as_participant ON messages FOR SELECT
  USING (thread_id IN (SELECT unnest(get_thread_ids())));
CREATE POLICY insert_as_participant ON messages FOR INSERT
  WITH CHECK (sender_id = (SELECT get_account_id()) AND is_thread_participant(thread_id));
CREATE POLICY delete_as_sender_or_guardian ON messages FOR UPDATE
  USING (
    deleted_at IS NULL AND EXISTS (
      SELECT FROM threads
      WHERE id = messages.thread_id AND (
        sender_id = (SELECT get_account_id())
        OR (attachment_kind <> 'pdf' AND player_id = ANY ((SELECT get_linked_player_ids())::uuid[]))
      )
    )
  )
  WITH CHECK (deleted_at IS NOT NULL);
