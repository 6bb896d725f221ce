import { randomUUID } from 'expo-crypto';
import { buildAccount } from './accounts';
import { ORGANISATION } from './organisations';
import { buildPlayer } from './players';

export function buildGroupMember({
  account = buildAccount({ role: 'coach', display_name: 'Julien Roche' }),
  ...overrides
} = {}) {
  const { id, display_name, role } = account;
  return { account_id: id, display_name, role, role_label: 'Coach', ...overrides };
}

export function buildGroup({ player = buildPlayer(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    player_id: player.id,
    player,
    name: 'Team Léa',
    archived_at: null,
    has_content: false,
    members: [buildGroupMember()],
    ...overrides,
  };
}
