import { foldText } from '@tamis/domain';

// What people type in an optional cell instead of leaving it empty.
const PLACEHOLDER_PATTERN = /^([-–—/?._ ]+|#?n\/a|n\.?[dr]\.?|aucune?|neant|none|null|inconnue?|unknown)$/;

export function isPlaceholder(text, field) {
  // "NC" (non communiqué) and the 0 of an empty formula are rankings too.
  return PLACEHOLDER_PATTERN.test(foldText(text)) || (field !== 'ranking' && /^(nc|0)$/i.test(text));
}
