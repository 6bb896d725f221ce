import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderAdminTab } from '../../../test/admin';
import { listRequests, mockList, mockRoute } from '../../../test/apiMock';
import { typeText } from '../../../test/fields';
import {
  buildImportColumns,
  buildRowResult,
  getLastImportParams,
  mockImportError,
  mockImportPreview,
  renderImport,
} from '../../../test/imports';
import { pressLabel, pressText } from '../../../test/press';
import { buildSeries } from '../../../test/records';
import { navigateTo } from '../../../test/renderApp';

const YEAR_ONLY_PREVIEW = {
  row_errors: [{ row_number: 7, player_name: 'Tom Roux', column_name: 'Né le', code: 'DATE_YEAR_ONLY' }],
  summary: { invalid_count: 1 },
};

function buildFileClass(title) {
  return { title, status: 'unknown', series_ids: [], player_count: 8 };
}

function waitForImportParams(expectedParams) {
  return waitFor(() => expect(getLastImportParams()).toMatchObject(expectedParams));
}

it('shares the template, downloaded with the token', async () => {
  const { fileSystem, sharing } = await renderAdminTab();
  navigateTo('PlayerImport');

  await pressText('Get the template');

  await waitFor(() =>
    expect(sharing.shareFile.mock.lastCall).toMatchObject([{ file_name: 'tamis-players.csv' }]),
  );
  expect(fileSystem.downloadTemporaryFile).toHaveBeenCalledWith(
    'https://tamis.test/imports/players/template',
    {
      headers: { Authorization: 'Bearer test-token' },
    },
  );
});

describe('choosing a file', () => {
  it.each([
    ['a PDF', { kind: 'pdf' }, /isn’t an Excel \(.xlsx\) or CSV file/],
    ['more than 5 MB', { size_bytes: 5_242_881 }, /The limit is 5 MB/],
  ])('refuses %s on the phone', async (_description, fileFields, expectedMessage) => {
    mockImportPreview();

    await renderImport(fileFields);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leaves no copy on the phone', async () => {
    mockImportPreview();

    const { fileSystem } = await renderImport();

    await screen.findByText('Léa Martin');
    expect(fileSystem.listUris()).toEqual([]);
  });

  it('explains a file that the server refuses', async () => {
    mockImportError(422, 'SPREADSHEET_OLD_FORMAT');

    await renderImport();

    expect(await screen.findByText(/This is an old Excel file/)).toBeOnTheScreen();
  });

  it('sends the same file again after a server failure', async () => {
    mockImportError(500, 'INTERNAL_ERROR');
    await renderImport();
    await screen.findByText('This didn’t load');
    mockImportPreview();

    await pressLabel('Retry');

    expect(await screen.findByText('Léa Martin')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('opens on the wrong rows, with their number and cause', async () => {
    mockImportPreview(YEAR_ONLY_PREVIEW);

    await renderImport();

    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText('This cell has only the year. Add the day and the month.')).toBeOnTheScreen();
  });

  it('shows who gains access to a stored player', async () => {
    const guardians = [{ display_name: 'Paul Martin', email: 'paul@example.org', is_new_link: true }];
    mockImportPreview({ row_results: [buildRowResult({ status: 'changed', guardians })] });

    await renderImport();

    expect(await screen.findByText('New link: Paul Martin')).toBeOnTheScreen();
    expect(screen.getByText('paul\u200B@example.org')).toBeOnTheScreen();
  });

  it('mounts only a few of 5,000 rows', async () => {
    const row_results = Array.from({ length: 5000 }, (_, index) => buildRowResult({ row_number: index + 2 }));
    mockImportPreview({ row_results });

    await renderImport();

    expect((await screen.findAllByText('Léa Martin')).length).toBeLessThan(50);
  });

  it('asks for the order of an ambiguous date', async () => {
    mockImportPreview({ date_order: null, ambiguous_date: '03/04/2015' });
    await renderImport();

    await pressText('Day or month first?');
    await pressText('Month, then day');

    await waitForImportParams({ date_order: 'month_first', dry_run: 'true' });
  });

  it('asks which sheets to import', async () => {
    const sheets = ['2025', '2026'].map((name, index) => ({ index, name, row_count: 9, is_selected: false }));
    mockImportError(422, 'IMPORT_SHEET_REQUIRED', { sheets });
    await renderImport();

    await pressText('Choose sheets');
    await pressText('2026');
    await pressText('Show preview');

    await waitForImportParams({ sheet_indexes: '[1]' });
  });

  it('asks for a missing column', async () => {
    mockImportError(422, 'IMPORT_COLUMNS_MISSING', {
      sheets: [],
      columns: buildImportColumns({ Joueur: 'full_name', Date: null }),
    });
    await renderImport();

    await pressText('Match columns');

    expect(screen.getByText('Still needed: Date of birth')).toBeOnTheScreen();
    expect(screen.getByLabelText('Show preview')).toBeDisabled();
  });

  it('moves a field to the corrected column', async () => {
    mockImportPreview({
      columns: buildImportColumns({ Joueur: 'full_name', 'Né le': 'birth_date', Date: null }),
    });
    await renderImport();

    await pressText('2 columns read');
    await pressText('Date');
    fireEvent.press(screen.getByRole('radio', { name: 'Date of birth' }));
    await pressText('Show preview');

    await waitForImportParams({ column_fields: '["full_name",null,"birth_date"]' });
  });
});

describe('an unknown class', () => {
  it('can be matched to a series', async () => {
    mockList('GET /session-series', [buildSeries({ id: 'u12', title: 'U12 Competition' })]);
    mockImportPreview({ classes: [buildFileClass('Compét')] });
    await renderImport();

    await pressText('1 class to set up');
    await pressText('Compét');
    await pressText('Choose an existing class');
    await pressText('U12 Competition');
    await pressText('Done');

    await waitForImportParams({ class_choices: '[{"title":"Compét","series_ids":["u12"]}]' });
  });

  it('is created from its title, with the coach and court of the previous one', async () => {
    mockList('GET /session-series', []);
    mockRoute('POST /session-series').reply(({ data }) => [
      201,
      { data: buildSeries({ ...JSON.parse(data), players: [] }) },
    ]);
    mockImportPreview({ classes: ['U8 mercredi 14h', 'U10 samedi 9h30'].map(buildFileClass) });
    await renderImport({}, { coaches: [{ id: 'julien', display_name: 'Julien Roche', role: 'coach' }] });
    await pressText('2 classes to set up');
    await pressText('Create the 2 classes');
    await typeText('Court', '3');
    await pressLabel('Coach');
    await pressText('Julien Roche');

    await pressText('Create and continue');
    await pressText('Create class');

    await screen.findByText('Classes in the file');
    expect(listRequests('POST /session-series')[1].body).toMatchObject({
      title: 'U10 samedi 9h30',
      weekday_index: 6,
      start_time: '09:30',
      court: '3',
      coach_id: 'julien',
    });
  });
});

describe('saving', () => {
  it("sends the preview's checksum", async () => {
    mockImportPreview();
    await renderImport();

    await pressText('Import 1 player');

    await waitFor(() => expect(getLastImportParams()).toEqual({ checksum: 'abc123', dry_run: 'false' }));
  });

  it('offers to invite the new families', async () => {
    mockImportPreview({ summary: { new_account_count: 1 } });
    await renderImport();

    await pressText('Import 1 player');

    expect(await screen.findByText('Invite the families')).toBeOnTheScreen();
  });

  it('asks first when rows are left out', async () => {
    mockImportPreview(YEAR_ONLY_PREVIEW);
    const { dialogs } = await renderImport();
    dialogs.confirm.mockResolvedValue(false);

    await pressText('Import 1 player');

    expect(dialogs.confirm.mock.lastCall).toMatchObject([{ message: '1 row with errors will be left out.' }]);
    expect(getLastImportParams().dry_run).toBe('true');
  });

  it('keeps the preview after a failure', async () => {
    mockImportPreview();
    await renderImport();
    await screen.findByText('Léa Martin');
    mockImportError(500, 'INTERNAL_ERROR');

    await pressText('Import 1 player');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByText('Léa Martin')).toBeOnTheScreen();
  });

  it('loads the preview again when it is outdated', async () => {
    mockImportPreview();
    await renderImport();
    await screen.findByText('Léa Martin');
    mockImportPreview({ row_results: [buildRowResult({ status: 'unchanged' })] });
    mockImportError(409, 'IMPORT_OUTDATED');

    await pressText('Import 1 player');

    expect(await screen.findByText('Unchanged (1)')).toBeOnTheScreen();
  });
});
