import { formatRanking } from '@tamis/domain';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';

const BIRTH_DATE_CODES = ['BIRTH_DATE_CONFLICT', 'SAME_NAME'];

/** "Row 12", or "Row 12 (Samedi)" when several sheets are imported. */
export function formatRowPosition({ sheet_name, row_number }) {
  const position = i18n.t('imports:row.position', { rowNumber: row_number });
  return sheet_name ? `${position} (${sheet_name})` : position;
}

/** Explains an error or a warning of a row. */
export function formatIssue({ code, value, other_value }) {
  const otherValue = BIRTH_DATE_CODES.includes(code) ? formatDate(other_value) : other_value;
  return i18n.t(`importIssues:${code}`, { replace: { value, otherValue } });
}

/** "Ranking: 30/2 → 30/1" */
export function formatChange({ field, value, previous_value }) {
  const values = [previous_value, value]
    .filter(Boolean)
    .map((text) =>
      field === 'ranking' ? formatRanking(text, i18n.language) : text.replaceAll(' ', '\u00A0'),
    );
  return i18n.t('imports:row.change', {
    field: i18n.t(`imports:fields.${field}`),
    values: values.join(' → '),
  });
}

export function formatColumnName({ name, letter }) {
  if (!letter) return i18n.t('imports:columns.sheetName');
  return name || i18n.t('imports:columns.unnamed', { letter });
}

/** Joins the texts of `countsByKey`, whose keys are translation keys, leaving out every count of zero. */
export function formatCounts(countsByKey, separator = ' · ') {
  return Object.entries(countsByKey)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => i18n.t(`imports:${key}`, { count }))
    .join(separator);
}
