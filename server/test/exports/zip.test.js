import { PassThrough, Readable, Writable } from 'node:stream';
import { BYTES_PER_MB } from '@tamis/domain';
import { describe, expect, it } from 'vitest';
import { createFilePath } from '../../exports/paths.js';
import { writeZip } from '../../exports/writeZip.js';

const CHUNK = Buffer.alloc(64 * 1024);

/** Writes an endless file to an output that fails after 20 MB. Returns its `stream` and the bytes read. */
async function writeUntilFailure() {
  let readByteCount = 0;
  let writtenByteCount = 0;
  const stream = new Readable({
    read() {
      readByteCount += CHUNK.length;
      this.push(CHUNK);
    },
  });
  const output = new Writable({
    write(chunk, _encoding, callback) {
      writtenByteCount += chunk.length;
      setImmediate(callback, writtenByteCount > 20 * BYTES_PER_MB ? new Error('Connection lost') : null);
    },
  });
  await expect(writeZip([{ name: 'match.mp4', stream }], output)).rejects.toThrow('Connection lost');
  return { stream, readByteCount };
}

describe('writeZip', () => {
  it('reads a file only a few megabytes ahead of its output', async () => {
    const { readByteCount } = await writeUntilFailure();

    expect(readByteCount).toBeLessThan(30 * BYTES_PER_MB);
  });

  it('closes the current file when its output fails', async () => {
    const { stream } = await writeUntilFailure();

    expect(stream.destroyed).toBe(true);
  });

  it('fails instead of completing the archive when a file cannot be read', async () => {
    const stream = new Readable({ read: () => stream.destroy(new Error('Disk failure')) });

    await expect(writeZip([{ name: 'match.mp4', stream }], new PassThrough())).rejects.toThrow(
      'Disk failure',
    );
  });
});

describe('createFilePath', () => {
  it.each([
    ['Service de Léa.mp4', 'media/2027-01-16_003_Service de Léa.mp4'],
    ['Bilan 12.03: "bien"?.pdf', 'media/2027-01-16_003_Bilan 12.03_ _bien__.pdf'],
    [`${'🎾'.repeat(100)}.jpg`, `media/2027-01-16_003_${'🎾'.repeat(55)}.jpg`],
  ])('gives %s a path that every system accepts', (fileName, expectedPath) => {
    expect(createFilePath({ subject: 'media', date: '2027-01-16', recordIndex: 2, fileName })).toBe(
      expectedPath,
    );
  });
});
