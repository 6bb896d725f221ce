import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { recorder } from 'expo-audio';
import { createTestAdapters } from '../../../test/adapters';
import { AdaptersContext } from '../../adapters/AdaptersContext';
import { useVoiceRecorder } from './useVoiceRecorder';

/** Resolves to the screen's navigation listeners by event name. */
async function startRecording() {
  const adapters = createTestAdapters();
  const listenersByEvent = {};
  const navigation = {
    addListener(event, listener) {
      listenersByEvent[event] = listener;
      return () => delete listenersByEvent[event];
    },
  };
  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </AdaptersContext>
  );
  const { result } = renderHook(() => useVoiceRecorder(jest.fn()), { wrapper });
  await act(() => result.current.startRecording());
  return listenersByEvent;
}

it('stops when another screen opens over the recorder', async () => {
  const listenersByEvent = await startRecording();

  await act(() => listenersByEvent.blur());

  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

it('stops a recorder that failed to start', async () => {
  recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is in use'));

  await startRecording();

  expect(recorder.stop).toHaveBeenCalledTimes(1);
});
