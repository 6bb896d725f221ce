import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves to null when `key` is not stored. */
export async function readJson(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

export function writeJson(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
