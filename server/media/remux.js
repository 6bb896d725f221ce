import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Conversion, Mp4OutputFormat, Output, StreamTarget } from 'mediabunny';
import { createUnsupportedFileError } from './refusals.js';

const WRITE_BUFFER_SIZE_BYTES = 1024 * 1024;

// mediabunny's FilePathTarget ignores the short write that a full disk causes, and leaves a damaged file.
async function createFileTarget(filePath) {
  await writeFile(filePath, '');
  const stream = new WritableStream({
    write: ({ data, position }) =>
      pipeline([data], createWriteStream(filePath, { flags: 'r+', start: position })),
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BUFFER_SIZE_BYTES });
}

// mediabunny's own estimate extrapolates from the first packets, and is too low if the frame rate rises.
async function getTrackOptions(track) {
  const { packetCount } = await track.computePacketStats();
  return { maximumPacketCount: packetCount };
}

/**
 * Copies the primary video and audio tracks of `input`, between the times of `trim` in seconds, to a
 * fast-start MP4 file. Tags and data tracks, which hold the location, are left out.
 */
export async function writeMp4(input, outputPath, trim) {
  const conversion = await Conversion.init({
    input,
    output: new Output({
      // 'reserve' leaves room for the index at the start, where 'in-memory' would hold the whole video.
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: await createFileTarget(outputPath),
    }),
    tracks: 'primary',
    video: getTrackOptions,
    audio: getTrackOptions,
    copy: { mode: 'forced' },
    trim,
    tags: {},
  });
  const [discardedTrack] = conversion.discardedTracks;
  if (discardedTrack) {
    const { track, reason } = discardedTrack;
    throw createUnsupportedFileError(`its ${track.type} track cannot be copied (${reason})`);
  }
  await conversion.execute();
}
