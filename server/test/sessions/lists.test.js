import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { listPages, listSessions } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// These tests only read, so they share one club.
let club;
let series;

beforeAll(async () => {
  club = await createClubFixture(server);
  await createSession(club, { title: 'Tuesday', starts_at: '2027-03-23T10:00:00Z', coach_id: club.admin.id });
  await createSession(club, { title: 'Monday', starts_at: '2027-03-22T10:00:00Z', player_ids: [] });
  series = await createSeries(club, { title: 'Wednesday', start_date: '2027-03-24', end_date: '2027-03-24' });
});

async function listTitles(query) {
  const sessions = await listSessions(club.coach, query);
  return sessions.map((session) => session.title);
}

describe('session list', () => {
  it('sorts by starts_at', async () => {
    expect(await listTitles()).toEqual(['Monday', 'Tuesday', 'Wednesday']);
  });

  it('includes from and excludes to', async () => {
    expect(await listTitles({ from: '2027-03-23T11:00:00+01:00', to: '2027-03-24T16:00:00Z' })).toEqual([
      'Tuesday',
    ]);
  });

  it('gives a substitute coach the emergency contact of each player', async () => {
    const otherClub = await createClubFixture(server);
    const contact = { emergency_name: 'Claire Martin', emergency_phone: '06 39 98 12 34' };
    const player = await createPlayer(otherClub.admin, contact);
    await createSession({ ...otherClub, player }, { coach_id: otherClub.admin.id });

    const [session] = await listSessions(otherClub.coach);

    expect(session.players).toMatchObject([contact]);
  });

  it('filters by player', async () => {
    expect(await listTitles({ player_id: club.player.id })).toEqual(['Tuesday', 'Wednesday']);
  });

  it('filters by coach', async () => {
    expect(await listTitles({ coach_id: club.coach.id })).toEqual(['Monday', 'Wednesday']);
  });

  it('filters by series', async () => {
    expect(await listTitles({ series_id: series.id })).toEqual(['Wednesday']);
  });

  it.each([
    ['coach', 'asc', ['Monday', 'Tuesday', 'Wednesday']],
    ['coach', 'desc', ['Wednesday', 'Tuesday', 'Monday']],
    ['family', 'desc', ['Wednesday', 'Tuesday']],
  ])('pages for a %s in %s order', async (caller, order, expectedTitles) => {
    const pages = await listPages(club[caller], '/sessions', { order, limit: 1 });

    expect(pages.map(([session]) => session.title)).toEqual(expectedTitles);
  });

  it('gives a family the time, court, coach and status', async () => {
    const [session] = await listSessions(club.family);

    expect(session).toMatchObject({
      starts_at: '2027-03-23T10:00:00.000Z',
      ends_at: '2027-03-23T11:00:00.000Z',
      court: '3',
      coach_name: 'Marc Girard',
      organisation_name: 'TC des Tilleuls',
      players: [{ first_name: 'Léa', status: 'expected', source: null }],
    });
  });
});
