import { addDays } from '@tamis/domain';
import { createProgramme } from '@tamis/server/services/physicalProgrammes.service.js';
import { switchAccount } from './context.js';
import { subtractDays } from './dates.js';

// An exercise is [name, sets, reps, unit, times a week, note].
const PROGRAMMES = [
  {
    playerKey: 'lea',
    editorKey: 'specialist',
    ageDays: 9,
    exercises: [
      [
        'Corde à sauter',
        3,
        60,
        'seconds',
        3,
        'Sur la pointe des pieds, 30 secondes de repos entre les séries.',
      ],
      ['Fentes', 3, 10, 'repetitions', 2],
      ['Gainage', 3, 30, 'seconds', 3, 'Dos plat, sans bloquer la respiration.'],
      ['Rotations d’épaule', 2, 15, 'repetitions', 3, 'Avec l’élastique jaune, coude collé au corps.'],
      ['Étirements', 1, 10, 'minutes', 7],
    ],
  },
  {
    playerKey: 'lea',
    editorKey: 'committeeHead',
    ageDays: 23,
    exercises: [
      ['Échelle de rythme', 4, 20, 'seconds', 2],
      ['Footing', 1, 20, 'minutes', 1, 'En aisance respiratoire.'],
    ],
  },
  {
    playerKey: 'hugo',
    editorKey: 'coach',
    ageDays: 16,
    exercises: [
      ['Corde à sauter', 3, 30, 'seconds', 2],
      ['Jonglage avec la raquette', 3, 20, 'repetitions', 3, 'En alternant les deux faces du tamis.'],
      ['Navettes', 4, 4, 'repetitions', 2],
      ['Équilibre sur un pied', 2, 20, 'seconds', 3, 'Les yeux fermés dès que cela devient facile.'],
    ],
  },
  {
    playerKey: 'fatou',
    editorKey: 'specialist',
    ageDays: 5,
    exercises: [
      ['Squats', 4, 12, 'repetitions', 2],
      [
        'Lancers de médecine-ball',
        3,
        8,
        'repetitions',
        2,
        'Ballon de 2 kg, côté coup droit puis côté revers.',
      ],
      ['Gainage', 4, 45, 'seconds', 4],
    ],
  },
];

// A log is [days ago, minutes, effort, note].
const FOLLOW_UP_SHEETS = [
  {
    playerKey: 'lea',
    authorKey: 'family',
    logs: [
      [0, 40, 5, 'Programme complet, 45 secondes de gainage sans poser les genoux.'],
      [1, 60, 7],
      [3, 30, 3, 'Étirements et corde à sauter.'],
      [6, 45, 6],
      [8, 60, 8, 'Footing en côte avec son père.'],
      [10, 40, 7],
      [13, 45, 7],
      [16, 30, 4],
      [18, 45, 5],
      [23, 20, 2, 'Enrhumée, étirements seulement.'],
      [29, 45, 6],
      [32, 60, 6],
      [36, 40, 5],
      [38, 30, 9, 'Test de navettes.'],
      [43, 45, 5],
      [46, 30, 4],
      [51, 40, 4],
      [58, 30, 5],
    ],
  },
  {
    playerKey: 'hugo',
    authorKey: 'family',
    logs: [
      [0, 25, 4, 'Record de jonglage : 32 !'],
      [2, 20, 5],
      [7, 30, 6],
      [11, 20, 3],
      [15, 45, 7, 'Sortie à vélo.'],
      [22, 20, 4],
      [25, 15, 3],
      [37, 30, 5],
      [44, 20, 3],
      [50, 15, 4],
    ],
  },
  {
    playerKey: 'fatou',
    authorKey: 'traore',
    logs: [
      [1, 75, 8, 'Jambes lourdes après le tournoi.'],
      [4, 60, 7],
      [8, 90, 9],
      [12, 60, 6],
      [17, 75, 7],
      [24, 60, 6],
    ],
  },
];

function toExercise([name, sets, reps, reps_unit, per_week, note = null]) {
  return { name, sets, reps, reps_unit, per_week, note };
}

export async function seedTraining(context, { accounts, players, todayDate }) {
  for (const { playerKey, editorKey, ageDays, exercises } of PROGRAMMES) {
    const now = subtractDays(context.now, ageDays);
    await createProgramme(await switchAccount({ ...context, now }, accounts[editorKey]), {
      player_id: players[playerKey].id,
      exercises: exercises.map(toExercise),
    });
  }

  const records = FOLLOW_UP_SHEETS.flatMap(({ playerKey, authorKey, logs }) =>
    logs.map(([ageDays, minutes, effort, note]) => ({
      player_id: players[playerKey].id,
      org_id: players[playerKey].org_id,
      author_id: accounts[authorKey].id,
      date: addDays(todayDate, -ageDays),
      minutes,
      effort,
      note,
      created_at: subtractDays(context.now, ageDays),
    })),
  );
  await context.models.TrainingLog.bulkCreate(records, { transaction: context.transaction });
}
