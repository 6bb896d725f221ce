import { fetch } from 'expo/fetch';
import { renderAdminTab } from './admin';
import { pressText } from './press';
import { navigateTo } from './renderApp';

export function buildImportColumns(fieldsByName) {
  return Object.entries(fieldsByName).map(([name, field], index) => ({
    index,
    name,
    letter: 'ABCDEF'[index],
    samples: [],
    field,
  }));
}

export function buildRowResult(overrides) {
  return {
    sheet_name: null,
    row_number: 2,
    status: 'new',
    first_name: 'Léa',
    last_name: 'Martin',
    birth_date: '2015-04-12',
    emergency_name: null,
    emergency_phone: null,
    ranking: null,
    changes: [],
    guardians: [],
    classes: [],
    warnings: [],
    ...overrides,
  };
}

/** By default, the preview of one new player. `summary` overrides single counts. */
function buildImportPreview({ summary, ...overrides } = {}) {
  return {
    sheets: [{ index: 0, name: null, row_count: 1, is_selected: true }],
    columns: buildImportColumns({ Nom: 'last_name', Prénom: 'first_name', 'Né le': 'birth_date' }),
    date_order: 'day_first',
    ambiguous_date: null,
    name_order: null,
    ambiguous_name: null,
    classes: [],
    row_results: [buildRowResult()],
    row_errors: [],
    checksum: 'abc123',
    summary: {
      new_count: 1,
      changed_count: 0,
      unchanged_count: 0,
      invalid_count: 0,
      warning_count: 0,
      new_account_count: 0,
      new_link_count: 0,
      new_enrolment_count: 0,
      ...summary,
    },
    ...overrides,
  };
}

// The import goes through expo/fetch, which apiMock does not see.
function createResponse(status, body) {
  return { status, headers: {}, text: async () => JSON.stringify(body) };
}

export function mockImportPreview(overrides) {
  fetch.mockResolvedValue(createResponse(200, { data: buildImportPreview(overrides) }));
}

/** Refuses the next request only. */
export function mockImportError(status, code, details) {
  fetch.mockResolvedValueOnce(createResponse(status, { code, details }));
}

export function getLastImportParams() {
  return Object.fromEntries(new URL(fetch.mock.lastCall[0]).searchParams);
}

/** Opens the import and picks a file, given as overrides of a small CSV file. Resolves to the adapters. */
export async function renderImport(fileFields, records) {
  const adapters = await renderAdminTab(records);
  navigateTo('PlayerImport');
  adapters.filePicker.selectFiles({ kind: null, file_name: 'club.csv', ...fileFields });
  await pressText('Choose a file');
  return adapters;
}
