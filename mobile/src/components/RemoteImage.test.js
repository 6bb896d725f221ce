import '../../test/resetState';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockRoute } from '../../test/apiMock';
import { QueryProvider } from '../../test/QueryProvider';
import { buildFile } from '../../test/records';
import { retryConnection } from '../services/connectivity';
import { RemoteImage } from './RemoteImage';

const file = buildFile({ key: 'photo', kind: 'image' });
const renewedFile = buildFile({ key: 'photo', kind: 'image', signature: 'second' });

function renderImage(imageFile = file) {
  render(<RemoteImage file={imageFile} />, { wrapper: QueryProvider });
}

function failLoad() {
  fireEvent(screen.getByTestId('remote-image', { hidden: true }), 'error');
}

function waitForUrl(expectedUrl) {
  return waitFor(() =>
    expect(screen.queryByTestId('remote-image', { hidden: true })?.props.source.uri).toBe(expectedUrl),
  );
}

beforeEach(() => mockData('GET /files/photo', renewedFile));

it('keeps its cache key when the URL is signed again', () => {
  renderImage();

  screen.rerender(<RemoteImage file={renewedFile} />);

  expect(screen.getByTestId('remote-image', { hidden: true }).props.source.cacheKey).toBe('photo/thumbnail');
});

it('fetches the URL of a file that has only a key', async () => {
  renderImage({ key: 'photo' });

  await waitForUrl(renewedFile.thumbnail_url);
});

it('renews a URL that fails', async () => {
  renderImage();

  failLoad();

  await waitForUrl(renewedFile.thumbnail_url);
});

it('stops when the renewed URL fails too', async () => {
  renderImage();
  failLoad();
  await waitForUrl(renewedFile.thumbnail_url);

  failLoad();

  await waitForUrl(undefined);
  expect(listRequests('GET /files/photo')).toHaveLength(1);
});

it('loads again when the connection returns', async () => {
  mockRoute('GET /files/photo').networkError();
  renderImage();
  failLoad();
  await waitForUrl(undefined);

  retryConnection();

  await waitForUrl(file.thumbnail_url);
});

it('discards a renewal when its row is recycled for another file', async () => {
  const otherFile = buildFile({ kind: 'image' });
  renderImage();
  failLoad();
  await waitForUrl(renewedFile.thumbnail_url);

  screen.rerender(<RemoteImage file={otherFile} />);

  await waitForUrl(otherFile.thumbnail_url);
});
