import { randomUUID } from 'node:crypto';
import { upsertRemarks } from '@tamis/server/repos/remarks.repo.js';
import { switchAccount } from './context.js';
import { subtractDays } from './dates.js';

// [age in days, author's account key, player keys, body]
const REMARKS = [
  [
    1,
    'coach',
    ['lea'],
    'Très belle séance de service : la poussée des jambes est enfin là. On garde le même lancer en match !',
  ],
  [
    4,
    'coach',
    ['lea', 'mael', 'eloise', 'yasmine'],
    'Beaucoup d’intensité dans les matchs dirigés. Pensez à apporter une corde à sauter la prochaine fois.',
  ],
  [
    9,
    'committeeHead',
    ['lea'],
    'Bon rassemblement. Léa tient l’échange face à des joueuses mieux classées ; il lui reste à oser avancer sur les balles courtes.',
  ],
  [
    26,
    'sectionHead',
    ['lea'],
    'Attitude exemplaire en match par équipes, y compris dans les moments serrés.',
  ],
  [3, 'coach', ['hugo'], 'Hugo enchaîne maintenant dix revers sans faute. Il était très fier, et moi aussi.'],
  [
    14,
    'coach',
    ['hugo', 'chloe', 'ines', 'noe', 'zoe'],
    'Premiers points comptés sans arbitre : bravo pour le fair-play.',
  ],
  [
    7,
    'parentCoach',
    ['alice'],
    'Alice se place de mieux en mieux. Prochaine étape : le service par le haut.',
  ],
];

export async function seedRemarks(context, { accounts, players }) {
  for (const [ageDays, authorKey, playerKeys, body] of REMARKS) {
    const authorContext = await switchAccount(context, accounts[authorKey]);
    const now = subtractDays(context.now, ageDays);
    const player_ids = playerKeys.map((playerKey) => players[playerKey].id);
    await upsertRemarks({ ...authorContext, now }, { player_ids, batch_id: randomUUID(), body });
  }
}
