import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createLeagueFixture } from '@tamis/dev/testing/sharingFixtures.js';
import { createCallUp, createTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { sendCallUpReminders } from '../../jobs/tournaments.job.js';
import { setUpServer } from '../support/server.js';
import { listCallUps, listPushTexts, patchCallUp } from '../support/tournaments.js';

const server = setUpServer();

function moveTournament(organiser, tournament, dates) {
  return getData(organiser.client.patch(`/tournaments/${tournament.id}`, dates));
}

/** The club has called its player up for a committee's tournament, which has moved to `dates` since. */
async function createMovedCallUpFixture(deadline, dates) {
  const { club, committee } = await createLeagueFixture(server);
  const tournament = await createTournament(committee.admin);
  const callUp = await createCallUp(club.admin, { player: club.player, tournament, deadline });
  await moveTournament(committee.admin, tournament, dates);
  return { ...club, organiser: committee.admin, tournament, callUp };
}

describe('moving a committee’s tournament from 31 January to 17 and 18 January', () => {
  const EARLIER_DATES = { start_date: '2099-01-17', end_date: '2099-01-18' };

  it.each([
    ['2099-01-10T17:00:00.000Z', '2099-01-10T17:00:00.000Z'],
    ['2099-01-29T17:00:00.000Z', '2099-01-16T22:59:00.000Z'],
    ['2099-01-31T17:00:00.000Z', '2099-01-18T22:59:00.000Z'],
  ])('turns a club’s deadline %s into %s', async (deadline, expectedDeadline) => {
    const { family, player } = await createMovedCallUpFixture(deadline, EARLIER_DATES);

    expect(await listCallUps(family, player)).toMatchObject([{ deadline: expectedDeadline }]);
  });

  it('sends the reminder 24 hours before the new deadline', async () => {
    const { family } = await createMovedCallUpFixture('2099-01-29T17:00:00.000Z', EARLIER_DATES);

    await sendCallUpReminders({ ...createOwnerContext(server), now: new Date('2099-01-15T22:59Z') });

    expect(await listPushTexts(server, family, 'call_up_reminder')).toHaveLength(1);
  });
});

describe('correcting a tournament’s mistyped date back to 31 January', () => {
  const CORRECT_DATES = { start_date: '2099-01-31', end_date: '2099-01-31' };

  function createMistypedDateFixture(mistypedDate, deadline = '2099-01-29T17:00:00.000Z') {
    return createMovedCallUpFixture(deadline, { start_date: mistypedDate, end_date: mistypedDate });
  }

  it.each([
    ['2099-01-13', '2099-01-29T17:00:00.000Z'],
    ['2019-01-31', '2099-01-29T17:00:00.000Z'],
    ['2099-03-31', '2099-01-31T07:00:00.000Z'],
  ])('from %s leaves the chosen deadline %s', async (mistypedDate, deadline) => {
    const { organiser, tournament, family, player } = await createMistypedDateFixture(mistypedDate, deadline);

    await moveTournament(organiser, tournament, CORRECT_DATES);

    expect(await listCallUps(family, player)).toMatchObject([{ deadline, status: 'pending' }]);
  });

  it('keeps a deadline that the author set in between', async () => {
    const { admin, organiser, tournament, family, player, callUp } =
      await createMistypedDateFixture('2099-01-13');
    const deadline = '2099-01-10T17:00:00.000Z';
    await getData(patchCallUp(admin, callUp, { deadline }));

    await moveTournament(organiser, tournament, CORRECT_DATES);

    expect(await listCallUps(family, player)).toMatchObject([{ deadline }]);
  });

  it.each(['2099-01-13', '2019-01-31'])(
    'from %s does not reopen the call-up of a player who was archived in between',
    async (mistypedDate) => {
      const { admin, organiser, tournament, family, player } = await createMistypedDateFixture(mistypedDate);
      await archivePlayer({ admin, player });

      await moveTournament(organiser, tournament, CORRECT_DATES);

      expect(await listCallUps(family, player)).toMatchObject([{ status: 'expired' }]);
    },
  );

  it('restores a reminder that lapsed in between', async () => {
    const { organiser, tournament, family } = await createMistypedDateFixture('2019-01-31');
    await sendCallUpReminders(createOwnerContext(server));

    await moveTournament(organiser, tournament, CORRECT_DATES);
    await sendCallUpReminders({ ...createOwnerContext(server), now: new Date('2099-01-28T17:00Z') });

    expect(await listPushTexts(server, family, 'call_up_reminder')).toHaveLength(1);
  });
});
