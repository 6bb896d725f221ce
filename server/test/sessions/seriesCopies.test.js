import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { createSharedPlayerFixture, revokeShare } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import { listPages, listSessions } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const SOURCE_DATES = { start_date: '2025-09-01', end_date: '2025-09-14' };
// Three Wednesdays. Paris leaves summer time on 25 October.
const COPY_DATES = { start_date: '2099-10-12', end_date: '2099-11-01' };

async function createCopyFixture() {
  const club = await createClubFixture(server);
  return { ...club, source: await createSeries(club, SOURCE_DATES) };
}

function postCopies(account, sources, fields) {
  return account.client.post('/session-series/copies', {
    series: sources.map(({ id }) => ({ id })),
    include_players: true,
    ...COPY_DATES,
    ...fields,
  });
}

function listCopies(account) {
  return getData(account.client.get('/session-series', { from_date: COPY_DATES.start_date }));
}

describe('a copy', () => {
  it('has the title, slot, court, coach and players of its source', async () => {
    const { admin, source } = await createCopyFixture();

    await postCopies(admin, [source]);

    expect(await listCopies(admin)).toMatchObject([
      {
        ...COPY_DATES,
        title: 'U12 Competition',
        weekday_index: 3,
        start_time: '17:00',
        end_time: '18:30',
        court: '3',
        coach_name: 'Julien Roche',
        players: [{ first_name: 'Léa' }],
      },
    ]);
  });

  it('gives the family sessions at the same local time, outside the new holidays', async () => {
    const { admin, family, source } = await createCopyFixture();

    await postCopies(admin, [source], {
      skipped_ranges: [{ start_date: '2099-10-19', end_date: '2099-10-25' }],
    });

    const sessions = await listSessions(family, { from: '2099-01-01T00:00Z' });
    expect(sessions.map((session) => session.starts_at)).toEqual([
      '2099-10-14T15:00:00.000Z',
      '2099-10-28T16:00:00.000Z',
    ]);
  });

  it('is listed after its source', async () => {
    const { admin, source } = await createCopyFixture();

    await postCopies(admin, [source]);

    expect(await listPages(admin, '/session-series', { limit: 1 })).toMatchObject([
      [SOURCE_DATES],
      [COPY_DATES],
    ]);
  });

  it('has no players unless include_players is set', async () => {
    const { admin, source } = await createCopyFixture();

    await postCopies(admin, [source], { include_players: false });

    expect(await listCopies(admin)).toMatchObject([{ players: [] }]);
  });

  it('leaves out an archived player', async () => {
    const club = await createCopyFixture();
    await archivePlayer(club);

    await postCopies(club.admin, [club.source]);

    expect(await listCopies(club.admin)).toMatchObject([{ players: [] }]);
  });

  it('leaves out a player who is no longer shared', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);
    const source = await createSeries(committee, SOURCE_DATES);
    await revokeShare(club, committee.organisation);

    await getData(postCopies(committee.admin, [source]));

    expect(await listSessions(club.family, { from: '2099-01-01T00:00Z' })).toEqual([]);
  });
});

describe('a source whose coach can no longer coach', () => {
  it.each([
    ['suspended', ({ admin, coach }) => admin.client.post(`/accounts/${coach.id}/suspend`)],
    ['now a family', ({ admin, coach }) => admin.client.patch(`/accounts/${coach.id}`, { role: 'family' })],
  ])('is named when that coach is %s', async (_description, removeCoach) => {
    const club = await createCopyFixture();
    await removeCoach(club);

    const { body } = await postCopies(club.admin, [club.source]);

    expect(body).toMatchObject({ code: 'COACH_NOT_ELIGIBLE', details: { series_ids: [club.source.id] } });
  });

  it('is copied with another coach', async () => {
    const { admin, coach, source } = await createCopyFixture();
    await admin.client.post(`/accounts/${coach.id}/suspend`);

    await postCopies(admin, [], { series: [{ id: source.id, coach_id: admin.id }] });

    expect(await listCopies(admin)).toMatchObject([{ coach_name: 'Marc Girard' }]);
  });

  it('cannot be given to a family account', async () => {
    const { admin, family, source } = await createCopyFixture();

    const { body } = await postCopies(admin, [], { series: [{ id: source.id, coach_id: family.id }] });

    expect(body.code).toBe('COACH_NOT_ELIGIBLE');
  });
});

describe('duplicates', () => {
  it('do not come from two simultaneous runs', async () => {
    const { admin, source } = await createCopyFixture();

    await Promise.all([getData(postCopies(admin, [source])), getData(postCopies(admin, [source]))]);

    expect(await listCopies(admin)).toHaveLength(1);
  });

  it('do not come from a run with other dates, after the copy was renamed', async () => {
    const { admin, source } = await createCopyFixture();
    const { series_ids } = await getData(postCopies(admin, [source]));
    await getData(admin.client.patch(`/session-series/${series_ids[0]}`, { title: 'U13' }));

    const result = await getData(postCopies(admin, [source], { start_date: '2099-10-05' }));

    expect(result).toEqual({ series_ids: [], session_count: 0, skipped_count: 1 });
  });

  it('do not come from a class that was planned again manually', async () => {
    const club = await createCopyFixture();
    await createSeries(club, { ...COPY_DATES, title: 'u12 compétition' });

    await getData(postCopies(club.admin, [club.source]));

    expect(await listCopies(club.admin)).toHaveLength(1);
  });

  it('do not include a class of the same title and time on another court', async () => {
    const club = await createCopyFixture();
    const parallelSource = await createSeries(club, { ...SOURCE_DATES, court: '4' });
    await postCopies(club.admin, [club.source]);

    await postCopies(club.admin, [club.source, parallelSource]);

    expect(await listCopies(club.admin)).toHaveLength(2);
  });
});

describe('the request', () => {
  it('saves nothing when one copy would have no session', async () => {
    const club = await createCopyFixture();
    const saturdaySource = await createSeries(club, { ...SOURCE_DATES, weekday_index: 6 });

    const { body } = await postCopies(club.admin, [club.source, saturdaySource], { end_date: '2099-10-15' });

    expect(body.code).toBe('SERIES_EMPTY');
    expect(await listCopies(club.admin)).toEqual([]);
  });

  it.each([
    ['SERIES_OVERLAP', { start_date: '2025-09-14', end_date: '2026-06-30' }],
    ['SERIES_TOO_LONG', { end_date: '2199-01-01' }],
    ['VALIDATION_FAILED', { end_date: '2099-10-01' }],
    ['VALIDATION_FAILED', { series: [] }],
  ])('answers %s to %j', async (expectedCode, fields) => {
    const { admin, source } = await createCopyFixture();

    expect((await postCopies(admin, [source], fields)).body.code).toBe(expectedCode);
  });

  it('is forbidden to a coach', async () => {
    const { coach, source } = await createCopyFixture();

    expect((await postCopies(coach, [source])).status).toBe(403);
  });

  it("does not find another club's series", async () => {
    const [{ source }, otherClub] = await Promise.all([createCopyFixture(), createClubFixture(server)]);

    expect((await postCopies(otherClub.admin, [source])).status).toBe(404);
  });
});
