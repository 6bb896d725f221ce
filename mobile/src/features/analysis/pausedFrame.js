import { useStore } from 'zustand';

/** Returns the time of the frame that a controller shows, or null while it loads, plays or scrubs. */
export function usePausedFrameMs({ frameTimes, store }) {
  return useStore(store, ({ frameIndex, isPlaying, isScrubbing, loadedUrl }) =>
    loadedUrl && !isPlaying && !isScrubbing ? frameTimes[frameIndex] : null,
  );
}

export function useFrameAnnotations(controller, annotations) {
  const frameMs = usePausedFrameMs(controller);
  return annotations.filter(({ frame_ms }) => frame_ms === frameMs);
}
