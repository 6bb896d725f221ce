import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { listAuditEntries } from '../support/ownerQueries.js';
import { listNotifications } from '../support/records.js';
import { createGuardian, createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const TUESDAY_SLOT = { day: 2, start: '17:00', end: '18:30' };

function patchProfile(account, player, changes) {
  return account.client.patch(`/players/${player.id}/profile`, changes);
}

function getPlayer(account, player) {
  return getData(account.client.get(`/players/${player.id}`));
}

describe('editing a profile', () => {
  let club;

  beforeAll(async () => {
    club = await createRolesFixture(server);
    club.coachParent = await createGuardian(server, club, { role: 'coach' });
  });

  it.each([
    ['family', 200],
    ['coachParent', 200],
    ['admin', 403],
    ['coach', 403],
    ['specialist', 403],
    ['otherFamily', 404],
  ])('answers %s with %i', async (caller, status) => {
    expect(await patchProfile(club[caller], club.player, { typical_week: [] })).toMatchObject({ status });
  });

  it('shows the new emergency contact to every coach', async () => {
    const contact = { emergency_name: 'Mamie Jo', emergency_phone: '06 39 98 12 34' };

    await getData(patchProfile(club.family, club.player, contact));

    expect(await getPlayer(club.substitute, club.player)).toMatchObject(contact);
  });

  it.each([
    ['first_name', 'Léna'],
    ['birth_date', '2014-01-01'],
    ['media_consent', 'given'],
  ])('refuses %s from a guardian', async (field, value) => {
    const response = await patchProfile(club.family, club.player, { [field]: value });

    expect(response).toMatchObject({ status: 422, body: { details: [{ field }] } });
  });

  it('stores the typical week in order, Monday first', async () => {
    const sundaySlot = { day: 0, start: '09:00', end: '10:00' };
    const adjacentSlot = { day: 2, start: '18:30', end: '19:00' };

    const response = await patchProfile(club.family, club.player, {
      typical_week: [sundaySlot, adjacentSlot, TUESDAY_SLOT],
    });

    expect(response.body.data.typical_week).toEqual([TUESDAY_SLOT, adjacentSlot, sundaySlot]);
  });

  it.each([
    ['an eighth day', [{ ...TUESDAY_SLOT, day: 7 }]],
    ['a time that is not HH:mm', [{ ...TUESDAY_SLOT, start: '5pm' }]],
    ['an empty slot', [{ ...TUESDAY_SLOT, end: '17:00' }]],
    ['overlapping slots', [TUESDAY_SLOT, { day: 2, start: '18:00', end: '19:00' }]],
    [
      '29 slots',
      Array.from({ length: 29 }, (_slot, index) => ({
        day: 1,
        start: `10:${10 + index}`,
        end: `10:${11 + index}`,
      })),
    ],
  ])('rejects a typical week with %s', async (_description, typical_week) => {
    expect(await patchProfile(club.family, club.player, { typical_week })).toMatchObject({ status: 422 });
  });

  it.each([
    ['specialist', [TUESDAY_SLOT]],
    ['substitute', null],
  ])('gives %s the typical week %j', async (caller, typical_week) => {
    await getData(patchProfile(club.family, club.player, { typical_week: [TUESDAY_SLOT] }));

    expect(await getPlayer(club[caller], club.player)).toMatchObject({ typical_week });
  });

  it('sends player.changed to the guardians and the coaching staff', async () => {
    const { family, substitute, otherFamily, player } = club;

    const events = await collectEvents(server, 'player.changed', { family, substitute, otherFamily }, () =>
      patchProfile(family, player, { emergency_name: 'Papi' }),
    );

    const payloads = [{ player_id: player.id }];
    expect(events).toEqual({ family: payloads, substitute: payloads, otherFamily: [] });
  });
});

describe('choosing a club coach', () => {
  it("offers a family its club's coaching staff", async () => {
    const { family } = await createClubFixture(server);

    const coaches = await getData(family.client.get('/coaches'));

    expect(coaches.map((coach) => coach.display_name)).toEqual(['Julien Roche', 'Marc Girard']);
  });

  it('moves the full record from the previous coach to the new one', async () => {
    const { family, coach, substitute, player } = await createRolesFixture(server);
    await getData(patchProfile(family, player, { club_coach_id: coach.id }));

    await getData(patchProfile(family, player, { club_coach_id: substitute.id }));

    expect([await getPlayer(coach, player), await getPlayer(substitute, player)]).toMatchObject([
      { has_full_record: false },
      { has_full_record: true },
    ]);
  });

  it.each([
    ['specialist', 'COACH_NOT_ELIGIBLE'],
    ['otherClubAdmin', 'NOT_FOUND'],
  ])('refuses %s with %s', async (candidate, code) => {
    const club = await createRolesFixture(server);

    const response = await patchProfile(club.family, club.player, { club_coach_id: club[candidate].id });

    expect(response.body.code).toBe(code);
  });

  it('notifies the other guardians', async () => {
    const club = await createClubFixture(server);
    const otherGuardian = await createGuardian(server, club);

    await getData(patchProfile(club.family, club.player, { club_coach_id: club.coach.id }));

    expect(await listNotifications(otherGuardian)).toMatchObject([
      {
        type: 'club_coach_changed',
        data: { status: 'chosen', author_name: 'Claire Martin', coach_name: 'Julien Roche' },
      },
    ]);
  });

  it('notifies the coach once', async () => {
    const { family, coach, player } = await createClubFixture(server);

    await getData(patchProfile(family, player, { club_coach_id: coach.id }));
    await getData(patchProfile(family, player, { club_coach_id: coach.id }));

    expect(await listNotifications(coach)).toMatchObject([{ type: 'club_coach_changed', audience: 'staff' }]);
  });

  it('addresses the push to the new coach', async () => {
    const { family, coach, player } = await createClubFixture(server);

    await getData(patchProfile(family, player, { club_coach_id: coach.id }));
    await waitForJobs(server);

    expect(server.pushSender.listPushesTo(coach)).toMatchObject([
      { title: 'You are now Léa’s club coach', body: 'Claire Martin chose you.' },
    ]);
  });

  it('is audited, for guardians and admins alike', async () => {
    const { admin, family, coach, player } = await createClubFixture(server);

    await getData(patchProfile(family, player, { club_coach_id: coach.id }));
    await getData(admin.client.patch(`/players/${player.id}`, { club_coach_id: null }));

    expect(await listAuditEntries(server, player, 'club_coach_')).toEqual([
      { action: 'club_coach_chosen', actor_id: family.id, account_id: coach.id },
      { action: 'club_coach_removed', actor_id: admin.id, account_id: coach.id },
    ]);
  });
});
