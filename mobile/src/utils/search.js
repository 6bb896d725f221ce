// Unicode decomposition leaves these letters whole.
const ASCII_LETTERS = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };

function toSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z]/g, (character) => ASCII_LETTERS[character] ?? character);
}

/** Tells whether `text` has every word of `search`, ignoring case and accents: the offline form of `?search=`. */
export function matchesSearch(text, search) {
  const searchText = toSearchText(text);
  return toSearchText(search)
    .split(/[\s-]+/)
    .every((word) => searchText.includes(word));
}
