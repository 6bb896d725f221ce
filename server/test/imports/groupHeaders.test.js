import { expect, it } from 'vitest';
import { listFields, readFile } from '../support/imports.js';

const CHILD_AND_PARENT_HEADERS = 'Enfant;;;;Parent 1;\nNom;Prénom;Né le;E-mail;Nom;E-mail';
const LEA_ROW = 'Martin;Léa;12/04/2015;lea@example.org;Claire Martin;claire@example.org';
const PLAYER_FIELDS = ['last_name', 'first_name', 'birth_date'];

it('reads the parent’s address and not the child’s', async () => {
  const fields = await listFields(CHILD_AND_PARENT_HEADERS, LEA_ROW);

  expect(fields).toEqual([...PLAYER_FIELDS, null, 'guardian_1_name', 'guardian_1_email']);
});

it('reads a file that groups only the parents’ columns', async () => {
  const fields = await listFields(
    ';;;Mère;;Père;',
    'Nom;Prénom;Né le;Nom;E-mail;Nom;E-mail',
    'Martin;Léa;12/04/2015',
  );

  expect(fields).toEqual([
    ...PLAYER_FIELDS,
    'guardian_1_name',
    'guardian_1_email',
    'guardian_2_name',
    'guardian_2_email',
  ]);
});

it('does not read a repeated group row as a player', async () => {
  const { rows } = await readFile(
    [CHILD_AND_PARENT_HEADERS, LEA_ROW, CHILD_AND_PARENT_HEADERS, 'Petit;Hugo;03/05/2014'].join('\n'),
  );

  expect(rows).toHaveLength(2);
});

it.each(['Joueurs;;;Saison 2026', 'Contacts;;;'])(
  'reads "%s" above the headers as a title',
  async (title) => {
    const fields = await listFields(
      title,
      'Nom;Prénom;Né le;E-mail',
      'Martin;Léa;12/04/2015;claire@example.org',
    );

    expect(fields).toEqual([...PLAYER_FIELDS, 'guardian_1_email']);
  },
);

it.each(['Martin;Léa;12/04/2015;Mère', 'Martin;Léa;;Mère'])(
  'keeps the row "%s" above repeated headers',
  async (playerRow) => {
    const headers = 'Nom;Prénom;Né le;Lien;E-mail';

    const { rows } = await readFile([headers, playerRow, headers, 'Petit;Hugo;03/05/2014;Père'].join('\n'));

    expect(rows).toHaveLength(2);
  },
);

it('keeps one e-mail column when the title of a class has "Responsable" above it', async () => {
  const headers = 'Nom;Prénom;Né le;E-mail';

  const fields = await listFields(
    headers,
    'Martin;Léa;12/04/2015;claire@example.org',
    'Groupe B;;;Responsable',
    headers,
    'Petit;Hugo;03/05/2014;paul@example.org',
  );

  expect(fields).toEqual([...PLAYER_FIELDS, 'guardian_1_email']);
});
