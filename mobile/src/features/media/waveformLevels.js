import { MAX_WAVEFORM_LENGTH, MAX_WAVEFORM_LEVEL } from '@tamis/domain';
import { clampNumber } from '../../utils/numbers';

const SILENCE_DB = -50;

/** Converts a recorder's `metering`, in dB below full scale, to a waveform level. */
export function toLevel(meteringDb = SILENCE_DB) {
  const ratio = clampNumber(1 - meteringDb / SILENCE_DB, 0, 1);
  return Math.round(ratio * MAX_WAVEFORM_LEVEL);
}

/** Returns `levelCount` levels, each the mean of its share of `levels`, which must not be empty. */
export function resampleLevels(levels, levelCount) {
  return Array.from({ length: levelCount }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / levelCount);
    const endIndex = Math.floor(((index + 1) * levels.length) / levelCount);
    const samples = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return samples.reduce((sum, level) => sum + level, 0) / samples.length;
  });
}

/** Reduces the `levels` of a recording to the API's waveform, whose loudest part has the full height. */
export function createWaveform(levels) {
  const meanLevels = resampleLevels(levels, MAX_WAVEFORM_LENGTH);
  const peakLevel = Math.max(...meanLevels, 1);
  return meanLevels.map((level) => Math.round((level / peakLevel) * MAX_WAVEFORM_LEVEL));
}
