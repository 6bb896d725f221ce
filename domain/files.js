export const BYTES_PER_MB = 1024 * 1024;

export const FILE_KINDS = ['image', 'video', 'audio', 'pdf'];

export const MAX_FILE_SIZE_MB = { image: 15, video: 500, audio: 20, pdf: 20 };
export const MAX_FILE_DURATION_S = { video: 600, audio: 180 };
export const MAX_IMAGE_PIXEL_COUNT = 70_000_000;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_CHUNK_SIZE_BYTES = 8 * BYTES_PER_MB;

/** Returns the kind of a file whose media type is `mime`, or null if it has none of `FILE_KINDS`. */
export function getFileKind(mime) {
  const [type, subtype] = mime.toLowerCase().split(/[/;]/);
  if (type === 'application' && subtype === 'pdf') {
    return 'pdf';
  }
  return ['image', 'video', 'audio'].includes(type) ? type : null;
}

/**
 * Returns the `{ code, message, details }` of the limit that a file exceeds, or null. A size or a
 * duration that is not known yet may be left out.
 */
export function findFileLimitError({ kind, size_bytes, duration_ms }) {
  const maxSizeMb = MAX_FILE_SIZE_MB[kind];
  if (size_bytes > maxSizeMb * BYTES_PER_MB) {
    return {
      code: 'FILE_TOO_LARGE',
      message: `The file has ${size_bytes} bytes; the limit for kind ${kind} is ${maxSizeMb} MB`,
      details: { kind, max_size_mb: maxSizeMb },
    };
  }
  // Rounded, because a recorder that stops at the limit overshoots it by a few frames.
  const durationS = Math.round(duration_ms / 1000);
  const maxDurationS = MAX_FILE_DURATION_S[kind];
  if (durationS > maxDurationS) {
    return {
      code: 'FILE_TOO_LONG',
      message: `The file lasts ${durationS} s; the limit for kind ${kind} is ${maxDurationS} s`,
      details: { kind, max_duration_minutes: maxDurationS / 60 },
    };
  }
  return null;
}
