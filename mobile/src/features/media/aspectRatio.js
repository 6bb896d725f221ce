import { clampNumber } from '../../utils/numbers';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** Returns the shape of a picture in the feed: its own, unless it would fill the screen or be a thin strip. */
export function getFeedAspectRatio({ width, height }) {
  return clampNumber(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}
