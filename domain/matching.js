// Unicode decomposition leaves these letters whole.
const ASCII_LETTERS = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };

/** Returns `text` in lower case and without accents. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[æđıłøœß]/g, (letter) => ASCII_LETTERS[letter]);
}

/** Equal for spellings that differ only by case, accents, spaces, hyphens, full stops and apostrophes. */
export function toMatchKey(text) {
  return foldText(text).replace(/[\s'‘’`´.‐‑–—-]/g, '');
}

/** Also equal when the first and last names are swapped. */
export function toNameKey({ first_name, last_name }) {
  return [first_name, last_name].map(toMatchKey).sort().join(' ');
}

/** Two records with an equal key describe the same player. */
export function toPlayerKey(player) {
  return `${toNameKey(player)} ${player.birth_date}`;
}
