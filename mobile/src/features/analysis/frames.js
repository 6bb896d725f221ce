import { clampNumber } from '../../utils/numbers';

// `frameTimes` are a video's presentation times, ascending and rounded to whole milliseconds: a frame really
// starts up to 0.5 ms before or after its time.

// Above one half, so that rounding cannot decide for a time that is midway between two frames.
const NEXT_FRAME_THRESHOLD = 0.6;

/**
 * Returns the `currentTime`, in seconds, at which a paused player shows the frame of `frameTimeMs`. It is
 * exact if frames are at least 2 ms apart.
 */
export function getSeekTimeS(frameTimeMs, platform) {
  // ExoPlayer truncates the time to milliseconds, here to frameTimeMs - 1, and shows the first frame at or
  // after it. AVPlayer shows the frame whose interval contains the time.
  const offsetMs = platform === 'android' ? -0.5 : 1;
  return Math.max(frameTimeMs + offsetMs, 0) / 1000;
}

/** Returns the index of the last frame that starts at or before `timeMs`, or 0 if there is none. */
export function findFrameIndex(frameTimes, timeMs) {
  let lowIndex = 0;
  let highIndex = frameTimes.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (frameTimes[middleIndex] <= timeMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

export function findNearestFrameIndex(frameTimes, timeMs) {
  const index = findFrameIndex(frameTimes, timeMs);
  if (index === frameTimes.length - 1) {
    return index;
  }
  const intervalRatio = (timeMs - frameTimes[index]) / (frameTimes[index + 1] - frameTimes[index]);
  return intervalRatio > NEXT_FRAME_THRESHOLD ? index + 1 : index;
}

export function getMeanFrameIntervalMs(frameTimes) {
  return frameTimes.length > 1 ? (frameTimes.at(-1) - frameTimes[0]) / (frameTimes.length - 1) : Infinity;
}

/** Returns the position of `timeMs` on the timeline: 0 at the start of the video, 1 at its last frame. */
export function getTimelineRatio(frameTimes, timeMs) {
  return clampNumber(timeMs / Math.max(frameTimes.at(-1), 1), 0, 1);
}

/** Returns the index of the frame at `ratio`, or of the nearest of `markerTimes` within `snapRatio` of it. */
export function findTimelineFrameIndex(frameTimes, ratio, { markerTimes = [], snapRatio = 0 } = {}) {
  const getMarkerDistance = (timeMs) => Math.abs(getTimelineRatio(frameTimes, timeMs) - ratio);
  const [markerTime] = markerTimes
    .filter((timeMs) => getMarkerDistance(timeMs) <= snapRatio)
    .sort((first, second) => getMarkerDistance(first) - getMarkerDistance(second));
  return findNearestFrameIndex(frameTimes, markerTime ?? ratio * frameTimes.at(-1));
}
