import {
  createCallUp,
  createProgrammeEntry,
  createTournament,
} from '@tamis/dev/testing/tournamentFixtures.js';
import { STAFF_ROLES } from '@tamis/domain';
import dayjs from 'dayjs';
import { buildListRequest, buildRecordRequest } from './builders.js';

function getDeadline() {
  return dayjs().add(5, 'day').toISOString();
}

async function createSelection({ admin, player }) {
  const tournament = await createTournament(admin);
  return { player_ids: [player.id], tournament_id: tournament.id };
}

async function createOwnCallUp({ admin, coach, player }) {
  return createCallUp(coach, { player, tournament: await createTournament(admin) });
}

async function createOwnEntry({ admin, coach, player }) {
  return createProgrammeEntry(coach, { player, tournament: await createTournament(admin) });
}

const DATES = { start_date: '2099-03-07', end_date: '2099-03-08' };

export const TOURNAMENT_EXAMPLES = {
  'GET /tournaments': ({ family }) => ({ caller: family }),
  'GET /tournaments/classifications': ({ family }) => ({ caller: family }),
  'POST /tournaments': ({ sectionHead }) => ({
    caller: sectionHead,
    body: { ...DATES, name: 'Spring Open', category: 'U12', level: 'regional', location: 'Brest' },
  }),
  'GET /tournaments/{id}': ({ family, tournament }) => buildRecordRequest(family, tournament),
  'PATCH /tournaments/{id}': ({ sectionHead, tournament }) =>
    buildRecordRequest(sectionHead, tournament, DATES),
  'DELETE /tournaments/{id}': async ({ sectionHead }) =>
    buildRecordRequest(sectionHead, await createTournament(sectionHead)),

  'GET /programme': ({ family, player }) => buildListRequest(family, player),
  'POST /programme': async (party) => ({ caller: party.coach, body: await createSelection(party) }),
  'PATCH /programme/{id}': async (party) =>
    buildRecordRequest(party.coach, await createOwnEntry(party), { status: 'entered' }),
  'DELETE /programme/{id}': async (party) => buildRecordRequest(party.coach, await createOwnEntry(party)),

  'GET /callups': ({ family }) => ({ caller: family }),
  'GET /callups/summaries': ({ coach }) => ({ caller: coach }),
  'POST /callups': async (party) => ({
    caller: party.coach,
    body: { ...(await createSelection(party)), deadline: getDeadline() },
  }),
  'PATCH /callups': async (party) => {
    const callUp = await createOwnCallUp(party);
    return { caller: party.coach, body: { call_up_ids: [callUp.id], deadline: getDeadline() } };
  },
  'POST /callups/withdraw': async (party) => {
    const callUp = await createOwnCallUp(party);
    return { caller: party.coach, body: { call_up_ids: [callUp.id] } };
  },
  'POST /callups/{id}/answer': ({ family, callUp }) => ({
    ...buildRecordRequest(family, callUp, { status: 'declined' }),
    refusedRoles: STAFF_ROLES,
  }),
};
