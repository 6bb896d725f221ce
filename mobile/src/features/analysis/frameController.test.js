import { createVideoPlayer } from 'expo-video';
import { advancePlayback, createLoadedVideo, getDisplayedIndex } from '../../../test/frames';

it('seeks to its initial frame once the player has loaded', () => {
  const { player } = createLoadedVideo({ initialFrameMs: 1167 });

  expect(getDisplayedIndex(player)).toBe(35);
});

it('restores its frame in a replacement player', () => {
  const { controller, detachPlayer } = createLoadedVideo();
  const newPlayer = createVideoPlayer('https://tamis.test/renewed');
  controller.showFrame(37);

  detachPlayer();
  controller.attachPlayer(newPlayer, newPlayer.source);

  expect(getDisplayedIndex(newPlayer)).toBe(37);
});

it('does not use a detached player', () => {
  const { player, controller, detachPlayer } = createLoadedVideo();

  detachPlayer();
  controller.showFrame(20);
  controller.play();

  expect(getDisplayedIndex(player)).toBe(0);
  expect(player.play).not.toHaveBeenCalled();
});

it('repeats the last seek when scrubbing ends', () => {
  const { player, controller } = createLoadedVideo();
  controller.setScrubbing(true);
  controller.showFrame(20);
  player.currentTime = 0;

  controller.setScrubbing(false);

  expect(getDisplayedIndex(player)).toBe(20);
});

it('leaves playbackRate unset while paused', () => {
  const { player, controller } = createLoadedVideo();

  controller.setRate(0.125);

  expect(player.playbackRate).toBeUndefined();
});

describe('playback', () => {
  it('seeks to the current frame on a pause', () => {
    const { player, controller } = createLoadedVideo();
    controller.play();
    advancePlayback(player, 1215);

    controller.pause();

    expect(getDisplayedIndex(player)).toBe(36);
  });

  it('returns to the first stop time that it has passed', () => {
    const { player, controller } = createLoadedVideo();
    controller.play([1200, 1233]);

    advancePlayback(player, 1290);

    expect(player.pause).toHaveBeenCalledTimes(1);
    expect(getDisplayedIndex(player)).toBe(36);
  });

  it('continues from one stop time to the next', () => {
    const { player, controller } = createLoadedVideo({ initialFrameMs: 1200 });
    controller.play([1200, 1233]);

    advancePlayback(player, 1290);

    expect(getDisplayedIndex(player)).toBe(37);
  });

  it('shows a stop time that the end of the video overtakes', () => {
    const { player, controller } = createLoadedVideo();
    controller.play([1933]);

    player.emit('playToEnd');

    expect(getDisplayedIndex(player)).toBe(58);
  });

  it('starts again from the last frame, ignoring a time from before the seek', () => {
    const { player, controller } = createLoadedVideo({ initialFrameMs: 1967 });
    controller.play([1200]);

    player.emit('timeUpdate', { currentTime: 1.968 });

    expect(controller.store.getState()).toMatchObject({ frameIndex: 0, isPlaying: true });
  });

  it('never moves backwards', () => {
    const { player, controller } = createLoadedVideo({ initialFrameMs: 1200 });
    controller.play();

    advancePlayback(player, 1199);

    expect(controller.store.getState().frameIndex).toBe(36);
  });

  it('ignores a time update after a pause', () => {
    const { player, controller } = createLoadedVideo();
    controller.play();
    controller.pause();

    advancePlayback(player, 100);

    expect(controller.store.getState().frameIndex).toBe(0);
  });
});
