-- Locks a file that the caller uploaded, so that no other transaction attaches or deletes it first.
CREATE FUNCTION lock_own_file(file_key uuid) RETURNS TABLE (is_attached boolean)
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT record_table IS NOT NULL FROM files WHERE key = file_key AND uploader_id = get_account_id()
    FOR UPDATE;
END $$;

-- Attaches the file that a row now references, and deletes the one that it referenced before.
CREATE FUNCTION handle_file_reference_change() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  column_name text := TG_ARGV[0];
  is_restricted_column boolean := TG_ARGV[1];
  old_key uuid := to_jsonb(OLD) ->> column_name;
  new_key uuid := to_jsonb(NEW) ->> column_name;
BEGIN
  IF new_key IS NOT DISTINCT FROM old_key THEN
    RETURN NULL;
  END IF;
  IF new_key IS NOT NULL THEN
    UPDATE files SET record_table = TG_TABLE_NAME, is_restricted = is_restricted_column
    WHERE key = new_key AND uploader_id = get_account_id() AND record_table IS NULL;
    IF NOT FOUND THEN
      RAISE 'File % is not an unattached file of account %', new_key, get_account_id()
        USING ERRCODE = 'insufficient_privilege';
    END IF;
  END IF;
  DELETE FROM files WHERE key = old_key;
  RETURN NULL;
END $$;

-- Makes column_name, a uuid column of table_name, the sole owner of the file that it references.
-- The /files routes never serve the file of a column that is_restricted.
CREATE PROCEDURE add_file_reference(table_name regclass, column_name name, is_restricted boolean DEFAULT false)
  LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ADD FOREIGN KEY (%I) REFERENCES files', table_name, column_name);
  EXECUTE format('CREATE UNIQUE INDEX ON %1$s (%2$I) WHERE %2$I IS NOT NULL', table_name, column_name);
  -- AFTER, so that an INSERT which ON CONFLICT skips attaches nothing.
  EXECUTE format(
    'CREATE TRIGGER %3$I AFTER INSERT OR UPDATE OF %2$I OR DELETE ON %1$s
      FOR EACH ROW EXECUTE FUNCTION handle_file_reference_change(%2$L, %4$L)',
    table_name, column_name, 'track_' || column_name, is_restricted
  );
  EXECUTE format(
    'CREATE POLICY %3$I ON files FOR SELECT
      USING (record_table = %1$L AND EXISTS (SELECT FROM %1$s WHERE %2$I = files.key))',
    table_name, column_name, format('select_with_%s_%s', table_name, column_name)
  );
END $$;

-- What the API shows of a file. None of it ever changes.
CREATE FUNCTION describe_file(file files) RETURNS json LANGUAGE sql STABLE
  RETURN json_build_object(
    'key', file.key, 'kind', file.kind, 'mime', file.mime, 'file_name', file.file_name,
    'size_bytes', file.size_bytes, 'width', file.width, 'height', file.height, 'duration_ms', file.duration_ms,
    'has_thumbnail', file.has_thumbnail
  );

CREATE FUNCTION copy_file_description() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  old_key uuid := to_jsonb(OLD) ->> TG_ARGV[0];
  new_key uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF new_key IS NULL THEN
    NEW.file := NULL;
  ELSIF new_key IS DISTINCT FROM old_key THEN
    NEW.file := (SELECT describe_file(files) FROM files WHERE key = new_key AND uploader_id = get_account_id());
  END IF;
  RETURN NEW;
END $$;

-- Gives table_name a column, file, that describes the file of its reference column_name. A list that joined
-- files instead would initialise the policies of every table that references one, and run its own twice.
CREATE PROCEDURE add_file_description(table_name regclass, column_name name) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ADD COLUMN file json', table_name);
  EXECUTE format(
    'CREATE TRIGGER copy_file_description BEFORE INSERT OR UPDATE OF %2$I ON %1$s
      FOR EACH ROW EXECUTE FUNCTION copy_file_description(%2$L)',
    table_name, column_name
  );
END $$;
