import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createCallUp, createTournament } from '@tamis/dev/testing/tournamentFixtures.js';

export const PAST_DATES = { start_date: '2020-01-11', end_date: '2020-01-12' };

/** A club fixture with a `tournament`. `subject` is the `{ player, tournament }` that the fixtures take. */
export async function createTournamentFixture(server, tournamentFields) {
  const club = await createClubFixture(server);
  const tournament = await createTournament(club.admin, tournamentFields);
  return { ...club, tournament, subject: { player: club.player, tournament } };
}

/** A tournament fixture with a `callUp` that the admin issued. */
export async function createCallUpFixture(server, callUpFields) {
  const club = await createTournamentFixture(server);
  return { ...club, callUp: await createCallUp(club.admin, { ...club.subject, ...callUpFields }) };
}

export function listProgramme(account, player, query) {
  return getData(account.client.get('/programme', { player_id: player.id, ...query }));
}

export async function listProgrammeStatuses(account, player) {
  const entries = await listProgramme(account, player);
  return entries.map((entry) => entry.status);
}

export function listCallUps(account, player) {
  return getData(account.client.get('/callups', { player_id: player.id }));
}

export function patchCallUp(account, callUp, changes) {
  return account.client.patch('/callups', { call_up_ids: [callUp.id], ...changes });
}

export function postWithdrawal(account, callUp) {
  return account.client.post('/callups/withdraw', { call_up_ids: [callUp.id] });
}

/** Returns the `title` and `body` of each push of `type` that `account` has received. */
export async function listPushTexts(server, account, type) {
  await waitForJobs(server);
  return server.pushSender
    .listPushesTo(account)
    .filter((push) => push.data.type === type)
    .map(({ title, body }) => ({ title, body }));
}
