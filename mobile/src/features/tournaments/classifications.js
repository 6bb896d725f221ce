import { TOURNAMENT_CATEGORIES, TOURNAMENT_LEVELS } from '@tamis/domain';
import { i18n } from '../../i18n';

// A `kind` is `categories` or `levels`. Their values are free text, which the API compares without case.

export const STANDARD_VALUES = { categories: TOURNAMENT_CATEGORIES, levels: TOURNAMENT_LEVELS };

/** Returns the standard spelling of `value` if it has one, otherwise `value`. */
export function normalizeClassificationValue(kind, value) {
  return (
    STANDARD_VALUES[kind].find((standardValue) => standardValue.toLowerCase() === value.toLowerCase()) ??
    value
  );
}

export function formatClassificationValue(kind, value) {
  const normalizedValue = normalizeClassificationValue(kind, value);
  return STANDARD_VALUES[kind].includes(normalizedValue)
    ? i18n.t(`tournaments:${kind}.${normalizedValue}`)
    : value;
}

/** "U12 · Regional" */
export function formatClassification({ category, level }) {
  return `${formatClassificationValue('categories', category)} · ${formatClassificationValue('levels', level)}`;
}

/** Returns one `{ value, label }` per distinct value: the standard ones in their order, then the others. */
export function createClassificationOptions(kind, values) {
  const distinctValues = [...new Set(values.map((value) => normalizeClassificationValue(kind, value)))];
  const standardValues = STANDARD_VALUES[kind].filter((value) => distinctValues.includes(value));
  const otherValues = distinctValues.filter((value) => !standardValues.includes(value)).sort();
  return [...standardValues, ...otherValues].map((value) => ({
    value,
    label: formatClassificationValue(kind, value),
  }));
}
