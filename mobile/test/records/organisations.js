import { randomUUID } from 'expo-crypto';

export const ORGANISATION = {
  id: randomUUID(),
  name: 'TC Les Tilleuls',
  type: 'club',
  time_zone: 'Europe/Paris',
};

/** By default every set-up step is done. */
export function buildSetupProgress(overrides) {
  return {
    coach_count: 2,
    player_count: 30,
    unlinked_player_count: 0,
    archived_player_count: 0,
    family_count: 25,
    invited_family_count: 0,
    not_invited_count: 0,
    invited_count: 0,
    active_count: 28,
    has_sessions: true,
    has_shared_players: false,
    ...overrides,
  };
}
