import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { createFrameController } from '../src/features/analysis/frameController';

export function createFrameTimes(frameRate, frameCount) {
  return Array.from({ length: frameCount }, (_, index) => Math.round((index * 1000) / frameRate));
}

/** Returns the index of the frame that the platform's player shows after its last seek. */
export function getDisplayedIndex(player, frameRate = 30) {
  return Platform.OS === 'android'
    ? Math.ceil(player.currentTime * frameRate)
    : Math.floor(player.currentTime * frameRate);
}

/** Returns a frame `controller` for a 2-second video, with its mock `player` attached. */
export function createLoadedVideo({ frameRate = 30, ...options } = {}) {
  const player = createVideoPlayer('https://tamis.test/serve');
  const controller = createFrameController(createFrameTimes(frameRate, 2 * frameRate), options);
  return { player, controller, detachPlayer: controller.attachPlayer(player, player.source) };
}

/** Reports that `player` has played up to `timeMs`. Requires fake timers. */
export function advancePlayback(player, timeMs) {
  jest.advanceTimersByTime(timeMs);
  player.emit('timeUpdate', { currentTime: timeMs / 1000 });
}
