import dayjs from 'dayjs';
import { getData } from './apiClient.js';

export function postTournament(manager, fields) {
  return manager.client.post('/tournaments', {
    name: 'Regional Championship',
    start_date: '2099-01-31',
    end_date: '2099-02-01',
    category: 'U12',
    level: 'regional',
    location: 'League centre, Bron',
    ...fields,
  });
}

/** Creates a tournament, by default far in the future. */
export function createTournament(manager, fields) {
  return getData(postTournament(manager, fields));
}

export function postProgrammeEntry(coach, { player, tournament, ...fields }) {
  return coach.client.post('/programme', {
    player_ids: [player.id],
    tournament_id: tournament.id,
    ...fields,
  });
}

export async function createProgrammeEntry(coach, fields) {
  const [entry] = await getData(postProgrammeEntry(coach, fields));
  return entry;
}

export function postCallUp(coach, { player, tournament, ...fields }) {
  return coach.client.post('/callups', {
    player_ids: [player.id],
    tournament_id: tournament.id,
    deadline: dayjs().add(3, 'day'),
    ...fields,
  });
}

/** Creates a call-up, by default with a deadline in three days. */
export async function createCallUp(coach, fields) {
  const [callUp] = await getData(postCallUp(coach, fields));
  return callUp;
}

export function postAnswer(guardian, callUp, status) {
  return guardian.client.post(`/callups/${callUp.id}/answer`, { status });
}

export function answerCallUp(guardian, callUp, status) {
  return getData(postAnswer(guardian, callUp, status));
}

/** Moves the deadline to an hour ago, which the API refuses. */
export async function backdateDeadline(server, callUp) {
  await server.database.owner.query(
    "UPDATE call_ups SET deadline = now() - interval '1 hour' WHERE id = $1",
    {
      bind: [callUp.id],
    },
  );
}
