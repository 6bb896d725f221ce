import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { listAuditEntries } from '../support/ownerQueries.js';
import { MISSING_GRANT, POLICY_VIOLATION, queryAs } from '../support/policies.js';
import { listNotifications } from '../support/records.js';
import { createGuardian, createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function postConsent(account, player, media_consent) {
  return account.client.post(`/players/${player.id}/consent`, { media_consent });
}

describe('consent to photos and videos', () => {
  it('starts unanswered', async () => {
    const { admin } = await createClubFixture(server);

    const player = await createPlayer(admin);

    expect(player).toMatchObject({ media_consent: 'unanswered', consent_answered_at: null });
  });

  it('records the latest answer, with its guardian and time', async () => {
    const club = await createClubFixture(server);
    const otherGuardian = await createGuardian(server, club, { display_name: 'Paul Martin' });
    await getData(postConsent(club.family, club.player, 'given'));

    const response = await postConsent(otherGuardian, club.player, 'refused');

    expect(response.body.data).toMatchObject({
      media_consent: 'refused',
      consent_guardian_name: 'Paul Martin',
      consent_answered_at: expect.any(String),
    });
  });

  it('shows a substitute coach the answer, but not who gave it', async () => {
    const { family, coach, player } = await createClubFixture(server);

    await getData(postConsent(family, player, 'refused'));

    expect(await getData(coach.client.get(`/players/${player.id}`))).toMatchObject({
      media_consent: 'refused',
      consent_guardian_name: null,
      consent_answered_at: null,
    });
  });

  it('audits each change of answer', async () => {
    const { family, player } = await createClubFixture(server);

    for (const answer of ['given', 'given', 'refused']) {
      await getData(postConsent(family, player, answer));
    }

    expect(await listAuditEntries(server, player, 'consent_')).toMatchObject([
      { action: 'consent_given', actor_id: family.id },
      { action: 'consent_refused', actor_id: family.id },
    ]);
  });

  it('notifies the other guardians', async () => {
    const club = await createClubFixture(server);
    const otherGuardian = await createGuardian(server, club);

    await getData(postConsent(club.family, club.player, 'given'));

    expect(await listNotifications(otherGuardian)).toMatchObject([
      { type: 'consent_changed', data: { status: 'given', guardian_name: 'Claire Martin' } },
    ]);
  });

  it('cannot return to unanswered', async () => {
    const { family, player } = await createClubFixture(server);

    expect(await postConsent(family, player, 'unanswered')).toMatchObject({ status: 422 });
  });

  it.each([
    ['admin', 403],
    ['specialist', 403],
    ['otherFamily', 404],
  ])('answers %s with %i', async (caller, status) => {
    const club = await createRolesFixture(server);

    expect(await postConsent(club[caller], club.player, 'given')).toMatchObject({ status });
  });

  it.each([
    ["UPDATE players SET media_consent = 'given'", MISSING_GRANT],
    ['UPDATE player_profiles SET consent_answered_at = now()', MISSING_GRANT],
    ["SELECT set_media_consent(id, 'given') FROM players", MISSING_GRANT],
    [
      "INSERT INTO players (org_id, first_name, last_name, media_consent) VALUES (get_org_id(), 'Zoé', 'Petit', 'given')",
      POLICY_VIOLATION,
    ],
  ])('denies an admin: %s', async (statement, expectedError) => {
    const { admin } = await createClubFixture(server);

    await expect(queryAs(server, admin, statement)).rejects.toThrow(expectedError);
  });
});
