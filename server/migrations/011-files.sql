-- A converted file. Its bytes are in STORAGE_DIRECTORY, under its key, and never change.
CREATE TABLE files (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  uploader_id uuid REFERENCES accounts ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('image', 'video', 'audio', 'pdf')),
  mime text NOT NULL,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  width integer,
  height integer,
  duration_ms integer,
  has_thumbnail boolean NOT NULL,
  -- Both are set when a record takes the file; see add_file_reference.
  record_table text,
  is_restricted boolean NOT NULL DEFAULT false,
  frame_times_ms integer[]
);
CREATE INDEX ON files (uploader_id);
CREATE INDEX ON files (key) WHERE record_table IS NULL;

-- An upload is pending until it has a file_key, which equals its id, or a refusal.
CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL,
  org_id uuid NOT NULL,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  received_bytes integer NOT NULL DEFAULT 0 CHECK (received_bytes <= size_bytes),
  poster_key uuid REFERENCES files ON DELETE SET NULL,
  file_key uuid REFERENCES files ON DELETE CASCADE CHECK (file_key = id),
  -- The error that the last chunk got, kept for a client that lost the response.
  refusal json,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON uploads (account_id);
CREATE INDEX ON uploads (poster_key);
CREATE INDEX ON uploads (file_key);

ALTER TABLE uploads ENABLE ROW LEVEL SECURITY;

ALTER TABLE files ENABLE ROW LEVEL SECURITY;
-- INSERT serves the files that the server makes. It leaves out key, so a row cannot claim existing bytes.
GRANT SELECT, INSERT (
  org_id, uploader_id, kind, mime, file_name, size_bytes, width, height, duration_ms, has_thumbnail,
  frame_times_ms
) ON files TO :request_role;
CREATE POLICY select_own_unattached ON files FOR SELECT
  USING (record_table IS NULL AND uploader_id = (SELECT get_account_id()));
CREATE POLICY insert_own ON files FOR INSERT
  WITH CHECK (uploader_id = (SELECT get_account_id()) AND org_id = (SELECT get_org_id()));
