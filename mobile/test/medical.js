import { screen } from '@testing-library/react-native';
import { isRouteMocked, mockData, mockList } from './apiMock';
import { setServerTime } from './clock';
import { buildAccount, buildPlayer } from './records';
import { navigateTo, renderApp } from './renderApp';

const PLAYER = buildPlayer({ id: 'lea' });
const ORGANISATION_FIELDS = { org_id: PLAYER.org_id, organisation_name: 'TC Les Tilleuls' };

export function buildMedicalReader(overrides) {
  return {
    ...ORGANISATION_FIELDS,
    id: 'vincent',
    display_name: 'Vincent Aubert',
    role: 'specialist',
    role_label: 'Osteopath',
    is_guardian: false,
    is_uploader: false,
    has_access: true,
    ...overrides,
  };
}

export function buildRestrictedDocument(overrides) {
  return {
    ...ORGANISATION_FIELDS,
    id: 'first',
    player_id: PLAYER.id,
    kind: 'certificate',
    valid_until: '2027-08-31',
    is_replaced: false,
    is_restricted: true,
    can_delete: false,
    ...overrides,
  };
}

/** Claire's certificate as she receives it. It names `otherReaders`, by default the osteopath. */
export function buildMedicalDocument({ otherReaders = [buildMedicalReader()], ...overrides } = {}) {
  const uploader = { id: 'claire', display_name: 'Claire Martin', is_guardian: true, is_uploader: true };
  const readers = [buildMedicalReader(uploader), ...otherReaders];
  return buildRestrictedDocument({
    is_restricted: false,
    can_delete: true,
    created_at: '2026-09-05T12:00:00.000Z',
    uploader_id: uploader.id,
    uploader_name: uploader.display_name,
    reader_ids: readers.map((reader) => reader.id),
    readers,
    file: { kind: 'pdf', file_name: 'asthma.pdf', size_bytes: 2_000 },
    ...overrides,
  });
}

export function mockMedicalDocuments(...documents) {
  mockList('GET /medical', documents);
  for (const document of documents) {
    mockData(`GET /medical/${document.id}`, document);
    mockData(`GET /medical/${document.id}/url`, {
      kind: document.file?.kind,
      url: 'https://tamis.test/signed',
    });
    if (!isRouteMocked(`GET /medical/${document.id}/openings`)) {
      mockList(`GET /medical/${document.id}/openings`, []);
    }
  }
}

/** Shows Léa on 13 January 2027: Claire's Profile tab, or the player screen of a `coach` or `specialist`. */
export async function renderMedicalSection(role = 'family') {
  const isFamily = role === 'family';
  mockData('GET /players/lea', { ...PLAYER, relations: [isFamily ? 'guardian' : role] });
  const account = buildAccount(isFamily ? { id: 'claire', players: [PLAYER] } : { role });
  const adapters = await renderApp({ account });
  setServerTime('2027-01-13T10:00');
  navigateTo(isFamily ? 'Profile' : 'Player', { playerId: PLAYER.id });
  await screen.findByText('Medical documents');
  return adapters;
}
