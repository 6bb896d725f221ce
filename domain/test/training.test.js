import { describe, expect, it } from 'vitest';
import { summarizeTrainingLogs, summarizeTrainingWeeks } from '../training.js';

describe('summarizeTrainingLogs', () => {
  it('weights the effort by the minutes', () => {
    const logs = [
      { minutes: 90, effort: 8 },
      { minutes: 10, effort: 2 },
    ];

    expect(summarizeTrainingLogs(logs)).toEqual({ log_count: 2, minutes: 100, effort: 7.4 });
  });

  it('has no effort without logs', () => {
    expect(summarizeTrainingLogs([])).toEqual({ log_count: 0, minutes: 0, effort: null });
  });
});

describe('summarizeTrainingWeeks', () => {
  function listWeeklyMinutes(dates, todayDate, weekCount) {
    const logs = dates.map((date) => ({ date, minutes: 30, effort: 5 }));
    return summarizeTrainingWeeks(logs, todayDate, weekCount).map((week) => [week.start_date, week.minutes]);
  }

  it('ends a week on Sunday, across a new year', () => {
    expect(listWeeklyMinutes(['2026-12-28', '2027-01-03', '2027-01-04'], '2027-01-10', 2)).toEqual([
      ['2026-12-28', 60],
      ['2027-01-04', 30],
    ]);
  });

  it('keeps a week without logs, across a daylight-saving change', () => {
    expect(listWeeklyMinutes(['2027-03-21', '2027-03-29'], '2027-03-29', 3)).toEqual([
      ['2027-03-15', 30],
      ['2027-03-22', 0],
      ['2027-03-29', 30],
    ]);
  });
});
