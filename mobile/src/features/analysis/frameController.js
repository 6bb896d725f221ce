import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { clampNumber } from '../../utils/numbers';
import { findFrameIndex, getSeekTimeS } from './frames';

const TIME_UPDATE_INTERVAL_S = 0.016;
const STALE_TIME_TOLERANCE_MS = 250;

/**
 * Drives an expo-video player by frame index, and keeps its position when the player is replaced. A paused
 * player always shows `frameIndex`, because every pause ends with a seek. `loadedUrl` is null without a player.
 */
export function createFrameController(frameTimes, { initialFrameMs = 0, isMuted = false } = {}) {
  const lastIndex = frameTimes.length - 1;
  const store = createStore(() => ({
    frameIndex: findFrameIndex(frameTimes, initialFrameMs),
    timeMs: initialFrameMs,
    isPlaying: false,
    isScrubbing: false,
    rate: 1,
    loadedUrl: null,
  }));
  let videoPlayer = null;
  let playback = null;

  function seekToFrame(frameIndex) {
    if (videoPlayer) {
      videoPlayer.currentTime = getSeekTimeS(frameTimes[frameIndex], Platform.OS);
    }
  }

  function stopPlayback() {
    if (playback) {
      playback = null;
      videoPlayer.pause();
      // Android emits time updates while paused too.
      videoPlayer.timeUpdateEventInterval = 0;
    }
  }

  function showFrame(index) {
    const frameIndex = clampNumber(index, 0, lastIndex);
    if (playback || frameIndex !== store.getState().frameIndex) {
      stopPlayback();
      seekToFrame(frameIndex);
      store.setState({ frameIndex, timeMs: frameTimes[frameIndex], isPlaying: false });
    }
  }

  function showFrameAt(timeMs) {
    showFrame(findFrameIndex(frameTimes, timeMs));
  }

  function pause() {
    showFrame(store.getState().frameIndex);
  }

  /** While scrubbing, the player finishes its running seek and then runs only the latest one. */
  function setScrubbing(isScrubbing) {
    pause();
    if (videoPlayer) {
      videoPlayer.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    }
    if (!isScrubbing) {
      // In scrubbing mode, iOS skips a seek to the time at which the previous scrub ended.
      seekToFrame(store.getState().frameIndex);
    }
    store.setState({ isScrubbing });
  }

  // On iOS, setting playbackRate starts playback, so it is never set while paused.
  function resumePlayback() {
    const { rate } = store.getState();
    videoPlayer.muted = isMuted || rate !== 1;
    videoPlayer.playbackRate = rate;
    videoPlayer.play();
  }

  /** Plays up to the next of the ascending `stopTimes`, or to the end. From the last frame, it starts again. */
  function play(stopTimes = []) {
    if (!videoPlayer) {
      return;
    }
    const isRestart = store.getState().frameIndex === lastIndex;
    if (isRestart) {
      showFrame(0);
    }
    const startTimeMs = frameTimes[store.getState().frameIndex];
    const stopTimeMs = stopTimes.find((timeMs) => isRestart || timeMs > startTimeMs) ?? Infinity;
    playback = {
      startTimeMs,
      startTimestamp: Date.now(),
      stopIndex: findFrameIndex(frameTimes, stopTimeMs),
      isSuspended: false,
    };
    videoPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
    resumePlayback();
    store.setState({ isPlaying: true });
  }

  /** Halts or resumes a running playback without a seek. */
  function setSuspended(isSuspended) {
    if (!playback || playback.isSuspended === isSuspended) {
      return;
    }
    playback.isSuspended = isSuspended;
    if (isSuspended) {
      videoPlayer.pause();
    } else {
      resumePlayback();
    }
  }

  function setRate(rate) {
    store.setState({ rate });
    if (playback && !playback.isSuspended) {
      resumePlayback();
    }
  }

  // Until a seek completes, a player can report its former time, which playback cannot have reached yet.
  function isStaleTime(timeMs) {
    return timeMs - playback.startTimeMs > Date.now() - playback.startTimestamp + STALE_TIME_TOLERANCE_MS;
  }

  function handleTimeUpdate({ currentTime }) {
    const timeMs = currentTime * 1000;
    if (!playback || isStaleTime(timeMs)) {
      return;
    }
    // Android starts just before the frame that it shows.
    const frameIndex = Math.max(findFrameIndex(frameTimes, timeMs), store.getState().frameIndex);
    // Stopping ahead of time could pause on the seek time itself, and ExoPlayer ignores a seek to its position.
    if (frameIndex >= playback.stopIndex) {
      showFrame(playback.stopIndex);
    } else {
      store.setState({ frameIndex, timeMs });
    }
  }

  /** Takes over `player`, which has loaded `url`. Returns a function to call before the player is released. */
  function attachPlayer(player, url) {
    const subscriptions = [
      player.addListener('timeUpdate', handleTimeUpdate),
      player.addListener('playToEnd', () => playback && showFrame(playback.stopIndex)),
    ];
    videoPlayer = player;
    seekToFrame(store.getState().frameIndex);
    store.setState({ loadedUrl: url });

    return function detachPlayer() {
      subscriptions.forEach((subscription) => subscription.remove());
      stopPlayback();
      videoPlayer = null;
      store.setState({ isPlaying: false, loadedUrl: null });
    };
  }

  return {
    frameTimes,
    store,
    attachPlayer,
    showFrame,
    showFrameAt,
    pause,
    play,
    setRate,
    setScrubbing,
    setSuspended,
  };
}
