import { foldText } from '@tamis/domain';

function toSearchText(text) {
  return foldText(text).replace(/['’]/g, '');
}

/** Tells whether `text` has every word of `search`, ignoring case and accents: the offline form of `?search=`. */
export function matchesSearch(text, search) {
  const searchText = toSearchText(text);
  return toSearchText(search)
    .split(/\.?[\s,;-]+|\.$/)
    .every((word) => searchText.includes(word));
}
