import { EncodedPacketSink, FilePathSource, Input, MP4, QTFF, WEBM } from 'mediabunny';
import { removeDuplicates } from '../utils/collections.js';
import { assertCompleteBoxes, readEditEndTime } from './mp4Boxes.js';
import { assertWithinFileLimits, createDamagedFileError, createUnsupportedFileError } from './refusals.js';
import { writeMp4 } from './remux.js';

// The server cannot transcode, so it refuses the codecs that iPhones do not play, such as VP9.
const MP4_CODECS = ['avc', 'hevc', 'aac', 'opus'];
const WEBM_CODECS = ['opus'];

async function readRecording(filePath, work) {
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF, WEBM] });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}

/** Returns the track that decides the kind: the container's type does not tell audio from video. */
async function getMainTrack(input) {
  const track = (await input.getPrimaryVideoTrack()) ?? (await input.getPrimaryAudioTrack());
  if (!track || (await track.computeDuration()) <= 0) {
    throw createDamagedFileError('it has no video or audio samples');
  }
  return track;
}

async function getDurationMs(input) {
  return Math.round((await input.computeDuration()) * 1000);
}

/**
 * Returns the presentation times of the frames that a player shows, in seconds. Packets come in decode
 * order, and the frames that an edit list hides have negative times.
 */
async function listFrameTimes(videoTrack) {
  const frameTimes = [];
  const packets = new EncodedPacketSink(videoTrack).packets(undefined, undefined, { metadataOnly: true });
  for await (const { timestamp } of packets) {
    if (timestamp >= 0) {
      frameTimes.push(timestamp);
    }
  }
  return frameTimes.sort((first, second) => first - second);
}

// Players disagree on the frame times of a video whose edit list starts between two frames.
async function getStartTime(track) {
  const hasHiddenFrames = track.isVideoTrack() && (await track.getFirstTimestamp()) < 0;
  return hasHiddenFrames ? (await listFrameTimes(track))[0] : undefined;
}

async function describeRecording(input) {
  const track = await getMainTrack(input);
  const duration_ms = await getDurationMs(input);
  if (track.isAudioTrack()) {
    return { kind: 'audio', mime: 'audio/mp4', duration_ms };
  }
  const frameTimes = await listFrameTimes(track);
  return {
    kind: 'video',
    mime: 'video/mp4',
    duration_ms,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    frame_times_ms: removeDuplicates(frameTimes.map((time) => Math.round(time * 1000))),
  };
}

async function remuxRecording(
  { sourcePath, sourceSizeBytes, contentPath },
  acceptedCodecs,
  endTimeS = Infinity,
) {
  await readRecording(sourcePath, async (input) => {
    const track = await getMainTrack(input);
    if (!acceptedCodecs.includes(await track.getCodec())) {
      throw createUnsupportedFileError(`its ${track.type} codec is ${await track.getInternalCodecId()}`);
    }
    const duration_ms = Math.min(await getDurationMs(input), endTimeS * 1000);
    assertWithinFileLimits({ kind: track.type, size_bytes: sourceSizeBytes, duration_ms });
    await writeMp4(input, contentPath, { start: await getStartTime(track), end: endTimeS });
  });
  // Describes the remuxed file rather than the source, because it is the one that clients download.
  return readRecording(contentPath, describeRecording);
}

export async function remuxMp4(conversion) {
  await assertCompleteBoxes(conversion);
  return remuxRecording(conversion, MP4_CODECS, await readEditEndTime(conversion));
}

export function remuxWebm(conversion) {
  return remuxRecording(conversion, WEBM_CODECS);
}
