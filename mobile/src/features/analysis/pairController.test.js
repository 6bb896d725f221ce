import { advancePlayback, createLoadedVideo, getDisplayedIndex } from '../../../test/frames';
import { createPairController } from './pairController';

/** Links frame 60 of a 60 fps `leader` with the frame at `followerSyncMs` of a 30 fps `follower`. */
function createPair(followerSyncMs = 1200) {
  const follower = createLoadedVideo({ initialFrameMs: followerSyncMs });
  const leader = createLoadedVideo({ frameRate: 60, initialFrameMs: 1000 });
  return { leader, follower, pair: createPairController([follower.controller, leader.controller]) };
}

it('steps both videos by the frame duration of the faster one', () => {
  const { leader, follower, pair } = createPair();

  const indexPairs = [61, 62, 63, 64].map((frameIndex) => {
    pair.showFrame(frameIndex);
    return `${getDisplayedIndex(leader.player, 60)} ${getDisplayedIndex(follower.player)}`;
  });

  expect(indexPairs).toEqual(['61 36', '62 37', '63 37', '64 38']);
});

it('plays both videos at the same rate', () => {
  const { leader, follower, pair } = createPair();

  pair.setRate(0.25);
  pair.play();

  expect([leader.player.playbackRate, follower.player.playbackRate]).toEqual([0.25, 0.25]);
});

it('removes any drift on a pause', () => {
  const { leader, follower, pair } = createPair();
  pair.play();
  advancePlayback(leader.player, 1300);
  advancePlayback(follower.player, 1570);

  pair.pause();

  expect(getDisplayedIndex(follower.player)).toBe(45);
});

it('suspends the leader while the follower stalls', () => {
  const { leader, pair } = createPair();
  pair.play();

  advancePlayback(leader.player, 1150);

  expect(leader.player.pause).toHaveBeenCalledTimes(1);
});

it('resumes the leader once the follower has caught up', () => {
  const { leader, follower, pair } = createPair();
  pair.play();
  advancePlayback(leader.player, 1150);

  advancePlayback(follower.player, 1360);

  expect(leader.player.play).toHaveBeenCalledTimes(2);
});

it.each([
  [590, 0],
  [610, 1],
])('at %i ms, calls play() %i times on a follower that begins 600 ms later', (timeMs, expectedCount) => {
  const { leader, follower, pair } = createPair(400);
  pair.showFrame(0);
  pair.play();

  advancePlayback(leader.player, timeMs);

  expect(follower.player.play).toHaveBeenCalledTimes(expectedCount);
});

it('keeps a follower that has ended on its last frame', () => {
  const { leader, follower, pair } = createPair(1900);
  pair.play();

  follower.player.emit('playToEnd');
  advancePlayback(leader.player, 1500);

  expect(getDisplayedIndex(follower.player)).toBe(59);
  expect(leader.player.pause).not.toHaveBeenCalled();
});

it('returns to the sync frames when it is unlinked', () => {
  const { leader, follower, pair } = createPair();
  pair.showFrame(100);

  pair.unlink();

  expect([getDisplayedIndex(leader.player, 60), getDisplayedIndex(follower.player)]).toEqual([60, 36]);
});
