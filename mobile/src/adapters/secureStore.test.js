import * as SecureStore from 'expo-secure-store';
import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes JSON that stays on this device', async () => {
  await secureStore.writeJson('credentials', { token: 'abc' });

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credentials', '{"token":"abc"}', {
    keychainAccessible: 1,
  });
});

it.each([
  ['{"token":"abc"}', { token: 'abc' }],
  [null, null],
])('reads %j as %j', async (storedText, expectedValue) => {
  SecureStore.getItemAsync.mockResolvedValueOnce(storedText);

  expect(await secureStore.readJson('credentials')).toEqual(expectedValue);
});
