CREATE TABLE annotations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  media_id uuid NOT NULL,
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  -- One of the frame_times_ms of the post's file.
  frame_ms integer NOT NULL CHECK (frame_ms >= 0),
  shapes jsonb NOT NULL,
  note text,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  CHECK (jsonb_array_length(shapes) > 0 OR note IS NOT NULL),
  UNIQUE (media_id, frame_ms, author_id),
  FOREIGN KEY (media_id, player_id) REFERENCES media_posts (id, player_id) ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON annotations (player_id, org_id);
CREATE INDEX ON annotations (author_id);

ALTER TABLE annotations ENABLE ROW LEVEL SECURITY;
CALL add_player_record_write_policies('annotations');
GRANT SELECT, INSERT, UPDATE (shapes, note), DELETE ON annotations TO :request_role;
-- Readers are exactly those of the post. The restriction also keeps writes to the posts that the caller sees.
CREATE POLICY select_all ON annotations FOR SELECT USING (true);
CREATE POLICY restrict_to_visible_post ON annotations AS RESTRICTIVE
  USING (EXISTS (SELECT FROM media_posts WHERE id = annotations.media_id));
-- A committee and a league both see a club's post, and must not read each other's records.
CREATE POLICY insert_on_own_organisation_video ON annotations AS RESTRICTIVE FOR INSERT WITH CHECK (
  EXISTS (
    SELECT FROM media_posts AS post
    WHERE post.id = annotations.media_id AND post.org_id = annotations.org_id AND post.kind = 'video'
      AND (post.group_id IS NULL OR post.group_id = ANY ((SELECT get_active_group_ids())::uuid[]))
  )
);
