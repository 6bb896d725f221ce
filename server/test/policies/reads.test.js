import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { beforeAll, describe, expect, it } from 'vitest';
import { countVisibleRows } from '../support/policies.js';
import { listPlayerNames, listRoster, listSessions } from '../support/records.js';
import { createGuardian, createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// These tests only read, so they share one club. Léa and Hugo, of different families, are in one session.
let club;
let hugo;
let session;

beforeAll(async () => {
  club = await createRolesFixture(server);
  club.coachParent = await createGuardian(server, club, { role: 'coach', display_name: 'Paul Martin' });
  club.groupCoach = await createActiveAccount(server, club.organisation, { role: 'coach' });
  await insertGroup(server, club.player, club.groupCoach);
  hugo = await createPlayer(club.admin, {
    first_name: 'Hugo',
    last_name: 'Bernard',
    guardians: [club.otherFamily],
  });
  await createSeries(club, { player_ids: [], start_date: '2020-01-01', end_date: '2020-01-01' });
  session = await createSession(club, { starts_at: dayjs(), player_ids: [club.player.id, hugo.id] });
  for (const player of [club.player, hugo]) {
    await sendAttendanceUpdate(club.coach, { session, player, status: 'absent', reason: 'illness' });
  }
});

describe('rows that the request role reads', () => {
  it.each`
    caller               | players | player_profiles | family_links | sharing_groups | group_members
    ${'admin'}           | ${2}    | ${2}            | ${3}         | ${2}           | ${2}
    ${'sectionHead'}     | ${2}    | ${2}            | ${3}         | ${2}           | ${2}
    ${'coach'}           | ${2}    | ${2}            | ${3}         | ${2}           | ${2}
    ${'groupCoach'}      | ${2}    | ${1}            | ${2}         | ${2}           | ${2}
    ${'coachParent'}     | ${2}    | ${1}            | ${2}         | ${2}           | ${2}
    ${'substitute'}      | ${2}    | ${0}            | ${0}         | ${0}           | ${0}
    ${'specialist'}      | ${1}    | ${1}            | ${2}         | ${1}           | ${1}
    ${'otherSpecialist'} | ${0}    | ${0}            | ${0}         | ${0}           | ${0}
    ${'family'}          | ${1}    | ${1}            | ${2}         | ${2}           | ${2}
    ${'otherFamily'}     | ${1}    | ${1}            | ${1}         | ${0}           | ${0}
    ${'otherClubAdmin'}  | ${0}    | ${0}            | ${0}         | ${0}           | ${0}
  `('about players, as $caller', async ({ caller, ...expectedCounts }) => {
    expect(await countVisibleRows(server, club[caller], Object.keys(expectedCounts))).toEqual(expectedCounts);
  });

  it.each`
    caller               | session_series | sessions | attendance | attendance_updates
    ${'admin'}           | ${1}           | ${2}     | ${2}       | ${2}
    ${'sectionHead'}     | ${1}           | ${2}     | ${2}       | ${2}
    ${'substitute'}      | ${1}           | ${2}     | ${2}       | ${2}
    ${'specialist'}      | ${0}           | ${1}     | ${1}       | ${0}
    ${'otherSpecialist'} | ${0}           | ${0}     | ${0}       | ${0}
    ${'family'}          | ${0}           | ${1}     | ${1}       | ${1}
    ${'otherClubAdmin'}  | ${0}           | ${0}     | ${0}       | ${0}
  `('about sessions, as $caller', async ({ caller, ...expectedCounts }) => {
    expect(await countVisibleRows(server, club[caller], Object.keys(expectedCounts))).toEqual(expectedCounts);
  });

  // The club has 8 staff accounts and 2 family accounts.
  it.each`
    caller              | organisations | accounts | account_emails | audit_entries | notifications
    ${'admin'}          | ${1}          | ${10}    | ${10}          | ${3}          | ${0}
    ${'sectionHead'}    | ${1}          | ${10}    | ${1}           | ${0}          | ${0}
    ${'substitute'}     | ${1}          | ${8}     | ${1}           | ${0}          | ${0}
    ${'specialist'}     | ${1}          | ${9}     | ${1}           | ${0}          | ${0}
    ${'family'}         | ${1}          | ${9}     | ${1}           | ${0}          | ${2}
    ${'otherClubAdmin'} | ${1}          | ${1}     | ${1}           | ${0}          | ${0}
  `('about accounts, as $caller', async ({ caller, ...expectedCounts }) => {
    expect(await countVisibleRows(server, club[caller], Object.keys(expectedCounts))).toEqual(expectedCounts);
  });
});

describe('records that the API returns', () => {
  describe.each([
    ['admin', ['Hugo', 'Léa']],
    ['sectionHead', ['Hugo', 'Léa']],
    ['substitute', ['Hugo', 'Léa']],
    ['specialist', ['Léa']],
    ['family', ['Léa']],
    ['otherFamily', ['Hugo']],
    ['otherSpecialist', []],
    ['otherClubAdmin', []],
  ])('to %s', (caller, expectedNames) => {
    it('lists the visible players', async () => {
      expect(await listPlayerNames(club[caller])).toEqual(expectedNames);
    });

    it('lists the visible players in sessions', async () => {
      const sessions = await listSessions(club[caller]);

      expect(sessions.flatMap(({ players }) => players.map((player) => player.first_name))).toEqual(
        expectedNames,
      );
    });

    it('lists the visible players in a roster', async () => {
      const roster = await listRoster(club[caller], session);

      expect(roster.map((row) => row.first_name)).toEqual(expectedNames);
    });
  });

  it.each(['admin', 'sectionHead', 'coach', 'groupCoach', 'coachParent', 'specialist', 'family'])(
    'gives the full record to %s',
    async (caller) => {
      const response = await club[caller].client.get(`/players/${club.player.id}`);

      expect(response.body.data).toMatchObject({ has_full_record: true, birth_date: '2015-04-12' });
    },
  );

  it.each(['substitute', 'coachParent'])(
    'gives %s only the name of a player they do not teach',
    async (caller) => {
      const response = await club[caller].client.get(`/players/${hugo.id}`);

      expect(response.body.data).toMatchObject({
        first_name: 'Hugo',
        has_full_record: false,
        birth_date: null,
        guardians: [],
      });
    },
  );

  it.each(['otherFamily', 'otherSpecialist', 'otherClubAdmin'])(
    'answers 404 for a player hidden from %s',
    async (caller) => {
      const response = await club[caller].client.get(`/players/${club.player.id}`);

      expect(response.status).toBe(404);
    },
  );

  it.each(['otherSpecialist', 'otherClubAdmin'])(
    'answers 404 for a session hidden from %s',
    async (caller) => {
      const response = await club[caller].client.get(`/sessions/${session.id}`);

      expect(response.status).toBe(404);
    },
  );

  it.each([
    ['substitute', 200],
    ['specialist', 403],
    ['family', 403],
  ])('answers the list of series to %s with %i', async (caller, expectedStatus) => {
    const response = await club[caller].client.get('/session-series');

    expect(response.status).toBe(expectedStatus);
  });

  it('hides the absence reason from a specialist', async () => {
    expect(await listRoster(club.specialist, session)).toMatchObject([{ status: 'absent', reason: null }]);
  });

  it("never gives a family another child's name or id, nor another guardian's address", async () => {
    const paths = [
      '/me',
      '/players',
      `/players?session_id=${session.id}`,
      `/players/${club.player.id}`,
      '/sessions',
      `/sessions/${session.id}`,
      `/attendance?session_id=${session.id}`,
      '/notifications',
    ];

    const text = JSON.stringify(
      await Promise.all(paths.map((path) => getData(club.family.client.get(path)))),
    );

    const hiddenValues = ['Hugo', 'Bernard', hugo.id, club.otherFamily.id, club.coachParent.email];
    expect(hiddenValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it("does not confirm another child's sessions through the player_id filter", async () => {
    expect(await listSessions(club.family, { player_id: hugo.id })).toEqual([]);
  });
});
