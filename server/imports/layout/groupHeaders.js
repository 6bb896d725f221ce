import { parseDateParts } from '../cells/dates.js';
import { isHeaderRow, NAME_SUBJECTS, parseHeader } from './headers.js';

// A group header names a person and spans that person's columns: "Parent 1" above "Nom" and "E-mail".

const PERSONAL_SUBJECTS = [...NAME_SUBJECTS, 'email', 'phone'];

function getGroupOwner(text) {
  const header = parseHeader(text);
  return header?.subject === 'unspecified' ? header.owner : null;
}

/** Tells whether `cells`, the row above `headers`, holds group headers rather than a title or a player. */
export function isGroupRow(cells, headers) {
  const owners = cells.map(getGroupOwner);
  const adultIndex = owners.findIndex((owner) => owner && owner !== 'player');
  if (adultIndex === -1 || cells.some(parseDateParts)) {
    return false;
  }
  if (owners.includes('player')) {
    return true;
  }
  // Above the player's ungrouped columns, a group row is empty, or repeats the headers that it is merged with.
  const hasOwnText = cells.slice(0, adultIndex).some((text, index) => text && text !== headers[index]);
  return !hasOwnText && isHeaderRow(headers.slice(0, adultIndex));
}

/** Adds its group to each of `headers` that names no person: "E-mail" becomes "E-mail (Enfant)". */
export function qualifyHeaders(headers, groupCells) {
  return headers.map((text, index) => {
    const header = parseHeader(text);
    const groupText = groupCells.slice(0, index + 1).findLast(Boolean) ?? '';
    const needsOwner = PERSONAL_SUBJECTS.includes(header?.subject) && !header.owner;
    return needsOwner && getGroupOwner(groupText) ? `${text} (${groupText})` : text;
  });
}
