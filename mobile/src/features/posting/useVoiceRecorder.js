import { useNavigation } from '@react-navigation/native';
import { MAX_FILE_DURATION_S } from '@tamis/domain';
import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ignoreError } from '../../services/async';
import { prepareCapture } from '../files/fileSources';
import { setPlaybackMode, setRecordingMode } from '../media/audioModes';
import { createWaveform, toLevel } from '../media/waveformLevels';

const SAMPLE_INTERVAL_MS = 100;
const MIN_DURATION_MS = 1_000;

// Two samples early, so that stopping never takes the file over the limit.
const MAX_DURATION_MS = MAX_FILE_DURATION_S.audio * 1000 - 2 * SAMPLE_INTERVAL_MS;

// The low-quality preset records AMR on Android, which iOS cannot play.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const IDLE_STATE = { status: 'idle', durationMs: 0, levels: [], outcome: null };

/**
 * Records a voice note, and passes it to `onRecord` as a local file with its `waveform`. `status` is `idle`,
 * `busy` or `recording`. `outcome` says how the last recording ended: `completed`, `limitReached` or
 * `interrupted`; or, without a file, `tooShort` or `failed`.
 */
export function useVoiceRecorder(onRecord) {
  const { filePicker, fileSystem } = useAdapters();
  const navigation = useNavigation();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState(IDLE_STATE);
  const unfinishedRecordingRef = useRef(null);

  async function startRecording() {
    setState({ ...IDLE_STATE, status: 'busy' });
    try {
      await setRecordingMode();
      // Passing RECORDING_OPTIONS again makes iOS write to a new file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      unfinishedRecordingRef.current = { uri: recorder.uri };
      setState({ ...IDLE_STATE, status: 'recording' });
    } catch {
      // After record() fails, as during a call, Android refuses to prepare the recorder until it is stopped.
      await stopNativeRecorder().catch(ignoreError);
      await resetRecorder('failed');
    }
  }

  // Rejects instead of throwing if an unmount has released the recorder.
  async function stopNativeRecorder() {
    await recorder.stop();
  }

  async function resetRecorder(outcome) {
    await setPlaybackMode().catch(ignoreError);
    setState({ ...IDLE_STATE, outcome });
  }

  /** Resolves to whether the recording was long enough to keep. */
  async function saveRecording() {
    await recorder.stop();
    if (state.durationMs < MIN_DURATION_MS) {
      await fileSystem.deleteFile(recorder.uri);
      return false;
    }
    const asset = { uri: recorder.uri, mime: 'audio/mp4', duration_ms: state.durationMs };
    await onRecord({ ...(await prepareCapture(filePicker, asset)), waveform: createWaveform(state.levels) });
    return true;
  }

  async function stopRecording(outcome = 'completed') {
    if (!unfinishedRecordingRef.current) return;
    unfinishedRecordingRef.current = null;
    setState({ ...state, status: 'busy' });
    try {
      await resetRecorder((await saveRecording()) ? outcome : 'tooShort');
    } catch {
      await resetRecorder('failed');
    }
  }

  // The system pauses the recorder for a call or in the background, and would later resume it unannounced.
  const handleInterruption = useEffectEvent(() => stopRecording('interrupted'));

  const takeSample = useEffectEvent(() => {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    if (!isRecording) {
      stopRecording('interrupted');
    } else if (durationMillis >= MAX_DURATION_MS) {
      stopRecording('limitReached');
    } else {
      setState((current) => ({
        ...current,
        durationMs: durationMillis,
        levels: [...current.levels, toLevel(metering)],
      }));
    }
  });

  useEffect(() => {
    if (state.status !== 'recording') return undefined;
    const timer = setInterval(() => takeSample(), SAMPLE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleInterruption();
    });
    // A tapped notification can open another screen over the recorder.
    const removeBlurListener = navigation.addListener('blur', () => handleInterruption());
    return () => {
      clearInterval(timer);
      subscription.remove();
      removeBlurListener();
    };
  }, [navigation, state.status]);

  // Unmounting releases the recorder, but leaves its file and the audio mode behind.
  const discardRecording = useEffectEvent(() => {
    if (unfinishedRecordingRef.current) {
      Promise.allSettled([setPlaybackMode(), fileSystem.deleteFile(unfinishedRecordingRef.current.uri)]);
    }
  });
  useEffect(() => () => discardRecording(), []);

  return { ...state, startRecording, stopRecording };
}
