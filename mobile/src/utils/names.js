import { i18n } from '../i18n';

const MAX_SHORT_NAME_LENGTH = 20;

export function formatFullName({ first_name, last_name }) {
  return `${first_name} ${last_name}`;
}

/** Returns `name`, or its first word if it would crowd out the text that follows it. */
export function shortenName(name) {
  return name.length > MAX_SHORT_NAME_LENGTH ? name.split(' ')[0] : name;
}

export function compareFullNames(first, second) {
  return formatFullName(first).localeCompare(formatFullName(second));
}

/** Returns the initials of the first and last words of `name`. */
export function getInitials(name) {
  const words = name.normalize().trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** "Adam, Chloé and Hugo" up to `maxItemCount` names, then "Adam, Chloé and 3 more". */
export function formatNameList(names, maxItemCount = 3) {
  if (names.length <= 1) return names.join('');
  if (names.length <= maxItemCount) {
    return i18n.t('names.list', { names: names.slice(0, -1).join(', '), finalName: names.at(-1) });
  }
  const visibleNames = names.slice(0, Math.max(maxItemCount - 1, 1));
  return i18n.t('names.truncatedList', {
    names: visibleNames.join(', '),
    count: names.length - visibleNames.length,
  });
}
