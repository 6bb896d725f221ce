import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseScore } from '../scoreParser.js';
import { formatScore } from '../scores.js';

describe('parseScore', () => {
  it.each([
    ['6/4 6/3', '6-4 6-3'],
    ['6-4, 7-6(5)', '6-4 7-6(5)'],
    ['64 63', '6-4 6-3'],
    ['6-2;2-6;10-2', '6-2 2-6 [10-2]'],
    ['4/6 6/3 10/8', '4-6 6-3 [10-8]'],
    ['3-6 6-3 [10-5]', '3-6 6-3 [10-5]'],
    ['6-4 3-6 (10-7)', '6-4 3-6 [10-7]'],
    ['4/2 5/4', '4-2 5-4'],
    ['9-8(4)', '9-8(4)'],
    ['6-4 2-3 ab.', '6-4 2-3 RET'],
    ['6-7(5) 0-0 RET', '6-7(5) 0-0 RET'],
    ['6-3 DEF', '6-3 DEF'],
    ['WO', 'WO'],
    ['W/O', 'WO'],
    ['forfait', 'WO'],
    ['3/1 2/3 7/5', '3-1 2-3 7-5'],
    ['  6 - 4   6 - 3. ', '6-4 6-3'],
    ['6/4 - 6/3', '6-4 6-3'],
    ['6-4 / 6-3', '6-4 6-3'],
    ['6/4-6/3', '6-4 6-3'],
    ['6-4/6-3', '6-4 6-3'],
    ['64/63', '6-4 6-3'],
    ['64 - 36 - 62', '6-4 3-6 6-2'],
    ['6:4 6:3', '6-4 6-3'],
    ['6.4 6.3', '6-4 6-3'],
    ['6 4 6 3', '6-4 6-3'],
    ['6–4\u00a07–6⁵', '6-4 7-6(5)'],
    ['46 76(0) 108', '4-6 7-6(0) [10-8]'],
    ['63 06 810', '6-3 0-6 [8-10]'],
    ['46 63 12/10', '4-6 6-3 [12-10]'],
    ['7/6 (7/5) 6/2', '7-6(5) 6-2'],
    ['6-4 7-6 (10-8)', '6-4 7-6(8)'],
    ['4-6 7-6 (10-7)', '4-6 7-6 [10-7]'],
    ['4-6 7-6(3) (10-7)', '4-6 7-6(3) [10-7]'],
    ['4-6 7-6(7-5) ab', '4-6 7-6(5) RET'],
    ['4-2 2-4 [7-5]', '4-2 2-4 [7-5]'],
    ['6-1 3-0 (Abandon)', '6-1 3-0 RET'],
    ['6-1 disqualifié', '6-1 DEF'],
    ['w.o.', 'WO'],
    ['par forfait', 'WO'],
    ['6/4 2/1 abandon sur blessure', '6-4 2-1 RET'],
    ['6-4 et 6-3', '6-4 6-3'],
    ['6/4 & 6/3', '6-4 6-3'],
    ['6 à 4, 6 à 3', '6-4 6-3'],
    ['6/4 3/6 STB 10/8', '6-4 3-6 [10-8]'],
    ['6/4 3/6 10/8 (STB)', '6-4 3-6 [10-8]'],
    ['6/4 3/6 1/0 (10-8)', '6-4 3-6 [10-8]'],
    ['6-4 3-6 0-1 (10-8)', '6-4 3-6 [8-10]'],
    ['46 63 119', '4-6 6-3 [11-9]'],
    ['46 63 1012', '4-6 6-3 [10-12]'],
    ['7/6 [5] 6/3', '7-6(5) 6-3'],
    ['7-6[7-5] 6-3', '7-6(5) 6-3'],
    ['6(5)-7 6-3 6-2', '6-7(5) 6-3 6-2'],
    ['7⁷-6⁵ 6-3', '7-6(5) 6-3'],
    ['7/6(5)-6/3', '7-6(5) 6-3'],
  ])('reads %j as %j', (text, expectedText) => {
    expect(formatScore(parseScore(text))).toBe(expectedText);
  });

  it('returns the sets and the ending', () => {
    expect(parseScore('7/6(5) 3/6 (4/2) ab.')).toEqual({
      sets: [
        { games: [7, 6], tiebreakPoints: 5 },
        { games: [3, 6] },
        { games: [4, 2], isMatchTiebreak: true },
      ],
      ending: 'retirement',
    });
  });

  it.each(['7-2 6-6', '15-13', '6-4 3-6', '1-0'])('accepts the unusual score %j', (text) => {
    expect(formatScore(parseScore(text))).toBe(text);
  });

  it.each([
    '',
    ' , ',
    '6',
    '6-',
    '6-4 6',
    '6463',
    '6-46-3',
    '7-65',
    '100-2',
    '(5)',
    '7-6(5',
    '12/03/2026',
    'won',
    '6-4 easily',
    'ab. 6-4',
    '6-4 RET WO',
    '6-0 6-0 6-0 6-0 6-0 6-0',
  ])('cannot read %j', (text) => {
    expect(parseScore(text)).toBeNull();
  });
});

describe('properties of parseScore', () => {
  const RUN_OPTIONS = { seed: 1, numRuns: 2000 };
  const createPairArbitrary = (max) => fc.tuple(fc.nat(max), fc.nat(max));
  const setArbitrary = fc.oneof(
    fc.record({ games: createPairArbitrary(9), tiebreakPoints: fc.nat(29) }, { requiredKeys: ['games'] }),
    fc.record({ games: createPairArbitrary(29), isMatchTiebreak: fc.constant(true) }),
  );
  const scoreArbitrary = fc.record({
    sets: fc.array(setArbitrary, { minLength: 1, maxLength: 5 }),
    ending: fc.constantFrom(null, 'retirement', 'default', 'walkover'),
  });
  const scoreLikeTextArbitrary = fc.string({
    unit: fc.constantFrom(...'0167-/()[] ,;⁵', '6-4 ', '6-7', '10-8', '(5)', '(10-7)', 'ab.', 'wo'),
  });

  it('returns the score that was formatted', () => {
    fc.assert(
      fc.property(scoreArbitrary, (score) => {
        expect(parseScore(formatScore(score))).toEqual(score);
      }),
      RUN_OPTIONS,
    );
  });

  it('reads the stored form of a typed score as the same score', () => {
    fc.assert(
      fc.property(scoreLikeTextArbitrary.map(parseScore).filter(Boolean), (score) => {
        expect(parseScore(formatScore(score))).toEqual(score);
      }),
      RUN_OPTIONS,
    );
  });

  it('never throws, whatever the string', () => {
    fc.assert(
      fc.property(fc.oneof(scoreLikeTextArbitrary, fc.string({ unit: 'binary' })), (text) => {
        expect(() => parseScore(text)).not.toThrow();
      }),
      RUN_OPTIONS,
    );
  });

  it('rejects a repeated pattern in bounded time, at the length limit or far beyond it', () => {
    fc.assert(
      fc.property(scoreLikeTextArbitrary, fc.constantFrom(59, 1_000_000), (pattern, length) => {
        expect(parseScore(`${pattern.padEnd(length, pattern)}!`)).toBeNull();
      }),
      { ...RUN_OPTIONS, interruptAfterTimeLimit: 20_000, markInterruptAsFailure: true },
    );
  });
});
