import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

function getPausedFrameMs(frameTimes, { frameIndex, isPlaying, loadedUrl }) {
  return loadedUrl && !isPlaying ? frameTimes[frameIndex] : null;
}

/** Returns the time of the frame that a controller shows, or null while it plays or loads. */
export function usePausedFrameMs({ frameTimes, store }) {
  return useStore(store, (state) => getPausedFrameMs(frameTimes, state));
}

/** Returns the `annotations` of the paused frame. Scrubbing over other frames does not render the caller. */
export function useFrameAnnotations({ frameTimes, store }, annotations) {
  return useStore(
    store,
    useShallow((state) =>
      annotations.filter(({ frame_ms }) => frame_ms === getPausedFrameMs(frameTimes, state)),
    ),
  );
}
