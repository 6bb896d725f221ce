import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { createCacheFile } from '../../test/cacheFiles';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  VideoExportPreset: { H264_1920x1080: 7 },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));

beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

describe('picking', () => {
  it('resolves to no asset when the user cancels', async () => {
    expect(await filePicker.openLibrary({ kinds: ['image'] })).toEqual([]);
  });

  it('asks the library for H.264 videos and for the kinds that it holds', async () => {
    await filePicker.openLibrary({ kinds: ['pdf', 'image', 'video'], isMultiple: true });

    expect(launchImageLibraryAsync.mock.calls).toMatchObject([
      [{ mediaTypes: ['images', 'videos'], videoExportPreset: 7, allowsMultipleSelection: true }],
    ]);
  });

  it('stops filming after 10 minutes', async () => {
    await filePicker.openCamera({ kind: 'video' });

    expect(launchCameraAsync.mock.calls).toMatchObject([[{ mediaTypes: ['videos'], videoMaxDuration: 600 }]]);
  });

  it('lets the user crop a square photo', async () => {
    await filePicker.openCamera({ kind: 'image', isSquare: true });

    expect(launchCameraAsync.mock.calls).toMatchObject([[{ allowsEditing: true, aspect: [1, 1] }]]);
  });

  it("reads a document's name and type", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///1.pdf', name: 'Draw.pdf', mimeType: 'application/pdf' }],
    });

    expect(await filePicker.openDocuments({ kinds: ['pdf'] })).toEqual([
      { uri: 'file:///1.pdf', file_name: 'Draw.pdf', mime: 'application/pdf' },
    ]);
  });
});

describe('preparing a photo', () => {
  function mockDecodedImage(width, height) {
    const saveAsync = async () => ({ uri: createCacheFile('converted.jpg', 'jpeg') });
    const context = {
      renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
      resize: jest.fn(() => context),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  function prepareHeicPhoto() {
    return filePicker.prepareFile({
      uri: createCacheFile('1.heic'),
      file_name: 'IMG_1.HEIC',
      mime: 'image/heic',
    });
  }

  it('moves a JPEG to the temporary directory unchanged', async () => {
    const file = await filePicker.prepareFile({ uri: createCacheFile('1.jpg'), mime: 'image/jpeg' });

    expect(file).toMatchObject({ uri: expect.stringMatching(/\/temporary\/.+\.jpg$/), size_bytes: 6 });
  });

  it('converts HEIC to JPEG', async () => {
    mockDecodedImage(4032, 3024);

    expect(await prepareHeicPhoto()).toMatchObject({
      file_name: 'IMG_1.jpg',
      mime: 'image/jpeg',
      size_bytes: 4,
    });
  });

  it('deletes the source of a conversion', async () => {
    mockDecodedImage(4032, 3024);

    const file = await prepareHeicPhoto();

    expect(new File(file.uri).parentDirectory.list()).toHaveLength(1);
  });

  it('scales a 48-megapixel HEIC photo down', async () => {
    const context = mockDecodedImage(6048, 8064);

    await prepareHeicPhoto();

    expect(context.resize).toHaveBeenCalledWith({ width: 3072 });
  });

  it('keeps a HEIC photo that the phone cannot decode', async () => {
    mockDecodedImage().renderAsync.mockRejectedValue(new Error('Could not load the image'));

    expect(await prepareHeicPhoto()).toMatchObject({ mime: 'image/heic', size_bytes: 6 });
  });
});

describe('preparing a video', () => {
  function prepareVideo(overrides) {
    return filePicker.prepareFile({ uri: createCacheFile('1.mp4'), mime: 'video/mp4', ...overrides });
  }

  beforeEach(() =>
    getThumbnailAsync.mockImplementation(async () => ({ uri: createCacheFile('frame.jpg', 'jpeg') })),
  );

  it('makes a poster', async () => {
    expect((await prepareVideo({ duration_ms: 2000 })).poster).toMatchObject({
      kind: 'image',
      size_bytes: 4,
    });
  });

  it('keeps a video whose poster cannot be made', async () => {
    getThumbnailAsync.mockRejectedValue(new Error('Could not generate thumbnail'));

    expect(await prepareVideo({ duration_ms: 2000 })).toMatchObject({ kind: 'video', poster: null });
  });

  it.each([
    ['sourceLoad', { duration: 12.5 }, 12_500],
    ['statusChange', { status: 'error' }, null],
  ])('reads a missing duration from the player event %s', async (event, payload, expectedDurationMs) => {
    const player = createVideoPlayer();
    createVideoPlayer.mockImplementationOnce(() => {
      queueMicrotask(() => player.emit(event, payload));
      return player;
    });

    expect((await prepareVideo()).duration_ms).toBe(expectedDurationMs);
  });
});
