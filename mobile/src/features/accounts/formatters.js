import { i18n } from '../../i18n';

/** "Family · Léa, Hugo", or the role alone for an account without children. */
export function formatRoleAndChildren({ role, players }) {
  const childNames = players.map((player) => player.first_name).join(', ');
  return [i18n.t(`roles.${role}`), childNames].filter(Boolean).join(' · ');
}

/** Adds a zero-width space before the @ sign, so that a long address wraps there and not inside a word. */
export function formatEmail(email) {
  return email.replace('@', '\u200B@');
}
