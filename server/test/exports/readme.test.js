import { expect, it } from 'vitest';
import { createReadmeEntry } from '../../exports/readme.js';

it('writes the first of the month as "1er" in French', () => {
  const { content } = createReadmeEntry({
    guardian: { locale: 'fr', display_name: 'Claire Martin' },
    playerName: 'Léa Martin',
    date: '2027-03-01',
    subjects: [],
    scope: 'complete',
    missingPaths: [],
  });

  expect(content).toContain('1er mars 2027');
});
