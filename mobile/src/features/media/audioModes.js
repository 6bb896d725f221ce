import { setAudioModeAsync } from 'expo-audio';

// Each call replaces the whole mode. By default, the iPhone's silent switch mutes a voice note.
const BASE_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

export function setPlaybackMode() {
  return setAudioModeAsync({ ...BASE_MODE, allowsRecording: false });
}

export function setRecordingMode() {
  return setAudioModeAsync({ ...BASE_MODE, allowsRecording: true });
}
