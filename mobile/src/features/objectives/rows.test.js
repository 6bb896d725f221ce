import { createRow, createSavedRow, mergeRows, toObjectiveFields } from './rows';

describe('toObjectiveFields', () => {
  it('drops blank and repeated rows', () => {
    const rows = ['First\nserve ', ' ', 'First serve'].map(createRow);

    expect(toObjectiveFields(rows).items).toEqual(['First serve']);
  });

  it('keeps a reworded item achieved', () => {
    const rows = [{ text: 'Kick serve', savedText: 'Serve' }, createSavedRow('Volley')];

    expect(toObjectiveFields(rows, { achieved_items: ['Serve'] }).achieved_items).toEqual(['Kick serve']);
  });
});

describe('mergeRows', () => {
  const serve = createSavedRow('Serve');
  const volley = createSavedRow('Volley');

  it.each([
    [
      'keeps both additions',
      [serve, volley, createRow('Lob')],
      ['Serve', 'Volley', 'Smash'],
      ['Serve', 'Volley', 'Lob', 'Smash'],
    ],
    ['applies the colleague’s removal', [serve, volley], ['Volley'], ['Volley']],
    ['keeps the user’s removal', [serve], ['Serve', 'Volley', 'Lob'], ['Serve', 'Lob']],
    ['keeps both rewordings', [{ ...serve, text: 'Kick' }], ['Slice'], ['Kick', 'Slice']],
    ['leaves a blank row if nothing remains', [serve], ['Volley'], ['']],
  ])('%s', (_title, rows, latestItems, expectedTexts) => {
    const mergedRows = mergeRows(rows, ['Serve', 'Volley'], latestItems);

    expect(mergedRows.map((row) => row.text)).toEqual(expectedTexts);
  });
});
