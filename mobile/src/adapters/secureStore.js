import * as SecureStore from 'expo-secure-store';

// Readable when iOS launches the app on a locked phone, and never restored onto another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores JSON values in the Keychain or Keystore. A key has only letters, digits, `.`, `-` and `_`. */
export const secureStore = {
  async readJson(key) {
    return JSON.parse(await SecureStore.getItemAsync(key, OPTIONS));
  },

  writeJson(key, value) {
    return SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS);
  },

  removeItem(key) {
    return SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
