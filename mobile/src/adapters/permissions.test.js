import { requestRecordingPermissionsAsync } from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { permissions } from './permissions';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'undetermined' })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

function setPlatformVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it('checks the camera without prompting', async () => {
  expect(await permissions.hasPermission('camera')).toBe(false);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('needs only the camera permission on a current system', async () => {
  setPlatformVersion(29);

  expect(await permissions.requestPermission('camera')).toBe(true);
});

it('also needs the storage permission for the camera before Android 10', async () => {
  setPlatformVersion(28);

  expect(await permissions.requestPermission('camera')).toBe(Platform.OS === 'ios');
});

it('reports a denied microphone', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await permissions.requestPermission('microphone')).toBe(false);
});

it('never asks for the whole photo library', async () => {
  expect(await permissions.requestPermission('photos')).toBe(true);
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('reports photo access that iOS forbids', async () => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });

  expect(await permissions.requestPermission('photos')).toBe(Platform.OS === 'android');
});
