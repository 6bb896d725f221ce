import { parseRanking } from '@tamis/domain';
import { CellError } from './CellError.js';
import { listDateTokens, parseDateParts, parseMonthName } from './dates.js';

// "15/4 (ex 15)", "30/1 - ex 30", "NC (2024)".
const HISTORY_PATTERN = /[\s(,-]+(ex|anc|ancien|meilleur|best)(?![a-z]).*$|\s*\((19|20)\d\d\)$/is;

/** Returns the `{ year?, month, day }` of a full date, or of a short one such as "15-janv" and "févr-30". */
function parseConvertedDate(text) {
  const tokens = listDateTokens(text);
  const month = tokens.map(parseMonthName).find(Boolean);
  const number = tokens.find((token) => /^\d+$/.test(token));
  if (tokens.length === 2 && month && number) {
    return number.length === 4 ? { year: number, month, day: 1 } : { month, day: Number(number) };
  }
  return parseDateParts(text);
}

// No ranking is another one reversed, so the order of day and month does not matter.
function recoverRanking({ year = '', month, day }) {
  // 30/2, 40/1 and 40/2 are not days of a month, so Excel reads them as months of 1930 and 1940.
  const yearMatch = year.match(/^(?:19|20)?(30|40)$/);
  if (yearMatch && Math.min(day, month) === 1 && Math.max(day, month) <= 2) {
    return parseRanking(`${yearMatch[1]}/${Math.max(day, month)}`);
  }
  return parseRanking(`${day}/${month}`) ?? parseRanking(`${month}/${day}`);
}

// Excel evaluates -2/6 and -4/6 as divisions, and a number format shows 30 as 30,00.
function undoNumberFormat(text) {
  return text
    .replace(/^=/, '')
    .replace(/^(-?\d+)[.,]0+$/, '$1')
    .replace(/^-0[.,]33+$/, '-2/6')
    .replace(/^-0[.,]6+[67]\d?$/, '-4/6');
}

/** Returns the member of `RANKINGS` that a cell holds, even after Excel has turned it into a date. */
export function parseRankingCell(text) {
  const ranking = parseRanking(undoNumberFormat(text.replace(HISTORY_PATTERN, '')));
  if (ranking) {
    return ranking;
  }
  const date = parseConvertedDate(text);
  const recoveredRanking = date && recoverRanking(date);
  if (!recoveredRanking) {
    throw new CellError(date ? 'RANKING_IS_DATE' : 'RANKING_INVALID');
  }
  return recoveredRanking;
}
