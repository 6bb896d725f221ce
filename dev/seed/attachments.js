import { insertAttachment } from '@tamis/server/repos/attachments.repo.js';
import { storeFile } from '@tamis/server/services/files.service.js';
import { getClassSession } from './classes.js';
import { switchAccount } from './context.js';
import { subtractDays } from './dates.js';
import { createDrillDiagram, createHandout } from './handouts.js';

const TODAY_U12 = { classKey: 'u12', dayOffset: 0 };

// Newest first. An entry without `pages` is the drill diagram.
const ATTACHMENTS = [
  { title: 'Exercice croisé', authorKey: 'coach', audience: 'families', slot: TODAY_U12 },
  {
    title: 'Échauffement de l’épaule',
    authorKey: 'coach',
    audience: 'group',
    slot: TODAY_U12,
    pages: {
      'Avant de servir': [
        'Rotations externes à l’élastique, 2 × 12.',
        'Cercles de bras, 20 secondes par sens.',
        'Dix services à mi-vitesse.',
      ],
    },
  },
  {
    title: 'Plan de séance',
    authorKey: 'sectionHead',
    audience: 'staff',
    slot: TODAY_U12,
    pages: {
      'Prendre l’initiative': [
        'Échauffement et jeu de jambes, 15 min.',
        'Deux croisés, un long de ligne, 25 min.',
        'Service et premier coup, 15 min.',
        'Jeux décisifs, 20 min.',
      ],
    },
  },
  {
    title: 'Routine de match',
    authorKey: 'coach',
    audience: 'families',
    slot: { classKey: 'u12Matches', dayOffset: 3 },
    pages: {
      'Avant le match': [
        'Préparer deux raquettes, de l’eau et un en-cas.',
        'Arriver 30 minutes en avance.',
        'S’échauffer 10 minutes à la corde.',
        'Choisir un objectif de jeu, pas de résultat.',
      ],
      'Entre les points': ['Tourner le dos au filet.', 'Respirer deux fois.', 'Décider du prochain coup.'],
    },
  },
];

async function storeSeedFile(context, { title, pages }) {
  const content = await (pages ? createHandout(title, pages) : createDrillDiagram());
  const file_key = await storeFile(context, { file_name: `${title}.${pages ? 'pdf' : 'png'}`, content });
  return { file_key, kind: pages ? 'pdf' : 'image' };
}

export async function seedAttachments(context, demo) {
  const { models, transaction } = context;
  const group = await models.SharingGroup.findOne({ where: { name: 'Équipe Léa' }, transaction });
  for (const [index, { authorKey, audience, slot, ...handout }] of ATTACHMENTS.entries()) {
    const authorContext = await switchAccount(context, demo.accounts[authorKey]);
    const session = await getClassSession(context, demo, slot);
    const now = subtractDays(context.now, index + 1);
    await insertAttachment(
      { ...authorContext, now },
      {
        ...(await storeSeedFile(authorContext, handout)),
        ...(audience === 'group' && { group_id: group.id, player_id: group.player_id }),
        session_id: session.id,
        audience,
      },
    );
  }
}
