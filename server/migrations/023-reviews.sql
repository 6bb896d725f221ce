-- The coaches' working text for a review. Families read only the PDF that is published from it.
CREATE TABLE assessments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  quarter calendar_quarter NOT NULL,
  content jsonb NOT NULL,
  version integer NOT NULL DEFAULT 0,
  editor_id uuid REFERENCES accounts ON DELETE SET NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  preview_key uuid,
  UNIQUE (player_id, quarter, org_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON assessments (org_id, quarter);
CREATE INDEX ON assessments (editor_id);

CALL add_file_reference('assessments', 'preview_key');

ALTER TABLE assessments ENABLE ROW LEVEL SECURITY;
-- Not add_player_record_policy: neither a family link nor a share gives access to a draft.
CREATE POLICY select_as_writer ON assessments FOR SELECT USING (
  org_id = (SELECT get_coaching_org_id())
  AND ((SELECT get_managed_org_id()) IS NOT NULL OR player_id = ANY ((SELECT get_assigned_player_ids())::uuid[]))
  AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
);
CALL add_player_record_write_policies('assessments', is_collaborative => true);
GRANT SELECT, INSERT, UPDATE (content, version, editor_id, updated_at, preview_key), DELETE
  ON assessments TO :request_role;

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  quarter calendar_quarter NOT NULL,
  pdf_key uuid NOT NULL,
  -- Both are NULL for an uploaded PDF.
  assessment_id uuid UNIQUE REFERENCES assessments ON DELETE SET NULL,
  assessment_version integer,
  published_at timestamptz(3) NOT NULL DEFAULT now(),
  corrected_at timestamptz(3),
  notified_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (player_id, quarter, org_id),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON reviews (org_id, quarter);
CREATE INDEX ON reviews (author_id);

CALL add_file_reference('reviews', 'pdf_key');
CALL add_file_description('reviews', 'pdf_key');
CALL delete_notifications_with('reviews');

CALL add_player_record_policy('reviews');
CALL hide_from_specialists('reviews');
CALL add_player_record_write_policies('reviews');
GRANT SELECT, INSERT, UPDATE (pdf_key, assessment_id, assessment_version, corrected_at, notified_at), DELETE
  ON reviews TO :request_role;
