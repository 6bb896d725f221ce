import { MAX_SCORE_LENGTH } from './limits.js';
import { getWinningSide } from './scores.js';

const MAX_SET_COUNT = 5;
const MIN_UNBRACKETED_TIEBREAK_POINTS = 10;

const ENDING_PATTERNS = {
  retirement: /^(ab|abd|abandon|ret|retd|retired|rtd)(blessure|injury)?$/,
  default: /^(def|default|disq|disqualification|disqualifiee?|dsq)$/,
  walkover: /^(wo|walkover|forfait)$/,
};

// Each pattern captures the two sides' numbers at the start of the text. Outside brackets they stop at 29,
// so that "64/63" is two compact sets.
const PAIR_PATTERN = /^([12]?\d) ?[-/:.] ?([12]?\d)(?!\d)/;
const BRACKETED_PAIR_PATTERN = /^[([] ?(\d{1,2}) ?[-/:] ?(\d{1,2}) ?[)\]]/;
const COMPACT_PAIR_PATTERN = /^(10|\d) ?(10|\d)(?!\d)/;
const COMPACT_TIEBREAK_PATTERN = /^(1\d|9)(1\d|9)(?!\d)/;

// "(5)", or both sides' points: "(7-5)".
const TIEBREAK_PATTERN = /^ ?\( ?(\d{1,2})(?: ?[-/:] ?(\d{1,2}))? ?\)/;
// Points after each side's games, as on a scoreboard: "6(5)-7" or "7(7)-6(5)".
const SCOREBOARD_SET_PATTERN = /^(\d)\((\d{1,2})\)[-/](\d)(?:\((\d{1,2})\))?(?!\d)/;
const SEPARATOR_PATTERN = /^[-/,;. ]*/;
// "6/4 et 6/3", "par forfait", "10/8 (STB)".
const FILLER_PATTERN = /[&+|]|\(stb\)|\b(and|by|et|par|puis|stb|sur)\b/g;

function normalizeText(text) {
  return text
    .replace(/[⁰¹²³⁴-⁹]+/g, '($&)')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‐-―−]/g, '-')
    .toLowerCase()
    .replace(FILLER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/(\d) a (\d)/g, '$1-$2')
    .replace(/\[(\d{1,2})\]/g, '($1)')
    .replace(/(\d)\[([\d/-]+)\]/g, '$1($2)');
}

/** Splits `text` at its first letter. `ending` is null without letters, and undefined for an unknown word. */
function splitEnding(text) {
  const wordIndex = text.search(/\(?[a-z]/);
  if (wordIndex === -1) {
    return { setsText: text, ending: null };
  }
  const word = text.slice(wordIndex).replace(/[-/.'’() ]/g, '');
  const ending = Object.keys(ENDING_PATTERNS).find((name) => ENDING_PATTERNS[name].test(word));
  return { setsText: text.slice(0, wordIndex), ending };
}

/** Reads the games at the start of `text`. Returns the `set` and the `remainder` of the text, or null. */
function readGames(text) {
  const bracketedMatch = BRACKETED_PAIR_PATTERN.exec(text);
  const match =
    bracketedMatch ??
    PAIR_PATTERN.exec(text) ??
    COMPACT_PAIR_PATTERN.exec(text) ??
    COMPACT_TIEBREAK_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const games = [Number(match[1]), Number(match[2])];
  return {
    set: bracketedMatch ? { games, isMatchTiebreak: true } : { games },
    remainder: text.slice(match[0].length),
  };
}

function areSetsLevel(sets) {
  return sets.length > 0 && getWinningSide({ sets, ending: null }) === null;
}

function readScoreboardSet(text) {
  const match = SCOREBOARD_SET_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [setText, firstGames, firstPoints, secondGames, secondPoints = firstPoints] = match;
  return {
    set: {
      games: [Number(firstGames), Number(secondGames)],
      tiebreakPoints: Math.min(Number(firstPoints), Number(secondPoints)),
    },
    remainder: text.slice(setText.length),
  };
}

/** Like `readGames`, with the tie-break points that follow the games. */
function readSet(text, previousSets, ending) {
  const reading = readGames(text);
  const match = reading && !reading.set.isMatchTiebreak && TIEBREAK_PATTERN.exec(reading.remainder);
  if (!match) {
    return reading;
  }
  const { set } = reading;
  const remainder = reading.remainder.slice(match[0].length);
  const points = match.slice(1).filter(Boolean).map(Number);

  // Official results count a match tie-break as one game: "1-0 (10-8)".
  if (points.length === 2 && set.games[0] + set.games[1] === 1) {
    const games = set.games.map((gameCount) => (gameCount === 1 ? Math.max(...points) : Math.min(...points)));
    return { set: { games, isMatchTiebreak: true }, remainder };
  }

  // The pair in "6-4 3-6 (10-7)" or "4-6 7-6 (10-7)" is the next set; the one in "6-4 7-6 (10-8)" is not.
  const hasTiebreakMargin = Math.abs(set.games[0] - set.games[1]) === 1;
  const isDeciding = remainder === '' && !ending && areSetsLevel([...previousSets, set]);
  if (points.length === 2 && (!hasTiebreakMargin || isDeciding)) {
    return reading;
  }
  return { set: { ...set, tiebreakPoints: Math.min(...points) }, remainder };
}

function isUnbracketedMatchTiebreak(set, previousSets) {
  const hasTiebreakTotal = Math.max(...set.games) >= MIN_UNBRACKETED_TIEBREAK_POINTS;
  return hasTiebreakTotal && set.tiebreakPoints === undefined && areSetsLevel(previousSets);
}

function readSets(setsText, ending) {
  const sets = [];
  let text = setsText.replace(/^ |[-,;. ]+$/g, '');
  while (text !== '') {
    const reading = readScoreboardSet(text) ?? readSet(text, sets, ending);
    if (!reading || sets.length === MAX_SET_COUNT) {
      return null;
    }
    const { set, remainder } = reading;
    sets.push(isUnbracketedMatchTiebreak(set, sets) ? { ...set, isMatchTiebreak: true } : set);
    text = remainder.replace(SEPARATOR_PATTERN, '');
  }
  return sets;
}

/**
 * Reads a score as people type it: "6/4 7/6(5)", "64 63", "3-6 6-3 [10-5]", "6-4 2-3 ab.", "W/O". Returns
 * the score described in `scores.js`, with the sides in the typed order, or null if `text` is unreadable.
 */
export function parseScore(text) {
  if (text.length > MAX_SCORE_LENGTH) {
    return null;
  }
  const { setsText, ending } = splitEnding(normalizeText(text));
  const sets = ending === undefined ? null : readSets(setsText, ending);
  if (!sets || (sets.length === 0 && !ending)) {
    return null;
  }
  return { sets, ending };
}
