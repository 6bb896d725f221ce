import { readFile } from 'node:fs/promises';

/** The RMS level of `voice-note.m4a` at equal intervals, as a percentage of the highest. */
export const VOICE_NOTE_WAVEFORM = [
  84, 68, 100, 43, 0, 11, 79, 64, 81, 68, 45, 52, 32, 0, 42, 64, 50, 81, 51, 66, 40, 38, 56, 67, 15, 62, 42,
  43, 69, 6, 1, 49, 40, 76, 56, 2, 68, 69, 68, 71, 69, 63, 30, 2, 93, 77, 80, 46, 59, 2, 0, 60, 58, 72, 63,
  52, 66, 2, 25, 67, 74, 76, 1, 0,
];

function readMediaFile(fileName) {
  return readFile(new URL(`media/${fileName}`, import.meta.url));
}

/** Returns the argument of `storeFile` for a file of `media/`. A video comes with its poster. */
export async function readDemoMedia(fileName) {
  const isVideo = fileName.endsWith('.mp4');
  return {
    file_name: fileName,
    content: await readMediaFile(fileName),
    poster: isVideo ? await readMediaFile(fileName.replace('.mp4', '.jpg')) : undefined,
  };
}
