import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { ignoreError } from '../services/async';

export const screenCapture = {
  /**
   * Keeps the screen out of Android's app switcher, which takes its picture before the app can hide anything.
   * iOS reports that the app is inactive first, so it needs no native call.
   */
  setCapturePrevented(isPrevented) {
    if (Platform.OS === 'android') {
      const request = isPrevented ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
      request.catch(ignoreError);
    }
  },
};
