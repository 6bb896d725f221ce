import { expect, it } from 'vitest';
import { listFields, readFile, readRows } from '../support/imports.js';

async function listOptionalFields(headers, cells = '') {
  const fields = await listFields(`Nom;Prénom;Né le;${headers}\nMartin;Léa;12/04/2015;${cells}`);
  return fields.slice(3);
}

it.each([
  'NOM;PRENOM;DATE DE NAISSANCE',
  'Nom de l’enfant *;Prénom(s);Né(e) le',
  'Nom de famille;Prénom du joueur;Date de naissance (JJ/MM/AAAA)',
  'last_name;firstName;birth_date',
  'Surname;Name;D.O.B.',
  'Name;Given name;Date of birth',
])('recognises %s', async (headers) => {
  expect(await listFields(`${headers}\nMartin;Léa;12/04/2015`)).toEqual([
    'last_name',
    'first_name',
    'birth_date',
  ]);
});

it.each([
  [
    'E-mail;Téléphone portable;Classement;Groupe',
    ['guardian_1_email', 'emergency_phone', 'ranking', 'class'],
  ],
  ['Email address;Mobile phone;Ranking;Class', ['guardian_1_email', 'emergency_phone', 'ranking', 'class']],
  ['Responsable légal 2;Courriel du responsable légal 2', ['guardian_2_name', 'guardian_2_email']],
  ['Père;E-mail;Mère;E-mail', ['guardian_1_name', 'guardian_1_email', 'guardian_2_name', 'guardian_2_email']],
  ['Personne à prévenir;N° d’urgence (tél.)', ['emergency_name', 'emergency_phone']],
  ['Cours 1;Cours 2', ['class', 'class']],
])('recognises %s', async (headers, expectedFields) => {
  expect(await listOptionalFields(headers)).toEqual(expectedFields);
});

it.each([
  'E-mail entraîneur',
  'E-mail du joueur',
  'Meilleur classement',
  'Groupe sanguin',
  'Tél. médecin',
  'Date de naissance du père',
])('ignores %s', async (header) => {
  expect(await listOptionalFields(header)).toEqual([null]);
});

it.each([
  ['Téléphone domicile;Téléphone portable', 'emergency_phone'],
  ['Portable;Téléphone d’urgence', 'emergency_phone'],
  ['E-mail;E-mail parent', 'guardian_1_email'],
  ['Classement 2025;Classement 2026', 'ranking'],
  ['Classe;Groupe', 'class'],
])('prefers the second of %s', async (headers, field) => {
  expect(await listOptionalFields(headers)).toEqual([null, field]);
});

it('reads the cells under a header that names only a person', async () => {
  expect(await listOptionalFields('Parent;Contact d’urgence', 'claire@example.org;0639981234')).toEqual([
    'guardian_1_email',
    'emergency_phone',
  ]);
});

it.each(['Enfant', 'Nom de l’enfant', 'Nom et prénom de l’élève', 'Child’s name'])(
  'reads the player from "%s" instead of the adult in "Nom" and "Prénom"',
  async (header) => {
    const rows = await readRows(`Nom;Prénom;${header};Né le\nDurand;Claire;MARTIN Léa;12/04/2015`);

    expect(rows).toMatchObject([{ first_name: 'Léa', last_name: 'Martin' }]);
  },
);

it('asks for the last name when the only one is the adult’s', async () => {
  await expect(
    readFile('Nom Prénom;Prénom enfant;Né le\nDURAND Claire;Léa;12/04/2015'),
  ).rejects.toMatchObject({
    code: 'IMPORT_COLUMNS_MISSING',
  });
});

it.each([
  ['Licencié', 'Oui', 'Non'],
  ['N° adhérent', '41', 'A42'],
  ['Adhérent', 'Nouveau', 'Nouveau'],
])('does not take "%s" above %s and %s for the player’s name', async (header, firstCell, secondCell) => {
  const content = `Nom;Prénom;Né le;${header}\nMartin;Léa;12/04/2015;${firstCell}\nRoux;Tom;13/05/2016;${secondCell}`;

  expect(await listFields(content)).toEqual(['last_name', 'first_name', 'birth_date', null]);
});

it('reads the player from "Nom Prénom" beside "N° adhérent"', async () => {
  const rows = await readRows('N° adhérent;Nom Prénom;Né le\n41;MARTIN Léa;12/04/2015');

  expect(rows).toMatchObject([{ first_name: 'Léa', last_name: 'Martin' }]);
});

it.each([
  ['Adresse des parents', '12 rue des Lilas'],
  ['Responsable légal', 'Mère'],
])('does not take "%s" above %s for a guardian’s name', async (header, cell) => {
  expect(await listOptionalFields(header, cell)).toEqual([null]);
});

it('reads "Parent 2" as a name when most of its cells are placeholders', async () => {
  const rows = ['Paul Martin', '-', '-'].map((cell) => `Martin;Léa;12/04/2015;${cell}`);

  expect(await listFields('Nom;Prénom;Né le;Parent 2', ...rows)).toContain('guardian_2_name');
});

it('does not choose between two "Nom" columns', async () => {
  await expect(readFile('Nom;Nom;Prénom;Né le\nDubois;Martin;Léa;12/04/2015')).rejects.toMatchObject({
    code: 'IMPORT_COLUMNS_MISSING',
    message: expect.stringContaining('last_name'),
  });
});

it('describes the columns of a file without a header row', async () => {
  await expect(readFile('Martin;Léa\nRoux;Tom')).rejects.toMatchObject({
    code: 'IMPORT_COLUMNS_MISSING',
    details: {
      columns: [
        { letter: 'A', samples: ['Martin', 'Roux'], field: null },
        { letter: 'B', samples: ['Léa', 'Tom'], field: null },
      ],
    },
  });
});

it('reads the first row of such a file with column_fields', async () => {
  const rows = await readRows('Léa;Martin;12/04/2015', {
    column_fields: ['first_name', 'last_name', 'birth_date'],
  });

  expect(rows).toMatchObject([{ row_number: 1, first_name: 'Léa', last_name: 'Martin' }]);
});

it('names a column of birth years as the cause', async () => {
  expect(await readRows('Nom;Prénom;Année de naissance\nMartin;Léa;2015')).toMatchObject([
    { errors: [{ code: 'DATE_YEAR_ONLY', column_name: 'Année de naissance', value: '2015' }] },
  ]);
});
