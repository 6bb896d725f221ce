import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import {
  eraseAccount,
  listDeletionRequests,
  postDeletionRequest,
  readAuditLog,
  requestDeletion,
} from '@tamis/dev/testing/dataRightsFixtures.js';
import { describe, expect, it } from 'vitest';
import { canWriteAs } from '../support/policies.js';
import { listNotificationTypes } from '../support/records.js';
import { createGuardian, createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const CALLERS = [
  'admin',
  'sectionHead',
  'specialist',
  'family',
  'otherGuardian',
  'otherFamily',
  'otherClubAdmin',
];

async function createTwoGuardianFixture() {
  const club = await createRolesFixture(server);
  return { ...club, otherGuardian: await createGuardian(server, club) };
}

function withdrawRequest(account, request) {
  return account.client.delete(`/deletion-requests/${request.id}`);
}

function declineRequest(account, request) {
  return account.client.post(`/deletion-requests/${request.id}/decline`);
}

describe.each([
  ['account', () => undefined, ['admin', 'family']],
  ['player', (club) => club.player, ['admin', 'family', 'otherGuardian']],
])('a request to erase one’s %s', (kind, getPlayer, expectedReaders) => {
  async function createRequestFixture() {
    const club = await createClubFixture(server);
    return { ...club, request: await requestDeletion(club.family, getPlayer(club)) };
  }

  it(`is read by ${expectedReaders}`, async () => {
    const club = await createTwoGuardianFixture();
    await requestDeletion(club.family, getPlayer(club));

    const hasRequests = async (account) => (await listDeletionRequests(account)).length > 0;

    expect(await filterAccountNames(club, CALLERS, hasRequests)).toEqual(expectedReaders);
  });

  it('notifies the admins once, even if repeated', async () => {
    const club = await createRequestFixture();

    await requestDeletion(club.family, getPlayer(club));

    expect(await listNotificationTypes(club.admin)).toEqual([`${kind}_deletion_requested`]);
  });

  it('leaves the admins’ list and inbox when withdrawn', async () => {
    const { admin, family, request } = await createRequestFixture();

    await getData(withdrawRequest(family, request));

    expect([await listDeletionRequests(admin), await listNotificationTypes(admin)]).toEqual([[], []]);
  });

  it('leaves the inbox of a demoted admin', async () => {
    const { admin, organisation } = await createRequestFixture();
    const otherAdmin = await createActiveAccount(server, organisation, { role: 'admin' });

    await getData(otherAdmin.client.patch(`/accounts/${admin.id}`, { role: 'section_head' }));

    expect(await listNotificationTypes(admin)).toEqual([]);
  });

  it('notifies its author when declined', async () => {
    const { admin, family, request } = await createRequestFixture();

    await getData(declineRequest(admin, request));

    expect(await listNotificationTypes(family)).toEqual([`${kind}_deletion_declined`]);
  });

  it('is audited at each step', async () => {
    const club = await createRequestFixture();

    await getData(withdrawRequest(club.family, club.request));
    await getData(declineRequest(club.admin, await requestDeletion(club.family, getPlayer(club))));

    expect(await readAuditLog(club.admin, { category: 'data' })).toMatchObject(
      ['declined', 'requested', 'withdrawn', 'requested'].map((step) => ({
        action: `${kind}_deletion_${step}`,
      })),
    );
  });
});

describe('a request to erase a child', () => {
  it('is refused to staff', async () => {
    const { admin, player } = await createClubFixture(server);

    expect(await postDeletionRequest(admin, player)).toMatchObject({ status: 403 });
  });

  it('notifies the other guardian', async () => {
    const { family, otherGuardian, player } = await createTwoGuardianFixture();

    await requestDeletion(family, player);

    expect(await listNotificationTypes(otherGuardian)).toEqual(['player_deletion_requested']);
  });

  it.each([
    ['withdrawn', withdrawRequest],
    ['declined', declineRequest],
  ])('cannot be %s by the other guardian', async (_name, closeRequest) => {
    const { family, otherGuardian, player } = await createTwoGuardianFixture();
    const request = await requestDeletion(family, player);

    expect(await closeRequest(otherGuardian, request)).toMatchObject({ status: 403 });
  });

  it('remains after the erasure of its author', async () => {
    const { admin, family, player } = await createClubFixture(server);
    await requestDeletion(family);
    await requestDeletion(family, player);

    await eraseAccount(admin, family);

    expect(await listDeletionRequests(admin)).toMatchObject([
      { player: { first_name: 'Léa' }, requester_name: null },
    ]);
  });
});

it.each([
  ['account_id', 'family', ['family']],
  ['player_id', 'player', ['family', 'otherGuardian']],
])('lets the request role insert the %s of the %s only as %j', async (column, target, expectedWriters) => {
  const club = await createTwoGuardianFixture();
  const statement = `
    INSERT INTO deletion_requests (org_id, requester_id, ${column})
    VALUES ('${club.organisation.id}', get_account_id(), '${club[target].id}')
  `;

  const writers = await filterAccountNames(club, CALLERS, (account) =>
    canWriteAs(server, account, statement),
  );

  expect(writers).toEqual(expectedWriters);
});
