import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

/** The one recording that is playing. Only that one has a native player. */
const usePlaybackStore = create(() => ({ playingId: null }));

export function stopPlayback(recordingId) {
  if (usePlaybackStore.getState().playingId === recordingId) {
    usePlaybackStore.setState({ playingId: null });
  }
}

/** Playback stops when another recording starts, and when this one's screen is left or its row recycled. */
export function usePlayback(recordingId) {
  const isFocused = useIsFocused();
  const isPlaying = usePlaybackStore(({ playingId }) => playingId === recordingId) && isFocused;

  useEffect(() => (isPlaying ? () => stopPlayback(recordingId) : undefined), [isPlaying, recordingId]);

  return {
    isPlaying,
    startPlaying: () => usePlaybackStore.setState({ playingId: recordingId }),
    stopPlaying: () => stopPlayback(recordingId),
  };
}
