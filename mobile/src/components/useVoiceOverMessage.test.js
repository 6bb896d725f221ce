import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useVoiceOverMessage } from './useVoiceOverMessage';

it('announces the message, except on Android, whose live region would repeat it', () => {
  renderHook(() => useVoiceOverMessage('Absence reported'));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Absence reported']], android: [] }),
  );
});
