import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createCalendarUrl,
  fetchCalendarSummaries,
  postCalendar,
} from '@tamis/dev/testing/calendarFixtures.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { hashToken } from '../../utils/tokens.js';
import { NEW_PASSWORD, requestResetToken, resetPassword } from '../support/accounts.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { canWriteAs, queryAs } from '../support/policies.js';
import { createGuardian, createRolesFixture, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const SESSION_SUMMARY = 'Léa · U12 Competition';
const REVOKED_SUMMARY = 'Tamis: this calendar is no longer updated';

/** A club fixture with one session, and the `url` of its family's calendar. */
async function createSubscribedClub() {
  const club = await createClubFixture(server);
  await createSession(club);
  return { ...club, url: await createCalendarUrl(club.family) };
}

function listSubscriptions(account) {
  return getData(account.client.get('/me/calendars'));
}

describe('subscribing', () => {
  it('is opt-in', async () => {
    const { family } = await createClubFixture(server);

    expect(await listSubscriptions(family)).toEqual([]);
  });

  it.each([
    ['family', ['family', 'parentCoach']],
    ['staff', ['coach', 'parentCoach', 'sectionHead', 'admin']],
  ])('to the %s calendar is allowed for %j', async (audience, expectedNames) => {
    const club = await createRolesFixture(server);
    const accounts = { ...club, parentCoach: await createGuardian(server, club, { role: 'coach' }) };
    const names = ['family', 'specialist', 'coach', 'parentCoach', 'sectionHead', 'admin'];
    const canSubscribe = async (account) => (await postCalendar(account, audience)).status === 201;

    expect(await filterAccountNames(accounts, names, canSubscribe)).toEqual(expectedNames);
  });

  it('stores the token hashed', async () => {
    const { family, url } = await createSubscribedClub();

    const rows = await queryAsOwner(
      server,
      'SELECT token_hash FROM calendar_subscriptions WHERE account_id = $1',
      [family.id],
    );

    expect(rows).toEqual([{ token_hash: hashToken(new URL(url).searchParams.get('token')) }]);
  });

  it('lists the last fetch, but not the address', async () => {
    const { family, url } = await createSubscribedClub();

    await fetchCalendarSummaries(url);

    expect(await listSubscriptions(family)).toEqual([
      { audience: 'family', created_at: expect.any(String), fetched_at: expect.any(String) },
    ]);
  });

  it('again replaces the address', async () => {
    const { family, url } = await createSubscribedClub();

    const nextUrl = await createCalendarUrl(family);

    expect(await fetchCalendarSummaries(url)).toEqual([REVOKED_SUMMARY]);
    expect(await fetchCalendarSummaries(nextUrl)).toEqual([SESSION_SUMMARY]);
  });
});

describe('an address', () => {
  it.each([
    ['a revocation', ({ family }) => family.client.delete('/me/calendars/family')],
    ['a suspension', ({ admin, family }) => admin.client.post(`/accounts/${family.id}/suspend`)],
    [
      'a password reset',
      async ({ family }) => resetPassword(server, await requestResetToken(server, family.email)),
    ],
    [
      'a password change',
      ({ family }) =>
        family.client.post('/me/password', { current_password: family.password, new_password: NEW_PASSWORD }),
    ],
  ])('serves only a notice after %s', async (_description, sendRequest) => {
    const club = await createSubscribedClub();

    await getData(sendRequest(club));

    expect(await fetchCalendarSummaries(club.url)).toEqual([REVOKED_SUMMARY]);
  });

  it('stays revoked after a reactivation', async () => {
    const { admin, family, url } = await createSubscribedClub();
    await getData(admin.client.post(`/accounts/${family.id}/suspend`));

    await getData(admin.client.post(`/accounts/${family.id}/reactivate`));

    expect(await fetchCalendarSummaries(url)).toEqual([REVOKED_SUMMARY]);
  });

  it('stays valid after a sign-out', async () => {
    const { family, url } = await createSubscribedClub();

    await getData(family.client.post('/auth/logout'));

    expect(await fetchCalendarSummaries(url)).toEqual([SESSION_SUMMARY]);
  });

  it('loses the events of an unlinked child', async () => {
    const { admin, family, player, url } = await createSubscribedClub();

    await getData(admin.client.delete(`/players/${player.id}/family-links/${family.id}`));

    expect(await fetchCalendarSummaries(url)).toEqual([]);
  });
});

describe('a coach who is a guardian', () => {
  it.each([
    ['family', 'revoking the other', (_club, account) => account.client.delete('/me/calendars/staff')],
    [
      'family',
      'losing the role',
      ({ admin }, { id }) => admin.client.patch(`/accounts/${id}`, { role: 'family' }),
    ],
    [
      'staff',
      'losing the last family link',
      ({ admin, player }, { id }) => admin.client.delete(`/players/${player.id}/family-links/${id}`),
    ],
  ])('keeps only the %s calendar after %s', async (expectedAudience, _description, sendRequest) => {
    const club = await createClubFixture(server);
    const account = await createGuardian(server, club, { role: 'coach' });
    await Promise.all([createCalendarUrl(account, 'family'), createCalendarUrl(account, 'staff')]);

    await getData(sendRequest(club, account));

    expect(await listSubscriptions(account)).toMatchObject([{ audience: expectedAudience }]);
  });
});

describe('in SQL, an admin', () => {
  it("reads no other account's subscription", async () => {
    const { admin } = await createSubscribedClub();

    const { rows } = await queryAs(server, admin, 'SELECT audience FROM calendar_subscriptions');

    expect(rows).toEqual([]);
  });

  it('cannot create an address for another account', async () => {
    const { admin, family } = await createClubFixture(server);
    const statement = `
      INSERT INTO calendar_subscriptions (account_id, org_id, audience, token_hash)
      VALUES ('${family.id}', '${family.org_id}', 'family', 'hash')
    `;

    expect(await canWriteAs(server, admin, statement)).toBe(false);
  });
});
