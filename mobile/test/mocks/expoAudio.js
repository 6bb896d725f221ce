const { EventEmitter } = require('node:events');
const { useEffect, useMemo } = require('react');

const activePlayers = new Set();

/** What every recorder reports. A test changes it, then waits for the app's next sample. */
const recorderStatus = {};

function createPlayer(source) {
  const emitter = new EventEmitter();
  return {
    source,
    isLoaded: true,
    paused: false,
    currentStatus: { isLoaded: true },
    play: jest.fn(),
    seekTo: jest.fn(async () => {}),
    emitStatus: (status) => emitter.emit('playbackStatusUpdate', status),
    addListener(event, listener) {
      emitter.on(event, listener);
      return { remove: () => emitter.off(event, listener) };
    },
  };
}

function useAudioPlayer(source) {
  const player = useMemo(() => createPlayer(source), [source]);
  useEffect(() => {
    activePlayers.add(player);
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}

const recorder = {
  prepareToRecordAsync: jest.fn(async () => {}),
  record: () => Object.assign(recorderStatus, { isRecording: true, durationMillis: 0, metering: -25 }),
  stop: jest.fn(async () => {}),
  getStatus: () => recorderStatus,
};

module.exports = {
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer,
  useAudioRecorder: () => recorder,

  listActivePlayers: () => [...activePlayers],
  recorder,
  recorderStatus,
};
