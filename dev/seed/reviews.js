import { addQuarters, getQuarterRange, getReviewQuarter } from '@tamis/domain';
import { insertReview } from '@tamis/server/repos/reviews.repo.js';
import { publishAssessment, saveAssessment } from '@tamis/server/services/assessments.service.js';
import { storeFile } from '@tamis/server/services/files.service.js';
import { switchAccount } from './context.js';
import { createHandout } from './handouts.js';

// The only assessment that is published, because rendering one takes a second.
const LEA_ASSESSMENT = {
  summary:
    'Un très bon trimestre. Léa a gagné en régularité en fond de court et ose désormais prendre la balle plus tôt. Son investissement à l’entraînement tire tout le groupe vers le haut.',
  technique:
    'Le coup droit est devenu une vraie arme. Au service, la poussée des jambes progresse, mais le lancer reste irrégulier.',
  technique_level: 3,
  tactics: 'Elle construit mieux ses points. Elle hésite encore à conclure au filet.',
  tactics_level: 2,
  fitness: 'Bon jeu de jambes. Le gainage est à poursuivre avec Sofia.',
  fitness_level: 3,
  mindset: 'Combative et toujours fair-play, même menée.',
  mindset_level: 4,
  next_steps: 'Priorité à la seconde balle et au jeu vers l’avant, avec un tournoi par mois.',
};

const DRAFTS_BY_PLAYER = {
  eloise: {
    summary: 'Éloïse a franchi un cap en revers et prend confiance en match.',
    technique: 'Préparation plus courte, frappe bien devant.',
    technique_level: 3,
    tactics_level: 2,
  },
  hugo: { summary: 'Hugo progresse vite et adore les matchs.', mindset_level: 3 },
};

// [player key, author's account key, quarters before the one under review, text]
const UPLOADS = [
  ['lea', 'committeeHead', 1, 'Intégration réussie dans le groupe départemental.'],
  ['lea', 'coach', 2, 'Des bases solides et une belle envie de jouer.'],
  ['clement', 'committeeCoach', 0, 'Un jeu offensif, à canaliser dans les moments importants.'],
  ['maxime', 'committeeCoach', 0, 'Très appliqué lors des rassemblements.'],
  ['mael', 'coach', 0, 'Reprise sérieuse et progressive.'],
  ['chloe', 'coach', 0, 'De nets progrès en coup droit.'],
];

// With the drafts, the reviews that are still due. Every other player of the main club has one from the club coach.
const UNREVIEWED_PLAYER_KEYS = ['adam', 'ines', 'jade', 'nathan'];

const ROUTINE_REVIEW_TEXT = 'Un trimestre régulier, avec des progrès dans tous les secteurs du jeu.';

function listRoutineUploads({ accounts, players }) {
  const excludedKeys = [
    ...UPLOADS.map(([playerKey]) => playerKey),
    ...Object.keys(DRAFTS_BY_PLAYER),
    ...UNREVIEWED_PLAYER_KEYS,
  ];
  return ['coach', 'parentCoach', 'sectionHead'].flatMap((coachKey) =>
    Object.keys(players)
      .filter(
        (playerKey) =>
          players[playerKey].club_coach_id === accounts[coachKey].id && !excludedKeys.includes(playerKey),
      )
      .map((playerKey) => [playerKey, coachKey, 0, ROUTINE_REVIEW_TEXT]),
  );
}

async function seedUpload(
  context,
  { accounts, players, todayDate },
  [playerKey, authorKey, quarterCount, text],
) {
  const authorContext = await switchAccount(context, accounts[authorKey]);
  const quarter = addQuarters(getReviewQuarter(todayDate), -quarterCount);
  const [publicationDate] = [getQuarterRange(quarter).end_date, todayDate].sort();
  const { id: player_id, first_name } = players[playerKey];
  const content = await createHandout('Bilan trimestriel', { [first_name]: [text] });
  const pdf_key = await storeFile(authorContext, { file_name: `Bilan ${first_name}.pdf`, content });
  await insertReview({ ...authorContext, now: new Date(publicationDate) }, { player_id, quarter, pdf_key });
}

export async function seedReviews(context, demo) {
  for (const upload of [...UPLOADS, ...listRoutineUploads(demo)]) {
    await seedUpload(context, demo, upload);
  }

  const { accounts, players, todayDate } = demo;
  const coachContext = await switchAccount(context, accounts.coach);
  const quarter = getReviewQuarter(todayDate);
  for (const [playerKey, content] of Object.entries(DRAFTS_BY_PLAYER)) {
    await saveAssessment(coachContext, { player_id: players[playerKey].id, quarter, content });
  }
  const { id, version } = await saveAssessment(coachContext, {
    player_id: players.lea.id,
    quarter,
    content: LEA_ASSESSMENT,
  });
  await publishAssessment(coachContext, id, { version });
}
