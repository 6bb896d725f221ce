import { addDays, getWeekStartDate } from './calendar.js';

/** Who edits a physical programme; see `getRecordPermissions`. */
export const PHYSICAL_PROGRAMME_WRITE_RULE = { writers: ['coach', 'specialist'], isCollaborative: true };

/** Who logs training; see `getRecordPermissions`. */
export const TRAINING_LOG_WRITE_RULE = { writers: ['guardian'] };

/** What an exercise's `reps` counts. */
export const REPS_UNITS = ['repetitions', 'seconds', 'minutes'];

export const MAX_EXERCISE_COUNT = 30;
export const MAX_EXERCISE_SETS = 20;
export const MAX_EXERCISE_REPS = 500;
export const MAX_EXERCISE_PER_WEEK = 14;
export const MAX_TRAINING_MINUTES = 600;
export const MAX_TRAINING_NOTE_LENGTH = 500;
export const MAX_EFFORT = 10;

/** Returns `log_count`, the total `minutes`, and the mean `effort` weighted by minutes (null without logs). */
export function summarizeTrainingLogs(logs) {
  const minutes = logs.reduce((sum, log) => sum + log.minutes, 0);
  const weightedEffort = logs.reduce((sum, log) => sum + log.minutes * log.effort, 0);
  const effort = minutes === 0 ? null : Math.round((10 * weightedEffort) / minutes) / 10;
  return { log_count: logs.length, minutes, effort };
}

/** Returns the `start_date` and summary of `weekCount` weeks, oldest first. The last one contains `date`. */
export function summarizeTrainingWeeks(logs, date, weekCount) {
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addDays(getWeekStartDate(date), -7 * (weekCount - 1 - index));
    const nextStartDate = addDays(startDate, 7);
    const weekLogs = logs.filter((log) => startDate <= log.date && log.date < nextStartDate);
    return { start_date: startDate, ...summarizeTrainingLogs(weekLogs) };
  });
}
