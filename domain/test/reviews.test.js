import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getReviewQuarter, mergeAssessmentContent } from '../index.js';

describe('getReviewQuarter', () => {
  it.each([
    ['2026-12-15', '2026-Q4'],
    ['2027-01-31', '2026-Q4'],
    ['2027-02-01', '2027-Q1'],
  ])('on %s is %s', (date, expectedQuarter) => {
    expect(getReviewQuarter(date)).toBe(expectedQuarter);
  });
});

describe('mergeAssessmentContent', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n\n'), maxLength: 5 });

  function mergeSummary(stored, base, edited) {
    return mergeAssessmentContent({ summary: stored }, { summary: base }, { summary: edited }).summary;
  }

  it.each([
    ['replaces a text that nobody else changed', 'Good', 'Good', 'Very good', 'Very good'],
    ['clears a text that nobody else changed', 'Good', 'Good', '', ''],
    ['keeps both versions of a concurrent edit', 'Theirs', 'Good', 'Mine', 'Theirs\n\nMine'],
    ['keeps a concurrent edit of a cleared text', 'Theirs', 'Good', '', 'Theirs'],
    ['keeps an edit of a text that was cleared', '', 'Good', 'Mine', 'Mine'],
    ['continues the editor’s own version', 'Theirs\n\nMine', 'Mine', 'Mine too', 'Theirs\n\nMine too'],
    ['does not edit inside another version', 'Good serve', 'Good', 'Fine', 'Good serve\n\nFine'],
  ])('%s', (_title, stored, base, edited, expectedText) => {
    expect(mergeSummary(stored, base, edited)).toBe(expectedText);
  });

  it('leaves the other fields unchanged', () => {
    const content = mergeAssessmentContent({ summary: 'Good', tactics_level: 2 }, {}, { tactics_level: 3 });

    expect(content).toEqual({ summary: 'Good', tactics_level: 3 });
  });

  it('always contains the edited text', () => {
    fc.assert(
      fc.property(text, text, text, (stored, base, edited) => {
        expect(mergeSummary(stored, base, edited)).toContain(edited);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('adds nothing when an edit is replayed', () => {
    fc.assert(
      fc.property(text, text, text, (stored, base, edited) => {
        const merged = mergeSummary(stored, base, edited);

        expect(merged).toContain(mergeSummary(merged, base, edited));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
