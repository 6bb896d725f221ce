const EXTENSIONS = {
  'application/pdf': 'pdf',
  'audio/mp4': 'm4a',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'video/mp4': 'mp4',
};

// Only these count as an extension, so that "Bilan 12.03" keeps its end.
const EXTENSION_PATTERN = /\.(3gp|a?png|avif|gif|hei[cf]|jpe?g|m4[av]|mov|mp4|pdf|web[mp])$/i;
const UNSAFE_CHARACTER_PATTERN = /[/\\\p{Cc}\p{Bidi_Control}]/gu;

/** Returns `fileName` with the extension of `mime`, and without path separators or direction overrides. */
export function toStoredFileName(fileName, mime) {
  const baseName = fileName.replace(EXTENSION_PATTERN, '').replaceAll(UNSAFE_CHARACTER_PATTERN, '_');
  return `${baseName}.${EXTENSIONS[mime]}`;
}
