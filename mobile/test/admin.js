import { fireEvent, screen } from '@testing-library/react-native';
import { mockData, mockList } from './apiMock';
import { buildAccount, buildSetupProgress } from './records';
import { renderApp } from './renderApp';

export function buildAdmin() {
  return buildAccount({ role: 'admin', display_name: 'Marc Girard', email: 'marc.girard@example.org' });
}

/** Opens the Admin tab of an organisation with the given records. Resolves to the adapters. */
export async function renderAdminTab({
  admin = buildAdmin(),
  accounts = [],
  assignmentCounts = { series_count: 0, session_count: 0, player_count: 0 },
  coaches = [],
  players = [],
  setupProgress,
} = {}) {
  mockList('GET /accounts', accounts);
  mockList('GET /coaches', coaches);
  mockList('GET /players', players);
  mockData('GET /organisation/setup', buildSetupProgress(setupProgress));
  for (const account of accounts) {
    mockData(`GET /accounts/${account.id}`, account);
    mockData(`GET /accounts/${account.id}/assignments`, assignmentCounts);
  }
  players.forEach((player) => mockData(`GET /players/${player.id}`, player));
  const adapters = await renderApp({ account: admin });
  fireEvent.press(screen.getByLabelText('Admin'));
  return adapters;
}
