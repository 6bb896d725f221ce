import { open } from 'node:fs/promises';
import { createDamagedFileError } from './refusals.js';

const HEADER_SIZE_BYTES = 8;
const LARGE_HEADER_SIZE_BYTES = 16;
const MEDIA_BOX_TYPES = ['moov', 'moof', 'mdat'];

async function readBoxHeader(handle, position) {
  const { buffer } = await handle.read(Buffer.alloc(LARGE_HEADER_SIZE_BYTES), { position });
  const size = buffer.readUInt32BE(0);
  // A size of 1 announces a 64-bit size after the type.
  return {
    type: buffer.toString('latin1', 4, 8),
    size: size === 1 ? Number(buffer.readBigUInt64BE(8)) : size,
  };
}

/** Refuses an MP4 or QuickTime file that ends inside its media, which mediabunny reads as a shorter one. */
export async function assertCompleteMp4({ sourcePath, sourceSizeBytes }) {
  const handle = await open(sourcePath);
  try {
    let position = 0;
    while (position < sourceSizeBytes) {
      const { type, size } = await readBoxHeader(handle, position);
      // Either the box extends to the end of the file, or this is a vendor's trailer and not a box.
      if (size < HEADER_SIZE_BYTES) {
        return;
      }
      position += size;
      if (position > sourceSizeBytes && MEDIA_BOX_TYPES.includes(type)) {
        throw createDamagedFileError(`its ${type} box ends at byte ${position} of ${sourceSizeBytes}`);
      }
    }
  } finally {
    await handle.close();
  }
}
