import { deliveryArbitrary } from '@tamis/dev/testing/attendanceArbitraries.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findDecidingUpdate,
  getAttendanceNotificationType,
  getAttendanceRate,
  hasFamilyReport,
} from '../attendance.js';

function buildUpdate(source, status, time, client_version = 1) {
  return {
    id: `${source} ${status} ${time}`,
    source,
    status,
    updated_at: `2027-03-24T${time}:00Z`,
    client_version,
  };
}

describe('findDecidingUpdate', () => {
  it('returns null without updates', () => {
    expect(findDecidingUpdate([])).toBeNull();
  });

  it('chooses the later of two staff marks', () => {
    const updates = [buildUpdate('staff', 'absent', '13:05'), buildUpdate('staff', 'present', '13:00')];

    expect(findDecidingUpdate(updates).status).toBe('absent');
  });

  it('chooses a staff "present" over a later family report', () => {
    const updates = [buildUpdate('staff', 'present', '13:00'), buildUpdate('family', 'excused', '13:10')];

    expect(findDecidingUpdate(updates).status).toBe('present');
  });

  it('chooses a staff mark over an earlier family report', () => {
    const updates = [buildUpdate('staff', 'late', '13:10'), buildUpdate('family', 'excused', '13:00')];

    expect(findDecidingUpdate(updates).status).toBe('late');
  });

  it('resolves three updates whose pairwise comparison is cyclic', () => {
    const updates = [
      buildUpdate('staff', 'present', '13:00'),
      buildUpdate('staff', 'absent', '13:05'),
      buildUpdate('family', 'excused', '13:10'),
    ];

    expect(findDecidingUpdate(updates).status).toBe('excused');
  });

  it('gives a tie between sources to staff, whatever the client_version', () => {
    const updates = [
      buildUpdate('staff', 'absent', '13:00', 1),
      buildUpdate('family', 'excused', '13:00', 9),
    ];

    expect(findDecidingUpdate(updates).status).toBe('absent');
  });

  it('gives a tie within a source to the higher client_version', () => {
    const updates = [buildUpdate('staff', 'absent', '13:00', 2), buildUpdate('staff', 'late', '13:00', 1)];

    expect(findDecidingUpdate(updates).status).toBe('absent');
  });

  it('falls back to the family report when the staff mark is withdrawn', () => {
    const updates = [
      buildUpdate('family', 'excused', '13:00'),
      buildUpdate('staff', 'present', '13:05'),
      buildUpdate('staff', 'expected', '13:10'),
    ];

    expect(findDecidingUpdate(updates).status).toBe('excused');
  });

  it('keeps the staff mark when the family withdraws', () => {
    const updates = [buildUpdate('staff', 'absent', '13:00'), buildUpdate('family', 'expected', '13:10')];

    expect(findDecidingUpdate(updates).status).toBe('absent');
  });

  it('is independent of arrival order and repetition', () => {
    fc.assert(
      fc.property(deliveryArbitrary, ({ updates, arrivals }) => {
        expect(findDecidingUpdate(arrivals)).toBe(findDecidingUpdate(updates));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('hasFamilyReport', () => {
  it('is true for a report that a staff mark overrides', () => {
    const updates = [buildUpdate('family', 'excused', '13:00'), buildUpdate('staff', 'present', '13:05')];

    expect(hasFamilyReport(updates)).toBe(true);
  });

  it('is false for a withdrawn report', () => {
    const updates = [buildUpdate('family', 'excused', '13:00'), buildUpdate('family', 'expected', '13:05')];

    expect(hasFamilyReport(updates)).toBe(false);
  });
});

describe('getAttendanceNotificationType', () => {
  it.each([
    ['expected', 'absent', 'attendance_absent'],
    ['excused', 'absent', 'attendance_absent'],
    ['present', 'late', 'attendance_late'],
    ['absent', 'late', 'attendance_late'],
    ['absent', 'present', 'attendance_corrected'],
    ['absent', 'excused', 'attendance_corrected'],
    ['late', 'expected', 'attendance_corrected'],
    ['absent', 'absent', null],
    ['expected', 'present', null],
    ['expected', 'excused', null],
  ])('from %s to %s is %s', (previousStatus, status, expectedType) => {
    expect(getAttendanceNotificationType(previousStatus, status)).toBe(expectedType);
  });
});

describe('getAttendanceRate', () => {
  it.each([
    [{}, null],
    [{ absent: 2 }, 0],
    [{ present: 1, late: 1 }, 100],
    [{ present: 1, absent: 1, excused: 1 }, 33],
    [{ present: 15, excused: 1 }, 94],
  ])('rates %j as %j', (counts, expectedRate) => {
    expect(getAttendanceRate(counts)).toBe(expectedRate);
  });
});
