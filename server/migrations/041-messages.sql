-- Sending or deleting a message takes the next revision of its thread. A deleted message keeps its row,
-- without content, so that a phone that was offline learns of the deletion.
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

CREATE FUNCTION list_unread_messages(target_thread_id uuid, reader_id uuid) RETURNS TABLE (id uuid)
  LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT id
  FROM messages
  WHERE thread_id = target_thread_id AND sender_id IS DISTINCT FROM reader_id AND deleted_at IS NULL
    AND sequence > coalesce(
      (SELECT read_sequence FROM read_positions WHERE thread_id = target_thread_id AND account_id = reader_id),
      0
    );
END;

-- Keeps the sender's own messages out of the range that list_unread_messages scans. A message that was queued
-- offline can follow messages that its sender has not seen: those stay unread.
CREATE FUNCTION advance_sender_position() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO read_positions (thread_id, account_id, read_sequence)
  SELECT NEW.thread_id, NEW.sender_id, NEW.sequence
  WHERE NOT EXISTS (SELECT FROM list_unread_messages(NEW.thread_id, NEW.sender_id))
  ON CONFLICT (thread_id, account_id) DO UPDATE SET read_sequence = excluded.read_sequence;
  RETURN NULL;
END $$;

CREATE TRIGGER advance_sender_position AFTER INSERT ON messages
  FOR EACH ROW EXECUTE FUNCTION advance_sender_position();

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, thread_id, sender_id, body, attachment_key, attachment_kind),
  UPDATE (body, attachment_key, attachment_kind, deleted_at) ON messages TO :request_role;
CREATE POLICY select_with_thread ON messages FOR SELECT
  USING (EXISTS (SELECT FROM threads WHERE id = messages.thread_id));
CREATE POLICY insert_in_open_thread ON messages FOR INSERT WITH CHECK (
  sender_id = (SELECT get_account_id())
  AND EXISTS (SELECT FROM list_thread_participants(ARRAY[messages.thread_id]) WHERE audience = 'staff')
);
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

-- An inbox has at most one message_received notification per thread, whose record_count counts the messages.

-- Deletes the notifications that one of the caller's messages replaces, and returns their counts.
CREATE FUNCTION delete_replaced_notifications(message_id uuid) RETURNS TABLE (account_id uuid, record_count integer)
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    DELETE FROM notifications AS notification
    USING messages AS message
    WHERE message.id = message_id AND sender_id = get_account_id()
      AND subject_id = thread_id AND type = 'message_received' AND notification.account_id <> sender_id
    RETURNING notification.account_id, (data ->> 'record_count')::int;
END $$;

-- Lowers each notification of a thread to its account's unread count, deletes it at zero, and returns the
-- accounts whose inbox changed.
CREATE FUNCTION recount_message_notifications(target_thread_id uuid) RETURNS SETOF uuid
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  outdated record;
BEGIN
  FOR outdated IN
    SELECT id, account_id, unread_count
    FROM notifications,
      LATERAL (SELECT count(*) AS unread_count FROM list_unread_messages(subject_id, account_id)) AS unread
    WHERE subject_id = target_thread_id AND type = 'message_received'
      AND unread_count < (data ->> 'record_count')::int
      AND EXISTS (SELECT FROM list_thread_participants(ARRAY[target_thread_id]))
  LOOP
    IF outdated.unread_count = 0 THEN
      DELETE FROM notifications WHERE id = outdated.id;
    ELSE
      UPDATE notifications SET data = data || jsonb_build_object('record_count', outdated.unread_count)
      WHERE id = outdated.id;
    END IF;
    RETURN NEXT outdated.account_id;
  END LOOP;
END $$;

-- select_own keeps the notifications of an archived group, whose thread its members no longer read.
CREATE POLICY exclude_archived_threads ON notifications AS RESTRICTIVE FOR SELECT USING (
  type <> 'message_received' OR audience = 'family'
  OR group_id IS NULL OR group_id = ANY ((SELECT get_active_group_ids())::uuid[])
);
