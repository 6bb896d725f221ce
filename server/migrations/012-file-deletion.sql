-- Priority 2 runs after new and retried deliveries, so that erasing thousands of files delays no push.
CREATE FUNCTION enqueue_byte_deletion(file_key uuid, run_at timestamptz DEFAULT now()) RETURNS void
  LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'deleteUnusedBytes',
    json_build_object('key', file_key),
    run_at => run_at,
    job_key => 'deleteUnusedBytes:' || file_key,
    priority => 2,
    max_attempts => 3 * 24 * 60
  );
END $$;

CREATE FUNCTION handle_file_deletion() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM enqueue_byte_deletion(OLD.key);
  RETURN NULL;
END $$;

CREATE TRIGGER delete_bytes AFTER DELETE ON files FOR EACH ROW EXECUTE FUNCTION handle_file_deletion();

CREATE FUNCTION handle_upload_deletion() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM files WHERE key = OLD.id AND record_table IS NULL;
  PERFORM enqueue_byte_deletion(OLD.id);
  RETURN NULL;
END $$;

CREATE TRIGGER delete_bytes AFTER DELETE ON uploads FOR EACH ROW EXECUTE FUNCTION handle_upload_deletion();
