import { BYTES_PER_MB } from '@tamis/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { mockRoute } from '../../../test/apiMock';
import { openSessionFiles, pickFiles, sendToAudience, session } from '../../../test/attachments';
import { setOnline } from '../../../test/device';
import { pressButton, pressText } from '../../../test/press';
import { navigateTo, restartApp } from '../../../test/renderApp';
import { waitForAbort } from '../../../test/uploadMock';
import { signOut } from '../../features/auth/authLifecycle';

async function sendPdf(mockChunk) {
  const adapters = await openSessionFiles();
  mockChunk(adapters.uploadServer.onChunk);
  await pickFiles(adapters, { size_bytes: BYTES_PER_MB });
  await sendToAudience('Families');
  return adapters;
}

async function queuePdfOffline() {
  const adapters = await openSessionFiles();
  setOnline(false);
  await pickFiles(adapters, { kind: 'pdf' });
  await sendToAudience('Families');
  await screen.findByText('Waiting for a connection');
  return adapters;
}

describe('a pending upload', () => {
  it('shows its progress', async () => {
    await sendPdf((onChunk) => onChunk.mockReturnValueOnce().mockImplementationOnce(waitForAbort));

    expect(await screen.findByText('Sending · 25% of 1 MB')).toBeOnTheScreen();
  });

  it('becomes an attachment when the network returns', async () => {
    await queuePdfOffline();

    setOnline(true);

    expect(await screen.findByText('240 KB · for families')).toBeOnTheScreen();
    expect(screen.getAllByText('Match routine.pdf')).toHaveLength(1);
  });

  it('can be cancelled', async () => {
    const { fileSystem } = await queuePdfOffline();

    fireEvent.press(screen.getByLabelText('Cancel sending Match routine.pdf'));

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });
});

describe('a clip that was filmed and not sent', () => {
  async function filmClip() {
    const adapters = await openSessionFiles();
    adapters.filePicker.selectFiles({ kind: 'video' });
    await pressText('Add a file');
    await pressText('Film a video');
    await screen.findByText('Staff only');
    return adapters;
  }

  it('can be sent from Today after a restart', async () => {
    await restartApp(await filmClip());

    await pressText('Open');
    await pressText('Continue');
    await sendToAudience('Families');

    expect(await screen.findByText('240 KB · for families')).toBeOnTheScreen();
  });

  it('is deleted when its form is discarded', async () => {
    const { fileSystem } = await filmClip();

    await pressButton('Back');

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });

  it('stays a draft when its resumed form is left', async () => {
    await restartApp(await filmClip());
    await pressText('Open');
    await pressText('Continue');
    await pressText('Families');

    await pressButton('Back');

    expect(await screen.findByText('Draft · not sent yet')).toBeOnTheScreen();
  });

  it('is not counted among the drafts of the Media tab', async () => {
    await restartApp(await filmClip());

    await screen.findByText(/^Video not sent/);

    expect(screen.getByLabelText('Media')).toBeOnTheScreen();
  });

  it('can be saved to the phone once its session is deleted', async () => {
    const adapters = await filmClip();
    mockRoute(`GET /sessions/${session.id}`).reply(404, { code: 'NOT_FOUND' });

    await restartApp(adapters);
    await pressText('Details');

    expect(await screen.findByText('Save a copy')).toBeOnTheScreen();
  });
});

describe('a failed upload', () => {
  it('can be sent again', async () => {
    await sendPdf((onChunk) => onChunk.mockReturnValueOnce([409, { code: 'UPLOAD_QUOTA_EXCEEDED' }]));

    await pressText('Send again');

    expect(await screen.findByText('240 KB · for families')).toBeOnTheScreen();
  });

  it('offers no retry when the file itself is refused', async () => {
    await sendPdf((onChunk) => onChunk.mockReturnValueOnce([422, { code: 'FILE_DAMAGED' }]));

    await screen.findByText(/^Not sent. This file is damaged/);

    expect(screen.queryByText('Send again')).toBeNull();
  });

  it('is reported on other screens', async () => {
    await sendPdf((onChunk) => onChunk.mockReturnValueOnce([422, { code: 'FILE_DAMAGED' }]));
    await screen.findByText(/^Not sent/);

    navigateTo('Account');

    expect(await screen.findByText('1 file wasn’t sent')).toBeOnTheScreen();
  });

  it('lets the coach save a clip that exists nowhere else', async () => {
    const { filePicker, sharing, uploadServer } = await openSessionFiles();
    uploadServer.onChunk.mockReturnValueOnce([403, { code: 'FORBIDDEN' }]);
    filePicker.selectFiles({ kind: 'video' });
    await pressText('Add a file');
    await pressText('Film a video');
    await sendToAudience('Staff only');

    await pressText('Save a copy');

    expect(sharing.shareFile.mock.calls).toMatchObject([[{ uri: expect.stringMatching(/^uploads\//) }]]);
  });
});

describe('leaving the app', () => {
  async function signOutFromAccountScreen() {
    navigateTo('Account');
    await pressText('Sign out');
    await screen.findByLabelText('Password');
  }

  it('warns about unsent files before signing out', async () => {
    const { dialogs } = await queuePdfOffline();

    await signOutFromAccountScreen();

    expect(dialogs.confirm.mock.lastCall[0].message).toMatch(/^1 file hasn’t been sent yet/);
  });

  it('deletes every local copy and cached image at sign-out', async () => {
    const { fileSystem } = await queuePdfOffline();
    await fileSystem.downloadCachedFile('https://tamis.test/files/1/content', { cacheKey: 'key' });

    await signOutFromAccountScreen();

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  it('keeps unsent files when the server ends the sign-in without warning', async () => {
    const adapters = await queuePdfOffline();

    await signOut(adapters, 'UNAUTHENTICATED');

    expect(adapters.fileSystem.listUris('uploads/')).toHaveLength(1);
  });

  it('deletes temporary files at the next launch', async () => {
    const adapters = await openSessionFiles();
    await adapters.fileSystem.downloadTemporaryFile();

    await restartApp(adapters);

    expect(adapters.fileSystem.listUris()).toEqual([]);
  });
});
