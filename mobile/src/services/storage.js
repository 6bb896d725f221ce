import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceError } from './DeviceError';

// Android's AsyncStorage holds 6 MB in all. It writes a value above 2 MB, but cannot read it back.
export const MAX_VALUE_BYTES = 1_800_000;

export function countJsonBytes(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Resolves to null when `key` is not stored. */
export async function readJson(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

export async function writeJson(key, value) {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (cause) {
    throw new DeviceError('STORAGE_FAILED', `Cannot store ${key}`, { cause });
  }
}
