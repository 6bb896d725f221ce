import { randomUUID } from 'node:crypto';
import { addQuarters, getQuarter } from '@tamis/domain';
import { insertOrLockObjective } from '@tamis/server/repos/objectives.repo.js';
import { switchAccount } from './context.js';

// [player key, author's account key, quarters from the current one, achieved items, unfinished items]
const OBJECTIVES = [
  [
    'lea',
    'coach',
    0,
    ['Garder sa routine entre les points'],
    ['Monter au filet sur les balles courtes', 'Lifter la seconde balle de service'],
  ],
  ['lea', 'committeeHead', 0, [], ['Jouer deux tournois régionaux']],
  [
    'lea',
    'coach',
    -1,
    ['Passer 6 premières balles sur 10', 'Jouer trois tournois'],
    ['Monter au filet sur les balles courtes'],
  ],
  [
    'hugo',
    'coach',
    -1,
    ['Compter les points tout seul'],
    ['Servir par le haut', 'Se replacer après chaque frappe'],
  ],
  ['eloise', 'coach', 0, [], ['Varier les zones au service', 'Jouer un premier match par équipes']],
  ['eloise', 'coach', -1, ['Prendre la balle plus tôt en revers'], ['Varier les zones au service']],
  ['noe', 'coach', 0, ['Tenir dix échanges'], ['Servir par le haut']],
];

export async function seedObjectives(context, { accounts, players, todayDate }) {
  for (const [playerKey, authorKey, quarterOffset, achieved_items, unfinishedItems] of OBJECTIVES) {
    await insertOrLockObjective(await switchAccount(context, accounts[authorKey]), {
      id: randomUUID(),
      player_id: players[playerKey].id,
      quarter: addQuarters(getQuarter(todayDate), quarterOffset),
      items: [...achieved_items, ...unfinishedItems],
      achieved_items,
    });
  }
}
