import path from 'node:path';

// Windows refuses these characters in a file name.
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*]/g;

// At up to 4 bytes each, a name then stays within the 255 bytes that file systems allow.
const MAX_BASE_NAME_CHARACTERS = 55;

/** Returns `text` as a file name, without extension, that every system accepts. */
export function toPortableName(text) {
  return [...text.replaceAll(RESERVED_CHARACTER_PATTERN, '_')].slice(0, MAX_BASE_NAME_CHARACTERS).join('');
}

/** "media/2027-01-16_003_Serve.mp4". The record's position in its subject makes the path unique. */
export function createFilePath({ subject, date, recordIndex, fileName }) {
  const { name, ext } = path.parse(fileName);
  const recordNumber = String(recordIndex + 1).padStart(3, '0');
  return `${subject}/${date}_${recordNumber}_${toPortableName(name)}${ext}`;
}
