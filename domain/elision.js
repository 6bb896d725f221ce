// "de" elides before a vowel sound: d’Éloïse, d’Hugo and d’Yves, but de Yanis.
const FRENCH_ELISION_PATTERN = /^([aeiouhœæ]|y[^aeiou])/i;

/** The i18next format `possessive`, as in `{{name, possessive}}`. */
export function formatFrenchPossessive(name) {
  return FRENCH_ELISION_PATTERN.test(name.normalize('NFD')) ? `d’${name}` : `de ${name}`;
}
