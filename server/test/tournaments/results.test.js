import { getData } from '@tamis/dev/testing/apiClient.js';
import { createResult, postResult } from '@tamis/dev/testing/resultFixtures.js';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';
import { createTournamentFixture, PAST_DATES } from '../support/tournaments.js';

const server = setUpServer();

describe('a result of a catalogue tournament', () => {
  async function createResultFixture() {
    const club = await createTournamentFixture(server, PAST_DATES);
    const result = await createResult(club.family, club.player, { tournament_id: club.tournament.id });
    return { ...club, result, resultPath: `/results/${result.id}` };
  }

  it('follows the tournament’s name', async () => {
    const { admin, tournament, family, resultPath } = await createResultFixture();

    await getData(admin.client.patch(`/tournaments/${tournament.id}`, { name: 'Winter Open' }));

    expect(await getData(family.client.get(resultPath))).toMatchObject({ event_name: 'Winter Open' });
  });

  it('stays editable after the tournament is deleted', async () => {
    const { admin, tournament, family, resultPath } = await createResultFixture();
    await getData(admin.client.delete(`/tournaments/${tournament.id}`));

    const result = await getData(family.client.patch(resultPath, { round: 'final' }));

    expect(result).toMatchObject({ event_name: 'Regional Championship', round: 'final' });
  });

  it('takes a typed name once it is detached', async () => {
    const { family, resultPath } = await createResultFixture();
    const changes = { tournament_id: null, event_name: 'Friendly' };

    expect(await getData(family.client.patch(resultPath, changes))).toMatchObject(changes);
  });

  it('is listed by tournament', async () => {
    const { family, player, tournament, result } = await createResultFixture();
    await createResult(family, player);

    const query = { player_id: player.id, tournament_id: tournament.id };

    expect(await getData(family.client.get('/results', query))).toEqual([result]);
  });

  it('cannot refer to another club’s tournament', async () => {
    const [club, otherClub] = await Promise.all([
      createTournamentFixture(server),
      createTournamentFixture(server),
    ]);

    const response = await postResult(club.family, club.player, { tournament_id: otherClub.tournament.id });

    expect(response.status).toBe(404);
  });
});
