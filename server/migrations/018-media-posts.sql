CREATE TABLE media_posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'video', 'voice')),
  file_key uuid NOT NULL,
  caption text,
  -- A voice note's levels, as the phone metered them while recording.
  waveform smallint[] CHECK (waveform IS NULL OR kind = 'voice'),
  -- NULL for the general audience.
  group_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (id, player_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE,
  FOREIGN KEY (group_id, player_id, org_id) REFERENCES sharing_groups (id, player_id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON media_posts (player_id, created_at, id);
CREATE INDEX ON media_posts (player_id, kind, created_at, id);
CREATE INDEX ON media_posts (group_id, created_at, id) WHERE group_id IS NOT NULL;
CREATE INDEX ON media_posts (author_id, created_at, id);

CREATE TABLE media_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  media_id uuid NOT NULL,
  player_id uuid NOT NULL,
  -- The author's organisation, which can differ from the post's.
  org_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  edited_at timestamptz(3),
  FOREIGN KEY (media_id, player_id) REFERENCES media_posts (id, player_id) ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON media_comments (media_id, created_at, id);
CREATE INDEX ON media_comments (player_id, org_id);
CREATE INDEX ON media_comments (author_id);

CALL add_file_reference('media_posts', 'file_key');
CALL add_file_description('media_posts', 'file_key');
CALL delete_notifications_with('media_posts');

CALL add_player_record_policy('media_posts');
CALL add_player_record_write_policies('media_posts', writers => '{coach,specialist}');
GRANT SELECT, INSERT, UPDATE (caption), DELETE ON media_posts TO :request_role;
-- Of the staff, a group's post is for its members only, and a general post is not for specialists.
CREATE POLICY restrict_to_audience ON media_posts AS RESTRICTIVE USING (
  (group_id IS NULL AND (SELECT get_coaching_org_id()) IS NOT NULL)
  OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  OR group_id = ANY ((SELECT get_active_group_ids())::uuid[])
);
-- A family link lets staff read every audience, but not post to it.
CREATE POLICY insert_for_own_audience ON media_posts AS RESTRICTIVE FOR INSERT WITH CHECK (
  (group_id IS NULL AND (SELECT get_coaching_org_id()) IS NOT NULL)
  OR group_id = ANY ((SELECT get_active_group_ids())::uuid[])
);
CREATE POLICY insert_with_consent ON media_posts AS RESTRICTIVE FOR INSERT WITH CHECK (
  kind = 'voice' OR EXISTS (SELECT FROM players WHERE id = media_posts.player_id AND media_consent <> 'refused')
);
CREATE POLICY delete_picture_as_guardian ON media_posts FOR DELETE
  USING (kind <> 'voice' AND player_id = ANY ((SELECT get_linked_player_ids())::uuid[]));

ALTER TABLE media_comments ENABLE ROW LEVEL SECURITY;
CALL add_player_record_write_policies('media_comments', writers => '{coach,specialist,guardian}');
GRANT SELECT, INSERT, UPDATE (body, edited_at), DELETE ON media_comments TO :request_role;
-- A committee and a league both see a club's post, but not each other's comments on it.
CREATE POLICY select_by_organisation ON media_comments FOR SELECT USING (
  org_id = (SELECT get_org_id())
  OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  OR can_organisation_read(player_id, org_id)
);
CREATE POLICY restrict_to_visible_post ON media_comments AS RESTRICTIVE
  USING (EXISTS (SELECT FROM media_posts WHERE id = media_comments.media_id));

-- Counts one of the caller's posts in the notifications of their other posts for the same player and audience
-- since start_time, and returns the recipients, who then need no new notification and no push.
CREATE FUNCTION merge_post_notifications(post_id uuid, start_time timestamptz) RETURNS SETOF uuid
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Without the lock, concurrent posts would not see each other's notifications.
  PERFORM pg_advisory_xact_lock(hashtext('post_author'), hashtext(get_account_id()::text));
  RETURN QUERY
    UPDATE notifications
    SET type = 'posts_added', read_at = NULL,
      data = data || jsonb_build_object(
        'record_count', coalesce((data ->> 'record_count')::int, 1) + 1,
        'post_ids', coalesce(data -> 'post_ids', jsonb_build_array(subject_id)) || to_jsonb(post.id)
      )
    FROM media_posts AS post
    JOIN media_posts AS earlier_post USING (player_id, author_id)
    WHERE post.id = post_id AND post.author_id = get_account_id()
      AND earlier_post.created_at > start_time AND earlier_post.group_id IS NOT DISTINCT FROM post.group_id
      AND subject_id = earlier_post.id AND type IN ('post_added', 'posts_added')
    RETURNING account_id;
END $$;

-- Takes a deleted post out of the notifications that count it, which then have a remaining post as their subject.
CREATE FUNCTION unmerge_post_notifications() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  WITH merged AS (
    SELECT id, (data -> 'post_ids') - OLD.id::text AS post_ids
    FROM notifications
    WHERE player_id = OLD.player_id AND data -> 'post_ids' @> to_jsonb(OLD.id)
  )
  UPDATE notifications
  SET subject_id = post.id,
    type = CASE WHEN jsonb_array_length(post_ids) > 1 THEN 'posts_added' ELSE 'post_added' END,
    data = data || jsonb_build_object(
      'record_count', jsonb_array_length(post_ids), 'post_ids', post_ids, 'status', post.kind
    )
  FROM merged
  JOIN media_posts AS post ON post.id = (post_ids ->> 0)::uuid
  WHERE notifications.id = merged.id;
  RETURN OLD;
END $$;
-- Not in a cascade from a player or a group, which deletes every post that a notification counts.
CREATE TRIGGER unmerge_notifications BEFORE DELETE ON media_posts
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION unmerge_post_notifications();
