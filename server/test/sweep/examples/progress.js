import { getData } from '@tamis/dev/testing/apiClient.js';
import { createRankingEntry, createResult } from '@tamis/dev/testing/resultFixtures.js';
import {
  buildExercise,
  createPhysicalProgramme,
  createTrainingLog,
} from '@tamis/dev/testing/trainingFixtures.js';
import { STAFF_ROLES } from '@tamis/domain';
import { buildListRequest, buildRecordRequest, createAssignedPlayer } from './builders.js';

export const PROGRESS_EXAMPLES = {
  'GET /rankings': ({ family, player }) => buildListRequest(family, player),
  'POST /rankings': async (party) => {
    const player = await createAssignedPlayer(party);
    return { caller: party.coach, body: { player_id: player.id, date: '2025-10-07', ranking: '30/1' } };
  },
  'GET /rankings/{id}': ({ family, rankingEntry }) => ({
    ...buildRecordRequest(family, rankingEntry),
    refusedRoles: ['specialist'],
  }),
  'PATCH /rankings/{id}': ({ coach, rankingEntry }) =>
    buildRecordRequest(coach, rankingEntry, { ranking: '30/3' }),
  'DELETE /rankings/{id}': async ({ coach, player }) =>
    buildRecordRequest(coach, await createRankingEntry(coach, player, { date: '2025-11-04' })),

  'GET /results': ({ family, player }) => buildListRequest(family, player),
  'GET /results/statistics': ({ family, player }) => buildListRequest(family, player),
  'POST /results': ({ family, player }) => ({
    caller: family,
    body: { player_id: player.id, date: '2025-10-12', score: '6-4 6-3', won: true, opponent_ranking: '30/1' },
    refusedRoles: ['specialist'],
  }),
  'GET /results/{id}': ({ family, result }) => buildRecordRequest(family, result),
  'PATCH /results/{id}': async ({ family, player }) => ({
    ...buildRecordRequest(family, await createResult(family, player), { score: '6-1 6-1', won: false }),
    refusedRoles: STAFF_ROLES,
  }),
  'DELETE /results/{id}': async ({ family, player }) => ({
    ...buildRecordRequest(family, await createResult(family, player)),
    refusedRoles: ['specialist', 'coach'],
  }),

  'GET /training/programmes': ({ family, player }) => buildListRequest(family, player),
  'POST /training/programmes': async (party) => {
    const player = await createAssignedPlayer(party);
    return { caller: party.specialist, body: { player_id: player.id, exercises: [buildExercise()] } };
  },
  'PATCH /training/programmes/{id}': async ({ specialist, player }) => {
    const [programme] = await getData(
      specialist.client.get('/training/programmes', { player_id: player.id }),
    );
    return buildRecordRequest(specialist, programme, {
      version: programme.version,
      exercises: [buildExercise({ sets: 4 })],
    });
  },
  'DELETE /training/programmes/{id}': async (party) => {
    const programme = await createPhysicalProgramme(party.specialist, await createAssignedPlayer(party));
    return { ...buildRecordRequest(party.specialist, programme), query: { version: programme.version } };
  },

  'GET /training/logs': ({ family, player }) => buildListRequest(family, player),
  'POST /training/logs': ({ family, player }) => ({
    caller: family,
    body: { player_id: player.id, date: '2025-10-14', minutes: 30, effort: 6 },
    refusedRoles: STAFF_ROLES,
  }),
  'PATCH /training/logs/{id}': ({ family, trainingLog }) => ({
    ...buildRecordRequest(family, trainingLog, { minutes: 45 }),
    refusedRoles: STAFF_ROLES,
  }),
  'DELETE /training/logs/{id}': async ({ family, player }) => ({
    ...buildRecordRequest(family, await createTrainingLog(family, player)),
    refusedRoles: ['specialist', 'coach'],
  }),
};
