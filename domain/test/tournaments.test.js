import { describe, expect, it } from 'vitest';
import { getCallUpStatus, isCallUpOpen } from '../callUps.js';
import { mergeProgrammeEntries } from '../tournaments.js';

const DEADLINE = '2027-01-15T17:00:00.000Z';
const BEFORE_DEADLINE = '2027-01-15T16:59:59.999Z';

describe('getCallUpStatus', () => {
  it.each([
    ['pending', BEFORE_DEADLINE, 'pending'],
    ['pending', DEADLINE, 'expired'],
    ['accepted', DEADLINE, 'accepted'],
    ['declined', DEADLINE, 'declined'],
  ])('of a %s call-up at %s is %s', (status, time, expectedStatus) => {
    expect(getCallUpStatus({ status, deadline: DEADLINE }, new Date(time))).toBe(expectedStatus);
  });
});

describe('isCallUpOpen', () => {
  it('prefers an expiry that the server reported to a slow clock', () => {
    const callUp = { status: 'expired', deadline: DEADLINE, tournament: { is_cancelled: false } };

    expect(isCallUpOpen(callUp, new Date(BEFORE_DEADLINE))).toBe(false);
  });
});

describe('mergeProgrammeEntries', () => {
  it('keeps the most advanced entry of each player and tournament', () => {
    const entries = [
      { id: 1, player_id: 'lea', tournament_id: 'open', status: 'withdrawn' },
      { id: 2, player_id: 'lea', tournament_id: 'cup', status: 'withdrawn' },
      { id: 3, player_id: 'lea', tournament_id: 'open', status: 'entered' },
      { id: 4, player_id: 'lea', tournament_id: 'open', status: 'planned' },
      { id: 5, player_id: 'hugo', tournament_id: 'open', status: 'planned' },
    ];

    expect(mergeProgrammeEntries(entries).map((entry) => entry.id)).toEqual([3, 2, 5]);
  });
});
