import { BYTES_PER_MB } from '@tamis/domain';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { buildDeletionRequest, buildExportSummary } from '../../../test/dataRights';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildPlayer } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { ExportContents } from '../../features/export/ExportContents';

const EXPORT_URL = 'https://tamis.test/players/lea/export/complete/token?signature=abc';

const player = buildPlayer({ id: 'lea', relations: ['guardian'] });
const family = buildAccount({ id: 'claire', players: [player] });

async function renderProfileTab(requests = []) {
  mockData('GET /players/lea', player);
  mockList('GET /deletion-requests', requests);
  const adapters = await renderApp({ account: family });
  await pressLabel('Profile');
  return adapters;
}

describe('the export', () => {
  async function renderExport(summaryFields) {
    mockData('GET /players/lea/export', buildExportSummary(summaryFields));
    mockData('GET /players/lea/export/url', { url: EXPORT_URL });
    Linking.openURL.mockResolvedValue();
    await renderProfileTab();
    await pressText('Download record');
  }

  it('opens the URL in the browser', async () => {
    await renderExport();

    await pressText('Download');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(EXPORT_URL));
  });

  it('separates the thousands of a record count', () => {
    render(<ExportContents recordCounts={{ ...buildExportSummary().record_counts, media: 1200 }} />);

    expect(screen.getByText('1,200')).toBeOnTheScreen();
  });

  it('leaves out the videos on request', async () => {
    await renderExport({ size_bytes: 2048 * BYTES_PER_MB, video_size_bytes: 2000 * BYTES_PER_MB });

    await pressText('Include videos');
    await pressText('Download');

    await screen.findByText('Look for the file in your browser’s downloads.');
    expect(screen.getByText('48 MB')).toBeOnTheScreen();
    expect(listRequests('GET /players/lea/export/url')[0].params).toEqual({ scope: 'without_videos' });
  });

  it('says that it lacks the medical files of other readers', async () => {
    await renderExport({ restricted_document_count: 2 });

    expect(await screen.findByText(/^2 medical files are left out/)).toBeOnTheScreen();
  });

  it('explains a refused URL', async () => {
    await renderExport();
    mockError('GET /players/lea/export/url', 404, 'NOT_FOUND');

    await pressText('Download');

    expect(await screen.findByText(/no longer have access/)).toBeOnTheScreen();
  });
});

describe('a deletion request', () => {
  const request = buildDeletionRequest({ id: 'request', requester: family, player });

  it.each([
    ['Erase record', { player_id: 'lea' }],
    ['Delete my account', {}],
  ])('is sent from "%s"', async (rowTitle, expectedBody) => {
    mockData('POST /deletion-requests');
    await renderProfileTab();

    await pressText(rowTitle);
    await pressText('Send request');

    await screen.findByText('Request sent');
    expect(listRequests('POST /deletion-requests')[0].body).toEqual(expectedBody);
  });

  it('is not sent without confirmation', async () => {
    const { dialogs } = await renderApp({ account: buildAccount({ role: 'coach' }) });
    dialogs.confirm.mockResolvedValue(false);
    navigateTo('Account');

    await pressText('Delete my account');
    await pressText('Send request');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests('POST /deletion-requests')).toEqual([]);
  });

  it('shows when its answer is due', async () => {
    await renderProfileTab([request]);

    await pressText('Deletion requested');

    expect(await screen.findByText('Answer due by 13 Feb 2027')).toBeOnTheScreen();
  });

  it('can be sent again once withdrawn', async () => {
    await renderProfileTab([request]);
    await pressText('Deletion requested');
    mockData('DELETE /deletion-requests/request');
    mockList('GET /deletion-requests', []);

    await pressText('Withdraw request');

    expect(await screen.findByText('Send request')).toBeOnTheScreen();
  });

  it('cannot be withdrawn by the other guardian', async () => {
    await renderProfileTab([{ ...request, requester_id: 'thomas' }]);

    await pressText('Deletion requested');

    await screen.findByText(/^Only the person who asked can withdraw/);
    expect(screen.queryByText('Withdraw request')).not.toBeOnTheScreen();
  });

  it('says so when the child is erased while it is open', async () => {
    const { realtime } = await renderProfileTab([request]);
    await pressText('Deletion requested');
    mockData('GET /me', { ...family, players: [] });

    realtime.emitEvent('account.changed');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
