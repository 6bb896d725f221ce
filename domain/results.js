/** In playing order. */
export const ROUNDS = [
  'pool',
  'qualifying',
  'round_1',
  'round_2',
  'round_3',
  'round_4',
  'last_32',
  'last_16',
  'quarter_final',
  'semi_final',
  'final',
  'consolation',
  'placement_match',
  'team_match',
];

/** Who records a result; see `getRecordPermissions`. */
export const RESULT_WRITE_RULE = { writers: ['coach', 'guardian'] };

/** Returns the whole percentage of matches won, or null without matches. */
export function getWinRate({ wins, losses }) {
  const matchCount = wins + losses;
  return matchCount === 0 ? null : Math.round((100 * wins) / matchCount);
}
