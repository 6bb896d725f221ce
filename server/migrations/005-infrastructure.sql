-- The columns of these two tables are defined by rate-limiter-flexible and @socket.io/postgres-adapter.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;

CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
ALTER TABLE socket_io_attachments ENABLE ROW LEVEL SECURITY;

-- Lets the request role add jobs, one per element of payloads, without access to the job tables.
-- A failed job is retried every minute, so max_attempts covers an outage of three days.
-- A slow batch, such as a league's announcement or a club's invitations, runs after other jobs, so that it
-- cannot delay them.
CREATE FUNCTION enqueue_jobs(task_name text, payloads json) RETURNS void
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  max_urgent_count integer := CASE task_name WHEN 'sendActivationMail' THEN 20 ELSE 500 END;
  job_priority integer := CASE WHEN json_array_length(payloads) > max_urgent_count THEN 1 ELSE 0 END;
BEGIN
  -- A job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
  PERFORM graphile_worker.add_jobs(ARRAY(
    SELECT (task_name, payload, NULL, NULL, 3 * 24 * 60, NULL, job_priority, flags)::graphile_worker.job_spec
    -- The view of jobs has no payload, so erase_account finds an account's jobs by this flag.
    FROM json_array_elements(payloads) AS payload, array_remove(ARRAY[payload ->> 'account_id'], NULL) AS flags
  ));
END $$;

ALTER TABLE schema_migrations ENABLE ROW LEVEL SECURITY;
