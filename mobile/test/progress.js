import { mockData, mockList } from './apiMock';
import { setServerTime } from './clock';
import { buildAccount, buildPlayer } from './records';
import { navigateTo, renderApp } from './renderApp';

export const PLAYER = buildPlayer({ id: 'lea' });

/** The fields of a record about PLAYER that the account of `renderProgress` wrote. */
export const OWN_RECORD_FIELDS = { player_id: PLAYER.id, author_id: 'me' };

/** Answers the list at `path` with `records`, and the route of each one. */
export function mockRecords(path, records) {
  mockList(`GET ${path}`, records);
  records.forEach((record) => mockData(`GET ${path}/${record.id}`, record));
}

/** Opens Léa's Progress on 13 January 2027 as her `family`, `coach` or `specialist`. Resolves to the adapters. */
export async function renderProgress(role = 'family', segment) {
  const isFamily = role === 'family';
  setServerTime('2027-01-13T10:00');
  mockData(`GET /players/${PLAYER.id}`, { ...PLAYER, relations: [isFamily ? 'guardian' : role] });
  const account = buildAccount({ id: OWN_RECORD_FIELDS.author_id, role, players: isFamily ? [PLAYER] : [] });
  const adapters = await renderApp({ account });
  navigateTo('Progress', { playerId: PLAYER.id, segment });
  return adapters;
}
