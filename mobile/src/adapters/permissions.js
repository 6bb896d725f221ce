import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

const ANDROID_10_API_LEVEL = 29;
const IS_WRITE_ONLY = true;

// Before Android 10, expo-image-picker opens the camera only if the app may also write to storage.
function isStorageRequired() {
  return Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
}

async function getCameraPermission() {
  const response = await getCameraPermissionsAsync();
  return response.granted && isStorageRequired() ? getMediaLibraryPermissionsAsync(IS_WRITE_ONLY) : response;
}

async function requestCameraPermission() {
  const response = await requestCameraPermissionsAsync();
  return response.granted && isStorageRequired()
    ? requestMediaLibraryPermissionsAsync(IS_WRITE_ONLY)
    : response;
}

// The system's photo picker returns only what the user selects, so the app never asks for the whole
// library. iOS can still forbid access, in Settings or Screen Time.
async function getPhotosPermission() {
  const isDenied = Platform.OS === 'ios' && (await getMediaLibraryPermissionsAsync()).status === 'denied';
  return { granted: !isDenied };
}

const OPERATIONS_BY_NAME = {
  camera: { get: getCameraPermission, request: requestCameraPermission },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  photos: { get: getPhotosPermission, request: getPhotosPermission },
};

/** Each `name` is `camera`, `microphone` or `photos`. */
export const permissions = {
  /** Resolves to whether the permission is granted, without prompting. */
  async hasPermission(name) {
    return (await OPERATIONS_BY_NAME[name].get()).granted;
  },

  /** Prompts if the system still allows it, and resolves to whether the permission is granted. */
  async requestPermission(name) {
    return (await OPERATIONS_BY_NAME[name].request()).granted;
  },

  openSettings() {
    return Linking.openSettings();
  },
};
