const START_MARKER_SIZE_BYTES = 2;
const APP2_MARKER = Buffer.from([0xff, 0xe2]);
// The identifier, then the segment's number and the segment count.
const SEGMENT_HEADER = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MAX_SEGMENT_SIZE_BYTES = 0xffff;

/**
 * Returns `jpeg` tagged with `profile`, or unchanged if the profile exceeds one segment. sharp's
 * `withIccProfile` cannot do this, because it also converts the pixels.
 */
export function embedIccProfile(jpeg, profile) {
  const sizeField = Buffer.alloc(2);
  const segmentSizeBytes = sizeField.length + SEGMENT_HEADER.length + profile.length;
  if (segmentSizeBytes > MAX_SEGMENT_SIZE_BYTES) {
    return jpeg;
  }
  sizeField.writeUInt16BE(segmentSizeBytes);
  return Buffer.concat([
    jpeg.subarray(0, START_MARKER_SIZE_BYTES),
    APP2_MARKER,
    sizeField,
    SEGMENT_HEADER,
    profile,
    jpeg.subarray(START_MARKER_SIZE_BYTES),
  ]);
}
