import { describe, expect, it } from 'vitest';
import { LOCALES } from '../accounts.js';
import { getWinRate, parseRound, ROUNDS } from '../results.js';
import { parseScore } from '../scoreParser.js';
import { formatScore, getWinningSide, isUsualScore, orientScore } from '../scores.js';
import { formatDisplayScore, formatEditableScore, formatRound } from '../tennisFormats.js';

describe('getWinningSide', () => {
  it.each([
    ['6-4 6-3', 0],
    ['6-0 6-7(5) 8-10', 1],
    ['0-6 7-6 7-6', 0],
    ['6-4 3-6', null],
    ['6-4 5-0 ab.', null],
    ['WO', null],
  ])('for %s is %s', (text, expectedSide) => {
    expect(getWinningSide(parseScore(text))).toBe(expectedSide);
  });
});

describe('orientScore', () => {
  it.each([
    ['keeps a win typed from the player’s side', '6-4 6-3', true, '6-4 6-3'],
    ['keeps a loss typed from the player’s side', '4-6 3-6', false, '4-6 3-6'],
    ['swaps a loss typed winner first', '7-6(5) 3-6 10-8', false, '6-7(5) 6-3 [8-10]'],
    ['swaps a win typed opponent first', '4-6 3-6', true, '6-4 6-3'],
    ['keeps a retirement as typed', '6-4 2-0 ab.', false, '6-4 2-0 RET'],
  ])('%s', (_description, text, hasPlayerWon, expectedText) => {
    expect(formatScore(orientScore(parseScore(text), hasPlayerWon))).toBe(expectedText);
  });
});

describe('isUsualScore', () => {
  it.each([
    '6-4 7-5',
    '3-1 3-2',
    '4-2 5-4(3)',
    '9-8(4)',
    '4-6 6-3 13-11',
    '4-1 1-4 [7-2]',
    '6-4 2-2 ab.',
    'WO',
  ])('accepts %s', (text) => {
    expect(isUsualScore(parseScore(text))).toBe(true);
  });

  it.each([
    '7-2 6-1',
    '6-6',
    '6-4 3-6',
    '6-4 2-1',
    '6-2(5)',
    '16-4',
    '4-6 6-3 10-9',
    '4-6 6-3 14-2',
    '6-4 7-6 [7-5]',
    '6-4 WO',
  ])('flags %s', (text) => {
    expect(isUsualScore(parseScore(text))).toBe(false);
  });
});

describe('formatDisplayScore', () => {
  it.each([
    ['6-4 7-6(5)', 'en', '6–4 7–6⁵'],
    ['6-7(10) 7-6(0) [10-8]', 'en', '6–7¹⁰ 7–6⁰ 10–8'],
    ['6-4 2-3 RET', 'fr', '6–4 2–3 ab.'],
    ['WO', 'en', 'Walkover'],
  ])('shows %s in %s as %s', (scoreText, locale, expectedText) => {
    expect(formatDisplayScore(scoreText, locale)).toBe(expectedText);
  });
});

describe.each(LOCALES)('formatEditableScore in %s', (locale) => {
  it.each(['4-2 2-4 [7-5]', '7-6(5) 2-3 RET', '6-3 DEF', 'WO'])('parses back to %s', (scoreText) => {
    const editableText = formatEditableScore(parseScore(scoreText), locale);

    expect(formatScore(parseScore(editableText))).toBe(scoreText);
  });
});

describe('formatRound', () => {
  it.each(LOCALES)('names every round in %s', (locale) => {
    expect(ROUNDS.filter((round) => !formatRound(round, locale))).toEqual([]);
  });

  it('leaves free text as it is', () => {
    expect(formatRound('Barrage', 'en')).toBe('Barrage');
  });
});

describe('parseRound', () => {
  it.each([
    ['semi_final', 'semi_final'],
    ['Quarter-final', 'quarter_final'],
    ['POOL', 'pool'],
    ['match par equipes', 'team_match'],
    ['Barrage', null],
  ])('reads %j as %j', (text, expectedRound) => {
    expect(parseRound(text)).toBe(expectedRound);
  });
});

describe('getWinRate', () => {
  it.each([
    [3, 1, 75],
    [2, 1, 67],
    [1, 7, 13],
    [29, 171, 15],
    [0, 4, 0],
    [0, 0, null],
  ])('for %i wins and %i losses is %s', (wins, losses, expectedRate) => {
    expect(getWinRate({ wins, losses })).toBe(expectedRate);
  });
});
