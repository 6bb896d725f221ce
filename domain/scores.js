// A score is `{ sets, ending }`. `ending` is null, `retirement`, `default` or `walkover`.
// A set is `{ games, tiebreakPoints?, isMatchTiebreak? }`. `games` holds one number for each side, 0 and 1,
// and counts points in a match tie-break. `tiebreakPoints` are those of the set's loser.

const ENDING_CODES = { retirement: 'RET', default: 'DEF', walkover: 'WO' };
const MATCH_TIEBREAK_TARGETS = [7, 10];
const MIN_SET_TARGET = 3;
const MAX_SET_TARGET = 9;

/** Returns the side with the greater of two counts, or null when they are equal. */
export function getLeadingSide([firstCount, secondCount]) {
  if (firstCount === secondCount) {
    return null;
  }
  return firstCount > secondCount ? 0 : 1;
}

/** Returns the side that won, or null when the score does not say: either side can retire. */
export function getWinningSide({ sets, ending }) {
  const countSetsWon = (side) => sets.filter((set) => getLeadingSide(set.games) === side).length;
  return ending ? null : getLeadingSide([countSetsWon(0), countSetsWon(1)]);
}

export function swapSides(score) {
  return { ...score, sets: score.sets.map((set) => ({ ...set, games: [set.games[1], set.games[0]] })) };
}

/** Puts the player on side 0, given whether the player won. A score without a winner stays as it is. */
export function orientScore(score, hasPlayerWon) {
  return getWinningSide(score) === (hasPlayerWon ? 1 : 0) ? swapSides(score) : score;
}

function isUsualSet({ games, tiebreakPoints, isMatchTiebreak }) {
  const winnerCount = Math.max(...games);
  const margin = Math.abs(games[0] - games[1]);
  if (isMatchTiebreak) {
    return MATCH_TIEBREAK_TARGETS.some((target) =>
      winnerCount === target ? margin >= 2 : winnerCount > target && margin === 2,
    );
  }
  if (margin === 0 || (tiebreakPoints !== undefined && margin > 1)) {
    return false;
  }
  // No format plays to 7 games, so only 7-5 and 7-6 reach it.
  return winnerCount === 7 ? margin <= 2 : winnerCount >= MIN_SET_TARGET && winnerCount <= MAX_SET_TARGET;
}

function hasMisplacedMatchTiebreak(sets) {
  return sets.some(
    (set, index) => set.isMatchTiebreak && getWinningSide({ sets: sets.slice(0, index) }) !== null,
  );
}

/** Tells whether a common format produces `score`. An unusual score is valid, but may be mistyped. */
export function isUsualScore(score) {
  const { sets, ending } = score;
  if (ending === 'walkover') {
    return sets.length === 0;
  }
  if (hasMisplacedMatchTiebreak(sets)) {
    return false;
  }
  return ending
    ? sets.slice(0, -1).every(isUsualSet)
    : sets.every(isUsualSet) && getWinningSide(score) !== null;
}

function formatSet({ games, tiebreakPoints, isMatchTiebreak }) {
  const text = games.join('-');
  if (isMatchTiebreak) {
    return `[${text}]`;
  }
  return tiebreakPoints === undefined ? text : `${text}(${tiebreakPoints})`;
}

/** Returns the form that is stored: "6-4 6-7(5) [10-8]", "6-4 2-3 RET" or "WO". */
export function formatScore({ sets, ending }) {
  return [...sets.map(formatSet), ENDING_CODES[ending]].filter(Boolean).join(' ');
}
