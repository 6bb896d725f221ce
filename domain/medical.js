import { countDaysBetween } from './calendar.js';

/** A `certificate` is a doctor's certificate or a parental health attestation. */
export const MEDICAL_DOCUMENT_KINDS = ['certificate', 'other'];

export const MEDICAL_FILE_KINDS = ['image', 'pdf'];

/** Who uploads a medical document; see `getRecordPermissions`. */
export const MEDICAL_WRITE_RULE = { writers: ['guardian', 'specialist'] };

export const MAX_MEDICAL_READER_COUNT = 50;

/** A document is `expiring`, and its family is reminded, this many days before its last valid day. */
export const MEDICAL_EXPIRY_NOTICE_DAYS = 30;

/** Returns `valid`, `expiring` or `expired`, or null without `validUntil`, which is the last valid day. */
export function getValidityStatus(validUntil, todayDate) {
  if (!validUntil) {
    return null;
  }
  const remainingDayCount = countDaysBetween(todayDate, validUntil);
  if (remainingDayCount < 0) {
    return 'expired';
  }
  return remainingDayCount <= MEDICAL_EXPIRY_NOTICE_DAYS ? 'expiring' : 'valid';
}
