import { addDays } from '@tamis/domain';
import { runQuery } from '@tamis/server/database/query.js';
import { storeFile } from '@tamis/server/services/files.service.js';
import { createDocument } from '@tamis/server/services/medical.service.js';
import { switchAccount } from './context.js';
import { getDemoInstant } from './dates.js';
import { renderMedicalPaper } from './medicalPapers.js';

// Days are counted from today. An opening is [account key, day offset, time].
const DOCUMENTS = [
  {
    playerKey: 'lea',
    uploaderKey: 'family',
    readerKeys: ['osteopath'],
    kind: 'certificate',
    uploadDayOffset: -124,
    expiryDayOffset: 240,
    openings: [
      ['family', -124, '20:42'],
      ['osteopath', -118, '09:14'],
      ['osteopath', -47, '17:31'],
      ['osteopath', -9, '14:05'],
    ],
    fileName: 'Certificat Léa.pdf',
    paper: {
      author: 'Dr Mathilde Vasseur',
      profession: 'Médecine générale et médecine du sport',
      title: 'Certificat médical',
      paragraphs: [
        'Je certifie avoir examiné ce jour Léa Martin et n’avoir constaté aucune contre-indication à la pratique du tennis, y compris en compétition.',
        'Certificat établi à la demande des parents et remis en main propre.',
      ],
    },
  },
  {
    playerKey: 'lea',
    uploaderKey: 'osteopath',
    readerKeys: ['family', 'martin', 'specialist'],
    kind: 'other',
    uploadDayOffset: -9,
    openings: [
      ['family', -9, '21:10'],
      ['specialist', -8, '08:47'],
    ],
    fileName: 'Compte rendu de consultation.pdf',
    paper: {
      author: 'Vincent Aubert',
      profession: 'Ostéopathe',
      title: 'Compte rendu de consultation',
      paragraphs: [
        'Léa présente une légère raideur de l’épaule droite, sans douleur au repos.',
        'Je conseille de limiter les services pendant deux semaines et d’ajouter cinq minutes de mobilité à chaque échauffement.',
      ],
    },
  },
  {
    playerKey: 'hugo',
    uploaderKey: 'family',
    readerKeys: ['martin', 'coach', 'admin'],
    kind: 'certificate',
    uploadDayOffset: -346,
    expiryDayOffset: 18,
    openings: [],
    fileName: 'Attestation Hugo.pdf',
    paper: {
      author: 'Claire Martin',
      profession: 'Représentante légale',
      title: 'Attestation parentale',
      paragraphs: [
        'J’atteste que mon fils Hugo Martin a rempli avec moi le questionnaire de santé du sportif mineur et répondu non à toutes les questions.',
      ],
    },
  },
];

// Léa and Hugo are in DOCUMENTS. Noé and Zoé have no document, to show the empty state.
const SKIPPED_PLAYER_KEYS = ['lea', 'hugo', 'noe', 'zoe'];

function buildAttestation([playerKey, { first_name, guardians }], accounts) {
  const uploadDayOffset = playerKey === 'tom' ? -372 : -120;
  return {
    playerKey,
    uploaderKey: Object.keys(accounts).find((key) => accounts[key] === guardians[0]),
    readerKeys: [],
    kind: 'certificate',
    uploadDayOffset,
    expiryDayOffset: uploadDayOffset + 365,
    openings: [],
    fileName: `Attestation ${first_name}.pdf`,
    paper: {
      author: guardians[0].display_name,
      profession: 'Titulaire de l’autorité parentale',
      title: 'Attestation parentale',
      paragraphs: [
        `J’atteste avoir rempli avec ${first_name} le questionnaire de santé du sportif mineur et répondu non à toutes les questions.`,
      ],
    },
  };
}

// A guardian who has not activated their account has uploaded nothing.
function listAttestations({ accounts, players }) {
  return Object.entries(players)
    .filter(([key, { guardians }]) => !SKIPPED_PLAYER_KEYS.includes(key) && guardians[0].status === 'active')
    .map((entry) => buildAttestation(entry, accounts));
}

async function backdateDocument(context, documentId, { uploadDayOffset, openings }, { accounts, todayDate }) {
  // Marked as reminded, so that the hourly job sends no push for the demo data.
  await runQuery(context, {
    text: 'UPDATE medical_documents SET created_at = $2, reminded_valid_until = valid_until WHERE id = $1',
    values: [documentId, getDemoInstant(todayDate, uploadDayOffset, '20:40')],
  });
  for (const [accountKey, dayOffset, time] of openings) {
    await runQuery(context, {
      text: `
        INSERT INTO medical_openings (id, document_id, account_id, opened_at)
        VALUES (gen_random_uuid(), $1, $2, $3)
      `,
      values: [documentId, accounts[accountKey].id, getDemoInstant(todayDate, dayOffset, time)],
    });
  }
}

export async function seedMedicalDocuments(context, demo) {
  const { accounts, players, todayDate } = demo;
  for (const definition of [...DOCUMENTS, ...listAttestations(demo)]) {
    const { kind, paper, readerKeys, uploadDayOffset, expiryDayOffset } = definition;
    const uploaderContext = await switchAccount(context, accounts[definition.uploaderKey]);
    const content = await renderMedicalPaper({ ...paper, date: addDays(todayDate, uploadDayOffset) });
    const { id } = await createDocument(uploaderContext, {
      player_id: players[definition.playerKey].id,
      kind,
      file_key: await storeFile(uploaderContext, { file_name: definition.fileName, content }),
      reader_ids: readerKeys.map((key) => accounts[key].id),
      valid_until: expiryDayOffset && addDays(todayDate, expiryDayOffset),
    });
    await backdateDocument(context, id, definition, demo);
  }
}
