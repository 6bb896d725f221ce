import { randomUUID } from 'expo-crypto';

// In the device's zone, so that it shows as 13 January in any.
const CREATED_AT = new Date('2027-01-13T10:00').toISOString();

export function buildExportSummary(overrides) {
  return {
    record_counts: {
      profile: 1,
      sessions: 32,
      attachments: 0,
      announcements: 2,
      rankings: 4,
      results: 12,
      remarks: 5,
      objectives: 1,
      reviews: 1,
      tournaments: 3,
      call_ups: 1,
      physical_programmes: 0,
      training_logs: 0,
      media: 6,
      groups: 1,
      messages: 14,
      medical: 2,
    },
    file_count: 9,
    size_bytes: 4_000_000,
    video_size_bytes: 0,
    restricted_document_count: 0,
    ...overrides,
  };
}

/** A request to erase `player` or, without one, the account `requester`. */
export function buildDeletionRequest({ requester, player = null, ...overrides }) {
  return {
    id: randomUUID(),
    account_id: player ? null : requester.id,
    player_id: player?.id ?? null,
    player,
    requester_id: requester.id,
    requester_name: requester.display_name,
    requester_role: requester.role,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildAuditEntry(overrides) {
  return {
    id: randomUUID(),
    action: 'guardian_linked',
    actor_name: 'Marc Girard',
    account_name: 'Claire Martin',
    player_name: 'Léa Martin',
    organisation_name: null,
    created_at: CREATED_AT,
    ...overrides,
  };
}
