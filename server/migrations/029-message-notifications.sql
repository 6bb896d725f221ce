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
    FROM notifications, count_unread_messages(subject_id, account_id)
    WHERE subject_id = target_thread_id AND type = 'message_received'
      AND unread_count < (data ->> 'record_count')::int
      AND target_thread_id = ANY ((SELECT get_thread_ids())::uuid[])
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
