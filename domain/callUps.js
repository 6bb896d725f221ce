const REMINDER_LEAD_TIME_MS = 24 * 60 * 60 * 1000;

export const CALL_UP_ANSWERS = ['accepted', 'declined'];

export function hasDeadlinePassed({ deadline }, now) {
  return new Date(deadline) <= now;
}

/** Only a pending call-up expires; an answered one keeps its answer. */
export function getCallUpStatus(callUp, now) {
  return callUp.status === 'pending' && hasDeadlinePassed(callUp, now) ? 'expired' : callUp.status;
}

/** Tells whether the family can still give or change its answer. */
export function isCallUpOpen(callUp, now) {
  // A phone's clock can lag behind the server that reported the expiry.
  return callUp.status !== 'expired' && !hasDeadlinePassed(callUp, now) && !callUp.tournament.is_cancelled;
}

/** Returns the time of the reminder for a `deadline` set at `now`, or null if that time has passed. */
export function getReminderTime(deadline, now) {
  const reminderTime = new Date(deadline - REMINDER_LEAD_TIME_MS);
  return reminderTime > now ? reminderTime : null;
}
