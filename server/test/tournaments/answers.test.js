import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount } from '@tamis/dev/testing/clubFixtures.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import {
  answerCallUp,
  backdateDeadline,
  createCallUp,
  createProgrammeEntry,
  createTournament,
  postAnswer,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';
import {
  createCallUpFixture,
  listCallUps,
  listProgrammeStatuses,
  listPushTexts,
} from '../support/tournaments.js';

const server = setUpServer();

async function createCommitteeCallUpFixture() {
  const { club, committee } = await createSharedPlayerFixture(server);
  const tournament = await createTournament(committee.admin);
  const callUp = await createCallUp(committee.admin, { player: club.player, tournament });
  return { ...club, issuer: committee.admin, callUp };
}

describe('an answer', () => {
  it('can be changed by the other guardian, who is then named', async () => {
    const club = await createCallUpFixture(server);
    const father = await createGuardian(server, club, { display_name: 'Paul Martin' });
    await answerCallUp(club.family, club.callUp, 'accepted');

    await answerCallUp(father, club.callUp, 'declined');

    expect(await listCallUps(club.family, club.player)).toMatchObject([
      { status: 'declined', guardian_name: 'Paul Martin' },
    ]);
  });

  it('is pushed to the other guardian', async () => {
    const club = await createCallUpFixture(server);
    const father = await createGuardian(server, club);

    await answerCallUp(club.family, club.callUp, 'declined');

    expect(await listPushTexts(server, father, 'call_up_answered')).toMatchObject([
      { title: 'Call-up declined for Léa' },
    ]);
  });

  it('is pushed once to an issuer of another organisation, even if sent twice at once', async () => {
    const { issuer, family, callUp } = await createCommitteeCallUpFixture();

    await Promise.all([answerCallUp(family, callUp, 'accepted'), answerCallUp(family, callUp, 'accepted')]);

    expect(await listPushTexts(server, issuer, 'call_up_answered')).toEqual([
      { title: 'Call-up accepted for Léa', body: 'Regional Championship. Answered by Claire Martin.' },
    ]);
  });

  it('names the guardian to an issuer of another organisation', async () => {
    const { issuer, family, player, callUp } = await createCommitteeCallUpFixture();

    await answerCallUp(family, callUp, 'accepted');

    expect(await listCallUps(issuer, player)).toMatchObject([
      { guardian_name: 'Claire Martin', player: { organisation_name: 'TC des Tilleuls' } },
    ]);
  });

  it('sends callup.changed to the issuing organisation and the family', async () => {
    const { issuer, admin, family, organisation, callUp } = await createCommitteeCallUpFixture();
    const otherFamily = await createActiveAccount(server, organisation, { role: 'family' });

    const payloads = await collectEvents(
      server,
      'callup.changed',
      { issuer, family, admin, otherFamily },
      () => answerCallUp(family, callUp, 'accepted'),
    );

    const payload = { tournament_id: callUp.tournament_id };
    expect(payloads).toEqual({ issuer: [payload], family: [payload], admin: [], otherFamily: [] });
  });

  it.each(['pending', 'expired'])('cannot be %s', async (status) => {
    const { family, callUp } = await createCallUpFixture(server);

    expect((await postAnswer(family, callUp, status)).status).toBe(422);
  });
});

describe('after the deadline, with no job run', () => {
  it('a pending call-up is expired', async () => {
    const { family, player, callUp } = await createCallUpFixture(server);

    await backdateDeadline(server, callUp);

    expect(await listCallUps(family, player)).toMatchObject([{ status: 'expired' }]);
  });

  it('an answer is refused', async () => {
    const { family, callUp } = await createCallUpFixture(server);
    await backdateDeadline(server, callUp);

    const response = await postAnswer(family, callUp, 'accepted');

    expect(response).toMatchObject({ status: 409, body: { code: 'CALL_UP_EXPIRED' } });
  });

  it('an earlier answer stays as it is', async () => {
    const { family, player, callUp } = await createCallUpFixture(server);
    await answerCallUp(family, callUp, 'accepted');
    await backdateDeadline(server, callUp);

    await postAnswer(family, callUp, 'declined');

    expect(await listCallUps(family, player)).toMatchObject([{ status: 'accepted' }]);
  });
});

describe('the programme', () => {
  it.each([
    [['accepted'], ['planned']],
    [['declined'], []],
    [['accepted', 'declined'], []],
    [['accepted', 'declined', 'accepted'], ['planned']],
  ])('after the answers %j has the entries %j', async (answers, expectedStatuses) => {
    const { family, player, callUp } = await createCallUpFixture(server);

    for (const answer of answers) {
      await answerCallUp(family, callUp, answer);
    }

    expect(await listProgrammeStatuses(family, player)).toEqual(expectedStatuses);
  });

  it('shows the club a tournament that the family accepted from the committee', async () => {
    const { admin, family, player, callUp } = await createCommitteeCallUpFixture();

    await answerCallUp(family, callUp, 'accepted');

    expect(await listProgrammeStatuses(admin, player)).toEqual(['planned']);
  });

  it('shows a player who declines after being entered as withdrawn', async () => {
    const { admin, family, player, callUp, subject } = await createCallUpFixture(server);
    await answerCallUp(family, callUp, 'accepted');
    await createProgrammeEntry(admin, { ...subject, status: 'entered' });

    await answerCallUp(family, callUp, 'declined');

    expect(await listProgrammeStatuses(family, player)).toEqual(['withdrawn']);
  });

  it('plans a withdrawn entry again on acceptance', async () => {
    const { admin, family, player, callUp, subject } = await createCallUpFixture(server);
    const entry = await createProgrammeEntry(admin, subject);
    await getData(admin.client.patch(`/programme/${entry.id}`, { status: 'withdrawn' }));

    await answerCallUp(family, callUp, 'accepted');

    expect(await listProgrammeStatuses(family, player)).toEqual(['planned']);
  });

  it('keeps an entry that staff made before the answers', async () => {
    const { admin, family, player, callUp, subject } = await createCallUpFixture(server);
    await createProgrammeEntry(admin, { ...subject, status: 'entered' });

    await answerCallUp(family, callUp, 'accepted');
    await answerCallUp(family, callUp, 'declined');

    expect(await listProgrammeStatuses(family, player)).toEqual(['entered']);
  });
});
