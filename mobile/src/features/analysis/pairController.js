import { findNearestFrameIndex, getMeanFrameIntervalMs } from './frames';

const MAX_DRIFT_MS = 100;

function getFrameTime({ frameTimes, store }) {
  return frameTimes[store.getState().frameIndex];
}

/**
 * Drives two paused frame controllers as one, with their current frames as the sync frames. The pair has the
 * timeline of its `leader`, the video with the higher frame rate. `unlink` returns both to their sync frames.
 */
export function createPairController(controllers) {
  const [leader, follower] = [...controllers].sort(
    (first, second) => getMeanFrameIntervalMs(first.frameTimes) - getMeanFrameIntervalMs(second.frameTimes),
  );
  const syncIndexes = controllers.map(({ store }) => store.getState().frameIndex);
  const syncFrameMs = getFrameTime(leader);
  const offsetMs = getFrameTime(follower) - syncFrameMs;

  // Players start and buffer independently, so the one that is ahead waits for the other.
  function correctDrift(driftMs) {
    const [advancedController, laggingController] = driftMs > 0 ? [follower, leader] : [leader, follower];
    laggingController.setSuspended(false);
    if (Math.abs(driftMs) > MAX_DRIFT_MS) {
      advancedController.setSuspended(true);
    }
  }

  // Outside its own duration, the follower stays on its first or last frame.
  function alignPlayback() {
    const expectedTimeMs = leader.store.getState().timeMs + offsetMs;
    const { isPlaying, timeMs, frameIndex } = follower.store.getState();
    if (isPlaying) {
      correctDrift(timeMs - expectedTimeMs);
      return;
    }
    leader.setSuspended(false);
    if (expectedTimeMs >= 0 && frameIndex < follower.frameTimes.length - 1) {
      follower.play();
    }
  }

  function alignFollower() {
    if (leader.store.getState().isPlaying) {
      alignPlayback();
    } else {
      follower.pause();
      follower.showFrame(findNearestFrameIndex(follower.frameTimes, getFrameTime(leader) + offsetMs));
    }
  }

  follower.setRate(leader.store.getState().rate);
  const unsubscribeFunctions = controllers.map(({ store }) => store.subscribe(alignFollower));

  return {
    leader,
    syncFrameMs,
    frameTimes: leader.frameTimes,
    store: leader.store,
    showFrame: leader.showFrame,
    play: leader.play,
    pause: leader.pause,
    setRate: (rate) => controllers.forEach((controller) => controller.setRate(rate)),
    setScrubbing: (isScrubbing) =>
      [leader, follower].forEach(({ setScrubbing }) => setScrubbing(isScrubbing)),
    unlink() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      controllers.forEach((controller, index) => controller.showFrame(syncIndexes[index]));
    },
  };
}
