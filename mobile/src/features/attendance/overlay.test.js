import { buildPlayer, buildSession } from '../../../test/records';
import { overlayAttendance } from './overlay';

const SAVED_AT = '2027-01-13T10:00:00.000Z';

function buildRosterPlayer(attendance) {
  return buildSession({ players: [buildPlayer(attendance)] }).players[0];
}

function buildUpdate(source, status) {
  return { id: 'pending', source, status, updated_at: '2027-01-13T10:05:00.000Z', client_version: 1 };
}

it('returns the same object without pending updates', () => {
  const player = buildRosterPlayer();

  expect(overlayAttendance(player, [])).toBe(player);
});

it('shows a pending mark over a saved report, without its reason', () => {
  const player = buildRosterPlayer({
    status: 'excused',
    reason: 'school',
    source: 'family',
    updated_at: SAVED_AT,
  });

  expect(overlayAttendance(player, [buildUpdate('staff', 'late')])).toMatchObject({
    status: 'late',
    reason: null,
    source: 'staff',
    is_pending: true,
  });
});

it('keeps a saved "present" over a later pending report', () => {
  const player = buildRosterPlayer({ status: 'present', source: 'staff', updated_at: SAVED_AT });

  expect(overlayAttendance(player, [buildUpdate('family', 'excused')]).status).toBe('present');
});

it('shows a withdrawn report as expected', () => {
  const player = buildRosterPlayer({ status: 'excused', source: 'family', updated_at: SAVED_AT });

  expect(overlayAttendance(player, [buildUpdate('family', 'expected')])).toMatchObject({
    status: 'expected',
    source: null,
  });
});
