const KEY_PREFIX = 'secureStore:';

export const secureStore = {
  readJson: async (key) => JSON.parse(localStorage.getItem(KEY_PREFIX + key)),
  writeJson: async (key, value) => localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
