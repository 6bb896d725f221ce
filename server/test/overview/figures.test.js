import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  archivePlayer,
  createActiveAccount,
  createClubFixture,
  createOrganisation,
  createPlayer,
} from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createMedicalDocument } from '@tamis/dev/testing/medicalFixtures.js';
import { postAssessment, postReview } from '@tamis/dev/testing/reviewFixtures.js';
import { createSharedPlayerFixture, revokeShare } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import {
  createMarkedClass,
  getOverview,
  listByCursor,
  markPlayerArchived,
  PERIOD,
} from '../support/overview.js';
import { createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const EMPTY_OVERVIEW = {
  ...PERIOD,
  player_count: 0,
  session_count: 0,
  attendance_counts: { present: 0, late: 0, absent: 0, excused: 0 },
  attendance_rate: null,
  weeks: [],
  classes: [],
  repeatedly_absent_count: 0,
  unmarked_session_count: 0,
  certificate_counts: { missing: 0, expired: 0, expiring: 0 },
  review_quarter: expect.any(String),
  due_review_count: 0,
};

/** These marks raise every attendance figure. */
const STATUSES = ['absent', 'absent', 'absent', 'expected'];

function createCertificate({ family, player }, dayOffset) {
  const valid_until = getDateInDays(dayOffset);
  return createMedicalDocument(family, player, { valid_until });
}

async function listCertificateStatuses({ admin }) {
  const players = await listByCursor(admin, '/overview/certificates');
  return players.map((player) => player.status);
}

describe('the overview', () => {
  it('is empty for a new club, whatever other clubs hold', async () => {
    await createMarkedClass(await createClubFixture(server), STATUSES);
    const admin = await createActiveAccount(server, await createOrganisation(server), { role: 'admin' });

    expect(await getOverview({ admin })).toEqual(EMPTY_OVERVIEW);
  });

  it('counts an archived player in no figure', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, STATUSES);

    await markPlayerArchived(server, club.player);

    expect(await getOverview(club)).toEqual(EMPTY_OVERVIEW);
  });

  it('covers the shared players and the own sessions of a committee', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);
    await createMarkedClass(club, STATUSES);
    await createMarkedClass(committee, ['present']);
    await createCertificate(club, -5);

    expect(await getOverview(committee)).toMatchObject({
      player_count: 1,
      attendance_rate: 100,
      unmarked_session_count: 0,
      certificate_counts: { missing: 0, expired: 1, expiring: 0 },
    });
  });

  it('loses a player whose share is revoked', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);
    await createMarkedClass(committee, STATUSES);

    await revokeShare(club, committee.organisation);

    expect(await getOverview(committee)).toEqual(EMPTY_OVERVIEW);
  });

  it('of a committee loses a shared player whom the club archives', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);
    await createMarkedClass(committee, STATUSES);

    await archivePlayer(club);

    expect(await getOverview(committee)).toEqual(EMPTY_OVERVIEW);
  });

  it.each([
    '/overview?from=2025-01-01&to=2025-01-01',
    '/overview/players?from=2025-01-01&to=2025-01-01',
    '/overview/unmarked-sessions?from=2025-01-01&to=2025-01-01',
    '/overview/certificates',
    '/attendance/export?from=2024-01-01&to=2024-12-31',
  ])('serves %s to managers only', async (path) => {
    const names = ['family', 'specialist', 'coach', 'sectionHead', 'admin'];
    const canRead = async ({ token }) =>
      (await downloadFile(`${server.url}${path}`, { Authorization: `Bearer ${token}` })).status === 200;

    const readerNames = await filterAccountNames(await createRolesFixture(server), names, canRead);

    expect(readerNames).toEqual(['sectionHead', 'admin']);
  });

  it.each([
    '/overview?from=2025-01-02&to=2025-01-01',
    '/overview/players?from=2024-01-01&to=2025-01-01',
    '/attendance/export?from=2024-01-01&to=2025-01-01',
  ])('refuses the period of %s', async (path) => {
    const admin = await createActiveAccount(server, await createOrganisation(server), { role: 'admin' });

    expect(await admin.client.get(path)).toMatchObject({ status: 422 });
  });
});

describe('certificates', () => {
  it.each([
    [-1, ['expired']],
    [0, ['expiring']],
    [30, ['expiring']],
    [31, []],
  ])('that end in %i days are listed as %j', async (dayOffset, expectedStatuses) => {
    const club = await createClubFixture(server);
    await createCertificate(club, dayOffset);

    expect(await listCertificateStatuses(club)).toEqual(expectedStatuses);
  });

  it('are missing despite another medical document', async () => {
    const club = await createClubFixture(server);
    await createMedicalDocument(club.family, club.player, { kind: 'other' });

    expect(await listCertificateStatuses(club)).toEqual(['missing']);
  });

  it('are renewed by a later one without an end date', async () => {
    const club = await createClubFixture(server);
    await createCertificate(club, -5);

    await createMedicalDocument(club.family, club.player);

    expect(await listCertificateStatuses(club)).toEqual([]);
  });

  it('are paged by status', async () => {
    const club = await createClubFixture(server);
    await createPlayer(club.admin, { first_name: 'Adam' });
    await createCertificate(club, -5);

    expect(await listCertificateStatuses(club)).toEqual(['expired', 'missing']);
  });

  it('reveal only their end date', async () => {
    const { admin, family, organisation, player } = await createClubFixture(server);
    await createMedicalDocument(family, player, { valid_until: '2025-01-31' });

    expect(await getData(admin.client.get('/overview/certificates'))).toEqual([
      {
        id: player.id,
        org_id: organisation.id,
        organisation_name: 'TC des Tilleuls',
        first_name: 'Léa',
        last_name: 'Martin',
        photo_key: null,
        status: 'expired',
        valid_until: '2025-01-31',
      },
    ]);
  });
});

describe('reviews', () => {
  it.each([
    ['a draft', 1, postAssessment],
    ['a published review', 0, postReview],
  ])('after %s, give a due_review_count of %i', async (_description, expectedCount, postRecord) => {
    const club = await createClubFixture(server);
    const { review_quarter } = await getOverview(club);

    await getData(postRecord(club.admin, club.player, { quarter: review_quarter }));

    expect(await getOverview(club)).toMatchObject({ due_review_count: expectedCount });
  });
});
