import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';

/**
 * Writes `entries`, an async iterable of `{ name, content }` or `{ name, stream }`, to the stream `output`. It
 * takes one entry at a time, at the pace of `output`, so memory does not depend on the size of the files.
 */
export async function writeZip(entries, output) {
  // Photos and videos are compressed already. They are still deflated, at level 0, and not stored: a
  // streaming reader cannot find the end of a stored entry whose size follows its bytes.
  const archive = new ZipArchive({ zlib: { level: 0 } });
  const outputPromise = pipeline(archive, output);

  for await (const { name, content, stream } of entries) {
    // archiver neither handles the errors of a stream nor closes it.
    stream?.on('error', (error) => archive.destroy(error));
    archive.append(stream ?? content, { name, store: false });
    await Promise.race([once(archive, 'entry'), outputPromise]).finally(() => stream?.destroy());
  }
  await Promise.all([archive.finalize(), outputPromise]);
}
