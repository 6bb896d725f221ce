import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestAdapters } from '../../../test/adapters';
import { mockData, mockError } from '../../../test/apiMock';
import { pressLabel } from '../../../test/press';
import { buildFile } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';
import { ConfidentialFileViewer } from './ConfidentialFileViewer';
import { FileContent } from './FileContent';

const RENEWED_URL = 'https://tamis.test/files/key/content?signature=second';

function renderFile(fileOverrides, adapters) {
  mockData('GET /files/key', buildFile({ key: 'key', kind: fileOverrides.kind, signature: 'second' }));
  return renderScreen(
    <FileContent file={buildFile({ key: 'key', ...fileOverrides })} label="File" />,
    adapters,
  );
}

function createAdaptersWithFailingDownload() {
  const adapters = createTestAdapters();
  adapters.fileSystem.downloadCachedFile.mockRejectedValueOnce(new Error('response has status 403'));
  return adapters;
}

describe('a PDF', () => {
  async function submitPassword(password) {
    fireEvent(await screen.findByTestId('pdf-view'), 'passwordError');
    fireEvent.changeText(screen.getByLabelText('Document password'), password);
    fireEvent.press(screen.getByText('Open'));
  }

  it('shows the current page', async () => {
    renderFile({ kind: 'pdf' });

    fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 2, 4);

    expect(screen.getByText('Page 2 of 4')).toBeOnTheScreen();
  });

  it('opens with the password that the user enters', async () => {
    renderFile({ kind: 'pdf' });

    await submitPassword('volley');

    expect(await screen.findByTestId('pdf-view')).toHaveProp('password', 'volley');
  });

  it('reports a wrong password', async () => {
    renderFile({ kind: 'pdf' });
    await submitPassword('smash');

    fireEvent(await screen.findByTestId('pdf-view'), 'passwordError');

    expect(await screen.findByText('This password doesn’t open the document.')).toBeOnTheScreen();
  });

  it('is shared under its own name', async () => {
    const { sharing } = renderFile({ kind: 'pdf' });

    await pressLabel('Save, print or share');

    expect(sharing.shareFile.mock.calls).toMatchObject([
      [{ uri: 'downloads/key', file_name: 'Match routine.pdf' }],
    ]);
  });

  it('downloads from a renewed URL when the first fails', async () => {
    const { fileSystem } = renderFile({ kind: 'pdf' }, createAdaptersWithFailingDownload());

    await screen.findByTestId('pdf-view');

    expect(fileSystem.downloadCachedFile.mock.lastCall[0]).toBe(RENEWED_URL);
  });

  it('says that it has been removed, without offering a retry', async () => {
    renderFile({ kind: 'pdf' }, createAdaptersWithFailingDownload());
    mockError('GET /files/key', 404, 'NOT_FOUND');

    expect(await screen.findByText(/^This has been removed/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

describe('a video', () => {
  function getPlayer() {
    return screen.getByTestId('video-view').props.player;
  }

  function emitPlayerEvent(event, payload) {
    act(() => void getPlayer().emit(event, payload));
  }

  it('plays once it is ready', () => {
    renderFile({ kind: 'video' });

    emitPlayerEvent('statusChange', { status: 'readyToPlay' });

    expect(getPlayer().play).toHaveBeenCalledTimes(1);
  });

  it('renews an expired URL without waiting for the player to fail', async () => {
    renderFile({ kind: 'video', expires_at: '2020-01-01T00:00:00.000Z' });

    await waitFor(() => expect(getPlayer().source).toBe(RENEWED_URL));
  });

  it('continues where it stopped after its URL fails', async () => {
    renderFile({ kind: 'video' });
    emitPlayerEvent('statusChange', { status: 'readyToPlay' });
    emitPlayerEvent('timeUpdate', { currentTime: 7 });

    emitPlayerEvent('statusChange', { status: 'error' });
    await waitFor(() => expect(getPlayer().source).toBe(RENEWED_URL));
    emitPlayerEvent('statusChange', { status: 'readyToPlay' });

    expect(getPlayer().currentTime).toBe(7);
  });
});

describe('a confidential document', () => {
  const fetchFile = jest.fn();

  function renderConfidentialFile(kind, adapters) {
    fetchFile.mockResolvedValue({ kind, url: 'https://tamis.test/medical/1/content' });
    return renderScreen(<ConfidentialFileViewer title="Certificate" fetchFile={fetchFile} />, adapters);
  }

  it('bypasses the image cache', async () => {
    renderConfidentialFile('image');

    expect(await screen.findByLabelText('Certificate')).toHaveProp('cachePolicy', 'none');
  });

  it('renews its URL through its own route', async () => {
    renderConfidentialFile('image');
    const image = await screen.findByLabelText('Certificate');
    fetchFile.mockResolvedValue({ kind: 'image', url: RENEWED_URL });

    fireEvent(image, 'error');

    await waitFor(() => expect(screen.getByLabelText('Certificate').props.source.uri).toBe(RENEWED_URL));
  });

  it('cannot be shared', async () => {
    renderConfidentialFile('pdf');

    await screen.findByTestId('pdf-view');

    expect(screen.queryByLabelText('Save, print or share')).toBeNull();
  });

  it('is hidden while the app is not in the foreground', async () => {
    renderConfidentialFile('pdf');
    const pdfView = await screen.findByTestId('pdf-view');

    act(() => focusManager.setFocused(false));

    expect(pdfView).not.toBeVisible();
  });

  it('prevents screen capture until it closes', async () => {
    const { screenCapture } = renderConfidentialFile('pdf');
    await screen.findByTestId('pdf-view');

    screen.unmount();

    expect(screenCapture.setCapturePrevented.mock.calls).toEqual([[true], [false]]);
  });

  it('deletes its copy on close', async () => {
    const { fileSystem } = renderConfidentialFile('pdf');
    await screen.findByTestId('pdf-view');

    screen.unmount();

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });

  it('deletes a copy whose download ends after the close', async () => {
    const adapters = createTestAdapters();
    const { fileSystem } = adapters;
    let finishDownload;
    fileSystem.downloadTemporaryFile.mockReturnValue(new Promise((resolve) => (finishDownload = resolve)));
    renderConfidentialFile('pdf', adapters);
    await waitFor(() => expect(fileSystem.downloadTemporaryFile).toHaveBeenCalled());
    screen.unmount();

    finishDownload(fileSystem.createLocalFile().uri);

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });
});
