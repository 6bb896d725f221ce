import { BYTES_PER_MB } from '@tamis/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { pressLabel, pressText } from '../../../test/press';
import { renderScreen } from '../../../test/renderScreen';
import { retryConnection } from '../../services/connectivity';
import { FileField } from './FileField';
import { FilePickerSheet } from './FilePickerSheet';

const OVERSIZED_PHOTO = { kind: 'image', file_name: 'Panorama.jpg', size_bytes: 16 * BYTES_PER_MB };

const onPick = jest.fn();

function renderPicker() {
  return renderScreen(
    <FilePickerSheet isOpen isMultiple kinds={['image', 'video']} onPick={onPick} onClose={jest.fn()} />,
  );
}

function expectPickedFiles(expectedFiles) {
  return waitFor(() => expect(onPick.mock.calls).toMatchObject([[expectedFiles]]));
}

describe('the picker', () => {
  it('passes on the files chosen in the library', async () => {
    renderPicker().filePicker.selectFiles({ kind: 'image' }, { kind: 'video' });

    await pressText('Choose from the library');

    await expectPickedFiles([{ file_name: 'Backhand.jpg', isOnlyCopy: false }, { file_name: 'Serve.mp4' }]);
  });

  it('names a photo from the camera by its date', async () => {
    renderPicker().filePicker.selectFiles({ kind: 'image' });

    await pressText('Take a photo');

    await expectPickedFiles([
      { file_name: expect.stringMatching(/^Photo \d+ \w+ \d+\.\d\d\.jpg$/), isOnlyCopy: true },
    ]);
  });

  it.each([
    [OVERSIZED_PHOTO, 'Panorama.jpg: This file is too large. The limit is 15 MB.'],
    [
      { kind: 'video', duration_ms: 601_000 },
      'Serve.mp4: This recording is too long. The limit is 10 minutes.',
    ],
    [
      { kind: 'pdf' },
      'Match routine.pdf: This type of file can’t be added here. You can add: photos, MP4 or MOV videos.',
    ],
  ])('explains the refusal of %j', async (asset, expectedMessage) => {
    renderPicker().filePicker.selectFiles(asset);

    await pressText('Browse files');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('continues with the files that were not refused', async () => {
    renderPicker().filePicker.selectFiles(OVERSIZED_PHOTO, { kind: 'video' });
    await pressText('Choose from the library');

    await pressText('Continue with the other file');

    await expectPickedFiles([{ file_name: 'Serve.mp4' }]);
  });

  it('lets the user save a clip from the camera that is too large to send', async () => {
    const { filePicker, fileSystem, sharing } = renderPicker();
    filePicker.selectFiles({ kind: 'video', size_bytes: 600 * BYTES_PER_MB });
    await pressText('Film a video');

    await pressText('Save a copy');

    expect(sharing.shareFile.mock.calls).toMatchObject([[{ uri: fileSystem.listUris()[0] }]]);
  });

  it('deletes the files that it did not pass on', async () => {
    const { filePicker, fileSystem } = renderPicker();
    filePicker.selectFiles(OVERSIZED_PHOTO, { kind: 'video' });
    await pressText('Choose from the library');
    await screen.findByText('Continue with the other file');

    screen.unmount();

    expect(fileSystem.listUris()).toEqual([]);
  });

  it('reports a picker that fails', async () => {
    renderPicker().filePicker.openLibrary.mockRejectedValue(new Error('Failed to read video'));

    await pressText('Choose from the library');

    expect(await screen.findByText(/^Your phone couldn’t provide this file/)).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  async function openDeniedCamera() {
    const adapters = renderPicker();
    adapters.permissions.deniedNames.add('camera');
    await pressText('Take a photo');
    await screen.findByText('Tamis can’t use the camera');
    return adapters;
  }

  it('links to the settings', async () => {
    const { permissions } = await openDeniedCamera();

    await pressText('Open settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the camera when the user returns having allowed it', async () => {
    const { filePicker, permissions } = await openDeniedCamera();
    permissions.deniedNames.clear();

    retryConnection();

    await waitFor(() => expect(filePicker.openCamera).toHaveBeenCalledTimes(1));
  });

  it('offers the library instead of the camera', async () => {
    const { filePicker } = await openDeniedCamera();

    await pressText('Choose from the library');

    await waitFor(() => expect(filePicker.openLibrary).toHaveBeenCalledTimes(1));
  });

  it('is explained for the photo library', async () => {
    renderPicker().permissions.deniedNames.add('photos');

    await pressText('Choose from the library');

    expect(await screen.findByText('Tamis can’t open your photos')).toBeOnTheScreen();
  });
});

describe('the form field', () => {
  function ReviewForm() {
    return (
      <FormProvider {...useForm({ defaultValues: { file: null } })}>
        <FileField name="file" label="Review" kinds={['pdf']} />
      </FormProvider>
    );
  }

  async function choosePdf() {
    const adapters = renderScreen(<ReviewForm />);
    adapters.filePicker.selectFiles({ file_name: 'Review.pdf' });
    await pressText('Choose a file');
    return adapters;
  }

  it('opens its only source at once', async () => {
    await choosePdf();

    expect(await screen.findByText('Review.pdf')).toBeOnTheScreen();
  });

  it('deletes a file that is removed', async () => {
    const { fileSystem } = await choosePdf();

    await pressLabel('Remove Review.pdf');

    expect(fileSystem.listUris()).toEqual([]);
  });

  it('deletes the file of an abandoned form', async () => {
    const { fileSystem } = await choosePdf();
    await screen.findByText('Review.pdf');

    screen.unmount();

    expect(fileSystem.listUris()).toEqual([]);
  });
});
