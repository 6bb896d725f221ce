import { i18n } from '../../i18n';

const MS_PER_MINUTE = 60_000;

/** "1.200 s", or "9:59.983" from one minute on. */
export function formatFrameTime(timeMs) {
  const minutes = Math.floor(timeMs / MS_PER_MINUTE);
  const seconds = String(Math.floor((timeMs % MS_PER_MINUTE) / 1000));
  const milliseconds = String(timeMs % 1000).padStart(3, '0');
  if (minutes === 0) {
    return i18n.t('analysis:time.seconds', { seconds, milliseconds });
  }
  return i18n.t('analysis:time.minutes', { minutes, seconds: seconds.padStart(2, '0'), milliseconds });
}

/** "Frame 72 · 1.200 s" */
export function formatFramePosition(frameTimes, frameIndex) {
  return i18n.t('analysis:position', { frameIndex, time: formatFrameTime(frameTimes[frameIndex]) });
}
