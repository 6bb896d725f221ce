import { formatQuarter } from '@tamis/domain';
import { i18n } from '../../i18n';

/** "January – March 2027", in the app's language. */
export function formatQuarterName(quarter) {
  return formatQuarter(quarter, i18n.language);
}
