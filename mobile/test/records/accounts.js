import { randomUUID } from 'expo-crypto';
import { ORGANISATION } from './organisations';

export function buildAccount(overrides) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    auth_subject: randomUUID(),
    email: 'claire.martin@example.org',
    is_email_confirmed: true,
    display_name: 'Claire Martin',
    role: 'family',
    status: 'active',
    locale: 'en',
    invited_at: '2026-09-01T08:00:00.000Z',
    activated_at: '2026-09-02T08:00:00.000Z',
    organisation: ORGANISATION,
    players: [],
    ...overrides,
  };
}

export function buildAccess(overrides) {
  return {
    role: 'specialist',
    linked_player_ids: [],
    assigned_player_ids: [],
    revoked_player_ids: [],
    group_ids: [],
    erasure_count: 0,
    ...overrides,
  };
}
