// MP4, QuickTime and HEIC files are trees of boxes. This reads the two facts that their decoders ignore.
import { open } from 'node:fs/promises';
import { createDamagedFileError } from './refusals.js';

const HEADER_SIZE_BYTES = 8;
const LARGE_HEADER_SIZE_BYTES = 16;
// Enough for ten minutes at 60 fps with one fragment per frame.
const MAX_BOX_COUNT = 100_000;
const MEDIA_BOX_TYPES = ['moov', 'moof', 'mdat'];

async function readBytes(handle, position, byteCount) {
  const { buffer } = await handle.read(Buffer.alloc(byteCount), { position });
  return buffer;
}

/** Returns the `{ type, start, end }` of each box in a range. `start` is the position after the header. */
async function listBoxes(handle, range) {
  const boxes = [];
  let position = range.start;
  while (position < range.end) {
    const header = await readBytes(handle, position, LARGE_HEADER_SIZE_BYTES);
    // A size of 1 means that a 64-bit size follows the type.
    const isLarge = header.readUInt32BE(0) === 1;
    const size = isLarge ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    // Either the box extends to the end of the file, or this is padding and not a box.
    if (size < HEADER_SIZE_BYTES) {
      break;
    }
    if (boxes.length === MAX_BOX_COUNT) {
      throw createDamagedFileError(`it has more than ${MAX_BOX_COUNT} boxes`);
    }
    const start = position + (isLarge ? LARGE_HEADER_SIZE_BYTES : HEADER_SIZE_BYTES);
    position += size;
    boxes.push({ type: header.toString('latin1', 4, 8), start, end: position });
  }
  return boxes;
}

async function listChildBoxes(handle, parent, type) {
  const boxes = parent ? await listBoxes(handle, parent) : [];
  return boxes.filter((box) => box.type === type);
}

/** Returns the duration of a track's only edit in the movie's timescale, or Infinity for any other list. */
async function readEditDuration(handle, trak) {
  const [edts] = await listChildBoxes(handle, trak, 'edts');
  const [elst] = await listChildBoxes(handle, edts, 'elst');
  if (!elst) {
    return Infinity;
  }
  // Version, flags, entry count, and the first entry's duration, which has 64 bits in version 1.
  const fields = await readBytes(handle, elst.start, 16);
  const entryCount = fields.readUInt32BE(4);
  const duration = fields[0] === 1 ? Number(fields.readBigUInt64BE(8)) : fields.readUInt32BE(8);
  return entryCount === 1 && duration > 0 ? duration : Infinity;
}

async function readLongestEditDuration(handle, moov) {
  const [mvhd] = await listChildBoxes(handle, moov, 'mvhd');
  if (!mvhd) {
    throw createDamagedFileError('it has no movie header');
  }
  // Version, flags, two dates that have 64 bits in version 1, and the timescale.
  const fields = await readBytes(handle, mvhd.start, 24);
  const timescale = fields.readUInt32BE(fields[0] === 1 ? 20 : 12);
  let maxDuration = 0;
  for (const trak of await listChildBoxes(handle, moov, 'trak')) {
    maxDuration = Math.max(maxDuration, await readEditDuration(handle, trak));
  }
  return maxDuration / timescale;
}

async function readTopLevelBoxes({ sourcePath, sourceSizeBytes }, work) {
  const handle = await open(sourcePath);
  try {
    return await work(await listBoxes(handle, { start: 0, end: sourceSizeBytes }), handle);
  } finally {
    await handle.close();
  }
}

/** Refuses a file that ends inside its media: it would decode as a shorter video, or a partly blank image. */
export function assertCompleteBoxes(source) {
  const { sourceSizeBytes } = source;
  return readTopLevelBoxes(source, (boxes) => {
    // Some vendors append data that is not a box, so other types may seem to overrun.
    const cutBox = boxes.find(({ type, end }) => end > sourceSizeBytes && MEDIA_BOX_TYPES.includes(type));
    if (cutBox) {
      throw createDamagedFileError(`its ${cutBox.type} box ends at byte ${cutBox.end} of ${sourceSizeBytes}`);
    }
  });
}

/** Returns the time in seconds after which the edit lists hide every sample, as in a trimmed clip, or Infinity. */
export function readEditEndTime(source) {
  return readTopLevelBoxes(source, (boxes, handle) => {
    // The edit lists of a fragmented file may cover only its first fragment.
    const isFragmented = boxes.some(({ type }) => type === 'moof');
    const moov = boxes.find(({ type }) => type === 'moov');
    return isFragmented ? Infinity : readLongestEditDuration(handle, moov);
  });
}
