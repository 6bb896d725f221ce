import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createOrganisation, setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { expect } from 'vitest';

// Operators' scripts and outside clients rely on the routes, inputs and field names in contract/. Each request
// there holds only the fields of the contract, so that a new required field fails. Responses may gain fields.

const FIELDS = {
  account: 'id org_id auth_subject email display_name role status locale invited_at activated_at',
  attendance: 'session_id player_id status reported_by reason updated_at client_version',
  callUp: 'id player_id tournament_id deadline status',
  group: 'id player_id name',
  groupMember: 'group_id account_id role_label',
  medicalDocument: 'id player_id kind file_key valid_until reader_ids is_restricted',
  message: 'id thread_id sender_id body attachment_key sent_at read_by',
  player:
    'id org_id first_name last_name birth_date photo_key club_coach_id typical_week emergency_name emergency_phone',
  post: 'id player_id author_id kind file_key duration_s caption group_id created_at url',
  result: 'id player_id tournament_id date round opponent_ranking score won',
  session: 'id org_id starts_at ends_at court coach_id player_ids',
  thread: 'id org_id player_id group_id participant_ids',
  tournament: 'id org_id name start_date end_date category level location',
};

/** A club fixture under a committee, whose coach is the player's club coach. */
export async function createContractFixture(server) {
  const committee = await createOrganisation(server, { type: 'committee' });
  const club = await createClubFixture(server, { parent_id: committee.id });
  await setClubCoach(club, club.coach);
  return club;
}

export function expectFields(recordName, records) {
  const missingFields = FIELDS[recordName]
    .split(' ')
    .filter((field) => records.some((record) => !(field in record)));
  expect.soft(missingFields, `Missing fields of ${recordName}`).toEqual([]);
}

export function postData(account, path, body) {
  return getData(account.client.post(path, body));
}

export function fetchData(account, path, query) {
  return getData(account.client.get(path, query));
}
