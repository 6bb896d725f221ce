-- The columns of these two tables are defined by rate-limiter-flexible and @socket.io/postgres-adapter.
-- Unlogged, so that counting a message waits for no disk write; a crash of PostgreSQL resets the counts.
CREATE UNLOGGED TABLE rate_limits (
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

CREATE SEQUENCE job_numbers;

-- Lets the request role add jobs, one per element of payloads, without access to the job tables.
-- A failed job is retried every minute, so max_attempts covers an outage of three days.
-- A slow batch, such as a league's announcement or a club's invitations, runs after other jobs, so that it
-- cannot delay them.
-- A payload with an account_id gets the key TASK:ACCOUNT_ID#NUMBER, so that the index of keys finds the
-- jobs of one task for one recipient.
CREATE FUNCTION enqueue_jobs(task_name text, payloads json, priority integer DEFAULT NULL) RETURNS void
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  max_urgent_count integer := CASE task_name WHEN 'sendActivationMail' THEN 20 ELSE 500 END;
  batch_priority integer := CASE WHEN json_array_length(payloads) > max_urgent_count THEN 1 ELSE 0 END;
BEGIN
  -- A job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
  PERFORM graphile_worker.add_jobs(ARRAY(
    SELECT (
      task_name, payload, NULL, NULL, 3 * 24 * 60,
      task_name || ':' || (payload ->> 'account_id') || '#' || nextval('job_numbers'),
      coalesce(priority, batch_priority), NULL
    )::graphile_worker.job_spec
    FROM json_array_elements(payloads) AS payload
  ));
END $$;

ALTER TABLE schema_migrations ENABLE ROW LEVEL SECURITY;
