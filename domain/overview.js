/** The longest period of the overview and of an export, both bounds included. */
export const MAX_PERIOD_DAYS = 366;

/** The id of the class under which sessions outside any series are counted. */
export const ONE_OFF_CLASS_ID = 'one_off';

/** A player has repeated absences when the missed sessions of a period reach both thresholds. */
export const REPEATED_ABSENCE_MIN_COUNT = 3;
export const REPEATED_ABSENCE_MIN_PERCENTAGE = 25;

/** `totals` has one row per class and player, and `sessions` one per session and player. */
export const ATTENDANCE_EXPORT_LAYOUTS = ['totals', 'sessions'];
