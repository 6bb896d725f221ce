-- Brings deadlines forward with their tournament, in each issuer's time zone. One that preceded the first day
-- still does, if that leaves time to answer, and none follows the last day. A trigger, because the tournament's
-- managers cannot write the call-ups of other authors.
CREATE FUNCTION advance_call_up_deadlines() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE call_ups SET deadline = max_deadline, remind_at = max_deadline - (deadline - remind_at)
  FROM (
    SELECT call_ups.id, (
      CASE
        WHEN deadline AT TIME ZONE time_zone < OLD.start_date AND now() AT TIME ZONE time_zone < NEW.start_date
          THEN NEW.start_date - 1
        ELSE NEW.end_date
      END + time '23:59'
    ) AT TIME ZONE time_zone AS max_deadline
    FROM call_ups
    JOIN organisations ON organisations.id = org_id
    WHERE tournament_id = NEW.id
  ) AS bound
  WHERE call_ups.id = bound.id AND deadline > greatest(max_deadline, now());
  RETURN NEW;
END $$;

-- BEFORE, so that it locks call-ups ahead of programme entries, as end_player_plans does.
CREATE TRIGGER advance_call_up_deadlines BEFORE UPDATE OF start_date, end_date ON tournaments
  FOR EACH ROW EXECUTE FUNCTION advance_call_up_deadlines();
