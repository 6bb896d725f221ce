import { buildAttendanceRow } from '../../../test/records';
import { overlayAttendance } from './overlay';

const SAVED_AT = '2027-01-13T10:00:00.000Z';

function buildUpdate(source, status) {
  return { id: 'pending', source, status, updated_at: '2027-01-13T10:05:00.000Z', client_version: 1 };
}

it('returns the same object without pending updates', () => {
  const row = buildAttendanceRow();

  expect(overlayAttendance(row, [])).toBe(row);
});

it('shows a pending mark over a saved report, without its reason', () => {
  const row = buildAttendanceRow({
    status: 'excused',
    reason: 'school',
    source: 'family',
    updated_at: SAVED_AT,
  });

  expect(overlayAttendance(row, [buildUpdate('staff', 'late')])).toMatchObject({
    status: 'late',
    reason: null,
    source: 'staff',
    is_pending: true,
  });
});

it('keeps a saved "present" over a later pending report', () => {
  const row = buildAttendanceRow({ status: 'present', source: 'staff', updated_at: SAVED_AT });

  expect(overlayAttendance(row, [buildUpdate('family', 'excused')]).status).toBe('present');
});

it('shows a withdrawn report as expected', () => {
  const row = buildAttendanceRow({ status: 'excused', source: 'family', updated_at: SAVED_AT });

  expect(overlayAttendance(row, [buildUpdate('family', 'expected')])).toMatchObject({
    status: 'expected',
    source: null,
  });
});
