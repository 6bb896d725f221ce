import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createCalendarUrl,
  fetchCalendarEvents,
  fetchCalendarSummaries,
  fetchCalendarText,
} from '@tamis/dev/testing/calendarFixtures.js';
import { createClubFixture, createCoachedClub, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import {
  answerCallUp,
  createCallUp,
  createProgrammeEntry,
  createTournament,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { addDays } from '@tamis/domain';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { queryAsOwner } from '../support/ownerQueries.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const DATE = getDateInDays(10);
const TOURNAMENT_DATES = { start_date: DATE, end_date: addDays(DATE, 1) };

async function listEvents(account, audience) {
  return fetchCalendarEvents(await createCalendarUrl(account, audience));
}

async function listSummaries(account, audience) {
  return fetchCalendarSummaries(await createCalendarUrl(account, audience));
}

async function planTournament({ admin, player }, dates = TOURNAMENT_DATES) {
  return createProgrammeEntry(admin, { player, tournament: await createTournament(admin, dates) });
}

describe('a family calendar', () => {
  it('is served as iCalendar', async () => {
    const { family } = await createClubFixture(server);

    const response = await fetch(await createCalendarUrl(family));

    expect(response.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
  });

  it('gives the time and court of a session', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: `${DATE}T17:00+02:00` });

    expect(await listEvents(club.family)).toEqual([
      {
        uid: `${session.id}@family.tamis`,
        sequence: 0,
        dtstamp: expect.any(String),
        dtstart: `${DATE}T15:00:00Z`,
        dtend: `${DATE}T16:00:00Z`,
        summary: 'Léa · U12 Competition',
        location: 'TC des Tilleuls, Court 3',
        status: 'CONFIRMED',
      },
    ]);
  });

  it('holds no surname, other child or absence', async () => {
    const club = await createClubFixture(server);
    const otherPlayer = await createPlayer(club.admin, { first_name: 'Gaspard' });
    const session = await createSession(club, { player_ids: [club.player.id, otherPlayer.id] });
    await sendAttendanceUpdate(club.family, {
      session,
      player: club.player,
      status: 'excused',
      reason: 'illness',
    });
    const parentAdmin = await createGuardian(server, club, { role: 'admin' });

    const text = await fetchCalendarText(await createCalendarUrl(parentAdmin));

    expect(text).toContain('Léa');
    expect(text).not.toMatch(/Martin|Gaspard|excused|illness/i);
  });

  it('has one event for siblings in one session', async () => {
    const club = await createClubFixture(server);
    const sibling = await createPlayer(club.admin, { first_name: 'Hugo', guardians: [club.family] });
    await createSession(club, { player_ids: [club.player.id, sibling.id] });

    expect(await listSummaries(club.family)).toEqual(['Hugo, Léa · U12 Competition']);
  });

  it('keeps the UID of a moved session', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    const [{ uid }] = await listEvents(club.family);

    const times = { starts_at: `${DATE}T09:00Z`, ends_at: `${DATE}T10:00Z` };
    await getData(club.admin.client.patch(`/sessions/${session.id}`, times));

    expect(await listEvents(club.family)).toMatchObject([{ uid, dtstart: `${DATE}T09:00:00Z` }]);
  });

  it('marks a cancelled session in place', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club);
    const [{ uid }] = await listEvents(club.family);

    await getData(club.admin.client.post(`/sessions/${session.id}/cancel`));

    expect(await listEvents(club.family)).toMatchObject([
      { uid, status: 'CANCELLED', summary: 'Cancelled · Léa · U12 Competition' },
    ]);
  });

  it('covers 30 days back and 365 days ahead', async () => {
    const club = await createClubFixture(server);
    for (const dayOffset of [-31, -29, 364, 366]) {
      await createSession(club, { title: `Day ${dayOffset}`, starts_at: dayjs().add(dayOffset, 'day') });
    }
    await planTournament(club, { start_date: '2099-01-01', end_date: '2099-01-01' });

    expect(await listSummaries(club.family)).toEqual(['Léa · Day -29', 'Léa · Day 364']);
  });

  it("follows the account's current language", async () => {
    const club = await createClubFixture(server);
    await createSession(club, { title: undefined });
    const url = await createCalendarUrl(club.family);

    await getData(club.family.client.patch('/me', { locale: 'fr' }));

    expect(await fetchCalendarSummaries(url)).toEqual(['Léa · Séance de tennis']);
  });

  it.each(['<b>Zoé</b>', '=1+1', 'Zoé, dite; \\n "Zo"', 'Zoé\nEND:VEVENT\nBEGIN:VEVENT', 'É🎾'.repeat(30)])(
    'keeps the name %j as text',
    async (name) => {
      const club = await createClubFixture(server);
      await createSession(club);
      // Written in SQL, because the API refuses a line break in a name.
      await queryAsOwner(server, 'UPDATE players SET first_name = $1 WHERE id = $2', [name, club.player.id]);
      await queryAsOwner(server, 'UPDATE organisations SET name = $1 WHERE id = $2', [
        name,
        club.organisation.id,
      ]);

      expect(await listEvents(club.family)).toMatchObject([
        { summary: `${name} · U12 Competition`, location: `${name}, Court 3` },
      ]);
    },
  );
});

describe('a tournament', () => {
  it('covers its dates as whole days, in any time zone', async () => {
    const club = await createClubFixture(server, { time_zone: 'Pacific/Tahiti' });
    await planTournament(club);

    expect(await listEvents(club.family)).toMatchObject([
      {
        dtstart: DATE,
        dtend: addDays(DATE, 2),
        summary: 'Léa · Regional Championship',
        location: 'League centre, Bron',
      },
    ]);
  });

  it('appears once when two organisations plan it', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);
    const { tournament } = await planTournament(committee);
    await createProgrammeEntry(club.admin, { player: club.player, tournament });

    expect(await listSummaries(club.family)).toEqual(['Léa · Regional Championship']);
  });

  it('is left out after a withdrawal', async () => {
    const club = await createClubFixture(server);
    const entry = await planTournament(club);

    await getData(club.admin.client.patch(`/programme/${entry.id}`, { status: 'withdrawn' }));

    expect(await listEvents(club.family)).toEqual([]);
  });

  it('is marked when it is cancelled', async () => {
    const club = await createClubFixture(server);
    const { tournament } = await planTournament(club);

    await getData(club.admin.client.delete(`/tournaments/${tournament.id}`));

    expect(await listEvents(club.family)).toMatchObject([{ status: 'CANCELLED' }]);
  });
});

describe('a staff calendar', () => {
  it("lists the account's own sessions without their players", async () => {
    const club = await createClubFixture(server);
    await createSession(club);
    await createSession(club, { title: 'Match play', coach_id: club.admin.id });

    expect(await listSummaries(club.coach, 'staff')).toEqual(['U12 Competition']);
  });

  it("lists the tournaments of the coach's players", async () => {
    const club = await createCoachedClub(server);
    await planTournament(club);

    expect(await listSummaries(club.coach, 'staff')).toEqual(['Regional Championship']);
  });

  it("leaves out the tournaments of other coaches' players", async () => {
    const club = await createCoachedClub(server);
    await planTournament(club);

    expect(await listSummaries(club.admin, 'staff')).toEqual([]);
  });

  it("lists a tournament once the account's call-up is accepted", async () => {
    const { admin, family, player } = await createClubFixture(server);
    const tournament = await createTournament(admin, TOURNAMENT_DATES);

    await answerCallUp(family, await createCallUp(admin, { player, tournament }), 'accepted');

    expect(await listSummaries(admin, 'staff')).toEqual(['Regional Championship']);
  });
});
