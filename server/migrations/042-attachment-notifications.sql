-- Of the attachments that an author sends together, only the first has notifications. When it is deleted or changes
-- audience, the next one becomes their subject.
CREATE FUNCTION transfer_attachment_notifications() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  next_id uuid := (
    SELECT id FROM attachments
    WHERE session_id = OLD.session_id AND created_by = OLD.created_by AND audience = OLD.audience
      AND group_id IS NOT DISTINCT FROM OLD.group_id AND (created_at, id) > (OLD.created_at, OLD.id)
    ORDER BY created_at, id
    LIMIT 1
  );
BEGIN
  IF next_id IS NOT NULL AND NOT EXISTS (SELECT FROM notifications WHERE subject_id = next_id) THEN
    UPDATE notifications SET subject_id = next_id WHERE subject_id = OLD.id;
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

-- Not in a cascade from a session or a group, which deletes the next attachment too.
CREATE TRIGGER transfer_notifications BEFORE UPDATE OF audience, group_id OR DELETE ON attachments
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION transfer_attachment_notifications();
