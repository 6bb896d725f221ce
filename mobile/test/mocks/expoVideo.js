const { EventEmitter } = require('node:events');
const { useMemo } = require('react');
const { View } = require('react-native');

/** A test drives the player with `player.emit('statusChange', { status: 'readyToPlay' })`. */
const createVideoPlayer = jest.fn((source) => {
  const emitter = new EventEmitter();
  return {
    source,
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    emit: (event, payload) => emitter.emit(event, payload),
    addListener(event, listener) {
      emitter.on(event, listener);
      return { remove: () => emitter.off(event, listener) };
    },
  };
});

function useVideoPlayer({ uri, useCaching }) {
  return useMemo(() => Object.assign(createVideoPlayer(uri), { useCaching }), [uri, useCaching]);
}

/** The player is `screen.getByTestId('video-view').props.player`. */
function VideoView(videoProps) {
  return <View testID="video-view" {...videoProps} />;
}

module.exports = {
  clearVideoCacheAsync: jest.fn(async () => {}),
  createVideoPlayer,
  useVideoPlayer,
  VideoView,
};
