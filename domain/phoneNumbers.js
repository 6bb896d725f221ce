/** 6 to 17 digits, with an optional leading plus sign and the usual separators. */
export const PHONE_NUMBER_PATTERN = /^\(?\+?(?:[\s.()/-]{0,3}\d){6,17}\)?$/;

const INVISIBLE_MARK_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DASH_PATTERN = /[\u2010-\u2015]/g;

/** A number copied from a contacts app can have direction marks around it, and non-breaking hyphens. */
export function normalizePhoneNumber(text) {
  return text.replace(INVISIBLE_MARK_PATTERN, '').replace(DASH_PATTERN, '-').trim();
}
