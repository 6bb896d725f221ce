import { findRow, runQuery } from '@tamis/server/database/query.js';
import { sharePlayer } from '@tamis/server/services/shares.service.js';
import { switchAccount } from './context.js';
import { getClassDates } from './season.js';

const SHARES = [
  { playerKey: 'lea', organisationKey: 'committee' },
  { playerKey: 'mael', organisationKey: 'committee' },
  { playerKey: 'eloise', organisationKey: 'committee' },
  { playerKey: 'clement', organisationKey: 'committee', managerKey: 'otherClubAdmin' },
  { playerKey: 'maxime', organisationKey: 'committee', managerKey: 'otherClubAdmin' },
  { playerKey: 'lea', organisationKey: 'league' },
  { playerKey: 'fatou', organisationKey: 'league' },
  { playerKey: 'clement', organisationKey: 'league', managerKey: 'otherClubAdmin' },
];

// `roleLabels` maps each member's account key to their role in the group.
const GROUPS = [
  {
    name: 'Équipe Léa',
    playerKey: 'lea',
    roleLabels: { coach: 'Entraîneur', specialist: 'Préparatrice physique', osteopath: 'Ostéopathe' },
  },
  {
    name: 'Équipe Fatou',
    playerKey: 'fatou',
    roleLabels: { sectionHead: 'Entraîneuse', specialist: 'Préparatrice physique' },
  },
  {
    name: 'Reprise de Maël',
    playerKey: 'mael',
    roleLabels: { coach: 'Entraîneur', specialist: 'Préparatrice physique' },
  },
];

/** Shares the players on the day when the classes began, too long ago for a notification to remain. */
export async function seedShares(context, { accounts, organisations, players, todayDate }) {
  const now = new Date(`${getClassDates(todayDate).start_date}T08:00Z`);
  for (const { playerKey, organisationKey, managerKey = 'sectionHead' } of SHARES) {
    const managerContext = await switchAccount({ ...context, now }, accounts[managerKey]);
    await sharePlayer(managerContext, players[playerKey].id, organisations[organisationKey].id);
  }
  await runQuery(context, {
    text: "DELETE FROM notifications WHERE type IN ('share_created', 'shared_player_added')",
  });
}

export async function seedGroups(context, { accounts, players }) {
  for (const { name, playerKey, roleLabels } of GROUPS) {
    const player = players[playerKey];
    const group = await findRow(context, {
      text: 'INSERT INTO sharing_groups (player_id, org_id, name) VALUES ($1, $2, $3) RETURNING id',
      values: [player.id, player.org_id, name],
    });
    for (const [accountKey, roleLabel] of Object.entries(roleLabels)) {
      await runQuery(context, {
        text: 'INSERT INTO group_members (group_id, account_id, org_id, role_label) VALUES ($1, $2, $3, $4)',
        values: [group.id, accounts[accountKey].id, player.org_id, roleLabel],
      });
    }
  }
}
