import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenCapture } from './screenCapture';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

it.each([
  [true, preventScreenCaptureAsync],
  [false, allowScreenCaptureAsync],
])('sets FLAG_SECURE to %s on Android only', (isPrevented, nativeFunction) => {
  screenCapture.setCapturePrevented(isPrevented);

  expect(nativeFunction).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
