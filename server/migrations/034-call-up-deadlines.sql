-- Fits deadlines to their tournament's dates, in each issuer's time zone. One that preceded the first day still
-- does, if that leaves time to answer, and none follows the last day. Each change starts from the author's choice,
-- so correcting a mistyped date restores it. A trigger, because the tournament's managers cannot write the
-- call-ups of other authors.
CREATE FUNCTION adjust_call_up_deadlines() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE call_ups SET chosen_deadline = deadline, chosen_start_date = OLD.start_date
  WHERE tournament_id = NEW.id AND chosen_deadline IS NULL;

  UPDATE call_ups
  SET deadline = new_deadline,
    remind_at = CASE
      WHEN remind_at IS NOT NULL OR new_deadline - interval '24 hours' > now() THEN new_deadline - interval '24 hours'
    END
  FROM (
    SELECT call_ups.id, least(chosen_deadline, (
      CASE
        WHEN chosen_deadline AT TIME ZONE time_zone < chosen_start_date AND now() AT TIME ZONE time_zone < NEW.start_date
          THEN NEW.start_date - 1
        ELSE NEW.end_date
      END + time '23:59'
    ) AT TIME ZONE time_zone) AS new_deadline
    FROM call_ups
    JOIN organisations ON organisations.id = org_id
    WHERE tournament_id = NEW.id AND chosen_deadline > now()
  ) AS adjusted
  -- chosen_deadline is NULL again if the author has set a deadline while this statement waited for the row.
  WHERE call_ups.id = adjusted.id AND chosen_deadline IS NOT NULL AND deadline <> new_deadline;
  RETURN NEW;
END $$;

-- BEFORE, so that it locks call-ups ahead of programme entries, as end_player_plans does.
CREATE TRIGGER adjust_call_up_deadlines BEFORE UPDATE OF start_date, end_date ON tournaments
  FOR EACH ROW WHEN ((OLD.start_date, OLD.end_date) <> (NEW.start_date, NEW.end_date))
  EXECUTE FUNCTION adjust_call_up_deadlines();
