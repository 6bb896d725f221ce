import { BYTES_PER_MB } from '@tamis/domain';
import { i18n } from '../i18n';

const BYTES_PER_KB = 1024;
const MB_PER_GB = 1024;

/** "240 KB", "3.2 MB", "480 MB" or "2.4 GB" */
export function formatFileSize(sizeBytes) {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  if (sizeKb < 1000) {
    return i18n.t('files:size.kilobytes', { size: sizeKb });
  }
  const sizeMb = sizeBytes / BYTES_PER_MB;
  if (sizeMb >= 1000) {
    return i18n.t('files:size.gigabytes', { size: Number((sizeMb / MB_PER_GB).toFixed(1)) });
  }
  return i18n.t('files:size.megabytes', { size: Number(sizeMb.toFixed(sizeMb < 10 ? 1 : 0)) });
}

/** "0:48" or "10:00" */
export function formatPlaybackTime(timeMs) {
  const totalSeconds = Math.round(timeMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "240 KB", or "0:48 · 32 MB" for a recording. */
export function formatFileDetails({ size_bytes, duration_ms }) {
  const size = formatFileSize(size_bytes);
  return duration_ms ? `${formatPlaybackTime(Math.max(duration_ms, 1000))} · ${size}` : size;
}
