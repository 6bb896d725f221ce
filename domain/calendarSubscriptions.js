import { COACHING_ROLES } from './accounts.js';

/** The `staff` calendar holds the sessions that an account coaches, and the `family` one its children's. */
export const CALENDAR_AUDIENCES = ['staff', 'family'];

/** Lists the calendars that `account` can subscribe to. */
export function listCalendarAudiences({ role, players }) {
  return CALENDAR_AUDIENCES.filter((audience) =>
    audience === 'staff' ? COACHING_ROLES.includes(role) : role === 'family' || players.length > 0,
  );
}
