import { hasSessionStarted } from '@tamis/domain';
import { AttendanceProgressBadge } from '../attendance/AttendanceProgressBadge';
import { summarizeAttendance } from '../attendance/summary';
import { CancelledBadge } from './CancelledBadge';

/** Returns the badge of a session in a staff list, or null. */
export function renderSessionBadge(session, now) {
  if (session.cancelled_at) return <CancelledBadge />;
  const { hasStaffMarks } = summarizeAttendance(session.players);
  const isAttendanceDue = session.players.length > 0 && hasSessionStarted(session, now);
  return isAttendanceDue || hasStaffMarks ? <AttendanceProgressBadge players={session.players} /> : null;
}
