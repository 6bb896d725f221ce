import { addDays, RANKINGS_BY_SERIES } from '@tamis/domain';
import { getData } from './apiClient.js';

const FIRST_NAMES = [
  'Léa',
  'Hugo',
  'Chloé',
  'Maël',
  'Inès',
  'Noé',
  'Zoé',
  'Raphaël',
  'Anaïs',
  'Tom',
  'Éloïse',
];
const NAME_SYLLABLES = 'ba ber cha dal du fa gar jo la le mar mo ni pe ro sa tier val vin zot'.split(' ');

export const GENERATED_CLASS_SIZE = 10;

/** Sends `content`, text or bytes, as a dry run unless `query` says otherwise. An array is sent as JSON. */
export function postImport(account, content, query) {
  const parameters = Object.entries({ dry_run: true, ...query }).map(([name, value]) => [
    name,
    Array.isArray(value) ? JSON.stringify(value) : value,
  ]);
  return account.client.sendBytes(
    'POST',
    `/imports/players?${new URLSearchParams(parameters)}`,
    Buffer.from(content),
  );
}

export function previewImport(admin, content, query) {
  return getData(postImport(admin, content, query));
}

export function saveImport(admin, content, query) {
  return getData(postImport(admin, content, { ...query, dry_run: false }));
}

function generateLastName(familyIndex) {
  const digits = familyIndex.toString(NAME_SYLLABLES.length).padStart(3, '0');
  return [...digits]
    .reverse()
    .map((digit) => NAME_SYLLABLES[parseInt(digit, NAME_SYLLABLES.length)])
    .join('');
}

function generateRow(index) {
  const lastName = generateLastName(Math.floor(index * 0.75));
  const rankings = RANKINGS_BY_SERIES.fourth;
  return [
    lastName.toUpperCase(),
    FIRST_NAMES[index % FIRST_NAMES.length],
    addDays('2010-01-01', (index * 37) % 3650)
      .split('-')
      .reverse()
      .join('/'),
    `Claire ${lastName.toUpperCase()}`,
    `claire.${lastName}@example.org`,
    index % 3 === 0 ? '' : `thomas.${lastName}@example.org`,
    639980000 + index,
    rankings[index % rankings.length],
    `Groupe ${Math.floor(index / GENERATED_CLASS_SIZE) + 1}`,
  ].join(';');
}

/** Returns the CSV text of a club in which every fourth player is a sibling. Its classes are "Groupe 1" onwards. */
export function generatePlayerFile(playerCount) {
  const header =
    'Nom;Prénom;Date de naissance;Parent 1;E-mail 1;E-mail 2;Téléphone portable;Classement;Groupe';
  return [header, ...Array.from({ length: playerCount }, (_, index) => generateRow(index))].join('\r\n');
}
