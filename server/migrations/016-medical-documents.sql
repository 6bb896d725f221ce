-- The part of a document that every reader of the player's full record sees.
CREATE TABLE medical_documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL,
  org_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('certificate', 'other')),
  valid_until date,
  -- The valid_until of which the family was reminded, so that a corrected date gets its own reminder.
  reminded_valid_until date,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (player_id, org_id) REFERENCES player_organisations ON DELETE CASCADE
);
CREATE INDEX ON medical_documents (player_id, created_at, id);

CREATE TABLE medical_files (
  document_id uuid PRIMARY KEY REFERENCES medical_documents ON DELETE CASCADE,
  file_key uuid NOT NULL
);

-- A row grants access only while its account reads the player's record; see is_medical_reader.
CREATE TABLE medical_readers (
  document_id uuid NOT NULL REFERENCES medical_documents ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  is_uploader boolean NOT NULL DEFAULT false,
  PRIMARY KEY (document_id, account_id)
);
CREATE INDEX ON medical_readers (account_id);
CREATE UNIQUE INDEX ON medical_readers (document_id) WHERE is_uploader;

-- Append-only. A signed URL carries the id, so the Range requests of one opening add one row.
CREATE TABLE medical_openings (
  id uuid PRIMARY KEY,
  document_id uuid NOT NULL REFERENCES medical_documents ON DELETE CASCADE,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  opened_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON medical_openings (document_id, opened_at, id);
CREATE INDEX ON medical_openings (account_id);

-- Whether an account is active and reads what record_org_id recorded about a player. It runs the caller's
-- access functions as that account, so that their rules are not written twice, and restores the caller.
CREATE FUNCTION can_account_read(reader_id uuid, record_player_id uuid, record_org_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_id uuid := get_account_id();
  caller_org_id uuid := get_org_id();
  caller_role text := get_role();
  reader record;
  can_read boolean;
BEGIN
  SELECT org_id, role INTO reader FROM accounts WHERE id = reader_id AND status = 'active';
  IF NOT FOUND THEN
    RETURN false;
  END IF;
  PERFORM set_config('tamis.account_id', reader_id::text, true),
    set_config('tamis.org_id', reader.org_id::text, true),
    set_config('tamis.role', reader.role, true);
  can_read := record_player_id = ANY (get_linked_player_ids())
    OR (get_player_relations(record_player_id) <> '{}' AND can_organisation_read(record_player_id, record_org_id));
  PERFORM set_config('tamis.account_id', caller_id::text, true),
    set_config('tamis.org_id', caller_org_id::text, true),
    set_config('tamis.role', caller_role, true);
  RETURN can_read;
END $$;

-- Whether the caller is named for a document and still reads the player's record. No role is exempt.
CREATE FUNCTION is_medical_reader(target_document_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT
    FROM medical_readers
    JOIN medical_documents ON id = document_id
    WHERE document_id = target_document_id AND account_id = get_account_id()
      AND can_account_read(account_id, player_id, org_id)
  );
END $$;

CREATE FUNCTION is_medical_uploader(target_document_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM medical_readers
    WHERE document_id = target_document_id AND account_id = get_account_id() AND is_uploader
  ) AND is_medical_reader(target_document_id);
END $$;

-- The uploader deletes a document. Once the uploader has lost access or has been erased, the player's
-- guardians and the managers of the document's organisation do, without becoming readers.
CREATE FUNCTION can_delete_medical_document(target_document_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  uploader_id uuid;
BEGIN
  SELECT account_id INTO uploader_id
  FROM medical_readers
  JOIN medical_documents ON id = document_id
  WHERE document_id = target_document_id AND is_uploader AND can_account_read(account_id, player_id, org_id);
  IF FOUND THEN
    RETURN uploader_id = get_account_id();
  END IF;
  RETURN EXISTS (
    SELECT FROM medical_documents
    WHERE id = target_document_id
      AND (player_id = ANY (get_linked_player_ids()) OR org_id = get_managed_org_id())
      AND can_account_read(get_account_id(), player_id, org_id)
  );
END $$;

-- All NULL unless the caller is a reader. It checks that once, where the policy would for each row.
CREATE FUNCTION get_medical_reader_summary(
  target_document_id uuid, OUT reader_ids uuid[], OUT uploader_id uuid, OUT uploader_name text
) LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT is_medical_reader(target_document_id) THEN
    RETURN;
  END IF;
  reader_ids := ARRAY(
    SELECT account_id FROM medical_readers
    WHERE document_id = target_document_id
    ORDER BY is_uploader DESC, account_id
  );
  SELECT id, display_name INTO uploader_id, uploader_name
  FROM medical_readers
  JOIN accounts ON id = account_id
  WHERE document_id = target_document_id AND is_uploader;
END $$;

-- Gives the uploader the name of a past reader whose account the policies now hide, such as an unlinked
-- guardian: the openings must keep saying who read the document.
CREATE FUNCTION get_medical_reader_name(target_document_id uuid, reader_id uuid) RETURNS text
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT display_name FROM accounts
    WHERE id = reader_id AND is_medical_uploader(target_document_id) AND (
      EXISTS (SELECT FROM medical_readers WHERE document_id = target_document_id AND account_id = reader_id)
      OR EXISTS (SELECT FROM medical_openings WHERE document_id = target_document_id AND account_id = reader_id)
    )
  );
END $$;

-- The only writer of is_uploader, so that nobody can take over a document whose uploader has left.
CREATE FUNCTION insert_medical_uploader() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO medical_readers (document_id, account_id, is_uploader) VALUES (NEW.id, get_account_id(), true);
  RETURN NULL;
END $$;
CREATE TRIGGER insert_uploader AFTER INSERT ON medical_documents
  FOR EACH ROW EXECUTE FUNCTION insert_medical_uploader();

CALL add_player_record_policy('medical_documents');
CALL delete_notifications_with('medical_documents');
GRANT SELECT, INSERT (id, player_id, org_id, kind, valid_until), UPDATE (kind, valid_until), DELETE
  ON medical_documents TO :request_role;
CREATE POLICY insert_as_guardian_or_specialist ON medical_documents FOR INSERT
  WITH CHECK (org_id = (SELECT get_org_id()) AND get_player_relations(player_id) && '{guardian,specialist}');
CREATE POLICY update_as_uploader ON medical_documents FOR UPDATE USING (is_medical_uploader(id));
CREATE POLICY delete_own_or_orphaned ON medical_documents FOR DELETE USING (can_delete_medical_document(id));

ALTER TABLE medical_files ENABLE ROW LEVEL SECURITY;
CALL add_file_reference('medical_files', 'file_key', is_restricted => true);
GRANT SELECT, INSERT ON medical_files TO :request_role;
CREATE POLICY select_as_reader ON medical_files FOR SELECT USING (is_medical_reader(document_id));
CREATE POLICY insert_as_uploader ON medical_files FOR INSERT WITH CHECK (is_medical_uploader(document_id));

ALTER TABLE medical_readers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (document_id, account_id), DELETE ON medical_readers TO :request_role;
CREATE POLICY select_as_reader ON medical_readers FOR SELECT USING (is_medical_reader(document_id));
CREATE POLICY insert_as_uploader ON medical_readers FOR INSERT WITH CHECK (
  is_medical_uploader(document_id)
  AND EXISTS (
    SELECT FROM medical_documents WHERE id = document_id AND can_account_read(account_id, player_id, org_id)
  )
);
CREATE POLICY delete_as_uploader ON medical_readers FOR DELETE
  USING (is_medical_uploader(document_id) AND NOT is_uploader);

ALTER TABLE medical_openings ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, document_id, account_id) ON medical_openings TO :request_role;
CREATE POLICY select_as_uploader ON medical_openings FOR SELECT USING (is_medical_uploader(document_id));
CREATE POLICY insert_own ON medical_openings FOR INSERT
  WITH CHECK (account_id = (SELECT get_account_id()) AND is_medical_reader(document_id));
