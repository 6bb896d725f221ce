import { createAnnouncement, postAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import {
  createLeagueFixture,
  createSharedPlayerFixture,
  revokeShare,
} from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { listNotifications, listNotificationTypes } from '../support/records.js';
import { createGuardian, createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const STAFF = ['sectionHead', 'coach', 'substitute', 'specialist', 'otherSpecialist'];
const FAMILIES = ['family', 'otherFamily'];
const CALLERS = ['admin', ...STAFF, ...FAMILIES, 'otherClubAdmin'];

function listAnnouncements(account) {
  return getData(account.client.get('/announcements'));
}

describe('in a club', () => {
  let club;
  let audiences;

  beforeAll(async () => {
    club = await createRolesFixture(server);
    await createPlayer(club.admin, { first_name: 'Tom', guardians: [club.otherFamily] });
    await createPlayer(club.admin, { first_name: 'Adam' });
    audiences = {
      organisation: { scope: 'organisation' },
      families: { scope: 'families' },
      staff: { scope: 'staff' },
      classes: { scope: 'classes', series_ids: [(await createSeries(club)).id] },
      sessions: { scope: 'sessions', session_ids: [(await createSession(club)).id] },
    };
  });

  describe.each([
    ['admin', 'organisation', [...STAFF, ...FAMILIES]],
    ['admin', 'families', FAMILIES],
    ['admin', 'staff', STAFF],
    ['admin', 'classes', ['coach', 'family']],
    ['coach', 'classes', ['family']],
    ['coach', 'sessions', ['family']],
  ])('the %s’s announcement to %s', (author, scope, expectedNames) => {
    it('reaches its audience', async () => {
      const { id } = await createAnnouncement(club[author], audiences[scope]);

      const isRecipient = async (account) => (await listAnnouncements(account))[0]?.id === id;
      expect(await filterAccountNames(club, CALLERS, isRecipient)).toEqual(expectedNames);
    });

    it('is counted in advance', async () => {
      const preview = await getData(club[author].client.post('/announcements/preview', audiences[scope]));

      expect(preview.recipient_count).toBe(expectedNames.length);
    });
  });

  it('the preview names the players without an active guardian', async () => {
    const preview = await getData(club.admin.client.post('/announcements/preview', audiences.families));

    expect(preview.unreachable_player_names).toEqual(['Adam']);
  });

  it.each([
    ['coach', 'organisation', 403],
    ['coach', 'families', 403],
    ['substitute', 'classes', 403],
    ['substitute', 'sessions', 403],
    ['specialist', 'sessions', 403],
    ['family', 'sessions', 403],
    ['otherClubAdmin', 'classes', 404],
    ['otherClubAdmin', 'sessions', 404],
  ])('%s cannot address %s', async (caller, scope, expectedStatus) => {
    expect((await postAnnouncement(club[caller], audiences[scope])).status).toBe(expectedStatus);
  });
});

it('notifies a coach whose child plays once', async () => {
  const club = await createClubFixture(server);
  const parentCoach = await createGuardian(server, club, { role: 'coach' });

  await createAnnouncement(club.admin);

  expect(await listNotifications(parentCoach)).toHaveLength(1);
});

it('lists an announcement in both capacities for a coach whose child plays', async () => {
  const club = await createClubFixture(server);
  const parentCoach = await createGuardian(server, club, { role: 'coach' });

  await createAnnouncement(club.admin);

  expect(await listAnnouncements(parentCoach)).toMatchObject([
    { is_staff_recipient: true, player_ids: [club.player.id] },
  ]);
});

describe('a committee’s announcement', () => {
  async function createCommitteeFixture() {
    const { club, committee } = await createSharedPlayerFixture(server);
    return { club, committee, announcement: await createAnnouncement(committee.admin) };
  }

  it('reaches the family of a shared player', async () => {
    const { club } = await createCommitteeFixture();

    expect(await listAnnouncements(club.family)).toMatchObject([
      { organisation_name: 'Comité du Finistère' },
    ]);
    expect(await listNotificationTypes(club.family)).toContain('announcement_added');
  });

  it('does not reach the club’s staff', async () => {
    const { club } = await createCommitteeFixture();

    expect(await listAnnouncements(club.admin)).toEqual([]);
  });

  it('is refused when no player is shared', async () => {
    const { committee } = await createLeagueFixture(server);

    const response = await postAnnouncement(committee.admin, { scope: 'families' });

    expect([response.status, response.body.code]).toEqual([409, 'NO_RECIPIENTS']);
  });

  describe('after the share is revoked', () => {
    let fixture;

    beforeAll(async () => {
      fixture = await createCommitteeFixture();
      await revokeShare(fixture.club, fixture.committee.organisation);
    });

    it('stays with the family', async () => {
      expect(await listAnnouncements(fixture.club.family)).toHaveLength(1);
    });

    it('no longer names the family to its author', async () => {
      const { committee, announcement } = fixture;

      expect(
        await getData(committee.admin.client.get(`/announcements/${announcement.id}/recipients`)),
      ).toMatchObject([{ display_name: 'Nadia Perrin' }, { display_name: null, player_names: [] }]);
    });

    it('does not notify the family of a correction', async () => {
      const { club, committee, announcement } = fixture;

      await getData(
        committee.admin.client.patch(`/announcements/${announcement.id}`, { body: 'Postponed.' }),
      );

      expect(await listNotificationTypes(club.family)).not.toContain('announcement_corrected');
    });
  });
});
