import { generatePlayerFile } from '@tamis/dev/testing/importFixtures.js';
import { readSample } from '@tamis/dev/testing/sampleFiles.js';
import { createWorkbook } from '@tamis/dev/testing/sampleWorkbooks.js';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { readFile, readRows } from '../support/imports.js';

const HEADERS = ['Nom', 'Prénom', 'Date de naissance'];
const LEA = ['Martin', 'Léa', '12/04/2015'];
const TOM = ['Roux', 'Tom', '25/06/2016'];

function joinLines(...rows) {
  return rows.map((cells) => cells.join(';')).join('\r\n');
}

describe('a CSV file', () => {
  it.each([';', ',', '\t'])('is split on %j', async (delimiter) => {
    const rows = await readRows(joinLines(HEADERS, LEA).replaceAll(';', delimiter));

    expect(rows).toMatchObject([{ first_name: 'Léa', last_name: 'Martin', birth_date: '2015-04-12' }]);
  });

  it('is split on the delimiter of its header, however many commas its cells have', async () => {
    const rows = await readRows(joinLines([...HEADERS, 'Notes'], [...LEA, 'a, b, c, d, e, f, g, h, i']));

    expect(rows).toMatchObject([{ first_name: 'Léa' }]);
  });

  it.each([
    ['windows-1252', false],
    ['utf-8', false],
    ['utf-8', true],
    ['utf-16le', true],
    ['utf-16be', true],
  ])('is decoded from %s (byte order mark: %s)', async (encoding, addBOM) => {
    const bytes = iconv.encode(joinLines(HEADERS, ['LEBŒUF', 'Anaïs', '3 février 2015']), encoding, {
      addBOM,
    });

    expect(await readRows(bytes)).toMatchObject([{ first_name: 'Anaïs', last_name: 'Lebœuf' }]);
  });

  it.each(['windows-1252', 'utf-8'])(
    'is decoded from %s when only its last row has an accent',
    async (encoding) => {
      const text = joinLines(['Surname', 'First name', 'DOB'], ...Array(200).fill(TOM), [
        'Roux',
        'Inès',
        '12/04/2015',
      ]);

      expect((await readRows(iconv.encode(text, encoding))).at(-1).first_name).toBe('Inès');
    },
  );

  it.each(['macintosh', 'cp850'])('has its accented names refused in %s', async (encoding) => {
    const playerRows = ['Léa', 'Zoé', 'Maël', 'Anaïs'].map((name) => ['Roux', name, '12/04/2015']);

    const rows = await readRows(iconv.encode(joinLines(['Nom', 'Prenom', 'DDN'], ...playerRows), encoding));

    expect(rows).toMatchObject(Array(4).fill({ errors: [{ code: 'NAME_GARBLED' }] }));
  });

  it('can have a space before a quoted cell', async () => {
    const rows = await readRows('Nom, Prénom, Né le, Groupe\nMartin, "Léa", 12/04/2015, "U10, U12"');

    expect(rows).toMatchObject([{ first_name: 'Léa', classCells: ['U10, U12'] }]);
  });

  it('is refused at its first row of 201 columns, without reading further', async () => {
    await expect(readFile(joinLines(Array(201).fill('a'), ['"unclosed']))).rejects.toMatchObject({
      code: 'SPREADSHEET_TOO_LARGE',
    });
  });

  it('numbers its rows as a spreadsheet does, past titles, empty rows and line breaks', async () => {
    const rows = await readRows(
      joinLines(['"École de tennis\nSaison 2026"'], [], HEADERS, ['', ' ', ''], LEA, [], TOM),
    );

    expect(rows.map((row) => row.row_number)).toEqual([5, 7]);
  });

  it('follows a repeated header whose columns moved', async () => {
    const rows = await readRows(joinLines(HEADERS, LEA, HEADERS.toReversed(), TOM.toReversed()));

    expect(rows).toMatchObject([{ last_name: 'Martin' }, { last_name: 'Roux', birth_date: '2016-06-25' }]);
  });

  it('keeps the players that a sort moved above the header', async () => {
    expect(await readRows(joinLines(LEA, HEADERS, TOM))).toMatchObject([
      { first_name: 'Léa' },
      { first_name: 'Tom' },
    ]);
  });

  it('skips a row that has only unknown columns', async () => {
    expect(await readRows(joinLines(['N°', ...HEADERS], ['1', ...LEA], ['2']))).toHaveLength(1);
  });

  it.each([
    [['Total : 1 joueur'], 'ROW_INCOMPLETE'],
    [['Martin', ...LEA], 'ROW_MISALIGNED'],
  ])('reports the row %j as %s', async (cells, code) => {
    expect(await readRows(joinLines(HEADERS, cells))).toMatchObject([{ errors: [{ code }] }]);
  });

  it('does not lose the rows between two stray quotation marks', async () => {
    const text = joinLines([...HEADERS, 'Ville'], [...LEA, '"'], [...TOM, '"']);

    await expect(readFile(text)).rejects.toMatchObject({ code: 'SPREADSHEET_QUOTE_UNCLOSED' });
  });

  it('names the row of an unclosed quotation mark', async () => {
    await expect(readFile(joinLines(HEADERS, [], ['"Martin', 'Léa'], TOM))).rejects.toMatchObject({
      code: 'SPREADSHEET_QUOTE_UNCLOSED',
      details: { row_number: 3 },
    });
  });
});

describe('a workbook', () => {
  const twoLists = createWorkbook(
    { name: 'Mercredi', rows: [HEADERS, LEA] },
    { name: 'Samedi', rows: [['Né le', 'Prénom', 'Nom'], TOM.toReversed()] },
  );

  it('has dates and numbers as typed cells', async () => {
    const cells = ['Martin', 'Léa', new Date('2015-04-12'), 639981234, new Date('1930-02-01')];

    const rows = await readRows(createWorkbook({ rows: [[...HEADERS, 'Portable', 'Classement'], cells] }));

    expect(rows).toMatchObject([
      { birth_date: '2015-04-12', emergency_phone: '06 39 98 12 34', ranking: '30/2' },
    ]);
  });

  it('repeats a merged cell in each of its rows', async () => {
    const rows = await readRows(
      createWorkbook({ rows: [[...HEADERS, 'Groupe'], [...LEA, 'U12'], TOM, LEA], mergedRanges: ['D2:D3'] }),
    );

    expect(rows.map((row) => row.classCells)).toEqual([['U12'], ['U12'], []]);
  });

  it('is refused by its cell count when its very last cell has a value', async () => {
    const extraRowsXml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

    await expect(readFile(createWorkbook({ rows: [HEADERS, LEA], extraRowsXml }))).rejects.toMatchObject({
      code: 'SPREADSHEET_TOO_LARGE',
      message: expect.stringContaining('17179869184 cells'),
    });
  });

  it('is refused for its length before its cells are parsed', async () => {
    const rows = Array(10_001).fill([1]);
    const outOfOrderRowXml = '<row r="1"/>';

    await expect(readFile(createWorkbook({ rows, extraRowsXml: outOfOrderRowXml }))).rejects.toMatchObject({
      code: 'SPREADSHEET_TOO_LONG',
    });
  });

  it('is read when its distant cells have only a format', async () => {
    const extraRowsXml = '<row r="20000"><c r="XFC20000" s="1"></c><c r="XFD20000" s="1"/></row>';

    expect(await readRows(createWorkbook({ rows: [HEADERS, LEA], extraRowsXml }))).toHaveLength(1);
  });

  it('is read when a formula without a result is filled down past the row limit', async () => {
    const rowNumbers = Array.from({ length: 10_000 }, (_, index) => index + 3);
    const extraRowsXml = rowNumbers
      .map((number) => `<row r="${number}"><c r="D${number}" t="str"><f>""</f><v></v></c></row>`)
      .join('');

    expect(await readRows(createWorkbook({ rows: [HEADERS, LEA], extraRowsXml }))).toHaveLength(1);
  });

  it('is read when another sheet spans 3 million cells', async () => {
    const extraRowsXml = '<row r="200"><c r="XFD200"><v>1</v></c></row>';
    const notesSheet = { name: 'Notes', rows: [], extraRowsXml };

    expect(await readRows(createWorkbook({ rows: [HEADERS, LEA] }, notesSheet))).toHaveLength(1);
  });

  it('is read from its only sheet of players', async () => {
    const workbook = createWorkbook(
      { name: 'Lisez-moi', rows: [['Saison 2026']] },
      {
        name: 'Entraîneurs',
        rows: [
          ['Nom', 'Prénom'],
          ['Roche', 'Julien'],
        ],
      },
      { name: 'Joueurs', rows: [HEADERS, LEA] },
    );

    expect(await readRows(workbook)).toMatchObject([{ first_name: 'Léa' }]);
  });

  it('needs a choice between several sheets of players', async () => {
    await expect(readFile(twoLists)).rejects.toMatchObject({
      code: 'IMPORT_SHEET_REQUIRED',
      details: { sheets: [{ name: 'Mercredi', row_count: 1 }, { name: 'Samedi' }] },
    });
  });

  it('joins the chosen sheets, each with its own header', async () => {
    expect(await readRows(twoLists, { sheet_indexes: [0, 1] })).toMatchObject([
      { sheet_name: 'Mercredi', row_number: 2, last_name: 'Martin' },
      { sheet_name: 'Samedi', row_number: 2, last_name: 'Roux' },
    ]);
  });

  it("offers the sheets' names as a last column", async () => {
    const column_fields = ['last_name', 'first_name', 'birth_date', 'class'];

    const rows = await readRows(twoLists, { sheet_indexes: [0, 1], column_fields });

    expect(rows.map((row) => row.classCells)).toEqual([['Mercredi'], ['Samedi']]);
  });
});

it.each([
  ['an empty file', '', 'IMPORT_EMPTY'],
  ['a header alone', joinLines(HEADERS), 'IMPORT_EMPTY'],
  ['5,001 rows', generatePlayerFile(5001), 'SPREADSHEET_TOO_LONG'],
  [
    'a workbook of 201 columns',
    createWorkbook({ rows: [HEADERS], extraRowsXml: '<row r="2"><c r="GS2"><v>1</v></c></row>' }),
    'SPREADSHEET_TOO_LARGE',
  ],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'SPREADSHEET_OLD_FORMAT'],
  ['an HTML table', '<html><table><tr><td>Nom', 'SPREADSHEET_OLD_FORMAT'],
  ['a PDF', '%PDF-1.7\n', 'SPREADSHEET_UNSUPPORTED'],
  ['a JPEG photo', Buffer.from('ffd8ffe000104a464946', 'hex'), 'SPREADSHEET_UNSUPPORTED'],
  ['a HEIC photo', (await readSample('photo-gps.heic')).content, 'SPREADSHEET_UNSUPPORTED'],
  ['an OpenDocument file', zipSync({ 'content.xml': new Uint8Array(1) }), 'SPREADSHEET_UNSUPPORTED'],
  ['a truncated workbook', createWorkbook({ rows: [HEADERS, LEA] }).subarray(0, 300), 'FILE_DAMAGED'],
])('refuses %s', async (_description, content, code) => {
  await expect(readFile(content)).rejects.toMatchObject({ code });
});
