// Rankings, rounds and scores in the reader's `locale`, for the app and the server's documents.

import { TENNIS_TERMS } from './locales/tennis.js';
import { ROUNDS } from './results.js';
import { parseScore } from './scoreParser.js';
import { formatScore } from './scores.js';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** "30/1", or "Green" for a colour level. */
export function formatRanking(ranking, locale) {
  return TENNIS_TERMS[locale].colorLevels[ranking] ?? ranking;
}

/** A `round` outside `ROUNDS` is free text. */
export function formatRound(round, locale) {
  return ROUNDS.includes(round) ? TENNIS_TERMS[locale].rounds[round] : round;
}

function formatDisplaySet({ games, tiebreakPoints = '' }) {
  return games.join('–') + String(tiebreakPoints).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]);
}

/** "6–4 7–6⁵" for the stored `scoreText` "6-4 7-6(5)". */
export function formatDisplayScore(scoreText, locale) {
  const { sets, ending } = parseScore(scoreText);
  return [...sets.map(formatDisplaySet), TENNIS_TERMS[locale].endings[ending]].filter(Boolean).join(' ');
}

/** "7-6(5) 2-3 ab." for a parsed `score`: text for a form, which parses back to the same score. */
export function formatEditableScore({ sets, ending }, locale) {
  return [formatScore({ sets, ending: null }), TENNIS_TERMS[locale].endings[ending]]
    .filter(Boolean)
    .join(' ');
}
