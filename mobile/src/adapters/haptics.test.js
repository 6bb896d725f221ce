import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

it('plays a light impact for a selection', () => {
  haptics.playSelection();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('plays the success pattern for a save', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
