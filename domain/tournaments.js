/** Categories and levels are free text. The app suggests and translates these. */
export const TOURNAMENT_CATEGORIES = ['U8', 'U10', 'U12', 'U14', 'U16', 'U18', 'senior'];

export const TOURNAMENT_LEVELS = ['club', 'departmental', 'regional', 'national', 'international'];

export const PROGRAMME_STATUSES = ['planned', 'entered', 'withdrawn'];

/** The statuses of a player who is expected to play. */
export const ACTIVE_PROGRAMME_STATUSES = ['planned', 'entered'];

/** Who writes a programme entry; see `getRecordPermissions`. */
export const PROGRAMME_ENTRY_WRITE_RULE = { isCollaborative: true };

const STATUS_PRECEDENCE = ['entered', 'planned', 'withdrawn'];

export function hasTournamentEnded({ end_date }, todayDate) {
  return end_date < todayDate;
}

/** Tells whether the tournament is in progress or still to be played. */
export function isTournamentUpcoming(tournament, todayDate) {
  return !tournament.is_cancelled && !hasTournamentEnded(tournament, todayDate);
}

/** Tells whether staff are offered to add the tournament to a programme, or to call players up for it. */
export function canPlanTournament(tournament, todayDate) {
  return tournament.is_in_catalogue && isTournamentUpcoming(tournament, todayDate);
}

function compareByPrecedence(first, second) {
  return STATUS_PRECEDENCE.indexOf(first.status) - STATUS_PRECEDENCE.indexOf(second.status);
}

/**
 * Several organisations can plan the same tournament for a player. Returns one entry per player and
 * tournament, in order of first appearance: the one with the most advanced status.
 */
export function mergeProgrammeEntries(entries) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = `${entry.player_id}/${entry.tournament_id}`;
    if (!entriesByKey.has(key) || compareByPrecedence(entry, entriesByKey.get(key)) < 0) {
      entriesByKey.set(key, entry);
    }
  }
  return [...entriesByKey.values()];
}
